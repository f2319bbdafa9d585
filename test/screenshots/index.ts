import {randomUUID} from 'node:crypto';
import {mkdir} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {STAND_IN_URL} from '@dev/addresses';
import {ROOT_DIRECTORY} from '@dev/backend/paths';
import {runCommand} from '@dev/backend/run_command';
import {getSeedLogins} from '@dev/seed/logins';
import {seedWorkspaces} from '@dev/seed/seed_workspaces';
import {LANGUAGES} from '@domain/agent';

import {launchBrowser, openPreview} from '../browser/preview';
import {runWithServers} from '../servers';
import {CONTACT_SHEET_VIEWPORT, writeContactSheet} from './capture';
import {emulateFontScale} from './font_scale';
import {loadScenes} from './load_scenes';
import {renderScene} from './render_scene';

/** Each worker seeds its own workspaces, which takes longer than rendering a few scenes. */
const MIN_SCENES_PER_WORKER = 10;

/** React's development build records every render for the debugger where these exist, which is a third of its time. */
const DISABLE_REACT_PROFILING = 'delete console.createTask; delete console.timeStamp;';

function parseOptions() {
    const {positionals, values} = parseArgs({
        allowPositionals: true,
        options: {
            'font-scale': {type: 'string', default: '1'},
            language: {type: 'string'},
            suffix: {type: 'string', default: randomUUID().slice(0, 4)},
        },
    });
    const fontScale = Number(values['font-scale']);
    return {
        namePrefixes: positionals,
        languages: values.language ? [values.language] : LANGUAGES,
        suffix: values.suffix,
        fontScale,
        outputDirectory: path.join(ROOT_DIRECTORY, 'screenshots', fontScale === 1 ? '' : 'large_text'),
    };
}

/** A copy of the seed that `--suffix` names is used again, which is quicker but keeps what earlier runs changed. */
async function prepareWorkspace(suffix) {
    const logins = getSeedLogins(suffix);
    const response = await fetch(`${STAND_IN_URL}/workspaces/${logins.supervisor.address}/jawab.json`);
    return response.ok ? logins : seedWorkspaces(suffix);
}

async function openVariant(browser, language, {suffix, fontScale}) {
    const [preview, logins] = await Promise.all([
        openPreview(browser, {language, scale: 2}),
        prepareWorkspace(`-${suffix}-${language}`),
    ]);
    await preview.page.addInitScript(DISABLE_REACT_PROFILING);
    if (fontScale !== 1) {
        await emulateFontScale(preview.page, fontScale);
    }
    return {preview, logins};
}

/** Renders scenes from `sceneQueue`, in all languages at once, until it is empty. Resolves to the failed ones' names. */
async function runWorker(sceneQueue, options) {
    const {languages, outputDirectory} = options;
    const failedSceneNames = [];
    const browser = await launchBrowser();
    try {
        const variants = await Promise.all(languages.map((language) => openVariant(browser, language, options)));
        const contactSheetPage = await browser.newPage({viewport: CONTACT_SHEET_VIEWPORT});
        while (sceneQueue.length > 0) {
            const scene = sceneQueue.shift();
            const results = await Promise.all(variants.map((variant) => renderScene(scene, variant, outputDirectory)));
            for (const stateName of new Set(results.flatMap(({stateNames}) => stateNames))) {
                console.log(await writeContactSheet(contactSheetPage, path.join(outputDirectory, stateName)));
            }
            if (!results.every(({hasPassed}) => hasPassed)) {
                failedSceneNames.push(scene.name);
            }
        }
    } finally {
        await browser.close();
    }
    return failedSceneNames;
}

async function renderScenes() {
    const options = parseOptions();
    const sceneQueue = await loadScenes(options.namePrefixes);
    const workerCount = Math.ceil(
        Math.min(availableParallelism() / options.languages.length, sceneQueue.length / MIN_SCENES_PER_WORKER),
    );
    await mkdir(options.outputDirectory, {recursive: true});
    const workers = Array.from({length: workerCount}, (_, index) =>
        runWorker(sceneQueue, {...options, suffix: `${options.suffix}${index || ''}`}),
    );
    const failedSceneNames = (await Promise.all(workers)).flat();
    if (failedSceneNames.length > 0) {
        throw new Error(`scenes (${failedSceneNames.join(', ')}) failed`);
    }
    return 0;
}

runCommand((signal) => runWithServers({hasPreview: true}, signal, renderScenes));
