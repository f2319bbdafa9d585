import {array, boolean, number, object, string, type InferType} from 'yup';

import {ATTACHMENT_TYPES} from '@domain/attachment';

import type {ChannelEvent} from '../channel_event';
import {
    accountIdSchema,
    bodySchema,
    buildInboundAttachment,
    buildLocationContent,
    labelSchema,
    locationSchema,
    matchesSchema,
    MAX_ATTACHMENTS_PER_MESSAGE,
    messageIdSchema,
    parseClientId,
    UNSUPPORTED_PARTS,
    urlSchema,
    type MessageParts,
} from '../event_fields';

const attachmentSchema = object({
    type: string().required().oneOf(ATTACHMENT_TYPES),
    url: urlSchema.required(),
    mime: labelSchema,
    file_name: labelSchema,
});

const messageSchema = object({
    type: string().required().oneOf(['message']),
    id: messageIdSchema,
    visitor_id: accountIdSchema,
    visitor_name: labelSchema,
    sent_at: number().required().integer().min(0),
    is_echo: boolean().notRequired(),
    text: bodySchema,
    attachments: array(attachmentSchema).max(MAX_ATTACHMENTS_PER_MESSAGE).notRequired(),
    location: locationSchema.notRequired(),
    quoted_message_id: messageIdSchema.notRequired(),
}).required();

const receiptSchema = object({
    type: string().required().oneOf(['receipt']),
    visitor_id: accountIdSchema,
    message_id: messageIdSchema,
    delivery: string()
        .required()
        .oneOf(['delivered', 'read', 'failed'] as const),
}).required();

const reactionSchema = object({
    type: string().required().oneOf(['reaction']),
    visitor_id: accountIdSchema,
    message_id: messageIdSchema,
    emoji: labelSchema,
}).required();

function parseMessageParts({text, attachments, location}: InferType<typeof messageSchema>): MessageParts {
    if (!text && !attachments?.length && !location) {
        return UNSUPPORTED_PARTS;
    }
    return {
        body: text ?? '',
        attachments: (attachments ?? []).map(({type, url, mime, file_name: fileName}) =>
            buildInboundAttachment({type, source: url, mime, fileName}),
        ),
        content: location ? buildLocationContent(location) : null,
    };
}

/** Returns null for an event that is not in the format of docs/channels.md. */
export function parseWebchatEvent(event: unknown): ChannelEvent | null {
    if (matchesSchema(messageSchema, event)) {
        return {
            type: 'message',
            external_id: event.id,
            external_customer_id: event.visitor_id,
            customer_name: event.visitor_name || null,
            // A visitor could type anybody's number, which would join them to that customer's profile.
            customer_phone: null,
            is_echo: event.is_echo ?? false,
            client_id: null,
            sent_at: event.sent_at,
            quoted_external_id: event.quoted_message_id || null,
            ...parseMessageParts(event),
        };
    }
    if (matchesSchema(receiptSchema, event)) {
        return {
            type: 'receipt',
            external_customer_id: event.visitor_id,
            delivery: event.delivery,
            failure_code: event.delivery === 'failed' ? 'customer_unreachable' : null,
            client_id: parseClientId(event.message_id),
            external_id: event.message_id,
            watermark: null,
        };
    }
    if (matchesSchema(reactionSchema, event)) {
        const {visitor_id: visitorId, message_id: messageId, emoji} = event;
        return {type: 'reaction', external_customer_id: visitorId, external_id: messageId, emoji: emoji || null};
    }
    return null;
}
