import {array, object, string} from 'yup';

import {
    bodySchema,
    buildInboundAttachment,
    buildLocationContent,
    buildTextParts,
    labelSchema,
    locationSchema,
    matchesSchema,
    UNSUPPORTED_PARTS,
    type MessageParts,
} from '../event_fields';

const ATTACHMENT_TYPES_BY_FIELD = [
    ['image', 'image'],
    ['sticker', 'image'],
    ['video', 'video'],
    ['audio', 'audio'],
    ['document', 'file'],
] as const;

const mediaSchema = object({
    id: string()
        .required()
        .matches(/^[\w-]{1,128}$/),
    mime_type: labelSchema,
    caption: bodySchema,
    filename: labelSchema,
}).optional();

const choiceSchema = object({title: labelSchema}).optional();

const contactCardSchema = object({
    name: object({formatted_name: labelSchema}).optional(),
    phones: array(object({phone: labelSchema})),
});

const contentSchema = object({
    text: object({body: bodySchema}).optional(),
    button: object({text: labelSchema}).optional(),
    interactive: object({button_reply: choiceSchema, list_reply: choiceSchema}).optional(),
    image: mediaSchema,
    sticker: mediaSchema,
    video: mediaSchema,
    audio: mediaSchema,
    document: mediaSchema,
    location: locationSchema.optional(),
    contacts: array(contactCardSchema).min(1),
}).required();

/** A message of an unknown type, or with unreadable content, is shown as unsupported and not dropped. */
export function parseWhatsAppMessageParts(message: unknown): MessageParts {
    if (!matchesSchema(contentSchema, message)) {
        return UNSUPPORTED_PARTS;
    }
    for (const [field, type] of ATTACHMENT_TYPES_BY_FIELD) {
        const media = message[field];
        if (media) {
            return {
                body: media.caption ?? '',
                attachments: [
                    buildInboundAttachment({type, source: media.id, mime: media.mime_type, fileName: media.filename}),
                ],
                content: field === 'sticker' ? {type: 'sticker'} : null,
            };
        }
    }
    if (message.location) {
        return {body: '', attachments: [], content: buildLocationContent(message.location)};
    }
    if (message.contacts) {
        const contacts = message.contacts.map(({name, phones = []}) => ({
            name: name?.formatted_name ?? '',
            phones: phones.flatMap(({phone}) => phone ?? []),
        }));
        return {body: '', attachments: [], content: {type: 'contact_card', contacts}};
    }
    const choice = message.interactive?.button_reply ?? message.interactive?.list_reply;
    const text = message.text?.body ?? message.button?.text ?? choice?.title;
    return text ? buildTextParts(text) : UNSUPPORTED_PARTS;
}
