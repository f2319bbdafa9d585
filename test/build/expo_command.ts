import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {EXPO_CLI_PATH, EXPO_ENVIRONMENT} from '@dev/backend/expo';

export async function runExpo(args, projectDirectory) {
    await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
        cwd: projectDirectory,
        env: {...process.env, ...EXPO_ENVIRONMENT, JEST_WORKER_ID: undefined, CI: '1', NODE_ENV: 'production'},
        maxBuffer: Infinity,
    });
}
