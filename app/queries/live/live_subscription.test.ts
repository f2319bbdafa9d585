import {QueryClient} from '@tanstack/react-query';

import {createDeviceStorage} from '@storage/device_storage';
import {createMemoryKeyValueStore} from '@test/factories/memory_key_value_store';

import {startLiveSubscription} from './live_subscription';
import {createStoredCache} from './stored_cache';

const KEY = ['inbox', 'mine'];

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function startSubscription(storedRows) {
    const queryClient = new QueryClient();
    const storedCache = createStoredCache(createDeviceStorage(createMemoryKeyValueStore(), 'account'), 'agent');
    storedCache.writeData(KEY, storedRows);
    await advanceTime();
    const observers = [];
    const listen = (observer) => {
        observers.push(observer);
        return () => undefined;
    };
    startLiveSubscription({key: KEY, listen, selectStoredData: (rows) => rows}, queryClient, storedCache);
    await advanceTime();
    return {
        observers,
        storedCache,
        getState: () => queryClient.getQueryData(KEY),
        emitSnapshot: (rows, {isFromCache = false} = {}) => observers.at(-1).onSnapshot(() => rows, isFromCache),
        emitError: (code) => observers.at(-1).onError({code}),
    };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("keeps the stored rows and turns offline when Firestore's cache answers with nothing", async () => {
    const {emitSnapshot, getState} = await startSubscription(['stored']);

    emitSnapshot([], {isFromCache: true});
    await advanceTime(10_000);

    expect(getState()).toMatchObject({data: ['stored'], status: 'offline'});
});

it('stays live through a brief snapshot from the cache', async () => {
    const {emitSnapshot, getState} = await startSubscription();
    emitSnapshot(['first']);

    emitSnapshot(['second'], {isFromCache: true});

    expect(getState()).toMatchObject({data: ['second'], status: 'live'});
});

it("stores the server's rows on the device", async () => {
    const {emitSnapshot, storedCache} = await startSubscription(['stored']);

    emitSnapshot(['current']);
    await advanceTime(1000);

    expect(await storedCache.readData(KEY)).toEqual(['current']);
});

it('doubles the delay between resubscriptions', async () => {
    const {emitError, observers} = await startSubscription();
    emitError('unavailable');
    await advanceTime(1000);

    emitError('unavailable');
    await advanceTime(1999);
    const countBeforeDelay = observers.length;
    await advanceTime(1);

    expect([countBeforeDelay, observers.length]).toEqual([2, 3]);
});

it('is live again after a resubscription succeeds', async () => {
    const {emitError, emitSnapshot, getState} = await startSubscription(['stored']);
    emitError('unavailable');
    await advanceTime(1000);

    emitSnapshot(['current']);

    expect(getState()).toMatchObject({data: ['current'], status: 'live'});
});

it('deletes the data from memory and from the device when access is denied', async () => {
    const {emitError, getState, storedCache} = await startSubscription(['stored']);

    emitError('permission-denied');
    await advanceTime();

    expect(getState()).toMatchObject({data: undefined, status: 'denied'});
    expect(await storedCache.readData(KEY)).toBeUndefined();
});

it("ignores Firestore's cached snapshot after access was denied", async () => {
    const {emitError, emitSnapshot, getState} = await startSubscription();
    emitError('permission-denied');
    await advanceTime(1000);

    emitSnapshot(['no longer readable'], {isFromCache: true});
    await advanceTime(10_000);

    expect(getState()).toMatchObject({data: undefined, status: 'denied'});
});
