import {string} from 'yup';

import {createMemoryKeyValueStore} from '@test/factories/memory_key_value_store';

import {createDeviceStorage, defineFormat} from './device_storage';

const FORMAT = defineFormat(string().required());

it.each(['{"version":1,"da', '"text"', '{"version":2,"data":"text"}', '{"version":1,"data":7}'])(
    'reports %s as unreadable and keeps a copy',
    async (storedText) => {
        const store = createMemoryKeyValueStore();
        await store.setItem('account/name', storedText);

        const read = createDeviceStorage(store, 'account').readValue('name', FORMAT);

        await expect(read).rejects.toMatchObject({code: 'stored_value_unreadable'});
        expect([...store.values]).toEqual([['account/unreadable/name', storedText]]);
    },
);

it('destroys only its own scope', async () => {
    const store = createMemoryKeyValueStore();
    const storage = createDeviceStorage(store, 'account');
    await storage.writeValue('name', FORMAT, 'removed');
    await createDeviceStorage(store, 'account2').writeValue('name', FORMAT, 'kept');

    await storage.destroy();

    expect(await store.getAllKeys()).toEqual(['account2/name']);
});

it('ignores a write that arrives after it was destroyed', async () => {
    const store = createMemoryKeyValueStore();
    const storage = createDeviceStorage(store, 'account');
    await storage.destroy();

    await storage.writeValue('name', FORMAT, 'late');

    expect(await store.getAllKeys()).toEqual([]);
});

it('keeps the values outside a destroyed prefix', async () => {
    const store = createMemoryKeyValueStore();
    const storage = createDeviceStorage(store, 'account');
    await storage.writeValue('cache/inbox', FORMAT, 'rows');

    await storage.destroy('cache/');
    await storage.writeValue('drafts/thread', FORMAT, 'text');

    expect(await store.getAllKeys()).toEqual(['account/drafts/thread']);
});
