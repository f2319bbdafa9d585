import {StyleSheet} from 'react-native';

import type {ScreenProps} from '@app/routes';
import {FormScrollView} from '@components/form_scroll_view';
import {HeaderBar} from '@components/header_bar';
import {Screen} from '@components/screen';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {SignInForm} from '@screens/sign_in/sign_in_form';
import {useCurrentAgent, useSavedAccounts} from '@session/session_context';

const styles = StyleSheet.create({introduction: {marginBottom: 28}});

/** A successful sign-in activates the account, which replaces this whole navigator. */
export function AddAccountScreen({navigation, route}: ScreenProps<'AddAccount'>) {
    const {translate} = useLocale();
    const {name} = useCurrentAgent();
    const expiredAccount = useSavedAccounts().find(({id}) => id === route.params.accountId);
    const title = translate(expiredAccount ? 'accounts.signInAgain' : 'accounts.add');
    return (
        <Screen header={<HeaderBar title={title} onBack={() => navigation.goBack()} />}>
            <FormScrollView>
                <Text color='secondaryText' style={styles.introduction}>
                    {expiredAccount ? translate('signIn.expiredSubtitle') : translate('accounts.addBody', {name})}
                </Text>
                <SignInForm account={expiredAccount} />
            </FormScrollView>
        </Screen>
    );
}
