import {getCollection, type WorkspaceDatabase} from '../collections';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {isFallbackName, normalizeProfileName} from './contact_name';
import {replaceContactFields} from './contact_writes';
import {reservePhoneNumber} from './phone_reservation';

/** Replaces a fallback name with `profileName`. Any other name stays, because staff may have typed it. */
export function completeContactName(
    database: WorkspaceDatabase,
    contactId: string,
    profileName: string | null,
): Promise<void> {
    const name = normalizeProfileName(profileName);
    return runOptimisticTransaction(database.firestore, async (batch) => {
        const snapshot = await getCollection(database, 'contacts').doc(contactId).get();
        const contact = snapshot.data();
        if (name && contact && isFallbackName(contact.name, contact.phone)) {
            await replaceContactFields(batch, database, snapshot, {...contact, name});
        }
    });
}

/** Gives `phone` to a contact that has no number, unless another contact has it. */
export function completeContactPhone(database: WorkspaceDatabase, contactId: string, phone: string): Promise<void> {
    return runOptimisticTransaction(database.firestore, async (batch) => {
        const snapshot = await getCollection(database, 'contacts').doc(contactId).get();
        const contact = snapshot.data();
        if (contact?.phone !== null) {
            return;
        }
        const phoneOwner = await reservePhoneNumber(batch, database, phone, contactId);
        if (!phoneOwner) {
            await replaceContactFields(batch, database, snapshot, {...contact, phone});
        }
    });
}
