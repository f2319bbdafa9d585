import type {Request} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {object, string} from 'yup';

import type {Channel} from '@domain/channel';

import {getChannelRouteId} from '../../secrets';
import type {ServerServices} from '../../services';
import {findRoutedChannel, type RoutedChannel} from '../channel_credentials';
import {matchesSchema, uncheckedListSchema} from '../event_fields';
import {areSecretsEqual, createSignature} from '../transport/signature';
import {createWebhook, handleEventBatch, parseJsonBody, WebhookRefusal} from '../transport/webhook';
import type {AccountEvents} from './account_events';
import {addCustomerName} from './customer_name';
import type {GraphApi} from './graph_api';
import {parseMessengerEntry} from './messenger_events';
import {parseWhatsAppEntry} from './whatsapp_events';

/** Meta's documented batch limit. It also bounds the reads that an unsigned request can cause. */
const MAX_BATCH_SIZE = 1000;

const PRODUCTS = {
    whatsapp_business_account: {type: 'whatsapp', parseEntry: parseWhatsAppEntry},
    page: {type: 'messenger', parseEntry: parseMessengerEntry},
    instagram: {type: 'instagram', parseEntry: parseMessengerEntry},
} as const;

const bodySchema = object({
    object: string()
        .required()
        .oneOf(['whatsapp_business_account', 'page', 'instagram'] as const),
    entry: uncheckedListSchema.required().max(MAX_BATCH_SIZE),
}).required();

const verificationSchema = object({
    channel: string()
        .required()
        .matches(/^[a-z]+_[\w-]{1,128}$/),
    'hub.mode': string().required().oneOf(['subscribe']),
    'hub.verify_token': string().required(),
    'hub.challenge': string().required(),
}).required();

/** Meta's request names no account, so the callback URL does, as `?channel=<route id>`. */
async function verifySubscription({firestore}: ServerServices, request: Request): Promise<string> {
    const query: unknown = {...request.query};
    if (!matchesSchema(verificationSchema, query)) {
        throw new WebhookRefusal(400, 'query requires channel, hub.mode, hub.verify_token and hub.challenge');
    }
    const verifyToken = (await findRoutedChannel(firestore, query.channel))?.secret.verify_token;
    if (!verifyToken || !areSecretsEqual(query['hub.verify_token'], verifyToken)) {
        throw new WebhookRefusal(403, 'hub.verify_token does not match the channel');
    }
    return query['hub.challenge'];
}

function groupByRoute(body: unknown): Map<string, AccountEvents[]> {
    if (!matchesSchema(bodySchema, body)) {
        throw new WebhookRefusal(400, `body requires a known object and at most ${MAX_BATCH_SIZE} entries`);
    }
    const {type, parseEntry} = PRODUCTS[body.object];
    const updates = body.entry.flatMap(parseEntry);
    if (updates.length > MAX_BATCH_SIZE) {
        throw new WebhookRefusal(413, `update count (${updates.length}) exceeds ${MAX_BATCH_SIZE}`);
    }
    const updatesByRoute = new Map<string, AccountEvents[]>();
    for (const update of updates) {
        const routeId = getChannelRouteId({type, external_id: update.accountId});
        updatesByRoute.set(routeId, [...(updatesByRoute.get(routeId) ?? []), update]);
    }
    return updatesByRoute;
}

/** Each channel is checked with its own secret, so one workspace's signature cannot write to another's channel. */
async function findSignedChannels({firestore}: ServerServices, request: Request, routeIds: string[]) {
    const signature = request.get('X-Hub-Signature-256');
    if (!signature) {
        throw new WebhookRefusal(401, 'X-Hub-Signature-256 is missing');
    }
    const lookups = await Promise.all(routeIds.map((routeId) => findRoutedChannel(firestore, routeId)));
    const routedChannels = lookups.filter((routed) => routed !== null);
    const isSigned = ({secret}: RoutedChannel) =>
        areSecretsEqual(signature, createSignature(secret.signing_secret, request.rawBody));
    const signedChannels = routedChannels.filter(isSigned).map(({channel}) => channel);
    if (routedChannels.length > 0 && signedChannels.length === 0) {
        throw new WebhookRefusal(401, 'X-Hub-Signature-256 does not match the body');
    }
    // An account that no workspace has connected is acknowledged: Meta disables a webhook that keeps failing.
    if (signedChannels.length < routeIds.length) {
        logger.warn(`${routeIds.length - signedChannels.length} accounts are not connected or have another secret`);
    }
    return signedChannels;
}

function parseChannelEvents(channel: Channel, updates: AccountEvents[]) {
    const items = updates.flatMap((update) => update.parseEvents());
    const events = items.filter((event) => event !== null);
    if (events.length < items.length) {
        logger.info(`channel (${channel.workspace_id}/${channel.id}) skipped ${items.length - events.length} events`);
    }
    return events.map((event) => ({channel, event}));
}

async function receiveEvents(services: ServerServices, api: GraphApi, request: Request): Promise<string> {
    const updatesByRoute = groupByRoute(parseJsonBody(request));
    const channels = await findSignedChannels(services, request, [...updatesByRoute.keys()]);
    const batch = channels.flatMap((channel) =>
        parseChannelEvents(channel, updatesByRoute.get(getChannelRouteId(channel)) ?? []),
    );
    const namedBatch = await Promise.all(
        batch.map(async ({channel, event}) => ({channel, event: await addCustomerName(api, channel, event)})),
    );
    await handleEventBatch(services, namedBatch);
    return 'OK';
}

/** One endpoint for WhatsApp, Messenger and Instagram, in every workspace. */
export function createMetaWebhook(getServices: () => ServerServices, getGraphApi: () => GraphApi) {
    return createWebhook((request) =>
        request.method === 'GET'
            ? verifySubscription(getServices(), request)
            : receiveEvents(getServices(), getGraphApi(), request),
    );
}
