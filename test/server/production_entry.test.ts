import {getMessagesCollection} from '@functions/collections';
import {getAdminFirestore, PROJECT_ID_WITHOUT_TRIGGERS} from '@test/factories/admin_app';
import {buildSendRequest} from '@test/factories/messaging';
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
    return {entry, workspace, channel, postValue};
}

it("runs from a signed WhatsApp webhook to the agent's reply and its read receipt", async () => {
    const graph = await startServer((_request, response) => response.json({messages: [{id: 'wamid.reply'}]}));
    const {entry, workspace, channel, postValue} = await startProductionEntry(graph);
    const {workspaceId, agent} = workspace;

    await postValue({messages: [buildWhatsAppMessage({id: 'wamid.question'})]});
    const [question] = await getWorkspaceMessages(workspace);
    const request = buildSendRequest(
        {id: question.conversation_id},
        {body: 'نعم، متوفر', quoted_message_id: question.id},
    );
    await entry.sendMessage.run({auth: {uid: agent.id}, data: {workspace_id: workspaceId, ...request}});
    const data = await getMessagesCollection(workspace, question.conversation_id).doc(request.client_id).get();
    await entry.onMessageCreated.run({data, params: {workspaceId}});
    await postValue({statuses: [{id: 'wamid.reply', status: 'read', recipient_id: CUSTOMER_NUMBER}]});

    expect(graph.requests).toMatchObject([
        {
            url: `/v26.0/${channel.external_id}/messages`,
            headers: {authorization: `Bearer ${ACCESS_TOKEN}`},
            body: {to: `+${CUSTOMER_NUMBER}`, text: {body: 'نعم، متوفر'}, context: {message_id: 'wamid.question'}},
        },
    ]);
    expect((await getWorkspaceMessages(workspace)).at(-1)).toMatchObject({id: request.client_id, delivery: 'read'});
});

it("copies a customer's WhatsApp document to the configured bucket", async () => {
    const server = await startServer((request, response) =>
        request.url === '/v26.0/4471'
            ? response.json({url: `${server.url}/file`})
            : response.end(request.url === '/file' ? '%PDF' : ''),
    );
    const {entry, workspace, postValue} = await startProductionEntry(server);

    await postValue({messages: [buildWhatsAppMessage({type: 'document', document: {id: '4471'}})]});
    const [message] = await getWorkspaceMessages(workspace);
    await entry.onAttachmentCreated.run({
        params: {workspaceId: workspace.workspaceId, attachmentId: message.attachment_ids[0]},
    });

    const upload = server.requests.find(({method}) => method === 'PUT');
    expect(upload.url).toContain(`/media/${message.attachments[0].storage_key}`);
    expect(upload.rawBody.toString()).toBe('%PDF');
});
