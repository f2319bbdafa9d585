import {getCollection, type WorkspaceDatabase} from '../collections';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {isFallbackName, normalizeProfileName} from './contact_name';
import {replaceContactFields} from './contact_writes';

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
