import type {Conversation} from '@domain/conversation';
import type {ErrorCode} from '@domain/errors';
import type {Delivery, Message} from '@domain/message';

import {getMessagesCollection, type WorkspaceDatabase} from '../collections';
import {getConversationSnapshot} from '../conversations/conversation_lookup';
import {beginUpdate, saveConversation} from '../conversations/conversation_update';
import {getRecentMessages, getUnansweredMessages, getWaitingSince} from '../conversations/waiting_time';
import {runOptimisticTransaction, writeIfUnchanged} from '../optimistic_transaction';
import {isAgentReply} from './message_queries';

// An accepted reply can fail later, but one that the customer's phone has received cannot.
const DELIVERY_ORDER: readonly Delivery[] = ['sending', 'unconfirmed', 'sent', 'failed', 'delivered', 'read'];

export type DeliveryReport = {delivery: Delivery; failure_code: ErrorCode | null; external_id: string | null};

/** Returns `reply` itself when `report` adds nothing, so that repeated and reordered reports are harmless. */
export function advanceDelivery(reply: Message, report: DeliveryReport): Message {
    const externalId = report.external_id ?? reply.external_id;
    if (DELIVERY_ORDER.indexOf(report.delivery) <= DELIVERY_ORDER.indexOf(reply.delivery)) {
        return externalId === reply.external_id ? reply : {...reply, external_id: externalId};
    }
    const failureCode = report.delivery === 'failed' ? (report.failure_code ?? 'channel_refused') : null;
    return {...reply, delivery: report.delivery, failure_code: failureCode, external_id: externalId};
}

/** Recomputes what depends on which replies have failed, given the new state of `reply`. */
async function getFailureFields(
    database: WorkspaceDatabase,
    reply: Message,
): Promise<Pick<Conversation, 'waiting_since' | 'has_failed_reply'>> {
    const recentMessages = await getRecentMessages(database, reply.conversation_id);
    const unanswered = getUnansweredMessages(
        recentMessages.map((message) => (message.id === reply.id ? reply : message)),
    );
    return {
        waiting_since: getWaitingSince(unanswered),
        has_failed_reply: [reply, ...unanswered].some(({delivery}) => delivery === 'failed'),
    };
}

async function getRowFields(
    database: WorkspaceDatabase,
    {last_message: preview}: Conversation,
    previous: Message,
    reply: Message,
): Promise<Partial<Conversation> | null> {
    const tickFields = preview?.message_id === reply.id ? {last_message: {...preview, delivery: reply.delivery}} : null;
    const hasFailureChanged = (previous.delivery === 'failed') !== (reply.delivery === 'failed');
    return hasFailureChanged ? {...tickFields, ...(await getFailureFields(database, reply))} : tickFields;
}

/** Replaces a reply with the result of `changeReply`, and updates its conversation's Inbox row. */
export function updateDelivery(
    database: WorkspaceDatabase,
    {id, conversation_id: conversationId}: Pick<Message, 'id' | 'conversation_id'>,
    changeReply: (reply: Message) => Message,
): Promise<void> {
    return runOptimisticTransaction(database.firestore, async (batch) => {
        const conversationSnapshot = await getConversationSnapshot(database, conversationId);
        const replySnapshot = await getMessagesCollection(database, conversationId).doc(id).get();
        const previous = replySnapshot.data();
        if (!previous || !isAgentReply(previous)) {
            return;
        }
        const reply = changeReply(previous);
        if (reply === previous) {
            return;
        }
        writeIfUnchanged(batch, replySnapshot, reply);

        const conversation = conversationSnapshot.data();
        const rowFields = conversation && (await getRowFields(database, conversation, previous, reply));
        if (rowFields) {
            saveConversation(batch, database, conversationSnapshot, beginUpdate({...conversation, ...rowFields}));
        }
    });
}
