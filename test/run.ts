import {runCommand, runNodeScript} from '@dev/backend/run_command';
import {isBackendRunning, startBackend} from '@dev/backend/start_backend';

runCommand(async (signal) => {
    const stopBackend = (await isBackendRunning()) ? null : await startBackend(signal);
    try {
        return await runNodeScript([require.resolve('jest/bin/jest'), ...process.argv.slice(2)], signal);
    } finally {
        await stopBackend?.();
    }
});
