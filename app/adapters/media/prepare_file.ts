import {randomUUID} from 'expo-crypto';
import {File} from 'expo-file-system';
import {Image} from 'react-native';
import {getVideoMetaData, Image as ImageCompressor, Video as VideoCompressor} from 'react-native-compressor';

import type {LocalFile} from '@services/media';

import {createMediaCacheDirectory, moveToMediaCache} from './cache_directory';
import {replaceExtension} from './file_name';
import {stripJpegMetadata} from './jpeg_metadata';
import {createVideoThumbnail} from './video_thumbnail';

export type PickedAsset = {uri: string; name: string | undefined; mime: string | undefined};

/** At this size and quality even a picture of pure noise stays under WhatsApp's 5 MB. */
const MAX_PHOTO_PIXELS = 1920;
const PHOTO_QUALITY = 0.8;
const MAX_VIDEO_PIXELS = 1280;

const PHOTO_MIMES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif', 'image/webp'];

/** The pickers report some types by names that the channels do not accept. */
const STANDARD_MIMES: Record<string, string> = {
    'audio/m4a': 'audio/mp4',
    'audio/x-m4a': 'audio/mp4',
    'audio/x-wav': 'audio/wav',
    'audio/vnd.wave': 'audio/wav',
    'image/jpg': 'image/jpeg',
};

function replaceContent(file: LocalFile, content: File, mime: string): LocalFile {
    const fileName = file.file_name && replaceExtension(file.file_name, mime);
    return {...file, uri: content.uri, size_bytes: content.size, mime, file_name: fileName};
}

async function preparePhoto(file: LocalFile): Promise<LocalFile> {
    // With a URI as its output, the compressor returns the original, even HEIC, whenever that is smaller.
    const base64 = await ImageCompressor.compress(file.uri, {
        compressionMethod: 'auto',
        maxWidth: MAX_PHOTO_PIXELS,
        maxHeight: MAX_PHOTO_PIXELS,
        quality: PHOTO_QUALITY,
        output: 'jpg',
        returnableOutputType: 'base64',
    });
    const jpeg = new File(createMediaCacheDirectory(), `${file.id}.jpg`);
    jpeg.write(base64, {encoding: 'base64'});
    // The compressor copies the original's Exif data, which includes the GPS position.
    jpeg.write(stripJpegMetadata(await jpeg.bytes()));
    return {...replaceContent(file, jpeg, 'image/jpeg'), ...(await Image.getSize(jpeg.uri)), type: 'image'};
}

/** Transcoding gives H.264 in MP4, which every channel accepts, and leaves the location behind. */
async function prepareVideo(file: LocalFile): Promise<LocalFile> {
    const uri = await VideoCompressor.compress(file.uri, {compressionMethod: 'auto', maxSize: MAX_VIDEO_PIXELS});
    const [{width, height}, {duration}] = await Promise.all([createVideoThumbnail(uri), getVideoMetaData(uri)]);
    // On iOS the compressor returns its input when the transcoding fails.
    const video = uri === file.uri ? new File(uri) : await moveToMediaCache(uri);
    const mime = video.type || file.mime;
    return {...replaceContent(file, video, mime), type: 'video', width, height, duration_s: Math.round(duration)};
}

/** Turns what a picker returned into an attachment. Content that the device cannot decode stays a plain file. */
export async function prepareFile({uri, name, mime = 'application/octet-stream'}: PickedAsset): Promise<LocalFile> {
    const file: LocalFile = {
        id: randomUUID(),
        type: mime.startsWith('audio/') ? 'audio' : 'file',
        mime: STANDARD_MIMES[mime] ?? mime,
        size_bytes: new File(uri).size,
        file_name: name ?? null,
        duration_s: null,
        width: null,
        height: null,
        waveform: null,
        uri,
    };

    // Decoding is tried first, because the compressor raises a native exception on a corrupt file.
    if (file.mime.startsWith('video/')) {
        const thumbnail = await createVideoThumbnail(uri).catch(() => null);
        return thumbnail ? prepareVideo(file) : file;
    }
    if (PHOTO_MIMES.includes(file.mime) || file.mime === 'image/gif') {
        const size = await Image.getSize(uri).catch(() => null);
        if (size) {
            return file.mime === 'image/gif' ? {...file, ...size, type: 'image'} : preparePhoto(file);
        }
    }
    return file;
}
