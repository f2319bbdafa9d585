import {createStore, useStore} from 'zustand';

import type {LineState, PhoneLine} from '@services/phone_line';
import {createSessionScopedHook} from '@session/session_context';

import {isCallInProgress, type Call} from './call';

type PhoneState = {
    /** Null until it has loaded, and for an account with no extension. */
    line: PhoneLine | null;
    lineState: LineState;
    /** The agent has an extension, but the server has no credentials for it. */
    isLineUnconfigured: boolean;
    /** An ended call stays here while its reason is shown. */
    call: Call | null;
};

export const usePhoneStore = createSessionScopedHook(() =>
    createStore<PhoneState>(() => ({line: null, lineState: 'disconnected', isLineUnconfigured: false, call: null})),
);

type PhoneStore = ReturnType<typeof usePhoneStore>;

export function usePhoneState<Value>(selectValue: (state: PhoneState) => Value): Value {
    return useStore(usePhoneStore(), selectValue);
}

export function useIsLineConnected(): boolean {
    return usePhoneState((state) => state.lineState === 'connected');
}

export function useIsInCall(): boolean {
    return usePhoneState(({call}) => isCallInProgress(call));
}

export function updateCall(store: PhoneStore, changes: Partial<Call>): void {
    store.setState(({call}) => ({call: call && {...call, ...changes}}));
}
