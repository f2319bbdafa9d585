import {useMutation} from '@tanstack/react-query';
import {doc, updateDoc} from 'firebase/firestore';

import type {Availability} from '@domain/agent';
import type {AccountSession} from '@session/account_session';
import {assertOnline} from '@session/authentication';
import {throwDomainError} from '@session/firebase_errors';
import {getCollection} from '@session/references';
import {useSession} from '@session/session_context';

export async function writeAvailability(session: AccountSession, availability: Availability): Promise<void> {
    assertOnline(session.services);
    await updateDoc(doc(getCollection(session, 'agents'), session.agentId), {availability}).catch(throwDomainError);
}

/** Firestore's listeners show the change at once, and revert it if the server refuses. */
export function useSetAvailability(): (availability: Availability) => void {
    const session = useSession();
    return useMutation({mutationFn: (availability: Availability) => writeAvailability(session, availability)}).mutate;
}
