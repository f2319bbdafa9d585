import type {Agent} from './agent';
import {getWaitingSortKey, type Conversation, type Priority, type Status} from './conversation';
import {DomainError} from './errors';
import {MAX_LABELS_PER_DOCUMENT} from './limits';
import type {ConversationEvent} from './message';
import {canAssignToAgent, canAssignToTeam, canChangeAssignee} from './permissions';
import {roundUpToMinute} from './round_up_to_minute';
import type {Label, Team} from './workspace';

/** What a menu, a swipe, Undo or a macro asks for. The `value` of `snooze` is the wake time. */
export type ConversationChange =
    | {type: 'set_status'; value: Exclude<Status, 'snoozed'>}
    | {type: 'snooze'; value: number}
    | {type: 'set_priority'; value: Priority}
    | {type: 'add_label'; value: string}
    | {type: 'remove_label'; value: string}
    | {type: 'assign_agent'; value: string | null}
    | {type: 'assign_team'; value: string | null};

/** `agents`, `teams` and `labels` need to hold only the documents that the changes name. */
export type ChangeContext = {
    actor: Agent;
    now: number;
    agents: readonly Agent[];
    teams: readonly Team[];
    labels: readonly Label[];
};

/** `event` is the system line to add. A change that has no effect is null. */
type ChangeEffect = {fields: Partial<Conversation>; event: ConversationEvent} | null;

function getById<Item extends {id: string}>(items: readonly Item[], id: string, collectionName: string): Item {
    const item = items.find((candidate) => candidate.id === id);
    if (!item) {
        throw new DomainError('not_found', `${collectionName} has no document with id (${id})`);
    }
    return item;
}

function setStatus(conversation: Conversation, status: Status, snoozedUntil: number | null): ChangeEffect {
    if (conversation.status === status && conversation.snoozed_until === snoozedUntil) {
        return null;
    }
    const waitingSince = status === 'resolved' ? null : conversation.waiting_since;
    return {
        fields: {status, snoozed_until: snoozedUntil, waiting_since: waitingSince},
        event: {type: 'status_changed', status, snoozed_until: snoozedUntil},
    };
}

function snoozeConversation(conversation: Conversation, wakeTime: number, now: number): ChangeEffect {
    if (wakeTime <= now) {
        throw new DomainError('invalid_snooze_time', `snoozed_until (${wakeTime}) must be later than now (${now})`);
    }
    // The schedule runs once a minute, so only a whole minute wakes on time.
    return setStatus(conversation, 'snoozed', roundUpToMinute(wakeTime));
}

function setPriority(conversation: Conversation, priority: Priority): ChangeEffect {
    return conversation.priority === priority
        ? null
        : {fields: {priority}, event: {type: 'priority_changed', priority}};
}

function addLabel(conversation: Conversation, label: Label): ChangeEffect {
    if (conversation.label_ids.includes(label.id)) {
        return null;
    }
    if (conversation.label_ids.length >= MAX_LABELS_PER_DOCUMENT) {
        const limit = MAX_LABELS_PER_DOCUMENT;
        throw new DomainError('too_many_labels', `label_ids already holds the maximum (${limit})`, {limit});
    }
    return {
        fields: {label_ids: [...conversation.label_ids, label.id]},
        event: {type: 'label_added', label_id: label.id},
    };
}

function removeLabel(conversation: Conversation, labelId: string): ChangeEffect {
    if (!conversation.label_ids.includes(labelId)) {
        return null;
    }
    return {
        fields: {label_ids: conversation.label_ids.filter((id) => id !== labelId)},
        event: {type: 'label_removed', label_id: labelId},
    };
}

export function assertAssigneeChangeable(conversation: Conversation, actor: Agent): void {
    if (!canChangeAssignee(actor, conversation)) {
        throw new DomainError(
            'already_assigned',
            `conversation (${conversation.id}) is assigned to agent (${conversation.assignee_agent_id})`,
        );
    }
}

function assignAgent(conversation: Conversation, agentId: string | null, context: ChangeContext): ChangeEffect {
    if (conversation.assignee_agent_id === agentId) {
        return null;
    }
    const {actor, agents} = context;
    assertAssigneeChangeable(conversation, actor);
    if (agentId !== null && !canAssignToAgent(actor, getById(agents, agentId, 'agents'))) {
        throw new DomainError('assignment_denied', `actor (${actor.id}) may not assign to agent (${agentId})`);
    }
    return {fields: {assignee_agent_id: agentId}, event: {type: 'agent_assigned', agent_id: agentId}};
}

function assignTeam(conversation: Conversation, teamId: string | null, context: ChangeContext): ChangeEffect {
    const agentId = teamId === null ? conversation.assignee_agent_id : null;
    if (conversation.assignee_team_id === teamId && conversation.assignee_agent_id === agentId) {
        return null;
    }
    const {actor, teams} = context;
    assertAssigneeChangeable(conversation, actor);
    if (teamId !== null && !canAssignToTeam(actor, getById(teams, teamId, 'teams'))) {
        throw new DomainError('assignment_denied', `actor (${actor.id}) may not assign to team (${teamId})`);
    }
    return {
        fields: {assignee_team_id: teamId, assignee_agent_id: agentId},
        event: {type: 'team_assigned', team_id: teamId},
    };
}

function getChangeEffect(conversation: Conversation, change: ConversationChange, context: ChangeContext): ChangeEffect {
    switch (change.type) {
        case 'set_status':
            return setStatus(conversation, change.value, null);
        case 'snooze':
            return snoozeConversation(conversation, change.value, context.now);
        case 'set_priority':
            return setPriority(conversation, change.value);
        case 'add_label':
            return addLabel(conversation, getById(context.labels, change.value, 'labels'));
        case 'remove_label':
            return removeLabel(conversation, change.value);
        case 'assign_agent':
            return assignAgent(conversation, change.value, context);
        case 'assign_team':
            return assignTeam(conversation, change.value, context);
    }
}

/** Applies `changes` in order. Throws a `DomainError` for the first one that is denied. */
export function applyConversationChanges(
    conversation: Conversation,
    changes: readonly ConversationChange[],
    context: ChangeContext,
): {conversation: Conversation; events: ConversationEvent[]} {
    let current = conversation;
    const events: ConversationEvent[] = [];
    for (const change of changes) {
        const effect = getChangeEffect(current, change, context);
        if (effect) {
            current = {...current, ...effect.fields};
            events.push(effect.event);
        }
    }
    return {conversation: {...current, waiting_sort_key: getWaitingSortKey(current)}, events};
}
