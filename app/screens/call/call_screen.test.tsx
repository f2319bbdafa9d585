import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Linking} from 'react-native';

import {pressBackKey, setPlatformToAndroid} from '@test/app/back_key';
import {CUSTOMER_NUMBER, dialNumber, launchConnected, pressKeys, waitForCallLogs} from '@test/app/phone_actions';
import {openTab, pressButton, pressByRole} from '@test/app/user_actions';
import {waitUntil} from '@test/wait_until';

const TIMER_PATTERN = /^0:\d\d$/;

async function startOutgoingCall() {
    const context = await launchConnected('Keypad');
    await dialNumber('204');
    await screen.findByText('Calling…');
    return context;
}

async function startConnectedCall() {
    const context = await startOutgoingCall();
    context.phoneLine.answerCall();
    await screen.findByText(TIMER_PATTERN);
    return context;
}

async function startIncomingCall() {
    const context = await launchConnected('Calls');
    context.phoneLine.receiveCall('0500000001');
    await screen.findByText('Incoming call');
    return context;
}

describe('an outgoing call', () => {
    it('shows that the other phone rings', async () => {
        const {phoneLine} = await startOutgoingCall();

        phoneLine.startRinging();

        expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
    });

    it('logs the call and closes after Hang up', async () => {
        const {workspace} = await startConnectedCall();

        await pressButton('Hang up');

        expect(await waitForCallLogs(workspace)).toMatchObject([
            {direction: 'out', number: '204', outcome: 'answered'},
        ]);
        await waitUntil(() => expect(screen.queryByTestId('call.screen')).toBeNull());
    });

    it('offers to call a busy number again', async () => {
        const {phoneLine} = await startOutgoingCall();
        phoneLine.endCall('busy');
        await screen.findByText('The number is busy');

        await pressButton('Call again');

        expect(phoneLine.dialledNumbers).toEqual(['204', '204']);
    });

    it('explains a denied microphone and opens the system settings', async () => {
        const {phoneLine} = await launchConnected('Keypad');
        phoneLine.denyMicrophone();
        Linking.openSettings.mockResolvedValue(undefined);
        await dialNumber('204');
        await screen.findByText(/^Allow the microphone for Jawab/);

        await pressButton('Open settings');

        expect(Linking.openSettings).toHaveBeenCalled();
    });
});

describe('a connected call', () => {
    it.each([
        ['Mute', 'isMuted'],
        ['Speaker', 'isSpeakerEnabled'],
    ])('switches %s on', async (name, statusField) => {
        const {phoneLine} = await startConnectedCall();

        await pressByRole('switch', name);

        expect(await screen.findByRole('switch', {name, checked: true})).toBeOnTheScreen();
        expect(phoneLine.status[statusField]).toBe(true);
    });

    it('sends tones', async () => {
        const {phoneLine} = await startConnectedCall();

        await pressButton('Keypad');
        await pressKeys('1#');

        expect(phoneLine.sentTones).toEqual(['1', '#']);
    });

    it('continues in a bar while another tab is open', async () => {
        const {phoneLine} = await startConnectedCall();

        await pressButton('Minimise call');
        await openTab('Calls');

        expect(await screen.findByRole('button', {name: 'Return to call, Huda Zayed'})).toBeOnTheScreen();
        expect(phoneLine.status.hasCall).toBe(true);
    });

    it('refuses to place a second call', async () => {
        const {phoneLine} = await startConnectedCall();
        await pressButton('Minimise call');

        await dialNumber('205');

        expect(await screen.findByText('End this call before starting another')).toBeOnTheScreen();
        expect(phoneLine.dialledNumbers).toEqual(['204']);
    });

    it('logs a second caller as missed', async () => {
        const {workspace, phoneLine} = await startConnectedCall();

        phoneLine.receiveCall(CUSTOMER_NUMBER);

        expect(await waitForCallLogs(workspace)).toMatchObject([{number: CUSTOMER_NUMBER, outcome: 'missed'}]);
        expect(screen.getByText(TIMER_PATTERN)).toBeOnTheScreen();
    });
});

describe("Android's back key", () => {
    beforeEach(setPlatformToAndroid);

    it('minimizes a call', async () => {
        await startConnectedCall();

        pressBackKey();

        expect(await screen.findByRole('button', {name: /^Return to call/})).toBeOnTheScreen();
    });

    it("closes a call's keypad first", async () => {
        await startConnectedCall();
        await pressButton('Keypad');
        await screen.findByRole('button', {name: 'Hide keypad'});

        pressBackKey();

        expect(await screen.findByRole('switch', {name: 'Mute'})).toBeOnTheScreen();
    });
});

describe('an incoming call', () => {
    it('names the customer', async () => {
        await startIncomingCall();

        expect(await screen.findByRole('heading', {name: 'Noura Al-Salem'})).toBeOnTheScreen();
    });

    it('is announced by the screen reader', async () => {
        AccessibilityInfo.announceForAccessibility.mockClear();

        await startIncomingCall();

        await waitUntil(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Incoming call'));
    });

    it('connects on Answer', async () => {
        await startIncomingCall();

        await pressButton('Answer');

        expect(await screen.findByText(TIMER_PATTERN)).toBeOnTheScreen();
    });

    it('is logged as declined on Decline', async () => {
        const {workspace} = await startIncomingCall();

        await pressButton('Decline');

        expect(await waitForCallLogs(workspace)).toMatchObject([
            {direction: 'in', number: CUSTOMER_NUMBER, outcome: 'declined'},
        ]);
    });
});
