import {execFileSync} from 'node:child_process';

import {chromium} from 'playwright-core';

import {PREVIEW_URL} from '@dev/addresses';
import {LOCALES} from '@i18n/locale';

export const SMALL_PHONE = {width: 360, height: 640};
export const LARGE_PHONE = {width: 430, height: 932};

const CHROMIUM_ARGUMENTS = [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-sync',
    '--disable-quic',
    // After a failed stream, Firestore's browser transport probes www.google.com. `contactedHosts` still records it.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--no-first-run',
];

/** The first request for the bundle builds it. */
const LOAD_TIMEOUT_MS = 240_000;

export function launchBrowser() {
    const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();
    return chromium.launch({executablePath, args: CHROMIUM_ARGUMENTS});
}

export async function loadApp(page, query) {
    await page.goto(`${PREVIEW_URL}/?${query}`, {timeout: LOAD_TIMEOUT_MS});
    await page.getByTestId('app.root').waitFor({timeout: LOAD_TIMEOUT_MS});
}

/** Opens a fresh install of the preview. `query` is a query string for the stand-ins, such as `keyboard=300`. */
export async function openPreview(browser, {language = 'en', viewport = LARGE_PHONE, query = '', scale = 1} = {}) {
    const context = await browser.newContext({viewport, locale: language, deviceScaleFactor: scale});
    // Without Metro's sockets, a file that is saved meanwhile cannot reload the page.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
    const page = await context.newPage();
    const consoleErrors = [];
    const contactedHosts = new Set();
    page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
    page.on('pageerror', (error) => consoleErrors.push(String(error)));
    page.on('request', (request) => contactedHosts.add(new URL(request.url()).hostname));
    page.on('websocket', (socket) => contactedHosts.add(new URL(socket.url()).hostname));
    await loadApp(page, query);

    const {translate} = LOCALES[language];
    // Screens of other tabs, and those below the top of a stack, stay in the page.
    const findVisible = (locator) => locator.filter({visible: true}).last();
    const preview = {
        page,
        language,
        translate,
        consoleErrors,
        contactedHosts,
        close: () => context.close(),
        setOffline: (isOffline) => context.setOffline(isOffline),
        findText: (text) => findVisible(page.getByText(text)),
        findField: (label) => findVisible(page.getByLabel(label, {exact: true})),
        pressByRole: (role, name) => findVisible(page.getByRole(role, {name})).click(),
        pressButton: (name) => preview.pressByRole('button', name),
        openTab: (tab) => preview.pressByRole('tab', translate(`tabs.${tab}`)),

        async submitSignIn({address, email, password}) {
            await preview.findField(translate('signIn.address')).fill(address);
            await preview.findField(translate('signIn.email')).fill(email);
            await preview.findField(translate('signIn.password')).fill(password);
            await preview.pressButton(translate('signIn.submit'));
        },

        async signIn(login) {
            await preview.submitSignIn(login);
            await page.getByTestId('bottom_bar').waitFor();
        },
    };
    return preview;
}
