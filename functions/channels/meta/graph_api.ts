import type {Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {number, object} from 'yup';

import type {Channel} from '@domain/channel';

import type {SendResult} from '../channel_connector';
import {getChannelSecret} from '../channel_credentials';
import {matchesSchema} from '../event_fields';
import {downloadFile} from '../transport/download_file';
import {postMessage, UNAUTHORIZED_RESULT} from '../transport/post_message';
import {findFailureReason} from './graph_errors';

/** `baseUrl` includes the API version. Access tokens are read from `firestore`. */
export type GraphApi = {firestore: Firestore; baseUrl: string};

type GraphMessage = {
    path: string;
    payload: object;
    /** Returns the sent message's id from a successful response. */
    findExternalId: (response: unknown) => string | undefined;
};

/** Meta's "unknown error" and "temporary service error": the message may have been sent all the same. */
const INDETERMINATE_ERROR_CODES = [1, 2, 1200, 131000];

const errorResponseSchema = object({
    error: object({code: number().required(), error_subcode: number()}).required(),
}).required();

export async function getAuthorizationHeaders(api: GraphApi, channel: Channel): Promise<Record<string, string> | null> {
    const token = (await getChannelSecret(api.firestore, channel))?.access_token;
    return token ? {Authorization: `Bearer ${token}`} : null;
}

function interpretFailure(status: number, response: unknown): SendResult {
    if (!matchesSchema(errorResponseSchema, response)) {
        return {outcome: 'unknown'};
    }
    const {code, error_subcode: subcode} = response.error;
    logger.warn(`Graph API answered status (${status}), code (${code}), error_subcode (${subcode})`);
    const reason = findFailureReason(response.error);
    if (reason !== null) {
        return {outcome: reason === 'channel_rate_limited' ? 'retryable' : 'refused', code: reason};
    }
    const isIndeterminate = status >= 500 || INDETERMINATE_ERROR_CODES.includes(code);
    return isIndeterminate ? {outcome: 'unknown'} : {outcome: 'refused', code: 'channel_refused'};
}

export async function postGraphMessage(api: GraphApi, channel: Channel, message: GraphMessage): Promise<SendResult> {
    const headers = await getAuthorizationHeaders(api, channel);
    if (!headers) {
        return UNAUTHORIZED_RESULT;
    }
    const request = {url: `${api.baseUrl}/${message.path}`, headers, body: JSON.stringify(message.payload)};
    return postMessage(request, (status, responseText) => {
        if (status === 429) {
            return {outcome: 'retryable', code: 'channel_rate_limited'};
        }
        const response: unknown = JSON.parse(responseText);
        const externalId = message.findExternalId(response);
        return externalId ? {outcome: 'sent', external_id: externalId} : interpretFailure(status, response);
    });
}

export async function getGraphNode(
    api: GraphApi,
    request: {path: string; headers: Record<string, string>; timeoutMs: number},
): Promise<unknown> {
    const {path, headers, timeoutMs} = request;
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(`${api.baseUrl}/${path}`, {headers, redirect: 'error', signal});
    if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`Graph API answered status (${response.status})`);
    }
    return response.json();
}

/** Meta's media hosts vary, and all use HTTPS. Plain HTTP could reach the function's own network. */
export function downloadMetaFile(api: GraphApi, url: string, headers?: Record<string, string>) {
    const graphOrigin = new URL(api.baseUrl).origin;
    return downloadFile(url, {
        headers,
        isUrlAllowed: ({protocol, origin}) => protocol === 'https:' || origin === graphOrigin,
    });
}
