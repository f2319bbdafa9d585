import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@components/button';
import {FormScrollView} from '@components/form_scroll_view';
import {KeyboardInset} from '@components/keyboard/keyboard_inset';
import {Logo} from '@components/logo';
import {ModalBackground} from '@components/modal_background';
import {Text} from '@components/text';
import {useShowError} from '@components/toast/toast_store';
import {useLocale} from '@i18n/locale_context';
import {useSavedAccounts, useSessionManager} from '@session/session_context';
import {usePreferences} from '@storage/preferences';

import {OtherAccounts} from './other_accounts';
import {SignInForm} from './sign_in_form';

const styles = StyleSheet.create({
    topSpace: {flexGrow: 1, maxHeight: 56},
    title: {marginTop: 20},
    subtitle: {maxWidth: 340, marginTop: 4, marginBottom: 28},
    footer: {flexGrow: 3, justifyContent: 'flex-end'},
});

export function SignInScreen() {
    const {translate} = useLocale();
    const {language, updatePreferences} = usePreferences();
    const showError = useShowError();
    const insets = useSafeAreaInsets();
    const accounts = useSavedAccounts();
    const {store} = useSessionManager();
    const [expiredAccountId, setExpiredAccountId] = useState(store.getState().active_account_id);
    const expiredAccount = accounts.find(({id}) => id === expiredAccountId);
    const otherLanguage = language === 'en' ? 'ar' : 'en';

    return (
        <BottomSheetModalProvider>
            <ModalBackground>
                <KeyboardInset background='surface'>
                    <View style={{height: insets.top}} />
                    <FormScrollView>
                        <View style={styles.topSpace} />
                        <Logo size={64} />
                        <Text role='heading' size={28} weight='semibold' color='title' style={styles.title}>
                            {translate('signIn.title')}
                        </Text>
                        <Text color='secondaryText' style={styles.subtitle}>
                            {translate(expiredAccount ? 'signIn.expiredSubtitle' : 'signIn.subtitle')}
                        </Text>
                        <SignInForm key={expiredAccount?.id} account={expiredAccount} />
                        <OtherAccounts
                            accounts={accounts.filter((account) => account !== expiredAccount)}
                            onSignInAgain={({id}) => setExpiredAccountId(id)}
                        />
                        <View style={styles.footer}>
                            <Button
                                variant='text'
                                icon='translate'
                                label={translate(`language.${otherLanguage}`)}
                                onPress={() => void updatePreferences({language: otherLanguage}).catch(showError)}
                            />
                        </View>
                    </FormScrollView>
                </KeyboardInset>
            </ModalBackground>
        </BottomSheetModalProvider>
    );
}
