import {keepPreviousData, queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Attachment, AttachmentMetadata} from '@domain/attachment';
import {DOWNLOAD_URL_LIFETIME_SECONDS} from '@domain/limits';
import type {AccountSession} from '@session/account_session';
import {useSession} from '@session/session_context';

/** One without a `storage_key` belongs to a draft or a queued message, and its file is on the device. */
export type ShownAttachment = Attachment | AttachmentMetadata;

/** Leaves a URL enough of its lifetime for a whole voice note or video to play. */
const URL_STALE_TIME_MS = (DOWNLOAD_URL_LIFETIME_SECONDS * 1000) / 3;

function getStorageKey(attachment: ShownAttachment): string | undefined {
    return 'storage_key' in attachment ? attachment.storage_key : undefined;
}

function getFileUriOptions({accountId, mediaStore, services}: AccountSession, attachment: ShownAttachment) {
    const storageKey = getStorageKey(attachment);
    return queryOptions({
        queryKey: ['attachmentUri', attachment.id, storageKey],
        queryFn: () =>
            storageKey ? mediaStore.getUrl(storageKey) : services.media.queuedFiles.getFile(accountId, attachment).uri,
        staleTime: URL_STALE_TIME_MS,
    });
}

/** Returns a function that resolves to the file's local URI or to a URL that is still valid. */
export function useFetchFileUri(): (attachment: ShownAttachment) => Promise<string> {
    const session = useSession();
    const queryClient = useQueryClient();
    return (attachment) => queryClient.fetchQuery(getFileUriOptions(session, attachment));
}

/** For a player: the URI never changes while the caller is mounted, since that would restart the playback. */
export function usePlaybackUri(attachment: ShownAttachment) {
    const fetchFileUri = useFetchFileUri();
    return useQuery({
        queryKey: ['attachmentPlaybackUri', attachment.id],
        queryFn: () => fetchFileUri(attachment),
        staleTime: Infinity,
        gcTime: 0,
    });
}

/** The image source of a photo, or of a video's thumbnail. A photo that was shown before needs no network. */
export function usePictureSource(attachment: ShownAttachment) {
    const {media, network} = useSession().services;
    const fetchFileUri = useFetchFileUri();
    const storageKey = getStorageKey(attachment);

    const query = useQuery({
        queryKey: ['attachmentPicture', attachment.id, storageKey],
        async queryFn() {
            if (attachment.type === 'video') {
                return {uri: await media.createVideoThumbnail(await fetchFileUri(attachment))};
            }
            const cachedUri = storageKey && (await media.getCachedImageUri(storageKey));
            // Every URL has a new signature, so the storage key names the picture in the cache.
            return cachedUri ? {uri: cachedUri} : {uri: await fetchFileUri(attachment), cacheKey: storageKey};
        },
        enabled: !('state' in attachment) || attachment.state === 'stored',
        staleTime: URL_STALE_TIME_MS,
        // Keeps the local picture on screen when its message has been sent.
        placeholderData: keepPreviousData,
    });

    const {isError, refetch} = query;
    useEffect(() => (isError ? network.subscribe(() => void refetch()) : undefined), [isError, network, refetch]);
    return query;
}
