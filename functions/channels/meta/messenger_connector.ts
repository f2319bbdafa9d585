import {object, string} from 'yup';

import type {ChannelConnector, OutboundMessage} from '../channel_connector';
import {matchesSchema} from '../event_fields';
import {downloadMetaFile, postGraphMessage, type GraphApi} from './graph_api';

const sendResponseSchema = object({message_id: string().required()}).required();

function buildContent({body, attachment}: OutboundMessage) {
    return attachment ? {attachment: {type: attachment.type, payload: {url: attachment.url}}} : {text: body};
}

/** Serves Messenger and Instagram, which share the Send API and a page access token. */
export function createMessengerConnector(api: GraphApi): ChannelConnector {
    return {
        sendMessage: (channel, message) =>
            postGraphMessage(api, channel, {
                path: 'me/messages',
                payload: {
                    messaging_type: 'RESPONSE',
                    recipient: {id: message.external_customer_id},
                    message: {
                        ...buildContent(message),
                        // Messenger returns metadata in the echo; Instagram has no such field.
                        metadata: channel.type === 'messenger' ? message.client_id : undefined,
                    },
                    reply_to: message.quoted_external_id ? {mid: message.quoted_external_id} : undefined,
                },
                findExternalId: (response) =>
                    matchesSchema(sendResponseSchema, response) ? response.message_id : undefined,
            }),

        // The URL comes from a webhook and carries its own signature, so it gets no access token.
        downloadMedia: (_channel, url) => downloadMetaFile(api, url),
    };
}
