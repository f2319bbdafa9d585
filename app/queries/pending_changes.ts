import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {Conversation} from '@domain/conversation';
import {createSessionScopedHook} from '@session/session_context';

import {applyPendingChanges, createPendingChangeQueue, isPendingFor} from './pending_change_queue';

export const usePendingChangeQueue = createSessionScopedHook(createPendingChangeQueue);

/** The list, and each conversation in it, keeps its identity unless a change is pending for it. */
export function useConversationsWithPendingChanges(conversations?: Conversation[]): Conversation[] | undefined {
    const conversationsById = useMemo(() => new Map(conversations?.map((item) => [item.id, item])), [conversations]);
    const pendingChanges = useStore(
        usePendingChangeQueue().store,
        useShallow((allChanges) =>
            allChanges.filter((pendingChange) => {
                const conversation = conversationsById.get(pendingChange.request.conversationId);
                return conversation !== undefined && isPendingFor(conversation, pendingChange);
            }),
        ),
    );
    return useMemo(
        () =>
            pendingChanges.length === 0
                ? conversations
                : conversations?.map((conversation) => applyPendingChanges(conversation, pendingChanges)),
        [conversations, pendingChanges],
    );
}
