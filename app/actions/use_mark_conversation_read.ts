import {useMutation} from '@tanstack/react-query';

import {useSession} from '@session/session_context';

/** A failure shows nothing: the conversation merely stays unread. */
export function useMarkConversationRead(): (conversationId: string) => void {
    const {callFunction} = useSession();
    return useMutation({
        mutationFn: (conversationId: string) => callFunction('markConversationRead', {conversation_id: conversationId}),
        meta: {isErrorHandled: true},
    }).mutate;
}
