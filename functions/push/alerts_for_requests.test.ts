import {randomUUID} from 'node:crypto';

import {changeConversation, reportMessage, sendAgentMessage} from '@test/factories/messaging';
import {getAlertSummaries, setNotificationPrefs} from '@test/factories/push';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, createDocument, getMessages, updateDocument} from '@test/factories/workspace';

import {runMacro} from '../conversations/run_macro';
import {notifyConversationMessage} from './notify_conversation_message';

let context;

beforeEach(async () => {
    context = await createServerContext();
    await updateDocument(context, 'teams', context.team.id, {auto_assign: true, member_ids: [context.agent.id]});
});

/** Runs the handler for every stored message, as the trigger does, and returns the alerts. */
async function collectAlerts(conversationId) {
    const messages = await getMessages(context, conversationId);
    await Promise.all(messages.map((message) => notifyConversationMessage(context, message)));
    return getAlertSummaries(context);
}

async function receiveCustomerMessage(overrides) {
    const conversation = await createConversation(context, {last_sequence: 5, ...overrides});
    return reportMessage(context, conversation);
}

it("alerts the assignee of a supervisor's assignment", async () => {
    const conversation = await createConversation(context);

    await changeConversation(context, context.supervisor, conversation, {
        type: 'assign_agent',
        value: context.agent.id,
    });

    expect(await collectAlerts(conversation.id)).toEqual([[context.agent.id, 'assigned']]);
});

it("alerts the team member who receives a macro's assignment", async () => {
    const {id} = await createConversation(context);
    const actions = [{type: 'assign_team', value: context.team.id}];
    const macro = await createDocument(context, 'macros', {name: 'Hand over', actions});

    await invokeAs(context, context.supervisor, runMacro, {
        conversation_id: id,
        macro_id: macro.id,
        client_id: randomUUID(),
    });

    expect(await collectAlerts(id)).toEqual([[context.agent.id, 'assigned']]);
});

it('does not alert an agent whose first reply assigns the conversation to them', async () => {
    const conversation = await createConversation(context);

    await sendAgentMessage(context, conversation);

    expect(await collectAlerts(conversation.id)).toEqual([]);
});

it('alerts once when a customer reopens a conversation that moves from an offline agent to a team member', async () => {
    await updateDocument(context, 'agents', context.colleague.id, {availability: 'offline'});

    const id = await receiveCustomerMessage({
        status: 'resolved',
        assignee_agent_id: context.colleague.id,
        assignee_team_id: context.team.id,
    });

    expect(await collectAlerts(id)).toEqual([[context.agent.id, 'assigned']]);
});

it('alerts those who switched unassigned on when a customer reopens an unassigned conversation', async () => {
    await setNotificationPrefs(context, context.colleague, {unassigned: true});

    const id = await receiveCustomerMessage({status: 'resolved'});

    expect(await collectAlerts(id)).toEqual([[context.colleague.id, 'unassigned']]);
});
