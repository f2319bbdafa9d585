import {randomUUID} from 'node:crypto';

import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';

import {getWaitingSortKey, type Conversation} from '@domain/conversation';
import {buildMessagePreview, type ConversationEvent, type Message} from '@domain/message';

import {getMessagesCollection, type WorkspaceDatabase} from '../collections';
import {writeIfUnchanged} from '../optimistic_transaction';
import {indexMessage} from '../search/search_index';

/** A conversation's next state and the messages that it gains. `saveConversation` stores both atomically. */
export type ConversationUpdate = {conversation: Conversation; newMessages: readonly Message[]};

export type NewMessage = Pick<Message, 'id' | 'sender_type' | 'sender_id' | 'kind' | 'created_at' | 'delivery'> &
    Partial<
        Pick<Message, 'body' | 'attachments' | 'content' | 'event' | 'quote' | 'mentioned_agent_ids' | 'external_id'>
    >;

/** `actorId` is null when the server acts by itself. */
type EventOrigin = {actorId: string | null; now: number};

export function beginUpdate(conversation: Conversation): ConversationUpdate {
    return {conversation, newMessages: []};
}

export function setFields(update: ConversationUpdate, fields: Partial<Conversation>): ConversationUpdate {
    return {...update, conversation: {...update.conversation, ...fields}};
}

/** The fields of the Inbox row that `message` changes. */
function getRowFields(conversation: Conversation, message: Message): Partial<Conversation> {
    if (message.sender_type === 'system') {
        return {};
    }
    const sentAt = message.created_at;
    const lastInboundAt = conversation.last_inbound_at ?? 0;
    // A channel can report a message after one that the customer sent later.
    const isOutOfOrder = message.external_id !== null && sentAt < lastInboundAt;
    const snippetFields = isOutOfOrder
        ? {}
        : {last_message: buildMessagePreview(message), last_message_at: Math.max(conversation.last_message_at, sentAt)};

    if (message.sender_type === 'contact') {
        return {
            ...snippetFields,
            last_inbound_at: Math.max(lastInboundAt, sentAt),
            waiting_since: Math.min(conversation.waiting_since ?? sentAt, sentAt),
            unread_count: conversation.unread_count + 1,
        };
    }
    if (message.kind === 'note') {
        const mentionedAgentIds = new Set([...conversation.mentioned_agent_ids, ...message.mentioned_agent_ids]);
        return {...snippetFields, mentioned_agent_ids: [...mentionedAgentIds]};
    }
    return isOutOfOrder ? {} : {...snippetFields, waiting_since: null, has_failed_reply: false};
}

export function appendMessage({conversation, newMessages}: ConversationUpdate, fields: NewMessage): ConversationUpdate {
    const message: Message = {
        body: '',
        attachments: [],
        content: null,
        event: null,
        quote: null,
        mentioned_agent_ids: [],
        external_id: null,
        ...fields,
        client_id: fields.id,
        conversation_id: conversation.id,
        sequence: conversation.last_sequence + 1,
        attachment_ids: fields.attachments?.map(({id}) => id) ?? [],
        reaction: null,
        failure_code: null,
        claimed_at: null,
    };
    return {
        conversation: {...conversation, ...getRowFields(conversation, message), last_sequence: message.sequence},
        newMessages: [...newMessages, message],
    };
}

export function appendSystemLine(
    update: ConversationUpdate,
    event: ConversationEvent,
    {actorId, now}: EventOrigin,
): ConversationUpdate {
    return appendMessage(update, {
        id: randomUUID(),
        sender_type: 'system',
        sender_id: actorId,
        kind: 'note',
        event,
        created_at: now,
        delivery: 'sent',
    });
}

/** Checks no permission. The system line is what triggers the new assignee's push. */
export function setAssignee(
    update: ConversationUpdate,
    agentId: string | null,
    origin: EventOrigin,
): ConversationUpdate {
    const assigned = setFields(update, {assignee_agent_id: agentId});
    return appendSystemLine(assigned, {type: 'agent_assigned', agent_id: agentId}, origin);
}

/** Adds `update` to `batch`, on condition that the conversation is still as in `snapshot`. Returns the new revision. */
export function saveConversation(
    batch: WriteBatch,
    database: WorkspaceDatabase,
    snapshot: DocumentSnapshot<Conversation>,
    {conversation, newMessages}: ConversationUpdate,
): number {
    const revision = conversation.revision + 1;
    writeIfUnchanged(batch, snapshot, {...conversation, waiting_sort_key: getWaitingSortKey(conversation), revision});
    for (const message of newMessages) {
        batch.create(getMessagesCollection(database, conversation.id).doc(message.id), message);
        indexMessage(batch, database, message);
    }
    return revision;
}
