import {MAX_ATTACHMENT_BYTES} from '@domain/limits';
import {startJsonServer, startServer} from '@test/server/loopback_server';

import {downloadFile} from './download_file';

function downloadFromServers(server, ...otherServers) {
    const origins = [server, ...otherServers].map(({url}) => url);
    return downloadFile(server.url, {isUrlAllowed: ({origin}) => origins.includes(origin), headers: {'X-Token': 't'}});
}

it('sends no header to a redirect target', async () => {
    const target = await startJsonServer({});
    const server = await startServer((request, response) => response.redirect(target.url));

    await downloadFromServers(server, target);

    expect([server, target].map(({requests}) => requests[0].headers['x-token'])).toEqual(['t', undefined]);
});

it('does not follow a redirect to a URL that is not allowed', async () => {
    const target = await startJsonServer({});
    const server = await startServer((request, response) => response.redirect(target.url));

    await expect(downloadFromServers(server)).rejects.toMatchObject({code: 'permission_denied'});
    expect(target.requests).toEqual([]);
});

it('stops a redirect loop', async () => {
    const server = await startServer((request, response) => response.redirect('/'));

    await expect(downloadFromServers(server)).rejects.toThrow('redirects more than 3 times');
});

it('stops an unfinished download once it passes the size limit', async () => {
    const server = await startServer((request, response) => response.write(Buffer.alloc(MAX_ATTACHMENT_BYTES + 1)));

    await expect(downloadFromServers(server)).rejects.toMatchObject({code: 'attachment_too_large'});
});

it('does not return an error page as the file', async () => {
    await expect(downloadFromServers(await startJsonServer({}, 404))).rejects.toThrow('status (404)');
});
