import type {AttachmentMetadata} from '@domain/attachment';
import type {ErrorCode} from '@domain/errors';
import type {MessageContent} from '@domain/message';

/** `size_bytes` is 0 until the file has been copied. `source` is the channel's media id or URL. */
export type InboundAttachment = Omit<AttachmentMetadata, 'id'> & {source: string};

export type InboundMessage = {
    external_id: string;
    external_customer_id: string;
    /** WhatsApp's user id beside a visible number. It becomes the only id if the customer hides the number. */
    alternate_customer_id?: string | null;
    customer_name: string | null;
    /** E.164. */
    customer_phone: string | null;
    /** True for a message that the company sent, which the channel reports back. */
    is_echo: boolean;
    /** Set on the echo of a reply that was sent from Jawab, where the channel returns it. */
    client_id: string | null;
    sent_at: number;
    body: string;
    attachments: InboundAttachment[];
    content: MessageContent | null;
    quoted_external_id: string | null;
};

/** Names one reply by `client_id` or `external_id`, or every reply sent up to `watermark`. */
export type DeliveryReceipt = {
    external_customer_id: string;
    delivery: 'sent' | 'delivered' | 'read' | 'failed';
    failure_code: ErrorCode | null;
    client_id: string | null;
    external_id: string | null;
    watermark: number | null;
};

export type InboundReaction = {
    external_customer_id: string;
    /** The message that the customer reacted to. */
    external_id: string;
    /** Null when the reaction is removed. */
    emoji: string | null;
};

/** What any channel can report. Events may be repeated and may arrive in any order. */
export type ChannelEvent =
    | ({type: 'message'} & InboundMessage)
    | ({type: 'receipt'} & DeliveryReceipt)
    | ({type: 'reaction'} & InboundReaction);
