import AsyncStorage from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import {Appearance, TextInput} from 'react-native';

import type {AppServices, NetworkMonitor} from '@services/app_services';

import {createEmulatorServices} from '../emulator_services';
import {FakeDateTimePicker} from '../fake_date_time_picker';
import {createFakePhoneLine} from '../fake_phone_line';
import {createFakePush} from '../fake_push';
import {createPreviewMediaServices} from '../media/preview_media_services';
import {isPermissionDenied} from './denied_permissions';
import {PhoneFrame} from './phone_frame';

// The sheet library calls this when its input blurs, and react-native-web lacks it.
Object.assign(TextInput.State, {currentlyFocusedInput: () => null});

// react-native-web lacks this too. A browser has no system dialogs for it to restyle.
Object.assign(Appearance, {setColorScheme: () => undefined});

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
const push = createFakePush(network);
if (isPermissionDenied('notifications')) {
    push.denyPermission();
}

/** Browser tests and screenshots drive the stand-ins through `window.standIns`. */
Object.assign(window, {standIns: {push, phoneLine}});

export const services: AppServices = {
    ...createEmulatorServices(browserLocalPersistence),
    keyValueStore: AsyncStorage,
    network,
    KeyboardProvider: PhoneFrame,
    DateTimePicker: FakeDateTimePicker,
    media: createPreviewMediaServices(),
    loadPhoneLine: phoneLine.loadPhoneLine,
    push: push.gateway,
};
