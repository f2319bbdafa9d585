import {randomUUID} from 'node:crypto';

import {MAX_LABELS_PER_DOCUMENT} from '@domain/limits';
import {buildContactFields} from '@test/factories/contact_fields';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {getDocument, getDocuments} from '@test/factories/workspace';

import {createContact} from './create_contact';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

function submitContact(fields, {contactId = randomUUID(), caller = context.agent} = {}) {
    return invokeAs(context, caller, createContact, {contact_id: contactId, fields: buildContactFields(fields)});
}

describe('createContact', () => {
    it('stores the typed fields in their normalized form', async () => {
        const fields = {
            name: ' أحمد ',
            phone: '٠٥٠٠٠٠٠٠٠١',
            email: 'Ahmad@Najd.example',
            label_ids: [context.label.id],
        };

        await submitContact(fields, {contactId: 'ahmad'});

        expect(await getDocument(context, 'contacts', 'ahmad')).toEqual({
            id: 'ahmad',
            workspace_id: context.workspaceId,
            name: 'أحمد',
            sort_name: 'احمد',
            phone: '+966500000001',
            email: 'ahmad@najd.example',
            company: null,
            location: null,
            label_ids: [context.label.id],
        });
    });

    it('stores no unknown field', async () => {
        await submitContact({plan: 'enterprise'}, {contactId: 'noura'});

        expect(await getDocument(context, 'contacts', 'noura')).not.toHaveProperty('plan');
    });

    it('drops the id of a deleted label', async () => {
        await submitContact({label_ids: ['deleted', context.label.id]}, {contactId: 'noura'});

        expect(await getDocument(context, 'contacts', 'noura')).toMatchObject({label_ids: [context.label.id]});
    });

    it('returns the contact that has the number, unchanged', async () => {
        await submitContact({name: 'Noura', phone: '0500000001'}, {contactId: 'noura'});

        const response = await submitContact({name: 'Sara', phone: '+966 50 000 0001'});

        expect(response).toEqual({contact_id: 'noura', is_existing: true});
        expect(await getDocuments(context, 'contacts')).toMatchObject([{name: 'Noura'}]);
    });

    it('answers a repeated call like the first', async () => {
        await submitContact({phone: '0500000001'}, {contactId: 'noura'});

        const response = await submitContact({phone: '0500000001'}, {contactId: 'noura'});

        expect(response).toEqual({contact_id: 'noura', is_existing: false});
    });

    it('creates one contact when three agents add one number at once', async () => {
        const callers = [context.agent, context.colleague, context.supervisor];

        const responses = await Promise.all(callers.map((caller) => submitContact({phone: '0500000001'}, {caller})));

        expect(responses.filter(({is_existing}) => !is_existing)).toHaveLength(1);
        expect(await getDocuments(context, 'contacts')).toHaveLength(1);
    });

    it.each([
        ['invalid_phone_number', {phone: '05000'}],
        ['invalid_request', {name: ' '}],
        ['invalid_request', {email: 'noura@'}],
        ['too_many_labels', {label_ids: Array.from({length: MAX_LABELS_PER_DOCUMENT + 1}, () => randomUUID())}],
    ])('refuses invalid fields with %s (%#)', async (code, fields) => {
        await expect(submitContact(fields)).rejects.toMatchObject({code});
    });

    it('refuses restricted staff', async () => {
        await expect(submitContact({}, {caller: context.restricted})).rejects.toMatchObject({
            code: 'permission_denied',
        });
    });
});
