import {buildContactFields} from '@test/factories/contact_fields';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, getDocument} from '@test/factories/workspace';

import {searchContacts} from '../search/search_contacts';
import {createContact} from './create_contact';
import {updateContact} from './update_contact';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

function addContact(contactId, fields = {}) {
    return invokeAs(context, context.agent, createContact, {contact_id: contactId, fields: buildContactFields(fields)});
}

function editContact(contactId, fields, caller = context.agent) {
    return invokeAs(context, caller, updateContact, {contact_id: contactId, fields: buildContactFields(fields)});
}

async function searchContactIds(query) {
    const {items} = await invokeAs(context, context.agent, searchContacts, {query, cursor: null});
    return items.map(({id}) => id);
}

describe('updateContact', () => {
    it('replaces the fields of a contact that keeps its number', async () => {
        await addContact('noura', {phone: '0500000001', company: 'Najd'});

        await editContact('noura', {phone: '+966 50 000 0001', company: '', location: 'Riyadh'});

        expect(await getDocument(context, 'contacts', 'noura')).toMatchObject({
            phone: '+966500000001',
            company: null,
            location: 'Riyadh',
        });
    });

    it("copies the name and number to the contact's conversations", async () => {
        const conversation = await createConversation(context);

        await editContact(conversation.contact_id, {name: 'Sara', phone: '0500000002'});

        expect(await getDocument(context, 'conversations', conversation.id)).toEqual({
            ...conversation,
            contact_name: 'Sara',
            contact_phone: '+966500000002',
            revision: conversation.revision + 1,
        });
    });

    it('writes no conversation when the name and number are unchanged', async () => {
        const conversation = await createConversation(context);

        await editContact(conversation.contact_id, {name: conversation.contact_name, company: 'Najd'});

        expect(await getDocument(context, 'conversations', conversation.id)).toEqual(conversation);
    });

    it('replaces the name in the search index', async () => {
        await addContact('contact', {name: 'Noura'});

        await editContact('contact', {name: 'Sara'});

        expect([await searchContactIds('noura'), await searchContactIds('sara')]).toEqual([[], ['contact']]);
    });

    it('names the other contact when the number is taken', async () => {
        await Promise.all([addContact('noura', {phone: '0500000001'}), addContact('sara')]);

        await expect(editContact('sara', {phone: '00966500000001'})).rejects.toMatchObject({
            code: 'phone_number_taken',
            params: {contact_id: 'noura'},
        });
    });

    it('releases the previous number', async () => {
        await addContact('noura', {phone: '0500000001'});
        await editContact('noura', {phone: '0500000002'});

        expect(await addContact('sara', {phone: '0500000001'})).toEqual({contact_id: 'sara', is_existing: false});
    });

    it('gives a number to only one of two contacts that take it at once', async () => {
        await Promise.all([addContact('noura'), addContact('sara')]);

        const results = await Promise.allSettled(['noura', 'sara'].map((id) => editContact(id, {phone: '0500000001'})));

        expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
            {reason: {code: 'phone_number_taken'}},
        ]);
    });

    it('refuses an unknown contact', async () => {
        await expect(editContact('unknown', {})).rejects.toMatchObject({code: 'not_found'});
    });

    it('refuses restricted staff', async () => {
        await addContact('noura');

        await expect(editContact('noura', {}, context.restricted)).rejects.toMatchObject({code: 'permission_denied'});
    });
});
