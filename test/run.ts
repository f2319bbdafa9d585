import {runCommand, runNodeScript} from '@dev/backend/run_command';

import {runWithServers} from './servers';

const jestArguments = process.argv.slice(2);
const hasPreview = !jestArguments.includes('--selectProjects') || jestArguments.includes('browser');

runCommand((signal) =>
    runWithServers({hasPreview}, signal, () =>
        runNodeScript([require.resolve('jest/bin/jest'), ...jestArguments], signal),
    ),
);
