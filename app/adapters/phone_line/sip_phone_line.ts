import type {AnswerOptions} from 'jssip/lib/RTCSession';
import type {RTCSessionEvent} from 'jssip/lib/UA';

import type {LineCredentials} from '@domain/call_log';
import type {LineEvent, LineListener, LineState, PhoneLine} from '@services/phone_line';

import type {CallAudio} from './call_audio';
import {createSipCall, getCallerNumber, type SipCall} from './sip_call';
import {createSipRegistration} from './sip_registration';

const BUSY_HERE_STATUS = 486;

// No STUN or TURN server: the PBX anchors the media, and the app contacts no other host.
const MEDIA_OPTIONS: AnswerOptions = {mediaConstraints: {audio: true, video: false}, pcConfig: {iceServers: []}};

function isIncoming(direction: string): boolean {
    return direction === 'incoming';
}

export function createSipPhoneLine(getCredentials: () => Promise<LineCredentials>, audio: CallAudio): PhoneLine {
    const listeners = new Set<LineListener>();
    let call: SipCall | null = null;

    function emitEvent(event: LineEvent) {
        if (event.type === 'call_ended') {
            call = null;
        }
        listeners.forEach((listener) => listener(event));
    }

    function handleNewSession({session}: RTCSessionEvent) {
        if (call) {
            session.terminate({status_code: BUSY_HERE_STATUS});
            emitEvent({type: 'second_call_rejected', number: getCallerNumber(session)});
            return;
        }
        call = createSipCall(session, audio, emitEvent);
        if (isIncoming(session.direction)) {
            audio.setRingtoneEnabled(true);
            emitEvent({type: 'call_incoming', number: getCallerNumber(session)});
        }
    }

    function handleStateChange(state: LineState) {
        if (state !== 'connected') {
            call?.session.terminate();
        }
        emitEvent({type: 'state_changed', state});
    }

    const registration = createSipRegistration({
        getCredentials,
        onUserAgentCreated: (userAgent) => userAgent.on('newRTCSession', handleNewSession),
        onStateChange: handleStateChange,
    });

    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        connect: () => registration.start(),
        disconnect() {
            call?.hangUp();
            registration.stop();
        },
        placeCall(number) {
            if (call) {
                throw new Error('placeCall requires an idle line, but a call is in progress');
            }
            const userAgent = registration.getRegisteredUserAgent();
            if (userAgent) {
                userAgent.call(number, MEDIA_OPTIONS);
            } else {
                emitEvent({type: 'call_ended', reason: 'connection_lost'});
            }
        },
        answerCall() {
            audio.setRingtoneEnabled(false);
            call?.session.answer(MEDIA_OPTIONS);
        },
        endCall: () => call?.hangUp(),
        setMuted: (isMuted) => (isMuted ? call?.session.mute({audio: true}) : call?.session.unmute({audio: true})),
        setSpeakerEnabled: audio.setSpeakerEnabled,
        // SIP INFO, JsSIP's default, because react-native-webrtc has no RTCDTMFSender.
        sendTone: (tone) => call?.session.sendDTMF(tone),
    };
}
