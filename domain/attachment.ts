export const ATTACHMENT_TYPES = ['image', 'video', 'audio', 'file'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export type AttachmentMetadata = {
    id: string;
    type: AttachmentType;
    mime: string;
    size_bytes: number;
    file_name: string | null;
    duration_s: number | null;
    width: number | null;
    height: number | null;
    /** Levels from 0 to 1, for a voice note. */
    waveform: number[] | null;
};

export type Attachment = AttachmentMetadata & {
    storage_key: string;
    /** A customer's file is `pending` until it has been copied to the media store. A retry can store a `failed` one. */
    state: 'pending' | 'stored' | 'failed';
};

/** The document in `attachments`, which ties a stored object to the conversation that governs access to it. */
export type AttachmentRecord = Attachment & {
    conversation_id: string;
    message_id: string;
    /** The channel's media id or URL for a customer's file; null for an agent's upload. */
    source: string | null;
};

/** `ownerId` is the uploading agent's id, or the channel's id for a customer's file. */
export function getStorageKey(workspaceId: string, ownerId: string, attachmentId: string): string {
    return `${workspaceId}/${ownerId}/${attachmentId}`;
}
