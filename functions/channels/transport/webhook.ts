import {onRequest, type Request} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type {Channel} from '@domain/channel';
import {BYTES_PER_MEGABYTE} from '@domain/limits';

import type {ServerServices} from '../../services';
import {parseWellFormedJson} from '../../well_formed_json';
import type {ChannelEvent} from '../channel_event';
import {handleChannelEvent} from '../handle_channel_event';

export const MAX_BODY_BYTES = 3 * BYTES_PER_MEGABYTE;

/** The sender's fault; `message` is the response body. */
export class WebhookRefusal extends Error {
    readonly status: number;

    constructor(status: number, message: string) {
        super(message);
        this.status = status;
    }
}

export function parseJsonBody(request: Request): unknown {
    if (request.method !== 'POST') {
        throw new WebhookRefusal(405, `method (${request.method}) is not supported`);
    }
    // rawBody is absent, despite its type, when the request has no body.
    const byteCount = request.rawBody?.length ?? 0;
    if (byteCount > MAX_BODY_BYTES) {
        throw new WebhookRefusal(413, `body size (${byteCount}) exceeds ${MAX_BODY_BYTES} bytes`);
    }
    try {
        return parseWellFormedJson(request.rawBody.toString());
    } catch {
        throw new WebhookRefusal(400, 'body is not JSON');
    }
}

/** Attempts every event, in order, and then throws if any failed, so that the sender repeats the request. */
export async function handleEventBatch(services: ServerServices, batch: {channel: Channel; event: ChannelEvent}[]) {
    let failureCount = 0;
    for (const {channel, event} of batch) {
        try {
            await handleChannelEvent({...services, workspaceId: channel.workspace_id}, channel, event);
        } catch (error) {
            failureCount++;
            logger.error(`${event.type} event of channel (${channel.workspace_id}/${channel.id}) failed`, error);
        }
    }
    if (failureCount > 0) {
        throw new Error(`${failureCount} of ${batch.length} events failed`);
    }
}

/** `handleRequest` resolves to the body of a 200 response: plain text for a string, JSON for an object. */
export function createWebhook(handleRequest: (request: Request) => Promise<string | object>) {
    return onRequest({invoker: 'public'}, async (request, response) => {
        try {
            const body = await handleRequest(request);
            response.type(typeof body === 'string' ? 'text' : 'json').send(body);
        } catch (error) {
            if (error instanceof WebhookRefusal) {
                response.status(error.status).type('text').send(error.message);
                return;
            }
            logger.error('webhook request failed', error);
            response.sendStatus(500);
        }
    });
}
