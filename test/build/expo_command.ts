import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {EXPO_CLI_PATH, EXPO_ENVIRONMENT} from '@dev/backend/expo';

export async function runExpo(args, projectDirectory) {
    const {JEST_WORKER_ID, ...environment} = process.env;
    await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
        cwd: projectDirectory,
        env: {...environment, ...EXPO_ENVIRONMENT, CI: '1', NODE_ENV: 'production'},
        maxBuffer: Infinity,
    });
}
