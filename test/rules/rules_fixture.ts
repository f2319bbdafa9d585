import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, getFirestore, setLogLevel} from 'firebase/firestore/lite';

import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '@dev/addresses';
import {getWorkspacePath} from '@domain/collections';
import {getAdminFirestore} from '@test/factories/admin_app';
import {buildAgent} from '@test/factories/documents';
import {createDocument, createWorkspace} from '@test/factories/workspace';

/** No function listens to this project. */
const RULES_PROJECT_ID = `${PROJECT_ID}-rules`;

export const CUSTOMER_STAFF = ['supervisor', 'agent'];
export const STAFF = [...CUSTOMER_STAFF, 'restricted'];
const CALLER_NAMES = [...STAFF, 'deactivated', 'otherWorkspace', 'stranger', 'signedOut'];

beforeAll(async () => {
    // The SDK logs every denied request.
    setLogLevel('silent');
    const rules = readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');
    const environment = await initializeTestEnvironment({projectId: RULES_PROJECT_ID, firestore: {rules}});
    await environment.cleanup();
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** The lite SDK sends each operation as one request; the full SDK can go offline under many concurrent denials. */
function createClient(uid) {
    const client = getFirestore(initializeApp({projectId: RULES_PROJECT_ID}, randomUUID()));
    connectFirestoreEmulator(client, LOOPBACK_HOST, PORTS.firestore, uid === null ? {} : {mockUserToken: {sub: uid}});
    return client;
}

/** Creates a workspace with one caller for each of `CALLER_NAMES`: their agent fields, and `client` to act as them. */
export async function createRulesWorkspace() {
    const firestore = getAdminFirestore(RULES_PROJECT_ID);
    const [workspace, otherWorkspace] = await Promise.all([createWorkspace(firestore), createWorkspace(firestore)]);
    const agents = {
        supervisor: workspace.supervisor,
        agent: workspace.agent,
        restricted: workspace.restricted,
        deactivated: await createDocument(workspace, 'agents', buildAgent({role: 'supervisor', is_active: false})),
        otherWorkspace: otherWorkspace.supervisor,
        stranger: {id: randomUUID()},
        signedOut: {id: randomUUID()},
    };
    const callers = Object.fromEntries(
        CALLER_NAMES.map((name) => {
            const agent = agents[name];
            return [name, {...agent, client: createClient(name === 'signedOut' ? null : agent.id)}];
        }),
    );
    return {...workspace, callers, getPath: (...segments) => getWorkspacePath(workspace.workspaceId, ...segments)};
}

/** Resolves to false if the rules deny `request`. Any other failure rejects. */
export async function isAllowed(request) {
    try {
        await request;
        return true;
    } catch (error) {
        if (error.code === 'permission-denied') {
            return false;
        }
        throw error;
    }
}

/** Returns the names of the callers for whom `sendRequest(caller)` passes the rules. */
export async function getAllowedCallers(workspace, sendRequest) {
    const results = await Promise.all(CALLER_NAMES.map((name) => isAllowed(sendRequest(workspace.callers[name]))));
    return CALLER_NAMES.filter((name, index) => results[index]);
}
