import {LOCALES} from '@i18n/locale';

import {formatWaitingTime, getWaitingLevel} from './waiting_time';

const MINUTE_MS = 60_000;

it.each([
    [9.9, 'normal'],
    [10, 'warning'],
    [59.9, 'warning'],
    [60, 'error'],
])('gives %d minutes the level %s', (minuteCount, expected) => {
    expect(getWaitingLevel(minuteCount * MINUTE_MS)).toBe(expected);
});

it.each([
    [-2, 'en', 'now'],
    [0.9, 'en', 'now'],
    [59.9, 'en', '59m'],
    [119, 'en', '1h'],
    [3 * 24 * 60, 'en', '3d'],
    [12, 'ar', '12 د'],
])('formats %d minutes in %s as %s', (minuteCount, language, expected) => {
    expect(formatWaitingTime(minuteCount * MINUTE_MS, LOCALES[language])).toBe(expected);
});
