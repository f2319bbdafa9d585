import {useEffect, useEffectEvent} from 'react';

import type {ThreadMessage} from '@components/message_list/thread_message';
import type {UnreadRow} from '@components/message_list/thread_rows';
import type {ThreadMessages} from '@queries/thread/use_thread_messages';

/** The list renders every row up to the unread line, so a thread with more unread messages opens at its end. */
const MAX_UNREAD_COUNT = 150;

/** Loads older pages until they hold the first unread message, so that the thread can open at the unread line. */
export function useUnreadPages(pages: ThreadMessages<ThreadMessage>, unreadRow: UnreadRow | null): void {
    const {messages = [], hasOlder} = pages;
    const {count = 0, lastSequence = 0} = unreadRow ?? {};
    const loadedIncomingCount = messages.filter(
        ({sender_type: senderType, sequence}) => senderType === 'contact' && (sequence ?? Infinity) <= lastSequence,
    ).length;
    const needsOlderPage = hasOlder && loadedIncomingCount < count && count <= MAX_UNREAD_COUNT;
    const firstLoadedSequence = messages[0]?.sequence;

    const loadOlderPage = useEffectEvent(pages.loadOlder);
    useEffect(() => {
        if (needsOlderPage) {
            loadOlderPage();
        }
    }, [needsOlderPage, firstLoadedSequence]);
}
