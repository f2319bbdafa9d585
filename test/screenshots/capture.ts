import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import {LARGE_PHONE, SMALL_PHONE} from '../browser/preview';

/** Longer than any animation of the app. */
const SETTLE_DURATION_MS = 450;

/** Captures the current state in both schemes at both sizes, and ends in the light scheme at the large size. */
export async function captureVariants({page, language}, outputDirectory) {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    for (const viewport of [SMALL_PHONE, LARGE_PHONE]) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light']) {
            await page.emulateMedia({colorScheme});
            await page.waitForTimeout(colorScheme === 'dark' ? SETTLE_DURATION_MS : SETTLE_DURATION_MS / 3);
            await page.screenshot({
                path: path.join(outputDirectory, `${viewport.width}_${language}_${colorScheme}.png`),
            });
        }
    }
}

/** Puts the variants of one state side by side. Resolves to the path of the picture. */
export async function writeContactSheet(browser, stateDirectory) {
    const images = [];
    for (const fileName of (await readdir(stateDirectory)).sort().reverse()) {
        const base64 = await readFile(path.join(stateDirectory, fileName), 'base64');
        images.push(`<img width="${Number.parseInt(fileName, 10)}" src="data:image/png;base64,${base64}">`);
    }
    const page = await browser.newPage({viewport: {width: 4 * (LARGE_PHONE.width + 12) + 12, height: 100}});
    const style = 'margin:12px;display:flex;flex-wrap:wrap;gap:12px;align-items:start;background:#9aa1ad';
    await page.setContent(`<body style="${style}">${images.join('')}</body>`);
    const outputPath = `${stateDirectory}.png`;
    await page.screenshot({path: outputPath, fullPage: true});
    await page.close();
    return outputPath;
}
