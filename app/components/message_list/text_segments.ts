import {findPhoneNumbersInText, type CountryCode} from 'libphonenumber-js/min';
import {find as findLinks} from 'linkifyjs';

import {findMentions} from '@domain/mention_text';
import {getFirstName} from '@domain/person_name';
import {getTextDirection, type TextDirection} from '@domain/text_direction';
import {convertToLatinDigits} from '@domain/typed_text';

/** `target` is a URL, or a phone number in E.164. */
export type TextLink = {type: 'url' | 'phone'; target: string};

export type TextSegment = {text: string} & ({type: 'text' | 'mention'} | TextLink);

type Match = {start: number; segment: TextSegment};

const ALLOWED_URL = /^(https?:\/\/|mailto:)/i;
const TELEPHONE_SCHEME = /tel:$/i;
/** Most messages have too few digits for a phone number, and skip the slower search. */
const DIGIT_RUN = /\d(?:[\s().-]{0,2}\d){6}/;

function findUrlMatches(text: string): Match[] {
    return findLinks(text, {defaultProtocol: 'https'})
        .filter(({href}) => ALLOWED_URL.test(href))
        .map(({start, value, href}) => ({start, segment: {type: 'url', text: value, target: href}}));
}

function findPhoneMatches(text: string, defaultRegion: CountryCode): Match[] {
    // Groups of Arabic-Indic digits run right to left even inside an isolate, so the segment holds Latin digits.
    const latinText = convertToLatinDigits(text);
    if (!DIGIT_RUN.test(latinText)) {
        return [];
    }
    return findPhoneNumbersInText(latinText, defaultRegion).map(({startsAt, endsAt, number}) => {
        const start = startsAt - (TELEPHONE_SCHEME.exec(latinText.slice(0, startsAt))?.[0].length ?? 0);
        return {start, segment: {type: 'phone', text: latinText.slice(start, endsAt), target: number.number}};
    });
}

function findMentionMatches(text: string, mentionedNames: string[]): Match[] {
    const names = mentionedNames.flatMap((name) => [name, getFirstName(name)]);
    return findMentions(text, names).map(({name, start}) => ({start, segment: {type: 'mention', text: `@${name}`}}));
}

/** Splits `text` into plain text, mentions, links and phone numbers. Of two that overlap, the earlier wins. */
export function splitTextSegments(text: string, mentionedNames: string[], defaultRegion: CountryCode): TextSegment[] {
    const matches = [
        ...findUrlMatches(text),
        ...findMentionMatches(text, mentionedNames),
        ...findPhoneMatches(text, defaultRegion),
    ].sort((first, second) => first.start - second.start);

    const segments: TextSegment[] = [];
    let offset = 0;
    for (const {start, segment} of matches) {
        if (start >= offset) {
            segments.push({type: 'text', text: text.slice(offset, start)}, segment);
            offset = start + segment.text.length;
        }
    }
    segments.push({type: 'text', text: text.slice(offset)});
    return segments.filter((segment) => segment.text !== '');
}

/** The direction of the author's own words: a leading mention or link does not decide it. */
export function getSegmentsDirection(segments: TextSegment[]): TextDirection {
    const joinTexts = (selectedSegments: TextSegment[]) => selectedSegments.map(({text}) => text).join('');
    const plainText = joinTexts(segments.filter(({type}) => type === 'text'));
    return getTextDirection(plainText) ?? getTextDirection(joinTexts(segments)) ?? 'ltr';
}
