import {parsePhoneNumberFromString, type PhoneNumber} from 'libphonenumber-js/min';

import {MAX_SEARCH_CHARACTERS} from './limits';
import {parseUnprefixedNumber} from './phone_number';
import {convertToLatinDigits} from './typed_text';

/** `callingCode` is set when the term is part of an international phone number. */
export type SearchTerm = {value: string; callingCode: string | null};

/** UTF-16 offsets into the original text; `end` is exclusive. */
export type TextRange = {start: number; end: number};

export type TextTerm = SearchTerm & TextRange;

// A word may hold combining marks, soft hyphens and joiners. A number is a word of its own, as in "iPhone15".
const WORD = /\p{L}[\p{L}\p{M}\u00ad\u200c\u200d]*|\d+/gu;
const DIGIT_GROUP = /\d+/g;
const NUMBER_SEQUENCE = /(?:\+[ (]?)?\d+(?:[ \u00a0\u202f().\u2010-\u2015\u200e\u200f\u202a-\u202e-]{1,3}\d+)*/g;
const IGNORED_CHARACTERS = /[\p{M}\u0640\u00ad\u200c\u200d]/gu;
const INTERNATIONAL_PREFIX = /^(\+|00)/;

const ARABIC_ARTICLE = /^ال(?=..)/;
// The article after an attached conjunction or preposition: والكنبة, بالكنبة, للكنبة.
const ARABIC_ARTICLE_WITH_PARTICLE = /^(?:[وفبك]{1,2}ال|[وف]?لل)(?=...)/;

/** Letters that Unicode decomposition does not reduce to their base letter. */
const BASE_LETTERS: Record<string, string> = {
    ٱ: 'ا',
    ى: 'ي',
    ی: 'ي',
    ة: 'ه',
    ک: 'ك',
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ς: 'σ',
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

const MIN_PHONE_DIGITS = 7;
/** E.164's 15 digits after the "00" prefix. */
const MAX_PHONE_DIGITS = 17;

/** Removes the differences of case, diacritics, tatweel, letter variants and digit script. */
export function normalizeSearchText(text: string): string {
    return convertToLatinDigits(text)
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_CHARACTERS, '')
        .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter] ?? letter);
}

function findRanges(text: string, pattern: RegExp): (TextRange & {value: string})[] {
    return Array.from(text.matchAll(pattern), ({0: value, index}) => ({
        value,
        start: index,
        end: index + value.length,
    }));
}

/** Truncates a word to the length of the longest query, which bounds the number of its variants. */
function findWords(text: string): TextTerm[] {
    return findRanges(text, WORD)
        .map((word) => ({
            ...word,
            value: normalizeSearchText(word.value).slice(0, MAX_SEARCH_CHARACTERS),
            callingCode: null,
        }))
        .filter((word) => word.value !== '');
}

/** Returns `word`, then `word` without each article in turn: الالعاب, العاب, عاب. */
function getArticleVariants(word: string): string[] {
    const stem = word.replace(ARABIC_ARTICLE, '');
    return stem === word ? [word] : [word, ...getArticleVariants(stem)];
}

function getWordVariants(word: string): string[] {
    const withoutParticle = word.replace(ARABIC_ARTICLE_WITH_PARTICLE, 'ال');
    return withoutParticle === word ? getArticleVariants(word) : [word, ...getArticleVariants(withoutParticle)];
}

function removeNonDigits(text: string): string {
    return text.replace(/\D/g, '');
}

function parseInternationalNumber(sequence: string): PhoneNumber | undefined {
    const digits = removeNonDigits(sequence);
    return INTERNATIONAL_PREFIX.test(sequence)
        ? parsePhoneNumberFromString(`+${digits.slice(0, MAX_PHONE_DIGITS).replace(/^00/, '')}`)
        : parseUnprefixedNumber(digits);
}

/** Joins the digit groups from each group onwards, because a phone number can directly follow another number. */
function joinDigitGroups(sequence: string): (TextRange & {value: string})[] {
    const groups = findRanges(sequence, DIGIT_GROUP);
    return groups.map((group, groupIndex) =>
        groups
            .slice(groupIndex + 1, groupIndex + MAX_PHONE_DIGITS)
            .reduce((joined, next) => ({...joined, value: joined.value + next.value, end: next.end}), group),
    );
}

/** Returns the ways to type the number in `sequence`, with offsets relative to `sequence`. */
function getNumberTerms(sequence: string): TextTerm[] {
    const terms = joinDigitGroups(sequence);
    const withoutTrunkPrefix = terms
        .filter(({value}) => value.length >= MIN_PHONE_DIGITS && /^0[1-9]/.test(value))
        .map((term) => ({...term, value: term.value.slice(1)}));
    const phoneNumber = parseInternationalNumber(sequence);
    if (!phoneNumber) {
        return [...terms, ...withoutTrunkPrefix].map((term) => ({...term, callingCode: null}));
    }
    const {countryCallingCode: callingCode, nationalNumber} = phoneNumber;
    const dialledForms = ['', '0', callingCode, `00${callingCode}`].map((prefix) => ({
        value: prefix + nationalNumber,
        start: 0,
        end: sequence.length,
    }));
    return [...dialledForms, ...terms].map((term) => ({...term, callingCode}));
}

/** Returns every form of every word and number in `text` that a query term may be a prefix of. Words come first. */
export function getTextTerms(text: string): TextTerm[] {
    // The conversion keeps every offset.
    const latinText = convertToLatinDigits(text);
    const wordTerms = findWords(latinText).flatMap((word) =>
        getWordVariants(word.value).map((value) => ({...word, value})),
    );
    const numberTerms = findRanges(latinText, NUMBER_SEQUENCE).flatMap(({value, start}) =>
        getNumberTerms(value).map((term) => ({...term, start: start + term.start, end: start + term.end})),
    );
    return [...wordTerms, ...numberTerms];
}

function getQueryWordTerms(query: string): SearchTerm[] {
    return findWords(query).map(({value}) => ({value: getArticleVariants(value).pop() ?? value, callingCode: null}));
}

function getQueryNumberTerm(sequence: string): SearchTerm {
    const phoneNumber = parseInternationalNumber(sequence);
    return phoneNumber?.isPossible()
        ? {value: phoneNumber.nationalNumber, callingCode: phoneNumber.countryCallingCode}
        : {value: removeNonDigits(sequence), callingCode: null};
}

/**
 * Returns the interpretations of `query`, each a non-empty list of required terms. There are two only when digit
 * groups, as in "5000 1234", can be either one phone number or separate numbers.
 */
export function parseSearchQuery(query: string): SearchTerm[][] {
    const latinQuery = convertToLatinDigits(query);
    const sequences = findRanges(latinQuery, NUMBER_SEQUENCE).map(({value}) => value);
    const joinedTerms = [
        ...getQueryWordTerms(latinQuery.replace(NUMBER_SEQUENCE, ' ')),
        ...sequences.map(getQueryNumberTerm),
    ];
    if (joinedTerms.length === 0) {
        return [];
    }
    const isAmbiguous = sequences.some((sequence) => /^[1-9]\d*\D/.test(sequence));
    return isAmbiguous ? [joinedTerms, getQueryWordTerms(latinQuery)] : [joinedTerms];
}
