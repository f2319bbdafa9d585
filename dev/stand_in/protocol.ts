import type {ChannelType} from '@domain/channel';
import type {OutboundMessage, SendResult} from '@functions/channels/channel_connector';
import type {ChannelEvent} from '@functions/channels/channel_event';

export type MediaBehavior = {delay_ms: number; is_failing: boolean};

export const CHANNEL_OUTCOMES = ['sent', 'refused', 'retryable', 'unknown'] as const;

/** How the channels of one workspace answer a reply. */
export type ChannelBehavior = {outcome: (typeof CHANNEL_OUTCOMES)[number]};

/** One call that a channel received. `message` is exactly what the connector was given. */
export type ChannelDelivery = {
    channel_id: string;
    channel: ChannelType;
    message: OutboundMessage;
    result: SendResult;
    received_at: number;
};

/** The request of the `receiveStandInEvent` function. */
export type CustomerEvent = {workspace_id: string; channel_id: string; event: ChannelEvent};

/** As a person typed them. WhatsApp identifies the customer by `phone`, the other channels by `name`. */
export type CustomerFields = {channel: string; name: string; phone: string};

export type CustomerInput = CustomerFields & {
    text?: string;
    /** One of `SAMPLE_NAMES`. */
    sample?: string;
    file?: {file_name: string; mime: string; base64: string};
};
