import {buildMessage} from '@test/factories/documents';

import {buildThreadRows, countNewMessages} from './thread_rows';

const MINUTE_MS = 60_000;
const START_TIME = new Date(2027, 0, 10, 9, 0).getTime();
const REPLY = {sender_type: 'agent', sender_id: 'omar'};
const SNOOZE_ENDED = {sender_type: 'system', kind: 'note', event: {type: 'snooze_ended'}};

function buildMessages(overridesList) {
    return overridesList.map((overrides, index) =>
        buildMessage({id: `m${index + 1}`, sequence: index + 1, created_at: START_TIME, ...overrides}),
    );
}

function buildRows(serverMessages, contents = {}) {
    return buildThreadRows({serverMessages, outboxMessages: [], unreadRow: null, ...contents});
}

function listKeys(rows) {
    return rows.filter(({type}) => type !== 'separator').map(({key}) => key);
}

describe('merging with the outbox', () => {
    it.each([
        ['shows a queued message after the rest', {id: 'new', sequence: null}, ['new', 'm2', 'm1']],
        ['keeps a sent message until the listener has it', {id: 'new', sequence: 3}, ['new', 'm2', 'm1']],
        ["shows one row when the server's copy precedes the acknowledgement", {id: 'm2', sequence: null}, ['m2', 'm1']],
        ['drops a sent message that is older than the loaded range', {id: 'old', sequence: 4}, ['m2', 'm1'], 10],
    ])('%s', (_title, outboxFields, expectedKeys, firstSequence = 1) => {
        const serverMessages = buildMessages([{sequence: firstSequence}, {sequence: firstSequence + 1}]);

        const rows = buildRows(serverMessages, {outboxMessages: [buildMessage({...REPLY, ...outboxFields})]});

        expect(listKeys(rows)).toEqual(expectedKeys);
    });
});

describe('grouping', () => {
    it.each([
        ['the same author', {}, false],
        ['another author', {sender_id: 'huda'}, true],
        ['a note', {kind: 'note'}, true],
        ['a message ten minutes later', {created_at: START_TIME + 10 * MINUTE_MS}, true],
    ])('after a reply, %s (%j) starts a group: %s', (_title, overrides, expected) => {
        const [latestRow] = buildRows(buildMessages([REPLY, {...REPLY, ...overrides}]));

        expect(latestRow.isFirstInGroup).toBe(expected);
    });

    it('starts a group after a failed reply', () => {
        const [latestRow] = buildRows(buildMessages([{...REPLY, delivery: 'failed'}, REPLY]));

        expect(latestRow.isFirstInGroup).toBe(true);
    });
});

it.each([
    ['59 minutes later', new Date(2027, 0, 10, 9, 0), 59, 1],
    ['an hour later', new Date(2027, 0, 10, 9, 0), 60, 2],
    ['just after midnight', new Date(2027, 0, 10, 23, 59), 2, 2],
])('counts the separators when the second message comes %s', (_title, date, minutes, expectedCount) => {
    const times = [date.getTime(), date.getTime() + minutes * MINUTE_MS];

    const rows = buildRows(buildMessages(times.map((time) => ({created_at: time}))));

    expect(rows.filter(({type}) => type === 'separator')).toHaveLength(expectedCount);
});

describe('the unread line', () => {
    it.each([
        ['counts only incoming messages', [{}, {}, REPLY, {}], 2, 4, ['m4', 'm3', 'm2', 'unread', 'm1']],
        ['stays in position when more arrive', [{}, {}, {}], 1, 2, ['m3', 'm2', 'unread', 'm1']],
        ['waits for an older page', [{}, {}], 3, 2, ['m2', 'm1']],
        ['is absent when only a snooze has ended', [{}, SNOOZE_ENDED], 1, 2, ['m2', 'm1']],
    ])('%s', (_title, overridesList, count, lastSequence, expectedKeys) => {
        const unreadRow = {type: 'unread', key: 'unread', count, lastSequence};

        expect(listKeys(buildRows(buildMessages(overridesList), {unreadRow}))).toEqual(expectedKeys);
    });
});

it.each([1000, 5000])('replaces two rows when a message joins a thread of %i', (messageCount) => {
    const messages = buildMessages(
        Array.from({length: messageCount + 1}, (_, index) => ({created_at: START_TIME + index * MINUTE_MS})),
    );
    const previousRows = new Set(buildRows(messages.slice(0, -1)));

    const rows = buildRows(messages);

    expect(rows.filter((row) => !previousRows.has(row))).toHaveLength(2);
});

it("counts as new neither the agent's own messages nor system lines", () => {
    const rows = buildRows(buildMessages([{}, {}, REPLY, SNOOZE_ENDED, {...REPLY, sender_id: 'huda'}]));

    expect(countNewMessages(rows, 1, 'omar')).toBe(2);
});
