import type {AttachmentMetadata, AttachmentType} from './attachment';
import type {ChannelType} from './channel';
import {DomainError} from './errors';
import {BYTES_PER_MEGABYTE, MAX_ATTACHMENT_BYTES, MAX_MESSAGE_CHARACTERS, MAX_VOICE_NOTE_SECONDS} from './limits';

/** The channel of a reply, or `internal` for a note or a member message. */
export type Destination = ChannelType | 'internal';

/** `mimes` is absent where every type is accepted. */
type AttachmentLimit = {maxBytes: number; mimes?: readonly string[]};

type DestinationLimits = {
    maxTextLength: number;
    textUnit: 'characters' | 'utf8_bytes';
    /** 0 where text cannot accompany an attachment in one message. */
    maxCaptionLength: number;
    attachments: Record<AttachmentType, AttachmentLimit>;
};

const ANY_FILE: AttachmentLimit = {maxBytes: MAX_ATTACHMENT_BYTES};

const DEFAULT_LIMITS: DestinationLimits = {
    maxTextLength: MAX_MESSAGE_CHARACTERS,
    textUnit: 'characters',
    maxCaptionLength: MAX_MESSAGE_CHARACTERS,
    attachments: {image: ANY_FILE, video: ANY_FILE, audio: ANY_FILE, file: ANY_FILE},
};

const WHATSAPP_DOCUMENT_MIMES = [
    'application/pdf',
    'text/plain',
    'application/msword',
    'application/vnd.ms-excel',
    'application/vnd.ms-powerpoint',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.openxmlformats-officedocument.presentationml.presentation',
];

const LIMITS: Record<Destination, DestinationLimits> = {
    internal: DEFAULT_LIMITS,
    webchat: DEFAULT_LIMITS,
    whatsapp: {
        maxTextLength: 4096,
        textUnit: 'characters',
        maxCaptionLength: 1024,
        attachments: {
            image: {maxBytes: 5 * BYTES_PER_MEGABYTE, mimes: ['image/jpeg', 'image/png']},
            video: {maxBytes: 16 * BYTES_PER_MEGABYTE, mimes: ['video/mp4', 'video/3gpp']},
            audio: {
                maxBytes: 16 * BYTES_PER_MEGABYTE,
                mimes: ['audio/aac', 'audio/mp4', 'audio/mpeg', 'audio/amr', 'audio/ogg'],
            },
            file: {...ANY_FILE, mimes: WHATSAPP_DOCUMENT_MIMES},
        },
    },
    messenger: {
        maxTextLength: 2000,
        textUnit: 'characters',
        maxCaptionLength: 0,
        attachments: {...DEFAULT_LIMITS.attachments, image: {maxBytes: 8 * BYTES_PER_MEGABYTE}},
    },
    instagram: {
        maxTextLength: 1000,
        textUnit: 'utf8_bytes',
        maxCaptionLength: 0,
        attachments: {
            image: {maxBytes: 8 * BYTES_PER_MEGABYTE, mimes: ['image/jpeg', 'image/png', 'image/gif']},
            video: ANY_FILE,
            audio: {...ANY_FILE, mimes: ['audio/aac', 'audio/mp4', 'audio/wav']},
            file: {...ANY_FILE, mimes: ['application/pdf']},
        },
    },
};

/** Measures `text` in the unit that the destination counts. */
export function measureText(text: string, destination: Destination): {length: number; limit: number} {
    const {maxTextLength, textUnit} = LIMITS[destination];
    const length = textUnit === 'utf8_bytes' ? new TextEncoder().encode(text).length : Array.from(text).length;
    return {length, limit: maxTextLength};
}

export function assertTextFits(text: string, destination: Destination): void {
    const {length, limit} = measureText(text, destination);
    if (length > limit) {
        throw new DomainError('message_too_long', `body length (${length}) exceeds ${limit} on ${destination}`, {
            limit,
        });
    }
}

function getCaptionLimit(type: AttachmentType, destination: Destination): number {
    return destination === 'whatsapp' && type === 'audio' ? 0 : LIMITS[destination].maxCaptionLength;
}

/** One message is one channel call, so text that cannot be a caption must be sent as a message of its own. */
export function canSendAsCaption(text: string, type: AttachmentType, destination: Destination): boolean {
    return measureText(text, destination).length <= getCaptionLimit(type, destination);
}

export function assertCaptionFits(text: string, type: AttachmentType, destination: Destination): void {
    if (!canSendAsCaption(text, type, destination)) {
        const limit = getCaptionLimit(type, destination);
        throw new DomainError('message_too_long', `caption of ${type} exceeds ${limit} on ${destination}`, {limit});
    }
}

export function assertAttachmentFits(
    attachment: Pick<AttachmentMetadata, 'type' | 'mime' | 'size_bytes' | 'duration_s' | 'waveform'>,
    destination: Destination,
): void {
    const {type, mime, size_bytes: sizeBytes, duration_s: durationSeconds, waveform} = attachment;
    const {maxBytes, mimes} = LIMITS[destination].attachments[type];
    if (sizeBytes === 0) {
        throw new DomainError('attachment_empty', 'size_bytes is 0');
    }
    if (mimes && !mimes.includes(mime)) {
        throw new DomainError('attachment_type_refused', `mime (${mime}) is not accepted on ${destination}`);
    }
    if (sizeBytes > maxBytes) {
        throw new DomainError('attachment_too_large', `size_bytes (${sizeBytes}) exceeds ${maxBytes}`, {
            limit: maxBytes / BYTES_PER_MEGABYTE,
        });
    }
    const isVoiceNote = waveform !== null;
    if (isVoiceNote && (durationSeconds ?? 0) > MAX_VOICE_NOTE_SECONDS) {
        throw new DomainError(
            'voice_note_too_long',
            `duration_s (${durationSeconds}) exceeds ${MAX_VOICE_NOTE_SECONDS}`,
        );
    }
}
