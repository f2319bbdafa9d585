import {buildMessage} from '@test/factories/documents';
import {getAlertSummaries, setNotificationPrefs} from '@test/factories/push';
import {createServerContext} from '@test/factories/server_context';
import {createConversation, getDocuments, updateDocument} from '@test/factories/workspace';

import {getMessagesCollection} from '../collections';
import {notifyConversationMessage} from './notify_conversation_message';

const CUSTOMER_MESSAGE = {sender_type: 'contact'};
const REOPENED = {type: 'status_changed', status: 'open', snoozed_until: null};

let context;

beforeEach(async () => {
    context = await createServerContext();
});

function buildLine(event, actor = null) {
    return {sender_type: 'system', sender_id: actor?.id ?? null, kind: 'note', body: '', event};
}

function buildAssignmentLine(assignee, actor) {
    return buildLine({type: 'agent_assigned', agent_id: assignee?.id ?? null}, actor);
}

function buildNote(sender, mentionedAgents) {
    const mentionedIds = mentionedAgents.map(({id}) => id);
    return {sender_type: 'agent', sender_id: sender.id, kind: 'note', mentioned_agent_ids: mentionedIds};
}

function createAssignedConversation(assignee, overrides = {}) {
    return createConversation(context, {assignee_agent_id: assignee?.id ?? null, ...overrides});
}

/** Commits the messages in one batch, as one request does, and then runs the handler for each. */
async function commitAndNotify(conversation, messageFields, firstSequence = 1) {
    const messages = messageFields.map((fields, index) =>
        buildMessage({...fields, conversation_id: conversation.id, sequence: firstSequence + index}),
    );
    const batch = context.firestore.batch();
    for (const message of messages) {
        batch.create(getMessagesCollection(context, conversation.id).doc(message.id), message);
    }
    await batch.commit();
    await Promise.all(messages.map((message) => notifyConversationMessage(context, message)));
}

describe('an assignment', () => {
    it.each(['online', 'busy', 'offline'])('alerts an assignee who is %s', async (availability) => {
        await updateDocument(context, 'agents', context.agent.id, {availability});
        await setNotificationPrefs(context, context.agent, {new_message: false, mentions: false});
        const conversation = await createAssignedConversation(context.agent);

        await commitAndNotify(conversation, [buildAssignmentLine(context.agent, context.supervisor)]);

        expect(await getDocuments(context, 'alerts')).toMatchObject([
            {agent_id: context.agent.id, kind: 'assigned', subject_id: conversation.id},
        ]);
    });

    it('does not alert an agent who assigned to self', async () => {
        const conversation = await createAssignedConversation(context.agent);

        await commitAndNotify(conversation, [buildAssignmentLine(context.agent, context.agent)]);

        expect(await getAlertSummaries(context)).toEqual([]);
    });

    it('alerts nobody once the conversation has been reassigned', async () => {
        const conversation = await createAssignedConversation(context.colleague);

        await commitAndNotify(conversation, [buildAssignmentLine(context.supervisor, null)]);

        expect(await getAlertSummaries(context)).toEqual([]);
    });

    it.each([{is_active: false}, {role: 'restricted'}])('does not alert an assignee with %j', async (fields) => {
        await updateDocument(context, 'agents', context.agent.id, fields);
        const conversation = await createAssignedConversation(context.agent);

        await commitAndNotify(conversation, [buildAssignmentLine(context.agent, context.supervisor)]);

        expect(await getAlertSummaries(context)).toEqual([]);
    });

    it('alerts nobody once the conversation has been deleted', async () => {
        await commitAndNotify({id: 'deleted'}, [buildAssignmentLine(context.agent, context.supervisor)]);

        expect(await getAlertSummaries(context)).toEqual([]);
    });
});

it('alerts the assignee when a snooze ends', async () => {
    await commitAndNotify(await createAssignedConversation(context.agent), [buildLine({type: 'snooze_ended'})]);

    expect(await getAlertSummaries(context)).toEqual([[context.agent.id, 'snooze_ended']]);
});

it.each([
    ['a reply', {sender_type: 'agent', sender_id: 'colleague'}],
    ['a note without mentions', {sender_type: 'agent', sender_id: 'colleague', kind: 'note'}],
    ['a change of priority', buildLine({type: 'priority_changed', priority: 'high'})],
])('alerts nobody for %s', async (description, fields) => {
    await commitAndNotify(await createAssignedConversation(context.agent), [fields]);

    expect(await getAlertSummaries(context)).toEqual([]);
});

