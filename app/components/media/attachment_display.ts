import type {AttachmentMetadata} from '@domain/attachment';
import {BYTES_PER_MEGABYTE} from '@domain/limits';
import type {Locale} from '@i18n/locale';

/** Where a file is on its way: `receiving` and `unavailable` concern the server's copy of a customer's file. */
export type TransferState = {type: 'settled' | 'receiving' | 'unavailable'} | {type: 'uploading'; fraction: number};

const BYTES_PER_KILOBYTE = 1024;

export const MAX_THUMBNAIL_WIDTH = 224;

const FRAME = {minWidth: 160, maxWidth: MAX_THUMBNAIL_WIDTH, minHeight: 112, maxHeight: 280};
const DEFAULT_ASPECT_RATIO = 4 / 3;

/** A photo or a video, which is drawn as a thumbnail. */
export function hasThumbnail({type}: AttachmentMetadata): boolean {
    return type === 'image' || type === 'video';
}

export function getAttachmentName({file_name: fileName, type}: AttachmentMetadata, {translate}: Locale): string {
    return fileName ?? translate(`contentType.${type}`);
}

export function getFileExtension({file_name: fileName}: AttachmentMetadata): string | undefined {
    return fileName?.match(/\.([a-z\d]{1,5})$/i)?.[1]?.toUpperCase();
}

/** Null while the size is unknown, as it is for a customer's file that has not been copied yet. */
export function formatFileSize(sizeBytes: number, {translate}: Locale): string | null {
    if (sizeBytes === 0) {
        return null;
    }
    return sizeBytes < BYTES_PER_MEGABYTE
        ? translate('media.kilobytes', {size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)})
        : translate('media.megabytes', {size: Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))});
}

export function describeTransfer(transfer: TransferState, {translate}: Locale): string | null {
    if (transfer.type === 'uploading') {
        return translate('media.uploading', {percent: Math.floor(transfer.fraction * 100)});
    }
    return transfer.type === 'settled' ? null : translate(`media.${transfer.type}`);
}

/** Depends on the metadata alone, so that a message keeps its size while its picture loads. */
export function getFrameSize({width, height}: AttachmentMetadata): {width: number; height: number} {
    const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
    const frameHeight = Math.min(FRAME.maxHeight, Math.max(FRAME.minHeight, FRAME.maxWidth / aspectRatio));
    const frameWidth = Math.min(FRAME.maxWidth, Math.max(FRAME.minWidth, frameHeight * aspectRatio));
    return {width: Math.round(frameWidth), height: Math.round(frameHeight)};
}
