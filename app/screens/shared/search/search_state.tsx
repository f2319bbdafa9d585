import type {ReactNode} from 'react';

import {EmptyState, ErrorState} from '@components/empty_state';
import {ListSkeleton} from '@components/skeleton';
import {useLocale} from '@i18n/locale_context';
import type {Search} from '@queries/search';

type Props = {
    search: Search<unknown>;
    /** Says what can be searched for. */
    hint: string;
    /** The results. */
    children: ReactNode;
};

/** Shows the results of a server search, or the reason why there are none. */
export function SearchState({search: {status, paging}, hint, children}: Props) {
    const {translate} = useLocale();
    switch (status) {
        case 'too_short':
            return <EmptyState icon='magnify' title={translate('errors.search_query_too_short')} body={hint} />;
        case 'loading':
            return <ListSkeleton />;
        case 'offline':
            return (
                <EmptyState
                    icon='cloud-off-outline'
                    title={translate('common.offlineTitle')}
                    body={translate('search.offlineBody')}
                />
            );
        case 'failed':
            return <ErrorState error={paging.error} onRetry={paging.loadMore} />;
        case 'no_results':
            return (
                <EmptyState
                    icon='magnify-close'
                    title={translate('search.noResults')}
                    body={translate('search.noResultsBody')}
                />
            );
        case 'results':
            return children;
    }
}
