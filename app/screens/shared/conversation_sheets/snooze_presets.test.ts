/** @jest-environment <rootDir>/test/setup/daylight_saving_environment.js */
import {getPresetWakeTime} from './snooze_presets';

const SUNDAY = 0;
const MONDAY = 1;

describe('getPresetWakeTime', () => {
    it.each([
        ['inOneHour', 'Asia/Riyadh', SUNDAY, '2027-01-10T09:24:10+03:00', '2027-01-10T10:25+03:00'],
        ['inOneHour', 'Africa/Cairo', SUNDAY, '2027-10-28T23:10:10+03:00', '2027-10-28T23:11+02:00'],
        ['tomorrow', 'Asia/Riyadh', SUNDAY, '2027-01-10T01:00+03:00', '2027-01-11T09:00+03:00'],
        ['tomorrow', 'America/New_York', SUNDAY, '2027-01-10T23:30-05:00', '2027-01-11T09:00-05:00'],
        ['tomorrow', 'Europe/London', SUNDAY, '2027-03-27T12:00Z', '2027-03-28T09:00+01:00'],
        ['nextWeek', 'Asia/Riyadh', SUNDAY, '2027-01-10T08:00+03:00', '2027-01-17T09:00+03:00'],
        ['nextWeek', 'Asia/Riyadh', SUNDAY, '2027-01-14T16:00+03:00', '2027-01-17T09:00+03:00'],
        ['nextWeek', 'Asia/Dubai', MONDAY, '2027-01-14T16:00+04:00', '2027-01-18T09:00+04:00'],
    ])('%s in %s with week start %i, from %s, is %s', (preset, timeZone, weekStartDay, now, expectedTime) => {
        expect(getPresetWakeTime(preset, Date.parse(now), {timeZone, weekStartDay})).toBe(Date.parse(expectedTime));
    });
});
