import {randomBytes} from 'node:crypto';

import {getAuth} from 'firebase-admin/auth';

import {CHANNEL_TYPES} from '@domain/channel';
import {STATUSES} from '@domain/conversation';
import {findWorkspace} from '@functions/workspaces/workspace_lookup';
import {getAdminApp, getAdminFirestore} from '@test/factories/admin_app';
import {getDocuments} from '@test/factories/workspace';

import {getMediaInfo} from '../stand_in/client';
import {seedWorkspaces} from './seed_workspaces';

const suffix = `-${randomBytes(4).toString('hex')}`;
let logins;

async function getSeededDocuments({address}, collectionName) {
    const firestore = getAdminFirestore();
    return getDocuments({firestore, workspaceId: (await findWorkspace(firestore, address)).id}, collectionName);
}

beforeAll(async () => {
    logins = await seedWorkspaces(suffix);
});

it.each([
    ['channel', CHANNEL_TYPES],
    ['status', STATUSES],
])('has conversations of every %s', async (field, expectedValues) => {
    const conversations = await getSeededDocuments(logins.supervisor, 'conversations');

    expect(new Set(conversations.map((conversation) => conversation[field]))).toEqual(new Set(expectedValues));
});

it('stores the file of every attachment', async () => {
    const attachments = await getSeededDocuments(logins.supervisor, 'attachments');

    const storedObjects = await Promise.all(attachments.map(({storage_key: key}) => getMediaInfo(key)));

    expect(attachments).not.toHaveLength(0);
    expect(storedObjects).toEqual(attachments.map(({size_bytes, mime}) => ({size_bytes, mime})));
});

it('leaves the second workspace empty', async () => {
    expect(await getSeededDocuments(logins.emptyWorkspace, 'conversations')).toEqual([]);
});

it('disables the disabled login', async () => {
    expect(await getAuth(getAdminApp()).getUserByEmail(logins.disabled.email)).toMatchObject({disabled: true});
});

it('refuses a suffix that is in use', async () => {
    await expect(seedWorkspaces(suffix)).rejects.toThrow('already exists');
});
