import {screen} from '@testing-library/react-native';
import * as secureStore from 'expo-secure-store';
import {AccessibilityInfo} from 'react-native';

import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '@dev/addresses';
import {revokeSession, setAppState} from '@test/app/account_actions';
import {createDevice, getStoredText} from '@test/app/device';
import {launchSignedIn, pressButton, submitSignIn, typeIntoField} from '@test/app/user_actions';
import {createLogin} from '@test/factories/login';
import {createConversation, createWorkspace, updateDocument} from '@test/factories/workspace';
import {startJsonServer} from '@test/server/loopback_server';
import {waitUntil} from '@test/wait_until';

async function launchSignIn(loginOverrides = {}) {
    const workspace = await createWorkspace();
    await createLogin(workspace.agent, loginOverrides);
    const device = await createDevice();
    device.launchApp();
    return {workspace, device, credentials: {address: workspace.address, email: workspace.agent.email}};
}

function findSecureEntry(agent) {
    const [key, value] = [...secureStore.valuesByKey].find(([, storedValue]) => storedValue.includes(agent.id));
    return {key, user: JSON.parse(value)};
}

function expireIdToken(agent) {
    const {key, user} = findSecureEntry(agent);
    user.stsTokenManager.expirationTime = 1;
    secureStore.valuesByKey.set(key, JSON.stringify(user));
}

describe('Sign-in', () => {
    it('accepts an address and an email as people paste them', async () => {
        const {credentials} = await launchSignIn();

        await submitSignIn({
            address: ` HTTPS://${credentials.address.toUpperCase()}/ `,
            email: ` ${credentials.email.toUpperCase()} `,
        });

        expect(await screen.findByRole('tab', {name: 'Inbox'})).toBeOnTheScreen();
    });

    it.each([
        [{address: 'dar home'}, 'Enter an address like chat.company.com'],
        [{email: 'layla'}, 'Enter an email like name@company.com'],
        [{password: ''}, 'Enter your password'],
        [{address: 'nowhere.example'}, 'No workspace at this address. Check it with your admin.'],
    ])('explains %j', async (overrides, expectedMessage) => {
        const {credentials} = await launchSignIn();

        await submitSignIn({...credentials, ...overrides});

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    it('has the screen reader announce an error', async () => {
        const {credentials} = await launchSignIn();
        AccessibilityInfo.announceForAccessibility.mockClear();

        await submitSignIn({...credentials, password: ''});

        await waitUntil(() =>
            expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your password'),
        );
    });

    it('says that a disabled login is disabled', async () => {
        const {credentials} = await launchSignIn({disabled: true});

        await submitSignIn(credentials);

        expect(await screen.findByText(/This account is disabled/)).toBeOnTheScreen();
    });

    it("treats another workspace's login as wrong credentials", async () => {
        const {credentials} = await launchSignIn();
        const otherWorkspace = await createWorkspace();

        await submitSignIn({...credentials, address: otherWorkspace.address});

        expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
    });

    it('says that there is no network when the server cannot be reached', async () => {
        const {device, credentials} = await launchSignIn();
        device.proxy.setMode('cut');

        await submitSignIn(credentials);

        expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    });

    it('says that there have been too many attempts', async () => {
        const {address, agent} = await createWorkspace();
        // The Auth emulator limits no attempts, so this server gives the documented refusal in its place.
        const {url} = await startJsonServer({error: {code: 400, message: 'TOO_MANY_ATTEMPTS_TRY_LATER'}}, 400);
        (await createDevice({}, {...PORTS, auth: Number(new URL(url).port)})).launchApp();

        await submitSignIn({address, email: agent.email});

        expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
    });

    it('sends a password reset email', async () => {
        const {credentials} = await launchSignIn();
        await typeIntoField('Workspace address', credentials.address);
        await typeIntoField('Email', credentials.email);

        await pressButton('Forgot password?');

        await screen.findByText(/a link to set a new password/);
        const response = await fetch(
            `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
        );
        expect((await response.json()).oobCodes).toContainEqual(
            expect.objectContaining({email: credentials.email, requestType: 'PASSWORD_RESET'}),
        );
    });

    it('keeps the chosen language after a restart', async () => {
        const {device} = await launchSignIn();
        await pressButton('العربية');

        await device.restartApp();

        expect(await screen.findByText('تسجيل الدخول إلى جواب')).toBeOnTheScreen();
    });
});

describe('a session', () => {
    it('keeps its refresh token in secure storage only', async () => {
        const workspace = await createWorkspace();

        const device = await launchSignedIn(workspace, workspace.agent);

        const {refreshToken} = findSecureEntry(workspace.agent).user.stsTokenManager;
        expect(getStoredText(device)).not.toContain(refreshToken);
    });

    it('survives a restart with no network', async () => {
        const workspace = await createWorkspace();
        const device = await launchSignedIn(workspace, workspace.agent);
        device.setAirplaneMode(true);

        await device.restartApp();

        expect(await screen.findByRole('tab', {name: 'Inbox'})).toBeOnTheScreen();
    });

    it('stays signed in, with the stored list, when the token refresh fails on a network error', async () => {
        const workspace = await createWorkspace();
        await createConversation(workspace, {assignee_agent_id: workspace.agent.id});
        const device = await launchSignedIn(workspace, workspace.agent);
        await screen.findByText('Noura Al-Salem');
        await device.killApp();
        expireIdToken(workspace.agent);
        device.proxy.blockService('auth');

        device.launchApp();

        await screen.findByText(/^You're offline/);
        expect(screen.getByText('Noura Al-Salem')).toBeOnTheScreen();
    });

    it('returns to Sign-in when the app resumes after a revocation', async () => {
        const workspace = await createWorkspace();
        await launchSignedIn(workspace, workspace.agent);
        await setAppState('background');
        await revokeSession(workspace.agent);

        await setAppState('active');

        expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
    });

    it('returns to Sign-in at the five-minute check after a revocation', async () => {
        const workspace = await createWorkspace();
        const {mock} = jest.spyOn(globalThis, 'setInterval');
        await launchSignedIn(workspace, workspace.agent);
        const [checkSession] = mock.calls.findLast(([, intervalMs]) => intervalMs === 5 * 60_000);
        await revokeSession(workspace.agent);

        checkSession();

        expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
    });

    it('stays live when Android recreates the activity', async () => {
        const workspace = await createWorkspace();
        const device = await launchSignedIn(workspace, workspace.agent);

        await device.recreateActivity();

        await createConversation(workspace, {assignee_agent_id: workspace.agent.id});
        expect(await screen.findByText('Noura Al-Salem')).toBeOnTheScreen();
    });

    it('returns to Sign-in with the email filled in when the agent is deactivated', async () => {
        const workspace = await createWorkspace();
        await launchSignedIn(workspace, workspace.agent);

        await updateDocument(workspace, 'agents', workspace.agent.id, {is_active: false});

        expect(await screen.findByLabelText('Email')).toHaveDisplayValue(workspace.agent.email);
    });

    it('leaves no customer data on the device when the agent is deactivated', async () => {
        const workspace = await createWorkspace();
        await createConversation(workspace, {assignee_agent_id: workspace.agent.id});
        const device = await launchSignedIn(workspace, workspace.agent);
        await waitUntil(() => expect(getStoredText(device)).toContain('Noura'));

        await updateDocument(workspace, 'agents', workspace.agent.id, {is_active: false});

        await waitUntil(() => expect(getStoredText(device)).not.toContain('Noura'));
    });
});
