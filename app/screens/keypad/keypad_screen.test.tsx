import {fireEvent, screen} from '@testing-library/react-native';
import {getStringAsync} from 'expo-clipboard';

import {CUSTOMER_NUMBER, dialNumber, launchConnected, launchWithExtension, pressKeys} from '@test/app/phone_actions';
import {launchSignedIn, openTab, pressButton} from '@test/app/user_actions';
import {createCallLog} from '@test/factories/call_log';
import {createWorkspace, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

jest.mock('expo-clipboard', () => ({getStringAsync: jest.fn()}));

const getGreyedTabs = () => screen.queryAllByRole('tab', {name: /^(Calls|Keypad), unavailable$/});

describe('the phone line', () => {
    it.each([
        ['connecting', () => undefined, 'Ext. 201 · Connecting…'],
        ['failed', (phoneLine) => phoneLine.failLine(), 'Ext. 201 · Connection failed'],
    ])('greys both tabs and refuses to dial while %s', async (_state, changeState, expectedStatus) => {
        const {phoneLine} = await launchWithExtension();
        changeState(phoneLine);
        await openTab('Keypad');
        await screen.findByText(expectedStatus);

        await dialNumber('204');

        expect(screen.getByText('Phone line not connected')).toBeOnTheScreen();
        expect(getGreyedTabs()).toHaveLength(2);
        expect(phoneLine.dialledNumbers).toEqual([]);
    });

    it('greys neither tab once connected', async () => {
        await launchConnected('Keypad');

        expect(getGreyedTabs()).toHaveLength(0);
    });

    it.each([
        ['on Retry', () => pressButton('Retry')],
        ['when the network returns', (device) => device.setAirplaneMode(false)],
    ])('connects again %s', async (_description, triggerRetry) => {
        const {device, phoneLine} = await launchConnected('Keypad');
        device.setAirplaneMode(true);
        phoneLine.failLine();
        await screen.findByText('Ext. 201 · Connection failed');

        await triggerRetry(device);

        expect(await screen.findByText('Ext. 201 · Connecting…')).toBeOnTheScreen();
    });

    it('tells the agent when the server has no credentials for the extension', async () => {
        const {phoneLine} = await launchWithExtension();
        await openTab('Keypad');

        await expect(phoneLine.fetchCredentials()).rejects.toMatchObject({code: 'line_not_configured'});

        expect(await screen.findByText('Ext. 201 · Not set up. Ask your admin')).toBeOnTheScreen();
    });

    it('is loaded only when the account gets an extension', async () => {
        const workspace = await createWorkspace();
        const {phoneLine} = await launchSignedIn(workspace, workspace.agent);
        await openTab('Keypad');
        await screen.findByText('Ask your admin for an extension');
        expect(phoneLine.status.loadCount).toBe(0);

        await updateDocument(workspace, 'agents', workspace.agent.id, {extension: '201'});

        await waitUntil(() => expect(phoneLine.status.loadCount).toBe(1));
    });

    it.each([
        ['the extension is removed', {extension: null}],
        ['the session ends', {is_active: false}],
    ])('disconnects when %s', async (_description, agentFields) => {
        const {workspace, phoneLine} = await launchConnected('Keypad');

        await updateDocument(workspace, 'agents', workspace.agent.id, agentFields);

        await waitUntil(() => expect(phoneLine.status.lineState).toBe('disconnected'));
    });
});

describe('Keypad', () => {
    it.each([
        ['customer', '0500000001', 'Noura Al-Salem'],
        ['colleague', '204', 'Huda Zayed'],
    ])('names the %s whose number is typed', async (_party, keys, expectedName) => {
        await launchConnected('Keypad');

        await pressKeys(keys);

        expect(await screen.findByText(expectedName)).toBeOnTheScreen();
    });

    it('enters + on a long press of 0', async () => {
        await launchConnected('Keypad');

        fireEvent(screen.getByLabelText('0'), 'longPress');
        await pressKeys('96650');

        expect(await screen.findByText('+966 50')).toBeOnTheScreen();
    });

    it('deletes the last digit', async () => {
        await launchConnected('Keypad');
        await pressKeys('987');
        await screen.findByText('987');

        await pressButton('Delete digit');

        expect(await screen.findByText('98')).toBeOnTheScreen();
    });

    it('recalls the last outgoing call when Call is pressed with no number', async () => {
        const {workspace} = await launchConnected('Calls');
        await screen.findByText('No calls yet');
        await createCallLog(workspace, {started_at: 1});
        await createCallLog(workspace, {direction: 'in', number: '204', started_at: 2});
        await screen.findByRole('button', {name: /Incoming call/});
        await openTab('Keypad');

        await pressButton('Call');

        expect(await screen.findByTestId('keypad.number')).toHaveTextContent('+966 50 000 0001');
    });

    it('asks for a number when there is none to recall', async () => {
        await launchConnected('Keypad');

        await pressButton('Call');

        expect(await screen.findByText('Enter a number first')).toBeOnTheScreen();
    });

    it('clears the error on the first key press', async () => {
        await launchConnected('Keypad');
        await pressButton('Call');
        await screen.findByText('Enter a number first');

        await pressKeys('2');

        await waitUntil(() => expect(screen.queryByText('Enter a number first')).toBeNull());
    });

    it('dials a pasted number in E.164', async () => {
        const {phoneLine} = await launchConnected('Keypad');
        getStringAsync.mockResolvedValue('رقمي ٠٥٠٠٠٠٠٠٠١');

        await pressButton('Paste');
        await screen.findByText('050 000 0001');
        await pressButton('Call');

        expect(phoneLine.dialledNumbers).toEqual([CUSTOMER_NUMBER]);
    });
});
