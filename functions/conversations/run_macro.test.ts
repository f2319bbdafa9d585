import {randomUUID} from 'node:crypto';

import {DAY_MS, getConversation} from '@test/factories/messaging';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, createDocument, getMessages} from '@test/factories/workspace';

import {runMacro} from './run_macro';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

const GREETING = {type: 'send_reply', value: 'Hello {{contact.first_name}}, this is {{agent.first_name}}.'};
const ASSIGN_TEAM = {type: 'assign_team', value: 'support'};

async function createMacroRequest(conversation, actions) {
    const macro = await createDocument(context, 'macros', {name: 'Start a return', actions});
    return {conversation_id: conversation.id, macro_id: macro.id, client_id: randomUUID()};
}

it('applies the actions in order, with the variables of the reply filled', async () => {
    const conversation = await createConversation(context, {assignee_agent_id: context.agent.id});
    const request = await createMacroRequest(conversation, [
        {type: 'add_label', value: context.label.id},
        GREETING,
        {type: 'set_status', value: 'pending'},
    ]);

    const {revision} = await invokeAs(context, context.agent, runMacro, request);

    expect(await getMessages(context, conversation.id)).toMatchObject([
        {event: {type: 'label_added'}},
        {body: 'Hello Noura, this is Omar.', kind: 'reply', delivery: 'sending'},
        {event: {type: 'status_changed'}},
    ]);
    expect(await getConversation(context, conversation)).toMatchObject({status: 'pending', revision});
});

it('assigns an unassigned conversation to the sender of the reply', async () => {
    const conversation = await createConversation(context);

    await invokeAs(context, context.agent, runMacro, await createMacroRequest(conversation, [GREETING]));

    expect(await getConversation(context, conversation)).toMatchObject({assignee_agent_id: context.agent.id});
});

it('leaves the conversation with the team when a reply follows assign_team', async () => {
    const conversation = await createConversation(context);

    await invokeAs(
        context,
        context.supervisor,
        runMacro,
        await createMacroRequest(conversation, [ASSIGN_TEAM, GREETING]),
    );

    expect(await getConversation(context, conversation)).toMatchObject({
        assignee_team_id: 'support',
        assignee_agent_id: null,
    });
});

it.each([
    ['macro_denied', {}, [GREETING, ASSIGN_TEAM]],
    ['not_found', {}, [GREETING, {type: 'add_label', value: 'deleted'}]],
    [
        'reply_window_closed',
        {last_inbound_at: Date.now() - 2 * DAY_MS},
        [{type: 'set_priority', value: 'high'}, GREETING],
    ],
    ['unfilled_variable', {contact_name: '+966 50 000 0001'}, [GREETING]],
])('fails as a whole with %s', async (code, conversationFields, actions) => {
    const conversation = await createConversation(context, conversationFields);

    const call = invokeAs(context, context.agent, runMacro, await createMacroRequest(conversation, actions));

    await expect(call).rejects.toMatchObject({code});
    expect(await getConversation(context, conversation)).toEqual(conversation);
    expect(await getMessages(context, conversation.id)).toEqual([]);
});

it('runs once for one client_id', async () => {
    const conversation = await createConversation(context, {assignee_agent_id: context.agent.id});
    const request = await createMacroRequest(conversation, [GREETING]);
    const requestMacro = () => invokeAs(context, context.agent, runMacro, request);

    await Promise.all([requestMacro(), requestMacro()]);
    await requestMacro();

    expect(await getMessages(context, conversation.id)).toHaveLength(1);
});
