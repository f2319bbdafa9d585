import {getStorageKey} from '@domain/attachment';
import {DomainError} from '@domain/errors';
import {assertAttachmentFits} from '@domain/message_limits';
import type {LocalFile, MediaAccount, MediaStore} from '@services/media';

import {getMediaUrl} from '../../stand_in/client';

const PROGRESS_INTERVAL_MS = 200;
const PROGRESS_STEP = 0.1;

async function putFile(storageKey: string, {uri, mime}: LocalFile): Promise<Response> {
    const body = await (await fetch(uri)).arrayBuffer();
    try {
        return await fetch(getMediaUrl(storageKey), {method: 'PUT', headers: {'content-type': mime}, body});
    } catch {
        throw new DomainError('network_unavailable', `PUT of storage_key (${storageKey}) got no response`);
    }
}

/** FakeMediaStore. The stand-in server holds the files in memory, and `setMediaBehavior` makes it slow or failing. */
export function createFakeMediaStore({workspaceId, agentId}: MediaAccount): MediaStore {
    return {
        async upload(file, onProgress) {
            assertAttachmentFits(file, 'internal');
            const storageKey = getStorageKey(workspaceId, agentId, file.id);

            // fetch reports no upload progress, so the fraction approaches 1 for as long as the server delays.
            let fraction = 0;
            const progressTimer = setInterval(() => {
                fraction += (1 - fraction) * PROGRESS_STEP;
                onProgress(fraction);
            }, PROGRESS_INTERVAL_MS);
            const {ok, status} = await putFile(storageKey, file).finally(() => clearInterval(progressTimer));
            if (!ok) {
                throw new DomainError('upload_failed', `PUT of storage_key (${storageKey}) returned status ${status}`);
            }
            onProgress(1);
            return {storage_key: storageKey};
        },
        getUrl: (key) => Promise.resolve(getMediaUrl(key)),
    };
}
