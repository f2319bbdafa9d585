import type {WorkspaceCollections} from '@domain/collections';

import {getCollection, type WorkspaceDatabase} from './collections';

/** Omits the ids that have no document. */
export async function getDocumentsById<Name extends keyof WorkspaceCollections>(
    database: WorkspaceDatabase,
    name: Name,
    ids: readonly string[],
): Promise<WorkspaceCollections[Name][]> {
    const collection = getCollection(database, name);
    const snapshots = await Promise.all([...new Set(ids)].map((id) => collection.doc(id).get()));
    return snapshots.map((snapshot) => snapshot.data()).filter((data) => data !== undefined);
}
