import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@components/button';
import {IconButton} from '@components/icon_button';
import {InlineError} from '@components/inline_error';
import {TextField} from '@components/text_field';
import type {TextInputHandle} from '@components/text_input';
import {useLocale} from '@i18n/locale_context';
import type {SavedAccount} from '@session/saved_accounts';

import {useSignInForm} from './use_sign_in_form';

const IDENTIFIER_PROPS = {autoCapitalize: 'none', autoCorrect: false, direction: 'ltr'} as const;

const styles = StyleSheet.create({form: {gap: 22}, buttons: {gap: 8}});

/** `account` is a saved account whose address and email fill the form. */
export function SignInForm({account}: {account?: SavedAccount}) {
    const {translate} = useLocale();
    const form = useSignInForm(account);
    const [isPasswordVisible, setIsPasswordVisible] = useState(false);
    const emailRef = useRef<TextInputHandle>(null);
    const passwordRef = useRef<TextInputHandle>(null);

    return (
        <View style={styles.form}>
            <TextField
                {...IDENTIFIER_PROPS}
                {...form.getFieldProps('address')}
                placeholder={translate('signIn.exampleAddress')}
                inputMode='url'
                enterKeyHint='next'
                submitBehavior='submit'
                onSubmitEditing={() => emailRef.current?.focus()}
            />
            <TextField
                {...IDENTIFIER_PROPS}
                {...form.getFieldProps('email')}
                ref={emailRef}
                autoComplete='username'
                inputMode='email'
                enterKeyHint='next'
                submitBehavior='submit'
                onSubmitEditing={() => passwordRef.current?.focus()}
            />
            <TextField
                {...IDENTIFIER_PROPS}
                {...form.getFieldProps('password')}
                ref={passwordRef}
                autoComplete='current-password'
                secureTextEntry={!isPasswordVisible}
                enterKeyHint='go'
                onSubmitEditing={form.submitForm}
                trailing={
                    <IconButton
                        icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                        iconSize={22}
                        color='secondaryText'
                        background='transparent'
                        label={translate(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
                        onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                    />
                }
            />
            {form.formError ? <InlineError message={form.formError} /> : null}
            <View style={styles.buttons}>
                <Button label={translate('signIn.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
                <Button variant='text' label={translate('signIn.forgotPassword')} onPress={form.resetPassword} />
            </View>
        </View>
    );
}
