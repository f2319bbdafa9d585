const LISTEN_REQUESTS = /Listen\/channel/;

export function findSkeleton({page, translate}) {
    return page
        .locator(`[aria-label="${translate('common.loading')}"]`)
        .filter({visible: true})
        .first();
}

export function waitUntilLoaded(preview) {
    return findSkeleton(preview).waitFor({state: 'detached'});
}

/** Toasts, alerts and ended calls leave after a few seconds, which is less than a capture takes. */
export function suspendLongTimers(page) {
    return page.evaluate(`{
        const startTimer = window.setTimeout;
        window.setTimeout = (task, delayMs, ...rest) => (delayMs >= 3000 ? 0 : startTimer(task, delayMs, ...rest));
    }`);
}

function getPostFields(route) {
    return new URLSearchParams(route.request().postData() ?? '');
}

function isQueryOn(listenRequest, collectionName) {
    return listenRequest.includes(`"collectionId":"${collectionName}"`);
}

/** Listeners that start from now on receive nothing; with `collectionName`, from the first one on that collection. */
export async function stallListeners(page, collectionName) {
    // A silent listener would count as offline after a few seconds.
    await suspendLongTimers(page);
    await page.route(LISTEN_REQUESTS, async (route) => {
        if (collectionName && ![...getPostFields(route).values()].some((value) => isQueryOn(value, collectionName))) {
            await route.continue();
        }
    });
}

/** Points new listeners on `collectionName` at a workspace that does not exist, so that the rules deny them. */
export function denyListeners(page, collectionName) {
    return page.route(LISTEN_REQUESTS, (route) => {
        const fields = getPostFields(route);
        const targets = [...fields].filter(([, value]) => isQueryOn(value, collectionName));
        targets.forEach(([name, value]) => fields.set(name, value.replace('workspaces/', 'workspaces/unknown-')));
        return route.continue(targets.length > 0 ? {postData: fields.toString()} : {});
    });
}
