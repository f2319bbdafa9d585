import {array, number, object, string, type InferType} from 'yup';

import type {ChannelEvent, DeliveryReceipt} from '../channel_event';
import {
    accountIdSchema,
    labelSchema,
    matchesSchema,
    messageIdSchema,
    parseClientId,
    uncheckedListSchema,
} from '../event_fields';
import type {AccountEvents} from './account_events';
import {findFailureReason} from './graph_errors';
import {getWhatsAppPhoneNumber} from './whatsapp_customer_id';
import {parseWhatsAppMessageParts} from './whatsapp_message_parts';

const DELIVERIES_BY_STATUS = new Map<string, DeliveryReceipt['delivery']>([
    ['sent', 'sent'],
    ['delivered', 'delivered'],
    ['read', 'read'],
    ['played', 'read'],
    ['failed', 'failed'],
]);

/** Notices about an earlier message or an account, which nobody wrote as a message. */
const IGNORED_MESSAGE_TYPES = ['revoke', 'system', 'request_welcome'];

const customerIdSchema = accountIdSchema.notRequired();

const entrySchema = object({changes: uncheckedListSchema.required()}).required();

const changeSchema = object({
    value: object({
        metadata: object({phone_number_id: accountIdSchema}).required(),
        contacts: uncheckedListSchema,
        messages: uncheckedListSchema,
        message_echoes: uncheckedListSchema,
        statuses: uncheckedListSchema,
    }).required(),
}).required();

const contactSchema = object({
    wa_id: customerIdSchema,
    user_id: customerIdSchema,
    profile: object({name: labelSchema, username: labelSchema}).optional(),
}).required();

const messageSchema = object({
    id: messageIdSchema,
    type: string().required(),
    timestamp: string()
        .required()
        .matches(/^\d{1,11}$/),
    from: customerIdSchema,
    from_user_id: customerIdSchema,
    to: customerIdSchema,
    to_user_id: customerIdSchema,
    group_id: string(),
    context: object({id: messageIdSchema.optional()}).optional(),
    edit: object({original_message_id: messageIdSchema, message: object()}).optional(),
    reaction: object({message_id: messageIdSchema, emoji: labelSchema}).optional(),
}).required();

const statusSchema = object({
    id: messageIdSchema,
    status: string().required(),
    recipient_id: customerIdSchema,
    recipient_user_id: customerIdSchema,
    biz_opaque_callback_data: string(),
    errors: array(object({code: number().required()})),
}).required();

type Contact = InferType<typeof contactSchema>;

/** The phone number is the preferred id, because a conversation that an agent starts knows nothing else. */
function identifyCustomer(message: InferType<typeof messageSchema>, contacts: Contact[], isEcho: boolean) {
    const [number, userId] = isEcho ? [message.to, message.to_user_id] : [message.from, message.from_user_id];
    const id = number || userId || (contacts.length === 1 ? contacts[0]?.user_id : null);
    if (!id) {
        return null;
    }
    const contact = contacts.find((candidate) => candidate.wa_id === id || candidate.user_id === id);
    return {
        id,
        alternateId: (number && (userId || contact?.user_id)) || null,
        name: contact?.profile?.name || contact?.profile?.username || null,
        phone: getWhatsAppPhoneNumber(id),
    };
}

function parseMessage(message: unknown, contacts: Contact[], isEcho: boolean): ChannelEvent | null {
    if (!matchesSchema(messageSchema, message) || message.group_id || IGNORED_MESSAGE_TYPES.includes(message.type)) {
        return null;
    }
    const customer = identifyCustomer(message, contacts, isEcho);
    if (!customer || (message.reaction && isEcho)) {
        return null;
    }
    if (message.reaction) {
        const {message_id: externalId, emoji} = message.reaction;
        return {type: 'reaction', external_customer_id: customer.id, external_id: externalId, emoji: emoji || null};
    }
    return {
        type: 'message',
        external_id: message.id,
        external_customer_id: customer.id,
        alternate_customer_id: customer.alternateId,
        customer_name: customer.name,
        customer_phone: customer.phone,
        is_echo: isEcho,
        client_id: null,
        sent_at: Number(message.timestamp) * 1000,
        // An edit becomes a new message that quotes the original, so the thread keeps what the agent answered.
        quoted_external_id: message.edit?.original_message_id ?? message.context?.id ?? null,
        ...parseWhatsAppMessageParts(message.edit?.message ?? message),
    };
}

function parseStatus(status: unknown): ChannelEvent | null {
    if (!matchesSchema(statusSchema, status)) {
        return null;
    }
    const delivery = DELIVERIES_BY_STATUS.get(status.status);
    const customerId = status.recipient_id || status.recipient_user_id;
    if (!delivery || !customerId) {
        return null;
    }
    const [error] = status.errors ?? [];
    const reason = (error && findFailureReason(error)) ?? 'channel_refused';
    return {
        type: 'receipt',
        external_customer_id: customerId,
        delivery,
        failure_code: delivery === 'failed' ? reason : null,
        client_id: parseClientId(status.biz_opaque_callback_data),
        external_id: status.id,
        watermark: null,
    };
}

export function parseWhatsAppEntry(entry: unknown): AccountEvents[] {
    const changes = matchesSchema(entrySchema, entry) ? entry.changes : [];
    return changes
        .filter((change) => matchesSchema(changeSchema, change))
        .map(({value}) => ({
            accountId: value.metadata.phone_number_id,
            parseEvents() {
                const contacts = (value.contacts ?? []).filter((contact) => matchesSchema(contactSchema, contact));
                return [
                    ...(value.messages ?? []).map((message) => parseMessage(message, contacts, false)),
                    ...(value.message_echoes ?? []).map((message) => parseMessage(message, contacts, true)),
                    ...(value.statuses ?? []).map(parseStatus),
                ];
            },
        }));
}
