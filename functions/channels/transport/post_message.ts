import {types} from 'node:util';

import type {SendResult} from '../channel_connector';

const SEND_TIMEOUT_MS = 20_000;

/** These occur before a connection exists, so the channel cannot have received the request. */
const CONNECTION_ERROR_CODES: unknown[] = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

type MessageRequest = {url: string; headers: Record<string, string>; body: string};

export const UNAUTHORIZED_RESULT: SendResult = {outcome: 'refused', code: 'channel_unauthorized'};

function hasConnectionErrorCode(error: unknown): boolean {
    const cause = types.isNativeError(error) ? error.cause : null;
    return types.isNativeError(cause) && 'code' in cause && CONNECTION_ERROR_CODES.includes(cause.code);
}

/** Makes exactly one request. A timeout, a broken connection or an unreadable answer has an unknown outcome. */
export async function postMessage(
    {url, headers, body}: MessageRequest,
    interpretResponse: (status: number, responseText: string) => SendResult,
): Promise<SendResult> {
    try {
        const response = await fetch(url, {
            method: 'POST',
            headers: {...headers, 'Content-Type': 'application/json'},
            body,
            redirect: 'manual',
            signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        });
        return interpretResponse(response.status, await response.text());
    } catch (error) {
        return hasConnectionErrorCode(error) ? {outcome: 'retryable', code: 'server_busy'} : {outcome: 'unknown'};
    }
}
