import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';

import {LOOPBACK_HOST} from '../addresses';

const MIN_NODE_VERSION = '20.19';

const REQUIRED_COMMANDS = [
    {command: 'java', args: ['-version'], remedy: 'Install Java 17 or later; the Firestore emulator needs it.'},
    {command: 'firebase', args: ['--version'], remedy: 'Install the Firebase CLI: npm install -g firebase-tools@14'},
];

export function assertPrerequisites(nodeVersion: string, environment: NodeJS.ProcessEnv): void {
    if (nodeVersion.localeCompare(MIN_NODE_VERSION, 'en', {numeric: true}) < 0) {
        throw new Error(`Node ${nodeVersion} is too old. Install Node ${MIN_NODE_VERSION} or later.`);
    }
    for (const {command, args, remedy} of REQUIRED_COMMANDS) {
        // Not only a look-up on PATH: macOS has a `java` command even when no runtime is installed.
        if (spawnSync(command, args, {env: environment, stdio: 'ignore'}).status !== 0) {
            throw new Error(`The command "${command}" is missing or fails. ${remedy}`);
        }
    }
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
    for (const [name, port] of Object.entries(portsByName)) {
        const server = createServer().listen(port, LOOPBACK_HOST);
        try {
            await once(server, 'listening');
        } catch (cause) {
            throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`, {cause});
        }
        await once(server.close(), 'close');
    }
}
