import {useStore} from 'zustand';

import {SignInScreen} from '@screens/sign_in/sign_in_screen';
import {SessionContext, useSessionManager} from '@session/session_context';

import {SignedInApp} from './signed_in_app';

export function RootScreen() {
    const session = useStore(useSessionManager().store, (state) => state.session);
    if (!session) {
        return <SignInScreen />;
    }
    // The app name differs between accounts and between sign-ins, so no state survives from one to the next.
    return (
        <SessionContext key={session.app.name} value={session}>
            <SignedInApp />
        </SessionContext>
    );
}
