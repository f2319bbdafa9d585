import {parsePhoneNumberFromString, type CountryCode, type PhoneNumber} from 'libphonenumber-js/min';

import {normalizeTypedText} from './typed_text';

const LINK_PREFIX = /^(tel:|(https?:\/\/)?wa\.me\/)/i;

/** A shorter number is more likely to be a national one. */
const MIN_UNPREFIXED_DIGITS = 11;

/** Parses an international number that has no plus sign, as spreadsheets and WhatsApp links hold it. */
export function parseUnprefixedNumber(text: string): PhoneNumber | undefined {
    const phoneNumber = parsePhoneNumberFromString(`+${text}`, {extract: false});
    return phoneNumber?.isValid() && phoneNumber.number.slice(1).length >= MIN_UNPREFIXED_DIGITS
        ? phoneNumber
        : undefined;
}

/** Returns `input` in E.164, or null if it is not a phone number. */
export function normalizePhoneNumber(input: string, defaultRegion: CountryCode): string | null {
    const text = normalizeTypedText(input)
        .replace(LINK_PREFIX, '')
        .replace(/[\s()]/g, '')
        // In a right-to-left field, people type the plus sign last so that it shows on the left.
        .replace(/^([^+]+)\+$/, '+$1')
        .replace(/^\+?00/, '+');
    const phoneNumber = parsePhoneNumberFromString(text, {defaultCountry: defaultRegion, extract: false});
    if (phoneNumber?.isPossible()) {
        return phoneNumber.number;
    }
    return parseUnprefixedNumber(text)?.number ?? null;
}

/** Groups the digits of an E.164 number. Returns any other text, such as an extension, unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
    return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}
