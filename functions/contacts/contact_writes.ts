import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';

import type {Contact, ContactFields} from '@domain/contact';
import {getSortName} from '@domain/search_text';

import {getCollection, type WorkspaceDatabase} from '../collections';
import {writeIfUnchanged} from '../optimistic_transaction';
import {indexContact} from '../search/search_index';
import {reservePhoneNumber} from './phone_reservation';

function buildContact({workspaceId}: WorkspaceDatabase, id: string, fields: ContactFields): Contact {
    return {...fields, id, workspace_id: workspaceId, sort_name: getSortName(fields.name)};
}

/** Returns the contact that already has `fields.phone`, or adds a new contact and its index entry to `batch`. */
export async function findOrInsertContact(
    batch: WriteBatch,
    database: WorkspaceDatabase,
    id: string,
    fields: ContactFields,
): Promise<Contact> {
    const phoneOwner = fields.phone && (await reservePhoneNumber(batch, database, fields.phone, id));
    if (phoneOwner) {
        return phoneOwner;
    }
    const contact = buildContact(database, id, fields);
    batch.create(getCollection(database, 'contacts').doc(id), contact);
    indexContact(batch, database, contact);
    return contact;
}

/** Adds to `batch` the new fields, and their copies in the search index and on the contact's conversations. */
export async function replaceContactFields(
    batch: WriteBatch,
    database: WorkspaceDatabase,
    snapshot: DocumentSnapshot<Contact>,
    fields: ContactFields,
): Promise<void> {
    const contact = buildContact(database, snapshot.id, fields);
    writeIfUnchanged(batch, snapshot, contact);
    indexContact(batch, database, contact);

    const {docs} = await getCollection(database, 'conversations').where('contact_id', '==', contact.id).get();
    for (const conversationSnapshot of docs) {
        const conversation = conversationSnapshot.data();
        if (conversation.contact_name !== contact.name || conversation.contact_phone !== contact.phone) {
            writeIfUnchanged(batch, conversationSnapshot, {
                ...conversation,
                contact_name: contact.name,
                contact_phone: contact.phone,
                revision: conversation.revision + 1,
            });
        }
    }
}
