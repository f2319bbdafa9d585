import {backOff} from 'exponential-backoff';
import {
    GrpcStatus,
    type DocumentData,
    type DocumentSnapshot,
    type Firestore,
    type WriteBatch,
} from 'firebase-admin/firestore';

import {DomainError} from '@domain/errors';

const MAX_ATTEMPT_COUNT = 15;

const CONFLICT_STATUSES: readonly unknown[] = [
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
];

class WriteConflictError extends Error {}

async function commitBatch(batch: WriteBatch): Promise<void> {
    try {
        await batch.commit();
    } catch (error) {
        const status = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
        throw CONFLICT_STATUSES.includes(status) ? new WriteConflictError() : error;
    }
}

/** Stores `data` on condition that the document is still as `snapshot` found it, whether present or absent. */
export function writeIfUnchanged<Data extends DocumentData>(
    batch: WriteBatch,
    snapshot: DocumentSnapshot<Data>,
    data: Data,
): void {
    if (snapshot.updateTime) {
        batch.update<Data, DocumentData>(snapshot.ref, data, {lastUpdateTime: snapshot.updateTime});
    } else {
        batch.create(snapshot.ref, data);
    }
}

/**
 * Runs `operation`, which reads without locks and fills `batch`, then commits the batch atomically. If a precondition
 * (`batch.create`, `writeIfUnchanged`) fails, it runs `operation` again, so `operation` must have no other side effect.
 * `Firestore.runTransaction` locks what it reads, which makes simultaneous writers of one document wait for seconds.
 */
export async function runOptimisticTransaction<Result>(
    firestore: Firestore,
    operation: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
    async function runAttempt(): Promise<Result> {
        const batch = firestore.batch();
        const result = await operation(batch);
        await commitBatch(batch);
        return result;
    }

    try {
        return await backOff(runAttempt, {
            numOfAttempts: MAX_ATTEMPT_COUNT,
            startingDelay: 25,
            maxDelay: 1000,
            jitter: 'full',
            retry: (error) => error instanceof WriteConflictError,
        });
    } catch (error) {
        if (error instanceof WriteConflictError) {
            throw new DomainError('server_busy', `write conflicted on all ${MAX_ATTEMPT_COUNT} attempts`);
        }
        throw error;
    }
}
