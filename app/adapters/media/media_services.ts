import {Image} from 'expo-image';

import type {MediaServices} from '@services/media';

import {createAudioPlayer} from './audio_player';
import {createMediaCacheDirectory} from './cache_directory';
import {pickFiles} from './pick_files';
import {createPresignedMediaStore} from './presigned_media_store';
import {putFile} from './put_file';
import {queuedFiles} from './queued_files';
import {shareFile} from './share_file';
import {VideoPlayer} from './video_player';
import {createVideoThumbnail} from './video_thumbnail';
import {voiceRecorder} from './voice_recorder';

async function getCachedImageUri(cacheKey: string): Promise<string | null> {
    const path = await Image.getCachePathAsync(cacheKey);
    return path && `file://${path}`;
}

async function clearCache(): Promise<void> {
    createMediaCacheDirectory().delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export const mediaServices: MediaServices = {
    createMediaStore: (account) => createPresignedMediaStore(account, putFile),
    queuedFiles,
    pickFiles,
    recorder: voiceRecorder,
    createAudioPlayer,
    VideoPlayer,
    createVideoThumbnail: async (videoUri) => (await createVideoThumbnail(videoUri)).uri,
    getCachedImageUri,
    clearCache,
    shareFile,
};
