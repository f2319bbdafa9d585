import {getCollection} from '../collections';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {releaseAssignee, type AssignmentContext} from './assign_automatically';
import {getConversationSnapshot} from './conversation_lookup';
import {beginUpdate, saveConversation} from './conversation_update';

function releaseConversation(context: AssignmentContext, conversationId: string, agentId: string): Promise<void> {
    return runOptimisticTransaction(context.firestore, async (batch) => {
        const snapshot = await getConversationSnapshot(context, conversationId);
        const conversation = snapshot.data();
        if (conversation?.assignee_agent_id !== agentId) {
            return;
        }
        saveConversation(batch, context, snapshot, await releaseAssignee(context, beginUpdate(conversation)));
    });
}

/**
 * Unassigns the unresolved conversations of an agent who has been deactivated, and resolves to their count.
 * Resolved ones keep the agent as history until the customer writes again.
 */
export async function releaseAgentConversations(context: AssignmentContext, agentId: string): Promise<number> {
    const {docs} = await getCollection(context, 'conversations')
        .where('assignee_agent_id', '==', agentId)
        .where('status', 'in', ['open', 'pending', 'snoozed'])
        .select()
        .get();
    // One at a time, so that automatic assignment counts the conversations that it has already given out.
    for (const {id} of docs) {
        await releaseConversation(context, id, agentId);
    }
    return docs.length;
}
