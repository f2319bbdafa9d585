import {GrpcStatus} from 'firebase-admin/firestore';

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));

/**
 * The part of firebase-admin's Firestore that the send path uses, with atomic batches and preconditions. The emulator
 * would need most of an hour for a thousand schedules. `waitForLatency` runs before each read and each commit.
 */
export function createMemoryFirestore({waitForLatency, onCreate}) {
    const documentsByPath = new Map();
    let lastUpdateTime = 0;

    function getSnapshot(path) {
        const {data, updateTime} = documentsByPath.get(path) ?? {};
        const ref = createDocumentReference(path);
        return {id: ref.id, ref, exists: data !== undefined, updateTime, data: () => data};
    }

    function createDocumentReference(path) {
        return {path, id: path.split('/').at(-1), get: () => waitForLatency().then(() => getSnapshot(path))};
    }

    function createQuery(path, steps) {
        const addStep = (step) => createQuery(path, [...steps, step]);
        return {
            withConverter: () => createQuery(path, steps),
            doc: (id) => createDocumentReference(`${path}/${id}`),
            where: (field, operator, value) => {
                if (operator !== '==') {
                    throw new Error(`operator (${operator}) is not implemented`);
                }
                return addStep((docs) => docs.filter((snapshot) => snapshot.data()[field] === value));
            },
            orderBy: (field, direction) =>
                addStep((docs) =>
                    docs.sort((a, b) => (a.data()[field] - b.data()[field]) * (direction === 'desc' ? -1 : 1)),
                ),
            limit: (count) => addStep((docs) => docs.slice(0, count)),
            async get() {
                await waitForLatency();
                const paths = [...documentsByPath.keys()].filter((candidate) => getParentPath(candidate) === path);
                return {docs: steps.reduce((docs, step) => step(docs), paths.map(getSnapshot))};
            },
        };
    }

    function createBatch() {
        const writes = [];
        const getUpdateTime = (ref) => documentsByPath.get(ref.path)?.updateTime;
        return {
            set: (ref, data) => writes.push({ref, data, isAllowed: () => true}),
            create: (ref, data) => writes.push({ref, data, isAllowed: () => getUpdateTime(ref) === undefined}),
            update: (ref, data, precondition) =>
                writes.push({ref, data, isAllowed: () => getUpdateTime(ref) === precondition.lastUpdateTime}),
            async commit() {
                await waitForLatency();
                if (!writes.every(({isAllowed}) => isAllowed())) {
                    throw Object.assign(new Error('precondition failed'), {code: GrpcStatus.FAILED_PRECONDITION});
                }
                for (const {ref, data} of writes) {
                    const isNew = !documentsByPath.has(ref.path);
                    documentsByPath.set(ref.path, {data, updateTime: ++lastUpdateTime});
                    if (isNew) {
                        onCreate(ref.path, data);
                    }
                }
            },
        };
    }

    return {
        collection: (path) => createQuery(path, []),
        batch: createBatch,
        putDocument: (path, data) => documentsByPath.set(path, {data, updateTime: ++lastUpdateTime}),
    };
}
