import type {QueryClient} from '@tanstack/react-query';

import {createRequiredContext} from '@utils/required_context';

import {startLiveSubscription, type LiveSource, type LiveSubscription} from './live_subscription';
import type {StoredCache} from './stored_cache';

export function getSourceId({key, limit, filterKey}: Pick<LiveSource<unknown>, 'key' | 'limit' | 'filterKey'>): string {
    return JSON.stringify([key, limit, filterKey]);
}

/** Runs one listener for each source, however many components read it. */
export function createLiveRegistry(queryClient: QueryClient, storedCache: StoredCache) {
    const entriesBySourceId = new Map<string, {subscription: LiveSubscription; readerCount: number}>();

    return {
        /** Returns the function that releases the source. */
        retainSource<Data>(source: LiveSource<Data>): () => void {
            const sourceId = getSourceId(source);
            const entry = entriesBySourceId.get(sourceId) ?? {
                subscription: startLiveSubscription(source, queryClient, storedCache),
                readerCount: 0,
            };
            entriesBySourceId.set(sourceId, entry);
            entry.readerCount += 1;
            return () => {
                entry.readerCount -= 1;
                if (entry.readerCount === 0) {
                    entry.subscription.stop();
                    entriesBySourceId.delete(sourceId);
                }
            };
        },

        /** Resubscribes every listener at once, including those that are waiting out a back-off. */
        restartListeners(): void {
            entriesBySourceId.forEach(({subscription}) => subscription.restart());
        },

        /** For a crashed screen: cached data that made it throw would do so again before its listener could start. */
        discardUnusedData: (): void => {
            const queryCache = queryClient.getQueryCache();
            for (const query of queryCache.findAll({predicate: (candidate) => candidate.getObserversCount() === 0})) {
                queryCache.remove(query);
                storedCache.removeData(query.queryKey);
            }
        },
    };
}

export const [LiveRegistryContext, useLiveRegistry] =
    createRequiredContext<ReturnType<typeof createLiveRegistry>>('LiveRegistryContext');
