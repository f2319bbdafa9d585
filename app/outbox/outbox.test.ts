import {randomUUID} from 'node:crypto';

import {DomainError} from '@domain/errors';
import {createDeviceStorage} from '@storage/device_storage';
import {buildAttachment, buildOutgoingContent} from '@test/factories/documents';
import {createFakeNetwork} from '@test/factories/fake_network';
import {createMemoryKeyValueStore} from '@test/factories/memory_key_value_store';

import {createOutbox} from './outbox';

const NOURA = {type: 'conversation', id: 'noura'};
const DANIEL = {type: 'conversation', id: 'daniel'};

function startOutbox({keyValueStore = createMemoryKeyValueStore(), isOnline = true} = {}) {
    const network = createFakeNetwork();
    network.setOnline(isOnline);
    const dependencies = {
        accountId: 'account',
        storage: createDeviceStorage(keyValueStore, 'account'),
        callFunction: jest.fn(async () => ({sequence: 1, outcome: 'cancelled'})),
        mediaStore: {upload: jest.fn(async () => undefined)},
        queuedFiles: {getFile: (accountId, attachment) => attachment, deleteFile: jest.fn(async () => undefined)},
        network,
        createId: randomUUID,
        onError: jest.fn(),
    };
    const outbox = createOutbox(dependencies);
    return {
        ...dependencies,
        keyValueStore,
        outbox,
        stopSending: outbox.startSending(),
        enqueueText: (body, thread = NOURA) => outbox.enqueueMessages(thread, [buildOutgoingContent({body})]),
        enqueuePhoto: () =>
            outbox.enqueueMessages(NOURA, [buildOutgoingContent({body: 'photo', attachment: buildAttachment()})]),
        getMessages: () => outbox.store.getState().messages,
        getSentBodies: () => dependencies.callFunction.mock.calls.map(([, request]) => request.body),
    };
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends a slow photo before the text that follows it', async () => {
    const {mediaStore, enqueuePhoto, enqueueText, getSentBodies} = startOutbox();
    mediaStore.upload.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));

    await enqueuePhoto();
    await enqueueText('text');
    await advanceTime(5000);

    expect(getSentBodies()).toEqual(['photo', 'text']);
});

it('does not let one conversation block another', async () => {
    const {mediaStore, enqueuePhoto, enqueueText, getSentBodies} = startOutbox();
    mediaStore.upload.mockReturnValue(new Promise(() => undefined));

    await enqueuePhoto();
    await enqueueText('text', DANIEL);
    await advanceTime();

    expect(getSentBodies()).toEqual(['text']);
});

it('sends the next message at once when a slow photo is deleted', async () => {
    const {outbox, mediaStore, enqueuePhoto, enqueueText, getMessages, getSentBodies} = startOutbox();
    mediaStore.upload.mockReturnValue(new Promise(() => undefined));
    await enqueuePhoto();
    await enqueueText('text');

    await outbox.deleteMessage(getMessages()[0].client_id);
    await advanceTime();

    expect(getSentBodies()).toEqual(['text']);
});

it('uploads a photo that was queued before a restart', async () => {
    const {keyValueStore, enqueuePhoto, getMessages} = startOutbox({isOnline: false});
    await enqueuePhoto();

    const {mediaStore} = startOutbox({keyValueStore});
    await advanceTime();

    expect(mediaStore.upload).toHaveBeenCalledWith(getMessages()[0].attachment, expect.any(Function));
});

it('reports that a message deleted during its request was already sent', async () => {
    const {outbox, callFunction, onError, enqueueText, getMessages} = startOutbox();
    callFunction.mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 1000, {sequence: 1, outcome: 'already_sent'})),
    );
    await enqueueText('deleted too late');

    await outbox.deleteMessage(getMessages()[0].client_id);
    await advanceTime(2000);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({code: 'message_already_sent'}));
});

it('marks a refused message failed and sends the next one', async () => {
    const {callFunction, enqueueText, getMessages} = startOutbox();
    callFunction.mockRejectedValueOnce(new DomainError('reply_window_closed', 'closed'));

    await enqueueText('refused');
    await enqueueText('accepted');
    await advanceTime();

    expect(getMessages()).toMatchObject([{state: 'failed', failure: {code: 'reply_window_closed'}}, {state: 'sent'}]);
});

