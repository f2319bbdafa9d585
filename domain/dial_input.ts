import {AsYouType, type CountryCode} from 'libphonenumber-js/min';

import {normalizePhoneNumber} from './phone_number';
import {normalizeTypedText} from './typed_text';

const MAX_DIAL_CHARACTERS = 32;
const MAX_EXTENSION_DIGITS = 6;

function isExtensionOrServiceCode(input: string): boolean {
    return /[*#]/.test(input) || (!input.startsWith('+') && input.length <= MAX_EXTENSION_DIGITS);
}

/** Ignores a `+` that is not first, and any key past the maximum length. */
export function appendDialKey(input: string, key: string): string {
    return input.length >= MAX_DIAL_CHARACTERS || (key === '+' && input !== '') ? input : input + key;
}

/** Returns the longest number in `text` as keypad characters, or null if none fits. */
export function extractDialInput(text: string): string | null {
    const [longestNumber] = (normalizeTypedText(text).match(/\+?[\d*#(](?:[\d*#().\u2010-\u2015-]|[^\S\n])*/g) ?? [])
        .map((candidate) => candidate.replace(/\(0\)|[^\d*#+]/g, ''))
        .sort((first, second) => second.length - first.length);
    return longestNumber && /\d/.test(longestNumber) && longestNumber.length <= MAX_DIAL_CHARACTERS
        ? longestNumber
        : null;
}

export function formatDialInput(input: string, defaultRegion: CountryCode): string {
    return isExtensionOrServiceCode(input) ? input : new AsYouType(defaultRegion).input(input);
}

/** Returns a full number in E.164, and any other input unchanged for the PBX to interpret. */
export function normalizeDialInput(input: string, defaultRegion: CountryCode): string {
    return isExtensionOrServiceCode(input) ? input : (normalizePhoneNumber(input, defaultRegion) ?? input);
}
