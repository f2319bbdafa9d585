import {randomUUID} from 'expo-crypto';
import {deleteDoc, doc, setDoc} from 'firebase/firestore';
import {httpsCallable} from 'firebase/functions';
import {createStore} from 'zustand';

import type {DeletePushRegistrationsRequest} from '@domain/notification';
import type {AppServices} from '@services/app_services';
import type {DeviceToken} from '@services/push_gateway';
import type {DeviceStorage} from '@storage/device_storage';
import {rejectOnTimeout} from '@utils/reject_on_timeout';
import {createRequiredContext} from '@utils/required_context';

import {PUSH_STATE_FORMAT, type PendingDeletion, type PushState} from './push_state';
import {getCollection} from './references';
import type {SavedAccount} from './saved_accounts';
import type {SessionManager} from './session_manager';

const STORAGE_NAME = 'push';
const REGISTER_TIMEOUT_MS = 20_000;
const DELETE_TIMEOUT_MS = 8000;

type SignIn = Pick<SavedAccount, 'app_name'>;

type PushRegistrar = Awaited<ReturnType<typeof loadPushRegistrar>>;

export const [PushRegistrarContext, usePushRegistrar] = createRequiredContext<PushRegistrar>('PushRegistrarContext');

function excludeSignIn<Entry extends SignIn>(entries: Entry[], {app_name: appName}: SignIn): Entry[] {
    return entries.filter((entry) => entry.app_name !== appName);
}

/** Keeps one push registration on the server for each account on this device, active or not. */
export async function loadPushRegistrar(
    {push, network}: AppServices,
    storage: DeviceStorage,
    sessionManager: SessionManager,
    onError: (error: unknown) => void,
) {
    let state: PushState = (await storage.readValue(STORAGE_NAME, PUSH_STATE_FORMAT).catch(onError)) ?? {
        device_id: randomUUID(),
        registrations: [],
        is_token_obsolete: false,
        pending_deletions: [],
        has_requested_permission: false,
    };
    const store = createStore<{failedAccountIds: string[]}>(() => ({failedAccountIds: []}));
    const removedAppNames = new Set<string>();
    let lastSync = Promise.resolve();
    let syncController = new AbortController();

    function updateState(changes: Partial<PushState>): Promise<void> {
        state = {...state, ...changes};
        return storage.writeValue(STORAGE_NAME, PUSH_STATE_FORMAT, state).catch(onError);
    }

    function getRegistrationReference(account: SavedAccount) {
        const database = {...sessionManager.getConnection(account), workspaceId: account.workspace.id};
        return doc(getCollection(database, 'pushRegistrations'), `${account.agent.id}_${state.device_id}`);
    }

    /** Makes the next `registerAccount` of each account write again. */
    function clearRegisteredTokens(): Promise<void> {
        return updateState({registrations: state.registrations.map((entry) => ({...entry, token: null}))});
    }

    function getSignedInAccounts(): SavedAccount[] {
        const {accounts} = sessionManager.store.getState();
        return accounts.filter((account) => !account.is_expired && !removedAppNames.has(account.app_name));
    }

    async function registerAccount(account: SavedAccount, {platform, token}: DeviceToken, signal: AbortSignal) {
        if (state.registrations.some((entry) => entry.app_name === account.app_name && entry.token === token)) {
            return;
        }
        const reference = getRegistrationReference(account);
        const registration = {id: reference.id, agent_id: account.agent.id, platform, token};
        await rejectOnTimeout(setDoc(reference, registration), REGISTER_TIMEOUT_MS, signal);
        await updateState({
            registrations: [...excludeSignIn(state.registrations, account), {app_name: account.app_name, token}],
        });
    }

    async function sendDeletion(deletion: PendingDeletion, {token}: DeviceToken, signal: AbortSignal): Promise<void> {
        const workspaceId = deletion.config.workspace_id;
        const keptAgentIds = getSignedInAccounts()
            .filter(({workspace}) => workspace.id === workspaceId)
            .map(({agent}) => agent.id);
        const {functions} = sessionManager.getConnection(deletion);
        const call = httpsCallable<DeletePushRegistrationsRequest>(functions, 'deletePushRegistrations');
        const response = call({workspace_id: workspaceId, token, kept_agent_ids: keptAgentIds});
        await rejectOnTimeout(response, DELETE_TIMEOUT_MS, signal);
        // An earlier call that timed out may have deleted the registration of an agent who signed in meanwhile.
        await clearRegisteredTokens();
        await updateState({pending_deletions: excludeSignIn(state.pending_deletions, deletion)});
    }

    async function unregisterExpiredAccounts(): Promise<void> {
        for (const account of sessionManager.store.getState().accounts) {
            if (account.is_expired && state.registrations.some((entry) => entry.app_name === account.app_name)) {
                await unregisterAccount(account);
            }
        }
    }

    /** Resolves to the ids of the accounts that could not be registered. */
    async function registerAccounts(channelName: string, signal: AbortSignal): Promise<string[]> {
        await unregisterExpiredAccounts();
        if (state.is_token_obsolete) {
            await push.unregister();
            await clearRegisteredTokens();
            await updateState({is_token_obsolete: false});
        }
        if (signal.aborted || getSignedInAccounts().length === 0 || !network.isOnline()) {
            return [];
        }
        const deviceToken = await rejectOnTimeout(push.register(channelName), REGISTER_TIMEOUT_MS, signal);
        // Android would show the prompt again after a first refusal.
        if (!state.has_requested_permission) {
            await updateState({has_requested_permission: true});
            push.requestPermission().catch(onError);
        }
        // iOS can issue the same token after push.unregister, which would resume the pushes of an ended session.
        await Promise.allSettled(
            state.pending_deletions.map((deletion) => sendDeletion(deletion, deviceToken, signal)),
        );
        const accounts = getSignedInAccounts();
        const results = await Promise.allSettled(
            accounts.map((account) => registerAccount(account, deviceToken, signal)),
        );
        return accounts.filter((_account, index) => results[index]?.status === 'rejected').map(({id}) => id);
    }

    async function deleteRegistration(account: SavedAccount): Promise<boolean> {
        if (account.is_expired || !network.isOnline()) {
            return false;
        }
        return rejectOnTimeout(deleteDoc(getRegistrationReference(account)), DELETE_TIMEOUT_MS).then(
            () => true,
            () => false,
        );
    }

    /** Writes only what has changed. Never rejects: a failure shows in `store` until a later call succeeds. */
    function syncRegistrations(channelName: string): Promise<void> {
        const {signal} = syncController;
        lastSync = lastSync
            .then(() => registerAccounts(channelName, signal))
            .catch(() => getSignedInAccounts().map(({id}) => id))
            .then((failedAccountIds) => store.setState({failedAccountIds}));
        return lastSync;
    }

    /** Ends the running sync and those that wait for it. A later `syncRegistrations` runs as usual. */
    function cancelSyncs(): void {
        syncController.abort();
        syncController = new AbortController();
    }

    /** If the server cannot be told, the next sync invalidates the token and registers the other accounts anew. */
    async function unregisterAccount(account: SavedAccount): Promise<void> {
        removedAppNames.add(account.app_name);
        const isDeleted = await deleteRegistration(account);
        const deletion = {app_name: account.app_name, config: account.config};
        await updateState({
            registrations: excludeSignIn(state.registrations, account),
            ...(!isDeleted && {
                is_token_obsolete: true,
                pending_deletions: [...excludeSignIn(state.pending_deletions, account), deletion],
            }),
        });
    }

    return {store, syncRegistrations, cancelSyncs, unregisterAccount};
}
