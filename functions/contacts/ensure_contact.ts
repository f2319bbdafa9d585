import type {Contact} from '@domain/contact';

import {getCollection} from '../collections';
import {createHashId} from '../hash_id';
import {runOptimisticTransaction} from '../optimistic_transaction';
import type {WorkspaceContext} from '../services';
import {buildFallbackName, normalizeProfileName} from './contact_name';
import {findOrInsertContact} from './contact_writes';

/** `phone` is in E.164. */
type ChannelCustomer = {channel_id: string; external_customer_id: string; name: string | null; phone: string | null};

/** Returns the customer's contact, or the contact that has their number, or a new one. Changes no existing contact. */
export function ensureContact(context: WorkspaceContext, customer: ChannelCustomer): Promise<Contact> {
    const contactId = createHashId(customer.channel_id, customer.external_customer_id);
    return runOptimisticTransaction(context.firestore, async (batch) => {
        const existingContact = (await getCollection(context, 'contacts').doc(contactId).get()).data();
        return (
            existingContact ??
            findOrInsertContact(batch, context, contactId, {
                name: normalizeProfileName(customer.name) ?? buildFallbackName(contactId, customer.phone),
                phone: customer.phone,
                email: null,
                company: null,
                location: null,
                label_ids: [],
            })
        );
    });
}
