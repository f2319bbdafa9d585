import * as logger from 'firebase-functions/logger';
import {imageSize} from 'image-size';

import type {Attachment, AttachmentMetadata} from '@domain/attachment';

type DownloadedFile = {bytes: Uint8Array; mime: string};
type PreparedFile = DownloadedFile &
    Partial<Pick<AttachmentMetadata, 'file_name' | 'duration_s' | 'waveform' | 'width' | 'height'>>;

/** EXIF orientations from this value on rotate the picture by 90 degrees. */
const FIRST_ROTATED_ORIENTATION = 5;

function measureImage(bytes: Uint8Array): {width: number; height: number} {
    const {width, height, orientation = 1} = imageSize(bytes);
    return orientation >= FIRST_ROTATED_ORIENTATION ? {width: height, height: width} : {width, height};
}

// A download can be labelled application/octet-stream, so the MIME type does not identify Ogg.
function hasOggSignature(bytes: Uint8Array): boolean {
    return new TextDecoder().decode(bytes.subarray(0, 4)) === 'OggS';
}

/** Measures a picture and converts a voice note. A file that cannot be decoded is returned unchanged. */
export async function prepareInboundFile(attachment: Attachment, file: DownloadedFile): Promise<PreparedFile> {
    try {
        if (attachment.type === 'image') {
            return {...file, ...measureImage(file.bytes)};
        }
        if (attachment.type === 'audio' && hasOggSignature(file.bytes)) {
            const {convertOpusToWav} = await import('./convert_opus_to_wav');
            return {...(await convertOpusToWav(file.bytes)), mime: 'audio/wav', file_name: null};
        }
    } catch (error) {
        logger.warn(`attachment (${attachment.id}) is stored without decoding: ${String(error)}`);
    }
    return file;
}
