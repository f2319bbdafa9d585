export type TextDirection = 'ltr' | 'rtl';

// Unicode classes the information emoji (U+2139) as a letter.
const LETTER = /(?!\u2139)\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns the direction of the first letter in `text`, or null if it has no letter. */
export function getTextDirection(text: string): TextDirection | null {
    const firstLetter = LETTER.exec(text)?.[0];
    if (firstLetter === undefined) {
        return null;
    }
    return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
