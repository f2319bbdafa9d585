import type {ChannelType} from './channel';
import type {MessagePreview} from './message';

export const STATUSES = ['open', 'pending', 'snoozed', 'resolved'] as const;
export type Status = (typeof STATUSES)[number];

export const PRIORITIES = ['urgent', 'high', 'medium', 'low', 'none'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** Carries everything that its Inbox row shows, so the Inbox is one query. */
export type Conversation = {
    id: string;
    workspace_id: string;
    contact_id: string;
    contact_name: string;
    contact_phone: string | null;
    channel: ChannelType;
    channel_id: string;
    /** The customer's id on the channel. */
    external_customer_id: string;
    status: Status;
    snoozed_until: number | null;
    priority: Priority;
    assignee_agent_id: string | null;
    assignee_team_id: string | null;
    label_ids: string[];
    mentioned_agent_ids: string[];
    created_at: number;
    last_message_at: number;
    /** The latest customer message, reply or note; never a system line. */
    last_message: MessagePreview | null;
    last_sequence: number;
    last_inbound_at: number | null;
    /** Time of the first customer message that no reply has answered. */
    waiting_since: number | null;
    /** See `getWaitingSortKey`. */
    waiting_sort_key: number;
    unread_count: number;
    has_failed_reply: boolean;
    /** Incremented by every write. The app keeps an optimistic change until a snapshot reaches its revision. */
    revision: number;
};

/** An agent's marker in `conversations/{id}/viewers`. `id` is the agent's id. */
export type ConversationViewer = {
    id: string;
    is_typing: boolean;
    expires_at: number;
};

/**
 * Ascending order of this key lists the longest waiting first, then the answered ones, latest first.
 * Ordering by `waiting_since` itself would not do: Firestore sorts null before every number.
 */
export function getWaitingSortKey(conversation: Pick<Conversation, 'waiting_since' | 'last_message_at'>): number {
    return conversation.waiting_since ?? Number.MAX_SAFE_INTEGER - conversation.last_message_at;
}
