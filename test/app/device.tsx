import {render, screen} from '@testing-library/react-native';
import {deleteApp, getApps} from 'firebase/app';
import {setLogLevel} from 'firebase/firestore';

import {securePersistence} from '@adapters/secure_persistence';
import {App} from '@app/app';
import {createEmulatorServices} from '@dev/app/emulator_services';
import {FakeDateTimePicker} from '@dev/app/fake_date_time_picker';
import {createFakeKeyboard} from '@dev/app/fake_keyboard';
import {createFakePhoneLine} from '@dev/app/fake_phone_line';
import {createFakePush} from '@dev/app/fake_push';
import {createFakeMediaServices} from '@dev/app/media/fake_media_services';

import {createFakeNetwork} from '../factories/fake_network';
import {createMemoryKeyValueStore} from '../factories/memory_key_value_store';
import {startEmulatorProxy} from './emulator_proxy';

// Firestore logs every dropped connection, and these tests drop them on purpose.
setLogLevel('silent');

const openDevices = [];

afterEach(async () => {
    for (const device of openDevices.splice(0)) {
        // Deleting a Firebase app waits for its requests, which a stalled proxy would hold until their timeout.
        if (device.proxy.getMode() === 'stalled') {
            device.proxy.setMode('cut');
        }
        await device.killApp();
        device.proxy.stopProxy();
    }
});

/** A phone with a fresh install: the whole app on the real Firebase SDK, with stand-ins for the hardware. */
export async function createDevice(serviceOverrides = {}, serverPorts = undefined) {
    const proxy = await startEmulatorProxy(serverPorts);
    const keyboard = createFakeKeyboard();
    const phoneLine = createFakePhoneLine({isAutomatic: false});
    const network = serviceOverrides.network ?? createFakeNetwork();
    const push = createFakePush(network);
    const services = {
        ...createEmulatorServices(securePersistence, proxy.ports),
        keyValueStore: createMemoryKeyValueStore(),
        network,
        push: push.gateway,
        KeyboardProvider: keyboard.KeyboardProvider,
        DateTimePicker: FakeDateTimePicker,
        media: createFakeMediaServices(),
        loadPhoneLine: phoneLine.loadPhoneLine,
        ...serviceOverrides,
    };
    let renderedApp = null;

    const device = {
        services,
        keyboard,
        phoneLine,
        proxy,
        push,

        launchApp() {
            renderedApp = render(<App services={services} />);
        },

        /** Keeps only what is stored on the device. */
        async killApp() {
            await renderedApp?.unmountAsync();
            renderedApp = null;
            await Promise.all(getApps().map(deleteApp));
        },

        async restartApp() {
            await device.killApp();
            device.launchApp();
            await screen.findByTestId('app.root');
        },

        /** Android does this on a change of font size: the tree mounts again, and the JavaScript runtime stays. */
        async recreateActivity() {
            await renderedApp.unmountAsync();
            device.launchApp();
        },

        setAirplaneMode(isEnabled) {
            proxy.setMode(isEnabled ? 'cut' : 'open');
            services.network.setOnline(!isEnabled);
        },
    };
    openDevices.push(device);
    return device;
}

/** Every value in the device's unencrypted storage. */
export function getStoredText({services}) {
    return [...services.keyValueStore.values.values()].join();
}
