import {createServerContext} from '@test/factories/server_context';
import {getDocuments} from '@test/factories/workspace';

import {getCollection} from './collections';
import {runOptimisticTransaction, writeIfUnchanged} from './optimistic_transaction';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

it('loses none of several simultaneous writes, starting from no document', async () => {
    const reference = context.firestore.doc(`workspaces/${context.workspaceId}/counters/total`);
    const incrementCounter = () =>
        runOptimisticTransaction(context.firestore, async (batch) => {
            const snapshot = await reference.get();
            writeIfUnchanged(batch, snapshot, {count: (snapshot.get('count') ?? 0) + 1});
        });

    await Promise.all(Array.from({length: 6}, incrementCounter));

    expect((await reference.get()).data()).toEqual({count: 6});
});

it('does not repeat an operation that throws', async () => {
    const operation = jest.fn().mockRejectedValue(new Error('denied'));

    await expect(runOptimisticTransaction(context.firestore, operation)).rejects.toThrow('denied');

    expect(operation).toHaveBeenCalledTimes(1);
});

it('rejects with server_busy and writes nothing when every attempt conflicts', async () => {
    const labels = getCollection(context, 'labels');

    const transaction = runOptimisticTransaction(context.firestore, async (batch) => {
        batch.create(labels.doc('new'), {id: 'new'});
        batch.create(labels.doc(context.label.id), context.label);
    });

    await expect(transaction).rejects.toMatchObject({code: 'server_busy'});
    expect(await getDocuments(context, 'labels')).toEqual([context.label]);
});
