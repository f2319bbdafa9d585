import {stripJpegMetadata} from './jpeg_metadata';

function buildSegment(marker, text) {
    return [0xff, marker, 0, text.length + 2, ...Buffer.from(text)];
}

const START_OF_IMAGE = [0xff, 0xd8];
const COLOR_PROFILE = buildSegment(0xe2, 'ICC_PROFILE');
const SCAN = [...buildSegment(0xda, 'header'), 0x12, 0xff, 0x00, 0xe1, 0xff, 0xd9];

it.each([
    ['Exif', buildSegment(0xe1, 'Exif GPSLatitude 24.7')],
    ['IPTC', buildSegment(0xed, 'Photoshop City Riyadh')],
    ['a comment', buildSegment(0xfe, 'Taken at home')],
])('removes %s and keeps the picture', (name, segment) => {
    const jpeg = new Uint8Array([...START_OF_IMAGE, ...segment, ...COLOR_PROFILE, ...segment, ...SCAN]);

    expect([...stripJpegMetadata(jpeg)]).toEqual([...START_OF_IMAGE, ...COLOR_PROFILE, ...SCAN]);
});

it('refuses another format rather than pass its metadata on', () => {
    expect(() => stripJpegMetadata(new Uint8Array([0, 0, 0, 0x18, ...Buffer.from('ftypheic')]))).toThrow('jpeg');
});
