import type {QueryKey} from '@tanstack/react-query';
import {array, string} from 'yup';

import type {Role} from '@domain/agent';
import {CACHE_PREFIX, defineFormat, type DeviceStorage, type StorageFormat} from '@storage/device_storage';

/** The first element names the kind of data, such as `inbox` or `thread`. */
export type CacheKey = readonly [string, ...(string | number)[]];

const MAX_ENTRIES_PER_KIND = 30;
const RECENT_NAMES_FORMAT = defineFormat(array(string().required()).required());

/** The current role of each account's storage, and the last of its writes, which run one after another. */
const writeStatesByStorage = new WeakMap<DeviceStorage, {role: Role; lastWrite: Promise<void>}>();

export type StoredCache = ReturnType<typeof createStoredCache>;

/**
 * The device's copy of server data. It is kept by role, so that a new role never reads what an earlier one stored.
 * The copy is expendable: when a read or a write fails, the listener supplies the data anyway.
 */
export function createStoredCache(storage: DeviceStorage, role: Role) {
    const rolePrefix = `${CACHE_PREFIX}${role}/`;
    const getName = (key: QueryKey) => rolePrefix + key.join('/');
    // Not validated again: the server wrote it, and a schema would delay the first rows.
    const getFormat = <Data>(): StorageFormat<Data> => ({version: 1, parse: (data) => data as Data});
    const ignoreFailure = () => undefined;

    const writeState = writeStatesByStorage.get(storage) ?? {role, lastWrite: Promise.resolve()};
    writeState.role = role;
    writeStatesByStorage.set(storage, writeState);

    function scheduleWrite(write: () => Promise<void>): void {
        // The listeners of an earlier role store their data as they stop, which is after the new role's purge.
        if (writeState.role === role) {
            writeState.lastWrite = writeState.lastWrite.then(write).catch(ignoreFailure);
        }
    }

    async function evictLeastRecent(key: CacheKey): Promise<void> {
        const listName = `${rolePrefix}recent/${key[0]}`;
        const name = getName(key);
        const previousNames = (await storage.readValue(listName, RECENT_NAMES_FORMAT)) ?? [];
        if (previousNames[0] !== name) {
            const names = [name, ...previousNames.filter((previousName) => previousName !== name)];
            await storage.removeValues(names.slice(MAX_ENTRIES_PER_KIND));
            await storage.writeValue(listName, RECENT_NAMES_FORMAT, names.slice(0, MAX_ENTRIES_PER_KIND));
        }
    }

    scheduleWrite(async () => {
        const names = await storage.listNames(CACHE_PREFIX);
        await storage.removeValues(names.filter((name) => !name.startsWith(rolePrefix)));
    });

    function removeData(key: QueryKey): void {
        scheduleWrite(() => storage.removeValues([getName(key)]));
    }

    return {
        removeData,

        async readData<Data>(key: CacheKey): Promise<Data | undefined> {
            return (await storage.readValue(getName(key), getFormat<Data>()).catch(ignoreFailure)) ?? undefined;
        },

        /** Null or undefined removes the entry. */
        writeData<Data>(key: CacheKey, data: Data): void {
            if (data === null || data === undefined) {
                removeData(key);
                return;
            }
            scheduleWrite(async () => {
                await evictLeastRecent(key);
                await storage.writeValue(getName(key), getFormat<Data>(), data);
            });
        },
    };
}
