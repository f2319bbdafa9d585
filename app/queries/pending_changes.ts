import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {Conversation} from '@domain/conversation';
import {createSessionScopedHook} from '@session/session_context';

import {applyPendingChanges, createPendingChangeQueue, selectPendingChanges} from './pending_change_queue';

export const usePendingChangeQueue = createSessionScopedHook(createPendingChangeQueue);

/** The list, and each conversation in it, keeps its identity unless a change is pending for it. */
export function useConversationsWithPendingChanges(conversations?: Conversation[]): Conversation[] | undefined {
    const pendingChanges = useStore(
        usePendingChangeQueue().store,
        useShallow((allChanges) => selectPendingChanges(allChanges, conversations ?? [])),
    );
    return useMemo(
        () =>
            pendingChanges.length === 0
                ? conversations
                : conversations?.map((conversation) => applyPendingChanges(conversation, pendingChanges)),
        [conversations, pendingChanges],
    );
}
