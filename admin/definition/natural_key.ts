import {normalizeTypedText} from '@domain/typed_text';

/** Names, titles, shortcodes and emails are compared by this key, so case, spacing and digit script do not matter. */
export function getNaturalKey(text: string): string {
    return normalizeTypedText(text).normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
}
