import {MAX_CHANGES_PER_REQUEST} from '@domain/limits';
import {
    advanceClock,
    changeConversation,
    DAY_MS,
    getConversation,
    MINUTE_MS,
    reportMessage,
} from '@test/factories/messaging';
import {createServerContext} from '@test/factories/server_context';
import {createConversation, getMessages} from '@test/factories/workspace';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

it('stores the changes and returns the revision that holds them', async () => {
    const conversation = await createConversation(context);

    const {revision} = await changeConversation(
        context,
        context.agent,
        conversation,
        {type: 'set_priority', value: 'urgent'},
        {type: 'add_label', value: context.label.id},
    );

    expect(revision).toBe(conversation.revision + 1);
    expect(await getConversation(context, conversation)).toMatchObject({
        priority: 'urgent',
        label_ids: [context.label.id],
        revision,
    });
});

it('adds a system line that names the actor, and keeps it out of the snippet', async () => {
    const conversation = await createConversation(context);
    const {supervisor, agent} = context;

    await changeConversation(context, supervisor, conversation, {type: 'assign_agent', value: agent.id});

    expect(await getMessages(context, conversation.id)).toMatchObject([
        {
            sequence: 1,
            sender_type: 'system',
            sender_id: supervisor.id,
            event: {type: 'agent_assigned', agent_id: agent.id},
        },
    ]);
    expect(await getConversation(context, conversation)).toMatchObject({last_message: null, last_sequence: 1});
});

it('writes nothing for a change that has no effect', async () => {
    const conversation = await createConversation(context);

    const response = await changeConversation(context, context.agent, conversation, {
        type: 'set_status',
        value: 'open',
    });

    expect(response).toEqual({revision: conversation.revision});
    expect(await getConversation(context, conversation)).toEqual(conversation);
});

it('stores none of the changes when one is denied', async () => {
    const conversation = await createConversation(context);

    const call = changeConversation(
        context,
        context.agent,
        conversation,
        {type: 'set_priority', value: 'urgent'},
        {type: 'assign_agent', value: context.colleague.id},
    );

    await expect(call).rejects.toMatchObject({code: 'assignment_denied'});
    expect(await getConversation(context, conversation)).toEqual(conversation);
});

it('lets one of two simultaneous claims win, and tells the other', async () => {
    const conversation = await createConversation(context);
    const claimants = [context.agent, context.colleague];

    const results = await Promise.allSettled(
        claimants.map((agent) =>
            changeConversation(context, agent, conversation, {type: 'assign_agent', value: agent.id}),
        ),
    );

    const winner = claimants[results.findIndex(({status}) => status === 'fulfilled')];
    expect(results.flatMap(({reason}) => reason?.code ?? [])).toEqual(['already_assigned']);
    expect(await getConversation(context, conversation)).toMatchObject({assignee_agent_id: winner.id});
});

it('keeps both of two simultaneous changes to different fields', async () => {
    const conversation = await createConversation(context);

    await Promise.all([
        changeConversation(context, context.agent, conversation, {type: 'set_priority', value: 'high'}),
        changeConversation(context, context.colleague, conversation, {type: 'set_status', value: 'pending'}),
    ]);

    expect(await getConversation(context, conversation)).toMatchObject({
        priority: 'high',
        status: 'pending',
        last_sequence: 2,
    });
});

it('lets an agent undo taking a conversation', async () => {
    const conversation = await createConversation(context);
    await changeConversation(context, context.agent, conversation, {type: 'assign_agent', value: context.agent.id});

    await changeConversation(context, context.agent, conversation, {type: 'assign_agent', value: null});

    expect(await getConversation(context, conversation)).toMatchObject({assignee_agent_id: null});
});

it.each([
    ['at once restores', 0, true],
    ['a day later does not restore', DAY_MS, false],
])('reopening a resolved conversation %s its waiting time', async (_, elapsedMs, isRestored) => {
    const conversation = await createConversation(context);
    const sentAt = Date.now() - 20 * MINUTE_MS;
    await reportMessage(context, conversation, {sent_at: sentAt});
    await changeConversation(context, context.agent, conversation, {type: 'set_status', value: 'resolved'});
    advanceClock(context, elapsedMs);

    await changeConversation(context, context.agent, conversation, {type: 'set_status', value: 'open'});

    expect(await getConversation(context, conversation)).toMatchObject({waiting_since: isRestored ? sentAt : null});
});

it("refuses a change to a colleague's conversation", async () => {
    const conversation = await createConversation(context, {assignee_agent_id: context.colleague.id});

    const call = changeConversation(context, context.agent, conversation, {type: 'set_status', value: 'resolved'});

    await expect(call).rejects.toMatchObject({code: 'conversation_unavailable'});
});

it.each([
    ['no changes', []],
    ['a null change', [null]],
    ['an unknown type', [{type: 'delete', value: null}]],
    ['snoozed without a wake time', [{type: 'set_status', value: 'snoozed'}]],
    ['a wake time as text', [{type: 'snooze', value: 'tomorrow'}]],
    ['a wake time that no date can hold', [{type: 'snooze', value: 1e300}]],
    ['an unknown priority', [{type: 'set_priority', value: 'highest'}]],
    ['a missing value', [{type: 'assign_agent'}]],
    ['a path as an id', [{type: 'add_label', value: 'labels/returns'}]],
    ['too many changes', Array(MAX_CHANGES_PER_REQUEST + 1).fill({type: 'set_priority', value: 'low'})],
])('refuses a request with %s and changes nothing', async (_, changes) => {
    const conversation = await createConversation(context);

    const call = changeConversation(context, context.agent, conversation, ...changes);

    await expect(call).rejects.toMatchObject({code: 'invalid_request'});
    expect(await getConversation(context, conversation)).toEqual(conversation);
});
