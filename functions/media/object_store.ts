export type StoredObjectInfo = {size_bytes: number; mime: string};

/** The server's side of the media store. */
export type ObjectStore = {
    /** The URL accepts one PUT of exactly this size and type, sent with `headers`. */
    createUploadUrl: (key: string, info: StoredObjectInfo) => Promise<{url: string; headers: Record<string, string>}>;
    createDownloadUrl: (key: string, lifetimeSeconds: number) => Promise<string>;
    /** Resolves to null when no object has this key. */
    getObjectInfo: (key: string) => Promise<StoredObjectInfo | null>;
    putObject: (key: string, bytes: Uint8Array, mime: string) => Promise<void>;
};
