import {buildAgent, buildConversation} from '@test/factories/documents';

import {STATUSES} from './conversation';
import {applyConversationChanges} from './conversation_changes';
import {MAX_LABELS_PER_DOCUMENT} from './limits';

const NOW = Date.UTC(2027, 0, 10, 9);
const MINUTE_MS = 60_000;

const agent = buildAgent({id: 'agent'});
const supervisor = buildAgent({id: 'supervisor', role: 'supervisor'});
const CONTEXT = {
    now: NOW,
    agents: [agent, supervisor, buildAgent({id: 'colleague'}), buildAgent({id: 'restricted', role: 'restricted'})],
    teams: [
        {id: 'support', member_ids: ['agent']},
        {id: 'sales', member_ids: []},
    ],
    labels: [{id: 'returns'}],
};

function applyChange(fields, change, actor = agent) {
    return applyConversationChanges(buildConversation(fields), [change], {...CONTEXT, actor});
}

describe('status', () => {
    it.each(STATUSES.flatMap((from) => ['open', 'pending', 'resolved'].map((to) => [from, to])))(
        'moves from %s to %s with no wake time',
        (from, to) => {
            const fields = {status: from, snoozed_until: from === 'snoozed' ? NOW + MINUTE_MS : null};

            const {conversation} = applyChange(fields, {type: 'set_status', value: to});

            expect(conversation).toMatchObject({status: to, snoozed_until: null});
        },
    );

    it.each([
        ['resolved', null, Number.MAX_SAFE_INTEGER - NOW],
        ['pending', NOW, NOW],
    ])('%s leaves waiting_since %s', (status, waitingSince, sortKey) => {
        const {conversation} = applyChange(
            {waiting_since: NOW, last_message_at: NOW},
            {type: 'set_status', value: status},
        );

        expect(conversation).toMatchObject({waiting_since: waitingSince, waiting_sort_key: sortKey});
    });

    it.each(STATUSES)('snoozes from %s until the next whole minute', (status) => {
        const {conversation} = applyChange({status}, {type: 'snooze', value: NOW + 1});

        expect(conversation).toMatchObject({status: 'snoozed', snoozed_until: NOW + MINUTE_MS});
    });

    it.each([NOW, NOW - 1])('refuses the wake time %i, which is not in the future', (value) => {
        expect(() => applyChange({}, {type: 'snooze', value})).toThrow(
            expect.objectContaining({code: 'invalid_snooze_time'}),
        );
    });
});

describe('assignment', () => {
    it.each([
        {actor: agent, value: 'agent', fields: {}},
        {actor: agent, value: 'agent', fields: {assignee_agent_id: 'colleague', status: 'resolved'}},
        {actor: agent, value: null, fields: {assignee_agent_id: 'agent'}},
        {actor: supervisor, value: 'agent', fields: {assignee_agent_id: 'colleague'}},
    ])('by the $actor.role to $value is allowed on $fields', ({actor, value, fields}) => {
        expect(applyChange(fields, {type: 'assign_agent', value}, actor).conversation.assignee_agent_id).toBe(value);
    });

    it.each([
        ['assignment_denied', {type: 'assign_agent', value: 'colleague'}, {}, agent],
        ['assignment_denied', {type: 'assign_agent', value: 'restricted'}, {}, supervisor],
        ['assignment_denied', {type: 'assign_team', value: 'sales'}, {}, agent],
        ['already_assigned', {type: 'assign_agent', value: 'agent'}, {assignee_agent_id: 'colleague'}, agent],
        ['already_assigned', {type: 'assign_team', value: 'support'}, {assignee_agent_id: 'colleague'}, agent],
        ['not_found', {type: 'assign_agent', value: 'unknown'}, {}, supervisor],
    ])('throws %s for %j on %j', (code, change, fields, actor) => {
        expect(() => applyChange(fields, change, actor)).toThrow(expect.objectContaining({code}));
    });

    it.each([
        ['support', null],
        [null, 'agent'],
    ])('to the team %s leaves the agent %s', (teamId, expectedAgentId) => {
        const fields = {assignee_agent_id: 'agent', assignee_team_id: 'sales'};

        const {conversation} = applyChange(fields, {type: 'assign_team', value: teamId});

        expect(conversation).toMatchObject({assignee_team_id: teamId, assignee_agent_id: expectedAgentId});
    });
});

it('removes a label that the workspace no longer has', () => {
    expect(
        applyChange({label_ids: ['deleted']}, {type: 'remove_label', value: 'deleted'}).conversation.label_ids,
    ).toEqual([]);
});

it('refuses a label beyond the maximum', () => {
    const labelIds = Array.from({length: MAX_LABELS_PER_DOCUMENT}, (_, index) => `label-${index}`);

    expect(() => applyChange({label_ids: labelIds}, {type: 'add_label', value: 'returns'})).toThrow(
        expect.objectContaining({code: 'too_many_labels'}),
    );
});

it('returns one event for each change that has an effect, in order', () => {
    const changes = [
        {type: 'add_label', value: 'returns'},
        {type: 'add_label', value: 'returns'},
        {type: 'set_status', value: 'open'},
        {type: 'set_priority', value: 'high'},
    ];

    const {events} = applyConversationChanges(buildConversation(), changes, {...CONTEXT, actor: agent});

    expect(events).toEqual([
        {type: 'label_added', label_id: 'returns'},
        {type: 'priority_changed', priority: 'high'},
    ]);
});
