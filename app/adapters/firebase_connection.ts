import {initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

import type {WorkspaceConfig} from '@domain/workspace_config';
import type {FirebaseConnection} from '@services/app_services';

export function openFirebaseApp(
    appName: string,
    config: WorkspaceConfig,
    persistence: Persistence,
): FirebaseConnection {
    const app = initializeApp(config.firebase, {name: appName, automaticDataCollectionEnabled: false});
    return {
        app,
        auth: initializeAuth(app, {persistence}),
        firestore: getFirestore(app),
        functions: getFunctions(app, config.functions_region),
    };
}
