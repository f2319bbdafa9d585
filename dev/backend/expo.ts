import {PORTS} from '../addresses';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Serves the development build and the browser preview from the entry in `dev/`. */
export const EXPO_START_ARGUMENTS = ['start', 'dev', '--dev-client', '--localhost', '--port', String(PORTS.expo)];

export const EXPO_ENVIRONMENT = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};
