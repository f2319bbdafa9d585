import {buildAttachment} from './documents';

/** A picked file whose `uri` holds `size_bytes` bytes. Pass `uri` as well for a file too large to upload. */
export function buildLocalFile(overrides = {}) {
    const attachment = buildAttachment(overrides);
    return {...attachment, uri: overrides.uri ?? `data:,${'x'.repeat(attachment.size_bytes)}`};
}
