import {changeConversation, getConversation} from '@test/factories/messaging';
import {createServerContext} from '@test/factories/server_context';
import {createConversation, updateDocument} from '@test/factories/workspace';

let context;

beforeEach(async () => {
    context = await createServerContext();
    await updateDocument(context, 'teams', context.team.id, {auto_assign: true});
});

async function assignNewConversationToTeam() {
    const conversation = await createConversation(context);
    await changeConversation(context, context.supervisor, conversation, {type: 'assign_team', value: context.team.id});
    return getConversation(context, conversation);
}

it('selects the member with the fewest open conversations', async () => {
    await createConversation(context, {assignee_agent_id: context.agent.id});
    await createConversation(context, {assignee_agent_id: context.colleague.id, status: 'resolved'});
    await createConversation(context, {assignee_agent_id: context.colleague.id, status: 'pending'});

    expect(await assignNewConversationToTeam()).toMatchObject({assignee_agent_id: context.colleague.id});
});

it.each([{availability: 'busy'}, {availability: 'offline'}, {is_active: false}, {role: 'restricted'}])(
    'prefers an online member with more conversations to one who is %j',
    async (agentFields) => {
        await updateDocument(context, 'agents', context.agent.id, agentFields);
        await createConversation(context, {assignee_agent_id: context.colleague.id});

        expect(await assignNewConversationToTeam()).toMatchObject({assignee_agent_id: context.colleague.id});
    },
);

it('selects a busy member when nobody is online', async () => {
    await updateDocument(context, 'agents', context.agent.id, {availability: 'offline'});
    await updateDocument(context, 'agents', context.colleague.id, {availability: 'busy'});

    expect(await assignNewConversationToTeam()).toMatchObject({assignee_agent_id: context.colleague.id});
});

it('leaves the conversation with the team when every member is offline', async () => {
    await updateDocument(context, 'agents', context.agent.id, {availability: 'offline'});
    await updateDocument(context, 'agents', context.colleague.id, {availability: 'offline'});

    expect(await assignNewConversationToTeam()).toMatchObject({
        assignee_team_id: context.team.id,
        assignee_agent_id: null,
    });
});
