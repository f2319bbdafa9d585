import {SEARCH_PAGE_SIZE} from '@domain/limits';
import {countDocumentReads, indexContacts} from '@test/factories/search_entries';
import {createServerContext, invokeAs} from '@test/factories/server_context';

import {searchContacts} from './search_contacts';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

function requestSearch(query, {cursor = null, caller = context.agent} = {}) {
    return invokeAs(context, caller, searchContacts, {query, cursor});
}

function indexNumberedContacts(contactCount) {
    return indexContacts(
        context,
        Array.from({length: contactCount}, (_, index) => ({name: `Noura ${100 + index}`})),
    );
}

describe('searchContacts', () => {
    it.each([
        'فاطمه',
        'Fatima@Najd.example',
        'interiors',
        '٠٥٠٠٠٠٠٠٠١',
        '0500000001',
        '00966500000001',
        '+966 50 000 0001',
        '05000',
        '0001',
    ])('finds the contact by %j', async (query) => {
        const [contact] = await indexContacts(context, [
            {name: 'فاطمة', phone: '+966500000001', email: 'fatima@najd.example', company: 'Najd Interiors'},
            {name: 'Sara', phone: '+966551234567', email: 'sara@najd.example'},
        ]);

        expect(await requestSearch(query)).toEqual({items: [contact], cursor: null});
    });

    it('returns pages in name order', async () => {
        const contacts = await indexNumberedContacts(SEARCH_PAGE_SIZE + 3);

        const firstPage = await requestSearch('noura');
        const lastPage = await requestSearch('noura', {cursor: firstPage.cursor});

        expect(firstPage.items).toEqual(contacts.slice(0, SEARCH_PAGE_SIZE));
        expect(lastPage).toEqual({items: contacts.slice(SEARCH_PAGE_SIZE), cursor: null});
    });

    it('reads only the caller and one page when every contact matches', async () => {
        await indexNumberedContacts(3 * SEARCH_PAGE_SIZE);

        expect(await countDocumentReads(() => requestSearch('noura'))).toBe(1 + SEARCH_PAGE_SIZE);
    });

    it('refuses restricted staff', async () => {
        await expect(requestSearch('noura', {caller: context.restricted})).rejects.toMatchObject({
            code: 'permission_denied',
        });
    });
});
