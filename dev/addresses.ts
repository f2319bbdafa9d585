export const LOOPBACK_HOST = '127.0.0.1';

export const PROJECT_ID = 'demo-jawab';
export const FUNCTIONS_REGION = 'us-central1';

export const PORTS = {
    auth: 9099,
    firestore: 8180,
    functions: 5001,
    standIn: 4100,
    expo: 8081,
};

export const STAND_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.standIn}`;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
export const PREVIEW_URL = `http://localhost:${PORTS.expo}`;

/** Points firebase-admin at the emulators, and stops it from probing the cloud metadata address. */
export const EMULATOR_ENVIRONMENT = {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
};
