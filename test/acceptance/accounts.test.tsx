import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {createGorushRelay} from '@functions/push/gorush_relay';

import {
    addAccount,
    assignNewConversation,
    openAccounts,
    openSettings,
    revokeSession,
    switchAccount,
    waitForRegistration,
    waitForShownNotifications,
} from '../app/account_actions';
import {createDevice} from '../app/device';
import {launchSignedIn, pressButton, pressByRole, submitSignIn} from '../app/user_actions';
import {createLogin} from '../factories/login';
import {createWorkspace} from '../factories/workspace';
import {startJsonServer} from '../server/loopback_server';

const GORUSH_PLATFORM_FIELDS = {
    ios: {platform: 1, topic: 'app.jawab.inbox'},
    android: {platform: 2, android: {notification: {channel_id: 'conversations'}}},
};

/** Resolves to the notifications that the agent's closed device shows for an assignment. */
async function assignWhileAppIsClosed() {
    const workspace = await createWorkspace();
    const device = await launchSignedIn(workspace, workspace.agent);
    await waitForRegistration(workspace, workspace.agent, device);
    await device.killApp();

    const conversation = await assignNewConversation(workspace, workspace.agent);

    return {device, conversation, notifications: await waitForShownNotifications(device)};
}

it('check 1: wrong credentials show an error, and there is no sign-up option', async () => {
    const workspace = await createWorkspace();
    await createLogin(workspace.agent);
    (await createDevice()).launchApp();

    await submitSignIn({address: workspace.address, email: workspace.agent.email, password: 'not-the-password'});

    expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
    expect(screen.queryByText(/sign.?up|register|create (an )?account/i)).toBeNull();
    expect(screen.queryByRole('link')).toBeNull();
    expect(screen.getAllByRole('button').map(({props}) => props.accessibilityLabel)).toEqual([
        'Show password',
        'Sign in',
        'Forgot password?',
        'العربية',
    ]);
});

it('check 6: an assignment shows a notification with sound while the app is closed', async () => {
    const {conversation, notifications} = await assignWhileAppIsClosed();

    expect(notifications).toMatchObject([
        {title: 'Assigned to you', sound: 'default', data: {kind: 'assigned', subject_id: conversation.id}},
    ]);
});

it("check 6: the production relay posts that notification in gorush's format", async () => {
    const {device, conversation, notifications} = await assignWhileAppIsClosed();
    const {url, requests} = await startJsonServer({success: 'ok', counts: 1, logs: []});

    await createGorushRelay({url, token: 'secret', iosBundleId: 'app.jawab.inbox'}).sendNotifications(notifications);

    expect(requests).toMatchObject([{method: 'POST', url: '/api/push'}]);
    expect(requests[0].body.notifications).toMatchObject([
        {
            ...GORUSH_PLATFORM_FIELDS[Platform.OS],
            tokens: [device.push.getToken()],
            sound: 'default',
            priority: 'high',
            data: {body: {subject_id: conversation.id}},
        },
    ]);
});

it('check 8: switching to Arabic translates the labels and mirrors the layout', async () => {
    const workspace = await createWorkspace();
    await launchSignedIn(workspace, workspace.agent);
    await openSettings();
    expect(screen.getByTestId('app.root')).toHaveStyle({direction: 'ltr'});

    await pressButton(/^Language/);
    await pressByRole('radio', 'العربية');

    expect(await screen.findByRole('heading', {name: 'الإعدادات'})).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'الوارد'})).toBeOnTheScreen();
    expect(screen.getByTestId('app.root')).toHaveStyle({direction: 'rtl'});
});

it('check 11: switching to a revoked account shows a toast, and keeps the first account and the Team tab', async () => {
    const [firstWorkspace, secondWorkspace] = await Promise.all([createWorkspace(), createWorkspace()]);
    const [firstAgent, secondAgent] = [firstWorkspace.agent, secondWorkspace.colleague];
    await launchSignedIn(firstWorkspace, firstAgent);
    await addAccount(secondWorkspace, secondAgent);
    await switchAccount(firstAgent);
    await revokeSession(secondAgent);
    await openAccounts();

    await pressButton(/Huda Zayed/);

    expect(await screen.findByRole('alert', {name: /^Couldn't switch to Huda Zayed/})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /Omar Farouk/, selected: true})).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Team'})).toBeOnTheScreen();
});
