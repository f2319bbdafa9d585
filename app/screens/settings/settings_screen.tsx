import Constants from 'expo-constants';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {ScreenProps} from '@app/routes';
import {HeaderBar} from '@components/header_bar';
import {OfflineBanner} from '@components/offline_banner';
import {OptionRow} from '@components/option_row';
import {Card} from '@components/row_group';
import {Screen} from '@components/screen';
import {SectionTitle} from '@components/section_title';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {useIsOnline} from '@services/services_context';
import {useSavedAccounts} from '@session/session_context';

import {DisplayCard} from './display_card';
import {NotificationsCard} from './notifications_card';
import {ProfileCard} from './profile_card';
import {PushWarning} from './push_warning';
import {SignOutRow} from './sign_out_row';

const styles = StyleSheet.create({
    content: {gap: 12, paddingBottom: 20},
    section: {marginTop: -12},
    version: {marginTop: 4},
});

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
    const {translate} = useLocale();
    const accountCount = useSavedAccounts().length;
    const isOnline = useIsOnline();
    return (
        <Screen
            background='backdrop'
            header={<HeaderBar title={translate('common.settings')} onBack={() => navigation.goBack()} />}
        >
            {isOnline ? null : <OfflineBanner />}
            <ScrollView contentContainerStyle={styles.content}>
                <ProfileCard />
                <DisplayCard />
                <View style={styles.section}>
                    <SectionTitle title={translate('notifications.title')} isAboveCard />
                    <PushWarning />
                    <NotificationsCard />
                </View>
                <Card>
                    <OptionRow
                        icon='account-switch-outline'
                        label={translate('settings.switchAccount')}
                        value={accountCount > 1 ? String(accountCount) : undefined}
                        hasChevron
                        onPress={() => navigation.navigate('Accounts')}
                    />
                    <SignOutRow />
                </Card>
                <Text size={12} color='secondaryText' align='center' style={styles.version}>
                    {translate('settings.version', {version: Constants.expoConfig?.version ?? ''})}
                </Text>
            </ScrollView>
        </Screen>
    );
}
