import {isDeepStrictEqual} from 'node:util';

import type {DocumentData, DocumentReference, Firestore} from 'firebase-admin/firestore';

export type Write = {
    action: 'create' | 'update' | 'delete';
    /** Names the document for the admin. Holds no secret. */
    subject: string;
    reference: DocumentReference;
    fields: DocumentData;
};

/** An update holds only the fields that differ, so it cannot undo a concurrent change to any other field. */
export function planUpsert<Data extends DocumentData>(
    subject: string,
    reference: DocumentReference<Data>,
    storedData: Data | undefined,
    data: Data,
): Write[] {
    if (!storedData) {
        return [{action: 'create', subject, reference, fields: data}];
    }
    const changedEntries = Object.entries(data).filter(
        ([field, value]) => !isDeepStrictEqual(storedData[field], value),
    );
    if (changedEntries.length === 0) {
        return [];
    }
    return [{action: 'update', subject, reference, fields: Object.fromEntries(changedEntries)}];
}

export function planDeletion(subject: string, reference: DocumentReference): Write {
    return {action: 'delete', subject, reference, fields: {}};
}

export function describeWrite({action, subject, fields}: Write): string {
    return action === 'update' ? `update ${subject} (${Object.keys(fields).join(', ')})` : `${action} ${subject}`;
}

/** One atomic batch. `create` fails if another run took the document, such as a channel route, in the meantime. */
export async function commitWrites(firestore: Firestore, writes: Write[]): Promise<void> {
    const batch = firestore.batch();
    for (const {action, reference, fields} of writes) {
        if (action === 'create') {
            batch.create(reference, fields);
        } else if (action === 'update') {
            batch.update(reference, fields);
        } else {
            batch.delete(reference);
        }
    }
    await batch.commit();
}
