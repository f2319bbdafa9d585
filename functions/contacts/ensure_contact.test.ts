import {MAX_CONTACT_FIELD_CHARACTERS} from '@domain/limits';
import {buildContact} from '@test/factories/documents';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createDocument, getDocuments, updateDocument} from '@test/factories/workspace';

import {searchContacts} from '../search/search_contacts';
import {ensureContact} from './ensure_contact';

const CUSTOMER = {channel_id: 'whatsapp', external_customer_id: '966500000001', name: 'Noura', phone: '+966500000001'};

let context;

beforeEach(async () => {
    context = await createServerContext();
});

describe('ensureContact', () => {
    it('creates a searchable contact', async () => {
        const contact = await ensureContact(context, CUSTOMER);

        const {items} = await invokeAs(context, context.agent, searchContacts, {query: 'noura', cursor: null});
        expect(contact).toMatchObject({name: 'Noura', phone: CUSTOMER.phone, workspace_id: context.workspaceId});
        expect(items).toEqual([contact]);
    });

    it.each([
        ['one customer', Array(4).fill(CUSTOMER)],
        ['one customer with no number', Array(4).fill({...CUSTOMER, phone: null})],
        ['one number on two channels', [CUSTOMER, {...CUSTOMER, channel_id: 'webchat'}]],
    ])('creates one contact for simultaneous messages from %s', async (_, customers) => {
        const contacts = await Promise.all(customers.map((customer) => ensureContact(context, customer)));

        expect(await getDocuments(context, 'contacts')).toEqual([contacts[0]]);
        expect(new Set(contacts.map(({id}) => id)).size).toBe(1);
    });

    it('returns the contact that already has the number', async () => {
        const contact = await createDocument(context, 'contacts', buildContact({phone: CUSTOMER.phone}));

        expect(await ensureContact(context, CUSTOMER)).toEqual(contact);
    });

    it('creates separate contacts for one external id on two channels', async () => {
        await ensureContact(context, {...CUSTOMER, channel_id: 'messenger', phone: null});
        await ensureContact(context, {...CUSTOMER, channel_id: 'instagram', phone: null});

        expect(await getDocuments(context, 'contacts')).toHaveLength(2);
    });

    it('keeps an edited name', async () => {
        const {id} = await ensureContact(context, CUSTOMER);
        await updateDocument(context, 'contacts', id, {name: 'Noura (VIP)'});

        expect(await ensureContact(context, CUSTOMER)).toMatchObject({id, name: 'Noura (VIP)'});
    });

    it.each([null, ' \u200f '])('uses the formatted number when the name is %j', async (name) => {
        expect(await ensureContact(context, {...CUSTOMER, name})).toMatchObject({name: '+966 50 000 0001'});
    });

    it('uses a numeric id when there is no name and no number', async () => {
        const contact = await ensureContact(context, {...CUSTOMER, name: null, phone: null});

        expect(contact.name).toMatch(/^#\d{6}$/);
    });

    it('truncates a long name without splitting a surrogate pair', async () => {
        const fittingName = 'a'.repeat(MAX_CONTACT_FIELD_CHARACTERS - 1);

        expect(await ensureContact(context, {...CUSTOMER, name: `${fittingName}🌸`})).toMatchObject({
            name: fittingName,
        });
    });
});
