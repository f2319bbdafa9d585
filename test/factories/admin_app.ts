import {deleteApp, getApps, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {EMULATOR_ENVIRONMENT, PROJECT_ID} from '@dev/addresses';

/** No function listens to this project, so a test that calls handlers itself does not race the triggers. */
export const PROJECT_ID_WITHOUT_TRIGGERS = `${PROJECT_ID}-handlers`;

export function getAdminApp(projectId = PROJECT_ID) {
    // Screenshot scenes run outside Jest, whose set-up would do this.
    Object.assign(process.env, EMULATOR_ENVIRONMENT);
    return getApps().find((app) => app.name === projectId) ?? initializeApp({projectId}, projectId);
}

export function getAdminFirestore(projectId = PROJECT_ID) {
    return getFirestore(getAdminApp(projectId));
}

async function closeAdminApps() {
    await Promise.all(getApps().map((app) => getFirestore(app).terminate()));
    await Promise.all(getApps().map(deleteApp));
}

globalThis.afterAll?.(closeAdminApps);
