import type {Conversation} from './conversation';

const REPLY_WINDOW_MS = 24 * 60 * 60 * 1000;

type WindowFields = Pick<Conversation, 'channel' | 'last_inbound_at'>;

/** Milliseconds for which the channel still accepts free text: 0 once closed, Infinity on website chat. */
export function getReplyWindowRemainingMs(conversation: WindowFields, now: number): number {
    if (conversation.channel === 'webchat') {
        return Infinity;
    }
    if (conversation.last_inbound_at === null) {
        return 0;
    }
    return Math.max(0, conversation.last_inbound_at + REPLY_WINDOW_MS - now);
}
