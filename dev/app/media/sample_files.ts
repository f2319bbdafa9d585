import {Asset} from 'expo-asset';
import {randomUUID} from 'expo-crypto';

import type {AttachmentMetadata} from '@domain/attachment';
import type {LocalFile, PickSource} from '@services/media';

import armchairPhoto from '../../stand_in/samples/armchair.png';
import sofaPhoto from '../../stand_in/samples/green_sofa.png';
import quoteDocument from '../../stand_in/samples/quote.pdf';
import shelfPhoto from './samples/shelf.jpg';
import showroomVideo from './samples/showroom.mp4';
import voiceNote from './samples/voice_note.m4a';

type Sample = Pick<AttachmentMetadata, 'type' | 'mime'> & Partial<AttachmentMetadata> & {asset: number};

const PHOTO = {type: 'image', mime: 'image/png', width: 800, height: 600} as const;
const SOFA: Sample = {...PHOTO, asset: sofaPhoto};
const VIDEO: Sample = {asset: showroomVideo, type: 'video', mime: 'video/mp4', width: 480, height: 360, duration_s: 6};

const SAMPLES: Record<PickSource, Sample[]> = {
    camera_photo: [SOFA],
    camera_video: [VIDEO],
    library: [
        SOFA,
        {...PHOTO, asset: armchairPhoto},
        {...PHOTO, asset: shelfPhoto, mime: 'image/jpeg', width: 720, height: 960},
    ],
    documents: [{asset: quoteDocument, type: 'file', mime: 'application/pdf', file_name: 'Quote Q-2291.pdf'}],
};

async function loadSample({asset, ...metadata}: Sample): Promise<LocalFile> {
    const {uri} = Asset.fromModule(asset);
    const {size} = await (await fetch(uri)).blob();
    const defaults = {file_name: null, duration_s: null, width: null, height: null, waveform: null};
    return {...defaults, ...metadata, id: randomUUID(), size_bytes: size, uri};
}

export function loadSampleFiles(source: PickSource): Promise<LocalFile[]> {
    return Promise.all(SAMPLES[source].map(loadSample));
}

export function loadSampleRecording(): Promise<LocalFile> {
    return loadSample({asset: voiceNote, type: 'audio', mime: 'audio/mp4'});
}
