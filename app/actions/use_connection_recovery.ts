import {useEffect, useRef} from 'react';

import {useReconnect} from '@queries/live/use_reconnect';
import {useIsOnline} from '@services/services_context';
import {useSession} from '@session/session_context';
import {useIsAppActive} from '@utils/use_is_app_active';

/** Reconnects at once when the network returns or the app resumes, where Firestore would wait out its own back-off. */
export function useConnectionRecovery(): void {
    const {reportError} = useSession();
    const reconnect = useReconnect();
    const isOnline = useIsOnline();
    const isAppActive = useIsAppActive();
    const wasInterruptedRef = useRef(false);

    useEffect(() => {
        if (!isOnline || !isAppActive) {
            wasInterruptedRef.current = true;
        } else if (wasInterruptedRef.current) {
            wasInterruptedRef.current = false;
            reconnect().catch(reportError);
        }
    }, [isOnline, isAppActive, reconnect, reportError]);
}
