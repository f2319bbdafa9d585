import {setTimeout} from 'node:timers/promises';

import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {runMinuteTasks} from '@functions/schedule/run_minute_tasks';

import {createStandInServices} from '../functions/stand_in_services';
import {getEmulatorApp} from './admin_app';

const MINUTE_MS = 60_000;
const REVOCATION_DELAY_MS = 3000;

/** Runs `task` whenever the clock reaches a multiple of `periodMs`. Resolves when `signal` aborts. */
async function repeatTask(task: () => Promise<void>, periodMs: number, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
        try {
            // A timer can fire a millisecond early, when a snooze of that minute is not yet due.
            await setTimeout(periodMs - (Date.now() % periodMs) + 10, undefined, {signal});
            await task();
        } catch (error) {
            if (!signal.aborted) {
                console.error(error);
            }
        }
    }
}

/** The Functions emulator never fires a schedule. */
export function runMinuteSchedule(signal: AbortSignal): Promise<void> {
    const services = createStandInServices(getFirestore(getEmulatorApp()));
    return repeatTask(() => runMinuteTasks(services), MINUTE_MS, signal);
}

/** Lets `email` sign in, and then revokes that session, so that switching back to the saved account fails. */
export function revokeEachSession(email: string, signal: AbortSignal): Promise<void> {
    const auth = getAuth(getEmulatorApp());

    async function revokeNewSession(): Promise<void> {
        const {uid, metadata, tokensValidAfterTime} = await auth.getUserByEmail(email);
        const signInTime = new Date(metadata.lastSignInTime).getTime();
        const isSessionValid = signInTime >= new Date(tokensValidAfterTime ?? 0).getTime();
        if (isSessionValid && Date.now() - signInTime >= REVOCATION_DELAY_MS) {
            await auth.revokeRefreshTokens(uid);
        }
    }

    return repeatTask(revokeNewSession, REVOCATION_DELAY_MS, signal);
}
