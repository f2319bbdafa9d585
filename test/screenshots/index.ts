import {randomUUID} from 'node:crypto';
import {mkdir, readdir} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {STAND_IN_URL} from '@dev/addresses';
import {ROOT_DIRECTORY} from '@dev/backend/paths';
import {runCommand} from '@dev/backend/run_command';
import {getSeedLogins} from '@dev/seed/logins';
import {seedWorkspaces} from '@dev/seed/seed_workspaces';

import {launchBrowser, openPreview} from '../browser/preview';
import {runWithServers} from '../servers';
import {captureVariants, writeContactSheet} from './capture';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/**
 * A scene is `{login, query, run}`. `login` names one of the seed's logins, or is null for Sign-in. `run` walks through
 * the app and calls `capture(name)` at each state.
 */
async function loadScenes(namePrefixes) {
    const scenes = [];
    for (const fileName of await readdir(SCENES_DIRECTORY)) {
        const {SCENES} = await import(path.join(SCENES_DIRECTORY, fileName));
        const area = path.parse(fileName).name;
        scenes.push(...Object.entries(SCENES).map(([name, scene]) => ({...scene, name: `${area}.${name}`})));
    }
    return scenes.filter(
        ({name}) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

async function renderScene(browser, {name, login = 'supervisor', query, run}, {language, logins, stateNames}) {
    const preview = await openPreview(browser, {language, query, scale: 2});
    const capture = async (stateName) => {
        stateNames.add(stateName);
        await captureVariants(preview, path.join(OUTPUT_DIRECTORY, stateName));
    };
    try {
        if (login) {
            await preview.signIn(logins[login]);
        }
        await run({...preview, logins, capture});
        return true;
    } catch (error) {
        console.error(`${name} (${language}) failed: ${error.message}`);
        await preview.page.screenshot({path: path.join(OUTPUT_DIRECTORY, `failed_${name}_${language}.png`)});
        return false;
    } finally {
        new Set(preview.consoleErrors).forEach((text) => console.error(`${name} (${language}): ${text.slice(0, 300)}`));
        await preview.close();
    }
}

/** A copy of the seed that `--suffix` names is used again, which is quicker but keeps what earlier runs changed. */
async function prepareWorkspace(suffix) {
    const logins = getSeedLogins(suffix);
    const response = await fetch(`${STAND_IN_URL}/workspaces/${logins.supervisor.address}/jawab.json`);
    return response.ok ? logins : seedWorkspaces(suffix);
}

async function renderScenes() {
    const {positionals, values} = parseArgs({
        allowPositionals: true,
        options: {language: {type: 'string'}, suffix: {type: 'string'}},
    });
    const scenes = await loadScenes(positionals);
    const stateNames = new Set();
    const results = [];
    await mkdir(OUTPUT_DIRECTORY, {recursive: true});
    const browser = await launchBrowser();
    try {
        for (const language of values.language ? [values.language] : ['en', 'ar']) {
            const logins = await prepareWorkspace(`-${values.suffix ?? randomUUID().slice(0, 4)}-${language}`);
            for (const scene of scenes) {
                results.push(await renderScene(browser, scene, {language, logins, stateNames}));
            }
        }
        for (const stateName of stateNames) {
            console.log(await writeContactSheet(browser, path.join(OUTPUT_DIRECTORY, stateName)));
        }
    } finally {
        await browser.close();
    }
    return results.every(Boolean) ? 0 : 1;
}

runCommand((signal) => runWithServers({hasPreview: true}, signal, renderScenes));
