import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {ROOT_DIRECTORY} from './paths';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs the main function of a command, which resolves to the exit code. Ctrl-C aborts `signal` instead of ending the
 * process, so that `main` can stop what it started. An error is printed as one line.
 */
export function runCommand(main: (signal: AbortSignal) => Promise<number>): void {
    const controller = new AbortController();
    for (const signalName of STOP_SIGNALS) {
        process.on(signalName, () => controller.abort());
    }
    main(controller.signal).then(
        (exitCode) => process.exit(exitCode),
        (error: unknown) => {
            if (controller.signal.aborted) {
                process.exit(INTERRUPTED_EXIT_CODE);
            }
            console.error(error instanceof Error ? error.message : error);
            process.exit(1);
        },
    );
}

/** Runs a Node script on this terminal until it exits or `signal` aborts. Resolves to its exit code. */
export async function runNodeScript(
    args: string[],
    signal: AbortSignal,
    environment: Record<string, string> = {},
): Promise<number> {
    signal.throwIfAborted();
    const child = spawn(process.execPath, args, {
        cwd: ROOT_DIRECTORY,
        env: {...process.env, ...environment},
        stdio: 'inherit',
    });
    signal.addEventListener('abort', () => child.kill('SIGINT'));
    await once(child, 'exit');
    return child.exitCode ?? INTERRUPTED_EXIT_CODE;
}
