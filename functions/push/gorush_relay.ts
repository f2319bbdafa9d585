import {logger} from 'firebase-functions/logger';
import {array, object, string} from 'yup';

import {ANDROID_NOTIFICATION_CHANNEL_ID} from '@domain/notification';

import type {PushNotification, PushRelay} from './push_relay';

const DEFAULT_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS = {ios: 1, android: 2};

/** gorush passes on the reason from APNs and the message from FCM as plain text. */
const DEAD_TOKEN_ERROR =
    /unregistered|NotRegistered|BadDeviceToken|^ExpiredToken|entity was not found|not a valid FCM registration token/i;

/** `logs` lists the failures, and only when gorush runs with `core.sync: true`. */
const responseSchema = object({
    logs: array(object({notif_id: string(), error: string().default('')}).required()).default([]),
});

type GorushSettings = {url: string; token: string; iosBundleId: string; timeoutMs?: number};

function buildGorushNotification({registration, title, message, sound, data}: PushNotification, iosBundleId: string) {
    // On Android `topic` would name an FCM topic and broadcast the notification.
    const platformFields =
        registration.platform === 'ios'
            ? {topic: iosBundleId, push_type: 'alert', 'thread-id': data.subject_id}
            : {android: {notification: {channel_id: ANDROID_NOTIFICATION_CHANNEL_ID}}};
    return {
        // gorush masks tokens in its logs, so each token needs a notification of its own to be identified.
        notif_id: registration.id,
        tokens: [registration.token],
        platform: GORUSH_PLATFORMS[registration.platform],
        title,
        message,
        priority: 'high',
        sound,
        // expo-notifications reads a notification's data from the key `body`.
        data: {body: data},
        ...platformFields,
    };
}

/** Speaks the HTTP API of gorush, which by default accepts at most 100 notifications in one call. */
export function createGorushRelay(settings: GorushSettings): PushRelay {
    const {url, token, iosBundleId, timeoutMs = DEFAULT_TIMEOUT_MS} = settings;
    return {
        async sendNotifications(notifications) {
            const response = await fetch(`${url.replace(/\/+$/, '')}/api/push`, {
                method: 'POST',
                headers: {Authorization: `Bearer ${token}`, 'Content-Type': 'application/json'},
                body: JSON.stringify({
                    notifications: notifications.map((item) => buildGorushNotification(item, iosBundleId)),
                }),
                signal: AbortSignal.timeout(timeoutMs),
            });
            if (!response.ok) {
                throw new Error(`push relay responded with status (${response.status})`);
            }

            const {logs: failures} = responseSchema.cast(await response.json());
            const deadIds = failures.filter(({error}) => DEAD_TOKEN_ERROR.test(error)).map(({notif_id: id}) => id);
            if (failures.length > deadIds.length) {
                // The error text can quote a device token; the relay's own log has it.
                logger.warn('Push relay could not deliver', {failure_count: failures.length - deadIds.length});
            }
            const registrations = notifications.map(({registration}) => registration);
            return {deadRegistrations: registrations.filter(({id}) => deadIds.includes(id))};
        },
    };
}
