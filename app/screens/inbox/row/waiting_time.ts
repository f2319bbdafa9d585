import type {Locale} from '@i18n/locale';

type WaitingLevel = 'normal' | 'warning' | 'error';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WARNING_THRESHOLD_MS = 10 * MINUTE_MS;

const UNITS = [
    {durationMs: DAY_MS, key: 'inbox.waitingDays'},
    {durationMs: HOUR_MS, key: 'inbox.waitingHours'},
    {durationMs: MINUTE_MS, key: 'inbox.waitingMinutes'},
] as const;

export function getWaitingLevel(waitingMs: number): WaitingLevel {
    if (waitingMs >= HOUR_MS) {
        return 'error';
    }
    return waitingMs >= WARNING_THRESHOLD_MS ? 'warning' : 'normal';
}

/** `now`, `12m`, `1h`, `3d`. */
export function formatWaitingTime(waitingMs: number, {translate}: Locale): string {
    const unit = UNITS.find(({durationMs}) => waitingMs >= durationMs);
    return unit ? translate(unit.key, {value: Math.floor(waitingMs / unit.durationMs)}) : translate('inbox.waitingNow');
}
