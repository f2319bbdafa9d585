const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** APP1 holds Exif and XMP, APP13 holds IPTC, and COM holds free text. Each can state a location. */
const METADATA_MARKERS = [0xffe1, 0xffed, 0xfffe];
const MARKER_BYTES = 2;

/** Exif's orientation is removed too, so the pixels must already be upright. */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
    const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
    if (view.getUint16(0) !== START_OF_IMAGE) {
        throw new Error('jpeg does not begin with the start-of-image marker');
    }

    const output = new Uint8Array(jpeg.length);
    let outputLength = 0;
    function appendBytes(start: number, end: number) {
        output.set(jpeg.subarray(start, end), outputLength);
        outputLength += end - start;
    }

    appendBytes(0, MARKER_BYTES);
    let offset = MARKER_BYTES;
    while (view.getUint16(offset) !== START_OF_SCAN) {
        const segmentEnd = offset + MARKER_BYTES + view.getUint16(offset + MARKER_BYTES);
        if (!METADATA_MARKERS.includes(view.getUint16(offset))) {
            appendBytes(offset, segmentEnd);
        }
        offset = segmentEnd;
    }
    appendBytes(offset, jpeg.length);
    return output.slice(0, outputLength);
}
