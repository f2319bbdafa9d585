import {CHANNEL_TYPES} from '@domain/channel';
import {PRIORITIES, STATUSES, type Conversation} from '@domain/conversation';

import type {InboxSort, InboxView} from './inbox_view';

type ArrayField = 'label_ids' | 'mentioned_agent_ids';
type ScalarField = 'assignee_agent_id' | 'assignee_team_id' | 'status' | 'channel' | 'priority';

/** Holds when the field equals, or as an array contains, any of `values`. */
export type Condition = {field: ArrayField | ScalarField; values: (string | null)[]};

export type InboxPlan = {
    /** What a row must match. */
    conditions: Condition[];
    /** The part of `conditions` that fits one Firestore query. The device checks the rest. */
    serverConditions: Condition[];
    order: (typeof SORT_ORDERS)[InboxSort];
};

const SORT_ORDERS = {latest: ['last_message_at', 'desc'], waiting: ['waiting_sort_key', 'asc']} as const;

// https://firebase.google.com/docs/firestore/query-data/queries#query_limitations
// Filters, sort orders and parent paths, over all disjunctions. It is stricter than the limit of 30 disjunctions.
const MAX_COMPONENT_COUNT = 100;
/** The sort field, the implicit sort by document id, and the parent path. */
const FIXED_COMPONENT_COUNT = 3;

export function isArrayCondition({field}: Condition): boolean {
    return field === 'label_ids' || field === 'mentioned_agent_ids';
}

function fitsOneQuery(conditions: Condition[]): boolean {
    const disjunctionCount = conditions.reduce((product, {values}) => product * values.length, 1);
    return (
        conditions.filter(isArrayCondition).length <= 1 &&
        disjunctionCount * (conditions.length + FIXED_COMPONENT_COUNT) <= MAX_COMPONENT_COUNT
    );
}

/** The condition by which the security rules know that the agent may read every result. */
function getScopeCondition({segment, filters}: InboxView, agentId: string): Condition {
    if (filters.isMentioningMe) {
        return {field: 'mentioned_agent_ids', values: [agentId]};
    }
    const assigneeIds = {mine: [agentId], unassigned: [null], all: filters.colleagueId ? [filters.colleagueId] : []};
    return {field: 'assignee_agent_id', values: assigneeIds[segment]};
}

/** In a fixed order, so that equal filters share one cache entry. Selecting every option filters nothing. */
function normalizeSelection(options: readonly string[], selection: string[]): string[] {
    return selection.length === options.length ? [] : options.filter((option) => selection.includes(option));
}

export function buildInboxPlan(view: InboxView, agentId: string): InboxPlan {
    const {statuses, channels, priorities, labelIds, teamId} = view.filters;
    // The most selective come first, so that any condition left to the device discards few rows.
    const candidates: Condition[] = [
        getScopeCondition(view, agentId),
        {field: 'assignee_team_id', values: teamId ? [teamId] : []},
        {field: 'status', values: normalizeSelection(STATUSES, statuses)},
        {field: 'label_ids', values: [...labelIds].sort()},
        {field: 'priority', values: normalizeSelection(PRIORITIES, priorities)},
        {field: 'channel', values: normalizeSelection(CHANNEL_TYPES, channels)},
    ];
    const conditions = candidates.filter(({values}) => values.length > 0);
    const serverConditions: Condition[] = [];
    for (const condition of conditions) {
        if (fitsOneQuery([...serverConditions, condition])) {
            serverConditions.push(condition);
        }
    }
    return {conditions, serverConditions, order: SORT_ORDERS[view.sort]};
}

function matchesCondition(conversation: Conversation, {field, values}: Condition): boolean {
    const value = conversation[field];
    return Array.isArray(value) ? value.some((item) => values.includes(item)) : values.includes(value);
}

/** Checks the server's conditions again too, so that a row leaves as soon as an optimistic change is applied. */
export function selectMatchingConversations(conversations: Conversation[], {conditions}: InboxPlan): Conversation[] {
    return conversations.filter((conversation) =>
        conditions.every((condition) => matchesCondition(conversation, condition)),
    );
}
