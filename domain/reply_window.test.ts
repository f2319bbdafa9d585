import {getReplyWindowRemainingMs} from './reply_window';

const HOUR_MS = 3_600_000;
const NOW = Date.UTC(2027, 0, 10, 9);

it.each([
    ['whatsapp', 1, 23],
    ['whatsapp', 24, 0],
    ['messenger', 25, 0],
    ['instagram', 0, 24],
    ['webchat', 100, Infinity],
])("on %s, %i hours after the customer's message, %d hours remain", (channel, elapsedHours, expectedHours) => {
    const conversation = {channel, last_inbound_at: NOW - elapsedHours * HOUR_MS};

    expect(getReplyWindowRemainingMs(conversation, NOW)).toBe(expectedHours * HOUR_MS);
});

it('is closed until the customer has written', () => {
    expect(getReplyWindowRemainingMs({channel: 'whatsapp', last_inbound_at: null}, NOW)).toBe(0);
});
