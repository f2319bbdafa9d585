import {DomainError} from '@domain/errors';

import {CATALOGS} from './catalogs';
import {formatDay, formatDuration} from './format_time';
import {LOCALES} from './locale';

const NOW = new Date(2027, 0, 10, 9, 41).getTime();

function listParameters(message) {
    const names = [...JSON.stringify(message).matchAll(/%\{(\w+)\}/g)].map(([, name]) => name);
    return [...new Set(names)].filter((name) => name !== 'count').sort();
}

it('has the same parameters in both languages', () => {
    const entries = Object.values(CATALOGS).flatMap(Object.values);

    expect(entries.filter(({en, ar}) => listParameters(en).join() !== listParameters(ar).join())).toEqual([]);
});

it.each([
    [0, 'لا رسائل غير مقروءة'],
    [1, 'رسالة غير مقروءة'],
    [2, 'رسالتان غير مقروءتين'],
    [3, '3 رسائل غير مقروءة'],
    [11, '11 رسالة غير مقروءة'],
    [100, '100 رسالة غير مقروءة'],
])('selects the Arabic plural form for %i', (count, expected) => {
    expect(LOCALES.ar.translate('common.unreadCount', {count})).toBe(expected);
});

it('keeps a number left-to-right inside an Arabic sentence', () => {
    expect(LOCALES.ar.translate('common.extension', {extension: '+20 1'})).toBe('تحويلة \u2066+20 1\u2069');
});

it.each(['$& $1', '%{extension}', '{{contact.name}}'])('inserts the parameter %s as it is', (extension) => {
    expect(LOCALES.en.translate('common.extension', {extension})).toBe(`Ext. ${extension}`);
});

it("words an error with the error's parameters", () => {
    const error = new DomainError('attachment_too_large', 'size_bytes exceeds the limit', {limit: 5});

    expect(LOCALES.en.describeError(error)).toBe('This file is over the 5 MB limit. Choose a smaller one.');
});

it.each([
    ['en', new Date(2027, 0, 9, 23, 59), 'Yesterday'],
    ['en', new Date(2027, 0, 7), 'Thursday'],
    ['en', new Date(2027, 0, 2), '2 Jan'],
    ['ar', new Date(2026, 11, 25), '25 ديسمبر 2026'],
])('formats a day in %s as a Gregorian date with Latin digits: %s', (language, date, expected) => {
    expect(formatDay(date.getTime(), NOW, LOCALES[language])).toBe(expected);
});

it.each([
    [24, '0:24'],
    [725, '12:05'],
    [3723, '1:02:03'],
])('formats %i seconds as %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
});
