import {screen} from '@testing-library/react-native';

import {CUSTOMER_NUMBER, launchConnected, waitForCallLogs} from '@test/app/phone_actions';
import {pressButton} from '@test/app/user_actions';
import {createCallLog} from '@test/factories/call_log';
import {waitUntil} from '@test/wait_until';

async function openEmptyHistory(role) {
    const context = await launchConnected('Calls', role);
    await screen.findByText('No calls yet');
    return context;
}

function waitForStoredLog({services}, outcome) {
    return waitUntil(() =>
        expect([...services.keyValueStore.values]).toContainEqual([
            expect.stringContaining('/call_logs/'),
            expect.stringContaining(`"outcome":"${outcome}"`),
        ]),
    );
}

async function missCallOffline() {
    const context = await openEmptyHistory();
    context.device.setAirplaneMode(true);
    context.phoneLine.receiveCall(CUSTOMER_NUMBER);
    context.phoneLine.endCall('remote_hangup');
    await waitForStoredLog(context.device, 'missed');
    return context;
}

describe('the call history', () => {
    it('shows the name, direction, number, duration and time of a call', async () => {
        const {workspace} = await openEmptyHistory();

        await createCallLog(workspace, {started_at: new Date(2024, 4, 2, 9, 2).getTime()});

        const name = 'Noura Al-Salem, Outgoing call, +966 50 000 0001 · 3:12, 09:02';
        expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
    });

    it('names a customer when the history has more numbers than one query allows', async () => {
        const {workspace} = await openEmptyHistory();
        const otherNumbers = Array.from({length: 35}, (_, index) => `+9665000001${10 + index}`);
        await Promise.all(otherNumbers.map((number) => createCallLog(workspace, {number, started_at: 1})));

        await createCallLog(workspace);

        expect(await screen.findByText('Noura Al-Salem')).toBeOnTheScreen();
    });

    it('shows restricted staff the names of colleagues but not of customers', async () => {
        const {workspace} = await openEmptyHistory('restricted');

        await createCallLog(workspace, {agent_id: workspace.restricted.id});
        await createCallLog(workspace, {agent_id: workspace.restricted.id, number: '204'});

        expect(await screen.findByText('Huda Zayed')).toBeOnTheScreen();
        expect(screen.getByText('+966 50 000 0001')).toBeOnTheScreen();
    });

    it('redials on a tap', async () => {
        const {workspace, phoneLine} = await openEmptyHistory();
        await createCallLog(workspace);

        await pressButton(/Outgoing call/);

        expect(phoneLine.dialledNumbers).toEqual([CUSTOMER_NUMBER]);
    });

    it('does not redial a hidden number', async () => {
        const {workspace} = await openEmptyHistory();
        await createCallLog(workspace, {direction: 'in', number: ''});

        await pressButton(/^Hidden number/);

        expect(await screen.findByText("A hidden number can't be called back")).toBeOnTheScreen();
    });
});

describe('a call log', () => {
    it('is listed while offline', async () => {
        await missCallOffline();

        expect(await screen.findByRole('button', {name: /Incoming call, Missed/})).toBeOnTheScreen();
    });

    it('reaches the server once when the network returns', async () => {
        const {workspace, device} = await missCallOffline();

        device.setAirplaneMode(false);

        expect(await waitForCallLogs(workspace)).toMatchObject([{number: CUSTOMER_NUMBER, outcome: 'missed'}]);
    });

    it('reaches the server once when the app is killed during the call', async () => {
        const {workspace, device, phoneLine} = await openEmptyHistory();
        device.setAirplaneMode(true);
        phoneLine.receiveCall(CUSTOMER_NUMBER);
        phoneLine.answerCall();
        await waitForStoredLog(device, 'answered');

        // A killed app runs no clean-up, so what the unmount stores is discarded.
        const {keyValueStore} = device.services;
        const valuesAtKill = new Map(keyValueStore.values);
        await device.killApp();
        keyValueStore.values = valuesAtKill;
        device.setAirplaneMode(false);
        device.launchApp();

        expect(await waitForCallLogs(workspace)).toMatchObject([{number: CUSTOMER_NUMBER, outcome: 'answered'}]);
    });
});
