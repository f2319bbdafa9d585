import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';

import {useIsOnline} from '@services/services_context';

import {getSourceId, useLiveRegistry} from './live_registry';
import {INITIAL_LIVE_STATE, type LiveSource, type LiveState} from './live_subscription';

export type LiveData<Data> = LiveState<Data> & {
    /** The device has no network, or the listener cannot reach the server. `data` may still hold a stored copy. */
    isOffline: boolean;
};

const DISABLED_KEY = ['disabled'];

/** For `selectStoredData`, where the query itself is small. */
export function selectAll<Data>(data: Data): Data {
    return data;
}

/** `data` is undefined until the device or the server has supplied it. A null `source` reads nothing. */
export function useLiveData<Data>(source: LiveSource<Data> | null): LiveData<Data> {
    const registry = useLiveRegistry();
    const isOnline = useIsOnline();

    const retainSource = useEffectEvent(() => (source ? registry.retainSource(source) : undefined));
    const sourceId = source && getSourceId(source);
    useEffect(() => retainSource(), [sourceId]);

    const {data: state = INITIAL_LIVE_STATE} = useQuery<LiveState<Data>>({
        queryKey: source?.key ?? DISABLED_KEY,
        queryFn: skipToken,
        structuralSharing: false,
    });
    return {...state, isOffline: !isOnline || state.status === 'offline'};
}
