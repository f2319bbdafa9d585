import {array, number, object, string} from 'yup';

import {ATTACHMENT_TYPES, getStorageKey, type Attachment, type AttachmentMetadata} from '@domain/attachment';
import type {SendMessageRequest} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {assertAttachmentFits, assertCaptionFits, type Destination} from '@domain/message_limits';

import {documentIdSchema, type CallerContext} from '../callable';
import {getCollection} from '../collections';

const MAX_NAME_CHARACTERS = 1024;
const MAX_WAVEFORM_LEVEL_COUNT = 1024;

const measurementSchema = number().defined().nullable().min(0).max(Number.MAX_SAFE_INTEGER);

export const attachmentMetadataSchema = object({
    id: documentIdSchema,
    type: string().required().oneOf(ATTACHMENT_TYPES),
    mime: string().required().max(MAX_NAME_CHARACTERS),
    size_bytes: number().required().integer().min(0),
    file_name: string().defined().nullable().max(MAX_NAME_CHARACTERS),
    duration_s: measurementSchema,
    width: measurementSchema,
    height: measurementSchema,
    waveform: array(number().required().min(0).max(1)).defined().nullable().max(MAX_WAVEFORM_LEVEL_COUNT),
});

/** The storage key is derived from the caller, so nobody can attach another's upload. */
async function getStoredAttachment(context: CallerContext, metadata: AttachmentMetadata): Promise<Attachment> {
    const {id, type, file_name, duration_s, width, height, waveform} = metadata;
    const storageKey = getStorageKey(context.workspaceId, context.caller.id, id);
    const objectInfo = await context.objectStore.getObjectInfo(storageKey);
    if (!objectInfo) {
        throw new DomainError('attachment_missing', `the media store has no object at storage_key (${storageKey})`);
    }
    const {mime, size_bytes} = objectInfo;
    const description = {id, type, mime, size_bytes, file_name, duration_s, width, height, waveform};
    return {...description, storage_key: storageKey, state: 'stored'};
}

/** Checks the request's attachment against the stored object's real size and type, not the declared ones. */
export async function verifyAttachments(
    context: CallerContext,
    {attachment: metadata, body, client_id: clientId}: SendMessageRequest,
    destination: Destination,
): Promise<Attachment[]> {
    if (metadata === null) {
        return [];
    }
    assertCaptionFits(body, metadata.type, destination);
    const attachment = await getStoredAttachment(context, metadata);
    assertAttachmentFits(attachment, destination);

    const record = (await getCollection(context, 'attachments').doc(attachment.id).get()).data();
    if (record && record.message_id !== clientId) {
        throw new DomainError('invalid_request', `attachment (${attachment.id}) belongs to another message`);
    }
    return [attachment];
}
