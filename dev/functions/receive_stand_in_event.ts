import type {Request} from 'express';
import {onRequest, type HttpsFunction} from 'firebase-functions/https';

import {handleChannelEvent} from '@functions/channels/handle_channel_event';
import {getCollection} from '@functions/collections';
import type {ServerServices} from '@functions/services';

import type {CustomerEvent} from '../stand_in/protocol';

/** Replaces the channels' webhooks: it takes an unsigned `CustomerEvent`. A GET only starts the worker. */
export function createStandInEventFunction(services: ServerServices): HttpsFunction {
    return onRequest(async (request: Request<object, unknown, CustomerEvent>, response) => {
        if (request.method !== 'POST') {
            response.sendStatus(405);
            return;
        }
        const {workspace_id: workspaceId, channel_id: channelId, event} = request.body;
        const context = {...services, workspaceId};
        const channel = (await getCollection(context, 'channels').doc(channelId).get()).data();
        if (!channel) {
            response.status(404).type('text').send(`workspace (${workspaceId}) has no channel (${channelId})`);
            return;
        }
        await handleChannelEvent(context, channel, event);
        response.sendStatus(204);
    });
}
