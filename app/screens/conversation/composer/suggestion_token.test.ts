import {findSuggestionToken, insertTrigger, removeToken, replaceToken} from './suggestion_token';

/** `|` marks the cursor. */
function parseMarkedText(markedText) {
    return [markedText.replace('|', ''), markedText.indexOf('|')];
}

function markCursor({text, cursorIndex}) {
    return `${text.slice(0, cursorIndex)}|${text.slice(cursorIndex)}`;
}

describe('findSuggestionToken', () => {
    it.each([
        ['/|', '/', ''],
        ['أهلاً /sh|', '/', 'sh'],
        ['Hello\n/re|', '/', 're'],
        ['\u200f/شك|', '/', 'شك'],
        ['Hi /re| and thanks', '/', 're'],
        ['Ask @om|', '@', 'om'],
    ])('finds the token in %j', (markedText, trigger, query) => {
        expect(findSuggestionToken(...parseMarkedText(markedText))).toMatchObject({trigger, query});
    });

    it.each(['12/05|', 'https://a.example/b|', 'and/or|', '/usr/bin|', 'noura@salem|', '/re |', 'Hi| /re', '|'])(
        'finds no token in %j',
        (markedText) => {
            expect(findSuggestionToken(...parseMarkedText(markedText))).toBeNull();
        },
    );
});

describe('insertTrigger', () => {
    it.each([
        ['|', '/|'],
        ['Hello|', 'Hello /|'],
        ['Hello |there', 'Hello /|there'],
    ])('turns %j into %j', (markedText, expectedText) => {
        expect(markCursor(insertTrigger(...parseMarkedText(markedText), '/'))).toBe(expectedText);
    });
});

describe('replaceToken', () => {
    it.each([
        ['/re|', 'Sorry. |'],
        ['أهلاً /re|', 'أهلاً Sorry. |'],
        ['Hi /re| Bye', 'Hi Sorry. |Bye'],
        ['Hi /|Bye', 'Hi Sorry. |Bye'],
    ])('turns %j into %j', (markedText, expectedText) => {
        const [text, cursorIndex] = parseMarkedText(markedText);

        expect(markCursor(replaceToken(text, findSuggestionToken(text, cursorIndex), 'Sorry.'))).toBe(expectedText);
    });
});

describe('removeToken', () => {
    it('keeps the text around the token', () => {
        const [text, cursorIndex] = parseMarkedText('Hi /re|there');

        expect(markCursor(removeToken(text, findSuggestionToken(text, cursorIndex)))).toBe('Hi |there');
    });
});
