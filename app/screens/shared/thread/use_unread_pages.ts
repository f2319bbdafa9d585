import {useEffect, useEffectEvent, useState} from 'react';

import type {ThreadMessage} from '@components/message_list/thread_message';
import type {UnreadRow} from '@components/message_list/thread_rows';
import type {ThreadMessages} from '@queries/thread/use_thread_messages';

/** The list renders every row up to the unread line, so a thread with more unread messages opens at its end. */
const MAX_UNREAD_COUNT = 150;

function needsOlderPage({messages = [], hasOlder}: ThreadMessages<ThreadMessage>, {count, lastSequence}: UnreadRow) {
    const incomingMessages = messages.filter(
        ({sender_type: senderType, sequence}) => senderType === 'contact' && (sequence ?? Infinity) <= lastSequence,
    );
    return hasOlder && incomingMessages.length < count && count <= MAX_UNREAD_COUNT;
}

/** Loads older pages until they hold the first unread message, so that the list can mount at the unread line. */
export function useUnreadPages(
    pages: ThreadMessages<ThreadMessage>,
    unreadRow: UnreadRow | null,
): {isLoading: boolean} {
    // It runs once, since new messages can later push the unread line out of the latest page.
    const [isComplete, setIsComplete] = useState(false);
    const isEnabled = !isComplete && unreadRow !== null && pages.isLive && !pages.isOffline;
    const isLoading = isEnabled && needsOlderPage(pages, unreadRow);
    if (isEnabled && !isLoading) {
        setIsComplete(true);
    }

    const firstLoadedSequence = pages.messages?.[0]?.sequence;
    const loadOlderPage = useEffectEvent(pages.loadOlder);
    useEffect(() => {
        if (isLoading) {
            loadOlderPage();
        }
    }, [isLoading, firstLoadedSequence]);

    return {isLoading};
}
