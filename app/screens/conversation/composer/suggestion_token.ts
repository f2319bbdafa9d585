import type {Trigger} from '@components/composer/trigger_key';

/** The word before the cursor, when it begins with a trigger. `start` is the index of the trigger. */
type SuggestionToken = {trigger: Trigger; query: string; start: number; end: number};

export type TextEdit = {text: string; cursorIndex: number};

// A trigger counts only at the start of a word, which excludes dates, links and email addresses.
// Some Arabic keyboards put a direction mark before punctuation.
const TOKEN_PATTERN = /(?:^|[\s\u200e\u200f])([/@])([^\s/@]*)$/;

export function findSuggestionToken(text: string, cursorIndex: number): SuggestionToken | null {
    const [, trigger, query = ''] = TOKEN_PATTERN.exec(text.slice(0, cursorIndex)) ?? [];
    if (trigger !== '/' && trigger !== '@') {
        return null;
    }
    return {trigger, query, start: cursorIndex - query.length - 1, end: cursorIndex};
}

export function insertTrigger(text: string, cursorIndex: number, trigger: Trigger): TextEdit {
    const precedingText = text.slice(0, cursorIndex);
    const head = precedingText + (/\S$/.test(precedingText) ? ' ' : '') + trigger;
    return {text: head + text.slice(cursorIndex), cursorIndex: head.length};
}

export function removeToken(text: string, {start, end}: SuggestionToken): TextEdit {
    return {text: text.slice(0, start) + text.slice(end), cursorIndex: start};
}

/** Leaves the cursor after one space, ready for the next word. */
export function replaceToken(text: string, {start, end}: SuggestionToken, replacement: string): TextEdit {
    const head = `${text.slice(0, start)}${replacement} `;
    return {text: head + text.slice(end).replace(/^ /, ''), cursorIndex: head.length};
}
