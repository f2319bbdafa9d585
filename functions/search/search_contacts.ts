import {matchesSearchQuery} from '@domain/search_text';

import type {Callable} from '../callable';
import {getContactIndex, getContactSearchText} from './search_index';
import {createSearchSource, getSearchPage, searchRequestSchema} from './search_page';

/** Finds contacts by name, phone, email and company, in the order of the Customers list. */
export const searchContacts: Callable<'searchContacts'> = {
    audience: 'customer_access',
    requestSchema: searchRequestSchema,
    handleRequest(context, request) {
        const source = createSearchSource({
            index: getContactIndex(context),
            orderBy: ['sort_name', 'asc'],
            getItems: ({contact}) =>
                matchesSearchQuery(getContactSearchText(contact), request.query) ? [contact] : [],
        });
        return getSearchPage([source], request);
    },
};
