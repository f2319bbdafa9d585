import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {NetworkMonitor} from '@services/app_services';

export function createNetworkMonitor(): NetworkMonitor {
    // The reachability probe would contact a host of Google's.
    NetInfo.configure({reachabilityShouldRun: () => false});

    const listeners = new Set<() => void>();
    let isOnline = true;
    NetInfo.addEventListener(({isConnected}) => {
        // isConnected is null until the system has answered.
        if (isConnected !== null && isConnected !== isOnline) {
            isOnline = isConnected;
            listeners.forEach((listener) => listener());
        }
    });
    // iOS reports no change to an app in the background.
    AppState.addEventListener('change', (state) => {
        if (state === 'active') {
            void NetInfo.refresh();
        }
    });
    return {
        isOnline: () => isOnline,
        subscribe: (onChange) => {
            listeners.add(onChange);
            return () => listeners.delete(onChange);
        },
    };
}
