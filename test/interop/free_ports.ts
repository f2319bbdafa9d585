import {once} from 'node:events';
import {createServer} from 'node:net';

import {LOOPBACK_HOST} from '@dev/addresses';

export async function findFreePorts(portCount) {
    const servers = Array.from({length: portCount}, () => createServer().listen(0, LOOPBACK_HOST));
    await Promise.all(servers.map((server) => once(server, 'listening')));
    const ports = servers.map((server) => server.address().port);
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
    return ports;
}
