import {doc} from 'firebase/firestore';
import {useMemo} from 'react';

import type {Conversation} from '@domain/conversation';
import {getCollection} from '@session/references';
import {useSession} from '@session/session_context';

import {listenToDocument} from './live/live_source';
import {selectAll, useLiveData, type LiveData} from './live/use_live_data';
import {useConversationsWithPendingChanges} from './pending_changes';

type LiveConversation = LiveData<Conversation> & {
    /** The conversation is deleted, or the agent may no longer read it. */
    isUnavailable: boolean;
};

/** Includes the pending changes. */
export function useConversation(conversationId: string): LiveConversation {
    const session = useSession();
    const {data: snapshot, ...state} = useLiveData<Conversation | null>({
        key: ['conversation', conversationId],
        listen: (observer) => listenToDocument(doc(getCollection(session, 'conversations'), conversationId), observer),
        selectStoredData: selectAll,
    });
    const conversations = useConversationsWithPendingChanges(useMemo(() => (snapshot ? [snapshot] : []), [snapshot]));
    return {
        ...state,
        data: conversations?.[0],
        isUnavailable: state.status === 'denied' || snapshot === null,
    };
}
