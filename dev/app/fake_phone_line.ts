import type {LineCredentials} from '@domain/call_log';
import type {CallEndReason, LineEvent, LineListener, LineState, LoadPhoneLine, PhoneLine} from '@services/phone_line';

const STEP_DELAY_MS = 1200;
const INCOMING_NUMBER = '+966500000001';
const INCOMING_CALL_TRIGGER = '9000';
const LINE_FAILURE_TRIGGER = '9009';
const END_REASONS_BY_NUMBER: Record<string, CallEndReason> = {
    '9001': 'busy',
    '9002': 'unanswered',
    '9003': 'failed',
    '9004': 'microphone_denied',
};

type FakePhoneLineOptions = {
    /** When false, the line stays `connecting` and a call stays `calling` until a control moves it on. */
    isAutomatic?: boolean;
};

/** A phone line with no PBX and no audio. docs/phone_line.md lists the numbers that trigger each state. */
export function createFakePhoneLine({isAutomatic = true}: FakePhoneLineOptions = {}) {
    const listeners = new Set<LineListener>();
    const dialledNumbers: string[] = [];
    const sentTones: string[] = [];
    const status = {lineState: 'disconnected', hasCall: false, isMuted: false, isSpeakerEnabled: false, loadCount: 0};
    let isMicrophoneDenied = false;
    let getLineCredentials: (() => Promise<LineCredentials>) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function emitEvent(event: LineEvent) {
        listeners.forEach((listener) => listener(event));
    }

    function scheduleSteps(...[step, ...laterSteps]: (() => void)[]) {
        clearTimeout(timer);
        if (isAutomatic && step) {
            timer = setTimeout(() => {
                scheduleSteps(...laterSteps);
                step();
            }, STEP_DELAY_MS);
        }
    }

    function setLineState(state: LineState) {
        status.lineState = state;
        emitEvent({type: 'state_changed', state});
    }

    function endCall(reason: CallEndReason) {
        clearTimeout(timer);
        if (status.hasCall) {
            Object.assign(status, {hasCall: false, isMuted: false, isSpeakerEnabled: false});
            emitEvent({type: 'call_ended', reason});
        }
    }

    const startRinging = () => emitEvent({type: 'call_ringing'});
    const answerCall = () => emitEvent({type: 'call_answered'});

    function receiveCall(number: string) {
        const type = status.hasCall ? 'second_call_rejected' : 'call_incoming';
        status.hasCall = true;
        emitEvent({type, number});
    }

    function failLine() {
        endCall('connection_lost');
        setLineState('failed');
    }

    function getCallSteps(number: string): (() => void)[] {
        if (number === INCOMING_CALL_TRIGGER) {
            return [
                () => {
                    endCall('remote_hangup');
                    scheduleSteps(() => receiveCall(INCOMING_NUMBER));
                },
            ];
        }
        if (number === LINE_FAILURE_TRIGGER) {
            return [startRinging, answerCall, failLine];
        }
        const endReason = END_REASONS_BY_NUMBER[number];
        return endReason ? [() => endCall(endReason)] : [startRinging, answerCall];
    }

    const phoneLine: PhoneLine = {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        connect() {
            setLineState('connecting');
            scheduleSteps(() => setLineState('connected'));
        },
        disconnect() {
            endCall('local_hangup');
            setLineState('disconnected');
        },
        placeCall(number) {
            dialledNumbers.push(number);
            status.hasCall = true;
            if (isMicrophoneDenied) {
                endCall('microphone_denied');
            } else {
                scheduleSteps(...getCallSteps(number));
            }
        },
        answerCall: () => (isMicrophoneDenied ? endCall('microphone_denied') : answerCall()),
        endCall: () => endCall('local_hangup'),
        setMuted(isMuted) {
            status.isMuted = isMuted;
        },
        setSpeakerEnabled(isEnabled) {
            status.isSpeakerEnabled = isEnabled;
        },
        sendTone(tone) {
            sentTones.push(tone);
        },
    };

    const loadPhoneLine: LoadPhoneLine = (getCredentials) => {
        getLineCredentials = getCredentials;
        status.loadCount += 1;
        return Promise.resolve(phoneLine);
    };

    return {
        loadPhoneLine,
        status,
        dialledNumbers,
        sentTones,
        connectLine: () => setLineState('connected'),
        /** Asks the app for credentials, as the SIP line does before each registration. */
        fetchCredentials: () => getLineCredentials?.(),
        failLine,
        receiveCall,
        startRinging,
        /** The other party answers. */
        answerCall,
        /** Ends the call from the other side, for example with `busy` or `remote_hangup`. */
        endCall,
        setAutomatic(isEnabled: boolean) {
            isAutomatic = isEnabled;
        },
        denyMicrophone() {
            isMicrophoneDenied = true;
        },
    };
}
