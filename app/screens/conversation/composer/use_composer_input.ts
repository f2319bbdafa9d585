import {useEffect, useRef, useState} from 'react';

import type {Trigger} from '@components/composer/trigger_key';
import type {TextInputHandle, TextInputProps} from '@components/text_input';
import type {MessageKind} from '@domain/message';

import {findSuggestionToken, insertTrigger, removeToken, replaceToken, type TextEdit} from './suggestion_token';

type Options = {
    text: string;
    mode: MessageKind;
    quotedMessageId: string | undefined;
    onChangeText: (text: string) => void;
};

/** `isRequested`: the app has moved the cursor, and the input has yet to report it. */
type Cursor = {mode: MessageKind; index: number; isRequested: boolean};

/** Follows the input's cursor, to find the token that is being typed and to edit the text at that position. */
export function useComposerInput({text, mode, quotedMessageId, onChangeText}: Options) {
    const inputRef = useRef<TextInputHandle>(null);
    const [isEditing, setIsEditing] = useState(false);
    const [lastCursor, setLastCursor] = useState<Cursor | null>(null);
    const cursor = lastCursor?.mode === mode ? lastCursor : null;
    const cursorIndex = Math.min(cursor?.index ?? text.length, text.length);

    const typedToken = isEditing ? findSuggestionToken(text, cursorIndex) : null;
    const token = typedToken?.trigger === '@' && mode !== 'note' ? null : typedToken;

    // Quoting a message opens the keyboard; a quote in a restored draft does not.
    const lastQuotedIdRef = useRef(quotedMessageId);
    useEffect(() => {
        if (quotedMessageId !== undefined && quotedMessageId !== lastQuotedIdRef.current) {
            inputRef.current?.focus();
        }
        lastQuotedIdRef.current = quotedMessageId;
    }, [quotedMessageId]);

    function applyEdit(edit: TextEdit): void {
        onChangeText(edit.text);
        setLastCursor({mode, index: edit.cursorIndex, isRequested: true});
        setIsEditing(true);
        inputRef.current?.focus();
    }

    const inputProps: TextInputProps = {
        ref: inputRef,
        value: text,
        // Controlling the selection during typing would make the cursor jump.
        selection: cursor?.isRequested ? {start: cursorIndex, end: cursorIndex} : undefined,
        onSelectionChange: ({nativeEvent}) =>
            setLastCursor({mode, index: nativeEvent.selection.end, isRequested: false}),
        onChangeText: (typedText) => {
            setLastCursor((current) => (current?.isRequested ? null : current));
            setIsEditing(true);
            onChangeText(typedText);
        },
        onFocus: () => setIsEditing(true),
        onBlur: () => setIsEditing(false),
    };

    return {
        inputProps,
        token,

        toggleTrigger: (trigger: Trigger) => {
            const isOpen = token?.trigger === trigger;
            applyEdit(isOpen ? removeToken(text, token) : insertTrigger(text, cursorIndex, trigger));
        },

        insertSuggestion: (replacement: string) => {
            if (token) {
                applyEdit(replaceToken(text, token, replacement));
            }
        },
    };
}
