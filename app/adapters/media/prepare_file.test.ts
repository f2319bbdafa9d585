const EXIF_SEGMENT = [0xff, 0xe1, 0, 5, ...Buffer.from('GPS')];
const START_OF_IMAGE = [0xff, 0xd8];
const SCAN = [0xff, 0xda, 0, 2, 0x12, 0xff, 0xd9];
const PICKED_SIZE_BYTES = 7 * 1024 * 1024;

/** The native libraries run only on a phone. These take their place, and behave as their sources do. */
function loadPrepareFile({isDecodable = true} = {}) {
    const contentsByUri = new Map();
    const decode = async () => (isDecodable ? {width: 1920, height: 1440} : Promise.reject(new Error('corrupt')));
    class File {
        constructor(...segments) {
            this.uri = segments.at(-1);
        }
        get size() {
            return contentsByUri.get(this.uri)?.length ?? PICKED_SIZE_BYTES;
        }
        get type() {
            return this.uri.endsWith('.mp4') ? 'video/mp4' : '';
        }
        write(content, options) {
            contentsByUri.set(this.uri, Buffer.from(content, options?.encoding));
        }
        async move(directory) {
            this.uri = `${directory.name}/${this.uri}`;
        }
        async bytes() {
            return contentsByUri.get(this.uri);
        }
    }
    const compressedJpeg = Buffer.from([...START_OF_IMAGE, ...EXIF_SEGMENT, ...SCAN]).toString('base64');

    jest.resetModules();
    jest.doMock('expo-crypto', () => ({randomUUID: () => 'attachment'}));
    jest.doMock('expo-file-system', () => ({
        File,
        Directory: jest.fn((parent, name) => ({name, create: jest.fn()})),
        Paths: {},
    }));
    jest.doMock('expo-video-thumbnails', () => ({getThumbnailAsync: decode}));
    jest.doMock('react-native', () => ({Image: {getSize: decode}}));
    jest.doMock('react-native-compressor', () => ({
        Image: {compress: async () => compressedJpeg},
        Video: {compress: async () => 'compressed.mp4'},
        getVideoMetaData: async () => ({duration: 5.6}),
    }));
    return {...jest.requireActual('./prepare_file'), contentsByUri};
}

it.each(['image/heic', 'image/jpg', 'image/png'])('turns a 7 MB %s photo into a JPEG without Exif', async (mime) => {
    const {prepareFile, contentsByUri} = loadPrepareFile();

    const file = await prepareFile({uri: 'picked', name: 'الأريكة.HEIC', mime});

    expect(file).toMatchObject({type: 'image', mime: 'image/jpeg', file_name: 'الأريكة.jpg', size_bytes: 9});
    expect([...contentsByUri.get(file.uri)]).toEqual([...START_OF_IMAGE, ...SCAN]);
});

it.each([
    ['video/quicktime', {type: 'video', mime: 'video/mp4', duration_s: 6}],
    ['image/gif', {type: 'image', mime: 'image/gif', uri: 'picked'}],
    ['audio/x-m4a', {type: 'audio', mime: 'audio/mp4', uri: 'picked'}],
    [undefined, {type: 'file', mime: 'application/octet-stream', uri: 'picked'}],
])('prepares a file of type %s', async (mime, expectedFields) => {
    const {prepareFile} = loadPrepareFile();

    expect(await prepareFile({uri: 'picked', name: 'Order', mime})).toMatchObject(expectedFields);
});

it('moves a transcoded video into the directory that sign-out deletes', async () => {
    const {prepareFile} = loadPrepareFile();

    expect(await prepareFile({uri: 'picked', mime: 'video/quicktime'})).toMatchObject({uri: 'media/compressed.mp4'});
});

it.each(['image/jpeg', 'video/mp4'])('keeps undecodable %s content as a plain file', async (mime) => {
    const {prepareFile} = loadPrepareFile({isDecodable: false});

    expect(await prepareFile({uri: 'picked', name: 'Order', mime})).toMatchObject({type: 'file', uri: 'picked'});
});
