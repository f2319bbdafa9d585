import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Repeats `assertion` until it stops throwing, and returns its value. */
export async function waitUntil(assertion, timeoutMs = 30_000) {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            return await assertion();
        } catch (error) {
            if (Date.now() > deadline) {
                throw error;
            }
            await setTimeout(POLL_INTERVAL_MS);
        }
    }
}
