import {normalizeLine} from '@domain/contact_schema';
import {MAX_CONTACT_FIELD_CHARACTERS} from '@domain/limits';
import {formatPhoneNumber} from '@domain/phone_number';

const FALLBACK_DIGIT_COUNT = 6;
const NUMBERED_NAME_PATTERN = new RegExp(`^#\\d{${FALLBACK_DIGIT_COUNT}}$`);

/** Returns the name that a channel reports in its stored form, or null if it is blank. */
export function normalizeProfileName(name: string | null): string | null {
    const truncatedName = normalizeLine(name ?? '').slice(0, MAX_CONTACT_FIELD_CHARACTERS);
    return truncatedName.replace(/\p{Surrogate}$/u, '') || null;
}

/** A fallback holds no word, so it reads the same in every language. */
export function buildFallbackName(contactId: string, phone: string | null): string {
    return phone ? formatPhoneNumber(phone) : `#${contactId.replace(/\D/g, '').slice(0, FALLBACK_DIGIT_COUNT)}`;
}

export function isFallbackName(name: string, phone: string | null): boolean {
    return NUMBERED_NAME_PATTERN.test(name) || (phone !== null && name === formatPhoneNumber(phone));
}
