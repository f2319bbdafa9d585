import {normalizeTypedText} from './typed_text';

const HOST_PATTERN = /^([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z\d-]{2,}(:\d{1,5})?$/;

/** Returns the lower-case host (with its port) of a typed or pasted address, or null if it has none. */
export function normalizeWorkspaceAddress(input: string): string | null {
    const host = normalizeTypedText(input)
        .toLowerCase()
        .replace(/^https?:\/*/, '')
        .replace(/[/?#].*$/, '')
        // Phone keyboards add a space after a full stop, and a full stop after two spaces.
        .replace(/\. +/g, '.')
        .replace(/(\.|:443)$/, '');
    return HOST_PATTERN.test(host) ? host : null;
}
