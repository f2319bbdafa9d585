import {randomUUID} from 'expo-crypto';
import {Platform} from 'react-native';

import type {Alert} from '@domain/notification';
import type {PushNotification} from '@functions/push/push_relay';
import type {NetworkMonitor} from '@services/app_services';
import type {PushGateway} from '@services/push_gateway';

import {fetchPushNotifications} from '../stand_in/client';

const POLL_INTERVAL_MS = 1000;

/** Stands in for APNs, FCM and the notification centre. It reads what the functions sent to the stand-in relay. */
export function createFakePush(network: NetworkMonitor) {
    let token: string | null = null;
    let receivedCount = 0;
    let hasPermission = true;
    let launchTap: Alert | null = null;
    const shownNotifications: PushNotification[] = [];
    const listeners: {onReceive?: (alert: Alert) => void; onTap?: (alert: Alert) => void; onTokenChange?: () => void} =
        {};

    /** With no `onReceive` the app is closed, and the notification centre shows what arrives. */
    async function receiveNotifications(onReceive?: (alert: Alert) => void): Promise<void> {
        const [requestedToken, skippedCount] = [token, receivedCount];
        if (requestedToken === null || !network.isOnline()) {
            return;
        }
        const fetchedNotifications = await fetchPushNotifications(requestedToken, skippedCount);
        // A concurrent call may have delivered some of them, or the token may have changed.
        const notifications = token === requestedToken ? fetchedNotifications.slice(receivedCount - skippedCount) : [];
        receivedCount += notifications.length;
        for (const notification of hasPermission ? notifications : []) {
            if (onReceive) {
                onReceive(notification.data);
            } else {
                shownNotifications.push(notification);
            }
        }
    }

    function pollRelay(onReceive?: (alert: Alert) => void): void {
        // The next poll repeats a request that failed.
        receiveNotifications(onReceive).catch(() => undefined);
    }

    function discardToken(): void {
        token = null;
        receivedCount = 0;
    }

    function addListener<Name extends keyof typeof listeners>(name: Name, listener: (typeof listeners)[Name]) {
        listeners[name] = listener;
        return () => void delete listeners[name];
    }

    const gateway: PushGateway = {
        register() {
            token ??= randomUUID();
            return Promise.resolve({platform: Platform.OS === 'android' ? 'android' : 'ios', token});
        },
        unregister: () =>
            network.isOnline()
                ? Promise.resolve(discardToken())
                : Promise.reject(new Error('cannot delete the device token without a network')),
        onTokenChange: (listener) => addListener('onTokenChange', listener),
        onReceive(listener) {
            pollRelay();
            const timer = setInterval(() => pollRelay((alert) => listeners.onReceive?.(alert)), POLL_INTERVAL_MS);
            const removeListener = addListener('onReceive', listener);
            return () => {
                clearInterval(timer);
                removeListener();
            };
        },
        onTap(listener) {
            if (launchTap) {
                listener(launchTap);
                launchTap = null;
            }
            return addListener('onTap', listener);
        },
        requestPermission: () => Promise.resolve(),
        hasPermission: () => Promise.resolve(hasPermission),
        // Plays a user who switches notifications on. The app notices when it returns to the foreground.
        openSettings() {
            hasPermission = true;
            return Promise.resolve();
        },
    };

    return {
        gateway,
        getToken: () => token,

        denyPermission(): void {
            hasPermission = false;
        },

        rotateToken(): void {
            discardToken();
            listeners.onTokenChange?.();
        },

        /** What the notification centre holds, oldest first. */
        async fetchShownNotifications(): Promise<PushNotification[]> {
            await receiveNotifications(listeners.onReceive);
            return [...shownNotifications];
        },

        /** While the app is closed, the tap is kept for its next start. */
        tapNotification({data}: Pick<PushNotification, 'data'>): void {
            if (listeners.onTap) {
                listeners.onTap(data);
            } else {
                launchTap = data;
            }
        },
    };
}
