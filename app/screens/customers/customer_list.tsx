import {EmptyState, OfflineState} from '@components/empty_state';
import {ListRowDivider} from '@components/list_row';
import {OfflineBanner} from '@components/offline_banner';
import {ListSkeleton} from '@components/skeleton';
import {useLocale} from '@i18n/locale_context';
import {useContactList} from '@queries/contact_list';
import {useContactSearch} from '@queries/search';
import {SearchState} from '@screens/shared/search/search_state';
import {SearchableList} from '@screens/shared/search/searchable_list';

import {CustomerRow} from './customer_row';

type Props = {searchText: string; onOpenCustomer: (contactId: string) => void; onAddCustomer: () => void};

/** Every customer in order of name, or those that match `searchText`. */
export function CustomerList({searchText, onOpenCustomer, onAddCustomer}: Props) {
    const {translate} = useLocale();
    const {contacts, isOffline, paging, refresh, isRefreshing} = useContactList();
    const search = useContactSearch(searchText);

    if (search.query !== '') {
        return (
            <SearchState search={search} hint={translate('customers.searchHint')}>
                <SearchableList
                    data={search.items}
                    keyExtractor={({id}) => id}
                    ItemSeparatorComponent={ListRowDivider}
                    paging={search.paging}
                    renderItem={({item}) => (
                        <CustomerRow contact={item} query={search.query} onPress={onOpenCustomer} />
                    )}
                />
            </SearchState>
        );
    }
    if (!contacts) {
        return isOffline ? <OfflineState /> : <ListSkeleton />;
    }
    return (
        <>
            {isOffline ? <OfflineBanner /> : null}
            {contacts.length === 0 ? (
                <EmptyState
                    icon='card-account-details-outline'
                    title={translate('customers.emptyTitle')}
                    body={translate('customers.emptyBody')}
                    action={{label: translate('customers.addCustomer'), onPress: onAddCustomer}}
                />
            ) : (
                <SearchableList
                    testID='customers.list'
                    data={contacts}
                    keyExtractor={({id}) => id}
                    ItemSeparatorComponent={ListRowDivider}
                    paging={paging}
                    refreshing={isRefreshing}
                    onRefresh={refresh}
                    renderItem={({item}) => <CustomerRow contact={item} query='' onPress={onOpenCustomer} />}
                />
            )}
        </>
    );
}
