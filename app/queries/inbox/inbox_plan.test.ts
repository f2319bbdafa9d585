import {buildConversation} from '@test/factories/documents';
import {buildInboxView, listCombinations} from '@test/factories/inbox_views';
import {isQueryIndexed} from '@test/rules/index_coverage';

import {buildInboxPlan, isArrayCondition, selectMatchingConversations} from './inbox_plan';

const MANY_LABEL_IDS = Array.from({length: 31}, (_, index) => `label_${index}`);

const ALL_PLANS = listCombinations({
    segment: ['mine', 'unassigned', 'all'],
    sort: ['latest', 'waiting'],
    statuses: [[], ['open'], ['open', 'pending', 'snoozed']],
    channels: [[], ['whatsapp'], ['whatsapp', 'messenger', 'webchat']],
    priorities: [[], ['urgent'], ['urgent', 'high', 'medium', 'low']],
    labelIds: [[], ['returns'], ['returns', 'vip'], MANY_LABEL_IDS],
    teamId: [null, 'support'],
    colleagueId: [null, 'colleague'],
    isMentioningMe: [false, true],
}).map((fields) => buildInboxPlan(buildInboxView(fields), 'me'));

function countDisjunctions({serverConditions}) {
    return serverConditions.reduce((product, {values}) => product * values.length, 1);
}

function getQueryShape({serverConditions, order}) {
    return {
        collection: 'conversations',
        equalityFields: serverConditions.filter((condition) => !isArrayCondition(condition)).map(({field}) => field),
        arrayField: serverConditions.find(isArrayCondition)?.field,
        order: [[...order]],
    };
}

describe('every combination of segment, sort and filters', () => {
    it('has an index', () => {
        const shapes = new Map(ALL_PLANS.map(getQueryShape).map((shape) => [JSON.stringify(shape), shape]));

        expect([...shapes.values()].filter((shape) => !isQueryIndexed(shape))).toEqual([]);
    });

    it.each([
        ['disjunctions', 30, countDisjunctions],
        ['array filters', 1, (plan) => plan.serverConditions.filter(isArrayCondition).length],
        ['filters, sort orders and paths', 100, (plan) => countDisjunctions(plan) * (plan.serverConditions.length + 3)],
    ])("stays within Firestore's limit on %s (%i)", (_description, limit, measurePlan) => {
        expect(Math.max(...ALL_PLANS.map(measurePlan))).toBeLessThanOrEqual(limit);
    });
});

describe('buildInboxPlan', () => {
    it('leaves nothing to the device when each filter has one value', () => {
        const view = buildInboxView({channels: ['webchat'], priorities: ['low'], labelIds: ['vip'], teamId: 'sales'});

        const plan = buildInboxPlan(view, 'me');

        expect(plan.serverConditions).toEqual(plan.conditions);
    });

    it('gives the same plan whatever the order in which options were selected', () => {
        const first = buildInboxView({statuses: ['open', 'pending'], labelIds: ['returns', 'vip']});
        const second = buildInboxView({statuses: ['pending', 'open'], labelIds: ['vip', 'returns']});

        expect(buildInboxPlan(first, 'me')).toEqual(buildInboxPlan(second, 'me'));
    });

    it('ignores the colleague filter outside All', () => {
        const plan = buildInboxPlan(buildInboxView({segment: 'mine', statuses: [], colleagueId: 'colleague'}), 'me');

        expect(plan.conditions).toEqual([{field: 'assignee_agent_id', values: ['me']}]);
    });
});

it.each([
    [{}, true],
    [{status: 'resolved'}, false],
    [{assignee_agent_id: 'colleague'}, false],
    [{label_ids: ['returns']}, false],
])('after the change %j, keeps the row: %s', (fields, isExpected) => {
    const conversation = buildConversation({assignee_agent_id: 'me', label_ids: ['returns', 'vip'], ...fields});
    const plan = buildInboxPlan(buildInboxView({labelIds: ['vip']}), 'me');

    expect(selectMatchingConversations([conversation], plan).includes(conversation)).toBe(isExpected);
});
