import path from 'node:path';
import {parseArgs} from 'node:util';

import {PORTS, PREVIEW_URL, STAND_IN_URL} from './addresses';
import {EMULATOR_LOG_PATH} from './backend/emulators';
import {EXPO_CLI_PATH, EXPO_ENVIRONMENT, EXPO_START_ARGUMENTS} from './backend/expo';
import {ROOT_DIRECTORY} from './backend/paths';
import {assertPortsFree} from './backend/prerequisites';
import {runCommand, runNodeScript} from './backend/run_command';
import {startBackend} from './backend/start_backend';
import {revokeEachSession, runMinuteSchedule} from './backend/timers';
import {SEED_PASSWORD, type SeedLogins} from './seed/logins';
import {seedWorkspaces} from './seed/seed_workspaces';

const COLUMN_WIDTH = 24;

function formatRow(...cells: string[]): string {
    return `  ${cells.map((cell) => cell.padEnd(COLUMN_WIDTH)).join(' ')}`.trimEnd();
}

function printSummary(logins: SeedLogins, hasExpo: boolean): void {
    const lines = [
        '',
        ...(hasExpo ? [formatRow('App preview', PREVIEW_URL)] : []),
        formatRow('Play the customer', STAND_IN_URL),
        formatRow('Server log', path.relative(ROOT_DIRECTORY, EMULATOR_LOG_PATH)),
        '',
        `Test logins, all with the password ${SEED_PASSWORD}`,
        ...Object.values(logins).map(({address, email, description}) => formatRow(address, email, description)),
        '',
        'Ctrl-C stops everything. The data is not kept.',
        '',
    ];
    console.log(lines.join('\n'));
}

runCommand(async (signal) => {
    const hasExpo = !parseArgs({options: {'backend-only': {type: 'boolean'}}}).values['backend-only'];
    await assertPortsFree(hasExpo ? {expo: PORTS.expo} : {});
    console.log('Starting the emulators…');
    const stopBackend = await startBackend(signal);
    try {
        console.log('Seeding the workspaces…');
        const logins = await seedWorkspaces();
        printSummary(logins, hasExpo);
        const timers = Promise.all([runMinuteSchedule(signal), revokeEachSession(logins.revoked.email, signal)]);
        if (hasExpo) {
            return await runNodeScript([EXPO_CLI_PATH, ...EXPO_START_ARGUMENTS], signal, EXPO_ENVIRONMENT);
        }
        await timers;
        return 0;
    } finally {
        console.log('Stopping the emulators…');
        await stopBackend();
    }
});
