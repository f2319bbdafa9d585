import {useMutation} from '@tanstack/react-query';

import {useShowError} from '@components/toast/toast_store';
import {usePushRegistrar} from '@session/push_registrar';
import {useSession, useSessionManager} from '@session/session_context';
import {rejectOnTimeout} from '@utils/reject_on_timeout';

import {writeAvailability} from './use_set_availability';

const AVAILABILITY_TIMEOUT_MS = 8000;

export function useSignOut() {
    const session = useSession();
    const {removeAccount} = useSessionManager();
    const {unregisterAccount} = usePushRegistrar();
    const showError = useShowError();
    const {mutate, isPending} = useMutation({
        mutationFn: async () => {
            // These need the account's credential, so they come first. Sign-out must proceed even if they fail.
            await Promise.allSettled([
                rejectOnTimeout(writeAvailability(session, 'offline'), AVAILABILITY_TIMEOUT_MS),
                unregisterAccount(session.initialAccount),
            ]);
            await removeAccount(session.initialAccount);
        },
        // The session has ended by the time that deleting its data can fail.
        onError: showError,
        meta: {isErrorHandled: true},
    });
    return {signOut: () => mutate(), isSigningOut: isPending};
}
