import {putMedia} from '@dev/stand_in/client';
import {getStorageKey} from '@domain/attachment';

import {buildAttachment} from './documents';
import {createThread} from './thread';
import {createWorkspace} from './workspace';

/** Puts the file in the media store, and resolves to the overrides of the customer's message that holds it. */
export async function storeCustomerFile({workspaceId}, {metadata, bytes}) {
    const fields = buildAttachment({size_bytes: bytes?.length ?? 0, state: 'stored', ...metadata});
    const attachment = {...fields, storage_key: getStorageKey(workspaceId, 'whatsapp', fields.id)};
    if (bytes) {
        await putMedia(attachment.storage_key, bytes, attachment.mime);
    }
    return {body: '', attachment_ids: [attachment.id], attachments: [attachment]};
}

/** A new workspace whose agent holds one conversation, with a customer message for each `{metadata, bytes}`. */
export async function createAttachmentThread(files) {
    const workspace = await createWorkspace();
    const messageFields = await Promise.all(files.map((file) => storeCustomerFile(workspace, file)));
    return {workspace, ...(await createThread(workspace, messageFields))};
}
