import {ScrollView, StyleSheet} from 'react-native';

import type {ScreenProps} from '@app/routes';
import {HeaderBar} from '@components/header_bar';
import {OfflineBanner} from '@components/offline_banner';
import {OptionRow} from '@components/option_row';
import {Card} from '@components/row_group';
import {Screen} from '@components/screen';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {AccountList} from '@screens/shared/accounts/account_list';
import {useIsOnline} from '@services/services_context';
import {useSavedAccounts, useSession} from '@session/session_context';
import {GUTTER} from '@theme/dimensions';

const styles = StyleSheet.create({
    content: {gap: 12, paddingBottom: 20},
    hint: {paddingHorizontal: 2 * GUTTER},
});

export function AccountsScreen({navigation}: ScreenProps<'Accounts'>) {
    const {translate} = useLocale();
    const {accountId} = useSession();
    const accounts = useSavedAccounts();
    const isOnline = useIsOnline();
    return (
        <Screen
            background='backdrop'
            header={<HeaderBar title={translate('accounts.title')} onBack={() => navigation.goBack()} />}
        >
            {isOnline ? null : <OfflineBanner message={translate('accounts.offline')} />}
            <ScrollView contentContainerStyle={styles.content}>
                <Card>
                    <AccountList
                        accounts={accounts}
                        activeAccountId={accountId}
                        onSignInAgain={({id}) => navigation.navigate('AddAccount', {accountId: id})}
                    />
                </Card>
                <Card>
                    <OptionRow
                        icon='account-plus-outline'
                        label={translate('accounts.add')}
                        hasChevron
                        onPress={() => navigation.navigate('AddAccount', {})}
                    />
                </Card>
                <Text size={13} color='secondaryText' style={styles.hint}>
                    {translate('accounts.hint')}
                </Text>
            </ScrollView>
        </Screen>
    );
}
