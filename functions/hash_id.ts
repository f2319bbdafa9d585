import {createHash} from 'node:crypto';

/** Derives a valid document id from `parts`, which may hold any character, and reveals none of them. */
export function createHashId(...parts: string[]): string {
    return createHash('sha256').update(parts.join('/')).digest('hex');
}
