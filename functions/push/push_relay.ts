import type {Alert, PushRegistration} from '@domain/notification';

/** Passes through Apple or Google, so it holds no message text and no customer details. */
export type PushNotification = {
    registration: PushRegistration;
    title: string;
    message: string;
    sound: 'default';
    data: Alert;
};

/** The server's side of the push gateway. */
export type PushRelay = {
    /** Resolves to the registrations whose tokens the platform no longer accepts. */
    sendNotifications: (notifications: PushNotification[]) => Promise<{deadRegistrations: PushRegistration[]}>;
};
