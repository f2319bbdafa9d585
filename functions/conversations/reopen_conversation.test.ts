import {changeConversation, DAY_MS, getConversation, getEvents, reportMessage} from '@test/factories/messaging';
import {createServerContext} from '@test/factories/server_context';
import {createConversation, updateDocument} from '@test/factories/workspace';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

it.each([
    ['pending', null],
    ['snoozed', Date.now() + DAY_MS],
    ['resolved', null],
])('reopens a %s conversation when the customer writes', async (status, snoozedUntil) => {
    const conversation = await createConversation(context, {status, snoozed_until: snoozedUntil});

    await reportMessage(context, conversation);

    expect(await getConversation(context, conversation)).toMatchObject({status: 'open', snoozed_until: null});
    expect(await getEvents(context, conversation)).toEqual([
        {type: 'status_changed', status: 'open', snoozed_until: null},
    ]);
});

it.each([
    ['resolved', {availability: 'busy'}],
    ['pending', {availability: 'offline'}],
])('keeps the assignee of a %s conversation who is %j', async (status, agentFields) => {
    const conversation = await createConversation(context, {status, assignee_agent_id: context.agent.id});
    await updateDocument(context, 'agents', context.agent.id, agentFields);

    await reportMessage(context, conversation);

    expect(await getConversation(context, conversation)).toMatchObject({assignee_agent_id: context.agent.id});
});

it.each([{availability: 'offline'}, {is_active: false}, {role: 'restricted'}])(
    'reopens a resolved conversation unassigned when its assignee is %j',
    async (agentFields) => {
        const conversation = await createConversation(context, {
            status: 'resolved',
            assignee_agent_id: context.agent.id,
        });
        await updateDocument(context, 'agents', context.agent.id, agentFields);

        await reportMessage(context, conversation);

        expect(await getConversation(context, conversation)).toMatchObject({status: 'open', assignee_agent_id: null});
    },
);

it('assigns a resolved conversation automatically when its assignee is offline', async () => {
    const {agent, colleague, team} = context;
    const conversation = await createConversation(context, {
        status: 'resolved',
        assignee_agent_id: agent.id,
        assignee_team_id: team.id,
    });
    await updateDocument(context, 'teams', team.id, {auto_assign: true});
    await updateDocument(context, 'agents', agent.id, {availability: 'offline'});

    await reportMessage(context, conversation);

    expect(await getConversation(context, conversation)).toMatchObject({assignee_agent_id: colleague.id});
});

it.each([
    ['a repeat of an earlier message', {external_id: 'wamid.1'}],
    ['an echo', {is_echo: true}],
])('stays resolved after %s', async (_, overrides) => {
    const conversation = await createConversation(context);
    await reportMessage(context, conversation, {external_id: 'wamid.1'});
    await changeConversation(context, context.agent, conversation, {type: 'set_status', value: 'resolved'});

    await reportMessage(context, conversation, overrides);

    expect(await getConversation(context, conversation)).toMatchObject({status: 'resolved'});
});
