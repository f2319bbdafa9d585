import {readdir} from 'node:fs/promises';
import path from 'node:path';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/**
 * A scene is `{login, query, expectedError, run}`. `login` names one of the seed's logins, or is null for Sign-in.
 * `expectedError` matches the console errors that the scene causes. `run` walks through the app and calls
 * `capture(stateName)` at each state. Scenes run in any order, and may run twice.
 */
export async function loadScenes(namePrefixes) {
    const scenes = [];
    for (const fileName of await readdir(SCENES_DIRECTORY)) {
        const {SCENES} = await import(path.join(SCENES_DIRECTORY, fileName));
        const area = path.parse(fileName).name;
        scenes.push(...Object.entries(SCENES).map(([name, scene]) => ({...scene, name: `${area}.${name}`})));
    }
    const unknownPrefix = namePrefixes.find((prefix) => !scenes.some(({name}) => name.startsWith(prefix)));
    if (unknownPrefix) {
        throw new Error(`no scene name starts with prefix (${unknownPrefix})`);
    }
    return scenes.filter(
        ({name}) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}
