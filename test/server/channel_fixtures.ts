import {createHmac, randomUUID} from 'node:crypto';

import {getChannelRouteId, getChannelRoutes, getChannelSecrets} from '@functions/secrets';
import {getDocument, getDocuments, getMessages} from '@test/factories/workspace';

export const ACCESS_TOKEN = 'channel-access-token';

/** Gives the workspace's channel of this type its secrets and its route, as the admin command does. */
export async function connectChannel(workspace, type, secretOverrides = {}) {
    const channel = await getDocument(workspace, 'channels', type);
    const secret = {
        signing_secret: randomUUID(),
        access_token: ACCESS_TOKEN,
        verify_token: randomUUID(),
        outbound_url: null,
        ...secretOverrides,
    };
    const routeId = getChannelRouteId(channel);
    await getChannelSecrets(workspace).doc(channel.id).set(secret);
    await getChannelRoutes(workspace.firestore)
        .doc(routeId)
        .set({workspace_id: workspace.workspaceId, channel_id: channel.id});
    return {channel, secret, routeId};
}

export function buildOutboundMessage(overrides = {}) {
    return {
        client_id: 'reply-1',
        external_customer_id: '966500000001',
        body: 'نعم، متوفر',
        attachment: null,
        quoted_external_id: null,
        template: null,
        ...overrides,
    };
}

export function computeSignature(secret, text) {
    return `sha256=${createHmac('sha256', secret).update(text).digest('hex')}`;
}

export async function getWorkspaceMessages(workspace) {
    const conversations = await getDocuments(workspace, 'conversations');
    return (await Promise.all(conversations.map(({id}) => getMessages(workspace, id)))).flat();
}