describe('a customer message in an assigned conversation', () => {
    it('alerts only the assignee by default', async () => {
        await setNotificationPrefs(context, context.colleague, {unassigned: true});

        await commitAndNotify(await createAssignedConversation(context.agent), [CUSTOMER_MESSAGE]);

        expect(await getAlertSummaries(context)).toEqual([[context.agent.id, 'new_message']]);
    });

    it('does not alert an assignee who switched new_message off', async () => {
        await setNotificationPrefs(context, context.agent, {new_message: false});

        await commitAndNotify(await createAssignedConversation(context.agent), [CUSTOMER_MESSAGE]);

        expect(await getAlertSummaries(context)).toEqual([]);
    });

    it('alerts once when it causes the assignment', async () => {
        const conversation = await createAssignedConversation(context.agent);

        await commitAndNotify(conversation, [CUSTOMER_MESSAGE, buildAssignmentLine(context.agent, null)]);

        expect(await getAlertSummaries(context)).toEqual([[context.agent.id, 'assigned']]);
    });

    it('alerts when it directly follows an earlier assignment', async () => {
        const conversation = await createAssignedConversation(context.agent);
        await commitAndNotify(conversation, [buildAssignmentLine(context.agent, context.agent)]);

        await commitAndNotify(conversation, [CUSTOMER_MESSAGE], 2);

        expect(await getAlertSummaries(context)).toEqual([[context.agent.id, 'new_message']]);
    });
});

describe('a customer message in an unassigned conversation', () => {
    it.each([
        ['starts', [CUSTOMER_MESSAGE], 1],
        ['reopens', [CUSTOMER_MESSAGE, buildLine(REOPENED)], 7],
        ['reopens and unassigns', [buildLine(REOPENED), buildAssignmentLine(null, null), CUSTOMER_MESSAGE], 7],
    ])('alerts only those who switched unassigned on when it %s it', async (description, messages, firstSequence) => {
        await setNotificationPrefs(context, context.colleague, {unassigned: true});
        await setNotificationPrefs(context, context.agent, {unassigned: false});

        await commitAndNotify(await createAssignedConversation(null), messages, firstSequence);

        expect(await getAlertSummaries(context)).toEqual([[context.colleague.id, 'unassigned']]);
    });

    it('does not alert again for the next message', async () => {
        await setNotificationPrefs(context, context.colleague, {unassigned: true});
        const conversation = await createAssignedConversation(null);
        await commitAndNotify(conversation, [CUSTOMER_MESSAGE]);

        await commitAndNotify(conversation, [CUSTOMER_MESSAGE], 2);

        expect(await getAlertSummaries(context)).toHaveLength(1);
    });

    it('does not alert restricted staff who switched unassigned on', async () => {
        await setNotificationPrefs(context, context.restricted, {unassigned: true});

        await commitAndNotify(await createAssignedConversation(null), [CUSTOMER_MESSAGE]);

        expect(await getAlertSummaries(context)).toEqual([]);
    });
});

describe('a mention', () => {
    it('alerts the mentioned colleague, but neither the author nor restricted staff', async () => {
        const note = buildNote(context.agent, [context.agent, context.colleague, context.restricted]);
        const conversation = await createAssignedConversation(context.agent, {
            mentioned_agent_ids: note.mentioned_agent_ids,
        });

        await commitAndNotify(conversation, [note]);

        expect(await getAlertSummaries(context)).toEqual([[context.colleague.id, 'mention']]);
    });

    it('does not alert a colleague who switched mentions off', async () => {
        await setNotificationPrefs(context, context.colleague, {mentions: false});

        await commitAndNotify(await createAssignedConversation(null), [buildNote(context.agent, [context.colleague])]);

        expect(await getAlertSummaries(context)).toEqual([]);
    });

    it('does not alert a colleague who may not read the conversation', async () => {
        const conversation = await createAssignedConversation(context.agent);

        await commitAndNotify(conversation, [buildNote(context.agent, [context.colleague])]);

        expect(await getAlertSummaries(context)).toEqual([]);
    });
});
