import {DomainError} from '@domain/errors';
import {assertAttachmentFits} from '@domain/message_limits';
import type {LocalFile, MediaAccount, MediaStore} from '@services/media';

/** Sends the file as the body of a PUT and resolves to the HTTP status. Rejects with a `DomainError`. */
export type PutFile = (
    file: LocalFile,
    target: {url: string; headers: Record<string, string>},
    onProgress: (fraction: number) => void,
) => Promise<number>;

const HTTP_OK = 200;
/** The URL is signed with `If-None-Match: *`, so this status means that an earlier attempt stored the file. */
const HTTP_PRECONDITION_FAILED = 412;

export function createPresignedMediaStore({callFunction}: MediaAccount, putFile: PutFile): MediaStore {
    return {
        async upload(file, onProgress) {
            assertAttachmentFits(file, 'internal');
            const {storage_key: storageKey, target} = await callFunction('createUploadUrl', {
                attachment_id: file.id,
                mime: file.mime,
                size_bytes: file.size_bytes,
            });
            if (target) {
                const status = await putFile(file, target, onProgress);
                if (status !== HTTP_OK && status !== HTTP_PRECONDITION_FAILED) {
                    throw new DomainError('upload_failed', `PUT of attachment (${file.id}) returned status ${status}`);
                }
            }
            onProgress(1);
            return {storage_key: storageKey};
        },

        async getUrl(key) {
            return (await callFunction('createDownloadUrl', {storage_key: key})).url;
        },
    };
}
