import {getConversation, getEvents} from '@test/factories/messaging';
import {createServerContext} from '@test/factories/server_context';
import {createConversation, getDocuments, updateDocument} from '@test/factories/workspace';

import {releaseAgentConversations} from './release_agent_conversations';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

it.each(['open', 'pending', 'snoozed'])("unassigns the agent's %s conversation", async (status) => {
    const conversation = await createConversation(context, {status, assignee_agent_id: context.agent.id});

    await releaseAgentConversations(context, context.agent.id);

    expect(await getConversation(context, conversation)).toMatchObject({status, assignee_agent_id: null});
    expect(await getEvents(context, conversation)).toEqual([{type: 'agent_assigned', agent_id: null}]);
});

it("leaves resolved conversations and colleagues' conversations as they are", async () => {
    const conversations = [
        await createConversation(context, {status: 'resolved', assignee_agent_id: context.agent.id}),
        await createConversation(context, {assignee_agent_id: context.colleague.id}),
    ];

    await releaseAgentConversations(context, context.agent.id);

    expect(await getDocuments(context, 'conversations')).toEqual(expect.arrayContaining(conversations));
});

it('assigns a released conversation automatically within its team', async () => {
    const {agent, colleague, team} = context;
    const conversation = await createConversation(context, {assignee_agent_id: agent.id, assignee_team_id: team.id});
    await updateDocument(context, 'teams', team.id, {auto_assign: true});
    await updateDocument(context, 'agents', agent.id, {is_active: false});

    await releaseAgentConversations(context, agent.id);

    expect(await getConversation(context, conversation)).toMatchObject({assignee_agent_id: colleague.id});
});
