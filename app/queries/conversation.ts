import {doc} from 'firebase/firestore';

import type {Conversation} from '@domain/conversation';
import {getCollection} from '@session/references';
import {useSession} from '@session/session_context';

import {listenToDocument} from './live/live_source';
import {selectAll, useLiveData, type LiveData} from './live/use_live_data';

/** A conversation that is deleted, or that the agent may no longer read, has the status `denied` or null data. */
export function useConversation(conversationId: string): LiveData<Conversation | null> {
    const session = useSession();
    return useLiveData<Conversation | null>({
        key: ['conversation', conversationId],
        listen: (observer) => listenToDocument(doc(getCollection(session, 'conversations'), conversationId), observer),
        selectStoredData: selectAll,
    });
}
