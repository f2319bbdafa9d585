import {getThumbnailAsync, type VideoThumbnailsResult} from 'expo-video-thumbnails';

import {moveToMediaCache} from './cache_directory';

const THUMBNAIL_QUALITY = 0.7;

/** Unlike the video's metadata, the thumbnail's size has the rotation applied. */
export async function createVideoThumbnail(videoUri: string): Promise<VideoThumbnailsResult> {
    const {uri, width, height} = await getThumbnailAsync(videoUri, {quality: THUMBNAIL_QUALITY});
    return {uri: (await moveToMediaCache(uri)).uri, width, height};
}
