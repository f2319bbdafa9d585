import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {PREVIEW_URL} from '@dev/addresses';
import {EXPO_CLI_PATH, EXPO_ENVIRONMENT, EXPO_START_ARGUMENTS} from '@dev/backend/expo';
import {ROOT_DIRECTORY} from '@dev/backend/paths';
import {isBackendRunning, startBackend} from '@dev/backend/start_backend';

import {waitUntil} from './wait_until';

const EXPO_START_TIMEOUT_MS = 120_000;

async function isPreviewRunning() {
    const [result] = await Promise.allSettled([fetch(`${PREVIEW_URL}/status`)]);
    return result.status === 'fulfilled';
}

async function startPreview() {
    // Headless mode stops Expo from downloading the debugger.
    const env = {...process.env, ...EXPO_ENVIRONMENT, CI: '1', EXPO_UNSTABLE_HEADLESS: '1'};
    const args = [EXPO_CLI_PATH, ...EXPO_START_ARGUMENTS];
    const child = spawn(process.execPath, args, {cwd: ROOT_DIRECTORY, env, stdio: 'ignore'});
    const exit = once(child, 'exit');
    async function stopPreview() {
        child.kill('SIGINT');
        await exit;
    }
    try {
        await waitUntil(() => fetch(`${PREVIEW_URL}/status`), EXPO_START_TIMEOUT_MS);
    } catch (error) {
        await stopPreview();
        throw error;
    }
    return stopPreview;
}

/** Runs `task` with the servers of `npm run dev` if they are up, and otherwise starts and stops its own. */
export async function runWithServers({hasPreview}, signal, task) {
    const stopBackend = (await isBackendRunning()) ? null : await startBackend(signal);
    try {
        const stopPreview = hasPreview && !(await isPreviewRunning()) ? await startPreview() : null;
        try {
            return await task();
        } finally {
            await stopPreview?.();
        }
    } finally {
        await stopBackend?.();
    }
}
