import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, mkdirSync, openSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '../addresses';
import {EMULATOR_DIRECTORY, FUNCTIONS_BUNDLE_DIRECTORY, ROOT_DIRECTORY} from './paths';
import {assertPrerequisites} from './prerequisites';

const FUNCTIONS_CONCURRENCY = 4;
export const EMULATOR_LOG_PATH = path.join(EMULATOR_DIRECTORY, 'emulators.log');

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;
const READY_LINE = 'All emulators ready';

const CLI_ENVIRONMENT = {
    ...process.env,
    XDG_CONFIG_HOME: EMULATOR_DIRECTORY,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    // Each load of the functions would otherwise ask the registry for the latest firebase-functions, and block.
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '90',
    // Without a limit, every concurrent request starts a worker process of its own.
    FUNCTIONS_EMULATOR_PARALLEL: String(FUNCTIONS_CONCURRENCY),
};

function writeJsonFile(relativePath: string, value: unknown): void {
    const filePath = path.join(EMULATOR_DIRECTORY, relativePath);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, JSON.stringify(value, null, 4));
}

function writeCliConfiguration(): void {
    writeJsonFile('firebase.json', {
        functions: {source: path.relative(EMULATOR_DIRECTORY, FUNCTIONS_BUNDLE_DIRECTORY), runtime: 'nodejs22'},
        firestore: {rules: path.join(ROOT_DIRECTORY, 'firestore.rules')},
        emulators: {
            auth: {host: LOOPBACK_HOST, port: PORTS.auth},
            firestore: {host: LOOPBACK_HOST, port: PORTS.firestore},
            functions: {host: LOOPBACK_HOST, port: PORTS.functions},
            ui: {enabled: false},
            // Handler tests use a second project id, to which no trigger listens.
            singleProjectMode: false,
        },
    });
    // The CLI downloads a message of the day unless it has a recent one.
    writeJsonFile('configstore/firebase-tools.json', {motd: {fetched: Date.now()}});
}

function isRunning(child: ChildProcess): boolean {
    return child.exitCode === null && child.signalCode === null;
}

async function waitUntilReady(cli: ChildProcess, signal: AbortSignal): Promise<void> {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!readFileSync(EMULATOR_LOG_PATH, 'utf8').includes(READY_LINE)) {
        if (!isRunning(cli)) {
            throw new Error(`The Firebase CLI exited with code ${cli.exitCode}; see ${EMULATOR_LOG_PATH}`);
        }
        if (Date.now() > deadline) {
            throw new Error(`The emulators did not start within ${START_TIMEOUT_MS} ms; see ${EMULATOR_LOG_PATH}`);
        }
        await setTimeout(POLL_INTERVAL_MS, undefined, {signal});
    }
}

/** Starts the Auth, Firestore and Functions emulators. Resolves to the function that stops them. */
export async function startEmulators(signal: AbortSignal): Promise<() => Promise<void>> {
    writeCliConfiguration();
    assertPrerequisites(process.versions.node, CLI_ENVIRONMENT);
    const logDescriptor = openSync(EMULATOR_LOG_PATH, 'w');
    const cli = spawn('firebase', ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID], {
        cwd: EMULATOR_DIRECTORY,
        env: CLI_ENVIRONMENT,
        stdio: ['ignore', logDescriptor, logDescriptor],
        // In the terminal's process group it would get a second SIGINT, and exit without stopping Java.
        detached: true,
    });
    closeSync(logDescriptor);

    async function stopEmulators(): Promise<void> {
        if (isRunning(cli)) {
            cli.kill('SIGINT');
            await once(cli, 'exit');
        }
    }

    try {
        await waitUntilReady(cli, signal);
    } catch (error) {
        await stopEmulators();
        throw error;
    }
    return stopEmulators;
}
