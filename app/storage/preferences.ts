import {getLocales} from 'expo-localization';
import {object, string} from 'yup';
import {createStore, useStore} from 'zustand';

import {LANGUAGES, type Language} from '@domain/agent';
import {createRequiredContext} from '@utils/required_context';

import {defineFormat, type DeviceStorage} from './device_storage';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

type Preferences = {language: Language; appearance: (typeof APPEARANCES)[number]};

type PreferencesState = Preferences & {
    /** Applies at once. Rejects if the choice cannot be stored. */
    updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
};

const STORAGE_NAME = 'preferences';

const FORMAT = defineFormat<Preferences>(
    object({language: string().oneOf(LANGUAGES).required(), appearance: string().oneOf(APPEARANCES).required()}),
);

function getDeviceLanguage(): Language {
    const supportedLanguages = getLocales().flatMap(({languageCode}) =>
        LANGUAGES.filter((language) => language === languageCode),
    );
    return supportedLanguages[0] ?? 'en';
}

export async function loadPreferences(storage: DeviceStorage, onError: (error: unknown) => void) {
    const stored = await storage.readValue(STORAGE_NAME, FORMAT).catch(onError);
    return createStore<PreferencesState>((set, get) => ({
        ...(stored ?? {language: getDeviceLanguage(), appearance: 'system'}),
        updatePreferences: (changes) => {
            set(changes);
            const {language, appearance} = get();
            return storage.writeValue(STORAGE_NAME, FORMAT, {language, appearance});
        },
    }));
}

type PreferencesStore = Awaited<ReturnType<typeof loadPreferences>>;

const [PreferencesContext, usePreferencesStore] = createRequiredContext<PreferencesStore>('PreferencesContext');

export {PreferencesContext};

/** The device's language and appearance, shared by all accounts. */
export function usePreferences(): PreferencesState {
    return useStore(usePreferencesStore());
}
