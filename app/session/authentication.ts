import {randomUUID} from 'expo-crypto';
import {deleteApp} from 'firebase/app';
import {reload, sendPasswordResetEmail, signInWithEmailAndPassword, signOut} from 'firebase/auth';
import {doc, getDocFromServer} from 'firebase/firestore';

import type {Language} from '@domain/agent';
import {DomainError} from '@domain/errors';
import type {AppServices, FirebaseConnection} from '@services/app_services';

import {convertToDomainError, throwDomainError} from './firebase_errors';
import {getCollection, getWorkspaceReference} from './references';
import {getAccountId, type SavedAccount} from './saved_accounts';

/** `address` and `email` are already normalized. */
export type Credentials = {address: string; email: string; password: string};

export function assertOnline({network}: Pick<AppServices, 'network'>): void {
    if (!network.isOnline()) {
        throw new DomainError('network_unavailable', 'the device has no network connection');
    }
}

async function fetchMembership({firestore}: FirebaseConnection, workspaceId: string, uid: string) {
    const database = {firestore, workspaceId};
    const agent = (await getDocFromServer(doc(getCollection(database, 'agents'), uid))).data();
    if (agent && !agent.is_active) {
        throw new DomainError('account_disabled', `agent (${uid}) is deactivated`);
    }
    const workspace = agent && (await getDocFromServer(getWorkspaceReference(database))).data();
    if (!agent || !workspace) {
        throw new DomainError('permission_denied', `uid (${uid}) is not a member of workspace (${workspaceId})`);
    }
    return {agent, workspace};
}

async function connectToWorkspace(services: AppServices, address: string) {
    assertOnline(services);
    const config = await services.fetchWorkspaceConfig(address);
    const appName = randomUUID();
    return {config, appName, connection: services.connectFirebase(appName, config)};
}

/** Signs in on a Firebase app of its own, so a failure cannot disturb the active account. */
export async function authenticate(services: AppServices, {address, email, password}: Credentials) {
    const {config, appName, connection} = await connectToWorkspace(services, address);
    try {
        const {user} = await signInWithEmailAndPassword(connection.auth, email, password);
        const membership = await fetchMembership(connection, config.workspace_id, user.uid);
        const id = getAccountId(config.workspace_id, user.uid);
        const account: SavedAccount = {id, app_name: appName, address, config, ...membership, is_expired: false};
        return {account, connection};
    } catch (error) {
        await signOut(connection.auth);
        await deleteApp(connection.app);
        const domainError = convertToDomainError(error);
        // A login of another workspace must not learn that its password was right.
        const isOtherWorkspace = domainError.code === 'permission_denied';
        throw isOtherWorkspace ? new DomainError('wrong_credentials', domainError.message) : domainError;
    }
}

/** Asks the server whether a saved session still holds. Resolves to the current agent and workspace documents. */
export async function verifySavedSession(connection: FirebaseConnection, account: SavedAccount) {
    await connection.auth.authStateReady();
    const user = connection.auth.currentUser;
    if (!user || account.is_expired) {
        throw new DomainError('session_expired', `account (${account.id}) has no signed-in user`);
    }
    // Firestore would accept the ID token of a revoked session for up to an hour.
    await reload(user).catch(throwDomainError);
    return fetchMembership(connection, account.workspace.id, user.uid).catch(throwDomainError);
}

/** Resolves whether or not `email` has an account. */
export async function requestPasswordReset(
    services: AppServices,
    {address, email, language}: Omit<Credentials, 'password'> & {language: Language},
): Promise<void> {
    const {connection} = await connectToWorkspace(services, address);
    connection.auth.languageCode = language;
    try {
        await sendPasswordResetEmail(connection.auth, email);
    } catch (error) {
        if (convertToDomainError(error).code !== 'wrong_credentials') {
            throwDomainError(error);
        }
    } finally {
        await deleteApp(connection.app);
    }
}
