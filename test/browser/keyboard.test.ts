import {createConversation, createDocument, createWorkspace} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {LARGE_PHONE, launchBrowser, openPreview, SMALL_PHONE} from './preview';
import {signInAs} from './sign_in_as';

const SIGN_IN_TIMEOUT_MS = 300_000;
const BAR_ON_KEYBOARD = {barHeight: 48, gapBelowBar: 0};
const COMPOSER_ON_BAR = {...BAR_ON_KEYBOARD, gapBelowComposer: 0, isInputWhole: true};
const SAVED_REPLY_COUNT = 8;

let browser;
let preview;

async function createKeyboardWorkspace() {
    const workspace = await createWorkspace();
    const assignment = {assignee_agent_id: workspace.agent.id};
    await createConversation(workspace, {...assignment, contact_name: 'Noura Al-Salem'});
    await createConversation(workspace, {...assignment, contact_name: 'Yusuf Bakr', last_inbound_at: null});
    const body = 'Hello {{1}}, order {{2}} arrives on {{3}} between {{4}} and {{5}}.';
    await createDocument(workspace, 'templates', {channel_id: 'whatsapp', name: 'delivery', language: 'en', body});
    for (let index = 1; index <= SAVED_REPLY_COUNT; index++) {
        await createDocument(workspace, 'savedReplies', {shortcode: `reply${index}`, body: `Answer ${index}`});
    }
    return workspace;
}

beforeAll(async () => {
    const workspace = await createKeyboardWorkspace();
    browser = await launchBrowser();
    preview = await openPreview(browser);
    await signInAs(preview, workspace, workspace.agent);
}, SIGN_IN_TIMEOUT_MS);

afterAll(() => browser?.close());

/** Reloads the signed-in app, which then shows the Inbox. */
async function restartPreview(viewport, keyboardHeight) {
    const url = new URL(preview.page.url());
    url.searchParams.set('keyboard', keyboardHeight);
    await preview.page.setViewportSize(viewport);
    await preview.page.goto(url.href);
}

async function getEdges(locator) {
    const {y, height} = await locator.filter({visible: true}).last().boundingBox();
    return {top: Math.round(y), bottom: Math.round(y + height)};
}

function getEdgesByTestId(testId) {
    return getEdges(preview.page.getByTestId(testId));
}

/** Resolves once the keyboard has slid in completely. */
function waitForKeyboard(keyboardTop) {
    return waitUntil(async () => expect((await getEdgesByTestId('preview.keyboard')).top).toBe(keyboardTop));
}

async function measureBar() {
    const [keyboard, bar] = await Promise.all(['preview.keyboard', 'bottom_bar'].map(getEdgesByTestId));
    return {barHeight: bar.bottom - bar.top, gapBelowBar: keyboard.top - bar.bottom};
}

async function measureComposer() {
    const [composer, bar] = await Promise.all(['composer', 'bottom_bar'].map(getEdgesByTestId));
    const input = await getEdges(preview.page.getByRole('textbox', {name: 'Message'}));
    return {...(await measureBar()), gapBelowComposer: bar.top - composer.bottom, isInputWhole: input.bottom < bar.top};
}

async function focusComposer(name) {
    await preview.pressButton(name);
    await preview.page.getByRole('textbox', {name: 'Message'}).click();
}

describe('conversation', () => {
    it.each([
        [SMALL_PHONE, 220],
        [SMALL_PHONE, 300],
        [LARGE_PHONE, 300],
        [LARGE_PHONE, 380],
    ])('stacks the composer, the bar and the keyboard on %j with a keyboard of %d', async (viewport, height) => {
        await restartPreview(viewport, height);

        await focusComposer('Noura Al-Salem');

        await waitForKeyboard(viewport.height - height);
        await waitUntil(async () => expect(await measureComposer()).toEqual(COMPOSER_ON_BAR));
    });
});

describe('on a small phone', () => {
    const KEYBOARD_HEIGHT = 260;
    const KEYBOARD_TOP = SMALL_PHONE.height - KEYBOARD_HEIGHT;

    beforeEach(() => restartPreview(SMALL_PHONE, KEYBOARD_HEIGHT));

    it('keeps the composer on the bar in a member chat', async () => {
        await preview.openTab('team');

        await focusComposer('Huda Zayed');

        await waitForKeyboard(KEYBOARD_TOP);
        await waitUntil(async () => expect(await measureComposer()).toEqual(COMPOSER_ON_BAR));
    });

    it('keeps the bar on the keyboard in Search', async () => {
        await preview.pressButton(preview.translate('inbox.search'));

        await waitForKeyboard(KEYBOARD_TOP);
        await waitUntil(async () => expect(await measureBar()).toEqual(BAR_ON_KEYBOARD));
    });

    it.each(['customers', 'team'])('keeps the bar on the keyboard in the search of the %s tab', async (tab) => {
        await preview.openTab(tab);

        await preview.findField(preview.translate(`${tab}.searchPlaceholder`)).click();

        await waitForKeyboard(KEYBOARD_TOP);
        await waitUntil(async () => expect(await measureBar()).toEqual(BAR_ON_KEYBOARD));
    });

    it("keeps a sheet's last field above the keyboard", async () => {
        await preview.pressButton('Yusuf Bakr');
        await preview.pressButton('Choose a template');
        await preview.pressButton('Delivery');
        const lastField = preview.findField('Text for {{5}}');

        await lastField.click();

        await waitForKeyboard(KEYBOARD_TOP);
        await waitUntil(async () => {
            expect((await getEdges(lastField)).bottom).toBeLessThanOrEqual(KEYBOARD_TOP);
        });
    });

    it('fits the saved replies between the header and the composer', async () => {
        await preview.pressButton('Noura Al-Salem');

        await preview.pressButton('Saved replies');

        await preview.findText('Answer 1').waitFor();
        await waitForKeyboard(KEYBOARD_TOP);
        await waitUntil(async () => {
            const list = await getEdgesByTestId('composer.suggestions');
            expect(list.top).toBeGreaterThan((await getEdges(preview.page.getByLabel('Back'))).bottom);
            expect(list.bottom).toBeLessThan((await getEdgesByTestId('composer')).top);
        });
    });
});
