import {array, number, object, string, type InferType, type Schema} from 'yup';

import type {AttachmentType} from '@domain/attachment';
import {MAX_MESSAGE_CHARACTERS} from '@domain/limits';
import type {MessageContent} from '@domain/message';

import {documentIdSchema} from '../callable';
import type {InboundAttachment, InboundMessage} from './channel_event';

// The limits keep an event within one Firestore document; a larger one would fail on every repeat.
export const accountIdSchema = string().required().max(128);
export const messageIdSchema = string().required().max(512);
export const labelSchema = string().max(1000).notRequired();
export const urlSchema = string().max(4096);
/** yup counts UTF-16 code units, and a character has at most two. */
export const bodySchema = string()
    .max(2 * MAX_MESSAGE_CHARACTERS)
    .notRequired();
export const latitudeSchema = number().required().min(-90).max(90);
export const longitudeSchema = number().required().min(-180).max(180);
export const locationSchema = object({
    latitude: latitudeSchema,
    longitude: longitudeSchema,
    name: labelSchema,
    address: labelSchema,
});
export const UNKNOWN_MIME = 'application/octet-stream';
export const MAX_ATTACHMENTS_PER_MESSAGE = 30;

/** A list whose items are validated one by one, so that an invalid item does not reject the others. */
export const uncheckedListSchema = array<object, unknown>();

export type MessageParts = Pick<InboundMessage, 'body' | 'attachments' | 'content'>;

export const UNSUPPORTED_PARTS: MessageParts = {body: '', attachments: [], content: {type: 'unsupported'}};

export function matchesSchema<Shape extends Schema>(schema: Shape, value: unknown): value is InferType<Shape> {
    return schema.isValidSync(value, {strict: true});
}

export function buildTextParts(body: string): MessageParts {
    return {body, attachments: [], content: null};
}

export function buildLocationContent(location: InferType<typeof locationSchema>): MessageContent {
    const {latitude, longitude, name = null, address = null} = location;
    return {type: 'location', latitude, longitude, name, address};
}

/** Other tools on the same account put their own data in the field that carries our `client_id`. */
export function parseClientId(value: unknown): string | null {
    return matchesSchema(documentIdSchema, value) ? value : null;
}

/** Removes parameters such as `; codecs=opus`. */
export function normalizeMime(contentType: string | null | undefined): string {
    return contentType?.split(';')[0]?.trim().toLowerCase() || UNKNOWN_MIME;
}

export function buildInboundAttachment(file: {
    type: AttachmentType;
    source: string;
    mime?: string | null;
    fileName?: string | null;
}): InboundAttachment {
    return {
        type: file.type,
        source: file.source,
        mime: normalizeMime(file.mime),
        file_name: file.fileName ?? null,
        size_bytes: 0,
        duration_s: null,
        width: null,
        height: null,
        waveform: null,
    };
}
