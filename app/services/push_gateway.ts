import type {Alert, PushRegistration} from '@domain/notification';

export type DeviceToken = Pick<PushRegistration, 'platform' | 'token'>;

/** Returns the function that removes `listener`. */
type Subscribe<Event> = (listener: (event: Event) => void) => () => void;

export type PushGateway = {
    /** Needs no permission. Android shows `channelName` in the system's notification settings. */
    register: (channelName: string) => Promise<DeviceToken>;
    /** Invalidates the device's token for every account. On Android it rejects without a network. */
    unregister: () => Promise<void>;
    onTokenChange: Subscribe<void>;
    /** A push that arrives in the foreground. The system shows no banner for it while there is a listener. */
    onReceive: Subscribe<Alert>;
    /** Also reports, once, the tap that started the app. */
    onTap: Subscribe<Alert>;
    requestPermission: () => Promise<void>;
    hasPermission: () => Promise<boolean>;
    openSettings: () => Promise<void>;
};
