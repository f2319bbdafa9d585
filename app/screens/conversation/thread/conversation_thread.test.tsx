import {fireEvent, screen, within} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {setChannelBehavior} from '@dev/stand_in/client';
import {setAppState} from '@test/app/account_actions';
import {sendText, waitForDeliveries} from '@test/app/composer_actions';
import {launchConversation, openConversation} from '@test/app/conversation_actions';
import {chooseMessageAction, findBubble, getLoadedSequences} from '@test/app/thread_actions';
import {launchSignedIn, pressButton, pressByRole, typeIntoField} from '@test/app/user_actions';
import {appendMessages, createThread, listNumberedMessages} from '@test/factories/thread';
import {createWorkspace, getMessages, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

const QUESTION = {body: 'Is it in stock'};

function listSequences(first, last) {
    return Array.from({length: last - first + 1}, (_, index) => first + index);
}

function expectLoadedRange(first, last) {
    return waitUntil(() => expect(getLoadedSequences()).toEqual(listSequences(first, last)));
}

function getStoredThreads(device) {
    return [...device.services.keyValueStore.values].filter(([key]) => key.includes('/thread/')).join();
}

/** Every render of a bubble creates its handler anew, so the handlers that differ count the renders. */
async function countRenderedBubbles(action) {
    const listHandlers = () =>
        screen.getAllByLabelText(/, Message \d+, \d/).map(({props}) => props.onAccessibilityAction);
    const previousHandlers = listHandlers();
    await action();
    return listHandlers().filter((handler) => !previousHandlers.includes(handler)).length;
}

describe('paging', () => {
    it('opens with the latest page, and adds the older one on scrolling', async () => {
        await launchConversation({messages: listNumberedMessages(56)});
        await expectLoadedRange(7, 56);

        fireEvent(screen.getByTestId('thread.list'), 'endReached');

        await expectLoadedRange(1, 56);
    });

    it('opens a search result at its message, and pages on to the latest', async () => {
        const workspace = await createWorkspace();
        await createThread(workspace, [{body: 'The invoice is wrong'}, ...listNumberedMessages(102)]);
        await launchSignedIn(workspace, workspace.agent);
        await pressButton('Search messages and customers');
        fireEvent.changeText(await screen.findByPlaceholderText('Search messages and customers'), 'invoice');
        await pressButton(/invoice is wrong/);
        await expectLoadedRange(1, 50);

        fireEvent.scroll(screen.getByTestId('thread.list'), {
            nativeEvent: {contentOffset: {y: 200}, contentSize: {height: 2000}, layoutMeasurement: {height: 600}},
        });

        await expectLoadedRange(1, 103);
    });
});

it('catches up on resuming after the listener has died in the background', async () => {
    const {device, workspace, conversation} = await launchConversation({messages: [QUESTION]});
    await setAppState('background');
    await device.proxy.stallListeners();
    await appendMessages(workspace, conversation, listNumberedMessages(3));

    await setAppState('active');

    await expectLoadedRange(1, 4);
});

describe('rendering', () => {
    it('renders no bubble for a keystroke', async () => {
        await launchConversation({messages: listNumberedMessages(5)});

        expect(await countRenderedBubbles(() => typeIntoField('Message', 'Y'))).toBe(0);
    });

    it('renders the new bubble and the one before it when a message arrives', async () => {
        const {workspace, conversation} = await launchConversation({messages: listNumberedMessages(5)});

        const renderCount = await countRenderedBubbles(async () => {
            await appendMessages(workspace, conversation, [{body: 'Message 6'}]);
            await findBubble('Message 6');
        });

        expect(renderCount).toBe(2);
    });

    it('names the colleague who wrote a reply', async () => {
        const workspace = await createWorkspace();
        const reply = {sender_type: 'agent', sender_id: workspace.colleague.id, body: 'It ships today'};

        await launchConversation({workspace, messages: [reply]});

        expect(await within(screen.getByTestId('thread.list')).findByText('Huda Zayed')).toBeOnTheScreen();
    });

    it('isolates a phone number as left-to-right inside an Arabic message', async () => {
        await launchConversation({messages: [{body: 'رقمي +966 50 000 0001 للتواصل'}]});

        expect(screen.getByRole('link')).toHaveTextContent('\u2066+966 50 000 0001\u2069');
    });

    it('shows a location, a contact card and an unknown type', async () => {
        await launchConversation({
            messages: [
                {body: '', content: {type: 'location', latitude: 24.8, longitude: 46.6, name: null, address: null}},
                {body: '', content: {type: 'contact_card', contacts: [{name: 'Fahad', phones: ['0500000002']}]}},
                {body: '', content: {type: 'unsupported'}},
            ],
        });

        const list = within(screen.getByTestId('thread.list'));

        expect(list.getByText('24.80000, 46.60000')).toBeOnTheScreen();
        expect(list.getByText('+966 50 000 0002')).toBeOnTheScreen();
        expect(list.getByText(/can't be shown here/)).toBeOnTheScreen();
    });
});

describe('unread messages', () => {
    it('clears the count and keeps the line', async () => {
        const {getStoredConversation} = await launchConversation({
            messages: listNumberedMessages(3),
            overrides: {unread_count: 2},
        });

        await waitUntil(async () => expect(await getStoredConversation()).toMatchObject({unread_count: 0}));

        expect(screen.getByText('2 new messages')).toBeOnTheScreen();
    });

    it('leaves a message unread while the app is in the background', async () => {
        const {workspace, conversation, getStoredConversation} = await launchConversation({messages: [QUESTION]});
        await setAppState('background');

        await updateDocument(workspace, 'conversations', conversation.id, {unread_count: 1});
        await appendMessages(workspace, conversation, [{body: 'Hello'}]);
        await findBubble('Hello');

        // A call that clears the count would have reached the server before this later one.
        await pressButton('Resolve');
        await waitUntil(async () =>
            expect(await getStoredConversation()).toMatchObject({status: 'resolved', unread_count: 1}),
        );
    });

    afterEach(() => setAppState('active'));
});

describe('the stored thread', () => {
    it('shows after a restart while the server stalls', async () => {
        const {device, conversation} = await launchConversation({messages: [QUESTION]});
        await waitUntil(() => expect(getStoredThreads(device)).toContain('Is it in stock'));
        device.proxy.setMode('stalled');
        await device.restartApp();

        await openConversation(conversation.contact_name);

        expect(await findBubble('Is it in stock')).toBeOnTheScreen();
    });

    it('is deleted when a colleague gets the conversation', async () => {
        const {device, workspace, conversation} = await launchConversation({messages: [QUESTION]});
        await waitUntil(() => expect(getStoredThreads(device)).toContain('Is it in stock'));

        await updateDocument(workspace, 'conversations', conversation.id, {assignee_agent_id: workspace.colleague.id});

        await waitUntil(() => expect(getStoredThreads(device)).not.toContain('Is it in stock'));
    });
});

describe('acting on a message', () => {
    it('deletes a waiting reply, which is then never delivered', async () => {
        const {device, workspace} = await launchConversation({messages: [QUESTION]});
        device.setAirplaneMode(true);
        await sendText('Wrong customer');
        fireEvent(await findBubble('Wrong customer', 'Waiting'), 'longPress');

        await pressButton('Delete');
        device.setAirplaneMode(false);
        await sendText('Yes');

        expect(await waitForDeliveries(workspace, 1)).toMatchObject([{body: 'Yes'}]);
    });

    it('asks before deleting a refused reply', async () => {
        const {device, workspace, conversation} = await launchConversation({messages: [QUESTION]});
        device.setAirplaneMode(true);
        await sendText('Yes');
        await updateDocument(workspace, 'conversations', conversation.id, {last_inbound_at: 0});
        device.setAirplaneMode(false);
        await findBubble('Yes', 'Not sent');

        await pressButton('Delete');
        await pressButton('Discard message');

        await waitUntil(() => expect(screen.queryByText('Yes', {includeHiddenElements: true})).toBeNull());
    });

    it('sends an unconfirmed reply again on Retry', async () => {
        const {workspace} = await launchConversation({messages: [QUESTION]});
        await setChannelBehavior(workspace.workspaceId, {outcome: 'unknown'});
        await sendText('Yes');
        await screen.findByText('Not confirmed');
        await setChannelBehavior(workspace.workspaceId, {outcome: 'sent'});

        await pressButton('Retry');

        expect(await findBubble('Yes', '(Sent|Delivered|Read)')).toBeOnTheScreen();
    });

    it('quotes a note only in another note', async () => {
        const workspace = await createWorkspace();
        const note = {sender_type: 'agent', sender_id: workspace.colleague.id, kind: 'note', body: 'Offer a discount'};
        const {conversation} = await launchConversation({workspace, messages: [note]});

        await chooseMessageAction('Offer a discount', 'quote');
        await sendText('Agreed');

        await waitUntil(async () =>
            expect((await getMessages(workspace, conversation.id)).at(-1)).toMatchObject({
                kind: 'note',
                body: 'Agreed',
                quote: {text: 'Offer a discount'},
            }),
        );
    });

    it('opens a link', async () => {
        const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
        await launchConversation({messages: [{body: 'Like this one: example.com/lamp'}]});

        await pressByRole('link', 'example.com/lamp');

        expect(openUrl).toHaveBeenCalledWith('https://example.com/lamp');
    });
});
