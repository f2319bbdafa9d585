import {useNavigation} from '@react-navigation/native';

import type {AppNavigation} from '@app/routes';
import {EmptyState} from '@components/empty_state';
import {Screen} from '@components/screen';
import {useLocale} from '@i18n/locale_context';
import {useWorkspace} from '@session/session_context';

import {TabHeader} from './tab_header';

/** What restricted staff see in place of the Inbox and Customers. */
export function NoCustomerAccess({title}: {title: string}) {
    const navigation = useNavigation<AppNavigation>();
    const {translate} = useLocale();
    return (
        <Screen header={<TabHeader title={title} subtitle={useWorkspace().name} />}>
            <EmptyState
                icon='lock-outline'
                title={translate('common.noCustomerAccess')}
                body={translate('common.noCustomerAccessBody')}
                action={{label: translate('common.goToTeam'), onPress: () => navigation.navigate('TeamTab')}}
            />
        </Screen>
    );
}
