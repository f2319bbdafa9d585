import {MutationCache, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';

import type {Role} from '@domain/agent';
import type {AccountSession} from '@session/account_session';
import {useCurrentAgent, useSession} from '@session/session_context';

import {createLiveRegistry, LiveRegistryContext} from './live/live_registry';
import {createStoredCache} from './live/stored_cache';

declare module '@tanstack/react-query' {
    interface Register {
        /** A failed mutation shows a toast, unless its form or screen shows the error itself. */
        mutationMeta: {isErrorHandled?: boolean};
    }
}

function createCaches({storage, reportError}: AccountSession, role: Role) {
    const queryClient = new QueryClient({
        // With any other network mode, a mutation made offline would be replayed later.
        defaultOptions: {queries: {networkMode: 'always', retry: false}, mutations: {networkMode: 'always'}},
        mutationCache: new MutationCache({
            onError: (error, _variables, _context, mutation) => {
                if (!mutation.meta?.isErrorHandled) {
                    reportError(error);
                }
            },
        }),
    });
    return {queryClient, registry: createLiveRegistry(queryClient, createStoredCache(storage, role))};
}

/** Holds the server data of one session and role. It must be remounted when either changes. */
export function QueryProvider({children}: {children: ReactNode}) {
    const session = useSession();
    const {role} = useCurrentAgent();
    const [{queryClient, registry}] = useState(() => createCaches(session, role));

    useEffect(() => {
        // Deferred, because the listeners below still read and write the cache while they stop.
        return () => void setTimeout(() => queryClient.clear());
    }, [queryClient]);

    return (
        <QueryClientProvider client={queryClient}>
            <LiveRegistryContext value={registry}>{children}</LiveRegistryContext>
        </QueryClientProvider>
    );
}
