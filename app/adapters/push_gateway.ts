import {
    addNotificationReceivedListener,
    addNotificationResponseReceivedListener,
    addPushTokenListener,
    AndroidImportance,
    clearLastNotificationResponse,
    getDevicePushTokenAsync,
    getLastNotificationResponse,
    getPermissionsAsync,
    PermissionStatus,
    requestPermissionsAsync,
    setNotificationChannelAsync,
    setNotificationHandler,
    unregisterForNotificationsAsync,
    type Notification,
    type NotificationResponse,
} from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import {number, object, string} from 'yup';

import {ALERT_KINDS, ANDROID_NOTIFICATION_CHANNEL_ID, type Alert} from '@domain/notification';
import type {PushGateway} from '@services/push_gateway';

const alertSchema = object({
    id: string().required(),
    workspace_id: string().required(),
    agent_id: string().required(),
    kind: string().oneOf(ALERT_KINDS).required(),
    subject_id: string().required(),
    created_at: number().required(),
}).required();

/** Null for a notification that holds no alert, or an alert of a kind that this version does not know. */
function parseAlert({request}: Notification): Alert | null {
    const data: unknown = request.content.data;
    return alertSchema.isValidSync(data, {strict: true}) ? data : null;
}

function setForegroundBehavior({shouldShowBanner}: {shouldShowBanner: boolean}): void {
    setNotificationHandler({
        handleNotification: (notification) =>
            Promise.resolve({
                shouldShowBanner,
                shouldShowList: shouldShowBanner,
                shouldPlaySound: shouldShowBanner || parseAlert(notification)?.kind === 'assigned',
                shouldSetBadge: false,
            }),
    });
}

/** Uses the raw APNs or FCM token only: an Expo push token would send the device's token to Expo's service. */
export function createPushGateway(): PushGateway {
    setForegroundBehavior({shouldShowBanner: true});

    return {
        async register(channelName) {
            if (Platform.OS === 'android') {
                // With no `sound` the channel gets the default one; a string would name a bundled file.
                await setNotificationChannelAsync(ANDROID_NOTIFICATION_CHANNEL_ID, {
                    name: channelName,
                    importance: AndroidImportance.HIGH,
                    enableVibrate: true,
                });
            }
            const deviceToken = await getDevicePushTokenAsync();
            return {platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(deviceToken.data)};
        },

        unregister: unregisterForNotificationsAsync,

        onTokenChange(listener) {
            // The native modules emit this event on every getDevicePushTokenAsync call, changed or not.
            let previousToken: unknown;
            const subscription = addPushTokenListener((deviceToken) => {
                if (deviceToken.data !== previousToken) {
                    previousToken = deviceToken.data;
                    listener();
                }
            });
            return () => subscription.remove();
        },

        onReceive(listener) {
            setForegroundBehavior({shouldShowBanner: false});
            const subscription = addNotificationReceivedListener((notification) => {
                const alert = parseAlert(notification);
                if (alert) {
                    listener(alert);
                }
            });
            return () => {
                subscription.remove();
                setForegroundBehavior({shouldShowBanner: true});
            };
        },

        onTap(listener) {
            function handleResponse(response: NotificationResponse | null): void {
                const alert = response && parseAlert(response.notification);
                if (alert) {
                    // Otherwise the next subscriber would get the same tap again.
                    clearLastNotificationResponse();
                    listener(alert);
                }
            }
            const subscription = addNotificationResponseReceivedListener(handleResponse);
            handleResponse(getLastNotificationResponse());
            return () => subscription.remove();
        },

        async requestPermission() {
            await requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}});
        },

        // On Android `granted` stays true when notifications are switched off for the app; `status` does not.
        hasPermission: async () => (await getPermissionsAsync()).status === PermissionStatus.GRANTED,

        openSettings: () => Linking.openSettings(),
    };
}
