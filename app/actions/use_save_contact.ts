import {useMutation, useQueryClient} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useRef, useState} from 'react';

import type {ContactFields} from '@domain/contact';
import {DomainError} from '@domain/errors';
import {CONTACT_PAGES_QUERY_KEY} from '@queries/contact_list';
import {SEARCH_QUERY_KEY} from '@queries/search';
import {useSession} from '@session/session_context';

/**
 * Creates a contact when `contactId` is undefined. The mutation resolves to the contact's id, and rejects with
 * `phone_number_taken` when another contact has the number.
 */
export function useSaveContact(contactId: string | undefined) {
    const {callFunction} = useSession();
    const queryClient = useQueryClient();
    const [newContactId] = useState(() => randomUUID());
    const attemptCountRef = useRef(0);

    async function updateContact(id: string, fields: ContactFields): Promise<string> {
        await callFunction('updateContact', {contact_id: id, fields});
        return id;
    }

    async function createContact(fields: ContactFields): Promise<string> {
        attemptCountRef.current += 1;
        const {contact_id, is_existing} = await callFunction('createContact', {contact_id: newContactId, fields});
        if (is_existing) {
            throw new DomainError('phone_number_taken', `phone belongs to contact (${contact_id})`, {contact_id});
        }
        // An earlier attempt whose response was lost may have created the contact with other fields.
        return attemptCountRef.current > 1 ? updateContact(contact_id, fields) : contact_id;
    }

    return useMutation({
        mutationFn: (fields: ContactFields) => (contactId ? updateContact(contactId, fields) : createContact(fields)),
        onSuccess: () => {
            void queryClient.invalidateQueries({queryKey: CONTACT_PAGES_QUERY_KEY});
            void queryClient.invalidateQueries({queryKey: SEARCH_QUERY_KEY});
        },
        meta: {isErrorHandled: true},
    });
}
