import {QueryObserver, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo, useSyncExternalStore} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {useIsOnline} from '@services/services_context';

import {getSourceId, useLiveRegistry} from './live_registry';
import {buildObserverOptions, INITIAL_LIVE_STATE, type LiveSource, type LiveState} from './live_subscription';
import type {CacheKey} from './stored_cache';

export type LiveData<Data> = LiveState<Data> & {
    /** The device has no network, or the listener cannot reach the server. `data` may still hold a stored copy. */
    isOffline: boolean;
};

const DISABLED_KEY: CacheKey = ['disabled'];

/** For `selectStoredData`, where the query itself is small. */
export function selectAll<Data>(data: Data): Data {
    return data;
}

/** Not `useQuery`, which evaluates its options again on each render and reports a change one timer later. */
function useCachedState<Data>(key: CacheKey): LiveState<Data> {
    const queryClient = useQueryClient();
    const queryKey = useShallow((currentKey: CacheKey) => currentKey)(key);
    const {subscribe, getState} = useMemo(() => {
        const options = buildObserverOptions(queryKey);
        const observer = new QueryObserver<LiveState<Data>>(queryClient, options);
        return {
            subscribe: (onChange: () => void) => {
                // Looks the entry up again, since the cache may have collected it after the render.
                observer.setOptions(options);
                return observer.subscribe(onChange);
            },
            getState: () => observer.getCurrentResult().data ?? INITIAL_LIVE_STATE,
        };
    }, [queryClient, queryKey]);
    return useSyncExternalStore(subscribe, getState);
}

/** `data` is undefined until the device or the server has supplied it. A null `source` reads nothing. */
export function useLiveData<Data>(source: LiveSource<Data> | null): LiveData<Data> {
    const registry = useLiveRegistry();
    const isOnline = useIsOnline();

    const retainSource = useEffectEvent(() => (source ? registry.retainSource(source) : undefined));
    const sourceId = source && getSourceId(source);
    useEffect(() => retainSource(), [sourceId]);

    const state = useCachedState<Data>(source?.key ?? DISABLED_KEY);
    return {...state, isOffline: !isOnline || state.status === 'offline'};
}
