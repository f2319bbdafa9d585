import {signOut} from 'firebase/auth';
import {createStore} from 'zustand';

import {DomainError, getErrorCode, type ErrorCode} from '@domain/errors';
import type {AppServices, FirebaseConnection} from '@services/app_services';
import {CACHE_PREFIX, createDeviceStorage, type DeviceStorage} from '@storage/device_storage';
import {rejectOnTimeout} from '@utils/reject_on_timeout';

import {openAccountSession, type AccountSession} from './account_session';
import {assertOnline, authenticate, verifySavedSession, type Credentials} from './authentication';
import {SAVED_ACCOUNTS_FORMAT, type SavedAccount, type SavedAccounts} from './saved_accounts';

/** `session` is null on Sign-in. There, an `active_account_id` names the account whose session has expired. */
type SessionState = SavedAccounts & {session: AccountSession | null};

export type SessionManager = Awaited<ReturnType<typeof loadSessionManager>>;

const STORAGE_NAME = 'accounts';
/** The SDK's own timeout is 60 s, by which time the user has resumed work under the active account. */
const SWITCH_TIMEOUT_MS = 20_000;
const REJECTED_SESSION_CODES: ErrorCode[] = ['session_expired', 'account_disabled', 'permission_denied'];

/** Restores the active account from the device without waiting for the network. */
export async function loadSessionManager(
    services: AppServices,
    storage: DeviceStorage,
    onError: (error: unknown) => void,
) {
    const saved = await storage.readValue(STORAGE_NAME, SAVED_ACCOUNTS_FORMAT).catch(onError);
    const store = createStore<SessionState>(() => ({accounts: [], active_account_id: null, ...saved, session: null}));
    const connectionsByAppName = new Map<string, FirebaseConnection>();
    /** Counts sign-ins and switches, so that a slow switch can tell that a later choice has replaced it. */
    let selectionCount = 0;

    function findAccount(accountId: string | null): SavedAccount | undefined {
        return store.getState().accounts.find((account) => account.id === accountId);
    }

    function getConnection({app_name: appName, config}: Pick<SavedAccount, 'app_name' | 'config'>): FirebaseConnection {
        const connection = connectionsByAppName.get(appName) ?? services.connectFirebase(appName, config);
        connectionsByAppName.set(appName, connection);
        return connection;
    }

    /** The active session's own instance, so that destroying it also stops that session's writes. */
    function getAccountStorage(accountId: string): DeviceStorage {
        const {session} = store.getState();
        return session?.accountId === accountId
            ? session.storage
            : createDeviceStorage(services.keyValueStore, accountId);
    }

    function updateState(changes: Partial<SessionState>): Promise<void> {
        store.setState(changes);
        const {session, ...savedAccounts} = store.getState();
        return storage.writeValue(STORAGE_NAME, SAVED_ACCOUNTS_FORMAT, savedAccounts).catch(onError);
    }

    function saveAccount(account: SavedAccount, otherChanges: Partial<SessionState> = {}): Promise<void> {
        const {accounts} = store.getState();
        const previousAccount = findAccount(account.id);
        if (previousAccount && previousAccount.agent.role !== account.agent.role) {
            services.media.clearCache().catch(onError);
        }
        return updateState({
            accounts: previousAccount
                ? accounts.map((savedAccount) => (savedAccount === previousAccount ? account : savedAccount))
                : [...accounts, account],
            ...otherChanges,
        });
    }

    function openSession(account: SavedAccount): AccountSession {
        const session = openAccountSession(services, getConnection(account), account, (error) => {
            // A request can fail after a switch, and its error must not show under another account.
            if (store.getState().session === session) {
                onError(error);
            }
        });
        return session;
    }

    function activateAccount(account: SavedAccount): Promise<void> {
        return saveAccount(account, {active_account_id: account.id, session: openSession(account)});
    }

    async function signIn(credentials: Credentials): Promise<void> {
        const {account, connection} = await authenticate(services, credentials);
        selectionCount += 1;
        const replacedAccount = findAccount(account.id);
        connectionsByAppName.set(account.app_name, connection);
        await activateAccount(account);
        if (replacedAccount) {
            await signOut(getConnection(replacedAccount).auth);
        }
    }

    /** Deletes cached data, and keeps drafts and queued messages. Does nothing if the account has signed in again. */
    async function expireAccount({id, app_name: appName}: SavedAccount): Promise<void> {
        const account = findAccount(id);
        if (account?.app_name !== appName || account.is_expired) {
            return;
        }
        const {session} = store.getState();
        const accountStorage = getAccountStorage(id);
        await saveAccount({...account, is_expired: true}, {session: session?.accountId === id ? null : session});
        await Promise.all([
            signOut(getConnection(account).auth),
            accountStorage.destroy(CACHE_PREFIX),
            services.media.clearCache(),
        ]);
    }

    /**
     * Verifies the saved session first. If that fails it rejects, and the active account stays as it was. Resolves to
     * false, without switching, when another switch or a sign-in has followed during the verification.
     */
    async function switchAccount(accountId: string): Promise<boolean> {
        const account = findAccount(accountId);
        if (!account) {
            throw new DomainError('session_expired', `accountId (${accountId}) is not saved on this device`);
        }
        assertOnline(services);
        selectionCount += 1;
        const selectionNumber = selectionCount;
        try {
            const documents = await rejectOnTimeout(
                verifySavedSession(getConnection(account), account),
                SWITCH_TIMEOUT_MS,
            );
            if (selectionNumber !== selectionCount) {
                return false;
            }
            await activateAccount({...account, ...documents});
            return true;
        } catch (error) {
            if (REJECTED_SESSION_CODES.includes(getErrorCode(error))) {
                await expireAccount(account);
            }
            throw error;
        }
    }

    /** Deletes the account's token and everything that it stored on the device. */
    async function removeAccount(account: SavedAccount): Promise<void> {
        const {accounts, active_account_id: activeAccountId} = store.getState();
        const accountStorage = getAccountStorage(account.id);
        const isActive = activeAccountId === account.id;
        await updateState({
            accounts: accounts.filter(({id}) => id !== account.id),
            ...(isActive && {active_account_id: null, session: null}),
        });
        await Promise.all([
            signOut(getConnection(account).auth),
            accountStorage.destroy(),
            services.media.queuedFiles.deleteAccountFiles(account.id),
            services.media.clearCache(),
        ]);
    }

    async function updateAccount(accountId: string, documents: Partial<Pick<SavedAccount, 'agent' | 'workspace'>>) {
        const account = findAccount(accountId);
        if (account) {
            await saveAccount({...account, ...documents});
        }
    }

    const activeAccount = findAccount(store.getState().active_account_id);
    if (activeAccount && !activeAccount.is_expired) {
        store.setState({session: openSession(activeAccount)});
    }

    return {store, getConnection, signIn, switchAccount, expireAccount, removeAccount, updateAccount};
}
