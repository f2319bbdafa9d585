import {useCallback, useMemo, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {useLiveData} from '../live/use_live_data';
import {
    isAdjoining,
    joinPages,
    listPageIndexes,
    THREAD_PAGE_SIZE,
    type Sequenced,
    type SequenceRange,
} from './thread_pages';
import {getLatestPageSource, type ThreadSource} from './thread_sources';
import {useHistoryPages} from './use_history_pages';

export type ThreadMessages<Item> = {
    /** In ascending order. Undefined until the device or the server has supplied some. */
    messages: Item[] | undefined;
    lastSequence: number;
    hasOlder: boolean;
    hasNewer: boolean;
    isLive: boolean;
    isOffline: boolean;
    loadOlder: () => void;
    loadNewer: () => void;
    /** Replaces the loaded messages by those around `sequence`, or by the latest page for null. */
    loadAround: (sequence: number | null) => void;
};

/** The number of messages to read on each side of the one that the thread opens at. */
const CONTEXT_MESSAGE_COUNT = 20;

function getRangeAround(sequence: number | null): SequenceRange | null {
    return sequence === null ? null : {first: sequence - CONTEXT_MESSAGE_COUNT, last: sequence + CONTEXT_MESSAGE_COUNT};
}

/** `source` must be the same thread for the life of the component. */
export function useThreadMessages<Item extends Sequenced>(
    source: ThreadSource<Item>,
    initialSequence: number | null = null,
): ThreadMessages<Item> {
    const {data: latestPage, status, isOffline} = useLiveData(getLatestPageSource(source));
    const [range, setRange] = useState(() => getRangeAround(initialSequence));
    const pageIndexes = useShallow((page: Item[] | undefined) => listPageIndexes(range, page))(latestPage);
    const {history, isLoading} = useHistoryPages(source, pageIndexes);

    const isDetached = range !== null && range.last !== null;
    if (isDetached && latestPage && isAdjoining(history, latestPage)) {
        setRange({first: range.first, last: null});
    }

    const hasNewer = isDetached && history.length > 0;
    // Where the requested pages cannot be had, the latest page is shown instead.
    const isAwaitingHistory = isDetached && isLoading && !isOffline;
    const messages = useMemo(() => {
        if (hasNewer) {
            return history;
        }
        return latestPage && !isAwaitingHistory ? joinPages(history, latestPage) : undefined;
    }, [hasNewer, isAwaitingHistory, history, latestPage]);

    const firstLoadedSequence = messages?.[0]?.sequence ?? 1;
    const lastLoadedSequence = messages?.at(-1)?.sequence ?? 0;

    function loadOlder(): void {
        if (firstLoadedSequence > 1) {
            setRange({first: firstLoadedSequence - THREAD_PAGE_SIZE / 2, last: hasNewer ? range.last : null});
        }
    }

    function loadNewer(): void {
        if (hasNewer && range.last !== lastLoadedSequence + 1) {
            setRange({first: range.first, last: lastLoadedSequence + 1});
        }
    }

    return {
        messages,
        lastSequence: latestPage?.at(-1)?.sequence ?? 0,
        hasOlder: firstLoadedSequence > 1,
        hasNewer,
        isLive: status === 'live',
        isOffline,
        loadOlder,
        loadNewer,
        loadAround: useCallback((sequence) => setRange(getRangeAround(sequence)), []),
    };
}
