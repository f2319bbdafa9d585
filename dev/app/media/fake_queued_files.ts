import type {QueuedFileStore} from '@services/media';

/** Maps an attachment id to its URI. */
export type UriStorage = {
    getUris: (accountId: string) => Record<string, string>;
    setUris: (accountId: string, uris: Record<string, string>) => void;
};

export function createMemoryUriStorage(): UriStorage {
    const urisByAccountId = new Map<string, Record<string, string>>();
    return {
        getUris: (accountId) => urisByAccountId.get(accountId) ?? {},
        setUris: (accountId, uris) => urisByAccountId.set(accountId, uris),
    };
}

/** Stand-in files are data or HTTP URIs, which nothing clears, so saving a file only records its URI. */
export function createFakeQueuedFiles({getUris, setUris}: UriStorage): QueuedFileStore {
    return {
        saveFile: (accountId, {id, uri}) => Promise.resolve(setUris(accountId, {...getUris(accountId), [id]: uri})),
        getFile: (accountId, attachment) => ({...attachment, uri: getUris(accountId)[attachment.id] ?? ''}),
        deleteFile(accountId, attachmentId) {
            const {[attachmentId]: deletedUri, ...remainingUris} = getUris(accountId);
            return Promise.resolve(setUris(accountId, remainingUris));
        },
        deleteAccountFiles: (accountId) => Promise.resolve(setUris(accountId, {})),
    };
}
