import {createHash} from 'node:crypto';

import type {DocumentSnapshot} from 'firebase-admin/firestore';

import type {Agent} from '@domain/agent';
import type {Channel} from '@domain/channel';
import type {Contact} from '@domain/contact';
import type {Conversation} from '@domain/conversation';
import {DomainError} from '@domain/errors';
import {canReadConversation} from '@domain/permissions';

import {getCollection, type WorkspaceDatabase} from '../collections';

export function getConversationSnapshot(
    database: WorkspaceDatabase,
    conversationId: string,
): Promise<DocumentSnapshot<Conversation>> {
    return getCollection(database, 'conversations').doc(conversationId).get();
}

export function requireReadableConversation(caller: Agent, snapshot: DocumentSnapshot<Conversation>): Conversation {
    const conversation = snapshot.data();
    if (!conversation || !canReadConversation(caller, conversation)) {
        throw new DomainError(
            'conversation_unavailable',
            `conversation (${snapshot.id}) is deleted or not readable by agent (${caller.id})`,
        );
    }
    return conversation;
}

/**
 * Resolves to the customer's conversation on the channel, or else to the empty snapshot at which to create it. That id
 * is derived from the arguments, so simultaneous first messages conflict instead of creating two conversations.
 */
export async function getCustomerConversationSnapshot(
    database: WorkspaceDatabase,
    channelId: string,
    externalCustomerId: string,
): Promise<DocumentSnapshot<Conversation>> {
    const {docs} = await getCollection(database, 'conversations')
        .where('channel_id', '==', channelId)
        .where('external_customer_id', '==', externalCustomerId)
        .limit(1)
        .get();
    const derivedId = createHash('sha256').update(`${channelId}/${externalCustomerId}`).digest('hex').slice(0, 32);
    return docs[0] ?? getConversationSnapshot(database, derivedId);
}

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
