import {useEffect, useRef, useState, type RefObject} from 'react';
import type {FlatList} from 'react-native';

import type {ThreadRow} from './thread_rows';

/** The list scrolls once for each new object. `unread` is the unread line, or else the latest message. */
export type ScrollTarget = {type: 'latest' | 'unread'} | {type: 'message'; sequence: number};

const RETRY_DELAY_MS = 60;
const MAX_RETRY_COUNT = 30;
/** Pages that arrive within this time shift the target's index, and the list scrolls to it again. */
const HOLD_DURATION_MS = 3000;

/** In an inverted list, 1 is the top of the viewport. */
const VIEW_POSITIONS = {unread: 1, message: 0.5};

function findTargetIndex(rows: ThreadRow[], target: ScrollTarget): number {
    if (target.type === 'message') {
        return rows.findIndex((row) => row.type === 'message' && row.message.sequence === target.sequence);
    }
    return target.type === 'unread' ? rows.findIndex((row) => row.type === 'unread') : -1;
}

/** Brings the target's row into view. A message stays highlighted until the user scrolls. */
export function useScrollTarget(
    listRef: RefObject<FlatList<ThreadRow> | null>,
    rows: ThreadRow[],
    target: ScrollTarget,
) {
    const [releasedTarget, setReleasedTarget] = useState<ScrollTarget | null>(null);
    const [settledTarget, setSettledTarget] = useState<ScrollTarget | null>(null);
    const hasFailedRef = useRef(false);
    const targetIndex = target === releasedTarget ? -1 : findTargetIndex(rows, target);
    const isHolding = targetIndex >= 0 && target !== settledTarget;

    useEffect(() => {
        if (target.type === 'latest') {
            listRef.current?.scrollToOffset({offset: 0});
        }
    }, [listRef, target]);

    useEffect(() => {
        if (!isHolding || target.type === 'latest') {
            return undefined;
        }
        const viewPosition = VIEW_POSITIONS[target.type];
        let retryTimer: ReturnType<typeof setTimeout> | undefined;
        // Rows differ in height, so the list can scroll to one only after it has been rendered and measured.
        function scrollToTarget(retryCount: number): void {
            hasFailedRef.current = false;
            listRef.current?.scrollToIndex({index: targetIndex, viewPosition, animated: false});
            if (hasFailedRef.current && retryCount < MAX_RETRY_COUNT) {
                retryTimer = setTimeout(() => scrollToTarget(retryCount + 1), RETRY_DELAY_MS);
            }
        }
        scrollToTarget(0);
        return () => clearTimeout(retryTimer);
    }, [isHolding, listRef, target, targetIndex]);

    useEffect(() => {
        const timer = isHolding ? setTimeout(() => setSettledTarget(target), HOLD_DURATION_MS) : undefined;
        return () => clearTimeout(timer);
    }, [isHolding, target]);

    return {
        targetIndex,
        highlightedKey: target.type === 'message' ? rows[targetIndex]?.key : undefined,
        releaseTarget: () => setReleasedTarget(target),
        handleScrollFailure: ({index, averageItemLength}: {index: number; averageItemLength: number}) => {
            hasFailedRef.current = true;
            listRef.current?.scrollToOffset({offset: index * averageItemLength, animated: false});
        },
    };
}
