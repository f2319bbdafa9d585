import {createContext, useContext} from 'react';

import {LOCALES, type Locale} from './locale';

export const LocaleContext = createContext(LOCALES.en);

export function useLocale(): Locale {
    return useContext(LocaleContext);
}
