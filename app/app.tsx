import {hideAsync} from 'expo-splash-screen';
import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {CrashBoundary} from '@components/crash_boundary';
import {KeyboardHeightProvider} from '@components/keyboard/keyboard_height';
import {ToastHost} from '@components/toast/toast_host';
import {ToastStoreContext} from '@components/toast/toast_store';
import {RootScreen} from '@navigation/root_screen';
import type {AppServices} from '@services/app_services';
import {ServicesContext} from '@services/services_context';
import {PushRegistrarContext} from '@session/push_registrar';
import {SessionManagerContext} from '@session/session_context';
import {PreferencesContext} from '@storage/preferences';

import {AppearanceProvider} from './appearance_provider';
import {startApp, type StartedApp} from './start_app';

export function App({services}: {services: AppServices}) {
    const [startedApp, setStartedApp] = useState<StartedApp>();

    useEffect(() => {
        void startApp(services)
            .then(setStartedApp)
            .finally(() => void hideAsync());
    }, [services]);

    if (!startedApp) {
        return null;
    }
    return (
        <ServicesContext value={services}>
            <PreferencesContext value={startedApp.preferences}>
                <SessionManagerContext value={startedApp.sessionManager}>
                    <ToastStoreContext value={startedApp.toastStore}>
                        <GestureHandlerRootView>
                            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                                <AppearanceProvider>
                                    <services.KeyboardProvider>
                                        <KeyboardHeightProvider>
                                            <CrashBoundary>
                                                <PushRegistrarContext value={startedApp.pushRegistrar}>
                                                    <RootScreen />
                                                </PushRegistrarContext>
                                            </CrashBoundary>
                                            <ToastHost />
                                        </KeyboardHeightProvider>
                                    </services.KeyboardProvider>
                                </AppearanceProvider>
                            </SafeAreaProvider>
                        </GestureHandlerRootView>
                    </ToastStoreContext>
                </SessionManagerContext>
            </PreferencesContext>
        </ServicesContext>
    );
}
