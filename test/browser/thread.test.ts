import {buildMessagePreview} from '@domain/message';

import {buildMessage} from '../factories/documents';
import {appendMessages, createThread, listNumberedMessages} from '../factories/thread';
import {createWorkspace} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {launchBrowser, openPreview, SMALL_PHONE} from './preview';
import {signInAs} from './sign_in_as';

const SIGN_IN_TIMEOUT_MS = 300_000;
const MESSAGE_COUNT = 16;
const LONG_PRESS_MS = 900;

let browser;
let preview;
let workspace;

beforeAll(async () => {
    workspace = await createWorkspace();
    browser = await launchBrowser();
    preview = await openPreview(browser, {viewport: SMALL_PHONE});
    await signInAs(preview, workspace, workspace.agent);
}, SIGN_IN_TIMEOUT_MS);

afterEach(() => preview.pressButton('Back'));

afterAll(() => browser?.close());

function getList() {
    return preview.page.getByTestId('thread.list');
}

function getBubble(text) {
    return getList().getByLabel(`, ${text}, `);
}

async function openThread(customerName, messages = listNumberedMessages(MESSAGE_COUNT), overrides = {}) {
    const {conversation} = await createThread(workspace, messages, {contact_name: customerName, ...overrides});
    await preview.pressButton(customerName);
    await getList().waitFor();
    return conversation;
}

async function scrollUp() {
    await getList().evaluate((list) => (list.scrollTop = 200));
    await preview.page.getByRole('button', {name: 'Jump to latest'}).waitFor();
}

function expectInView(locator) {
    return waitUntil(async () => {
        const [list, box] = await Promise.all([getList().boundingBox(), locator.boundingBox()]);
        expect(box.y).toBeGreaterThanOrEqual(list.y - 1);
        expect(box.y + box.height).toBeLessThanOrEqual(list.y + list.height + 1);
    });
}

it('follows a message that arrives at the bottom', async () => {
    const conversation = await openThread('Mia Chen');

    await appendMessages(workspace, conversation, [{body: 'Hello'}]);

    await expectInView(getBubble('Hello'));
});

it('holds its position after scrolling up, and offers a jump with the count', async () => {
    const conversation = await openThread('Yusuf Bakr');
    await scrollUp();
    const {y: previousTop} = await getBubble('Message 8').boundingBox();

    await appendMessages(workspace, conversation, [{body: 'Hello'}]);

    await preview.page.getByRole('button', {name: 'Jump to latest, 1 new message'}).waitFor();
    await getBubble('Hello').waitFor();
    expect((await getBubble('Message 8').boundingBox()).y).toBeCloseTo(previousTop, -0.5);
});

it('scrolls to the end on sending', async () => {
    await openThread('Sara Khalil');
    await scrollUp();

    await preview.page.getByRole('textbox', {name: 'Message'}).fill('On its way');
    await preview.pressButton('Send');

    await expectInView(getBubble('On its way'));
});

it.each([
    ['do not fit', 'Priya Nair', 14],
    ['begin on an older page', 'Rania Aboud', 55],
])('opens at the unread line when the unread messages %s', async (_title, customerName, unreadCount) => {
    await openThread(customerName, listNumberedMessages(unreadCount + 2), {unread_count: unreadCount});

    await expectInView(getList().getByText(`${unreadCount} new messages`));
});

it('jumps from a quote to an original on an older page', async () => {
    const original = {id: 'original', body: 'The first question'};
    const quote = buildMessagePreview(buildMessage(original));
    await openThread('Daniel Moreau', [original, ...listNumberedMessages(52), {body: 'About this', quote}]);

    await preview.pressButton('Go to the quoted message');

    await expectInView(getBubble(original.body));
});

it('shows the options of a location, and not the map, on a long press', async () => {
    const content = {type: 'location', latitude: 24.8, longitude: 46.6, name: 'Home', address: null};
    await openThread('Hassan Jaber', [{body: '', content}]);

    await preview.findText('Open in Maps').click({delay: LONG_PRESS_MS});

    await preview.pressButton(/Quote$/);
    await preview.findText('Replying to Hassan Jaber').waitFor();
    expect(preview.page.context().pages()).toHaveLength(1);
});

it('keeps the last message in view on every frame while the keyboard opens', async () => {
    await openThread('Noura Al-Salem');
    const recording = await getBubble(`Message ${MESSAGE_COUNT}`).evaluateHandle((bubble) => {
        const list = bubble.closest('[data-testid="thread.list"]');
        const frames = [];
        function recordFrame() {
            const {bottom, height} = list.getBoundingClientRect();
            frames.push({listHeight: height, hiddenHeight: bubble.getBoundingClientRect().bottom - bottom});
            if (bubble.isConnected) {
                requestAnimationFrame(() => recordFrame());
            }
        }
        recordFrame();
        return frames;
    });

    await preview.page.getByRole('textbox', {name: 'Message'}).click();

    const frames = await waitUntil(async () => {
        const recordedFrames = await recording.jsonValue();
        expect(recordedFrames[0].listHeight - recordedFrames.at(-1).listHeight).toBeGreaterThan(150);
        return recordedFrames;
    });
    expect(frames.filter(({hiddenHeight}) => hiddenHeight > 0)).toEqual([]);
});
