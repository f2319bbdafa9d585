import {File} from 'expo-file-system';

import {DomainError} from '@domain/errors';

import type {PutFile} from './presigned_media_store';

export const putFile: PutFile = async ({id, uri, size_bytes: sizeBytes}, {url, headers}, onProgress) => {
    const file = new File(uri);
    if (!file.exists) {
        throw new DomainError('attachment_missing', `attachment (${id}) has no file on this device`);
    }
    try {
        const {status} = await file.upload(url, {
            httpMethod: 'PUT',
            headers,
            // An iOS background session would wait for the network beyond the URL's lifetime instead of failing.
            sessionType: 'foreground',
            onProgress: ({bytesSent}) => onProgress(bytesSent / sizeBytes),
        });
        return status;
    } catch {
        // The native error can quote the signed URL, so it is not passed on.
        throw new DomainError('network_unavailable', `PUT of attachment (${id}) got no response`);
    }
};
