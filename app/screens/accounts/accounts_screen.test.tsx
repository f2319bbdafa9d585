import {act, screen, waitFor} from '@testing-library/react-native';

import {
    addAccount,
    findActiveAccount,
    openAccounts,
    openSettings,
    revokeSession,
    signOut,
    switchAccount,
    waitForRegistration,
} from '@test/app/account_actions';
import {launchSignedIn, pressButton, pressByRole, submitSignIn, typeIntoField} from '@test/app/user_actions';
import {PASSWORD} from '@test/factories/login';
import {
    createConversation,
    createWorkspace,
    getDocuments,
    getMessages,
    updateDocument,
} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

/** Omar is saved, and Huda is active. */
async function launchWithTwoAccounts() {
    const workspace = await createWorkspace();
    const device = await launchSignedIn(workspace, workspace.agent);
    await addAccount(workspace, workspace.colleague);
    return {workspace, device};
}

async function launchWithExpiredAccount() {
    const {workspace, device} = await launchWithTwoAccounts();
    await revokeSession(workspace.agent);
    await openAccounts();
    await pressButton(/Omar Farouk/);
    await screen.findByText('Session ended. Sign in again');
    return {workspace, device};
}

async function submitPassword() {
    await typeIntoField('Password', PASSWORD);
    await pressButton('Sign in');
}

async function getReplies(workspace, conversation) {
    const messages = await getMessages(workspace, conversation.id);
    return messages.filter(({event}) => event === null).map((message) => [message.sender_id, message.body]);
}

/** Both accounts can read the conversation. Huda's reply stays queued, because the functions cannot be reached. */
async function queueReplyAsHuda() {
    const workspace = await createWorkspace();
    const conversation = await createConversation(workspace, {assignee_agent_id: workspace.colleague.id});
    const device = await launchSignedIn(workspace, workspace.supervisor);
    await addAccount(workspace, workspace.colleague);
    await pressButton(/Noura Al-Salem/);
    await typeIntoField('Message', 'Queued by Huda');
    device.proxy.blockService('functions');
    await pressButton('Send');
    await screen.findByText('Queued by Huda');
    return {workspace, conversation, device};
}

async function replyAsLayla(workspace, conversation, device) {
    device.proxy.blockService(null);
    await pressByRole('radio', /^All/);
    await pressButton(/Noura Al-Salem/);
    await typeIntoField('Message', 'Sent by Layla');
    await pressButton('Send');
    await waitUntil(async () => expect(await getReplies(workspace, conversation)).not.toEqual([]));
}

