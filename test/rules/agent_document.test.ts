import {deleteDoc, doc, getDoc, setDoc, updateDoc} from 'firebase/firestore/lite';

import {AVAILABILITIES, LANGUAGES} from '@domain/agent';
import {buildAgent} from '@test/factories/documents';

import {createRulesWorkspace, getAllowedCallers, isAllowed, STAFF} from './rules_fixture';

let workspace;

beforeAll(async () => {
    workspace = await createRulesWorkspace();
});

function getOwnReference({id, client}) {
    return doc(client, workspace.getPath('agents', id));
}

it('lets a deactivated agent read their own document', async () => {
    const snapshot = await getDoc(getOwnReference(workspace.callers.deactivated));

    expect(snapshot.data()).toMatchObject({is_active: false});
});

it.each([...AVAILABILITIES.map((availability) => ({availability})), ...LANGUAGES.map((language) => ({language}))])(
    'lets active staff set their own %j',
    async (fields) => {
        expect(await getAllowedCallers(workspace, (caller) => updateDoc(getOwnReference(caller), fields))).toEqual(
            STAFF,
        );
    },
);

it.each([
    {extension: '204'},
    {name: 'Somebody Else'},
    {email: 'other@darhome.example'},
    {workspace_id: 'other'},
    {plan: 'enterprise'},
    {availability: 'away'},
    {language: 'fr'},
    {availability: 'busy', extension: '204'},
])('lets nobody set their own %j', async (fields) => {
    expect(await getAllowedCallers(workspace, (caller) => updateDoc(getOwnReference(caller), fields))).toEqual([]);
});

it.each([
    ['agent', {role: 'supervisor'}],
    ['restricted', {role: 'agent'}],
    ['supervisor', {role: 'agent'}],
    ['supervisor', {is_active: false}],
    ['deactivated', {is_active: true}],
])('does not let the %s caller set their own %j', async (callerName, fields) => {
    expect(await isAllowed(updateDoc(getOwnReference(workspace.callers[callerName]), fields))).toBe(false);
});

it('lets nobody set the availability of a colleague', async () => {
    const path = workspace.getPath('agents', workspace.colleague.id);

    expect(
        await getAllowedCallers(workspace, ({client}) => updateDoc(doc(client, path), {availability: 'busy'})),
    ).toEqual([]);
});

it.each(['stranger', 'otherWorkspace'])('does not let the %s caller create their own document', async (callerName) => {
    const caller = workspace.callers[callerName];

    expect(await isAllowed(setDoc(getOwnReference(caller), buildAgent({id: caller.id})))).toBe(false);
});

it('lets nobody delete their own document', async () => {
    expect(await getAllowedCallers(workspace, (caller) => deleteDoc(getOwnReference(caller)))).toEqual([]);
});
