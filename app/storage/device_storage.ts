import type {Schema} from 'yup';

import {DomainError} from '@domain/errors';
import type {KeyValueStore} from '@services/app_services';

export type StorageFormat<Data> = {
    /** Increment it whenever the shape changes, and make `parse` convert the earlier versions. */
    version: number;
    /** Throws if `data` is invalid. */
    parse: (data: unknown, storedVersion: number) => Data;
};

export type DeviceStorage = ReturnType<typeof createDeviceStorage>;

/** Holds the copy of server data, as opposed to what the user wrote. */
export const CACHE_PREFIX = 'cache/';
const UNREADABLE_PREFIX = 'unreadable/';

/** The first version of a format that `schema` describes. */
export function defineFormat<Data>(schema: Schema<Data>): StorageFormat<Data> {
    return {version: 1, parse: (data) => schema.validateSync(data, {strict: true})};
}

function parseStoredText<Data>(text: string, format: StorageFormat<Data>): Data {
    const stored: unknown = JSON.parse(text);
    if (typeof stored !== 'object' || stored === null || !('version' in stored) || !('data' in stored)) {
        throw new TypeError('stored value is not {version, data}');
    }
    if (typeof stored.version !== 'number' || stored.version > format.version) {
        throw new RangeError(`stored version must be a number of at most ${format.version}`);
    }
    return format.parse(stored.data, stored.version);
}

/** Keeps `{version, data}` values under `<scope>/<name>`. `scope` is an account's id, or `device`. */
export function createDeviceStorage(store: KeyValueStore, scope: string) {
    const getKey = (name: string) => `${scope}/${name}`;
    const destroyedPrefixes: string[] = [];

    async function writeText(name: string, text: string): Promise<void> {
        if (destroyedPrefixes.some((prefix) => name.startsWith(prefix))) {
            return;
        }
        try {
            await store.setItem(getKey(name), text);
        } catch (error) {
            throw new DomainError('storage_write_failed', `cannot write (${name}): ${String(error)}`);
        }
    }

    function removeValues(names: string[]): Promise<void> {
        return names.length > 0 ? store.multiRemove(names.map(getKey)) : Promise.resolve();
    }

    async function listNames(prefix: string): Promise<string[]> {
        const keys = await store.getAllKeys();
        return keys.filter((key) => key.startsWith(getKey(prefix))).map((key) => key.slice(scope.length + 1));
    }

    /** Resolves to null when nothing is stored. An invalid value is moved aside, so that it is reported only once. */
    async function readValue<Data>(name: string, format: StorageFormat<Data>): Promise<Data | null> {
        let text: string | null = null;
        try {
            text = await store.getItem(getKey(name));
            return text === null ? null : parseStoredText(text, format);
        } catch {
            if (text !== null) {
                await writeText(UNREADABLE_PREFIX + name, text);
                await removeValues([name]);
            }
            throw new DomainError('stored_value_unreadable', `stored value (${name}) cannot be read or is invalid`);
        }
    }

    return {
        listNames,
        readValue,
        removeValues,

        /** Reads every value whose name starts with `prefix`. An unreadable one goes to `onError`; the rest load. */
        async readValues<Data>(prefix: string, format: StorageFormat<Data>, onError: (error: unknown) => void) {
            const values: Data[] = [];
            const appendValue = async (name: string) => {
                const value = await readValue(name, format);
                if (value !== null) {
                    values.push(value);
                }
            };
            await Promise.all((await listNames(prefix)).map((name) => appendValue(name).catch(onError)));
            return values;
        },

        /** Rejects with `storage_write_failed`. */
        writeValue<Data>(name: string, format: StorageFormat<Data>, data: Data): Promise<void> {
            return writeText(name, JSON.stringify({version: format.version, data}));
        },

        /** Removes every value under `prefix`, and ignores later writes there from work that is still in flight. */
        async destroy(prefix = ''): Promise<void> {
            destroyedPrefixes.push(prefix);
            await removeValues(await listNames(prefix));
        },
    };
}
