import AsyncStorage from '@react-native-async-storage/async-storage';
import {KeyboardProvider} from 'react-native-keyboard-controller';

import type {AppServices} from '@services/app_services';

import {DateTimePicker} from './date_time_picker';
import {openFirebaseApp} from './firebase_connection';
import {mediaServices} from './media/media_services';
import {createNetworkMonitor} from './network_monitor';
import {loadPhoneLine} from './phone_line/load_phone_line';
import {createPushGateway} from './push_gateway';
import {securePersistence} from './secure_persistence';
import {fetchWorkspaceConfig} from './workspace_lookup';

export function createPhoneServices(): AppServices {
    return {
        fetchWorkspaceConfig,
        connectFirebase: (appName, config) => openFirebaseApp(appName, config, securePersistence),
        keyValueStore: AsyncStorage,
        network: createNetworkMonitor(),
        KeyboardProvider,
        DateTimePicker,
        media: mediaServices,
        loadPhoneLine,
        push: createPushGateway(),
    };
}
