import {randomUUID} from 'node:crypto';

import {getMediaInfo, getMediaUrl, putMedia, setMediaBehavior} from './client';

const BYTES = new TextEncoder().encode('0123456789');

it('reports the size and the unchanged type of a stored object', async () => {
    const key = `${randomUUID()}/file`;

    await putMedia(key, BYTES, 'text/plain');

    expect(await getMediaInfo(key)).toEqual({size_bytes: 10, mime: 'text/plain'});
});

it('serves a byte range', async () => {
    const key = `${randomUUID()}/file`;
    await putMedia(key, BYTES, 'audio/wav');

    const response = await fetch(getMediaUrl(key), {headers: {range: 'bytes=2-4'}});

    expect([response.status, await response.text()]).toEqual([206, '234']);
});

it('stores nothing for a workspace whose uploads fail', async () => {
    const workspaceId = randomUUID();
    await setMediaBehavior(workspaceId, {is_failing: true});

    await expect(putMedia(`${workspaceId}/file`, BYTES, 'image/png')).rejects.toThrow('status 503');
    expect(await getMediaInfo(`${workspaceId}/file`)).toBeNull();
});
