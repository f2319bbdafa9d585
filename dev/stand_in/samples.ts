import {readFile} from 'node:fs/promises';
import path from 'node:path';

import type {AttachmentMetadata} from '@domain/attachment';

type SampleMetadata = Omit<AttachmentMetadata, 'id' | 'size_bytes'>;

export const SAMPLE_NAMES = ['cracked_lamp', 'green_sofa', 'oak_table', 'armchair', 'voice_note', 'quote'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

export const UNMEASURED_FILE = {duration_s: null, width: null, height: null, waveform: null};

const PICTURE: SampleMetadata = {
    ...UNMEASURED_FILE,
    type: 'image',
    mime: 'image/png',
    file_name: null,
    width: 800,
    height: 600,
};

const VOICE_NOTE: SampleMetadata = {
    ...UNMEASURED_FILE,
    type: 'audio',
    mime: 'audio/wav',
    file_name: null,
    duration_s: 24,
    waveform: [3, 5, 8, 6, 4, 9, 7, 3, 6, 10, 7, 5, 8, 4, 6, 9, 5, 3, 7, 8, 4, 6, 5, 3].map((level) => level / 10),
};

const QUOTE: SampleMetadata = {
    ...UNMEASURED_FILE,
    type: 'file',
    mime: 'application/pdf',
    file_name: 'Quote Q-2291.pdf',
};

const SAMPLES: Record<SampleName, {extension: string; metadata: SampleMetadata}> = {
    cracked_lamp: {extension: 'png', metadata: PICTURE},
    green_sofa: {extension: 'png', metadata: PICTURE},
    oak_table: {extension: 'png', metadata: PICTURE},
    armchair: {extension: 'png', metadata: PICTURE},
    voice_note: {extension: 'wav', metadata: VOICE_NOTE},
    quote: {extension: 'pdf', metadata: QUOTE},
};

export type FileContents = {bytes: Uint8Array; metadata: SampleMetadata};

export async function readSample(name: SampleName): Promise<FileContents> {
    const {extension, metadata} = SAMPLES[name];
    return {bytes: await readFile(path.join(__dirname, 'samples', `${name}.${extension}`)), metadata};
}
