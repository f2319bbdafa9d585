import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

import {openFirebaseApp} from '@adapters/firebase_connection';
import {fetchWorkspaceConfigFromUrl} from '@adapters/workspace_lookup';
import type {AppServices} from '@services/app_services';

import {LOOPBACK_HOST, PORTS, STAND_IN_URL} from '../addresses';

type EmulatorPorts = Pick<typeof PORTS, 'auth' | 'firestore' | 'functions'>;

export function createEmulatorServices(
    persistence: Persistence,
    ports: EmulatorPorts = PORTS,
): Pick<AppServices, 'fetchWorkspaceConfig' | 'connectFirebase'> {
    return {
        fetchWorkspaceConfig: (address) =>
            fetchWorkspaceConfigFromUrl(`${STAND_IN_URL}/workspaces/${address}/jawab.json`),
        connectFirebase: (appName, config) => {
            const connection = openFirebaseApp(appName, config, persistence);
            connectAuthEmulator(connection.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {disableWarnings: true});
            connectFirestoreEmulator(connection.firestore, LOOPBACK_HOST, ports.firestore);
            connectFunctionsEmulator(connection.functions, LOOPBACK_HOST, ports.functions);
            return connection;
        },
    };
}
