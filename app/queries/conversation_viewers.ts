import {limit, orderBy, query} from 'firebase/firestore';
import {useEffect, useState} from 'react';

import type {ConversationViewer} from '@domain/conversation';
import {getSubcollection} from '@session/references';
import {useSession} from '@session/session_context';

import {listenToQuery} from './live/live_source';
import {useLiveData} from './live/use_live_data';

const MAX_VIEWERS = 10;

/** The unexpired markers of the other agents. Empty while offline, when they could be out of date. */
export function useOtherViewers(conversationId: string): ConversationViewer[] {
    const session = useSession();
    const {data, status, isOffline} = useLiveData<ConversationViewer[]>({
        key: ['viewers', conversationId],
        listen: (observer) => {
            const markers = getSubcollection(session, 'viewers', conversationId);
            return listenToQuery(query(markers, orderBy('expires_at', 'desc'), limit(MAX_VIEWERS)), observer);
        },
    });
    const [now, setNow] = useState(Date.now);
    const markers = status === 'live' && !isOffline ? (data ?? []) : [];
    const viewers = markers.filter((viewer) => viewer.id !== session.agentId && viewer.expires_at > now);

    const nextExpiryTime = viewers.at(-1)?.expires_at;
    useEffect(() => {
        if (nextExpiryTime === undefined) {
            return undefined;
        }
        const timer = setTimeout(() => setNow(Math.max(Date.now(), nextExpiryTime)), nextExpiryTime - Date.now());
        return () => clearTimeout(timer);
    }, [nextExpiryTime]);

    return viewers;
}
