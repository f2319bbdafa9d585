import {screen, waitFor} from '@testing-library/react-native';
import * as secureStore from 'expo-secure-store';
import {Appearance} from 'react-native';

import {
    addAccount,
    assignNewConversation,
    openSettings,
    setAppState,
    signOut,
    waitForRegistration,
} from '@test/app/account_actions';
import {launchSignedIn, openTab, pressButton, pressByRole, typeIntoField} from '@test/app/user_actions';
import {createConversation, createWorkspace, getDocument, getDocuments} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';
import {THEMES} from '@theme/themes';

jest.mock('expo-constants', () => ({expoConfig: {version: '1.2.3'}}));

async function launchAs(role = 'agent') {
    const workspace = await createWorkspace();
    const agent = workspace[role];
    await createConversation(workspace, {assignee_agent_id: workspace.agent.id});
    const device = await launchSignedIn(workspace, agent);
    await waitForRegistration(workspace, agent, device);
    return {workspace, agent, device};
}

async function typeDraft(text) {
    await pressButton(/Noura Al-Salem/);
    await typeIntoField('Message', text);
}

afterEach(() => jest.restoreAllMocks());

describe('Settings', () => {
    it('saves the availability', async () => {
        const {workspace, agent} = await launchAs();
        await openSettings();

        await pressByRole('radio', 'Busy');

        await screen.findByRole('radio', {name: 'Busy', checked: true});
        await waitUntil(async () =>
            expect(await getDocument(workspace, 'agents', agent.id)).toMatchObject({availability: 'busy'}),
        );
    });

    it('refuses to change the availability offline', async () => {
        const {device} = await launchAs();
        await openSettings();
        device.setAirplaneMode(true);

        await pressByRole('radio', 'Busy');

        await screen.findByText(/^No connection/);
        expect(screen.getByRole('radio', {name: 'Online'})).toBeChecked();
    });

    it('saves one notification preference with the defaults of the others', async () => {
        const {workspace, agent} = await launchAs();
        await openSettings();

        await pressByRole('switch', 'New unassigned conversation');

        await waitUntil(async () =>
            expect(await getDocument(workspace, 'notificationPrefs', agent.id)).toMatchObject({
                assigned: true,
                new_message: true,
                unassigned: true,
                mentions: true,
            }),
        );
    });

    it.each([
        ['agent', /^Assigned to me/, 4],
        ['restricted', /^Team messages/, 1],
    ])('locks the first toggle on for the role %s', async (role, name, expectedToggleCount) => {
        await launchAs(role);

        await openSettings();

        await waitFor(() => expect(screen.getAllByRole('switch')).toHaveLength(expectedToggleCount));
        expect(screen.getByRole('switch', {name, checked: true})).toBeDisabled();
    });

    it("shows the app's version", async () => {
        await launchAs();

        await openSettings();

        expect(await screen.findByText('Jawab 1.2.3')).toBeOnTheScreen();
    });

    it("applies the dark appearance to the app and to the system's dialogs", async () => {
        const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
        await launchAs();
        await openSettings();

        await pressButton(/^Appearance/);
        await pressByRole('radio', 'Dark');

        await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
        expect(screen.getByTestId('app.root')).toHaveStyle({backgroundColor: THEMES.dark.colors.surface});
    });

    it('keeps an open conversation and its draft when the language changes', async () => {
        await launchAs();
        await typeDraft('One moment');
        await openSettings();

        await pressButton(/^Language/);
        await pressByRole('radio', 'العربية');

        await openTab('الوارد');
        expect(await screen.findByLabelText('الرسالة')).toHaveDisplayValue('One moment');
    });

    it('gives the server the language in which to word pushes', async () => {
        const {workspace, agent} = await launchAs();
        await openSettings();

        await pressButton(/^Language/);
        await pressByRole('radio', 'العربية');

        await waitUntil(async () =>
            expect(await getDocument(workspace, 'agents', agent.id)).toMatchObject({language: 'ar'}),
        );
    });

    it('removes the permission banner when the user returns with the permission granted', async () => {
        const {device} = await launchAs();
        device.push.denyPermission();
        await openSettings();

        await pressButton('Open settings');
        await setAppState('background');
        await setAppState('active');

        await waitFor(() => expect(screen.queryByText('Notifications are off for Jawab')).toBeNull());
    });

    it('says that the registration failed until a retry succeeds', async () => {
        const {device} = await launchAs();
        jest.spyOn(device.services.push, 'register').mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
        device.push.rotateToken();
        await openSettings();
        await screen.findByText("Couldn't set up notifications");

        await pressButton('Retry');

        await waitFor(() => expect(screen.queryByText("Couldn't set up notifications")).toBeNull());
    });
});

describe('sign-out', () => {
    it('sets the availability to offline and deletes the push registration', async () => {
        const {workspace, agent} = await launchAs();

        await signOut();

        expect(await getDocument(workspace, 'agents', agent.id)).toMatchObject({availability: 'offline'});
        expect(await getDocuments(workspace, 'pushRegistrations')).toEqual([]);
    });

    it.each([false, true])('leaves nothing of the account on the device (airplane mode: %s)', async (isOffline) => {
        const {agent, device} = await launchAs();
        await typeDraft('One moment');
        const clearMediaCache = jest.spyOn(device.services.media, 'clearCache');
        device.setAirplaneMode(isOffline);

        await signOut();

        await waitUntil(() => {
            const storedEntries = [...device.services.keyValueStore.values, ...secureStore.valuesByKey];
            expect(storedEntries.filter((entry) => entry.join().includes(agent.id))).toEqual([]);
        });
        expect(clearMediaCache).toHaveBeenCalled();
    });

    it('warns of a message that is still unsent', async () => {
        const {device} = await launchAs();
        await typeDraft('One moment');
        device.setAirplaneMode(true);
        await pressButton('Send');
        await openSettings();

        await pressButton('Sign out');

        expect(await screen.findByText(/^1 message hasn't been sent/)).toBeOnTheScreen();
    });

    it("offline, stops that account's pushes and keeps another account's", async () => {
        const {workspace, agent: remainingAgent, device} = await launchAs();
        await addAccount(workspace, workspace.colleague);
        await waitForRegistration(workspace, workspace.colleague, device);
        const oldToken = device.push.getToken();
        device.setAirplaneMode(true);

        await signOut();

        await device.restartApp();
        device.setAirplaneMode(false);
        await waitUntil(() => expect(device.push.getToken()).not.toBe(oldToken));
        await waitForRegistration(workspace, remainingAgent, device);
        await assignNewConversation(workspace, workspace.colleague);
        await assignNewConversation(workspace, remainingAgent);
        await waitUntil(async () => expect(await getDocuments(workspace, 'alerts')).toHaveLength(2));
        await waitUntil(async () =>
            expect(await device.push.fetchShownNotifications()).toMatchObject([{data: {agent_id: remainingAgent.id}}]),
        );
    });
});
