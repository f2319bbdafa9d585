import {getCollection} from '../collections';
import type {WorkspaceContext} from '../services';
import {assignAutomatically, isAvailable, releaseAssignee} from './assign_automatically';
import {appendSystemLine, setFields, type ConversationUpdate} from './conversation_update';

/** What a customer's message does to a pending, snoozed or resolved conversation. */
export async function reopenConversation(
    context: WorkspaceContext,
    update: ConversationUpdate,
): Promise<ConversationUpdate> {
    const {status, assignee_agent_id: assigneeId} = update.conversation;
    if (status === 'open') {
        return update;
    }
    const origin = {actorId: null, now: context.getCurrentTime()};
    const openFields = {status: 'open', snoozed_until: null} as const;
    const reopened = appendSystemLine(setFields(update, openFields), {type: 'status_changed', ...openFields}, origin);
    if (status !== 'resolved') {
        return reopened;
    }
    if (assigneeId === null) {
        return assignAutomatically(context, reopened);
    }
    const assignee = (await getCollection(context, 'agents').doc(assigneeId).get()).data();
    return assignee && isAvailable(assignee) ? reopened : releaseAssignee(context, reopened);
}
