import {LOCALES} from '@i18n/locale';
import {getInitials} from '@utils/initials';

import {createLogin, PASSWORD} from '../factories/login';
import {createConversation, createWorkspace} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {LARGE_PHONE, launchBrowser, openPreview} from './preview';

const SETUP_TIMEOUT_MS = 300_000;

let browser;

beforeAll(async () => {
    browser = await launchBrowser();
});

afterAll(() => browser.close());

async function openSettings(deviceLanguage) {
    const workspace = await createWorkspace();
    await createLogin(workspace.agent);
    await createConversation(workspace, {assignee_agent_id: workspace.agent.id});
    const preview = await openPreview(browser, {language: deviceLanguage});
    await preview.signIn({address: workspace.address, email: workspace.agent.email, password: PASSWORD});
    await preview.pressButton(preview.translate('common.settings'));
    return preview;
}

async function getScreenHalf(locator) {
    const {x, width} = await locator.boundingBox();
    return x + width / 2 < LARGE_PHONE.width / 2 ? 'left' : 'right';
}

it.each([
    {deviceLanguage: 'en', appLanguage: 'ar', startSide: 'right', endSide: 'left'},
    {deviceLanguage: 'ar', appLanguage: 'en', startSide: 'left', endSide: 'right'},
])(
    'starts the bar and the rows at the $startSide as soon as a device in $deviceLanguage selects $appLanguage',
    async ({deviceLanguage, appLanguage, startSide, endSide}) => {
        const {page, findText, pressButton, pressByRole, close} = await openSettings(deviceLanguage);
        const {translate} = LOCALES[appLanguage];
        const findTab = (tab) => page.getByRole('tab', {name: translate(`tabs.${tab}`)});

        await pressButton(LOCALES[deviceLanguage].translate('settings.language'));
        await pressByRole('radio', translate(`language.${appLanguage}`));

        await waitUntil(async () => expect(await getScreenHalf(findTab('inbox'))).toBe(startSide));
        expect(await getScreenHalf(findTab('keypad'))).toBe(endSide);
        expect(await getScreenHalf(findText(translate('notifications.alwaysOn')))).toBe(endSide);
        await pressButton(translate('common.back'));
        expect(await getScreenHalf(findText(new RegExp(`^${getInitials('Noura Al-Salem')}$`)))).toBe(startSide);
        await close();
    },
    SETUP_TIMEOUT_MS,
);

it(
    'keeps the dial pad left-to-right in Arabic',
    async () => {
        const {findField, openTab, close} = await openSettings('ar');

        await openTab('keypad');

        expect(await getScreenHalf(findField('1'))).toBe('left');
        await close();
    },
    SETUP_TIMEOUT_MS,
);
