import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

import type {AttachmentMetadata} from '@domain/attachment';
import {DomainError} from '@domain/errors';

import {createMediaCacheDirectory} from './cache_directory';
import {getSafeFileName} from './file_name';

async function downloadFile(attachment: AttachmentMetadata, url: string): Promise<File> {
    const file = new File(createMediaCacheDirectory(attachment.id), getSafeFileName(attachment));
    // An interrupted download can leave a shorter file behind.
    if (file.exists && file.size === attachment.size_bytes) {
        return file;
    }
    try {
        return await File.downloadFileAsync(url, file, {idempotent: true});
    } catch {
        // The native error can quote the signed URL, so it is not passed on.
        throw new DomainError('network_unavailable', `download of attachment (${attachment.id}) failed`);
    }
}

export async function shareFile(attachment: AttachmentMetadata, uri: string): Promise<void> {
    const localUri = uri.startsWith('file:') ? uri : (await downloadFile(attachment, uri)).uri;
    await shareAsync(localUri, {mimeType: attachment.mime});
}
