import {boolean, number, object, string, type InferType} from 'yup';

import type {ChannelEvent} from '../channel_event';
import {
    accountIdSchema,
    labelSchema,
    matchesSchema,
    messageIdSchema,
    parseClientId,
    uncheckedListSchema,
} from '../event_fields';
import type {AccountEvents} from './account_events';
import {parseMessengerMessageParts} from './messenger_message_parts';

const entrySchema = object({id: accountIdSchema, messaging: uncheckedListSchema.required()}).required();

const participantSchema = object({id: accountIdSchema}).required();
const timeSchema = number().integer().min(0);

/** Messenger reports a watermark; Instagram names the last message that was read. */
const receiptSchema = object({watermark: timeSchema, mid: messageIdSchema.optional()}).optional();

const messageSchema = object({
    mid: messageIdSchema,
    is_echo: boolean(),
    is_deleted: boolean(),
    metadata: string().notRequired(),
    reply_to: object({mid: messageIdSchema.optional()}).optional(),
});

const itemSchema = object({
    sender: participantSchema,
    recipient: participantSchema,
    timestamp: timeSchema,
    message: messageSchema.optional(),
    postback: object({mid: messageIdSchema, title: labelSchema}).optional(),
    reaction: object({mid: messageIdSchema, action: string().required(), emoji: labelSchema}).optional(),
    delivery: receiptSchema,
    read: receiptSchema,
}).required();

type Item = InferType<typeof itemSchema>;

function parseMessage(item: Item, message: InferType<typeof messageSchema> & {text?: unknown}): ChannelEvent | null {
    if (message.is_deleted || item.timestamp === undefined) {
        return null;
    }
    const isEcho = message.is_echo === true;
    return {
        type: 'message',
        external_id: message.mid,
        external_customer_id: isEcho ? item.recipient.id : item.sender.id,
        customer_name: null,
        customer_phone: null,
        is_echo: isEcho,
        client_id: isEcho ? parseClientId(message.metadata) : null,
        sent_at: item.timestamp,
        quoted_external_id: message.reply_to?.mid ?? null,
        ...parseMessengerMessageParts(message),
    };
}

function parseReceipt({sender, timestamp, delivery, read}: Item): ChannelEvent | null {
    const {watermark = null, mid = null} = read ?? delivery ?? {};
    if (watermark === null && mid === null) {
        return null;
    }
    return {
        type: 'receipt',
        external_customer_id: sender.id,
        delivery: read ? 'read' : 'delivered',
        failure_code: null,
        client_id: null,
        external_id: mid,
        // Reading one message on Instagram implies the earlier ones.
        watermark: watermark ?? timestamp ?? null,
    };
}

function parseItem(item: unknown): ChannelEvent | null {
    if (!matchesSchema(itemSchema, item)) {
        return null;
    }
    if (item.message) {
        return parseMessage(item, item.message);
    }
    if (item.postback) {
        return parseMessage(item, {mid: item.postback.mid, text: item.postback.title});
    }
    if (item.reaction) {
        const {mid, action, emoji} = item.reaction;
        const currentEmoji = action === 'react' && emoji ? emoji : null;
        return {type: 'reaction', external_customer_id: item.sender.id, external_id: mid, emoji: currentEmoji};
    }
    return parseReceipt(item);
}

/** Serves Messenger and Instagram, which share one webhook format. */
export function parseMessengerEntry(entry: unknown): AccountEvents[] {
    if (!matchesSchema(entrySchema, entry)) {
        return [];
    }
    return [{accountId: entry.id, parseEvents: () => entry.messaging.map(parseItem)}];
}
