import {doc} from 'firebase/firestore';

import {getDefaultNotificationPrefs, type NotificationPrefs} from '@domain/notification';
import {getCollection} from '@session/references';
import {useSession} from '@session/session_context';

import {listenToDocument} from './live/live_source';
import {useLiveData, type LiveData} from './live/use_live_data';

/** An agent who has never changed a preference has no document, and gets the defaults. */
export function useNotificationPrefs(): LiveData<NotificationPrefs> {
    const session = useSession();
    const defaultPrefs = getDefaultNotificationPrefs(session.agentId);
    const state = useLiveData<NotificationPrefs | null>({
        key: ['notification_prefs'],
        listen: (observer) =>
            listenToDocument(doc(getCollection(session, 'notificationPrefs'), session.agentId), observer),
        selectStoredData: (prefs) => prefs ?? defaultPrefs,
    });
    return {...state, data: state.data === null ? defaultPrefs : state.data};
}
