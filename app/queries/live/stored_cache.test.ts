import {setImmediate} from 'node:timers/promises';

import {createDeviceStorage} from '@storage/device_storage';
import {createMemoryKeyValueStore} from '@test/factories/memory_key_value_store';

import {createStoredCache} from './stored_cache';

it('evicts the least recent entries of one kind only', async () => {
    const cache = createStoredCache(createDeviceStorage(createMemoryKeyValueStore(), 'account'), 'agent');
    cache.writeData(['inbox'], 'rows');

    for (let index = 0; index <= 30; index++) {
        cache.writeData(['thread', index], 'messages');
    }
    await setImmediate();

    const entries = await Promise.all([['inbox'], ['thread', 0], ['thread', 1]].map(cache.readData));
    expect(entries).toEqual(['rows', undefined, 'messages']);
});

it('deletes what an earlier role stored', async () => {
    const store = createMemoryKeyValueStore();
    createStoredCache(createDeviceStorage(store, 'account'), 'agent').writeData(['inbox'], 'rows');
    await setImmediate();

    createStoredCache(createDeviceStorage(store, 'account'), 'restricted');
    await setImmediate();

    expect(await store.getAllKeys()).toEqual([]);
});

it('ignores what an earlier role writes after the role has changed', async () => {
    const store = createMemoryKeyValueStore();
    const storage = createDeviceStorage(store, 'account');
    const earlierCache = createStoredCache(storage, 'agent');
    createStoredCache(storage, 'restricted');

    earlierCache.writeData(['inbox'], 'rows');
    await setImmediate();

    expect(await store.getAllKeys()).toEqual([]);
});
