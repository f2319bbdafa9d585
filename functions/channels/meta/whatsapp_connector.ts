import {array, object, string} from 'yup';

import {DomainError} from '@domain/errors';
import {normalizeTemplateVariable} from '@domain/template_variables';

import type {ChannelConnector, OutboundMessage} from '../channel_connector';
import {matchesSchema, normalizeMime} from '../event_fields';
import {downloadMetaFile, getAuthorizationHeaders, getGraphNode, postGraphMessage, type GraphApi} from './graph_api';
import {getWhatsAppPhoneNumber} from './whatsapp_customer_id';

const MEDIA_LOOKUP_TIMEOUT_MS = 15_000;

const sendResponseSchema = object({messages: array(object({id: string().required()})).required()}).required();
const mediaResponseSchema = object({url: string().required(), mime_type: string()}).required();

function buildRecipient(customerId: string) {
    // Without the plus sign, WhatsApp can prepend the company's own country code.
    const phone = getWhatsAppPhoneNumber(customerId);
    return phone ? {to: phone} : {recipient: customerId};
}

function buildContent({body, attachment, template}: OutboundMessage) {
    if (template) {
        const parameters = template.variables.map((text) => ({type: 'text', text: normalizeTemplateVariable(text)}));
        const components = parameters.length > 0 ? [{type: 'body', parameters}] : [];
        return {type: 'template', template: {name: template.name, language: {code: template.language}, components}};
    }
    if (!attachment) {
        return {type: 'text', text: {body, preview_url: false}};
    }
    const media = {link: attachment.url, caption: body || undefined};
    if (attachment.type === 'file') {
        return {type: 'document', document: {...media, filename: attachment.file_name ?? undefined}};
    }
    return {type: attachment.type, [attachment.type]: media};
}

export function createWhatsAppConnector(api: GraphApi): ChannelConnector {
    return {
        sendMessage: (channel, message) =>
            postGraphMessage(api, channel, {
                path: `${encodeURIComponent(channel.external_id)}/messages`,
                payload: {
                    messaging_product: 'whatsapp',
                    recipient_type: 'individual',
                    ...buildRecipient(message.external_customer_id),
                    ...buildContent(message),
                    context: message.quoted_external_id ? {message_id: message.quoted_external_id} : undefined,
                    biz_opaque_callback_data: message.client_id,
                },
                findExternalId: (response) =>
                    matchesSchema(sendResponseSchema, response) ? response.messages[0]?.id : undefined,
            }),

        async downloadMedia(channel, mediaId) {
            const headers = await getAuthorizationHeaders(api, channel);
            if (!headers) {
                throw new DomainError('channel_unauthorized', `channel (${channel.id}) has no access_token`);
            }
            const path = encodeURIComponent(mediaId);
            const media = await getGraphNode(api, {path, headers, timeoutMs: MEDIA_LOOKUP_TIMEOUT_MS});
            if (!matchesSchema(mediaResponseSchema, media)) {
                throw new DomainError('attachment_missing', `media (${mediaId}) has no url`);
            }
            const {bytes, mime} = await downloadMetaFile(api, media.url, headers);
            return {bytes, mime: normalizeMime(media.mime_type ?? mime)};
        },
    };
}
