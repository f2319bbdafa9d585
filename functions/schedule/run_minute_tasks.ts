import type {Query, QuerySnapshot} from 'firebase-admin/firestore';

import {wakeConversation} from '../conversations/wake_conversation';
import {deliverMessages} from '../messages/deliver_messages';
import {runIndependently} from '../run_independently';
import type {ServerServices, WorkspaceContext} from '../services';

export const PAGE_SIZE = 25;

type ConversationTask = (context: WorkspaceContext, conversationId: string) => Promise<void>;

/** Runs `task` once for each conversation that a document of `query` belongs to. A failure is rethrown after the last page. */
async function runForEachConversation(services: ServerServices, query: Query, task: ConversationTask): Promise<void> {
    const tasksByConversation = new Map<string, Promise<void>>();
    let pageQuery: Query | null = query.limit(PAGE_SIZE);
    while (pageQuery) {
        const {docs}: QuerySnapshot = await pageQuery.get();
        for (const {ref} of docs) {
            // workspaces/{workspace_id}/conversations/{conversation_id}[/messages/{message_id}]
            const [, workspaceId = '', , conversationId = ''] = ref.path.split('/');
            const key = `${workspaceId}/${conversationId}`;
            if (!tasksByConversation.has(key)) {
                tasksByConversation.set(key, task({...services, workspaceId}, conversationId));
            }
        }
        await Promise.allSettled(tasksByConversation.values());
        pageQuery = docs.length === PAGE_SIZE ? query.startAfter(docs.at(-1)).limit(PAGE_SIZE) : null;
    }
    await runIndependently([...tasksByConversation.values()]);
}

/** In every workspace: ends the snoozes that are due, delivers unclaimed replies and marks expired claims `unconfirmed`. */
export function runMinuteTasks(services: ServerServices): Promise<void> {
    const dueSnoozes = services.firestore
        .collectionGroup('conversations')
        .where('status', '==', 'snoozed')
        .where('snoozed_until', '<=', services.getCurrentTime())
        .orderBy('snoozed_until');
    const unsentReplies = services.firestore
        .collectionGroup('messages')
        .where('delivery', '==', 'sending')
        .orderBy('created_at');
    return runIndependently([
        runForEachConversation(services, dueSnoozes, wakeConversation),
        runForEachConversation(services, unsentReplies, deliverMessages),
    ]);
}
