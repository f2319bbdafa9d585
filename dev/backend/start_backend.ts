import {getFirestore} from 'firebase-admin/firestore';

import {FUNCTIONS_URL, PORTS, STAND_IN_URL} from '../addresses';
import {startStandInServer} from '../stand_in/server';
import {closeEmulatorApp, getEmulatorApp} from './admin_app';
import {EMULATOR_LOG_PATH, startEmulators} from './emulators';
import {watchFunctionsBundle} from './functions_bundle';
import {assertPortsFree} from './prerequisites';

const {auth, firestore, functions, standIn} = PORTS;

/** The emulator starts a worker process per function at its first request, which takes about two seconds. */
const WARMED_FUNCTION_NAMES = ['receiveStandInEvent', 'sendMessage', 'updateConversation', 'markConversationRead'];

async function warmFunction(name: string): Promise<void> {
    const response = await fetch(`${FUNCTIONS_URL}/${name}`, {method: 'OPTIONS'});
    if (response.status === 404) {
        throw new Error(`The Functions emulator did not load function (${name}); see ${EMULATOR_LOG_PATH}`);
    }
}

export async function isBackendRunning(): Promise<boolean> {
    const results = await Promise.allSettled([STAND_IN_URL, FUNCTIONS_URL].map((url) => fetch(url, {method: 'HEAD'})));
    return results.every(({status}) => status === 'fulfilled');
}

/** Starts the emulators and the stand-in server. Resolves to the function that stops them. `signal` aborts the start. */
export async function startBackend(signal: AbortSignal): Promise<() => Promise<void>> {
    const stopFunctions = [closeEmulatorApp];

    async function stopBackend(): Promise<void> {
        for (const stop of stopFunctions.splice(0).reverse()) {
            await stop();
        }
    }

    try {
        await assertPortsFree({auth, firestore, functions, standIn});
        stopFunctions.push(await watchFunctionsBundle());
        stopFunctions.push(await startStandInServer(getFirestore(getEmulatorApp())));
        stopFunctions.push(await startEmulators(signal));
        await Promise.all(WARMED_FUNCTION_NAMES.map(warmFunction));
    } catch (error) {
        await stopBackend();
        throw error;
    }
    return stopBackend;
}
