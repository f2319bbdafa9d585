import {spawn} from 'node:child_process';
import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {waitUntil} from '@test/wait_until';

const HOST = '127.0.0.1';
const SIP_DOMAIN = 'darhome.example';

async function findFreePort() {
    const server = createServer().listen(0, HOST);
    await once(server, 'listening');
    const {port} = server.address();
    await once(server.close(), 'close');
    return port;
}

async function probePort(port) {
    const socket = connect(port, HOST);
    await once(socket, 'connect');
    socket.destroy();
}

export async function createKamailio() {
    const port = await findFreePort();
    let child;
    let runtimeDirectory;

    return {
        async start() {
            runtimeDirectory = await mkdtemp(path.join(tmpdir(), 'kamailio-'));
            const configPath = path.join(__dirname, 'kamailio.cfg');
            child = spawn(
                'kamailio',
                ['-DD', '-E', '-f', configPath, '-l', `tcp:${HOST}:${port}`, '-Y', runtimeDirectory],
                {
                    // Debian installs it in /usr/sbin, which an ordinary user's PATH lacks.
                    env: {...process.env, PATH: `${process.env.PATH}:/usr/sbin`},
                    stdio: 'ignore',
                },
            );
            await once(child, 'spawn');
            await waitUntil(() => probePort(port));
        },
        async stop() {
            if (child.kill()) {
                await once(child, 'exit');
            }
            await rm(runtimeDirectory, {recursive: true});
        },
        buildCredentials: (extension, password = `secret-${extension}`) => ({
            websocket_url: `ws://${HOST}:${port}`,
            sip_domain: SIP_DOMAIN,
            realm: SIP_DOMAIN,
            extension,
            ha1: createHash('md5').update(`${extension}:${SIP_DOMAIN}:${password}`).digest('hex'),
        }),
    };
}
