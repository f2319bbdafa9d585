import type {Callable} from '../callable';
import {getCollection} from '../collections';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {contactRequestSchema, parseContactFields} from './contact_request';
import {findOrInsertContact} from './contact_writes';

/** The app chooses `contact_id`, so a repeated call creates no second contact. */
export const createContact: Callable<'createContact'> = {
    audience: 'customer_access',
    requestSchema: contactRequestSchema,
    async handleRequest(context, {contact_id: contactId, fields: typedFields}) {
        const fields = await parseContactFields(context, typedFields);
        const contact = await runOptimisticTransaction(context.firestore, async (batch) => {
            const existingContact = (await getCollection(context, 'contacts').doc(contactId).get()).data();
            return existingContact ?? findOrInsertContact(batch, context, contactId, fields);
        });
        return {contact_id: contact.id, is_existing: contact.id !== contactId};
    },
};
