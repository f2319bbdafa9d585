import {deleteApp, getApps, initializeApp, type App} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {EMULATOR_ENVIRONMENT, PROJECT_ID} from '../addresses';

const APP_NAME = 'dev-tooling';

function findEmulatorApp(): App | undefined {
    return getApps().find((app) => app.name === APP_NAME);
}

/** The firebase-admin app of the dev tooling. It can reach only the emulators. */
export function getEmulatorApp(): App {
    Object.assign(process.env, EMULATOR_ENVIRONMENT);
    return findEmulatorApp() ?? initializeApp({projectId: PROJECT_ID}, APP_NAME);
}

export async function closeEmulatorApp(): Promise<void> {
    const app = findEmulatorApp();
    if (app) {
        await getFirestore(app).terminate();
        await deleteApp(app);
    }
}
