import type {Conversation} from '@domain/conversation';
import {applyConversationChanges, type ChangeContext, type ConversationChange} from '@domain/conversation_changes';
import {DomainError} from '@domain/errors';
import {canReadConversation} from '@domain/permissions';

function getStatusChanges(before: Conversation, after: Conversation, now: number): ConversationChange[] {
    if (before.status === after.status && before.snoozed_until === after.snoozed_until) {
        return [];
    }
    if (before.status !== 'snoozed') {
        return [{type: 'set_status', value: before.status}];
    }
    const wakeTime = before.snoozed_until ?? now;
    return [wakeTime > now ? {type: 'snooze', value: wakeTime} : {type: 'set_status', value: 'open'}];
}

function getAssigneeChanges(before: Conversation, after: Conversation): ConversationChange[] {
    const agentChange: ConversationChange = {type: 'assign_agent', value: before.assignee_agent_id};
    if (before.assignee_team_id !== after.assignee_team_id) {
        // The team comes first, because assigning a team clears the agent.
        return [{type: 'assign_team', value: before.assignee_team_id}, agentChange];
    }
    return before.assignee_agent_id === after.assignee_agent_id ? [] : [agentChange];
}

/**
 * The changes that restore the status and assignee of `before`, which are what move a conversation out of a list.
 * Empty when there is nothing to restore, or when the actor may not restore it.
 */
export function getUndoChanges(before: Conversation, after: Conversation, context: ChangeContext) {
    if (!canReadConversation(context.actor, after)) {
        return [];
    }
    const changes = [...getAssigneeChanges(before, after), ...getStatusChanges(before, after, context.now)];
    try {
        applyConversationChanges(after, changes, context);
        return changes;
    } catch (error) {
        if (error instanceof DomainError) {
            return [];
        }
        throw error;
    }
}
