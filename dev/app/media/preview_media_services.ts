import {createAudioPlayer} from '@adapters/media/audio_player';
import {VideoPlayer} from '@adapters/media/video_player';
import type {MediaServices} from '@services/media';

import {isPermissionDenied} from '../preview/denied_permissions';
import {createFakeMediaStore} from './fake_media_store';
import {createFakeQueuedFiles, type UriStorage} from './fake_queued_files';
import {createFakeRecorder} from './fake_recorder';
import {loadSampleFiles, loadSampleRecording} from './sample_files';

/** Keeps queued files across a reload, which is the preview's restart. */
const browserUriStorage: UriStorage = {
    getUris: (accountId) =>
        JSON.parse(localStorage.getItem(`queued_files/${accountId}`) ?? '{}') as Record<string, string>,
    setUris: (accountId, uris) => localStorage.setItem(`queued_files/${accountId}`, JSON.stringify(uris)),
};

async function createVideoThumbnail(videoUri: string): Promise<string> {
    const video = Object.assign(document.createElement('video'), {crossOrigin: 'anonymous', src: videoUri});
    await new Promise((resolve, reject) => {
        video.onloadedmetadata = () => (video.currentTime = 0.1);
        video.onseeked = resolve;
        video.onerror = reject;
    });
    const canvas = Object.assign(document.createElement('canvas'), {
        width: video.videoWidth,
        height: video.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
}

/** The pickers and the recorder return sample files; the players are the app's own, which run in a browser. */
export function createPreviewMediaServices(): MediaServices {
    const recorder = createFakeRecorder(loadSampleRecording);
    recorder.permission = !isPermissionDenied('microphone');
    return {
        createMediaStore: createFakeMediaStore,
        queuedFiles: createFakeQueuedFiles(browserUriStorage),
        pickFiles: async (source) =>
            source.startsWith('camera') && isPermissionDenied('camera')
                ? {outcome: 'permission_denied'}
                : {outcome: 'picked', files: await loadSampleFiles(source)},
        recorder,
        createAudioPlayer,
        VideoPlayer,
        createVideoThumbnail,
        getCachedImageUri: () => Promise.resolve(null),
        clearCache: () => Promise.resolve(),
        shareFile(attachment, uri) {
            window.open(uri, '_blank', 'noopener');
            return Promise.resolve();
        },
    };
}
