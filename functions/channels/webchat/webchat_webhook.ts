import type {Request} from 'firebase-functions/https';
import {object} from 'yup';

import type {Channel} from '@domain/channel';

import {getChannelRouteId} from '../../secrets';
import type {ServerServices} from '../../services';
import {findRoutedChannel} from '../channel_credentials';
import {accountIdSchema, matchesSchema, uncheckedListSchema} from '../event_fields';
import {areSecretsEqual} from '../transport/signature';
import {createWebhook, handleEventBatch, parseJsonBody, WebhookRefusal} from '../transport/webhook';
import {parseWebchatEvent} from './webchat_events';
import {createWebchatSignature, SIGNATURE_HEADER, TIMESTAMP_HEADER} from './webchat_signature';

export const MAX_EVENT_COUNT = 100;
const TIMESTAMP_TOLERANCE_SECONDS = 5 * 60;

const bodySchema = object({
    site_id: accountIdSchema,
    events: uncheckedListSchema.required().max(MAX_EVENT_COUNT),
}).required();

async function authenticateSite(services: ServerServices, request: Request, siteId: string): Promise<Channel> {
    const timestamp = request.get(TIMESTAMP_HEADER) ?? '';
    const ageSeconds = Math.abs(services.getCurrentTime() / 1000 - Number(timestamp));
    if (Number.isNaN(ageSeconds) || ageSeconds > TIMESTAMP_TOLERANCE_SECONDS) {
        throw new WebhookRefusal(401, `${TIMESTAMP_HEADER} must be within ${TIMESTAMP_TOLERANCE_SECONDS} s of now`);
    }
    const routeId = getChannelRouteId({type: 'webchat', external_id: siteId});
    const routed = await findRoutedChannel(services.firestore, routeId);
    const expectedSignature =
        routed && createWebchatSignature(routed.secret.signing_secret, timestamp, request.rawBody);
    if (!expectedSignature || !areSecretsEqual(request.get(SIGNATURE_HEADER) ?? '', expectedSignature)) {
        throw new WebhookRefusal(401, `${SIGNATURE_HEADER} does not match site_id and the body`);
    }
    return routed.channel;
}

export function createWebchatWebhook(getServices: () => ServerServices) {
    return createWebhook(async (request) => {
        const body = parseJsonBody(request);
        if (!matchesSchema(bodySchema, body)) {
            throw new WebhookRefusal(400, `body requires site_id and at most ${MAX_EVENT_COUNT} events`);
        }
        const services = getServices();
        const channel = await authenticateSite(services, request, body.site_id);
        const events = body.events.map(parseWebchatEvent);
        await handleEventBatch(
            services,
            events.filter((event) => event !== null).map((event) => ({channel, event})),
        );
        return {rejected_event_indexes: events.flatMap((event, index) => (event ? [] : [index]))};
    });
}
