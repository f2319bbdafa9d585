import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {useCallback} from 'react';

import {useSession} from '@session/session_context';

import {useLiveRegistry} from './live_registry';

/** Returns the function that replaces Firestore's connection, which can be dead without having raised an error. */
export function useReconnect(): () => Promise<void> {
    const {firestore} = useSession();
    const registry = useLiveRegistry();
    return useCallback(async () => {
        await disableNetwork(firestore);
        registry.restartListeners();
        await enableNetwork(firestore);
    }, [firestore, registry]);
}
