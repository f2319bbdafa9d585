import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {toZonedTime} from 'date-fns-tz/toZonedTime';
import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {format} from 'date-fns/format';
import {nextDay} from 'date-fns/nextDay';

import {roundUpToMinute} from '@domain/round_up_to_minute';
import type {Workspace} from '@domain/workspace';

export const SNOOZE_PRESETS = ['inOneHour', 'tomorrow', 'nextWeek'] as const;
export type SnoozePreset = (typeof SNOOZE_PRESETS)[number];

type Calendar = {timeZone: string; weekStartDay: Workspace['week_start_day']};

const MORNING_TIME = '09:00';

export function getDeviceTimeZone(): string {
    return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** A whole minute, as the server stores it. */
export function getPresetWakeTime(preset: SnoozePreset, now: number, {timeZone, weekStartDay}: Calendar): number {
    if (preset === 'inOneHour') {
        return roundUpToMinute(addHours(now, 1).getTime());
    }
    const today = toZonedTime(now, timeZone);
    const wakeDay = preset === 'tomorrow' ? addDays(today, 1) : nextDay(today, weekStartDay);
    return fromZonedTime(`${format(wakeDay, 'yyyy-MM-dd')}T${MORNING_TIME}`, timeZone).getTime();
}
