import {doc, setDoc} from 'firebase/firestore';
import {useCallback} from 'react';

import type {MemberChat} from '@domain/member_chat';
import {throwDomainError} from '@session/firebase_errors';
import {getSubcollection} from '@session/references';
import {useSession} from '@session/session_context';

/** Firestore applies the write locally at once, so the unread count also clears offline. */
export function useMarkMemberChatRead(): (chat: MemberChat) => void {
    const session = useSession();
    return useCallback(
        (chat) => {
            const reference = doc(getSubcollection(session, 'readMarkers', session.agentId), chat.id);
            setDoc(reference, {id: chat.id, read_count: chat.received_counts[session.agentId] ?? 0})
                .catch(throwDomainError)
                .catch(session.reportError);
        },
        [session],
    );
}
