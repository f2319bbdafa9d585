import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import type {Locale} from '@i18n/locale';

type WaitingLevel = 'normal' | 'warning' | 'error';

const WARNING_THRESHOLD_MS = 10 * millisecondsInMinute;

const UNITS = [
    {durationMs: millisecondsInDay, key: 'inbox.waitingDays'},
    {durationMs: millisecondsInHour, key: 'inbox.waitingHours'},
    {durationMs: millisecondsInMinute, key: 'inbox.waitingMinutes'},
] as const;

export function getWaitingLevel(waitingMs: number): WaitingLevel {
    if (waitingMs >= millisecondsInHour) {
        return 'error';
    }
    return waitingMs >= WARNING_THRESHOLD_MS ? 'warning' : 'normal';
}

/** `now`, `12m`, `1h`, `3d`. */
export function formatWaitingTime(waitingMs: number, {translate}: Locale): string {
    const unit = UNITS.find(({durationMs}) => waitingMs >= durationMs);
    return unit ? translate(unit.key, {value: Math.floor(waitingMs / unit.durationMs)}) : translate('inbox.waitingNow');
}
