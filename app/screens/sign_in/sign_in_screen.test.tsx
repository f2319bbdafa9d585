import {screen} from '@testing-library/react-native';
import * as secureStore from 'expo-secure-store';

import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '@dev/addresses';
import {createDevice} from '@test/app/device';
import {launchSignedIn, pressButton, submitSignIn, typeIntoField} from '@test/app/user_actions';
import {createLogin} from '@test/factories/login';
import {createWorkspace, updateDocument} from '@test/factories/workspace';

async function launchSignIn(loginOverrides = {}) {
    const workspace = await createWorkspace();
    await createLogin(workspace.agent, loginOverrides);
    const device = await createDevice();
    device.launchApp();
    return {workspace, device, credentials: {address: workspace.address, email: workspace.agent.email}};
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
        [{address: 'nowhere.example'}, 'No workspace at this address'],
    ])('explains %j', async (overrides, expectedMessage) => {
        const {credentials} = await launchSignIn();

        await submitSignIn({...credentials, ...overrides});

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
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

        const secureValue = [...secureStore.valuesByKey.values()].find((value) => value.includes(workspace.agent.id));
        const {refreshToken} = JSON.parse(secureValue).stsTokenManager;
        expect([...device.services.keyValueStore.values.values()].join()).not.toContain(refreshToken);
    });

    it('survives a restart with no network', async () => {
        const workspace = await createWorkspace();
        const device = await launchSignedIn(workspace, workspace.agent);
        device.setAirplaneMode(true);

        await device.restartApp();

        expect(await screen.findByRole('tab', {name: 'Inbox'})).toBeOnTheScreen();
    });

    it('returns to Sign-in with the email filled in when the agent is deactivated', async () => {
        const workspace = await createWorkspace();
        await launchSignedIn(workspace, workspace.agent);

        await updateDocument(workspace, 'agents', workspace.agent.id, {is_active: false});

        expect(await screen.findByLabelText('Email')).toHaveDisplayValue(workspace.agent.email);
    });
});
