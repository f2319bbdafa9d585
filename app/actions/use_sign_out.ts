import {useMutation} from '@tanstack/react-query';

import {usePushRegistrar} from '@session/push_registrar';
import {useSession, useSessionManager} from '@session/session_context';
import {rejectOnTimeout} from '@utils/reject_on_timeout';

import {writeAvailability} from './use_set_availability';

const AVAILABILITY_TIMEOUT_MS = 8000;

export function useSignOut() {
    const session = useSession();
    const {removeAccount} = useSessionManager();
    const {unregisterAccount} = usePushRegistrar();
    const {mutate, isPending} = useMutation({
        mutationFn: async () => {
            // These need the account's credential, so they come first. Sign-out must proceed even if they fail.
            await Promise.allSettled([
                rejectOnTimeout(writeAvailability(session, 'offline'), AVAILABILITY_TIMEOUT_MS),
                unregisterAccount(session.initialAccount),
            ]);
            await removeAccount(session.initialAccount);
        },
    });
    return {signOut: () => mutate(), isSigningOut: isPending};
}
