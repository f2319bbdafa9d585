import {randomUUID} from 'node:crypto';

import {getStorageKey} from '@domain/attachment';
import {handleChannelEvent} from '@functions/channels/handle_channel_event';
import {updateConversation} from '@functions/conversations/update_conversation';
import {deliverMessages} from '@functions/messages/deliver_messages';
import {sendMessage} from '@functions/messages/send_message';

import {buildAttachment, buildInboundMessage} from './documents';
import {invokeAs} from './server_context';
import {createDocument, getDocument, getMessages} from './workspace';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function advanceClock(context, durationMs) {
    const time = context.getCurrentTime() + durationMs;
    context.getCurrentTime = () => time;
}

export function buildSendRequest(conversation, overrides = {}) {
    return {
        conversation_id: conversation.id,
        client_id: randomUUID(),
        kind: 'reply',
        body: 'Yes, it is in stock.',
        attachment: null,
        quoted_message_id: null,
        mentioned_agent_ids: [],
        template: null,
        ...overrides,
    };
}

export function getConversation(context, {id}) {
    return getDocument(context, 'conversations', id);
}

export async function getMessage(context, {id, conversation_id: conversationId}) {
    return (await getMessages(context, conversationId)).find((message) => message.id === id);
}

export async function getEvents(context, conversation) {
    return (await getMessages(context, conversation.id)).flatMap(({event}) => event ?? []);
}

/** Calls `sendMessage`, and resolves to the stored message. Nothing is delivered. */
export async function sendAgentMessage(context, conversation, {sender = context.agent, ...overrides} = {}) {
    const request = buildSendRequest(conversation, overrides);
    await invokeAs(context, sender, sendMessage, request);
    return getMessage(context, {id: request.client_id, conversation_id: conversation.id});
}

export async function sendAndDeliverReply(context, conversation, overrides = {}) {
    const reply = await sendAgentMessage(context, conversation, overrides);
    await deliverMessages(context, conversation.id);
    return getMessage(context, reply);
}

export function getDeliveredBodies(context) {
    return context.connector.sendMessage.mock.calls.map(([, message]) => message.body);
}

export function changeConversation(context, caller, conversation, ...changes) {
    return invokeAs(context, caller, updateConversation, {conversation_id: conversation.id, changes});
}

export async function reportEvent(context, conversation, event) {
    const channel = await getDocument(context, 'channels', conversation.channel_id);
    return handleChannelEvent(context, channel, {...event, external_customer_id: conversation.external_customer_id});
}

export function reportMessage(context, conversation, overrides = {}) {
    const message = buildInboundMessage({sent_at: context.getCurrentTime(), ...overrides});
    return reportEvent(context, conversation, {type: 'message', ...message});
}

export function reportReceipt(context, conversation, fields) {
    const defaults = {failure_code: null, client_id: null, external_id: null, watermark: null};
    return reportEvent(context, conversation, {type: 'receipt', ...defaults, ...fields});
}

export async function uploadAttachment(context, owner, overrides = {}) {
    const attachment = buildAttachment(overrides);
    const storageKey = getStorageKey(context.workspaceId, owner.id, attachment.id);
    await context.objectStore.putObject(storageKey, new Uint8Array(attachment.size_bytes), attachment.mime);
    return attachment;
}

export function createTemplate(context) {
    return createDocument(context, 'templates', {
        channel_id: 'whatsapp',
        name: 'order_ready',
        language: 'en',
        body: 'Hello {{1}}, order {{2}} is ready.',
    });
}
