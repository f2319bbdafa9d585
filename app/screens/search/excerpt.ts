import {findMatchRanges} from '@domain/search_text';

/** Short enough that the match stays within a row's two lines on a small phone. */
const MAX_LEADING_CHARACTERS = 28;
const MAX_TRAILING_CHARACTERS = 160;

/** Returns the part of `body` around the first match of `query`, on one line and starting at a whole word. */
export function getExcerpt(body: string, query: string): string {
    const text = body.replace(/\s+/g, ' ').trim();
    const {start: matchStart, end: matchEnd} = findMatchRanges(text, query)[0] ?? {start: 0, end: 0};
    const excerptEnd = matchEnd + MAX_TRAILING_CHARACTERS;
    if (matchStart <= MAX_LEADING_CHARACTERS) {
        return text.slice(0, excerptEnd);
    }
    const spaceIndex = text.indexOf(' ', matchStart - MAX_LEADING_CHARACTERS);
    const excerptStart = spaceIndex >= 0 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart;
    return `…${text.slice(excerptStart, excerptEnd)}`;
}
