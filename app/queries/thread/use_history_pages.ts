import {notifyManager, QueriesObserver, useQueryClient, type QueryObserverResult} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo, useState, useSyncExternalStore} from 'react';

import {useLiveRegistry} from '../live/live_registry';
import {buildObserverOptions, type LiveState} from '../live/live_subscription';
import type {Sequenced} from './thread_pages';
import {getPageKey, getPageSource, type ThreadSource} from './thread_sources';

/** Not `useQueries`, which evaluates the options of every page again on each render, and so for each new message. */
function useCachedPages<Item>(source: ThreadSource<Item>, pageIndexes: number[]): (Item[] | undefined)[] {
    const queryClient = useQueryClient();
    const {subscribe, getResults} = useMemo(() => {
        const queries = pageIndexes.map((index) => buildObserverOptions(getPageKey(source, index)));
        const observer = new QueriesObserver(queryClient, queries);
        return {
            subscribe: (onChange: () => void) => {
                // Looks the entries up again, since the cache may have collected one after the render.
                observer.setQueries(queries);
                return observer.subscribe(notifyManager.batchCalls(onChange));
            },
            // QueriesObserver has no type parameter for its queries' data.
            getResults: () => observer.getCurrentResult() as QueryObserverResult<LiveState<Item[]>>[],
        };
    }, [queryClient, source, pageIndexes]);
    const results = useSyncExternalStore(subscribe, getResults);
    return useMemo(() => results.map(({data: state}) => state?.data), [results]);
}

/** One listener for each page, so that loading another page reads none of the others again. */
export function useHistoryPages<Item extends Sequenced>(source: ThreadSource<Item>, pageIndexes: number[]) {
    const registry = useLiveRegistry();
    const [releasesByIndex] = useState(() => new Map<number, () => void>());

    const retainPages = useEffectEvent((indexes: number[]) => {
        releasesByIndex.forEach((release, index) => {
            if (!indexes.includes(index)) {
                release();
                releasesByIndex.delete(index);
            }
        });
        for (const index of indexes.filter((candidate) => !releasesByIndex.has(candidate))) {
            releasesByIndex.set(index, registry.retainSource(getPageSource(source, index)));
        }
    });
    useEffect(() => retainPages(pageIndexes), [pageIndexes]);
    useEffect(() => () => retainPages([]), []);

    const pages = useCachedPages(source, pageIndexes);
    return useMemo(
        () => ({history: pages.flatMap((page) => page ?? []), isLoading: pages.includes(undefined)}),
        [pages],
    );
}
