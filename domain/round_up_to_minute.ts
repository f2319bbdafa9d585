const MINUTE_MS = 60_000;

/** date-fns rounds in local time, which is off by an hour within the hour that repeats when daylight saving ends. */
export function roundUpToMinute(time: number): number {
    return Math.ceil(time / MINUTE_MS) * MINUTE_MS;
}
