import {useInfiniteQuery} from '@tanstack/react-query';
import {documentId, getDocsFromServer, limit, orderBy, query, startAfter} from 'firebase/firestore';
import {useMemo, useState} from 'react';

import type {Contact} from '@domain/contact';
import {useIsOnline} from '@services/services_context';
import type {AccountSession} from '@session/account_session';
import {throwDomainError} from '@session/firebase_errors';
import {getCollection} from '@session/references';
import {useSession} from '@session/session_context';

import {listenToQuery} from './live/live_source';
import {selectAll, useLiveData} from './live/use_live_data';
import type {Paging} from './paging';

type ContactList = {
    /** Undefined until the device or the server has supplied the first page. */
    contacts: Contact[] | undefined;
    isOffline: boolean;
    paging: Paging;
    /** Reads the later pages again. Undefined while only the live page is shown. */
    refresh: (() => void) | undefined;
    isRefreshing: boolean;
};

export const CONTACT_PAGES_QUERY_KEY = ['contact_pages'];

const LIVE_PAGE_SIZE = 50;
/** Larger than the live page, which the first fetched page covers again so that no row can fall between the two. */
const FETCHED_PAGE_SIZE = 100;

function getSortedContacts(session: AccountSession) {
    return query(getCollection(session, 'contacts'), orderBy('sort_name'), orderBy(documentId()));
}

async function fetchContactPage(session: AccountSession, previousContact: Contact | null): Promise<Contact[]> {
    const cursor = previousContact ? [startAfter(previousContact.sort_name, previousContact.id)] : [];
    const pageQuery = query(getSortedContacts(session), ...cursor, limit(FETCHED_PAGE_SIZE));
    const {docs} = await getDocsFromServer(pageQuery).catch(throwDomainError);
    return docs.map((snapshot) => snapshot.data());
}

function mergePages(livePage: Contact[], fetchedPages: Contact[][]): Contact[] {
    const contactsById = new Map<string, Contact>();
    for (const contact of [livePage, ...fetchedPages].flat()) {
        contactsById.set(contact.id, contactsById.get(contact.id) ?? contact);
    }
    return [...contactsById.values()];
}

/**
 * The first page is live and stored; later pages are fetched by cursor. One listener with a growing limit would read
 * every earlier row again for each page, and could not reach the end of a large workspace.
 */
export function useContactList(): ContactList {
    const session = useSession();
    const isOnline = useIsOnline();
    const [hasRequestedMore, setHasRequestedMore] = useState(false);
    const [isRefreshing, setIsRefreshing] = useState(false);

    const {data: livePage, isOffline} = useLiveData<Contact[]>({
        key: ['contacts'],
        listen: (observer) => listenToQuery(query(getSortedContacts(session), limit(LIVE_PAGE_SIZE)), observer),
        selectStoredData: selectAll,
    });
    const {data, error, isFetching, hasNextPage, fetchNextPage, refetch} = useInfiniteQuery({
        queryKey: CONTACT_PAGES_QUERY_KEY,
        queryFn: ({pageParam}: {pageParam: Contact | null}) => fetchContactPage(session, pageParam),
        initialPageParam: null,
        getNextPageParam: (page) => page[FETCHED_PAGE_SIZE - 1],
        enabled: hasRequestedMore && isOnline,
    });

    const contacts = useMemo(() => livePage && mergePages(livePage, data?.pages ?? []), [livePage, data]);
    const hasMore = data ? hasNextPage : livePage?.length === LIVE_PAGE_SIZE;

    function loadMore(): void {
        if (hasMore) {
            setHasRequestedMore(true);
            void fetchNextPage({cancelRefetch: false});
        }
    }

    function refresh(): void {
        setIsRefreshing(true);
        void refetch().finally(() => setIsRefreshing(false));
    }

    const paging = {hasMore, error: isFetching ? null : error, loadMore};
    return {contacts, isOffline, paging, refresh: data && refresh, isRefreshing};
}
