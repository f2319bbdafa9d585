import type {AttachmentMetadata} from '@domain/attachment';
import type {MediaServices, PickResult} from '@services/media';

import {createFakeAudioPlayer, type FakeAudioPlayer} from './fake_audio_player';
import {createFakeMediaStore} from './fake_media_store';
import {createFakeQueuedFiles, createMemoryUriStorage} from './fake_queued_files';
import {createFakeRecorder, type FakeRecorder} from './fake_recorder';
import {FakeVideoPlayer} from './fake_video_player';

type FakeMediaServices = MediaServices & {
    /** What the next picks return, in order. When it is empty, the user cancels. */
    pickResults: (PickResult | Promise<PickResult>)[];
    recorder: FakeRecorder;
    audioPlayers: FakeAudioPlayer[];
    sharedFiles: {attachment: AttachmentMetadata; uri: string}[];
};

const RECORDED_TEXT = 'voice';

function createRecordedFile() {
    const id = `voice-${Math.random().toString(36).slice(2)}`;
    return Promise.resolve({id, uri: `data:,${RECORDED_TEXT}`, mime: 'audio/mp4', size_bytes: RECORDED_TEXT.length});
}

/** Stand-ins that a test scripts and inspects through the extra fields. */
export function createFakeMediaServices(): FakeMediaServices {
    const services: FakeMediaServices = {
        pickResults: [],
        audioPlayers: [],
        sharedFiles: [],
        createMediaStore: createFakeMediaStore,
        queuedFiles: createFakeQueuedFiles(createMemoryUriStorage()),
        pickFiles: () => Promise.resolve(services.pickResults.shift() ?? {outcome: 'cancelled'}),
        recorder: createFakeRecorder(createRecordedFile),
        createAudioPlayer(uri, onStatus) {
            const player = createFakeAudioPlayer(uri, onStatus);
            services.audioPlayers.push(player);
            return player;
        },
        VideoPlayer: FakeVideoPlayer,
        createVideoThumbnail: (videoUri) => Promise.resolve(videoUri),
        getCachedImageUri: () => Promise.resolve(null),
        clearCache: () => Promise.resolve(),
        shareFile(attachment, uri) {
            services.sharedFiles.push({attachment, uri});
            return Promise.resolve();
        },
    };
    return services;
}
