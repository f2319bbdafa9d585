import {buildAgent, buildConversation} from '@test/factories/documents';

import {getSwipeActions} from './row_actions';

it.each([
    ['agent', null, ['take']],
    ['agent', 'me', []],
    ['agent', 'colleague', []],
    ['supervisor', 'colleague', ['take']],
])('for the role %s and the assignee %s, offers %j at the start edge', (role, assigneeId, expected) => {
    const conversation = buildConversation({assignee_agent_id: assigneeId});

    expect(getSwipeActions(conversation, buildAgent({id: 'me', role})).start).toEqual(expected);
});

it('offers to reopen a resolved conversation', () => {
    expect(getSwipeActions(buildConversation({status: 'resolved'}), buildAgent()).end).toEqual(['reopen']);
});
