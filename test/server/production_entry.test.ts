import {randomUUID} from 'node:crypto';

import {getMessagesCollection} from '@functions/collections';
import {getAdminFirestore, PROJECT_ID_WITHOUT_TRIGGERS} from '@test/factories/admin_app';
import {createWorkspace} from '@test/factories/workspace';

import {ACCESS_TOKEN, connectChannel, getWorkspaceMessages} from './channel_fixtures';
import {startJsonServer, startServer} from './loopback_server';
import {
    buildWhatsAppEntry,
    buildWhatsAppMessage,
    buildWhatsAppPayload,
    CUSTOMER_NUMBER,
    postMetaWebhook,
} from './meta_payloads';
import {buildProductionEnvironment} from './production_environment';

it("runs from a signed WhatsApp webhook to the agent's reply and its read receipt", async () => {
    const graph = await startJsonServer({messages: [{id: 'wamid.reply'}]});
    Object.assign(process.env, buildProductionEnvironment(PROJECT_ID_WITHOUT_TRIGGERS, graph.url));
    const {metaWebhook, sendMessage, onMessageCreated} = await import('@functions/index');
    const webhook = await startServer(metaWebhook);
    const workspace = await createWorkspace(getAdminFirestore(PROJECT_ID_WITHOUT_TRIGGERS));
    const {workspaceId, agent} = workspace;
    const {channel, secret} = await connectChannel(workspace, 'whatsapp');
    const postValue = (value) =>
        postMetaWebhook(
            webhook.url,
            secret.signing_secret,
            buildWhatsAppPayload(buildWhatsAppEntry(channel.external_id, value)),
        );

    await postValue({messages: [buildWhatsAppMessage({id: 'wamid.question'})]});
    const [question] = await getWorkspaceMessages(workspace);
    const replyReference = getMessagesCollection(workspace, question.conversation_id).doc(randomUUID());
    await sendMessage.run({
        auth: {uid: agent.id},
        data: {
            workspace_id: workspaceId,
            conversation_id: question.conversation_id,
            client_id: replyReference.id,
            kind: 'reply',
            body: 'نعم، متوفر',
            attachment: null,
            quoted_message_id: question.id,
            mentioned_agent_ids: [],
            template: null,
        },
    });
    await onMessageCreated.run({data: await replyReference.get(), params: {workspaceId}});
    await postValue({statuses: [{id: 'wamid.reply', status: 'read', recipient_id: CUSTOMER_NUMBER}]});

    expect(graph.requests).toMatchObject([
        {
            url: `/v26.0/${channel.external_id}/messages`,
            headers: {authorization: `Bearer ${ACCESS_TOKEN}`},
            body: {to: `+${CUSTOMER_NUMBER}`, text: {body: 'نعم، متوفر'}, context: {message_id: 'wamid.question'}},
        },
    ]);
    expect((await replyReference.get()).data()).toMatchObject({delivery: 'read', external_id: 'wamid.reply'});
});
