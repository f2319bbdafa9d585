import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';

import type {Language} from '@domain/agent';
import {convertToLatinDigits} from '@domain/typed_text';

import type {Locale} from './locale';

// A regional Arabic locale can select the Islamic calendar, so the calendar is explicit.
const LOCALE_TAGS: Record<Language, string> = {en: 'en-GB', ar: 'ar-u-ca-gregory'};

const DATE_STYLES = {
    weekday: {weekday: 'long'},
    dayAndMonth: {day: 'numeric', month: 'short'},
    fullDate: {day: 'numeric', month: 'short', year: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const DAYS_PER_WEEK = 7;

const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function formatDate(time: number, style: keyof typeof DATE_STYLES, language: Language): string {
    const cacheKey = `${language}.${style}.${new Date(time).getTimezoneOffset()}`;
    const formatter =
        dateFormatters.get(cacheKey) ?? new Intl.DateTimeFormat(LOCALE_TAGS[language], DATE_STYLES[style]);
    dateFormatters.set(cacheKey, formatter);
    return convertToLatinDigits(formatter.format(time));
}

function padToTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

/** `09:38`. */
export function formatClockTime(time: number): string {
    const date = new Date(time);
    return `${padToTwoDigits(date.getHours())}:${padToTwoDigits(date.getMinutes())}`;
}

/** `Today`, `Yesterday`, `Tomorrow`, the weekday within the past week, otherwise the date. */
export function formatDay(time: number, now: number, {language, translate}: Locale): string {
    const elapsedDays = differenceInCalendarDays(now, time);
    if (elapsedDays === 0) {
        return translate('common.today');
    }
    if (Math.abs(elapsedDays) === 1) {
        return translate(elapsedDays > 0 ? 'common.yesterday' : 'common.tomorrow');
    }
    if (elapsedDays > 0 && elapsedDays < DAYS_PER_WEEK) {
        return formatDate(time, 'weekday', language);
    }
    return formatDate(time, isSameYear(time, now) ? 'dayAndMonth' : 'fullDate', language);
}

/** `Today 09:24`. */
export function formatDayAndTime(time: number, now: number, locale: Locale): string {
    return `${formatDay(time, now, locale)} ${formatClockTime(time)}`;
}

/** `tomorrow 09:00` or `17 Jan 09:00`, to follow "until". */
export function formatWakeTime(time: number, now: number, locale: Locale): string {
    const text = formatDayAndTime(time, now, locale);
    return Math.abs(differenceInCalendarDays(now, time)) <= 1 ? text.toLowerCase() : text;
}

/** `11 Jan 09:00`, for a record whose meaning must not depend on the day it is read. */
export function formatDateAndTime(time: number, {language}: Locale): string {
    return `${formatDate(time, 'dayAndMonth', language)} ${formatClockTime(time)}`;
}

/** The clock time for today, otherwise the day. */
export function formatRowTime(time: number, now: number, locale: Locale): string {
    return differenceInCalendarDays(now, time) === 0 ? formatClockTime(time) : formatDay(time, now, locale);
}

/** `0:24`, `12:05`, `1:02:03`. */
export function formatDuration(totalSeconds: number): string {
    const wholeSeconds = Math.floor(totalSeconds);
    const hours = Math.floor(wholeSeconds / 3600);
    const minutes = Math.floor(wholeSeconds / 60) % 60;
    const seconds = padToTwoDigits(wholeSeconds % 60);
    return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
