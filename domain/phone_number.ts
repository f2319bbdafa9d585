import {parsePhoneNumberFromString, type CountryCode} from 'libphonenumber-js/min';

import {normalizeTypedText} from './typed_text';

/** Returns `input` in E.164, or null if it is not a phone number. */
export function normalizePhoneNumber(input: string, defaultRegion: CountryCode): string | null {
    const text = normalizeTypedText(input)
        .replace(/\s+/g, ' ')
        .replace(/^tel:/i, '')
        .replace(/^\((\+|00)/, '$1(')
        .replace(/^00/, '+');
    const phoneNumber = parsePhoneNumberFromString(text, {defaultCountry: defaultRegion, extract: false});
    return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 number. Returns any other text, such as an extension, unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
    return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}
