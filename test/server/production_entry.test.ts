import {randomUUID} from 'node:crypto';

import {getMessagesCollection} from '@functions/collections';
import {getAdminFirestore, PROJECT_ID_WITHOUT_TRIGGERS} from '@test/factories/admin_app';
import {createWorkspace} from '@test/factories/workspace';

import {ACCESS_TOKEN, connectChannel, getWorkspaceMessages} from './channel_fixtures';
import {startServer} from './loopback_server';
import {
    buildWhatsAppEntry,
    buildWhatsAppMessage,
    buildWhatsAppPayload,
    CUSTOMER_NUMBER,
    postMetaWebhook,
} from './meta_payloads';
import {buildProductionEnvironment} from './production_environment';

/** Loads a fresh production entry whose Graph API and media store are `server`. */
async function startProductionEntry(server) {
    Object.assign(process.env, buildProductionEnvironment(PROJECT_ID_WITHOUT_TRIGGERS, server.url));
    jest.resetModules();
    const entry = await import('@functions/index');
    const webhook = await startServer(entry.metaWebhook);
    const workspace = await createWorkspace(getAdminFirestore(PROJECT_ID_WITHOUT_TRIGGERS));
    const {channel, secret} = await connectChannel(workspace, 'whatsapp');

    function postValue(value) {
        const payload = buildWhatsAppPayload(buildWhatsAppEntry(channel.external_id, value));
        return postMetaWebhook(webhook.url, secret.signing_secret, payload);
    }
    async function runMessageTrigger(conversationId, messageId) {
        const data = await getMessagesCollection(workspace, conversationId).doc(messageId).get();
        await entry.onMessageCreated.run({data, params: {workspaceId: workspace.workspaceId}});
    }
    return {entry, workspace, channel, postValue, runMessageTrigger};
}

it("runs from a signed WhatsApp webhook to the agent's reply and its read receipt", async () => {
    const graph = await startServer((request, response) => response.json({messages: [{id: 'wamid.reply'}]}));
    const {entry, workspace, channel, postValue, runMessageTrigger} = await startProductionEntry(graph);
    const replyId = randomUUID();

    await postValue({messages: [buildWhatsAppMessage({id: 'wamid.question'})]});
    const [question] = await getWorkspaceMessages(workspace);
    await entry.sendMessage.run({
        auth: {uid: workspace.agent.id},
        data: {
            workspace_id: workspace.workspaceId,
            conversation_id: question.conversation_id,
            client_id: replyId,
            kind: 'reply',
            body: 'نعم، متوفر',
            attachment: null,
            quoted_message_id: question.id,
            mentioned_agent_ids: [],
            template: null,
        },
    });
    await runMessageTrigger(question.conversation_id, replyId);
    await postValue({statuses: [{id: 'wamid.reply', status: 'read', recipient_id: CUSTOMER_NUMBER}]});

    expect(graph.requests).toMatchObject([
        {
            url: `/v26.0/${channel.external_id}/messages`,
            headers: {authorization: `Bearer ${ACCESS_TOKEN}`},
            body: {to: `+${CUSTOMER_NUMBER}`, text: {body: 'نعم، متوفر'}, context: {message_id: 'wamid.question'}},
        },
    ]);
    expect((await getWorkspaceMessages(workspace)).at(-1)).toMatchObject({id: replyId, delivery: 'read'});
});

it("copies a customer's WhatsApp document to the configured bucket", async () => {
    const server = await startServer((request, response) =>
        request.url === '/v26.0/4471'
            ? response.json({url: `${server.url}/file`})
            : response.end(request.url === '/file' ? '%PDF' : ''),
    );
    const {workspace, postValue, runMessageTrigger} = await startProductionEntry(server);

    await postValue({messages: [buildWhatsAppMessage({type: 'document', document: {id: '4471'}})]});
    const [message] = await getWorkspaceMessages(workspace);
    await runMessageTrigger(message.conversation_id, message.id);

    const upload = server.requests.find(({method}) => method === 'PUT');
    expect(upload.url).toContain(`/media/${message.attachments[0].storage_key}`);
    expect(upload.rawBody.toString()).toBe('%PDF');
});
