import {deleteDoc, doc, setDoc} from 'firebase/firestore';
import {useCallback, useEffect, useRef} from 'react';

import {useIsOnline} from '@services/services_context';
import {getSubcollection} from '@session/references';
import {useSession} from '@session/session_context';
import {useIsAppActive} from '@utils/use_is_app_active';

import {startViewerMarker, type ViewerMarker} from './viewer_marker';

/** The marker expires by itself, so a write that fails after a hand-over or a sign-out needs no report. */
async function attemptWrite(write: () => Promise<void>): Promise<void> {
    try {
        await write();
    } catch {
        return;
    }
}

/** Shows colleagues that the agent has the conversation open. Returns the stable function that reports a keystroke. */
export function useViewerMarker(conversationId: string, isViewing: boolean): () => void {
    const session = useSession();
    const isOnline = useIsOnline();
    const isAppActive = useIsAppActive();
    const markerRef = useRef<ViewerMarker>(null);
    const isEnabled = isViewing && isOnline && isAppActive;

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        const reference = doc(getSubcollection(session, 'viewers', conversationId), session.agentId);
        const marker = startViewerMarker({
            writeMarker: (fields) => void attemptWrite(() => setDoc(reference, {...fields, id: session.agentId})),
            deleteMarker: () => void attemptWrite(() => deleteDoc(reference)),
        });
        markerRef.current = marker;
        return () => {
            markerRef.current = null;
            marker.stopViewing();
        };
    }, [session, conversationId, isEnabled]);

    return useCallback(() => markerRef.current?.reportTyping(), []);
}
