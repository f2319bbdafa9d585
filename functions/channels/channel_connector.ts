import type {Attachment} from '@domain/attachment';
import type {Channel} from '@domain/channel';
import type {ErrorCode} from '@domain/errors';
import type {MessageContent} from '@domain/message';

export type OutboundMessage = {
    client_id: string;
    external_customer_id: string;
    body: string;
    /** `url` is a short-lived download URL. */
    attachment: (Attachment & {url: string}) | null;
    quoted_external_id: string | null;
    template: Extract<MessageContent, {type: 'template'}> | null;
};

/** `retryable` means that the channel certainly did not accept the message; `unknown` means that it may have. */
export type SendResult =
    | {outcome: 'sent'; external_id: string}
    | {outcome: 'refused'; code: ErrorCode}
    | {outcome: 'retryable'; code: ErrorCode}
    | {outcome: 'unknown'};

/** Translates between Jawab and one kind of channel. It holds no business rule. */
export type ChannelConnector = {
    sendMessage: (channel: Channel, message: OutboundMessage) => Promise<SendResult>;
    /** `source` is the `InboundAttachment.source` of a customer's message. */
    downloadMedia: (channel: Channel, source: string) => Promise<{bytes: Uint8Array; mime: string}>;
};
