import {getTextDirection, type TextDirection} from '@domain/text_direction';

const ISOLATE_STARTS: Record<TextDirection, string> = {ltr: '\u2066', rtl: '\u2067'};
const ISOLATE_END = '\u2069';

/** Keeps `text` in its own direction inside a sentence. Text with no letter, such as a phone number, is left-to-right. */
export function isolateText(text: string, sentenceDirection: TextDirection): string {
    const direction = getTextDirection(text) ?? 'ltr';
    return direction === sentenceDirection ? text : `${ISOLATE_STARTS[direction]}${text}${ISOLATE_END}`;
}
