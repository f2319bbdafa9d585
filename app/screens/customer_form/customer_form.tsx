import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {View} from 'react-native';

import {Button} from '@components/button';
import {ConfirmSheet} from '@components/confirm_sheet';
import {FormScrollView} from '@components/form_scroll_view';
import {HeaderBar} from '@components/header_bar';
import {InlineError} from '@components/inline_error';
import {Screen} from '@components/screen';
import {TextField} from '@components/text_field';
import type {TextInputHandle, TextInputProps} from '@components/text_input';
import type {Contact} from '@domain/contact';
import {useLocale} from '@i18n/locale_context';
import {createStylesHook} from '@theme/theme_context';

import {LabelField} from './label_field';
import {useCustomerForm, type TextFieldName} from './use_customer_form';

const FIELDS: {name: TextFieldName; inputProps: TextInputProps}[] = [
    {name: 'name', inputProps: {autoCapitalize: 'words'}},
    {name: 'phone', inputProps: {inputMode: 'tel', direction: 'ltr'}},
    {name: 'email', inputProps: {inputMode: 'email', autoCapitalize: 'none', direction: 'ltr'}},
    {name: 'company', inputProps: {autoCapitalize: 'words'}},
    {name: 'location', inputProps: {autoCapitalize: 'words', enterKeyHint: 'done', submitBehavior: 'blurAndSubmit'}},
];

const useStyles = createStylesHook(({colors}) => ({
    fields: {gap: 22, paddingBottom: 16},
    formError: {paddingHorizontal: 24, paddingVertical: 12, backgroundColor: colors.errorTint},
}));

/** Adds a customer when there is no `contact`. */
export function CustomerForm({contact}: {contact?: Contact}) {
    const styles = useStyles();
    const navigation = useNavigation();
    const {translate} = useLocale();
    const form = useCustomerForm(contact);
    const inputsRef = useRef<(TextInputHandle | null)[]>([]);

    async function submitForm(): Promise<void> {
        const errors = await form.submitForm();
        inputsRef.current[FIELDS.findIndex(({name}) => name in errors)]?.focus();
    }

    const header = (
        <HeaderBar
            title={translate(contact ? 'customers.editCustomer' : 'customers.newCustomer')}
            onBack={() => navigation.goBack()}
            actions={
                <Button
                    isCompact
                    variant='text'
                    label={translate('common.save')}
                    isBusy={form.isSaving}
                    onPress={() => void submitForm()}
                />
            }
        />
    );
    return (
        <Screen header={header}>
            {form.formError ? (
                <View style={styles.formError}>
                    <InlineError message={form.formError} />
                </View>
            ) : null}
            <FormScrollView>
                <View style={styles.fields}>
                    {FIELDS.map(({name, inputProps}, index) => (
                        <TextField
                            key={name}
                            ref={(input) => {
                                inputsRef.current[index] = input;
                            }}
                            // Autofill would offer the agent's own details.
                            autoComplete='off'
                            autoCorrect={false}
                            autoFocus={!contact && index === 0}
                            enterKeyHint='next'
                            submitBehavior='submit'
                            onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
                            {...inputProps}
                            {...form.getFieldProps(name)}
                        />
                    ))}
                    <LabelField {...form.labelProps} />
                </View>
            </FormScrollView>
            <ConfirmSheet
                {...form.discardPrompt}
                isDestructive
                title={translate('customers.discardTitle')}
                body={translate('customers.discardBody')}
                confirmLabel={translate('customers.discard')}
            />
        </Screen>
    );
}
