import type {LoadPhoneLine} from '@services/phone_line';

/** Evaluates JsSIP and the native audio modules on first use, which keeps them out of the app's start-up. */
export const loadPhoneLine: LoadPhoneLine = async (getCredentials, getCallNotification) => {
    const [{createSipPhoneLine}, {createNativeCallAudio}] = await Promise.all([
        import('./sip_phone_line'),
        import('./native_call_audio'),
    ]);
    return createSipPhoneLine(getCredentials, createNativeCallAudio(getCallNotification));
};
