import AsyncStorage from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import {TextInput} from 'react-native';

import type {AppServices, NetworkMonitor} from '@services/app_services';

import {createEmulatorServices} from '../emulator_services';
import {createFakePhoneLine} from '../fake_phone_line';
import {createPreviewMediaServices} from '../media/preview_media_services';
import {PhoneFrame} from './phone_frame';

// The sheet library calls this when its input blurs, and react-native-web lacks it.
Object.assign(TextInput.State, {currentlyFocusedInput: () => null});

const network: NetworkMonitor = {
    isOnline: () => navigator.onLine,
    subscribe: (onChange) => {
        const controller = new AbortController();
        addEventListener('online', onChange, {signal: controller.signal});
        addEventListener('offline', onChange, {signal: controller.signal});
        return () => controller.abort();
    },
};

const phoneLine = createFakePhoneLine();

/** Browser tests and screenshots drive the stand-ins through `window.standIns`. */
Object.assign(window, {standIns: {phoneLine}});

export const services: AppServices = {
    ...createEmulatorServices(browserLocalPersistence),
    keyValueStore: AsyncStorage,
    network,
    KeyboardProvider: PhoneFrame,
    media: createPreviewMediaServices(),
    loadPhoneLine: phoneLine.loadPhoneLine,
};
