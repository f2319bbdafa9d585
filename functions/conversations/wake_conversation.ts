import {runOptimisticTransaction} from '../optimistic_transaction';
import type {WorkspaceContext} from '../services';
import {getConversationSnapshot} from './conversation_lookup';
import {appendSystemLine, beginUpdate, saveConversation} from './conversation_update';

/** Opens a conversation whose snooze has ended, and marks it unread. Does nothing to any other. */
export function wakeConversation(context: WorkspaceContext, conversationId: string): Promise<void> {
    return runOptimisticTransaction(context.firestore, async (batch) => {
        const snapshot = await getConversationSnapshot(context, conversationId);
        const conversation = snapshot.data();
        const now = context.getCurrentTime();
        if (!conversation?.snoozed_until || conversation.snoozed_until > now) {
            return;
        }
        const opened = beginUpdate({
            ...conversation,
            status: 'open',
            snoozed_until: null,
            unread_count: Math.max(1, conversation.unread_count),
        });
        const update = appendSystemLine(opened, {type: 'snooze_ended'}, {actorId: null, now});
        saveConversation(batch, context, snapshot, update);
    });
}
