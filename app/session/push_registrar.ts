import {randomUUID} from 'expo-crypto';
import {deleteDoc, doc, setDoc} from 'firebase/firestore';
import {array, boolean, object, string, type InferType} from 'yup';
import {createStore} from 'zustand';

import type {AppServices} from '@services/app_services';
import type {DeviceToken} from '@services/push_gateway';
import {defineFormat, type DeviceStorage} from '@storage/device_storage';
import {rejectOnTimeout} from '@utils/reject_on_timeout';
import {createRequiredContext} from '@utils/required_context';

import {getCollection} from './references';
import type {SavedAccount} from './saved_accounts';
import type {SessionManager} from './session_manager';

const STORAGE_NAME = 'push';
const REGISTER_TIMEOUT_MS = 20_000;
const DELETE_TIMEOUT_MS = 8000;

const storedStateSchema = object({
    device_id: string().required(),
    /** The token that the server holds for each sign-in. */
    registrations: array(object({app_name: string().required(), token: string().required()})).required(),
    /** The server still holds the current token for an account that has left the device. */
    is_token_obsolete: boolean().required(),
    has_requested_permission: boolean().required(),
});

type StoredState = InferType<typeof storedStateSchema>;

const FORMAT = defineFormat<StoredState>(storedStateSchema);

type PushRegistrar = Awaited<ReturnType<typeof loadPushRegistrar>>;

export const [PushRegistrarContext, usePushRegistrar] = createRequiredContext<PushRegistrar>('PushRegistrarContext');

/** Keeps one push registration on the server for each account on this device, active or not. */
export async function loadPushRegistrar(
    {push, network}: AppServices,
    storage: DeviceStorage,
    sessionManager: SessionManager,
    onError: (error: unknown) => void,
) {
    let state: StoredState = (await storage.readValue(STORAGE_NAME, FORMAT).catch(onError)) ?? {
        device_id: randomUUID(),
        registrations: [],
        is_token_obsolete: false,
        has_requested_permission: false,
    };
    const store = createStore<{failedAccountIds: string[]}>(() => ({failedAccountIds: []}));
    const removedAppNames = new Set<string>();
    let lastSync = Promise.resolve();
    let syncController = new AbortController();

    function updateState(changes: Partial<StoredState>): Promise<void> {
        state = {...state, ...changes};
        return storage.writeValue(STORAGE_NAME, FORMAT, state).catch(onError);
    }

    function getRegistrationReference(account: SavedAccount) {
        const database = {...sessionManager.getConnection(account), workspaceId: account.workspace.id};
        return doc(getCollection(database, 'pushRegistrations'), `${account.agent.id}_${state.device_id}`);
    }

    function getOtherRegistrations(account: SavedAccount): StoredState['registrations'] {
        return state.registrations.filter(({app_name: appName}) => appName !== account.app_name);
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
        await updateState({registrations: [...getOtherRegistrations(account), {app_name: account.app_name, token}]});
    }

    /** Resolves to the ids of the accounts that could not be registered. */
    async function registerAccounts(channelName: string, signal: AbortSignal): Promise<string[]> {
        if (state.is_token_obsolete) {
            await push.unregister();
            await updateState({is_token_obsolete: false, registrations: []});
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
        await updateState({
            registrations: getOtherRegistrations(account),
            is_token_obsolete: state.is_token_obsolete || !isDeleted,
        });
    }

    return {store, syncRegistrations, cancelSyncs, unregisterAccount};
}
