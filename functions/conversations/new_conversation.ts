import type {Channel} from '@domain/channel';
import type {Contact} from '@domain/contact';
import type {Conversation} from '@domain/conversation';

export function buildNewConversation(
    channel: Channel,
    contact: Contact,
    fields: Pick<Conversation, 'id' | 'external_customer_id' | 'created_at'>,
): Conversation {
    return {
        ...fields,
        workspace_id: channel.workspace_id,
        contact_id: contact.id,
        contact_name: contact.name,
        contact_phone: contact.phone,
        channel: channel.type,
        channel_id: channel.id,
        status: 'open',
        snoozed_until: null,
        priority: 'none',
        assignee_agent_id: null,
        assignee_team_id: channel.default_team_id,
        label_ids: [],
        mentioned_agent_ids: [],
        last_message_at: fields.created_at,
        last_message: null,
        last_sequence: 0,
        last_inbound_at: null,
        waiting_since: null,
        waiting_sort_key: 0,
        unread_count: 0,
        has_failed_reply: false,
        revision: 0,
    };
}
