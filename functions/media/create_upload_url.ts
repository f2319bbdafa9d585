import {number, object, string} from 'yup';

import {getStorageKey} from '@domain/attachment';
import {assertAttachmentFits} from '@domain/message_limits';

import {documentIdSchema, type Callable} from '../callable';

/** A type and subtype as RFC 6838 allows them, without parameters. */
const MIME_PATTERN = /^[\w!#$&^.+-]{1,127}\/[\w!#$&^.+-]{1,127}$/;

export const createUploadUrl: Callable<'createUploadUrl'> = {
    audience: 'customer_access',
    requestSchema: object({
        attachment_id: documentIdSchema,
        mime: string().required().matches(MIME_PATTERN),
        size_bytes: number().required().integer().min(0),
    }),
    async handleRequest({workspaceId, caller, objectStore}, {attachment_id: attachmentId, ...info}) {
        // The channel is not known yet; sendMessage checks its limits.
        assertAttachmentFits({...info, type: 'file', duration_s: null, waveform: null}, 'internal');

        const storageKey = getStorageKey(workspaceId, caller.id, attachmentId);
        const isUploaded = (await objectStore.getObjectInfo(storageKey)) !== null;
        return {
            storage_key: storageKey,
            target: isUploaded ? null : await objectStore.createUploadUrl(storageKey, info),
        };
    },
};
