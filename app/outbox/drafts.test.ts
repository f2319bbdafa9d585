import {setImmediate} from 'node:timers/promises';

import {createDeviceStorage} from '@storage/device_storage';
import {createMemoryKeyValueStore} from '@test/factories/memory_key_value_store';

import {createDrafts, EMPTY_DRAFT} from './drafts';

const NOURA = {type: 'conversation', id: 'noura'};
const DANIEL = {type: 'conversation', id: 'daniel'};

async function openDrafts(keyValueStore, {accountId = 'account', onError = jest.fn()} = {}) {
    const drafts = createDrafts(createDeviceStorage(keyValueStore, accountId), onError);
    await setImmediate();
    return drafts;
}

it('restores the text and the mode after a restart', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const drafts = await openDrafts(keyValueStore);
    drafts.setMode(NOURA, 'note');
    drafts.updateContent(NOURA, 'note', {text: 'Second order'});

    const restoredDrafts = await openDrafts(keyValueStore);

    expect(restoredDrafts.getDraft(NOURA)).toMatchObject({
        mode: 'note',
        note: {text: 'Second order'},
        reply: {text: ''},
    });
});

it("does not show one account's draft to another", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    (await openDrafts(keyValueStore)).updateContent(NOURA, 'reply', {text: 'Hello'});

    const otherDrafts = await openDrafts(keyValueStore, {accountId: 'other'});

    expect(otherDrafts.getDraft(NOURA)).toEqual(EMPTY_DRAFT);
});

it('writes only the edited draft for a keystroke', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const drafts = await openDrafts(keyValueStore);
    drafts.updateContent(DANIEL, 'reply', {text: 'Back on Tuesday'});
    const setItem = jest.spyOn(keyValueStore, 'setItem');

    drafts.updateContent(NOURA, 'reply', {text: 'H'});

    expect(setItem.mock.calls).toEqual([['account/drafts/conversation/noura', expect.not.stringContaining('Tuesday')]]);
});

it('removes a cleared draft from the device', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const drafts = await openDrafts(keyValueStore);
    drafts.updateContent(NOURA, 'reply', {text: 'Hello'});

    drafts.updateContent(NOURA, 'reply', {text: ''});

    expect(await keyValueStore.getAllKeys()).toEqual([]);
});

it('keeps the text and reports once when the disk is full', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const onError = jest.fn();
    const drafts = await openDrafts(keyValueStore, {onError});
    keyValueStore.isFull = true;

    drafts.updateContent(NOURA, 'reply', {text: 'H'});
    drafts.updateContent(NOURA, 'reply', {text: 'Hi'});
    await setImmediate();

    expect(drafts.getDraft(NOURA).reply.text).toBe('Hi');
    expect(onError.mock.calls).toEqual([[expect.objectContaining({code: 'storage_write_failed'})]]);
});

it('opens a draft stored in format version 1', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await keyValueStore.setItem(
        'account/drafts/conversation/noura',
        '{"version":1,"data":{"thread":{"type":"conversation","id":"noura"},"mode":"reply",' +
            '"reply":{"text":"Hello","attachments":[],"quote":null},"note":{"text":"","attachments":[],"quote":null}}}',
    );

    const drafts = await openDrafts(keyValueStore);

    expect(drafts.getDraft(NOURA).reply.text).toBe('Hello');
});
