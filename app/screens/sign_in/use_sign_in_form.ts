import {useFormik} from 'formik';
import {useState} from 'react';

import {useShowToast} from '@components/toast/toast_store';
import {getErrorCode, type ErrorCode} from '@domain/errors';
import {useLocale} from '@i18n/locale_context';
import {useServices} from '@services/services_context';
import {requestPasswordReset, type Credentials} from '@session/authentication';
import type {SavedAccount} from '@session/saved_accounts';
import {useSessionManager} from '@session/session_context';

import {FIELD_ERROR_KEYS, signInSchema} from './sign_in_schema';

type FieldName = keyof Credentials;

/** The field under which a refusal shows. Any other refusal shows above the button. */
const FIELDS_BY_ERROR_CODE: Partial<Record<ErrorCode, FieldName>> = {
    unknown_workspace: 'address',
    workspace_unreachable: 'address',
    account_disabled: 'email',
    wrong_credentials: 'password',
};

export function useSignInForm(account: SavedAccount | undefined) {
    const services = useServices();
    const {signIn} = useSessionManager();
    const {language, translate, describeError} = useLocale();
    const showToast = useShowToast();
    const [failure, setFailure] = useState<unknown>(null);
    const failedField = failure ? FIELDS_BY_ERROR_CODE[getErrorCode(failure)] : undefined;

    const formik = useFormik<Credentials>({
        initialValues: {address: account?.address ?? '', email: account?.agent.email ?? '', password: ''},
        validationSchema: signInSchema,
        onSubmit: (values) => {
            setFailure(null);
            return signIn(signInSchema.cast(values)).catch(setFailure);
        },
    });

    function getFieldError(name: FieldName): string | undefined {
        if (formik.touched[name] && formik.errors[name]) {
            return translate(FIELD_ERROR_KEYS[name]);
        }
        return name === failedField ? describeError(failure) : undefined;
    }

    async function resetPassword(): Promise<void> {
        setFailure(null);
        const errors = await formik.setTouched({address: true, email: true});
        if (errors?.address || errors?.email) {
            return;
        }
        const {address, email} = signInSchema.cast(formik.values);
        await requestPasswordReset(services, {address, email, language});
        showToast({icon: 'email-check-outline', message: translate('signIn.resetSent', {email})});
    }

    return {
        isSubmitting: formik.isSubmitting,
        formError: failure && !failedField ? describeError(failure) : undefined,
        submitForm: () => {
            if (!formik.isSubmitting) {
                formik.handleSubmit();
            }
        },
        resetPassword: () => void resetPassword().catch(setFailure),
        getFieldProps: (name: FieldName) => ({
            label: translate(`signIn.${name}`),
            value: formik.values[name],
            error: getFieldError(name),
            onChangeText: (text: string) => {
                setFailure(null);
                void formik.setFieldValue(name, text);
            },
        }),
    };
}
