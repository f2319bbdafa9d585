import {doc} from 'firebase/firestore';
import {useMemo} from 'react';

import type {Conversation} from '@domain/conversation';
import {getCollection} from '@session/references';
import {useSession} from '@session/session_context';

import {listenToDocument} from './live/live_source';
import {selectAll, useLiveData, type LiveData} from './live/use_live_data';
import {useConversationsWithPendingChanges} from './pending_changes';

/**
 * Includes the pending changes. A conversation that is deleted, or that the agent may no longer read, has the status
 * `denied` or null data.
 */
export function useConversation(conversationId: string): LiveData<Conversation | null> {
    const session = useSession();
    const {data: snapshot, ...state} = useLiveData<Conversation | null>({
        key: ['conversation', conversationId],
        listen: (observer) => listenToDocument(doc(getCollection(session, 'conversations'), conversationId), observer),
        selectStoredData: selectAll,
    });
    const conversations = useConversationsWithPendingChanges(useMemo(() => (snapshot ? [snapshot] : []), [snapshot]));
    return {...state, data: conversations?.[0] ?? snapshot};
}
