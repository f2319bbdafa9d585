import {useStore} from 'zustand';

import {usePushSync} from '@actions/use_push_sync';
import {SignInScreen} from '@screens/sign_in/sign_in_screen';
import {SessionContext, useSessionManager} from '@session/session_context';

import {AlertOpenerProvider} from './alerts/alert_opener';
import {SignedInApp} from './signed_in_app';

/** A component of its own, so that a change of network or app state does not re-render the screens. */
function DeviceTasks() {
    usePushSync();
    return null;
}

export function RootScreen() {
    const session = useStore(useSessionManager().store, (state) => state.session);
    return (
        <AlertOpenerProvider>
            <DeviceTasks />
            {session ? (
                // The app name differs between accounts and between sign-ins, so no state survives from one to the next.
                <SessionContext key={session.app.name} value={session}>
                    <SignedInApp />
                </SessionContext>
            ) : (
                <SignInScreen />
            )}
        </AlertOpenerProvider>
    );
}
