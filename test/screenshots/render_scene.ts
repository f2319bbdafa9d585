import path from 'node:path';

import {PREVIEW_URL} from '@dev/addresses';

import {LARGE_PHONE, loadApp} from '../browser/preview';
import {captureVariants} from './capture';
import {waitUntilLoaded} from './scene_actions';

const OFFLINE_ERROR = /ERR_INTERNET_DISCONNECTED/;

/** Gives the page a fresh install, which takes a fraction of the time of a new browser context. */
async function resetPreview({page, consoleErrors, setOffline}, query) {
    await page.goto('about:blank');
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await page.emulateMedia({colorScheme: 'light'});
    await page.setViewportSize(LARGE_PHONE);
    await setOffline(false);
    const session = await page.context().newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', {origin: PREVIEW_URL, storageTypes: 'local_storage,indexeddb'});
    await session.detach();
    consoleErrors.length = 0;
    await loadApp(page, query);
}

/** Resolves to the names of the captured states, and to whether the scene passed with no unexpected console error. */
async function runScene(scene, {preview, logins}, outputDirectory) {
    const {name, login = 'supervisor', query = '', expectedError, run} = scene;
    const stateNames = [];
    const failures = [];

    async function capture(stateName) {
        if (!stateName.endsWith('_loading')) {
            await waitUntilLoaded(preview);
        }
        await captureVariants(preview, path.join(outputDirectory, stateName));
        stateNames.push(stateName);
    }

    try {
        await resetPreview(preview, query);
        if (login) {
            await preview.signIn(logins[login]);
            await waitUntilLoaded(preview);
        }
        await run({...preview, logins, capture});
    } catch (error) {
        failures.push(error.message);
        await preview.page.screenshot({path: path.join(outputDirectory, `failed_${name}_${preview.language}.png`)});
    }
    failures.push(...preview.consoleErrors.filter((text) => !OFFLINE_ERROR.test(text) && !expectedError?.test(text)));
    new Set(failures).forEach((text) => console.error(`${name} (${preview.language}): ${text.slice(0, 300)}`));
    return {stateNames, hasPassed: failures.length === 0};
}

/** The emulator can miss a write that commits while a listener is starting, so a scene that fails runs once more. */
export async function renderScene(scene, variant, outputDirectory) {
    const result = await runScene(scene, variant, outputDirectory);
    return result.hasPassed ? result : runScene(scene, variant, outputDirectory);
}
