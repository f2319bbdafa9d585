import {once} from 'node:events';
import {createServer} from 'node:net';

import {LOOPBACK_HOST} from '../addresses';
import {assertPortsFree, assertPrerequisites} from './prerequisites';

it.each(['18.20.4', '20.9.0'])('names Node %s as too old', (version) => {
    expect(() => assertPrerequisites(version, process.env)).toThrow(`Node ${version} is too old`);
});

it('names a command that is not on PATH', () => {
    expect(() => assertPrerequisites('22.0.0', {PATH: __dirname})).toThrow('The command "java" is missing');
});

it('names a port that is in use', async () => {
    const server = createServer().listen(0, LOOPBACK_HOST).unref();
    await once(server, 'listening');
    const {port} = server.address();

    await expect(assertPortsFree({firestore: port})).rejects.toThrow(`Port ${port} (firestore) is in use`);
    server.close();
});