describe('Accounts', () => {
    it("shows none of the previous workspace's conversations after a switch", async () => {
        const [firstWorkspace, secondWorkspace] = await Promise.all([createWorkspace(), createWorkspace()]);
        await createConversation(firstWorkspace, {assignee_agent_id: firstWorkspace.agent.id});
        await launchSignedIn(firstWorkspace, firstWorkspace.agent);
        await screen.findByText('Noura Al-Salem');

        await addAccount(secondWorkspace, secondWorkspace.agent);

        expect(screen.queryByText('Noura Al-Salem', {includeHiddenElements: true})).toBeNull();
    });

    it("does not show the previous account's late error after a switch", async () => {
        const workspace = await createWorkspace();
        const device = await launchSignedIn(workspace, workspace.agent);
        let rejectRequest;
        device.services.push.openSettings = () => new Promise((_resolve, reject) => (rejectRequest = reject));
        device.push.denyPermission();
        await openSettings();
        await pressButton('Open settings');
        await pressButton('Back');
        await addAccount(workspace, workspace.colleague);

        await act(async () => rejectRequest(new Error('request failed')));

        expect(screen.queryByRole('alert')).toBeNull();
    });

    it('keeps the active account when adding another fails', async () => {
        const workspace = await createWorkspace();
        await launchSignedIn(workspace, workspace.agent);
        await openAccounts();
        await pressButton('Add account');

        await submitSignIn({address: workspace.address, email: workspace.colleague.email});

        await screen.findByText('Wrong email or password');
        await pressButton('Back');
        expect(await screen.findByRole('button', {name: /Omar Farouk/, selected: true})).toBeOnTheScreen();
    });

    it('does not expire an account when a switch fails for lack of a network', async () => {
        const {device} = await launchWithTwoAccounts();
        await openAccounts();
        device.proxy.setMode('cut');

        await pressButton(/Omar Farouk/);

        await screen.findByText(/^Couldn't switch to Omar Farouk. No connection/);
        expect(screen.queryByText('Session ended. Sign in again')).toBeNull();
    });

    it('signs in to an expired account with only its password', async () => {
        await launchWithExpiredAccount();

        await pressButton(/Session ended/);
        await submitPassword();

        await screen.findByRole('tab', {name: 'Inbox', selected: true});
        expect(await findActiveAccount()).toHaveTextContent(/Omar Farouk/);
    });

    it("removes an expired account, and replaces the device's token", async () => {
        const {workspace, device} = await launchWithExpiredAccount();
        const oldToken = device.push.getToken();

        await pressButton('Remove Omar Farouk');
        await pressButton('Remove account');

        await waitFor(() => expect(screen.queryByText('Omar Farouk')).toBeNull());
        await waitUntil(() => expect(device.push.getToken()).not.toBe(oldToken));
        await waitForRegistration(workspace, workspace.colleague, device);
    });

    it('offers the remaining account on Sign-in after a sign-out', async () => {
        await launchWithTwoAccounts();
        await signOut();

        await pressButton(/Omar Farouk/);

        expect(await findActiveAccount()).toHaveTextContent(/Omar Farouk/);
    });

    it('keeps one registration for each account when the token changes', async () => {
        const {workspace, device} = await launchWithTwoAccounts();
        await waitForRegistration(workspace, workspace.colleague, device);

        device.push.rotateToken();

        await waitForRegistration(workspace, workspace.agent, device);
        await waitForRegistration(workspace, workspace.colleague, device);
        expect(await getDocuments(workspace, 'pushRegistrations')).toHaveLength(2);
    });

    it('does not write an unchanged registration again after a restart', async () => {
        const workspace = await createWorkspace();
        const device = await launchSignedIn(workspace, workspace.agent);
        await waitUntil(() =>
            expect(device.services.keyValueStore.values.get('device/push')).toContain(device.push.getToken()),
        );
        const [{id}] = await getDocuments(workspace, 'pushRegistrations');
        await updateDocument(workspace, 'pushRegistrations', id, {token: 'sentinel'});

        await device.restartApp();

        // Syncs run in order, so the start-up sync has finished once the added account is registered.
        await addAccount(workspace, workspace.colleague);
        await waitForRegistration(workspace, workspace.colleague, device);
        expect(await getDocuments(workspace, 'pushRegistrations')).toContainEqual(
            expect.objectContaining({id, token: 'sentinel'}),
        );
    });
});

describe('a queued message', () => {
    it('waits through a switch, and is sent only by its own account', async () => {
        const {workspace, conversation, device} = await queueReplyAsHuda();

        await switchAccount(workspace.supervisor);
        await replyAsLayla(workspace, conversation, device);
        expect(screen.queryByText('Queued by Huda')).toBeNull();
        await switchAccount(workspace.colleague);

        await waitUntil(async () =>
            expect(await getReplies(workspace, conversation)).toEqual([
                [workspace.supervisor.id, 'Sent by Layla'],
                [workspace.colleague.id, 'Queued by Huda'],
            ]),
        );
    });

    it('waits through an expiry, and is sent when its own account signs in again', async () => {
        const {workspace, conversation, device} = await queueReplyAsHuda();

        await updateDocument(workspace, 'agents', workspace.colleague.id, {is_active: false});
        await screen.findByText('Or continue as');
        await pressButton(/Layla Haddad/);
        await replyAsLayla(workspace, conversation, device);
        expect(screen.queryByText('Queued by Huda')).toBeNull();
        await updateDocument(workspace, 'agents', workspace.colleague.id, {is_active: true});
        await openAccounts();
        await pressButton(/Session ended/);
        await submitPassword();

        await waitUntil(async () =>
            expect(await getReplies(workspace, conversation)).toEqual([
                [workspace.supervisor.id, 'Sent by Layla'],
                [workspace.colleague.id, 'Queued by Huda'],
            ]),
        );
    });
});