it('sends a failed upload again on Retry', async () => {
    const {outbox, mediaStore, enqueuePhoto, getMessages} = startOutbox();
    mediaStore.upload.mockRejectedValueOnce(new DomainError('upload_failed', 'refused'));
    await enqueuePhoto();
    await advanceTime();

    await outbox.retryMessage(getMessages()[0].client_id);
    await advanceTime();

    expect(getMessages()).toMatchObject([{state: 'sent'}]);
});

it('does not send a failed message by itself after a restart', async () => {
    const firstRun = startOutbox();
    firstRun.callFunction.mockRejectedValue(new DomainError('reply_window_closed', 'closed'));
    await firstRun.enqueueText('refused');
    await advanceTime();

    const secondRun = startOutbox({keyValueStore: firstRun.keyValueStore});
    await advanceTime();

    expect(secondRun.getMessages()).toMatchObject([{body: 'refused', state: 'failed'}]);
});

it.each(['network_unavailable', 'session_expired', 'server_busy'])('keeps a message queued on %s', async (code) => {
    const {callFunction, enqueueText, getMessages} = startOutbox();
    callFunction.mockRejectedValue(new DomainError(code, 'transient'));

    await enqueueText('waiting');
    await advanceTime(10 * 60_000);

    expect(getMessages()).toMatchObject([{state: 'queued'}]);
});

it('fails a message that crashes the server again and again', async () => {
    const {callFunction, enqueueText, getMessages} = startOutbox();
    callFunction.mockRejectedValue(new DomainError('unknown', 'INTERNAL'));

    await enqueueText('crashes');
    await advanceTime(60_000);

    expect(getMessages()).toMatchObject([{state: 'failed', body: 'crashes'}]);
});

it('never sends a message that was deleted while queued', async () => {
    const {outbox, network, callFunction, enqueueText, getMessages} = startOutbox({isOnline: false});
    await enqueueText('deleted');

    await outbox.deleteMessage(getMessages()[0].client_id);
    network.setOnline(true);
    await advanceTime();

    expect(callFunction).not.toHaveBeenCalled();
});

it('sends nothing once it has been stopped', async () => {
    const {stopSending, network, callFunction, enqueueText} = startOutbox({isOnline: false});
    await enqueueText('other account');

    stopSending();
    network.setOnline(true);
    await advanceTime();

    expect(callFunction).not.toHaveBeenCalled();
});

it("deletes a sent message's file from the device", async () => {
    const {queuedFiles, enqueuePhoto, getMessages} = startOutbox();

    await enqueuePhoto();
    await advanceTime();

    expect(queuedFiles.deleteFile).toHaveBeenCalledWith('account', getMessages()[0].attachment.id);
});

it('rejects and queues nothing when the disk is full', async () => {
    const {keyValueStore, enqueueText, getMessages} = startOutbox();
    keyValueStore.isFull = true;

    await expect(enqueueText('kept by the composer')).rejects.toMatchObject({code: 'storage_write_failed'});

    expect(getMessages()).toEqual([]);
});

it('reports an unreadable message and sends the rest of the queue', async () => {
    const {keyValueStore, enqueueText} = startOutbox({isOnline: false});
    await enqueueText('readable');
    await keyValueStore.setItem('account/outbox/damaged', '{"version":1,"da');

    const {onError, getSentBodies} = startOutbox({keyValueStore});
    await advanceTime();

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({code: 'stored_value_unreadable'}));
    expect(getSentBodies()).toEqual(['readable']);
});

it('opens a message stored in format version 1', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await keyValueStore.setItem(
        'account/outbox/first',
        '{"version":1,"data":{"client_id":"first","thread":{"type":"conversation","id":"noura"},"queue_index":1,' +
            '"created_at":1799600000000,"state":"queued","failure":null,"sequence":null,"kind":"reply",' +
            '"body":"أهلاً","attachment":null,"quote":null,"mentioned_agent_ids":[],"template":null}}',
    );

    const {getSentBodies} = startOutbox({keyValueStore});
    await advanceTime();

    expect(getSentBodies()).toEqual(['أهلاً']);
});
