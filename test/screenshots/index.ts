import {randomUUID} from 'node:crypto';
import {mkdir, readdir} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {PREVIEW_URL, STAND_IN_URL} from '@dev/addresses';
import {ROOT_DIRECTORY} from '@dev/backend/paths';
import {runCommand} from '@dev/backend/run_command';
import {getSeedLogins} from '@dev/seed/logins';
import {seedWorkspaces} from '@dev/seed/seed_workspaces';

import {launchBrowser, loadApp, openPreview} from '../browser/preview';
import {runWithServers} from '../servers';
import {captureVariants, CONTACT_SHEET_VIEWPORT, writeContactSheet} from './capture';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const OFFLINE_ERROR = /ERR_INTERNET_DISCONNECTED/;
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/**
 * A scene is `{login, query, expectedError, run}`. `login` names one of the seed's logins, or is null for Sign-in.
 * `expectedError` matches the console errors that the scene causes. `run` walks through the app and calls
 * `capture(name)` at each state.
 */
async function loadScenes(namePrefixes) {
    const scenes = [];
    for (const fileName of await readdir(SCENES_DIRECTORY)) {
        const {SCENES} = await import(path.join(SCENES_DIRECTORY, fileName));
        const area = path.parse(fileName).name;
        scenes.push(...Object.entries(SCENES).map(([name, scene]) => ({...scene, name: `${area}.${name}`})));
    }
    return namePrefixes.length === 0
        ? scenes
        : namePrefixes.flatMap((prefix) => scenes.filter(({name}) => name.startsWith(prefix)));
}

/** Gives the page a fresh install, which takes a fraction of the time of a new browser context. */
async function resetPreview({page, consoleErrors, setOffline}, query) {
    await page.goto('about:blank');
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await setOffline(false);
    const session = await page.context().newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', {origin: PREVIEW_URL, storageTypes: 'local_storage,indexeddb'});
    await session.detach();
    consoleErrors.length = 0;
    await loadApp(page, query);
}

/** Resolves to false when the scene fails or logs a console error that it does not expect. */
async function renderScene(scene, {preview, logins}, stateNames) {
    const {name, login = 'supervisor', query = '', expectedError, run} = scene;
    const capture = async (stateName) => {
        stateNames.add(stateName);
        await captureVariants(preview, path.join(OUTPUT_DIRECTORY, stateName));
    };
    const failures = [];
    try {
        await resetPreview(preview, query);
        if (login) {
            await preview.signIn(logins[login]);
        }
        await run({...preview, logins, capture});
    } catch (error) {
        failures.push(error.message);
        await preview.page.screenshot({path: path.join(OUTPUT_DIRECTORY, `failed_${name}_${preview.language}.png`)});
    }
    failures.push(...preview.consoleErrors.filter((text) => !OFFLINE_ERROR.test(text) && !expectedError?.test(text)));
    new Set(failures).forEach((text) => console.error(`${name} (${preview.language}): ${text.slice(0, 300)}`));
    return failures.length === 0;
}

/** A copy of the seed that `--suffix` names is used again, which is quicker but keeps what earlier runs changed. */
async function prepareWorkspace(suffix) {
    const logins = getSeedLogins(suffix);
    const response = await fetch(`${(PREVIEW_URL, STAND_IN_URL)}/workspaces/${logins.supervisor.address}/jawab.json`);
    return response.ok ? logins : seedWorkspaces(suffix);
}

async function renderScenes() {
    const {positionals, values} = parseArgs({
        allowPositionals: true,
        options: {language: {type: 'string'}, suffix: {type: 'string'}},
    });
    const scenes = await loadScenes(positionals);
    const languages = values.language ? [values.language] : ['en', 'ar'];
    const suffix = values.suffix ?? randomUUID().slice(0, 4);
    const results = [];
    await mkdir(OUTPUT_DIRECTORY, {recursive: true});
    const browser = await launchBrowser();
    try {
        const variants = await Promise.all(
            languages.map(async (language) => {
                const [preview, logins] = await Promise.all([
                    openPreview(browser, {language, scale: 2}),
                    prepareWorkspace(`-${suffix}-${language}`),
                ]);
                return {preview, logins};
            }),
        );
        const contactSheetPage = await browser.newPage({viewport: CONTACT_SHEET_VIEWPORT});
        for (const scene of scenes) {
            const stateNames = new Set();
            const renders = variants.map((variant) => renderScene(scene, variant, stateNames));
            results.push(...(await Promise.all(renders)));
            for (const stateName of stateNames) {
                console.log(await writeContactSheet(contactSheetPage, path.join(OUTPUT_DIRECTORY, stateName)));
            }
        }
    } finally {
        await browser.close();
    }
    return results.every(Boolean) ? 0 : 1;
}

runCommand((signal) => runWithServers({hasPreview: true}, signal, renderScenes));
