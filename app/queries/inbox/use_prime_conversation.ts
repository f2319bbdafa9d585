import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {Conversation} from '@domain/conversation';

import type {LiveState} from '../live/live_subscription';

/** Returns the function that gives `useConversation` a row's data, so that the header needs no round trip. */
export function usePrimeConversation(): (conversation: Conversation) => void {
    const queryClient = useQueryClient();
    return useCallback(
        (conversation) => {
            queryClient.setQueryData<LiveState<Conversation | null>>(['conversation', conversation.id], (state) =>
                state?.data && state.data.revision >= conversation.revision
                    ? state
                    : {status: 'connecting', data: conversation},
            );
        },
        [queryClient],
    );
}
