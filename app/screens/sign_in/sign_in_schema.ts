import {object, string} from 'yup';

import {normalizeTypedText} from '@domain/typed_text';
import {normalizeWorkspaceAddress} from '@domain/workspace_address';
import type {MessageKey} from '@i18n/catalogs';

export const FIELD_ERROR_KEYS = {
    address: 'signIn.invalidAddress',
    email: 'signIn.invalidEmail',
    password: 'signIn.missingPassword',
} satisfies Record<string, MessageKey>;

/** `cast` turns the form's text into normalized credentials. The password is never altered. */
export const signInSchema = object({
    address: string()
        .transform((text: string) => normalizeWorkspaceAddress(text) ?? '')
        .required(),
    email: string()
        .transform((text: string) => normalizeTypedText(text).toLowerCase())
        .email()
        .required(),
    password: string().required(),
});
