import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds the generated configuration and the logs of the Firebase CLI. */
export const EMULATOR_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/emulators');

/** Not under `.cache`: the Functions emulator ignores changes inside a directory whose name starts with a dot. */
export const FUNCTIONS_BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/functions/lib');
