import type {ComponentType} from 'react';

import type {AttachmentMetadata} from '@domain/attachment';
import type {CallFunction} from '@domain/callables';

/** A file on this device. Never store `uri`: iOS changes the container path when the app is updated. */
export type LocalFile = AttachmentMetadata & {uri: string};

export type MediaAccount = {workspaceId: string; agentId: string; callFunction: CallFunction};

export type MediaStore = {
    /**
     * Reports progress from 0 to 1. Uploading the same file again succeeds. Rejects with `attachment_too_large` over
     * 25 MB, `network_unavailable` when a later attempt may succeed, `upload_failed` when the store refuses the file,
     * and the callable's own error when the server refuses the caller.
     */
    upload: (file: LocalFile, onProgress: (fraction: number) => void) => Promise<{storage_key: string}>;
    /** The URL is valid for `DOWNLOAD_URL_LIFETIME_SECONDS`. */
    getUrl: (key: string) => Promise<string>;
};

/** Holds the files of queued messages outside the cache directory, which the system may clear. */
export type QueuedFileStore = {
    /** Copies `file`, so that the composer keeps it if queueing fails. Rejects with `storage_write_failed`. */
    saveFile: (accountId: string, file: LocalFile) => Promise<void>;
    /** Adds the current `uri` of a saved file. Store only the metadata. */
    getFile: (accountId: string, attachment: AttachmentMetadata) => LocalFile;
    /** Does nothing when no such file is saved. */
    deleteFile: (accountId: string, attachmentId: string) => Promise<void>;
    deleteAccountFiles: (accountId: string) => Promise<void>;
};

export type PickSource = 'camera_photo' | 'camera_video' | 'library' | 'documents';

export type PickResult =
    {outcome: 'picked'; files: LocalFile[]} | {outcome: 'cancelled'} | {outcome: 'permission_denied'};

/** Photos arrive as JPEG of at most 5 MB, without location data. */
type PickFiles = (source: PickSource) => Promise<PickResult>;

export type Recording = {
    /** `level` is from 0 to 1. */
    getStatus: () => {level: number; durationSeconds: number};
    /** Resolves to an AAC file in an M4A container. */
    stop: () => Promise<Pick<LocalFile, 'id' | 'uri' | 'mime' | 'size_bytes'>>;
    discard: () => Promise<void>;
};

export type VoiceRecorder = {
    /** Shows the system prompt at first use. Resolves to whether the microphone may be used. */
    requestPermission: () => Promise<boolean>;
    startRecording: () => Promise<Recording>;
};

export type PlaybackStatus = {
    state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
    positionSeconds: number;
    /** 0 until known. */
    durationSeconds: number;
};

export type AudioPlayer = {
    play: () => void;
    pause: () => void;
    seekTo: (positionSeconds: number) => Promise<void>;
    setSpeed: (speed: number) => void;
    release: () => void;
};

export type VideoPlayerProps = {uri: string; onReady: () => void; onError: () => void};

export type MediaServices = {
    createMediaStore: (account: MediaAccount) => MediaStore;
    queuedFiles: QueuedFileStore;
    pickFiles: PickFiles;
    recorder: VoiceRecorder;
    createAudioPlayer: (uri: string, onStatus: (status: PlaybackStatus) => void) => AudioPlayer;
    /** Fills its parent, starts at once and shows the system's controls. */
    VideoPlayer: ComponentType<VideoPlayerProps>;
    /** Resolves to the URI of a still image. `videoUri` may be local or remote. */
    createVideoThumbnail: (videoUri: string) => Promise<string>;
    /** Resolves to the URI of a picture that was shown with this `cacheKey`, or null when it is not on the device. */
    getCachedImageUri: (cacheKey: string) => Promise<string | null>;
    /** Deletes the cached pictures and downloads of every account. */
    clearCache: () => Promise<void>;
    /** Offers the file to other apps, downloading it first when `uri` is remote. */
    shareFile: (attachment: AttachmentMetadata, uri: string) => Promise<void>;
};
