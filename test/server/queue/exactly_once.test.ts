import fc from 'fast-check';

import {createSimulation} from './simulation';

const CONVERSATION_IDS = ['noura', 'daniel'];
const SCHEDULE_COUNT = 1000;
const SETTLE_DURATION_MS = 10 * 60_000;

const defineStep = (type, fields = {}) => fc.record({type: fc.constant(type), ...fields});

const stepArbitrary = fc.oneof(
    {
        weight: 5,
        arbitrary: defineStep('send', {conversationId: fc.constantFrom(...CONVERSATION_IDS), hasPhoto: fc.boolean()}),
    },
    {weight: 5, arbitrary: defineStep('wait', {durationMs: fc.integer({min: 1, max: 2000})})},
    {weight: 3, arbitrary: defineStep('trigger', {index: fc.nat()})},
    {weight: 2, arbitrary: defineStep('connect', {isOnline: fc.boolean()})},
    {
        weight: 3,
        arbitrary: defineStep('fault', {kind: fc.constantFrom('lost_request', 'lost_acknowledgement', 'late_request')}),
    },
    {weight: 2, arbitrary: defineStep('restart')},
    {weight: 1, arbitrary: defineStep('delete', {index: fc.nat()})},
);

const selectByIndex = (items, index) => items[index % items.length];

async function runSchedule(steps, latenciesMs) {
    const simulation = createSimulation(CONVERSATION_IDS, latenciesMs);
    const written = [];
    const deletedMessages = [];
    const handlers = {
        async send({conversationId, hasPhoto}) {
            const body = `message ${written.length}`;
            await simulation.sendMessage(conversationId, body, hasPhoto);
            written.push({conversationId, body});
        },
        wait: ({durationMs}) => jest.advanceTimersByTimeAsync(durationMs),
        trigger({index}) {
            const message = selectByIndex(simulation.createdMessages, index);
            return message && simulation.runTrigger(message);
        },
        connect: ({isOnline}) => simulation.network.setOnline(isOnline),
        fault: ({kind}) => simulation.faults.push(kind),
        restart: simulation.restartApp,
        async delete({index}) {
            const unsent = simulation
                .getOutbox()
                .store.getState()
                .messages.filter(({state}) => state !== 'sent');
            const message = selectByIndex(unsent, index);
            if (message) {
                deletedMessages.push(message);
                await simulation.getOutbox().deleteMessage(message.client_id);
            }
        },
    };
    for (const step of steps) {
        await handlers[step.type](step);
    }

    simulation.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
    [...simulation.createdMessages].reverse().forEach(simulation.runTrigger);
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
    await Promise.all(simulation.triggers);

    // A deleted message may reach the customer only if the user was told that it was too late.
    const wasTooLate = ({client_id: clientId}) =>
        simulation.errors.some(({code, message}) => code === 'message_already_sent' && message.includes(clientId));
    const cancelledBodies = deletedMessages.filter((message) => !wasTooLate(message)).map(({body}) => body);
    return {simulation, expected: written.filter(({body}) => !cancelledBodies.includes(body))};
}

const groupByConversation = (messages) =>
    CONVERSATION_IDS.map((id) => messages.filter(({conversationId}) => conversationId === id).map(({body}) => body));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it(`delivers each message once and in order under ${SCHEDULE_COUNT} random schedules`, async () => {
    const property = fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 5, maxLength: 30, size: 'max'}),
        fc.array(fc.nat({max: 60}), {minLength: 1, maxLength: 7}),
        async (steps, latenciesMs) => {
            const {simulation, expected} = await runSchedule(steps, latenciesMs);

            const delivered = simulation.deliveries.map(({external_customer_id: id, body}) => ({
                conversationId: id,
                body,
            }));
            expect(groupByConversation(delivered)).toEqual(groupByConversation(expected));
            expect(await simulation.keyValueStore.getAllKeys()).toEqual([]);
        },
    );

    await fc.assert(property, {numRuns: SCHEDULE_COUNT, seed: 20270110});
}, 300_000);
