import {useInfiniteQuery, type InfiniteData} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {SearchHit, SearchPage} from '@domain/callables';
import type {Contact} from '@domain/contact';
import {MIN_SEARCH_CHARACTERS, SEARCH_PAGE_SIZE} from '@domain/limits';
import {normalizeTypedText} from '@domain/typed_text';
import {useIsOnline} from '@services/services_context';
import {useSession} from '@session/session_context';
import {useDebouncedValue} from '@utils/use_debounced_value';

import type {Paging} from './paging';

export type Search<Item> = {
    status: 'too_short' | 'loading' | 'offline' | 'failed' | 'no_results' | 'results';
    /** The normalized text that `items` answer. */
    query: string;
    items: Item[];
    paging: Paging;
};

type FetchPage<Item> = (request: {query: string; cursor: string | null}) => Promise<SearchPage<Item>>;

export const SEARCH_QUERY_KEY = ['search'];

const NO_ITEMS: never[] = [];

function selectResults<Item>({pages}: InfiniteData<SearchPage<Item>>) {
    const items = pages.flatMap((page) => page.items);
    return {
        items,
        pageCount: pages.length,
        // Scrolling cannot ask for more when a page adds no row, or when the rows do not fill the screen.
        needsNextPage: items.length < SEARCH_PAGE_SIZE || pages.at(-1)?.items.length === 0,
    };
}

function useSearch<Item>(subject: string, text: string, fetchPage: FetchPage<Item>): Search<Item> {
    const isOnline = useIsOnline();
    const query = normalizeTypedText(text);
    const isLongEnough = Array.from(query).length >= MIN_SEARCH_CHARACTERS;
    const isEnabled = useDebouncedValue(query) === query && isLongEnough && isOnline;

    // The key holds the current query, not the debounced one, so an earlier query's answer is never shown.
    const {data, error, isFetching, hasNextPage, fetchNextPage} = useInfiniteQuery({
        queryKey: [...SEARCH_QUERY_KEY, subject, query],
        queryFn: ({pageParam}: {pageParam: string | null}) => fetchPage({query, cursor: pageParam}),
        initialPageParam: null,
        getNextPageParam: (page) => page.cursor,
        select: selectResults<Item>,
        enabled: isEnabled,
        gcTime: 0,
    });

    const shouldFollowCursor = isEnabled && hasNextPage && !isFetching && !error && data?.needsNextPage;
    useEffect(() => {
        if (shouldFollowCursor) {
            void fetchNextPage({cancelRefetch: false});
        }
    }, [shouldFollowCursor, data?.pageCount, fetchNextPage]);

    const items = data?.items ?? NO_ITEMS;
    const settledError = isFetching ? null : error;

    function getStatus(): Search<Item>['status'] {
        if (!isLongEnough) {
            return 'too_short';
        }
        if (items.length > 0) {
            return 'results';
        }
        if (data && !hasNextPage) {
            return 'no_results';
        }
        if (!isOnline) {
            return 'offline';
        }
        return settledError ? 'failed' : 'loading';
    }

    const loadMore = () => void fetchNextPage({cancelRefetch: false});
    return {status: getStatus(), query, items, paging: {hasMore: hasNextPage, error: settledError, loadMore}};
}

export function useConversationSearch(text: string): Search<SearchHit> {
    const {callFunction} = useSession();
    return useSearch('conversations', text, (request) => callFunction('searchConversations', request));
}

export function useContactSearch(text: string): Search<Contact> {
    const {callFunction} = useSession();
    return useSearch('contacts', text, (request) => callFunction('searchContacts', request));
}
