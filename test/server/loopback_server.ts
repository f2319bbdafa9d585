import {once} from 'node:events';
import {createServer} from 'node:http';

import express from 'express';

const servers = [];

afterEach(() => {
    for (const server of servers.splice(0)) {
        server.closeAllConnections();
        server.close();
    }
});

/** Parses requests as Cloud Functions does, which keeps the bytes in `rawBody`. Closes after the test. */
export async function startServer(handleRequest) {
    const requests = [];
    const app = express();
    const parserOptions = {limit: '32mb', verify: (request, response, rawBody) => Object.assign(request, {rawBody})};
    app.use(express.json(parserOptions), express.raw({...parserOptions, type: '*/*'}));
    app.use((request, response) => {
        const {method, url, headers, body, rawBody} = request;
        requests.push({method, url, headers, body, rawBody});
        return handleRequest(request, response);
    });
    const server = createServer(app);
    servers.push(server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {url: `http://127.0.0.1:${server.address().port}`, requests, close: () => once(server.close(), 'close')};
}

export function startJsonServer(body, status = 200) {
    return startServer((request, response) => response.status(status).json(body));
}
