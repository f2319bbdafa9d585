import {and, doc, limit, or, orderBy, query, where} from 'firebase/firestore';

import type {Agent} from '@domain/agent';
import type {Contact} from '@domain/contact';
import type {Conversation} from '@domain/conversation';
import {isSupervisor} from '@domain/permissions';
import {getCollection} from '@session/references';
import {useCurrentAgent, useSession} from '@session/session_context';

import {listenToDocument, listenToQuery} from './live/live_source';
import {selectAll, useLiveData, type LiveData} from './live/use_live_data';

/** A contact has one conversation for each channel thread, so this is far above any real count. */
const MAX_CONTACT_CONVERSATIONS = 50;

/** The data is null when the contact does not exist. */
export function useContact(contactId: string): LiveData<Contact | null> {
    const session = useSession();
    return useLiveData<Contact | null>({
        key: ['contact', contactId],
        listen: (observer) => listenToDocument(doc(getCollection(session, 'contacts'), contactId), observer),
        selectStoredData: selectAll,
    });
}

/** Rules are not filters: a query must itself state the conditions of `canReadConversation`. */
function getAccessFilters(agent: Agent) {
    if (isSupervisor(agent)) {
        return [];
    }
    return [
        or(
            where('assignee_agent_id', '==', agent.id),
            where('assignee_agent_id', '==', null),
            where('status', '==', 'resolved'),
            where('mentioned_agent_ids', 'array-contains', agent.id),
        ),
    ];
}

/** The contact's conversations that the agent may read, latest first. */
export function useContactConversations(contactId: string): LiveData<Conversation[]> {
    const session = useSession();
    const agent = useCurrentAgent();
    return useLiveData<Conversation[]>({
        key: ['contact_conversations', contactId],
        listen: (observer) =>
            listenToQuery(
                query(
                    getCollection(session, 'conversations'),
                    and(where('contact_id', '==', contactId), ...getAccessFilters(agent)),
                    orderBy('last_message_at', 'desc'),
                    limit(MAX_CONTACT_CONVERSATIONS),
                ),
                observer,
            ),
        selectStoredData: selectAll,
    });
}
