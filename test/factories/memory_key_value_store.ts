/** Set `isFull` to make every write fail. */
export function createMemoryKeyValueStore() {
    const store = {
        values: new Map(),
        isFull: false,
        getItem: async (key) => store.values.get(key) ?? null,
        setItem: async (key, value) => {
            if (store.isFull) {
                throw new Error('database or disk is full');
            }
            store.values.set(key, value);
        },
        multiRemove: async (keys) => keys.forEach((key) => store.values.delete(key)),
        getAllKeys: async () => [...store.values.keys()],
    };
    return store;
}
