import {deleteDoc, doc, getDoc, setDoc, updateDoc} from 'firebase/firestore/lite';

import {DAY_MS, MINUTE_MS} from '@test/factories/messaging';
import {createConversation, updateDocument} from '@test/factories/workspace';

import {CLIENT_DOCUMENT_BUILDERS} from './client_documents';
import {createRulesWorkspace, isAllowed} from './rules_fixture';

let workspace;

beforeAll(async () => {
    workspace = await createRulesWorkspace();
});

/** Builds a valid document of `ownerId`, with a reference through which the agent acts on it. */
async function buildTarget(collectionName, ownerId = workspace.agent.id) {
    const conversation = await createConversation(workspace);
    const {path, data} = CLIENT_DOCUMENT_BUILDERS[collectionName](ownerId, conversation.id);
    return {conversation, data, reference: doc(workspace.callers.agent.client, workspace.getPath(path))};
}

describe.each(Object.keys(CLIENT_DOCUMENT_BUILDERS))('%s', (collectionName) => {
    const fieldNames = Object.keys(CLIENT_DOCUMENT_BUILDERS[collectionName]('owner', 'conversation').data);

    it('refuses an unknown field', async () => {
        const {reference, data} = await buildTarget(collectionName);

        expect(await isAllowed(setDoc(reference, {...data, role: 'supervisor'}))).toBe(false);
    });

    it.each(fieldNames)('refuses a document without %s', async (fieldName) => {
        const {reference, data} = await buildTarget(collectionName);
        const {[fieldName]: omitted, ...otherFields} = data;

        expect(await isAllowed(setDoc(reference, otherFields))).toBe(false);
    });

    it.each(fieldNames)('refuses a list as %s', async (fieldName) => {
        const {reference, data} = await buildTarget(collectionName);

        expect(await isAllowed(setDoc(reference, {...data, [fieldName]: [data[fieldName]]}))).toBe(false);
    });

    it('accepts the same write twice', async () => {
        const {reference, data} = await buildTarget(collectionName);
        await setDoc(reference, data);

        expect(await isAllowed(setDoc(reference, data))).toBe(true);
    });
});

it.each([
    ['callLogs', 'another id', {id: 'other'}],
    ['callLogs', 'an unknown direction', {direction: 'both'}],
    ['callLogs', 'an unknown outcome', {outcome: 'transferred'}],
    ['callLogs', 'a 65-character number', {number: '1'.repeat(65)}],
    ['callLogs', 'a negative duration', {duration_s: -1}],
    ['callLogs', 'a fractional duration', {duration_s: 1.5}],
    ['callLogs', 'a start next week', {started_at: Date.now() + 7 * DAY_MS}],
    ['notificationPrefs', 'assignment alerts off', {assigned: false}],
    ['notificationPrefs', 'another agent_id', {agent_id: 'other'}],
    ['pushRegistrations', 'another id', {id: 'other'}],
    ['pushRegistrations', 'an unknown platform', {platform: 'web'}],
    ['pushRegistrations', 'an empty token', {token: ''}],
    ['pushRegistrations', 'a 4,097-character token', {token: 't'.repeat(4097)}],
    ['readMarkers', 'another id', {id: 'other'}],
    ['readMarkers', 'a negative count', {read_count: -1}],
    ['viewers', 'another id', {id: 'other'}],
    ['viewers', 'an expiry tomorrow', {expires_at: Date.now() + DAY_MS}],
])('refuses %s with %s', async (collectionName, description, fields) => {
    const {reference, data} = await buildTarget(collectionName);

    expect(await isAllowed(setDoc(reference, {...data, ...fields}))).toBe(false);
});

it.each([-10, 10])('accepts a viewer marker from a clock that is off by %i minutes', async (offsetMinutes) => {
    const {reference, data} = await buildTarget('viewers');

    expect(await isAllowed(setDoc(reference, {...data, expires_at: data.expires_at + offsetMinutes * MINUTE_MS}))).toBe(
        true,
    );
});

it.each(['callLogs', 'pushRegistrations'])("refuses to overwrite a colleague's %s as one's own", async (name) => {
    const {reference, data} = await buildTarget(name, workspace.colleague.id);
    await workspace.firestore.doc(reference.path).set(data);

    expect(await isAllowed(setDoc(reference, {...data, agent_id: workspace.agent.id}))).toBe(false);
});

it.each(['callLogs', 'pushRegistrations'])("refuses to transfer one's own %s to a colleague", async (name) => {
    const {reference, data} = await buildTarget(name);
    await setDoc(reference, data);

    expect(await isAllowed(updateDoc(reference, {agent_id: workspace.colleague.id}))).toBe(false);
});

it('lets an agent read their preferences before they exist', async () => {
    const {id, client} = workspace.callers.restricted;

    expect((await getDoc(doc(client, workspace.getPath('notificationPrefs', id)))).exists()).toBe(false);
});

it('lets an agent delete a push registration that no longer exists', async () => {
    const {reference} = await buildTarget('pushRegistrations');

    expect(await isAllowed(deleteDoc(reference))).toBe(true);
});

it('lets an agent delete their viewer marker after losing access to the conversation', async () => {
    const {conversation, reference, data} = await buildTarget('viewers');
    await setDoc(reference, data);
    await updateDocument(workspace, 'conversations', conversation.id, {assignee_agent_id: workspace.colleague.id});

    expect(await isAllowed(deleteDoc(reference))).toBe(true);
});
