import {screen, waitFor} from '@testing-library/react-native';

import {
    addAccount,
    assignNewConversation,
    findActiveAccount,
    revokeSession,
    setAppState,
    waitForRegistration,
    waitForShownNotifications,
} from '@test/app/account_actions';
import {launchSignedIn, pressButton, typeIntoField} from '@test/app/user_actions';
import {sendAsColleague} from '@test/factories/member_message';
import {sendCustomerMessage} from '@test/factories/stand_in';
import {createConversation, createDocument, createWorkspace, getDocuments} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const ASSIGNMENT_ALERT = {name: /^Assigned to you/};

/** Omar has one conversation, with Priya Nair. */
async function launchAsOmar() {
    const workspace = await createWorkspace();
    const conversation = await createConversation(workspace, {
        contact_name: 'Priya Nair',
        assignee_agent_id: workspace.agent.id,
    });
    const device = await launchSignedIn(workspace, workspace.agent);
    await waitForRegistration(workspace, workspace.agent, device);
    await screen.findByText('Priya Nair');
    return {workspace, conversation, device};
}

/** Huda is active, and Omar has a notification from while the app was closed. */
async function closeWithNotificationForOmar() {
    const {workspace, device} = await launchAsOmar();
    await addAccount(workspace, workspace.colleague);
    await device.killApp();
    await assignNewConversation(workspace, workspace.agent);
    const [notification] = await waitForShownNotifications(device);
    return {workspace, device, notification};
}

function sendAsCustomer(workspace, conversation, body) {
    return sendCustomerMessage(workspace, {external_customer_id: conversation.external_customer_id, body});
}

/** Stores an alert as the server does, but sends no push. */
function createAlert(workspace, conversation, fields) {
    return createDocument(workspace, 'alerts', {agent_id: workspace.agent.id, subject_id: conversation.id, ...fields});
}

/** Resolves to whether a card matched `name` at any poll until Huda's later alert showed. */
async function detectAlertBeforeNext(workspace, name) {
    let hasShown = false;
    const nextAlert = sendAsColleague(workspace, 'Next alert');
    await waitFor(() => {
        hasShown ||= screen.queryByRole('button', {name}) !== null;
        expect(screen.getByRole('button', {name: /^Team message/})).toBeOnTheScreen();
    });
    await nextAlert;
    return hasShown;
}

async function findConversationTitle(contactName) {
    await screen.findByLabelText('Message');
    return screen.findByRole('heading', {name: contactName});
}

