import type {DocumentReference, WriteBatch} from 'firebase-admin/firestore';

import {getWorkspacePath} from '@domain/collections';
import type {Contact} from '@domain/contact';

import {getCollection, getTypedCollection, type WorkspaceDatabase} from '../collections';
import {writeIfUnchanged} from '../optimistic_transaction';

/** Firestore has no unique constraint. Two batches that take one number conflict on this document. `id` is the number. */
type PhoneReservation = {id: string; contact_id: string};

function getReservationReference(database: WorkspaceDatabase, phone: string): DocumentReference<PhoneReservation> {
    const path = getWorkspacePath(database.workspaceId, 'contactPhones');
    return getTypedCollection<PhoneReservation>(database.firestore, path).doc(phone);
}

/** Returns the contact that already has `phone`. If there is none, reserves it for `contactId` in `batch`. */
export async function reservePhoneNumber(
    batch: WriteBatch,
    database: WorkspaceDatabase,
    phone: string,
    contactId: string,
): Promise<Contact | undefined> {
    // Read first, so that a number taken after the query below fails this document's precondition.
    const reservation = await getReservationReference(database, phone).get();
    const {docs} = await getCollection(database, 'contacts').where('phone', '==', phone).limit(1).get();
    const owner = docs[0]?.data();
    if (!owner) {
        writeIfUnchanged(batch, reservation, {id: phone, contact_id: contactId});
    }
    return owner;
}
