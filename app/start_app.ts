import {createToastStore} from '@components/toast/toast_store';
import type {AppServices} from '@services/app_services';
import {loadPushRegistrar} from '@session/push_registrar';
import {loadSessionManager} from '@session/session_manager';
import {createDeviceStorage} from '@storage/device_storage';
import {loadPreferences} from '@storage/preferences';
import {loadFonts} from '@theme/load_fonts';

/** Loads what the first screen needs. All of it is on the device. */
export async function startApp(services: AppServices) {
    const toastStore = createToastStore();
    const {showError} = toastStore.getState();
    const deviceStorage = createDeviceStorage(services.keyValueStore, 'device');
    const [preferences, sessionManager] = await Promise.all([
        loadPreferences(deviceStorage, showError),
        loadSessionManager(services, deviceStorage, showError),
        loadFonts().catch(showError),
    ]);
    const pushRegistrar = await loadPushRegistrar(services, deviceStorage, sessionManager, showError);
    return {toastStore, preferences, sessionManager, pushRegistrar};
}

export type StartedApp = Awaited<ReturnType<typeof startApp>>;
