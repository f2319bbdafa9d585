import {queryOptions, skipToken, useQueries} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {useLiveRegistry} from '../live/live_registry';
import type {LiveState} from '../live/live_subscription';
import type {Sequenced} from './thread_pages';
import {getPageKey, getPageSource, type ThreadSource} from './thread_sources';

function selectPages<Item>(results: {data: LiveState<Item[]> | undefined}[]): (Item[] | undefined)[] {
    return results.map(({data: state}) => state?.data);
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

    const pages = useShallow(selectPages<Item>)(
        useQueries({
            queries: pageIndexes.map((index) =>
                queryOptions<LiveState<Item[]>>({
                    queryKey: getPageKey(source, index),
                    queryFn: skipToken,
                    structuralSharing: false,
                }),
            ),
        }),
    );
    return useMemo(
        () => ({history: pages.flatMap((page) => page ?? []), isLoading: pages.includes(undefined)}),
        [pages],
    );
}
