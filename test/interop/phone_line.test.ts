import {createSipPhoneLine} from '@adapters/phone_line/sip_phone_line';
import {DomainError} from '@domain/errors';
import {waitUntil} from '@test/wait_until';

import {createKamailio} from './phone_line/kamailio';
import {installWebRtcStandIn} from './phone_line/webrtc_stand_in';

let kamailio;
let microphone;
let lines = [];
let nextExtension = 200;

function createLine({extension = String(nextExtension++), password} = {}) {
    const events = [];
    const audio = {
        setRingtoneEnabled: jest.fn(),
        setRingbackEnabled: jest.fn(),
        setSpeakerEnabled: jest.fn(),
        startSession: jest.fn(),
        stopSession: jest.fn(),
    };
    const getCredentials = jest.fn(async () => kamailio.buildCredentials(extension, password));
    const line = {...createSipPhoneLine(getCredentials, audio), extension, events, audio, getCredentials};
    line.subscribe((event) => events.push(event));
    lines.push(line);
    return line;
}

const waitForEvent = (line, expected) => waitUntil(() => expect(line.events).toContainEqual(expected));
const getStates = (line) => line.events.filter(({type}) => type === 'state_changed').map(({state}) => state);
const waitForState = (line, expected) => waitUntil(() => expect(getStates(line).at(-1)).toBe(expected));

async function waitForEndReason(line) {
    await waitForEvent(line, expect.objectContaining({type: 'call_ended'}));
    return line.events.find(({type}) => type === 'call_ended').reason;
}

async function connectLine() {
    const line = createLine();
    line.connect();
    await waitForState(line, 'connected');
    return line;
}

async function startRingingCall() {
    const [caller, callee] = await Promise.all([connectLine(), connectLine()]);
    caller.placeCall(callee.extension);
    await waitForEvent(caller, {type: 'call_ringing'});
    return {caller, callee};
}

async function startAnsweredCall() {
    const {caller, callee} = await startRingingCall();
    callee.answerCall();
    await waitForEvent(caller, {type: 'call_answered'});
    return {caller, callee};
}

beforeAll(async () => {
    // SIP transaction timers run for up to 32 s after a call, and would keep Jest from exiting.
    const startTimer = setTimeout;
    globalThis.setTimeout = (...parameters) => startTimer(...parameters).unref();
    kamailio = await createKamailio();
    await kamailio.start();
});

beforeEach(() => {
    microphone = installWebRtcStandIn();
});

afterEach(() => {
    lines.forEach((line) => line.disconnect());
    lines = [];
});

afterAll(() => kamailio.stop());

describe('registration', () => {
    it('connects with the digest of the right password', async () => {
        expect(getStates(await connectLine())).toEqual(['connecting', 'connected']);
    });

    it('fails with a wrong password', async () => {
        const line = createLine({password: 'wrong'});

        line.connect();

        await waitUntil(() => expect(getStates(line)).toEqual(['connecting', 'failed']));
    });

    it('retries when the credentials cannot be fetched', async () => {
        const line = createLine();
        line.getCredentials.mockRejectedValueOnce(new DomainError('network_unavailable', 'request failed'));

        line.connect();

        await waitUntil(() => expect(getStates(line)).toEqual(['connecting', 'failed', 'connecting', 'connected']));
    });

    it('removes the extension from the server on disconnect', async () => {
        const [caller, callee] = await Promise.all([connectLine(), connectLine()]);

        callee.disconnect();
        caller.placeCall(callee.extension);

        expect(await waitForEndReason(caller)).toBe('unknown_number');
    });

    it('receives calls again after the server restarts', async () => {
        const [caller, callee] = await Promise.all([connectLine(), connectLine()]);

        await kamailio.stop();
        await Promise.all([waitForState(caller, 'failed'), waitForState(callee, 'failed')]);
        await kamailio.start();
        await Promise.all([waitForState(caller, 'connected'), waitForState(callee, 'connected')]);
        caller.placeCall(callee.extension);

        await waitUntil(() => expect(callee.events).toContainEqual({type: 'call_incoming', number: caller.extension}));
    });
});

describe('calls', () => {
    it('reports an outgoing call that is answered and hung up', async () => {
        const {caller} = await startAnsweredCall();

        caller.endCall();

        expect(caller.events.slice(2)).toEqual([
            {type: 'call_ringing'},
            {type: 'call_answered'},
            {type: 'call_ended', reason: 'local_hangup'},
        ]);
    });

    it('reports an incoming call that is answered and ended by the caller', async () => {
        const {caller, callee} = await startAnsweredCall();

        caller.endCall();
        await waitForEndReason(callee);

        expect(callee.events.slice(2)).toEqual([
            {type: 'call_incoming', number: caller.extension},
            {type: 'call_answered'},
            {type: 'call_ended', reason: 'remote_hangup'},
        ]);
    });

    it('ends the call for the caller when the callee hangs up', async () => {
        const {caller, callee} = await startAnsweredCall();

        callee.endCall();

        expect(await waitForEndReason(caller)).toBe('remote_hangup');
    });

    it('gives a second caller the busy signal', async () => {
        const {callee} = await startAnsweredCall();
        const secondCaller = await connectLine();

        secondCaller.placeCall(callee.extension);

        expect(await waitForEndReason(secondCaller)).toBe('busy');
        expect(callee.events.at(-1)).toEqual({type: 'second_call_rejected', number: secondCaller.extension});
    });

    it('reports a declined call as unanswered to the caller', async () => {
        const {caller, callee} = await startRingingCall();

        callee.endCall();

        expect(await waitForEndReason(caller)).toBe('unanswered');
    });

    it('stops the ringtone when the caller cancels', async () => {
        const {caller, callee} = await startRingingCall();

        caller.endCall();
        await waitForEndReason(callee);

        expect(callee.audio.setRingtoneEnabled.mock.calls).toEqual([[true], [false]]);
    });

    it('ends the call when the microphone is denied', async () => {
        const caller = await connectLine();
        microphone.getUserMedia.mockRejectedValue(new Error('permission denied'));

        caller.placeCall('199');

        expect(await waitForEndReason(caller)).toBe('microphone_denied');
    });

    it('disables the microphone track when muted', async () => {
        const {caller} = await startAnsweredCall();

        caller.setMuted(true);

        expect(microphone.tracks.map(({enabled}) => enabled)).toEqual([false, true]);
    });

    it.each([
        ['a ringing', startRingingCall],
        ['an answered', startAnsweredCall],
    ])('ends %s call on both sides when the server stops', async (_description, startCall) => {
        const {caller, callee} = await startCall();

        await kamailio.stop();
        await kamailio.start();

        expect(await Promise.all([caller, callee].map(waitForEndReason))).toEqual([
            'connection_lost',
            'connection_lost',
        ]);
    });
});
