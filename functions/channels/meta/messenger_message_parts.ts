import querystring from 'node:querystring';

import {array, boolean, number, object, string, type InferType} from 'yup';

import type {AttachmentType} from '@domain/attachment';

import type {InboundAttachment} from '../channel_event';
import {
    bodySchema,
    buildInboundAttachment,
    buildLocationContent,
    labelSchema,
    latitudeSchema,
    longitudeSchema,
    matchesSchema,
    MAX_ATTACHMENTS_PER_MESSAGE,
    UNSUPPORTED_PARTS,
    urlSchema,
    type MessageParts,
} from '../event_fields';

const ATTACHMENT_TYPES = new Map<string, AttachmentType>([
    ['image', 'image'],
    ['sticker', 'image'],
    ['video', 'video'],
    ['audio', 'audio'],
    ['file', 'file'],
]);

/** Their URL is a web page, so it is shown as text and not downloaded. */
const LINK_TYPES = ['fallback', 'reel'];

const attachmentSchema = object({
    type: string().required(),
    title: labelSchema,
    payload: object({
        url: urlSchema.notRequired(),
        sticker_id: number().notRequired(),
        coordinates: object({lat: latitudeSchema, long: longitudeSchema}).optional(),
    }).notRequired(),
});

const contentSchema = object({
    text: bodySchema,
    attachments: array(attachmentSchema).max(MAX_ATTACHMENTS_PER_MESSAGE),
    is_unsupported: boolean(),
}).required();

type MessengerAttachment = InferType<typeof attachmentSchema>;

function parseFile({type, payload}: MessengerAttachment): InboundAttachment[] {
    const attachmentType = ATTACHMENT_TYPES.get(type);
    if (!attachmentType || !payload?.url) {
        return [];
    }
    const fileName = attachmentType === 'file' ? URL.parse(payload.url)?.pathname.split('/').at(-1) : null;
    return [
        buildInboundAttachment({
            type: attachmentType,
            source: payload.url,
            fileName: fileName && querystring.unescape(fileName),
        }),
    ];
}

function parseLocation({title, payload}: MessengerAttachment): MessageParts['content'] {
    if (!payload?.coordinates) {
        return null;
    }
    const {lat: latitude, long: longitude} = payload.coordinates;
    return buildLocationContent({latitude, longitude, name: title});
}

/** A message of an unknown type, or with unreadable content, is shown as unsupported and not dropped. */
export function parseMessengerMessageParts(message: unknown): MessageParts {
    if (!matchesSchema(contentSchema, message) || message.is_unsupported) {
        return UNSUPPORTED_PARTS;
    }
    const {text, attachments = []} = message;
    // A sticker can arrive twice in one message, as an image and as a sticker.
    const sticker = attachments.find(({type, payload}) => type === 'sticker' || payload?.sticker_id);
    if (sticker) {
        return {body: '', attachments: parseFile(sticker), content: {type: 'sticker'}};
    }
    const parts = {
        body: text || attachments.find(({type}) => LINK_TYPES.includes(type))?.payload?.url || '',
        attachments: attachments.flatMap(parseFile),
        content: attachments.map(parseLocation).find((location) => location !== null) ?? null,
    };
    return parts.body || parts.attachments.length > 0 || parts.content ? parts : UNSUPPORTED_PARTS;
}
