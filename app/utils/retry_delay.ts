const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential back-off after `failureCount` consecutive failures, from 1 s up to 30 s. */
export function getRetryDelayMs(failureCount: number): number {
    return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
