import {DomainError} from '@domain/errors';

import type {Callable} from '../callable';
import {getCollection} from '../collections';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {contactRequestSchema, parseContactFields} from './contact_request';
import {replaceContactFields} from './contact_writes';
import {reservePhoneNumber} from './phone_reservation';

export const updateContact: Callable<'updateContact'> = {
    audience: 'customer_access',
    requestSchema: contactRequestSchema,
    async handleRequest(context, {contact_id: contactId, fields: typedFields}) {
        const fields = await parseContactFields(context, typedFields);
        await runOptimisticTransaction(context.firestore, async (batch) => {
            const snapshot = await getCollection(context, 'contacts').doc(contactId).get();
            if (!snapshot.exists) {
                throw new DomainError('not_found', `contact (${contactId}) does not exist`);
            }
            const phoneOwner = fields.phone && (await reservePhoneNumber(batch, context, fields.phone, contactId));
            if (phoneOwner && phoneOwner.id !== contactId) {
                throw new DomainError('phone_number_taken', `phone belongs to contact (${phoneOwner.id})`, {
                    contact_id: phoneOwner.id,
                });
            }
            await replaceContactFields(batch, context, snapshot, fields);
        });
        return null;
    },
};
