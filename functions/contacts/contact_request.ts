import {array, object, string, ValidationError} from 'yup';

import type {ContactFields} from '@domain/contact';
import {CONTACT_FIELD_ERRORS, createContactSchema} from '@domain/contact_schema';
import {DomainError} from '@domain/errors';
import {MAX_LABELS_PER_DOCUMENT} from '@domain/limits';

import {documentIdSchema} from '../callable';
import {getWorkspaceReference, type WorkspaceDatabase} from '../collections';
import {getDocumentsById} from '../get_documents_by_id';

const nullableTextSchema = string().nullable().defined();

/** Checks only the types. The field rules depend on the workspace's region; see `parseContactFields`. */
export const contactRequestSchema = object({
    contact_id: documentIdSchema,
    fields: object({
        name: string().defined(),
        phone: nullableTextSchema,
        email: nullableTextSchema,
        company: nullableTextSchema,
        location: nullableTextSchema,
        label_ids: array(documentIdSchema).required(),
    }).required(),
});

function convertToDomainError({message: fieldError, path}: ValidationError): DomainError {
    const message = `contact field (${path}) is invalid (${fieldError})`;
    switch (fieldError) {
        case CONTACT_FIELD_ERRORS.invalid_phone_number:
            return new DomainError('invalid_phone_number', message);
        case CONTACT_FIELD_ERRORS.too_many_labels:
            return new DomainError('too_many_labels', message, {limit: MAX_LABELS_PER_DOCUMENT});
        default:
            return new DomainError('invalid_request', message);
    }
}

/** Returns `typedFields` in their stored form. Drops the id of a deleted label, which no form could remove. */
export async function parseContactFields(
    database: WorkspaceDatabase,
    typedFields: ContactFields,
): Promise<ContactFields> {
    const workspace = (await getWorkspaceReference(database).get()).data();
    if (!workspace) {
        throw new DomainError('not_found', `workspace (${database.workspaceId}) does not exist`);
    }
    try {
        const fields = createContactSchema(workspace.default_region).validateSync(typedFields, {stripUnknown: true});
        const labels = await getDocumentsById(database, 'labels', fields.label_ids);
        return {...fields, label_ids: labels.map(({id}) => id)};
    } catch (error) {
        throw error instanceof ValidationError ? convertToDomainError(error) : error;
    }
}
