import type {FirebaseApp} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {ComponentType, ReactNode} from 'react';

import type {WorkspaceConfig} from '@domain/workspace_config';

import type {DateTimePickerProps} from './date_time_picker';
import type {MediaServices} from './media';
import type {LoadPhoneLine} from './phone_line';
import type {PushGateway} from './push_gateway';

export type FirebaseConnection = {app: FirebaseApp; auth: Auth; firestore: Firestore; functions: Functions};

export type KeyValueStore = {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    multiRemove: (keys: string[]) => Promise<void>;
    getAllKeys: () => Promise<readonly string[]>;
};

export type NetworkMonitor = {
    isOnline: () => boolean;
    /** Returns the function that removes `onChange`. */
    subscribe: (onChange: () => void) => () => void;
};

/** What an entry point hands to `App`. */
export type AppServices = {
    /** Rejects with `unknown_workspace` or `workspace_unreachable`. */
    fetchWorkspaceConfig: (address: string) => Promise<WorkspaceConfig>;
    /** Opens the Firebase app named `appName`, whose signed-in user is kept across restarts. */
    connectFirebase: (appName: string, config: WorkspaceConfig) => FirebaseConnection;
    keyValueStore: KeyValueStore;
    network: NetworkMonitor;
    KeyboardProvider: ComponentType<{children: ReactNode}>;
    DateTimePicker: ComponentType<DateTimePickerProps>;
    media: MediaServices;
    loadPhoneLine: LoadPhoneLine;
    push: PushGateway;
};
