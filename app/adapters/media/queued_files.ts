import {Directory, File, Paths} from 'expo-file-system';

import type {AttachmentMetadata} from '@domain/attachment';
import {DomainError} from '@domain/errors';
import type {QueuedFileStore} from '@services/media';

import {getSafeFileName} from './file_name';

function getAccountDirectory(accountId: string): Directory {
    return new Directory(Paths.document, 'queued_files', accountId.replace(/[^\w-]/g, '_'));
}

function getQueuedFile(accountId: string, attachment: AttachmentMetadata): File {
    return new File(getAccountDirectory(accountId), attachment.id, getSafeFileName(attachment));
}

function deleteDirectory(directory: Directory): Promise<void> {
    if (directory.exists) {
        directory.delete();
    }
    return Promise.resolve();
}

export const queuedFiles: QueuedFileStore = {
    async saveFile(accountId, file) {
        try {
            const destination = getQueuedFile(accountId, file);
            if (destination.uri !== file.uri) {
                destination.parentDirectory.create({intermediates: true, idempotent: true});
                await new File(file.uri).copy(destination, {overwrite: true});
            }
        } catch {
            throw new DomainError('storage_write_failed', `attachment (${file.id}) could not be copied to the queue`);
        }
    },

    getFile: (accountId, attachment) => ({...attachment, uri: getQueuedFile(accountId, attachment).uri}),

    deleteFile: async (accountId, attachmentId) =>
        deleteDirectory(new Directory(getAccountDirectory(accountId), attachmentId)),

    deleteAccountFiles: async (accountId) => deleteDirectory(getAccountDirectory(accountId)),
};
