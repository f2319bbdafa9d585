import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, createDocument} from '@test/factories/workspace';

import {createDownloadUrl} from './create_download_url';

async function createAttachmentRecord(context, overrides = {}) {
    const conversation = await createConversation(context, {assignee_agent_id: context.agent.id});
    const fields = {storage_key: `${context.workspaceId}/whatsapp/photo`, state: 'stored'};
    return createDocument(context, 'attachments', {...fields, conversation_id: conversation.id, ...overrides});
}

function requestUrl(context, caller, record) {
    return invokeAs(context, caller, createDownloadUrl, {storage_key: record.storage_key});
}

it.each(['agent', 'supervisor'])('issues a URL to the %s, who may read the conversation', async (callerName) => {
    const context = await createServerContext();
    const record = await createAttachmentRecord(context);

    const {url} = await requestUrl(context, context[callerName], record);

    expect(url).toBe(`https://media.example/${record.storage_key}`);
});

it.each([
    ['colleague', {}, 'conversation_unavailable'],
    ['restricted', {}, 'permission_denied'],
    ['supervisor', {conversation_id: 'deleted'}, 'conversation_unavailable'],
    ['supervisor', {state: 'pending'}, 'attachment_missing'],
])('refuses the %s a record with %j as %s', async (callerName, overrides, code) => {
    const context = await createServerContext();
    const record = await createAttachmentRecord(context, overrides);

    await expect(requestUrl(context, context[callerName], record)).rejects.toMatchObject({code});
});

it("refuses another workspace's key", async () => {
    const context = await createServerContext();
    const record = await createAttachmentRecord(await createServerContext());

    await expect(requestUrl(context, context.supervisor, record)).rejects.toMatchObject({code: 'attachment_missing'});
});
