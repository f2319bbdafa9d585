import {limit, orderBy, query, where, type CollectionReference} from 'firebase/firestore';

import type {Conversation} from '@domain/conversation';

import {isArrayCondition, type Condition, type InboxPlan} from './inbox_plan';

function buildFilter(condition: Condition) {
    const {field, values} = condition;
    const isArray = isArrayCondition(condition);
    return values.length === 1
        ? where(field, isArray ? 'array-contains' : '==', values[0])
        : where(field, isArray ? 'array-contains-any' : 'in', values);
}

export function buildInboxQuery(conversations: CollectionReference<Conversation>, plan: InboxPlan, rowLimit: number) {
    const [sortField, sortDirection] = plan.order;
    const filters = plan.serverConditions.map(buildFilter);
    return query(conversations, ...filters, orderBy(sortField, sortDirection), limit(rowLimit));
}
