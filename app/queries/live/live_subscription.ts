import {skipToken, type QueryClient} from '@tanstack/react-query';
import type {FirestoreError} from 'firebase/firestore';

import {getRetryDelayMs} from '@utils/retry_delay';

import type {Listen} from './live_source';
import type {CacheKey, StoredCache} from './stored_cache';

export type LiveSource<Data> = {
    /** Identifies the data in memory and on the device. */
    key: CacheKey;
    /** The query's limit, where it grows. A new value restarts the listener and keeps the rows meanwhile. */
    limit?: number;
    /** The query's filter, where it changes under one `key`. A new value acts like a new `limit`. */
    filterKey?: string;
    listen: Listen<Data>;
    /** Selects the bounded part to keep on the device. Without it nothing is stored. */
    selectStoredData?: (data: Data) => Data;
    /** The document that governs access. If it is denied or deleted when this listener stops, the data is deleted. */
    parentKey?: CacheKey;
};

export type LiveState<Data> = {
    data: Data | undefined;
    status: 'connecting' | 'live' | 'offline' | 'denied';
    /** The `limit` of the listener that produced `data`. Undefined for data from the device. */
    loadedLimit?: number;
};

/** Firestore also emits `fromCache` snapshots for a moment while online, so only a lasting one means offline. */
const OFFLINE_DELAY_MS = 4000;
const STORE_DELAY_MS = 500;

export const INITIAL_LIVE_STATE = {data: undefined, status: 'connecting'} as const;

/** For observing a listener's entry. Only the listener writes it, and it keeps the identity of unchanged rows itself. */
export function buildObserverOptions(queryKey: CacheKey) {
    return {queryKey, queryFn: skipToken, structuralSharing: false} as const;
}

export type LiveSubscription = {stop: () => void; restart: () => void};

/** Feeds one Firestore listener into the query cache and onto the device, and resubscribes with back-off. */
export function startLiveSubscription<Data>(
    {key, limit, listen, selectStoredData, parentKey}: LiveSource<Data>,
    queryClient: QueryClient,
    storedCache: StoredCache,
): LiveSubscription {
    let stopListening = () => {};
    let isStopped = false;
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let offlineTimer: ReturnType<typeof setTimeout> | undefined;
    let storeTimer: ReturnType<typeof setTimeout> | undefined;

    const getState = () => queryClient.getQueryData<LiveState<Data>>(key) ?? INITIAL_LIVE_STATE;

    function updateState(changes: Partial<LiveState<Data>>): void {
        queryClient.setQueryData<LiveState<Data>>(key, {...getState(), ...changes});
    }

    function storeData(): void {
        clearTimeout(storeTimer);
        storeTimer = undefined;
        const {data} = getState();
        if (selectStoredData) {
            storedCache.writeData(key, data === undefined ? undefined : selectStoredData(data));
        }
    }

    function isParentUnavailable(): boolean {
        const parentState = parentKey && queryClient.getQueryData<LiveState<unknown>>(parentKey);
        return parentState?.status === 'denied' || parentState?.data === null;
    }

    function markOffline(): void {
        if (getState().status !== 'denied') {
            updateState({status: 'offline'});
        }
    }

    function clearOfflineTimer(): void {
        clearTimeout(offlineTimer);
        offlineTimer = undefined;
    }

    function handleError(error: FirestoreError): void {
        clearOfflineTimer();
        if (error.code === 'permission-denied') {
            updateState({status: 'denied', data: undefined});
            storeData();
        } else {
            markOffline();
        }
        failureCount += 1;
        retryTimer = setTimeout(startListening, getRetryDelayMs(failureCount));
    }

    function startListening(): void {
        stopListening();
        clearTimeout(retryTimer);
        let hasReachedServer = false;
        offlineTimer ??= setTimeout(markOffline, OFFLINE_DELAY_MS);
        stopListening = listen({
            onError: handleError,
            onSnapshot: (readData, isFromCache) => {
                if (isFromCache) {
                    offlineTimer ??= setTimeout(markOffline, OFFLINE_DELAY_MS);
                } else {
                    clearOfflineTimer();
                    hasReachedServer = true;
                    failureCount = 0;
                }
                // Until the server has answered, Firestore's own cache is empty, partial, or no longer readable.
                if (hasReachedServer) {
                    queryClient.setQueryData<LiveState<Data>>(key, ({data, status} = INITIAL_LIVE_STATE) => ({
                        data: readData(data),
                        loadedLimit: limit,
                        status: isFromCache ? status : 'live',
                    }));
                    storeTimer ??= setTimeout(storeData, STORE_DELAY_MS);
                }
            },
        });
    }

    async function loadStoredData(): Promise<void> {
        const storedData = await storedCache.readData<Data>(key);
        const {data, status} = getState();
        if (!isStopped && storedData !== undefined && data === undefined && status !== 'denied') {
            updateState({data: storedData});
        }
    }

    if (selectStoredData && getState().data === undefined) {
        void loadStoredData();
    }
    startListening();

    return {
        restart: startListening,
        stop: () => {
            isStopped = true;
            stopListening();
            clearTimeout(retryTimer);
            clearOfflineTimer();
            if (isParentUnavailable()) {
                updateState({data: undefined});
                storeData();
            } else if (storeTimer !== undefined) {
                storeData();
            }
            if (getState().status !== 'connecting') {
                updateState({status: 'connecting'});
            }
        },
    };
}
