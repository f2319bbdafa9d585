import {createHash} from 'node:crypto';

import type {Contact} from '@domain/contact';
import {normalizeLine} from '@domain/contact_schema';
import {MAX_CONTACT_FIELD_CHARACTERS} from '@domain/limits';
import {formatPhoneNumber} from '@domain/phone_number';

import {getCollection} from '../collections';
import {runOptimisticTransaction} from '../optimistic_transaction';
import type {WorkspaceContext} from '../services';
import {findOrInsertContact} from './contact_writes';

/** `phone` is in E.164. */
type ChannelCustomer = {channel_id: string; external_customer_id: string; name: string | null; phone: string | null};

const FALLBACK_NAME_DIGIT_COUNT = 6;

function getContactId({channel_id, external_customer_id}: ChannelCustomer): string {
    return createHash('sha256').update(`${channel_id}/${external_customer_id}`).digest('hex');
}

/** The fallbacks hold no word, so they read the same in every language. */
function getContactName({name, phone}: ChannelCustomer, contactId: string): string {
    const profileName = normalizeLine(name ?? '')
        .slice(0, MAX_CONTACT_FIELD_CHARACTERS)
        .replace(/\p{Surrogate}$/u, '');
    if (profileName) {
        return profileName;
    }
    return phone ? formatPhoneNumber(phone) : `#${contactId.replace(/\D/g, '').slice(0, FALLBACK_NAME_DIGIT_COUNT)}`;
}

/** Returns the customer's contact, or the contact that has their number, or a new one. Changes no existing contact. */
export function ensureContact(context: WorkspaceContext, customer: ChannelCustomer): Promise<Contact> {
    const contactId = getContactId(customer);
    return runOptimisticTransaction(context.firestore, async (batch) => {
        const existingContact = (await getCollection(context, 'contacts').doc(contactId).get()).data();
        return (
            existingContact ??
            findOrInsertContact(batch, context, contactId, {
                name: getContactName(customer, contactId),
                phone: customer.phone,
                email: null,
                company: null,
                location: null,
                label_ids: [],
            })
        );
    });
}
