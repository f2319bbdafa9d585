import type {Channel} from '@domain/channel';
import type {OutboundMessage, SendResult} from '@functions/channels/channel_connector';
import type {StoredObjectInfo} from '@functions/media/object_store';
import type {PushNotification} from '@functions/push/push_relay';

import {FUNCTIONS_URL, STAND_IN_URL} from '../addresses';
import type {
    ChannelBehavior,
    ChannelDelivery,
    CustomerEvent,
    CustomerFields,
    CustomerInput,
    MediaBehavior,
} from './protocol';

async function fetchOrThrow(url: string, init: RequestInit = {}): Promise<Response> {
    const response = await fetch(url, init);
    if (!response.ok) {
        throw new Error(`${await response.text()} (status ${response.status} from ${new URL(url).pathname})`);
    }
    return response;
}

/** The only cast of a response to a type. The stand-in's routes use the same types. */
function readJson<Body>(response: Response): Promise<Body> {
    return response.json() as Promise<Body>;
}

function sendJson(method: 'POST' | 'PUT', url: string, body: unknown): Promise<Response> {
    return fetchOrThrow(url, {method, headers: {'content-type': 'application/json'}, body: JSON.stringify(body)});
}

export function getMediaUrl(key: string): string {
    return `${STAND_IN_URL}/media/${key}`;
}

export async function putMedia(key: string, bytes: Uint8Array, mime: string): Promise<void> {
    await fetchOrThrow(getMediaUrl(key), {method: 'PUT', headers: {'content-type': mime}, body: new Uint8Array(bytes)});
}

export async function getMedia(key: string): Promise<{bytes: Uint8Array; mime: string}> {
    const response = await fetchOrThrow(getMediaUrl(key));
    return {bytes: new Uint8Array(await response.arrayBuffer()), mime: response.headers.get('content-type') ?? ''};
}

export async function getMediaInfo(key: string): Promise<StoredObjectInfo | null> {
    const {ok, headers} = await fetch(getMediaUrl(key), {method: 'HEAD'});
    return ok ? {size_bytes: Number(headers.get('content-length')), mime: headers.get('content-type') ?? ''} : null;
}

export async function setMediaBehavior(workspaceId: string, behavior: Partial<MediaBehavior>): Promise<void> {
    await sendJson('PUT', `${STAND_IN_URL}/media-behavior/${workspaceId}`, behavior);
}

export async function postPushNotifications(notifications: PushNotification[]): Promise<void> {
    await sendJson('POST', `${STAND_IN_URL}/push`, notifications);
}

export async function fetchPushNotifications(token: string, skippedCount = 0): Promise<PushNotification[]> {
    return readJson(await fetchOrThrow(`${STAND_IN_URL}/push/${encodeURIComponent(token)}?after=${skippedCount}`));
}

export async function postChannelDelivery(channel: Channel, message: OutboundMessage): Promise<SendResult> {
    const body = {channel_id: channel.id, channel: channel.type, message};
    return readJson(await sendJson('POST', `${STAND_IN_URL}/channel-deliveries/${channel.workspace_id}`, body));
}

export async function fetchChannelDeliveries(workspaceId: string): Promise<ChannelDelivery[]> {
    return readJson(await fetchOrThrow(`${STAND_IN_URL}/channel-deliveries/${workspaceId}`));
}

export async function setChannelBehavior(workspaceId: string, behavior: ChannelBehavior): Promise<void> {
    await sendJson('PUT', `${STAND_IN_URL}/channel-behavior/${workspaceId}`, behavior);
}

/** Resolves when the server has handled the event. */
export async function postCustomerEvent(customerEvent: CustomerEvent): Promise<void> {
    await sendJson('POST', `${FUNCTIONS_URL}/receiveStandInEvent`, customerEvent);
}

function getCustomerUrl(address: string, resource: string): string {
    return `${STAND_IN_URL}/customer/${encodeURIComponent(address)}/${resource}`;
}

export async function postCustomerInput(address: string, input: CustomerInput): Promise<void> {
    await sendJson('POST', getCustomerUrl(address, 'messages'), input);
}

export async function fetchCustomerDeliveries(address: string, customer: CustomerFields): Promise<ChannelDelivery[]> {
    const response = await fetchOrThrow(getCustomerUrl(address, `thread?${new URLSearchParams(customer)}`));
    return (await readJson<{deliveries: ChannelDelivery[]}>(response)).deliveries;
}
