import {createPresignedMediaStore} from '@adapters/media/presigned_media_store';
import {MAX_ATTACHMENT_BYTES} from '@domain/limits';
import {createDownloadUrl} from '@functions/media/create_download_url';
import {createUploadUrl} from '@functions/media/create_upload_url';
import {createS3ObjectStore} from '@functions/media/s3_object_store';
import {buildLocalFile} from '@test/factories/local_file';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, createDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

import {startSeaweedFs} from './media_store_server';

const CALLABLES = {createUploadUrl, createDownloadUrl};

let server;

beforeAll(async () => {
    server = await startSeaweedFs();
});

afterAll(() => server?.stopServer());

/** Takes the role of expo-file-system's upload, the only part of the app's adapter that needs a phone. */
async function putFile({uri}, {url, headers}) {
    const body = await (await fetch(uri)).arrayBuffer();
    return (await fetch(url, {method: 'PUT', headers, body})).status;
}

function createContext() {
    return createServerContext({objectStore: createS3ObjectStore(server.settings)});
}

function createMediaStore(context, agent, sendFile = putFile) {
    const callFunction = (name, request) => invokeAs(context, agent, CALLABLES[name], request);
    return createPresignedMediaStore({workspaceId: context.workspaceId, agentId: agent.id, callFunction}, sendFile);
}

function uploadFile(context, file, sendFile = putFile) {
    return createMediaStore(context, context.agent, sendFile).upload(file, () => {});
}

/** Uploads `file` and attaches it to a conversation that is assigned to the uploader. */
async function attachFile(context, file) {
    const {storage_key: storageKey} = await uploadFile(context, file);
    const conversation = await createConversation(context, {assignee_agent_id: context.agent.id});
    const record = {id: file.id, storage_key: storageKey, state: 'stored', conversation_id: conversation.id};
    await createDocument(context, 'attachments', record);
    return storageKey;
}

describe('upload', () => {
    it.each([1, MAX_ATTACHMENT_BYTES])('stores a file of %d bytes with its type', async (sizeBytes) => {
        const context = await createContext();
        const sendBytes = async (file, {url, headers}) =>
            (await fetch(url, {method: 'PUT', headers, body: new Uint8Array(sizeBytes)})).status;

        const {storage_key: key} = await uploadFile(
            context,
            buildLocalFile({size_bytes: sizeBytes, uri: ''}),
            sendBytes,
        );

        expect(await context.objectStore.getObjectInfo(key)).toEqual({size_bytes: sizeBytes, mime: 'image/jpeg'});
    });

    it('succeeds a second time without sending the file again', async () => {
        const context = await createContext();
        const file = buildLocalFile();
        const firstResult = await uploadFile(context, file);
        const sendFile = jest.fn(putFile);

        expect(await uploadFile(context, file, sendFile)).toEqual(firstResult);
        expect(sendFile).not.toHaveBeenCalled();
    });

    it('succeeds, and keeps the first content, when its URL has already been used', async () => {
        const context = await createContext();
        const sendTwice = async (file, target) => {
            await putFile(file, target);
            return putFile({uri: 'data:,other'}, target);
        };

        const {storage_key: key} = await uploadFile(
            context,
            buildLocalFile({size_bytes: 5, uri: 'data:,first'}),
            sendTwice,
        );

        expect(await (await fetch(await context.objectStore.createDownloadUrl(key, 60))).text()).toBe('first');
    });

    it('refuses a file over 25 MB', async () => {
        const file = buildLocalFile({size_bytes: MAX_ATTACHMENT_BYTES + 1, uri: ''});

        await expect(uploadFile(await createContext(), file)).rejects.toMatchObject({code: 'attachment_too_large'});
    });

    it.each([
        ['size', (file, target) => putFile({uri: `${file.uri}x`}, target)],
        ['type', (file, {url, headers}) => putFile(file, {url, headers: {...headers, 'Content-Type': 'text/plain'}})],
    ])('fails when the %s differs from the declared one', async (name, sendFile) => {
        const upload = uploadFile(await createContext(), buildLocalFile(), sendFile);

        await expect(upload).rejects.toMatchObject({code: 'upload_failed'});
    });
});

describe('download', () => {
    it('gives a reader of the conversation the uploaded content', async () => {
        const context = await createContext();
        const key = await attachFile(context, buildLocalFile({size_bytes: 4, uri: 'data:,lamp'}));

        const response = await fetch(await createMediaStore(context, context.supervisor).getUrl(key));

        expect(await response.text()).toBe('lamp');
    });

    it('gives no URL to an agent who may not read the conversation', async () => {
        const context = await createContext();
        const key = await attachFile(context, buildLocalFile());

        const url = createMediaStore(context, context.colleague).getUrl(key);

        await expect(url).rejects.toMatchObject({code: 'conversation_unavailable'});
    });

    it('is refused once the URL has expired', async () => {
        const context = await createContext();
        const url = await context.objectStore.createDownloadUrl(await attachFile(context, buildLocalFile()), 1);

        await waitUntil(async () => expect((await fetch(url)).status).toBe(403));
    });

    it('is refused without a signature', async () => {
        const context = await createContext();
        const key = await attachFile(context, buildLocalFile());

        expect((await fetch(`${server.settings.endpoint}/${server.settings.bucket}/${key}`)).status).toBe(403);
    });
});

describe('the server', () => {
    it("stores a customer's file", async () => {
        const {objectStore, workspaceId} = await createContext();

        await objectStore.putObject(`${workspaceId}/whatsapp/photo`, new Uint8Array(3), 'image/png');

        expect(await objectStore.getObjectInfo(`${workspaceId}/whatsapp/photo`)).toEqual({
            size_bytes: 3,
            mime: 'image/png',
        });
    });

    it('finds no information for a key that was never uploaded', async () => {
        const {objectStore, workspaceId} = await createContext();

        expect(await objectStore.getObjectInfo(`${workspaceId}/missing`)).toBeNull();
    });
});
