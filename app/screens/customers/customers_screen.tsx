import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';

import type {ScreenProps} from '@app/routes';
import {IconButton} from '@components/icon_button';
import {Screen} from '@components/screen';
import {hasCustomerAccess} from '@domain/permissions';
import {useLocale} from '@i18n/locale_context';
import {NoCustomerAccess} from '@screens/shared/no_customer_access';
import {SearchableTabHeader} from '@screens/shared/search/searchable_tab_header';
import {useCurrentAgent, useWorkspace} from '@session/session_context';

import {CustomerList} from './customer_list';

export function CustomersScreen({navigation}: ScreenProps<'Customers'>) {
    const {translate} = useLocale();
    const agent = useCurrentAgent();
    const workspace = useWorkspace();
    const [searchText, setSearchText] = useState('');

    const addCustomer = () => navigation.navigate('CustomerForm', {});
    const openCustomer = useCallback(
        (contactId: string) => {
            Keyboard.dismiss();
            navigation.navigate('Customer', {contactId});
        },
        [navigation],
    );

    if (!hasCustomerAccess(agent)) {
        return <NoCustomerAccess title={translate('tabs.customers')} />;
    }
    const header = (
        <SearchableTabHeader
            title={translate('tabs.customers')}
            subtitle={workspace.name}
            actions={
                <IconButton
                    icon='account-plus-outline'
                    label={translate('customers.addCustomer')}
                    onPress={addCustomer}
                />
            }
            searchField={{
                placeholder: translate('customers.searchPlaceholder'),
                value: searchText,
                onChangeText: setSearchText,
            }}
        />
    );
    return (
        <Screen header={header}>
            <CustomerList searchText={searchText} onOpenCustomer={openCustomer} onAddCustomer={addCustomer} />
        </Screen>
    );
}
