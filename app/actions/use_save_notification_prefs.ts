import {useMutation} from '@tanstack/react-query';
import {doc, setDoc} from 'firebase/firestore';

import type {NotificationPrefs} from '@domain/notification';
import {assertOnline} from '@session/authentication';
import {throwDomainError} from '@session/firebase_errors';
import {getCollection} from '@session/references';
import {useSession} from '@session/session_context';

export function useSaveNotificationPrefs(): (prefs: NotificationPrefs) => void {
    const session = useSession();
    return useMutation({
        mutationFn: async (prefs: NotificationPrefs) => {
            assertOnline(session.services);
            const reference = doc(getCollection(session, 'notificationPrefs'), session.agentId);
            await setDoc(reference, prefs).catch(throwDomainError);
        },
    }).mutate;
}
