import {httpsCallable} from 'firebase/functions';

import type {CallableName, CallableRequest, CallableResponse, CallFunction} from '@domain/callables';
import type {AppServices, FirebaseConnection} from '@services/app_services';
import type {MediaStore} from '@services/media';
import {createDeviceStorage, type DeviceStorage} from '@storage/device_storage';

import {assertOnline} from './authentication';
import {throwDomainError} from './firebase_errors';
import type {SavedAccount} from './saved_accounts';

const CALLABLE_TIMEOUT_MS = 30_000;

/** Everything that acts as one account. It lasts from a sign-in, start-up or switch until the next. */
export type AccountSession = FirebaseConnection & {
    services: AppServices;
    accountId: string;
    workspaceId: string;
    agentId: string;
    /** As it was when the session opened; `useCurrentAgent` and `useWorkspace` are live. */
    initialAccount: SavedAccount;
    storage: DeviceStorage;
    callFunction: CallFunction;
    mediaStore: MediaStore;
    /** Shows a toast, for a failure of work that no screen is waiting for. Silent once the session has ended. */
    reportError: (error: unknown) => void;
};

export function openAccountSession(
    services: AppServices,
    connection: FirebaseConnection,
    account: SavedAccount,
    reportError: AccountSession['reportError'],
): AccountSession {
    const workspaceId = account.workspace.id;
    const agentId = account.agent.id;

    async function callFunction<Name extends CallableName>(name: Name, request: CallableRequest<Name>) {
        assertOnline(services);
        await connection.auth.authStateReady();
        const call = httpsCallable<object, CallableResponse<Name>>(connection.functions, name, {
            timeout: CALLABLE_TIMEOUT_MS,
        });
        const {data} = await call({...request, workspace_id: workspaceId}).catch(throwDomainError);
        return data;
    }

    return {
        ...connection,
        services,
        accountId: account.id,
        workspaceId,
        agentId,
        initialAccount: account,
        storage: createDeviceStorage(services.keyValueStore, account.id),
        callFunction,
        reportError,
        mediaStore: services.media.createMediaStore({workspaceId, agentId, callFunction}),
    };
}
