import {
    getTextTerms,
    normalizeSearchText,
    parseSearchQuery,
    type SearchTerm,
    type TextRange,
    type TextTerm,
} from './search_terms';

/** Longer words share the token of their first characters; `matchesSearchQuery` tells them apart. */
const MAX_TOKEN_LENGTH = 12;

/** A token costs at most two of the 40,000 index entries that Firestore allows a document. */
export const MAX_TOKENS_PER_TEXT = 10_000;

function matchesTerm(textTerm: SearchTerm, {value, callingCode}: SearchTerm): boolean {
    const isOtherCountry =
        callingCode !== null && textTerm.callingCode !== null && callingCode !== textTerm.callingCode;
    return !isOtherCountry && textTerm.value.startsWith(value);
}

/** Every word of `query` is a prefix of a word of `text`. A query with no letter or digit matches nothing. */
export function matchesSearchQuery(text: string, query: string): boolean {
    const textTerms = getTextTerms(text);
    return parseSearchQuery(query).some((queryTerms) =>
        queryTerms.every((queryTerm) => textTerms.some((textTerm) => matchesTerm(textTerm, queryTerm))),
    );
}

/** Omits a joined number when one of its own digit groups matches, so that "2" does not highlight "2 500 riyals". */
function findMatchingTerms(textTerms: TextTerm[], queryTerm: SearchTerm): TextTerm[] {
    const firstMatchByStart = new Map<number, TextTerm>();
    for (const textTerm of textTerms) {
        if (matchesTerm(textTerm, queryTerm) && !firstMatchByStart.has(textTerm.start)) {
            firstMatchByStart.set(textTerm.start, textTerm);
        }
    }
    return [...firstMatchByStart.values()];
}

/**
 * Returns the sorted, disjoint ranges of `text` that any word of `query` matches. A range covers whole words, because
 * styling part of an Arabic word breaks the joining of its letters.
 */
export function findMatchRanges(text: string, query: string): TextRange[] {
    const textTerms = getTextTerms(text);
    const matches = parseSearchQuery(query)
        .flat()
        .flatMap((queryTerm) => findMatchingTerms(textTerms, queryTerm))
        .sort((first, second) => first.start - second.start);
    const ranges: TextRange[] = [];
    for (const {start, end} of matches) {
        const previous = ranges[ranges.length - 1];
        if (previous && start <= previous.end) {
            previous.end = Math.max(previous.end, end);
        } else {
            ranges.push({start, end});
        }
    }
    return ranges;
}

function getPrefixes(value: string): string[] {
    const characters = Array.from(value).slice(0, MAX_TOKEN_LENGTH);
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Returns the tokens under which `text` is indexed. */
export function getIndexTokens(text: string): string[] {
    const tokens = new Set(getTextTerms(text).flatMap(({value}) => getPrefixes(value)));
    return [...tokens].slice(0, MAX_TOKENS_PER_TEXT);
}

/** Returns the longest token of each interpretation of `query`. A text that matches is indexed under one of them. */
export function getQueryTokens(query: string): string[] {
    const tokens = parseSearchQuery(query).map((queryTerms) =>
        queryTerms
            .flatMap(({value}) => getPrefixes(value))
            .reduce((longest, token) => (token.length > longest.length ? token : longest)),
    );
    return [...new Set(tokens)];
}

// Sorts after the letters of every script.
const LETTERLESS_SORT_PREFIX = '\uffe0';

/** Returns a contact's `sort_name`. A name with no letter, such as a phone number, sorts last. */
export function getSortName(name: string): string {
    const sortName = normalizeSearchText(name)
        .replace(/[^\p{L}\d]+/gu, ' ')
        .trim();
    return /\p{L}/u.test(sortName) ? sortName : LETTERLESS_SORT_PREFIX + sortName;
}
