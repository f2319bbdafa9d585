import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useEffect, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';

import {useSaveContact} from '@actions/use_save_contact';
import type {AppNavigation} from '@app/routes';
import {useShowToast} from '@components/toast/toast_store';
import type {Contact} from '@domain/contact';
import {createContactSchema, type ContactFieldError} from '@domain/contact_schema';
import {DomainError} from '@domain/errors';
import {MAX_CONTACT_FIELD_CHARACTERS, MAX_LABELS_PER_DOCUMENT} from '@domain/limits';
import {formatPhoneNumber} from '@domain/phone_number';
import type {MessageKey} from '@i18n/catalogs';
import {useLocale} from '@i18n/locale_context';
import {useWorkspace} from '@session/session_context';

import {useDiscardPrompt} from './use_discard_prompt';

export type TextFieldName = 'name' | 'phone' | 'email' | 'company' | 'location';

type FormValues = Record<TextFieldName, string> & {label_ids: string[]};

const FIELD_ERROR_KEYS: Partial<Record<string, MessageKey>> = {
    name_required: 'customers.nameRequired',
    too_long: 'customers.tooLong',
    invalid_phone_number: 'errors.invalid_phone_number',
    invalid_email: 'signIn.invalidEmail',
} satisfies Partial<Record<ContactFieldError, MessageKey>>;

function getFormValues(contact: Contact | undefined): FormValues {
    return {
        name: contact?.name ?? '',
        phone: formatPhoneNumber(contact?.phone ?? ''),
        email: contact?.email ?? '',
        company: contact?.company ?? '',
        location: contact?.location ?? '',
        label_ids: contact?.label_ids ?? [],
    };
}

/** The id of the contact that already has the number, if that is why the save failed. */
function getPhoneOwnerId(error: unknown): string | null {
    const isTaken = error instanceof DomainError && error.code === 'phone_number_taken';
    return isTaken ? String(error.params.contact_id) : null;
}

/** Edits `contact`, or adds a customer when it is undefined. Leaves the screen once the save has succeeded. */
export function useCustomerForm(contact: Contact | undefined) {
    const navigation = useNavigation<AppNavigation>();
    const {translate, describeError} = useLocale();
    const showToast = useShowToast();
    const {default_region: defaultRegion} = useWorkspace();
    const saveContact = useSaveContact(contact?.id);
    const validationSchema = useMemo(() => createContactSchema(defaultRegion), [defaultRegion]);
    const [initialValues] = useState(() => getFormValues(contact));

    // The form stays below that profile, so Back returns to what was typed.
    function openPhoneOwner(error: unknown): void {
        const contactId = getPhoneOwnerId(error);
        if (contactId) {
            showToast({icon: 'information-outline', message: translate('customers.phoneOwner')});
            navigation.push('Customer', {contactId});
        }
    }

    const formik = useFormik<FormValues>({
        initialValues,
        validationSchema,
        onSubmit: (values) => {
            Keyboard.dismiss();
            saveContact.mutate(values, {onError: openPhoneOwner});
        },
    });

    const discardPrompt = useDiscardPrompt(formik.dirty && !saveContact.isSuccess);

    // This effect follows useDiscardPrompt, which must have released the screen before it can be removed.
    const savedContactId = saveContact.data;
    const isNew = contact === undefined;
    useEffect(() => {
        if (savedContactId && isNew) {
            navigation.replace('Customer', {contactId: savedContactId});
        } else if (savedContactId) {
            navigation.goBack();
        }
    }, [savedContactId, isNew, navigation]);

    const isPhoneTaken = getPhoneOwnerId(saveContact.error) !== null;

    function getFieldError(name: TextFieldName): string | undefined {
        const errorKey = formik.touched[name] && FIELD_ERROR_KEYS[formik.errors[name] ?? ''];
        if (errorKey) {
            return translate(errorKey, {limit: MAX_CONTACT_FIELD_CHARACTERS});
        }
        const hasRefusedValue =
            name === 'phone' && isPhoneTaken && formik.values.phone === saveContact.variables?.phone;
        return hasRefusedValue ? describeError(saveContact.error) : undefined;
    }

    return {
        discardPrompt,
        isSaving: saveContact.isPending,
        formError: saveContact.error && !isPhoneTaken ? describeError(saveContact.error) : undefined,
        /** Resolves to the errors that kept the form from being sent. */
        submitForm: async () => {
            await formik.submitForm();
            return formik.validateForm();
        },
        getFieldProps: (name: TextFieldName) => ({
            label: translate(`customers.${name}`),
            value: formik.values[name],
            error: getFieldError(name),
            editable: !saveContact.isPending,
            onChangeText: (text: string) => void formik.setFieldValue(name, text),
            onBlur: () => {
                if (formik.values[name] !== '') {
                    void formik.setFieldTouched(name);
                }
            },
        }),
        labelProps: {
            selectedIds: formik.values.label_ids,
            error: formik.errors.label_ids
                ? translate('errors.too_many_labels', {limit: MAX_LABELS_PER_DOCUMENT})
                : undefined,
            onChange: (labelIds: string[]) => void formik.setFieldValue('label_ids', labelIds),
        },
    };
}
