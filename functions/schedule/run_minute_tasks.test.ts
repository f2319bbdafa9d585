import {randomUUID} from 'node:crypto';

import {getAdminFirestore} from '@test/factories/admin_app';
import {
    advanceClock,
    changeConversation,
    DAY_MS,
    getConversation,
    getDeliveredBodies,
    getEvents,
    getMessage,
    MINUTE_MS,
    sendAgentMessage,
} from '@test/factories/messaging';
import {createConversationFixture} from '@test/factories/server_context';
import {createConversation, createWorkspace, getDocuments, getMessages} from '@test/factories/workspace';

import {getMessagesCollection} from '../collections';
import {getDeferredEvents} from '../messages/deferred_events';
import {PAGE_SIZE, runMinuteTasks} from './run_minute_tasks';

let context;
let conversation;

beforeEach(async () => {
    // The tasks span every workspace of a project, so each test needs a project of its own.
    const firestore = getAdminFirestore(`demo-${randomUUID()}`);
    ({context, conversation} = await createConversationFixture(await createWorkspace(firestore)));
});

function createDueSnooze(workspace, overrides = {}) {
    return createConversation(workspace, {status: 'snoozed', snoozed_until: Date.now() - 1, ...overrides});
}

it('opens a snoozed conversation at its wake time, as unread', async () => {
    context.getCurrentTime = () => Date.UTC(2027, 0, 10, 9);
    const wakeTime = context.getCurrentTime() + MINUTE_MS;
    await changeConversation(context, context.agent, conversation, {type: 'snooze', value: wakeTime});
    advanceClock(context, MINUTE_MS);

    await runMinuteTasks(context);

    expect(await getConversation(context, conversation)).toMatchObject({
        status: 'open',
        snoozed_until: null,
        unread_count: 1,
    });
});

it('leaves a conversation snoozed before its wake time', async () => {
    const snoozed = await createConversation(context, {status: 'snoozed', snoozed_until: Date.now() + DAY_MS});

    await runMinuteTasks(context);

    expect(await getConversation(context, snoozed)).toEqual(snoozed);
});

it('adds one snooze_ended line when two runs overlap', async () => {
    const snoozed = await createDueSnooze(context);

    await Promise.all([runMinuteTasks(context), runMinuteTasks(context)]);

    expect(await getEvents(context, snoozed)).toEqual([{type: 'snooze_ended'}]);
});

it('opens more snoozes than one page holds, in any workspace', async () => {
    const workspace = await createWorkspace(context.firestore);
    await Promise.all(Array.from({length: PAGE_SIZE + 1}, () => createDueSnooze(workspace)));

    await runMinuteTasks(context);

    const statuses = (await getDocuments(workspace, 'conversations')).map(({status}) => status);
    expect(statuses).toEqual(Array(PAGE_SIZE + 1).fill('open'));
});

it('delivers a reply whose trigger never ran', async () => {
    const reply = await sendAgentMessage(context, conversation);

    await runMinuteTasks(context);

    expect(await getMessage(context, reply)).toMatchObject({delivery: 'sent'});
});

it('calls a rate-limited channel once, however many replies wait in the conversation', async () => {
    context.connector.sendMessage.mockResolvedValue({outcome: 'retryable', code: 'channel_rate_limited'});
    for (const body of ['First', 'Second', 'Third']) {
        await sendAgentMessage(context, conversation, {body});
    }

    await runMinuteTasks(context);

    expect(getDeliveredBodies(context)).toEqual(['First']);
});

it.each([
    [1, ['sending', 'sending'], []],
    [3, ['unconfirmed', 'sent'], ['Second']],
])('a claim that is %i minutes old leaves the replies %j', async (ageMinutes, expectedDeliveries, expectedBodies) => {
    const reply = await sendAgentMessage(context, conversation, {body: 'First'});
    await sendAgentMessage(context, conversation, {body: 'Second'});
    await getMessagesCollection(context, conversation.id).doc(reply.id).update({claimed_at: Date.now()});
    advanceClock(context, ageMinutes * MINUTE_MS);

    await runMinuteTasks(context);

    expect((await getMessages(context, conversation.id)).map(({delivery}) => delivery)).toEqual(expectedDeliveries);
    expect(getDeliveredBodies(context)).toEqual(expectedBodies);
});

it('completes the other tasks and then rejects when one fails on a corrupt document', async () => {
    const snoozed = await createDueSnooze(context);
    await getDeferredEvents(context, conversation.id).add({event: null});
    await sendAgentMessage(context, conversation);

    await expect(runMinuteTasks(context)).rejects.toThrow('tasks failed');

    expect(await getConversation(context, snoozed)).toMatchObject({status: 'open'});
});
