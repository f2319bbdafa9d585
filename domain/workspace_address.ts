import {normalizeTypedText} from './typed_text';

const HOST_PATTERN = /^([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z\d-]{2,}(:\d{1,5})?$/;

/** Returns the lower-case host (with its port) of a typed or pasted address, or null if it has none. */
export function normalizeWorkspaceAddress(input: string): string | null {
    const host = normalizeTypedText(input)
        .toLowerCase()
        .replace(/^https?:\/\//, '')
        .replace(/[/?#].*$/, '');
    return HOST_PATTERN.test(host) ? host : null;
}
