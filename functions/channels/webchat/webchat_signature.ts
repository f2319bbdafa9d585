import {createSignature} from '../transport/signature';

export const TIMESTAMP_HEADER = 'X-Jawab-Timestamp';
export const SIGNATURE_HEADER = 'X-Jawab-Signature';

/** Covers `timestamp` (epoch seconds), so that a captured request cannot be replayed later. */
export function createWebchatSignature(secret: string, timestamp: string, body: Uint8Array): string {
    return createSignature(secret, Buffer.concat([Buffer.from(`${timestamp}.`), body]));
}
