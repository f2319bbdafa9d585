import {createLogin, PASSWORD} from '../factories/login';
import {createConversation, createDocument, createWorkspace} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {LARGE_PHONE, launchBrowser, openPreview, SMALL_PHONE} from './preview';

const SIGN_IN_TIMEOUT_MS = 300_000;
const COMPACT_BAR_HEIGHT = 48;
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
    await createLogin(workspace.agent);
    return workspace;
}

beforeAll(async () => {
    const {address, agent} = await createKeyboardWorkspace();
    browser = await launchBrowser();
    preview = await openPreview(browser);
    await preview.signIn({address, email: agent.email, password: PASSWORD});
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

async function expectBarOnKeyboard(keyboardTop) {
    expect((await getEdgesByTestId('preview.keyboard')).top).toBe(keyboardTop);
    expect(await getEdgesByTestId('bottom_bar')).toEqual({top: keyboardTop - COMPACT_BAR_HEIGHT, bottom: keyboardTop});
}

async function expectComposerOnBar(keyboardTop) {
    await expectBarOnKeyboard(keyboardTop);
    const barTop = keyboardTop - COMPACT_BAR_HEIGHT;
    expect((await getEdgesByTestId('composer')).bottom).toBe(barTop);
    expect((await getEdges(preview.page.getByRole('textbox', {name: 'Message'}))).bottom).toBeLessThan(barTop);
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

        await waitUntil(() => expectComposerOnBar(viewport.height - height));
    });
});

describe('on a small phone', () => {
    const KEYBOARD_HEIGHT = 260;
    const KEYBOARD_TOP = SMALL_PHONE.height - KEYBOARD_HEIGHT;

    beforeEach(() => restartPreview(SMALL_PHONE, KEYBOARD_HEIGHT));

    it('keeps the composer on the bar in a member chat', async () => {
        await preview.openTab('team');

        await focusComposer('Huda Zayed');

        await waitUntil(() => expectComposerOnBar(KEYBOARD_TOP));
    });

    it('keeps the bar on the keyboard in Search', async () => {
        await preview.pressButton(preview.translate('inbox.search'));

        await waitUntil(() => expectBarOnKeyboard(KEYBOARD_TOP));
    });

    it.each(['customers', 'team'])('keeps the bar on the keyboard in the search of the %s tab', async (tab) => {
        await preview.openTab(tab);

        await preview.findField(preview.translate(`${tab}.searchPlaceholder`)).click();

        await waitUntil(() => expectBarOnKeyboard(KEYBOARD_TOP));
    });

    it("keeps a sheet's last field above the keyboard", async () => {
        await preview.pressButton('Yusuf Bakr');
        await preview.pressButton('Choose a template');
        await preview.pressButton('Delivery');
        const lastField = preview.findField('Text for {{5}}');

        await lastField.click();

        await waitUntil(async () => {
            expect((await getEdgesByTestId('preview.keyboard')).top).toBe(KEYBOARD_TOP);
            expect((await getEdges(lastField)).bottom).toBeLessThanOrEqual(KEYBOARD_TOP);
        });
    });

    it('fits the saved replies between the header and the composer', async () => {
        await preview.pressButton('Noura Al-Salem');

        await preview.pressButton('Saved replies');

        await preview.findText('Answer 1').waitFor();
        await waitUntil(async () => {
            await expectComposerOnBar(KEYBOARD_TOP);
            const list = await getEdgesByTestId('composer.suggestions');
            expect(list.top).toBeGreaterThan((await getEdges(preview.page.getByLabel('Back'))).bottom);
            expect(list.bottom).toBeLessThan((await getEdgesByTestId('composer')).top);
        });
    });
});
