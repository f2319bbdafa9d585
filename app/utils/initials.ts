import {getTextDirection} from '@domain/text_direction';

const LATIN_ARTICLE = /^[ae]l-/i;

/** Two initials, but one for an Arabic name, where adjacent letters would join into a word. Empty with no letter. */
export function getInitials(name: string): string {
    const initials = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word.replace(LATIN_ARTICLE, ''))?.[0] ?? []);
    const [firstInitial = '', ...laterInitials] = initials;
    if (getTextDirection(name) === 'rtl') {
        return firstInitial;
    }
    return `${firstInitial}${laterInitials.at(-1) ?? ''}`.toUpperCase();
}
