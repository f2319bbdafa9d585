import {useStore} from 'zustand';

import type {Agent} from '@domain/agent';
import type {Workspace} from '@domain/workspace';
import {createRequiredContext} from '@utils/required_context';

import type {AccountSession} from './account_session';
import type {SavedAccount} from './saved_accounts';
import type {SessionManager} from './session_manager';

export const [SessionManagerContext, useSessionManager] =
    createRequiredContext<SessionManager>('SessionManagerContext');

export const [SessionContext, useSession] = createRequiredContext<AccountSession>('SessionContext');

export function useSavedAccounts(): SavedAccount[] {
    return useStore(useSessionManager().store, (state) => state.accounts);
}

function useActiveAccountField<Value>(selectField: (account: SavedAccount) => Value): Value {
    const {accountId, initialAccount} = useSession();
    // During sign-out the account leaves the list just before its screens unmount.
    return useStore(useSessionManager().store, ({accounts}) =>
        selectField(accounts.find(({id}) => id === accountId) ?? initialAccount),
    );
}

/** Live, and available from the first render. */
export function useCurrentAgent(): Agent {
    return useActiveAccountField((account) => account.agent);
}

export function useWorkspace(): Workspace {
    return useActiveAccountField((account) => account.workspace);
}

/** Returns a hook whose value, typically a store, is created once for each session and never shared with another. */
export function createSessionScopedHook<Value>(createValue: (session: AccountSession) => Value): () => Value {
    const valuesBySession = new WeakMap<AccountSession, Value>();
    function getValue(session: AccountSession): Value {
        const value = valuesBySession.get(session) ?? createValue(session);
        valuesBySession.set(session, value);
        return value;
    }
    return function useSessionScopedValue() {
        return getValue(useSession());
    };
}
