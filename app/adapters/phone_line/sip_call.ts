import {C} from 'jssip';
import type {EndEvent, IncomingEvent, OutgoingEvent, RTCSession} from 'jssip/lib/RTCSession';

import type {CallEndReason, LineListener} from '@services/phone_line';

import type {CallAudio} from './call_audio';

export type SipCall = {session: RTCSession; hangUp: () => void};

// JsSIP sends its offer only when ICE gathering completes, which one unusable interface can delay by 40 s.
const ICE_GATHERING_TIMEOUT_MS = 1000;

const END_REASONS_BY_CAUSE: Record<string, CallEndReason> = {
    [C.causes.BUSY]: 'busy',
    [C.causes.REJECTED]: 'rejected',
    [C.causes.UNAVAILABLE]: 'unanswered',
    [C.causes.NO_ANSWER]: 'unanswered',
    [C.causes.EXPIRES]: 'unanswered',
    [C.causes.NOT_FOUND]: 'unknown_number',
    [C.causes.ADDRESS_INCOMPLETE]: 'unknown_number',
    [C.causes.USER_DENIED_MEDIA_ACCESS]: 'microphone_denied',
    [C.causes.CONNECTION_ERROR]: 'connection_lost',
    [C.causes.REQUEST_TIMEOUT]: 'connection_lost',
    [C.causes.RTP_TIMEOUT]: 'connection_lost',
    [C.causes.BYE]: 'remote_hangup',
    [C.causes.CANCELED]: 'remote_hangup',
};

function getEndReason(originator: string, cause: string): CallEndReason {
    // JsSIP reports these causes for a call that it ends itself after a transport error.
    const hangupCauses: string[] = [C.causes.BYE, C.causes.CANCELED, C.causes.REJECTED];
    if (originator === 'local' && hangupCauses.includes(cause)) {
        return 'connection_lost';
    }
    return END_REASONS_BY_CAUSE[cause] ?? 'failed';
}

export function getCallerNumber(session: RTCSession): string {
    const user = session.remote_identity.uri.user ?? '';
    return /^\+?[\d*#]+$/.test(user) ? user : '';
}

/** Translates the events of `session` into line events and audio changes. */
export function createSipCall(session: RTCSession, audio: CallAudio, emitEvent: LineListener): SipCall {
    let isEndedByUser = false;
    let gatheringTimer: ReturnType<typeof setTimeout> | undefined;

    function handleEnd({originator, cause}: EndEvent) {
        clearTimeout(gatheringTimer);
        audio.setRingtoneEnabled(false);
        audio.setRingbackEnabled(false);
        audio.stopSession();
        emitEvent({type: 'call_ended', reason: isEndedByUser ? 'local_hangup' : getEndReason(originator, cause)});
    }

    session.on('icecandidate', ({ready}) => {
        gatheringTimer ??= setTimeout(ready, ICE_GATHERING_TIMEOUT_MS);
    });
    session.on('connecting', () => audio.startSession());
    session.on('progress', (event: IncomingEvent | OutgoingEvent) => {
        // `response` is null for the provisional response that this side sends.
        if ('response' in event && event.response) {
            // A body means early media: the PBX plays its own tone or announcement.
            audio.setRingbackEnabled(!event.response.body);
            emitEvent({type: 'call_ringing'});
        }
    });
    session.on('accepted', () => {
        audio.setRingbackEnabled(false);
        emitEvent({type: 'call_answered'});
    });
    session.on('ended', handleEnd);
    session.on('failed', handleEnd);

    return {
        session,
        hangUp() {
            isEndedByUser = true;
            session.terminate();
        },
    };
}
