const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Replaces Arabic-Indic and Persian digits with Latin digits. */
export function convertToLatinDigits(text: string): string {
    // Both blocks start at a multiple of 16, so the low four bits are the digit's value.
    return text.replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Removes the direction marks and zero-width spaces that copied text carries. */
export function removeInvisibleMarks(text: string): string {
    return text.replace(INVISIBLE_MARKS, '');
}

/** Normalizes a typed or pasted identifier: Latin digits, no direction marks, no surrounding spaces. */
export function normalizeTypedText(text: string): string {
    return removeInvisibleMarks(convertToLatinDigits(text)).trim();
}
