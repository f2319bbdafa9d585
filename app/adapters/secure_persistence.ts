import {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync} from 'expo-secure-store';
import {getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage} from 'firebase/auth';

declare module 'firebase/auth' {
    // The React Native build exports this function, but the package's default typings omit it.
    export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

const OPTIONS = {keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

/** SecureStore keys allow only letters, digits, `.`, `-` and `_`; Firebase's keys contain colons. */
function encodeKey(key: string): string {
    return key.replace(/[^\w-]/g, (character) => `.${character.charCodeAt(0).toString(16)}.`);
}

/** Keeps each signed-in user, with the refresh token, in the keychain or keystore. */
export const securePersistence: Persistence = getReactNativePersistence({
    getItem: (key) => getItemAsync(encodeKey(key), OPTIONS),
    setItem: (key, value) => setItemAsync(encodeKey(key), value, OPTIONS),
    removeItem: (key) => deleteItemAsync(encodeKey(key), OPTIONS),
});
