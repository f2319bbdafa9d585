import {buildAgent, buildConversation} from '@test/factories/documents';

import {canAssignToAgent, canAssignToTeam, canChangeAssignee, canReadConversation, canRunMacro} from './permissions';

it.each([
    [{}, {assignee_agent_id: null}, true],
    [{}, {assignee_agent_id: 'me'}, true],
    [{}, {assignee_agent_id: 'colleague'}, false],
    [{}, {assignee_agent_id: 'colleague', status: 'resolved'}, true],
    [{}, {assignee_agent_id: 'colleague', mentioned_agent_ids: ['me']}, true],
    [{role: 'supervisor'}, {assignee_agent_id: 'colleague'}, true],
    [{role: 'supervisor', is_active: false}, {assignee_agent_id: 'me'}, false],
    [{role: 'restricted'}, {assignee_agent_id: 'me', mentioned_agent_ids: ['me']}, false],
])('canReadConversation for %j and %j is %s', (agentFields, conversationFields, expected) => {
    const agent = buildAgent({id: 'me', ...agentFields});

    expect(canReadConversation(agent, buildConversation(conversationFields))).toBe(expected);
});

it('a mention does not allow changing the assignee', () => {
    const conversation = buildConversation({assignee_agent_id: 'colleague', mentioned_agent_ids: ['me']});

    expect(canChangeAssignee(buildAgent({id: 'me'}), conversation)).toBe(false);
});

it.each([
    ['agent', {id: 'me'}, true],
    ['agent', {}, false],
    ['supervisor', {availability: 'offline'}, true],
    ['supervisor', {role: 'restricted'}, false],
    ['supervisor', {is_active: false}, false],
])('canAssignToAgent for the role %s and the assignee %j is %s', (role, assigneeFields, expected) => {
    expect(canAssignToAgent(buildAgent({id: 'me', role}), buildAgent(assigneeFields))).toBe(expected);
});

it.each([
    ['agent', ['me'], true],
    ['agent', [], false],
    ['supervisor', [], true],
])('canAssignToTeam for the role %s and the members %j is %s', (role, memberIds, expected) => {
    expect(canAssignToTeam(buildAgent({id: 'me', role}), {member_ids: memberIds})).toBe(expected);
});

it.each([
    ['agent', 'add_label', true],
    ['agent', 'assign_team', false],
    ['supervisor', 'assign_team', true],
])('canRunMacro for the role %s and the action %s is %s', (role, type, expected) => {
    expect(canRunMacro(buildAgent({role}), {actions: [{type, value: 'id'}]})).toBe(expected);
});
