import type {CountryCode} from 'libphonenumber-js/min';
import {array, object, string, type ObjectSchema} from 'yup';

import type {ContactFields} from './contact';
import {MAX_CONTACT_FIELD_CHARACTERS, MAX_LABELS_PER_DOCUMENT} from './limits';
import {normalizePhoneNumber} from './phone_number';
import {normalizeTypedText, removeInvisibleMarks} from './typed_text';

/** The schema's error messages, which the app translates. */
export const CONTACT_FIELD_ERRORS = {
    name_required: 'name_required',
    too_long: 'too_long',
    invalid_phone_number: 'invalid_phone_number',
    invalid_email: 'invalid_email',
    too_many_labels: 'too_many_labels',
} as const;

export type ContactFieldError = keyof typeof CONTACT_FIELD_ERRORS;

// yup's own email check accepts a host with no dot, such as "noura@gmail".
const EMAIL_PATTERN = /^[^\s@,;:<>]+@([^\s@,;:<>.]+\.)+[^\s@,;:<>.]{2,}$/;

export function normalizeLine(text: string): string {
    return removeInvisibleMarks(text).replace(/\s+/g, ' ').trim();
}

function normalizeEmail(text: string): string {
    return normalizeTypedText(text)
        .toLowerCase()
        .replace(/^mailto:/, '');
}

/** Casts blank text to null. */
function createTextSchema(normalizeText: (text: string) => string) {
    return string()
        .transform((value: unknown) => (typeof value === 'string' ? normalizeText(value) || null : value))
        .max(MAX_CONTACT_FIELD_CHARACTERS, CONTACT_FIELD_ERRORS.too_long)
        .nullable()
        .default(null);
}

/** Validates the fields as typed, and casts them to their stored form. */
export function createContactSchema(defaultRegion: CountryCode): ObjectSchema<ContactFields> {
    return object({
        name: createTextSchema(normalizeLine).required(CONTACT_FIELD_ERRORS.name_required),
        phone: createTextSchema((text) => normalizePhoneNumber(text, defaultRegion) ?? normalizeLine(text)).test(
            'phone_number',
            CONTACT_FIELD_ERRORS.invalid_phone_number,
            (phone) => phone === null || normalizePhoneNumber(phone, defaultRegion) !== null,
        ),
        email: createTextSchema(normalizeEmail).matches(EMAIL_PATTERN, CONTACT_FIELD_ERRORS.invalid_email),
        company: createTextSchema(normalizeLine),
        location: createTextSchema(normalizeLine),
        label_ids: array(string().required())
            .transform((ids: unknown) => (Array.isArray(ids) ? [...new Set<unknown>(ids)] : ids))
            .max(MAX_LABELS_PER_DOCUMENT, CONTACT_FIELD_ERRORS.too_many_labels)
            .default([]),
    });
}
