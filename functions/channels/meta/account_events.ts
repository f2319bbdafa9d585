import type {ChannelEvent} from '../channel_event';

/** The part of a webhook request that concerns one WhatsApp number, page or Instagram account. */
export type AccountEvents = {
    accountId: string;
    /** Deferred until the signature has been verified. An item that is invalid or of no interest yields null. */
    parseEvents: () => (ChannelEvent | null)[];
};
