import {randomUUID} from 'node:crypto';
import {dirname} from 'node:path/posix';

import {
    collection,
    collectionGroup,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    limit,
    query,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore/lite';

import {buildAgent, buildConversation} from '@test/factories/documents';
import {createConversation} from '@test/factories/workspace';

import {CLIENT_DOCUMENT_BUILDERS} from './client_documents';
import {createRulesWorkspace, CUSTOMER_STAFF, getAllowedCallers, STAFF} from './rules_fixture';

const CONVERSATION_ID = 'unassigned';

function defineServerDocument(collectionPath, buildData = () => ({})) {
    return (ownerId) => {
        const id = randomUUID();
        return {path: `${collectionPath}/${id}`, data: {...buildData(ownerId), id}};
    };
}

const BUILDERS = {
    ...CLIENT_DOCUMENT_BUILDERS,
    agents: defineServerDocument('agents', () => buildAgent()),
    alerts: defineServerDocument('alerts', (ownerId) => ({agent_id: ownerId})),
    attachments: defineServerDocument('attachments', () => ({conversation_id: CONVERSATION_ID})),
    conversations: defineServerDocument('conversations', () => buildConversation()),
    deferredEvents: defineServerDocument(`conversations/${CONVERSATION_ID}/deferredEvents`),
    memberChats: defineServerDocument('memberChats', (ownerId) => ({member_ids: [ownerId, 'peer']})),
    memberMessages: defineServerDocument('memberMessages', (ownerId) => ({member_ids: [ownerId, 'peer']})),
    messages: defineServerDocument(`conversations/${CONVERSATION_ID}/messages`),
    pendingReactions: defineServerDocument(`conversations/${CONVERSATION_ID}/pendingReactions`),
};

/** The filter with which a query proves ownership. */
const OWNER_FILTERS = {
    alerts: ['agent_id', '=='],
    callLogs: ['agent_id', '=='],
    memberChats: ['member_ids', 'array-contains'],
    memberMessages: ['member_ids', 'array-contains'],
    pushRegistrations: ['agent_id', '=='],
};

const allowRead = (callers) => ({get: callers, list: callers});
const allowWrite = (callers) => ({create: callers, update: callers});

/** Collection, whose document it is, and who may perform each operation. An operation left out is denied to all. */
const ACCESS_TABLE = [
    ['agents', 'colleague', allowRead(STAFF)],
    ['teams', 'workspace', allowRead(STAFF)],
    ['channels', 'workspace', allowRead(CUSTOMER_STAFF)],
    ['contacts', 'workspace', allowRead(CUSTOMER_STAFF)],
    ['labels', 'workspace', allowRead(CUSTOMER_STAFF)],
    ['macros', 'workspace', allowRead(CUSTOMER_STAFF)],
    ['savedReplies', 'workspace', allowRead(CUSTOMER_STAFF)],
    ['templates', 'workspace', allowRead(CUSTOMER_STAFF)],
    ['conversations', 'workspace', {get: CUSTOMER_STAFF, list: ['supervisor']}],
    ['messages', 'workspace', allowRead(CUSTOMER_STAFF)],
    ['attachments', 'workspace', {get: CUSTOMER_STAFF}],
    ['viewers', 'caller', {...allowRead(CUSTOMER_STAFF), ...allowWrite(CUSTOMER_STAFF), delete: STAFF}],
    ['viewers', 'colleague', allowRead(CUSTOMER_STAFF)],
    ['alerts', 'caller', allowRead(STAFF)],
    ['alerts', 'colleague', {}],
    ['callLogs', 'caller', {...allowRead(STAFF), ...allowWrite(STAFF)}],
    ['callLogs', 'colleague', {}],
    ['memberChats', 'caller', allowRead(STAFF)],
    ['memberChats', 'colleague', {}],
    ['memberMessages', 'caller', allowRead(STAFF)],
    ['memberMessages', 'colleague', {}],
    ['notificationPrefs', 'caller', {get: STAFF, ...allowWrite(STAFF)}],
    ['notificationPrefs', 'colleague', {}],
    ['pushRegistrations', 'caller', {...allowRead(STAFF), ...allowWrite(STAFF), delete: STAFF}],
    ['pushRegistrations', 'colleague', {}],
    ['readMarkers', 'caller', {...allowRead(STAFF), ...allowWrite(STAFF)}],
    ['readMarkers', 'colleague', {}],
    ['channelSecrets', 'workspace', {}],
    ['lineSecrets', 'workspace', {}],
    ['clientIdClaims', 'workspace', {}],
    ['contactPhones', 'workspace', {}],
    ['contactSearchIndex', 'workspace', {}],
    ['messageSearchIndex', 'workspace', {}],
    ['deferredEvents', 'workspace', {}],
    ['pendingReactions', 'workspace', {}],
    ['customerAliases', 'workspace', {}],
    ['unknownCollection', 'workspace', {}],
];

const OPERATIONS = {
    get: (client, {path}) => getDoc(doc(client, path)),
    list: (client, {path, filter}) => {
        const filters = filter ? [where(...filter)] : [];
        return getDocs(query(collection(client, dirname(path)), ...filters, limit(1)));
    },
    create: (client, {path, data}) => setDoc(doc(client, path), data),
    update: (client, {path, data}) => updateDoc(doc(client, path), data),
    delete: (client, {path}) => deleteDoc(doc(client, path)),
};

let workspace;

beforeAll(async () => {
    workspace = await createRulesWorkspace();
    await createConversation(workspace, {id: CONVERSATION_ID});
});

/** Builds the document that `operation` acts on, and stores it unless the operation is to create it. */
async function prepareTarget(collectionName, ownerId, operation) {
    const buildDocument = BUILDERS[collectionName] ?? defineServerDocument(collectionName);
    const {path, data} = buildDocument(ownerId, CONVERSATION_ID);
    const reference = workspace.firestore.doc(workspace.getPath(path));
    await (operation === 'create' ? reference.delete() : reference.set(data));
    const filter = OWNER_FILTERS[collectionName];
    return {path: reference.path, data, filter: filter && [...filter, ownerId]};
}

describe.each(ACCESS_TABLE)('%s of the %s', (collectionName, owner, access) => {
    const cases = Object.keys(OPERATIONS).map((operation) => [operation, access[operation] ?? []]);

    it.each(cases)('allows %s to %j', async (operation, expectedCallers) => {
        const sharedTarget =
            owner === 'caller' ? null : await prepareTarget(collectionName, workspace.colleague.id, operation);

        const allowedCallers = await getAllowedCallers(workspace, async ({id, client}) => {
            const target = sharedTarget ?? (await prepareTarget(collectionName, id, operation));
            await OPERATIONS[operation](client, target);
        });

        expect(allowedCallers).toEqual(expectedCallers);
    });
});

it.each([
    ['reading the workspace', STAFF, ({client}) => getDoc(doc(client, workspace.getPath()))],
    ['listing workspaces', [], ({client}) => getDocs(collection(client, 'workspaces'))],
    ['creating a workspace', [], ({client}) => setDoc(doc(client, `workspaces/${randomUUID()}`), {plan: 'enterprise'})],
    ['changing the plan', [], ({client}) => updateDoc(doc(client, workspace.getPath()), {plan: 'enterprise'})],
    ['deleting the workspace', [], ({client}) => deleteDoc(doc(client, workspace.getPath()))],
    ['reading channel routes', [], ({client}) => getDocs(collection(client, 'channelRoutes'))],
    ['writing a channel route', [], ({client}) => setDoc(doc(client, 'channelRoutes/whatsapp_1'), {workspace_id: 'w'})],
    ['reading messages across conversations', [], ({client}) => getDocs(collectionGroup(client, 'messages'))],
    ['reading contacts across workspaces', [], ({client}) => getDocs(collectionGroup(client, 'contacts'))],
])('allows %s to %j', async (description, expectedCallers, sendRequest) => {
    expect(await getAllowedCallers(workspace, sendRequest)).toEqual(expectedCallers);
});
