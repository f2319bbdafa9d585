import {fetchChannelDeliveries, postCustomerEvent} from '@dev/stand_in/client';
import {getCollection} from '@functions/collections';

import {buildInboundMessage} from './documents';

/** Plays a customer of a workspace from `createWorkspace`. Resolves to the conversation's id. */
export async function sendCustomerMessage(workspace, {channel = 'whatsapp', ...overrides} = {}) {
    const message = buildInboundMessage(overrides);
    await postCustomerEvent({
        workspace_id: workspace.workspaceId,
        channel_id: channel,
        event: {type: 'message', ...message},
    });
    const {docs} = await getCollection(workspace, 'conversations')
        .where('channel_id', '==', channel)
        .where('external_customer_id', '==', message.external_customer_id)
        .get();
    return docs[0].id;
}

/** Resolves to every call that the workspace's channels received, oldest first: `{channel, message, result}`. */
export function getChannelDeliveries(workspace) {
    return fetchChannelDeliveries(workspace.workspaceId);
}
