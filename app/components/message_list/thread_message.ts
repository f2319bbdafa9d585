import type {Attachment, AttachmentMetadata} from '@domain/attachment';
import type {ErrorCode, ErrorParams} from '@domain/errors';
import type {Delivery, Message} from '@domain/message';

/** A `Message`, or a member message or an outbox message in the same shape. The other party is the `contact`. */
export type ThreadMessage = Omit<
    Message,
    'client_id' | 'conversation_id' | 'sequence' | 'attachment_ids' | 'attachments' | 'external_id' | 'claimed_at'
> & {
    /** Null until the server has accepted the message. */
    sequence: number | null;
    attachments: (Attachment | AttachmentMetadata)[];
    isQueued?: boolean;
    failureParams?: ErrorParams;
};

export type MessageStatus = Delivery | 'queued';

export type MessageAction = 'retry' | 'quote' | 'copy' | 'delete';

export type ThreadCapabilities = {
    canQuote: boolean;
    /** False while the reply window is closed, or the member is deactivated. */
    canReply: boolean;
};

/** Failures whose cause can pass without a change to the message. */
const RETRYABLE_CODES: ErrorCode[] = [
    'unknown',
    'network_unavailable',
    'server_busy',
    'permission_denied',
    'conversation_unavailable',
    'upload_failed',
    'channel_unauthorized',
    'channel_rate_limited',
    'channel_refused',
    'customer_unreachable',
];

/** Failures whose cause has passed once `canReply` is true again. */
const REPLY_BLOCKED_CODES: ErrorCode[] = ['reply_window_closed', 'member_unavailable'];

/** Null where there is nothing to report: an incoming message, or a note that the server has accepted. */
export function getMessageStatus(message: ThreadMessage): MessageStatus | null {
    if (message.sender_type !== 'agent' || (message.kind === 'note' && message.sequence !== null)) {
        return null;
    }
    return message.isQueued ? 'queued' : message.delivery;
}

export function hasDeliveryProblem({delivery}: ThreadMessage): boolean {
    return delivery === 'failed' || delivery === 'unconfirmed';
}

export function getMessageActions(message: ThreadMessage, {canQuote, canReply}: ThreadCapabilities): MessageAction[] {
    const failureCode = message.failure_code ?? 'unknown';
    const isRetryable = REPLY_BLOCKED_CODES.includes(failureCode) ? canReply : RETRYABLE_CODES.includes(failureCode);
    const isAccepted = message.sequence !== null;
    const availability: [MessageAction, boolean][] = [
        ['retry', hasDeliveryProblem(message) && isRetryable],
        ['quote', canQuote && isAccepted && !hasDeliveryProblem(message)],
        ['copy', message.body !== ''],
        ['delete', !isAccepted],
    ];
    return availability.flatMap(([action, isAvailable]) => (isAvailable ? [action] : []));
}
