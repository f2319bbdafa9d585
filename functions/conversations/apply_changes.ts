import {applyConversationChanges, type ConversationChange} from '@domain/conversation_changes';
import {hasCustomerAccess} from '@domain/permissions';

import type {CallerContext} from '../callable';
import {getCollection} from '../collections';
import {getDocumentsById} from '../get_documents_by_id';
import {assignAutomatically, releaseAssignee} from './assign_automatically';
import {appendSystemLine, type ConversationUpdate} from './conversation_update';

function getNamedIds(changes: readonly ConversationChange[], type: ConversationChange['type']): string[] {
    return changes.flatMap((change) =>
        change.type === type && typeof change.value === 'string' ? [change.value] : [],
    );
}

/** A resolved conversation keeps an assignee who has lost customer access. Reopened so, it would be in no agent's Inbox. */
async function releaseFormerAssignee(context: CallerContext, update: ConversationUpdate): Promise<ConversationUpdate> {
    const assigneeId = update.conversation.assignee_agent_id;
    if (assigneeId === null) {
        return update;
    }
    const assignee = (await getCollection(context, 'agents').doc(assigneeId).get()).data();
    return assignee && hasCustomerAccess(assignee) ? update : releaseAssignee(context, update);
}

/** Applies the caller's `changes` with a system line for each. Rejects at the first one that is denied. */
export async function applyChanges(
    context: CallerContext,
    update: ConversationUpdate,
    changes: readonly ConversationChange[],
): Promise<ConversationUpdate> {
    const [agents, teams, labels] = await Promise.all([
        getDocumentsById(context, 'agents', getNamedIds(changes, 'assign_agent')),
        getDocumentsById(context, 'teams', getNamedIds(changes, 'assign_team')),
        getDocumentsById(context, 'labels', getNamedIds(changes, 'add_label')),
    ]);
    const now = context.getCurrentTime();
    const changeContext = {actor: context.caller, now, agents, teams, labels};
    const {conversation, events} = applyConversationChanges(update.conversation, changes, changeContext);

    let changed = {...update, conversation};
    for (const event of events) {
        changed = appendSystemLine(changed, event, {actorId: context.caller.id, now});
    }
    if (update.conversation.status === 'resolved' && conversation.status !== 'resolved') {
        changed = await releaseFormerAssignee(context, changed);
    }
    return events.some(({type}) => type === 'team_assigned') ? assignAutomatically(context, changed) : changed;
}
