import type {Firestore} from 'firebase-admin/firestore';

import type {Channel} from '@domain/channel';

import type {ChannelConnector, OutboundMessage, SendResult} from '../channel_connector';
import {getChannelSecret} from '../channel_credentials';
import {downloadFile} from '../transport/download_file';
import {postMessage, UNAUTHORIZED_RESULT} from '../transport/post_message';
import {createWebchatSignature, SIGNATURE_HEADER, TIMESTAMP_HEADER} from './webchat_signature';

const RESULTS_BY_STATUS: Record<number, SendResult> = {
    401: UNAUTHORIZED_RESULT,
    403: UNAUTHORIZED_RESULT,
    410: {outcome: 'refused', code: 'customer_unreachable'},
    415: {outcome: 'refused', code: 'attachment_type_refused'},
    429: {outcome: 'retryable', code: 'channel_rate_limited'},
};

function interpretStatus(status: number, clientId: string): SendResult {
    if (status < 300) {
        return {outcome: 'sent', external_id: clientId};
    }
    if (status >= 500) {
        return {outcome: 'unknown'};
    }
    return RESULTS_BY_STATUS[status] ?? {outcome: 'refused', code: 'channel_refused'};
}

function buildPayload(channel: Channel, {attachment, ...message}: OutboundMessage) {
    return {
        site_id: channel.external_id,
        id: message.client_id,
        visitor_id: message.external_customer_id,
        text: message.body,
        attachment: attachment && {
            type: attachment.type,
            url: attachment.url,
            mime: attachment.mime,
            file_name: attachment.file_name,
            size_bytes: attachment.size_bytes,
        },
        quoted_message_id: message.quoted_external_id,
    };
}

export function createWebchatConnector(firestore: Firestore, getCurrentTime: () => number): ChannelConnector {
    return {
        async sendMessage(channel, message) {
            const secret = await getChannelSecret(firestore, channel);
            if (!secret?.outbound_url) {
                return UNAUTHORIZED_RESULT;
            }
            const body = JSON.stringify(buildPayload(channel, message));
            const timestamp = String(Math.floor(getCurrentTime() / 1000));
            const headers = {
                [TIMESTAMP_HEADER]: timestamp,
                [SIGNATURE_HEADER]: createWebchatSignature(secret.signing_secret, timestamp, Buffer.from(body)),
            };
            return postMessage({url: secret.outbound_url, headers, body}, (status) =>
                interpretStatus(status, message.client_id),
            );
        },

        async downloadMedia(channel, url) {
            const outboundUrl = (await getChannelSecret(firestore, channel))?.outbound_url;
            const siteOrigin = outboundUrl && new URL(outboundUrl).origin;
            return downloadFile(url, {isUrlAllowed: ({origin}) => origin === siteOrigin});
        },
    };
}
