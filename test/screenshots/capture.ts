import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import {LARGE_PHONE, SMALL_PHONE} from '../browser/preview';

/** Runs in the page. Resolves once no text or image has moved for three samples; a spinner ends it by timeout. */
const WAIT_FOR_STABLE_LAYOUT = `(async () => {
    const readLayout = () =>
        Array.from(document.querySelectorAll('[dir=auto], img'), (element) => {
            const {x, y} = element.getBoundingClientRect();
            return [Math.round(x), Math.round(y)];
        }).join();
    const deadline = performance.now() + 2000;
    let layout = '';
    let stableSampleCount = 0;
    while (stableSampleCount < 3 && performance.now() < deadline) {
        await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 40));
        const nextLayout = readLayout();
        stableSampleCount = nextLayout === layout ? stableSampleCount + 1 : 0;
        layout = nextLayout;
    }
})()`;

/**
 * The insets change with the size. A sheet that is told of both at once stops at a stale position, so the last point of
 * height is added in a second resize.
 */
async function resizeViewport({page, translate}, {width, height}) {
    const hasOpenSheet = (await page.locator(`[aria-label="${translate('common.close')}"]`).count()) > 0;
    if (hasOpenSheet) {
        await page.setViewportSize({width, height: height - 1});
        await page.evaluate(WAIT_FOR_STABLE_LAYOUT);
    }
    await page.setViewportSize({width, height});
    await page.evaluate(WAIT_FOR_STABLE_LAYOUT);
}

async function captureSchemes({page, language}, colorSchemes, outputDirectory) {
    for (const colorScheme of colorSchemes) {
        await page.emulateMedia({colorScheme});
        await page.locator(`#phone[data-scheme=${colorScheme}]`).waitFor({state: 'attached'});
        const fileName = `${page.viewportSize().width}_${language}_${colorScheme}.png`;
        await page.screenshot({path: path.join(outputDirectory, fileName)});
    }
}

/** Captures the current state in both schemes at both sizes, and ends in the light scheme at the large size. */
export async function captureVariants(preview, outputDirectory) {
    await preview.page.evaluate(WAIT_FOR_STABLE_LAYOUT);
    await captureSchemes(preview, ['light', 'dark'], outputDirectory);
    await resizeViewport(preview, SMALL_PHONE);
    await captureSchemes(preview, ['dark', 'light'], outputDirectory);
    await resizeViewport(preview, LARGE_PHONE);
}

export const CONTACT_SHEET_VIEWPORT = {
    width: 4 * (LARGE_PHONE.width + 12) + 12,
    height: LARGE_PHONE.height + SMALL_PHONE.height + 3 * 12,
};

/** Puts the variants of one state side by side. Resolves to the path of the picture. */
export async function writeContactSheet(page, stateDirectory) {
    const images = [];
    for (const fileName of (await readdir(stateDirectory)).sort().reverse()) {
        const base64 = await readFile(path.join(stateDirectory, fileName), 'base64');
        images.push(`<img width="${Number.parseInt(fileName, 10)}" src="data:image/png;base64,${base64}">`);
    }
    const style = 'margin:12px;display:flex;flex-wrap:wrap;gap:12px;align-items:start;background:#9aa1ad';
    await page.setContent(`<body style="${style}">${images.join('')}</body>`);
    const outputPath = `${stateDirectory}.png`;
    await page.screenshot({path: outputPath});
    return outputPath;
}
