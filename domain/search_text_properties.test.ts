import fc from 'fast-check';

import {findMatchRanges, getIndexTokens, getQueryTokens, matchesSearchQuery} from './search_text';

const PARAMETERS = {seed: 20_270_110, numRuns: 500};

const wordArbitrary = fc.oneof(
    ...['abcÉß', 'الوبأةكم', '0169٠٥'].map((alphabet) =>
        fc.string({unit: fc.constantFrom(...alphabet), minLength: 1, maxLength: 15}),
    ),
);
const wordsArbitrary = fc.array(wordArbitrary, {minLength: 1, maxLength: 6});
const mixedTextArbitrary = fc.string({unit: fc.constantFrom(...'aÉ الوةـَ0569٠+-(', 'ال', '966', '👍'), maxLength: 30});
const anyTextArbitrary = fc.oneof(mixedTextArbitrary, fc.string({unit: 'binary'}));
const textAndSubstringArbitrary = fc
    .tuple(anyTextArbitrary, fc.nat(10), fc.nat(20))
    .map(([text, start, length]) => [text, text.slice(start, start + length)]);

describe('search text properties', () => {
    it('matches any prefix of any word of the text', () => {
        const property = fc.property(
            wordsArbitrary,
            fc.nat(),
            fc.integer({min: 1, max: 15}),
            (words, index, length) => {
                expect(matchesSearchQuery(words.join(' '), words[index % words.length].slice(0, length))).toBe(true);
            },
        );

        fc.assert(property, PARAMETERS);
    });

    it('matches the words of the text in reverse order', () => {
        const property = fc.property(wordsArbitrary, (words) => {
            expect(matchesSearchQuery(words.join(', '), [...words].reverse().join(', '))).toBe(true);
        });

        fc.assert(property, PARAMETERS);
    });

    it('matches nothing when one query word is absent', () => {
        const property = fc.property(wordsArbitrary, (words) => {
            expect(matchesSearchQuery(words.join(' '), `${words.join(' ')} zz`)).toBe(false);
        });

        fc.assert(property, PARAMETERS);
    });

    it('ignores case, diacritics and tatweel in the query', () => {
        const property = fc.property(wordArbitrary, (word) => {
            const query = word.toUpperCase().replace(/[ء-ي]/g, '$&\u064e\u0640');

            expect(matchesSearchQuery(word, query)).toBe(true);
        });

        fc.assert(property, PARAMETERS);
    });

    it('indexes a matching text under a token of the query', () => {
        const property = fc.property(textAndSubstringArbitrary, ([text, query]) => {
            fc.pre(matchesSearchQuery(text, query));

            expect(getQueryTokens(query).some((token) => getIndexTokens(text).includes(token))).toBe(true);
        });

        fc.assert(property, PARAMETERS);
    });

    it('returns sorted, disjoint, non-empty ranges inside a matching text', () => {
        const property = fc.property(textAndSubstringArbitrary, ([text, query]) => {
            fc.pre(matchesSearchQuery(text, query));

            const offsets = findMatchRanges(text, query).flatMap(({start, end}) => [start, end]);

            expect(offsets).toEqual([...new Set(offsets)].sort((first, second) => first - second));
            expect(offsets.at(-1)).toBeLessThanOrEqual(text.length);
        });

        fc.assert(property, PARAMETERS);
    });
});
