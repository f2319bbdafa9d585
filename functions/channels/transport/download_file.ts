import {DomainError} from '@domain/errors';
import {MAX_ATTACHMENT_BYTES} from '@domain/limits';

import {normalizeMime} from '../event_fields';

const DOWNLOAD_TIMEOUT_MS = 45_000;
const MAX_REDIRECT_COUNT = 3;

type DownloadOptions = {
    /** Checked for `url` and for every redirect target. */
    isUrlAllowed: (url: URL) => boolean;
    /** Sent to `url` only, never to a redirect target. */
    headers?: Record<string, string>;
};

async function fetchAllowedUrl(url: string, {isUrlAllowed, headers}: DownloadOptions): Promise<Response> {
    const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
    let target = URL.parse(url);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
        if (!target || !isUrlAllowed(target)) {
            throw new DomainError('permission_denied', `media origin (${target?.origin}) is not allowed`);
        }
        const response = await fetch(target, {headers: redirectCount === 0 ? headers : {}, redirect: 'manual', signal});
        const location = response.headers.get('location');
        if (response.ok || location === null) {
            return response;
        }
        await response.body?.cancel();
        target = URL.parse(location, target.href);
    }
    throw new DomainError('attachment_missing', `media URL redirects more than ${MAX_REDIRECT_COUNT} times`);
}

/** Counts bytes as they arrive, because Content-Length can be absent and describes the compressed body. */
async function readLimitedBody(body: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
    const chunks = [];
    let byteCount = 0;
    for await (const chunk of body) {
        byteCount += chunk.length;
        if (byteCount > MAX_ATTACHMENT_BYTES) {
            throw new DomainError('attachment_too_large', `media size exceeds ${MAX_ATTACHMENT_BYTES} bytes`);
        }
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
}

/** Throws DomainError where a repeat cannot succeed. */
export async function downloadFile(url: string, options: DownloadOptions): Promise<{bytes: Uint8Array; mime: string}> {
    const response = await fetchAllowedUrl(url, options);
    if (!response.ok || !response.body) {
        await response.body?.cancel();
        throw new Error(`media download answered status (${response.status})`);
    }
    return {bytes: await readLimitedBody(response.body), mime: normalizeMime(response.headers.get('content-type'))};
}
