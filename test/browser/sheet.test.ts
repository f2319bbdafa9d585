import {createWorkspace} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {launchBrowser, openPreview} from './preview';
import {signInAs} from './sign_in_as';

const SETUP_TIMEOUT_MS = 300_000;
/** Several times a sheet's closing and opening animations together. */
const ANIMATIONS_DURATION_MS = 2000;

let browser;
let preview;

beforeAll(async () => {
    browser = await launchBrowser();
});

afterAll(() => browser.close());

beforeEach(async () => {
    const workspace = await createWorkspace();
    preview = await openPreview(browser);
    await signInAs(preview, workspace, workspace.agent);
}, SETUP_TIMEOUT_MS);

afterEach(() => preview.close());

function findSortTitle() {
    return preview.page.getByRole('heading', {name: preview.translate('inbox.sort')});
}

/** Activates the button directly, as a screen reader does: the closing sheet's backdrop would take a touch. */
async function reopenSortSheetWhileClosing() {
    const {page, pressButton, pressByRole, translate} = preview;
    const sortButton = await page.getByRole('button', {name: translate('inbox.sort')}).elementHandle();
    await pressButton(translate('inbox.sort'));
    await pressByRole('radio', translate('inbox.latest'));
    await sortButton.dispatchEvent('click');
    await page.waitForTimeout(ANIMATIONS_DURATION_MS);
}

describe('a sheet that is reopened during its closing animation', () => {
    it('stays open', async () => {
        await reopenSortSheetWhileClosing();

        await waitUntil(async () => expect(await findSortTitle().count()).toBe(1));
    });

    it('closes on a press of the backdrop', async () => {
        await reopenSortSheetWhileClosing();

        await preview.page
            .getByRole('button', {name: preview.translate('common.close')})
            .click({position: {x: 8, y: 8}});

        await preview.page.waitForTimeout(ANIMATIONS_DURATION_MS);
        await waitUntil(async () => expect(await findSortTitle().count()).toBe(0));
    });
});
