import {applyConversationChanges} from '@domain/conversation_changes';
import {buildAgent, buildConversation} from '@test/factories/documents';

import {getUndoChanges} from './undo_changes';

const NOW = Date.UTC(2027, 0, 10, 9);
const WAKE_TIME = NOW + 3_600_000;
const SNOOZED = {status: 'snoozed', snoozed_until: WAKE_TIME};

const supervisor = buildAgent({id: 'supervisor', role: 'supervisor'});
const agent = buildAgent({id: 'agent'});
const colleague = buildAgent({id: 'colleague'});
const teams = ['support', 'sales'].map((id) => ({id, member_ids: []}));

function prepareUndo(fields, change, {actor = supervisor, undoTime = NOW} = {}) {
    const context = {actor, now: NOW, agents: [supervisor, agent, colleague], teams, labels: []};
    const before = buildConversation(fields);
    const after = applyConversationChanges(before, [change], context).conversation;
    return {before, after, context, undoChanges: getUndoChanges(before, after, {...context, now: undoTime})};
}

describe('getUndoChanges', () => {
    it.each([
        [{status: 'pending'}, {type: 'set_status', value: 'resolved'}],
        [SNOOZED, {type: 'set_status', value: 'resolved'}],
        [SNOOZED, {type: 'snooze', value: WAKE_TIME + 60_000}],
        [{}, {type: 'assign_agent', value: 'agent'}],
        [{assignee_agent_id: 'agent'}, {type: 'assign_team', value: 'sales'}],
        [
            {assignee_agent_id: 'agent', assignee_team_id: 'support'},
            {type: 'assign_team', value: 'sales'},
        ],
        [
            {assignee_agent_id: 'agent', assignee_team_id: 'support'},
            {type: 'assign_team', value: 'support'},
        ],
    ])('restores %j after %j', (fields, change) => {
        const {before, after, context, undoChanges} = prepareUndo(fields, change);

        expect(applyConversationChanges(after, undoChanges, context).conversation).toEqual(before);
    });

    it('opens a conversation whose earlier wake time has passed', () => {
        const {undoChanges} = prepareUndo(SNOOZED, {type: 'set_status', value: 'resolved'}, {undoTime: WAKE_TIME});

        expect(undoChanges).toEqual([{type: 'set_status', value: 'open'}]);
    });

    it.each([
        {type: 'assign_agent', value: 'agent'},
        {type: 'set_status', value: 'open'},
    ])("is empty when an agent applies %j to a colleague's resolved conversation", (change) => {
        const {undoChanges} = prepareUndo({status: 'resolved', assignee_agent_id: 'colleague'}, change, {actor: agent});

        expect(undoChanges).toEqual([]);
    });
});
