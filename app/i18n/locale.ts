import {I18n} from 'i18n-js';
import {ar as selectArabicPluralForm} from 'make-plural';

import {LANGUAGES, type Language} from '@domain/agent';
import {DomainError, getErrorCode} from '@domain/errors';
import type {TextDirection} from '@domain/text_direction';
import {isolateText} from '@utils/isolate_text';

import {CATALOGS, type MessageKey} from './catalogs';
import type {MessageCatalog} from './message_catalog';

export type Locale = {
    language: Language;
    direction: TextDirection;
    /** `params.count` selects the plural form. A string parameter keeps its own direction. */
    translate: (key: MessageKey, params?: Record<string, string | number>) => string;
    describeError: (error: unknown) => string;
};

function mapValues<Value, Result>(record: Record<string, Value>, mapValue: (value: Value) => Result) {
    return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

function selectTranslations(language: Language) {
    return mapValues<MessageCatalog, object>(CATALOGS, (catalog) => mapValues(catalog, (entry) => entry[language]));
}

const i18n = new I18n(Object.fromEntries(LANGUAGES.map((language) => [language, selectTranslations(language)])), {
    placeholder: /%\{(\w+)\}/gm,
});
i18n.pluralization.register('ar', (_i18n, count) => [selectArabicPluralForm(count)]);

function createLocale(language: Language, direction: TextDirection): Locale {
    const translate: Locale['translate'] = (key, params = {}) => {
        const isolatedParams = mapValues(params, (value) =>
            typeof value === 'string' ? isolateText(value, direction) : value,
        );
        return i18n.t(key, {...isolatedParams, locale: language});
    };
    const describeError = (error: unknown) =>
        translate(`errors.${getErrorCode(error)}`, error instanceof DomainError ? error.params : {});
    return {language, direction, translate, describeError};
}

export const LOCALES: Record<Language, Locale> = {en: createLocale('en', 'ltr'), ar: createLocale('ar', 'rtl')};
