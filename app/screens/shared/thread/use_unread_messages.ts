import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';

import type {UnreadRow} from '@components/message_list/thread_rows';
import {useIsAppActive} from '@utils/use_is_app_active';

type UnreadSource = {
    /** The unread count, and the thread's last sequence when it was counted. */
    count: number;
    lastSequence: number;
    /** Null where this agent's reading does not clear the count. */
    markRead: (() => void) | null;
};

/** Returns the unread line as it was at opening, and clears the count whenever the user can see the thread. */
export function useUnreadMessages(
    thread: {isLive: boolean; isOffline: boolean; lastSequence: number},
    {count, lastSequence, markRead}: UnreadSource,
): UnreadRow | null {
    const currentRow = useMemo(
        (): UnreadRow => ({type: 'unread', key: 'unread', count, lastSequence}),
        [count, lastSequence],
    );
    const [openingRow, setOpeningRow] = useState<UnreadRow | null>(null);
    // A count from the device's stored copy can be older than the messages.
    if (!openingRow && thread.isLive && lastSequence >= thread.lastSequence) {
        setOpeningRow(currentRow);
    }

    const isFocused = useIsFocused();
    const isAppActive = useIsAppActive();
    const isReading = isFocused && isAppActive && openingRow !== null && thread.isLive && !thread.isOffline;
    const shouldMarkRead = isReading && count > 0 && markRead !== null;
    const clearUnreadCount = useEffectEvent(() => markRead?.());
    useEffect(() => {
        if (shouldMarkRead) {
            clearUnreadCount();
        }
    }, [shouldMarkRead, lastSequence]);

    const row = openingRow ?? currentRow;
    return row.count > 0 ? row : null;
}
