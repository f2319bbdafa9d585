import CodecParser, {type OggPage} from 'codec-parser';
import {OpusDecoder} from 'opus-decoder';

const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;
const WAV_HEADER_BYTES = 44;
const WAVEFORM_LEVEL_COUNT = 40;
/** Bounds the memory of one conversion: 30 minutes are 58 MB of WAV. */
const MAX_DURATION_SECONDS = 30 * 60;

type WavAudio = {bytes: Uint8Array; duration_s: number; waveform: number[]};

async function decodeToMonoSamples(oggBytes: Uint8Array): Promise<Int16Array> {
    const parser = new CodecParser<OggPage>('audio/ogg', {enableFrameCRC32: false});
    const frames = parser.parseAll(oggBytes).flatMap((page) => page.codecFrames);
    const isOpus = frames[0] !== undefined && 'preSkip' in frames[0].header;
    if (!isOpus) {
        throw new Error('oggBytes holds no Opus frame');
    }
    const durationSeconds = frames.reduce((sum, frame) => sum + frame.duration, 0) / 1000;
    if (durationSeconds > MAX_DURATION_SECONDS) {
        throw new Error(`duration (${durationSeconds} s) exceeds ${MAX_DURATION_SECONDS} s`);
    }

    const decoder = new OpusDecoder({channels: 1, sampleRate: SAMPLE_RATE});
    await decoder.ready;
    try {
        const samples = new Int16Array(Math.ceil(durationSeconds * SAMPLE_RATE));
        let sampleCount = 0;
        for (const frame of frames) {
            for (const level of decoder.decodeFrame(frame.data).channelData[0] ?? []) {
                samples[sampleCount++] = Math.max(-1, Math.min(1, level)) * MAX_SAMPLE_VALUE;
            }
        }
        return samples.subarray(0, sampleCount);
    } finally {
        decoder.free();
    }
}

function encodeWav(samples: Int16Array): Uint8Array {
    const header = Buffer.alloc(WAV_HEADER_BYTES);
    header.write('RIFF', 0);
    header.writeUInt32LE(WAV_HEADER_BYTES - 8 + samples.byteLength, 4);
    header.write('WAVEfmt ', 8);
    header.writeUInt32LE(16, 16); // Size of the format chunk
    header.writeUInt16LE(1, 20); // Format: PCM
    header.writeUInt16LE(1, 22); // Channel count
    header.writeUInt32LE(SAMPLE_RATE, 24);
    header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
    header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
    header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
    header.write('data', 36);
    header.writeUInt32LE(samples.byteLength, 40);
    return Buffer.concat([header, new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)]);
}

function buildWaveform(samples: Int16Array): number[] {
    const segmentLength = Math.ceil(samples.length / WAVEFORM_LEVEL_COUNT);
    const peaks = Array.from({length: WAVEFORM_LEVEL_COUNT}, (_, index) =>
        samples
            .subarray(index * segmentLength, (index + 1) * segmentLength)
            .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    );
    const highestPeak = Math.max(1, ...peaks);
    return peaks.map((peak) => Number((peak / highestPeak).toFixed(2)));
}

/** iOS 17 cannot play Ogg/Opus. Throws if `oggBytes` is not Opus or is too long. */
export async function convertOpusToWav(oggBytes: Uint8Array): Promise<WavAudio> {
    const samples = await decodeToMonoSamples(oggBytes);
    return {
        bytes: encodeWav(samples),
        duration_s: Math.max(1, Math.round(samples.length / SAMPLE_RATE)),
        waveform: buildWaveform(samples),
    };
}
