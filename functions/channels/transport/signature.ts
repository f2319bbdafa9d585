import {createHash, createHmac, timingSafeEqual} from 'node:crypto';

export function createSignature(secret: string, payload: Uint8Array): string {
    return `sha256=${createHmac('sha256', secret).update(payload).digest('hex')}`;
}

/** Compares in constant time. Hashing gives both values the equal length that `timingSafeEqual` requires. */
export function areSecretsEqual(actual: string, expected: string): boolean {
    const computeHash = (value: string) => createHash('sha256').update(value).digest();
    return timingSafeEqual(computeHash(actual), computeHash(expected));
}
