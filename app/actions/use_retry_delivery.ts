import {useMutation} from '@tanstack/react-query';

import type {CallableRequest} from '@domain/callables';
import {useSession} from '@session/session_context';

/** For a reply that the server has accepted, but that the channel refused or did not confirm. */
export function useRetryDelivery(): (request: CallableRequest<'retryMessage'>) => void {
    const {callFunction} = useSession();
    return useMutation({
        mutationFn: (request: CallableRequest<'retryMessage'>) => callFunction('retryMessage', request),
    }).mutate;
}
