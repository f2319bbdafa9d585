import {createDeviceStorage} from '@storage/device_storage';
import {buildAgent} from '@test/factories/documents';
import {createFakeNetwork} from '@test/factories/fake_network';
import {createMemoryKeyValueStore} from '@test/factories/memory_key_value_store';

import {SAVED_ACCOUNTS_FORMAT} from './saved_accounts';

const SLOW_RESPONSE_MS = 10_000;
const STALLED_RESPONSE_MS = 60_000;
const CONFIG = {
    workspace_id: 'darhome',
    name: 'Dar Home',
    functions_region: 'europe-west1',
    firebase: {apiKey: 'key', projectId: 'project'},
};

function buildAccount(id) {
    const documents = {agent: buildAgent({id}), workspace: {id: CONFIG.workspace_id}};
    return {id, app_name: id, address: 'chat.darhome.example', config: CONFIG, ...documents, is_expired: false};
}

/** The emulators cannot follow a fake clock, so this SDK accepts every session after the user's response time. */
function mockFirebase(responseTimesByUid) {
    jest.resetModules();
    jest.doMock('expo-crypto', () => ({randomUUID: () => 'new_app'}));
    jest.doMock('firebase/auth', () => ({
        reload: ({uid}) => new Promise((resolve) => setTimeout(resolve, responseTimesByUid[uid] ?? 0)),
        signInWithEmailAndPassword: async (auth, email) => ({user: {uid: email}}),
    }));
    jest.doMock('firebase/firestore', () => ({
        collection: (firestore, path) => path,
        doc: (path, id) => id,
        getDocFromServer: async (id) => ({data: () => buildAgent({id})}),
    }));
}

/** Omar is active, and Huda and Layla are saved. */
async function startSessionManager(responseTimesByUid) {
    mockFirebase(responseTimesByUid);
    const services = {
        keyValueStore: createMemoryKeyValueStore(),
        network: createFakeNetwork(),
        media: {createMediaStore: jest.fn()},
        fetchWorkspaceConfig: async () => CONFIG,
        connectFirebase: (appName) => ({auth: {authStateReady: jest.fn(), currentUser: {uid: appName}}}),
    };
    const storage = createDeviceStorage(services.keyValueStore, 'device');
    const accounts = ['omar', 'huda', 'layla'].map(buildAccount);
    await storage.writeValue('accounts', SAVED_ACCOUNTS_FORMAT, {accounts, active_account_id: 'omar'});
    const manager = await jest.requireActual('./session_manager').loadSessionManager(services, storage, jest.fn());
    return {...manager, getActiveAgentId: () => manager.store.getState().session.agentId};
}

/** Resolves to the outcome of each operation once every response has arrived. */
async function settleOperations(...operations) {
    const results = Promise.allSettled(operations);
    await jest.runAllTimersAsync();
    return results;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('two switches at once', () => {
    it.each(['huda', 'layla'])('end on the later choice when the response for %s is slow', async (slowUid) => {
        const {switchAccount, getActiveAgentId} = await startSessionManager({[slowUid]: SLOW_RESPONSE_MS});

        await settleOperations(switchAccount('huda'), switchAccount('layla'));

        expect(getActiveAgentId()).toBe('layla');
    });

    it('report that only the later one has switched', async () => {
        const {switchAccount} = await startSessionManager({});

        const results = await settleOperations(switchAccount('huda'), switchAccount('layla'));

        expect(results).toMatchObject([{value: false}, {value: true}]);
    });
});

it('keeps an account that signs in during a slow switch', async () => {
    const {switchAccount, signIn, getActiveAgentId} = await startSessionManager({huda: SLOW_RESPONSE_MS});

    await settleOperations(switchAccount('huda'), signIn({email: 'sami'}));

    expect(getActiveAgentId()).toBe('sami');
});

describe('a switch whose response arrives after the timeout', () => {
    it('rejects as a network failure', async () => {
        const {switchAccount} = await startSessionManager({huda: STALLED_RESPONSE_MS});

        const [result] = await settleOperations(switchAccount('huda'));

        expect(result).toMatchObject({reason: {code: 'network_unavailable'}});
    });

    it('changes neither the active account nor the saved ones', async () => {
        const {switchAccount, store} = await startSessionManager({huda: STALLED_RESPONSE_MS});
        const previousState = store.getState();

        await settleOperations(switchAccount('huda'));

        expect(store.getState()).toBe(previousState);
    });
});
