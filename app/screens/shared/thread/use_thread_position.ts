import {useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState} from 'react';

import type {ThreadMessage} from '@components/message_list/thread_message';
import type {ScrollTarget} from '@components/message_list/use_scroll_target';
import {useShowError} from '@components/toast/toast_store';
import {DomainError} from '@domain/errors';
import {getThreadKey, type ThreadReference} from '@outbox/outbox_message';
import {useOutbox} from '@outbox/use_outbox';
import type {ThreadMessages} from '@queries/thread/use_thread_messages';

/** A new `listKey` remounts the list, whose scroll offset means nothing once its messages have been replaced. */
type Position = {scrollTarget: ScrollTarget; listKey: number};

function useOnMessageQueued(thread: ThreadReference, onQueued: () => void): void {
    const {store} = useOutbox();
    const threadKey = getThreadKey(thread);
    const handleQueued = useEffectEvent(onQueued);
    useEffect(
        () =>
            store.subscribe(({messages}, {messages: previousMessages}) => {
                const addedMessages = messages.slice(previousMessages.length);
                if (addedMessages.some((message) => getThreadKey(message.thread) === threadKey)) {
                    handleQueued();
                }
            }),
        [store, threadKey],
    );
}

/** Decides where the list scrolls: to the unread line, to a search result or a quote, and to the end on sending. */
export function useThreadPosition(
    thread: ThreadReference,
    pages: ThreadMessages<ThreadMessage>,
    focusedSequence: number | undefined,
) {
    const showError = useShowError();
    const [position, setPosition] = useState<Position>({
        scrollTarget: focusedSequence === undefined ? {type: 'unread'} : {type: 'message', sequence: focusedSequence},
        listKey: 0,
    });
    // jumpTo reaches every bubble, so it must keep its identity when the messages change.
    const pagesRef = useRef(pages);
    useLayoutEffect(() => {
        pagesRef.current = pages;
    });

    /** Null is the latest message. */
    const jumpTo = useCallback(
        (sequence: number | null) => {
            const {messages = [], hasNewer, isOffline, loadAround} = pagesRef.current;
            const isLoaded =
                sequence === null
                    ? !hasNewer && messages.length > 0
                    : messages.some((message) => message.sequence === sequence);
            if (!isLoaded && sequence !== null && isOffline) {
                showError(new DomainError('network_unavailable', `message (${sequence}) is not loaded`));
                return;
            }
            if (!isLoaded) {
                loadAround(sequence);
            }
            setPosition(({listKey}) => ({
                scrollTarget: sequence === null ? {type: 'latest'} : {type: 'message', sequence},
                listKey: isLoaded ? listKey : listKey + 1,
            }));
        },
        [showError],
    );

    useOnMessageQueued(thread, () => jumpTo(null));

    return {...position, jumpTo};
}