describe('an in-app alert', () => {
    it('shows the preview with the permission denied', async () => {
        const {workspace, conversation, device} = await launchAsOmar();
        device.push.denyPermission();

        await sendAsCustomer(workspace, conversation, 'Is the oak table back?');

        expect(
            await screen.findByRole('button', {name: 'New message, Priya Nair, Is the oak table back?'}),
        ).toBeOnTheScreen();
    });

    it.each([-YEAR_MS, YEAR_MS])("shows when the server's clock is %i ms from the device's", async (offsetMs) => {
        const {workspace, conversation} = await launchAsOmar();

        await createAlert(workspace, conversation, {kind: 'assigned', created_at: Date.now() + offsetMs});

        expect(await screen.findByRole('button', ASSIGNMENT_ALERT)).toBeOnTheScreen();
    });

    it('can be dismissed', async () => {
        const {workspace} = await launchAsOmar();
        await assignNewConversation(workspace, workspace.agent);

        await pressButton('Dismiss alert');

        expect(screen.queryByRole('button', ASSIGNMENT_ALERT)).toBeNull();
    });

    it("opens its conversation without the previous conversation's draft", async () => {
        const {workspace} = await launchAsOmar();
        await pressButton(/Priya Nair/);
        await typeIntoField('Message', 'For Priya only');
        await assignNewConversation(workspace, workspace.agent);

        await pressButton(ASSIGNMENT_ALERT.name);

        expect(await findConversationTitle('Noura Al-Salem')).toBeOnTheScreen();
        expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    });

    it('opens a member chat, from which Back leads to Members', async () => {
        const {workspace} = await launchAsOmar();
        await sendAsColleague(workspace, 'Can you take this one?');

        await pressButton('Team message, Huda Zayed, Can you take this one?');

        await screen.findByRole('heading', {name: 'Huda Zayed'});
        await pressButton('Back');
        expect(await screen.findByRole('heading', {name: 'Members'})).toBeOnTheScreen();
    });

    it('does not show for the thread that is open', async () => {
        const {workspace, conversation} = await launchAsOmar();
        await pressButton(/Priya Nair/);

        await sendAsCustomer(workspace, conversation, 'Hello?');

        await waitUntil(async () => expect(await getDocuments(workspace, 'alerts')).toHaveLength(1));
        expect(await detectAlertBeforeNext(workspace, /^New message, /)).toBe(false);
    });

    it('is dismissed when its thread is opened from the Inbox', async () => {
        const {workspace, conversation} = await launchAsOmar();
        await createAlert(workspace, conversation, {kind: 'assigned', created_at: Date.now()});
        await screen.findByRole('button', ASSIGNMENT_ALERT);

        await pressButton(/^Priya Nair/);

        expect(screen.queryByRole('button', ASSIGNMENT_ALERT)).toBeNull();
    });

    it('does not replay what happened in the background', async () => {
        const {workspace, conversation} = await launchAsOmar();
        await setAppState('background');
        await createAlert(workspace, conversation, {kind: 'assigned', created_at: Date.now()});

        await setAppState('active');

        expect(await detectAlertBeforeNext(workspace, ASSIGNMENT_ALERT.name)).toBe(false);
    });

    it('names only the account and the kind for another saved account', async () => {
        const {workspace} = await launchAsOmar();
        await addAccount(workspace, workspace.colleague);

        await assignNewConversation(workspace, workspace.agent);

        const name = 'Omar Farouk · Dar Home, Assigned to you, Tap to switch account and open';
        expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
    });
});

describe('a tap on a push', () => {
    it('starts the app in the conversation, from which Back leads to the Inbox', async () => {
        const {workspace, device} = await launchAsOmar();
        await device.killApp();
        await assignNewConversation(workspace, workspace.agent);
        const [notification] = await waitForShownNotifications(device);

        device.push.tapNotification(notification);
        device.launchApp();

        await findConversationTitle('Noura Al-Salem');
        await pressButton('Back');
        expect(await screen.findByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
    });

    it('starts the app in a member chat', async () => {
        const {workspace, device} = await launchAsOmar();
        await device.killApp();
        await sendAsColleague(workspace, 'Can you take this one?');
        const [notification] = await waitForShownNotifications(device);

        device.push.tapNotification(notification);
        device.launchApp();

        expect(await screen.findByRole('heading', {name: 'Huda Zayed'})).toBeOnTheScreen();
    });

    it("switches to the push's account first", async () => {
        const {device, notification} = await closeWithNotificationForOmar();

        device.push.tapNotification(notification);
        device.launchApp();

        expect(await findConversationTitle('Noura Al-Salem')).toBeOnTheScreen();
        expect(await findActiveAccount()).toHaveTextContent(/Omar Farouk/);
    });

    it("keeps the active account when the push's account is revoked", async () => {
        const {workspace, device, notification} = await closeWithNotificationForOmar();
        await revokeSession(workspace.agent);

        device.push.tapNotification(notification);
        device.launchApp();

        expect(await screen.findByText(/^Couldn't switch to Omar Farouk/)).toBeOnTheScreen();
        expect(await findActiveAccount()).toHaveTextContent(/Huda Zayed/);
    });

    it('explains that its account is no longer on the device', async () => {
        const {workspace, device} = await launchAsOmar();

        device.push.tapNotification({data: {workspace_id: workspace.workspaceId, agent_id: workspace.colleague.id}});

        expect(await screen.findByText(/account is no longer on this phone/)).toBeOnTheScreen();
    });
});
