import {reload} from 'firebase/auth';
import {useEffect} from 'react';

import {useIsOnline} from '@services/services_context';
import {useSession} from '@session/session_context';
import {useIsAppActive} from '@utils/use_is_app_active';

const CHECK_INTERVAL_MS = 5 * 60_000;

/** Firestore accepts the ID token of a revoked session for up to an hour, so this asks Firebase Auth sooner. */
export function useRevocationCheck(): void {
    const {auth} = useSession();
    const isOnline = useIsOnline();
    const isAppActive = useIsAppActive();

    useEffect(() => {
        if (!isOnline || !isAppActive) {
            return undefined;
        }
        function checkSession(): void {
            // On a rejected credential `reload` signs the user out. After any other failure the next check repeats it.
            if (auth.currentUser) {
                reload(auth.currentUser).catch(() => undefined);
            }
        }
        checkSession();
        const timer = setInterval(checkSession, CHECK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [auth, isOnline, isAppActive]);
}
