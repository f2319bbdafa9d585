import {spawn} from 'node:child_process';
import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {connect} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {LOOPBACK_HOST} from '@dev/addresses';
import {waitUntil} from '@test/wait_until';

import {findFreePorts} from '../free_ports';

const SIP_DOMAIN = 'darhome.example';

async function probePort(port) {
    const socket = connect(port, LOOPBACK_HOST);
    await once(socket, 'connect');
    socket.destroy();
}

export async function createKamailio() {
    const [port] = await findFreePorts(1);
    let child;
    let runtimeDirectory;

    return {
        async start() {
            runtimeDirectory = await mkdtemp(path.join(tmpdir(), 'kamailio-'));
            const configPath = path.join(__dirname, 'kamailio.cfg');
            child = spawn(
                'kamailio',
                ['-DD', '-E', '-f', configPath, '-l', `tcp:${LOOPBACK_HOST}:${port}`, '-Y', runtimeDirectory],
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
            websocket_url: `ws://${LOOPBACK_HOST}:${port}`,
            sip_domain: SIP_DOMAIN,
            realm: SIP_DOMAIN,
            extension,
            ha1: createHash('md5').update(`${extension}:${SIP_DOMAIN}:${password}`).digest('hex'),
        }),
    };
}
