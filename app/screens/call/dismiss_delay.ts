import {getCallOutcome, type Call} from '@actions/phone/call';

const OWN_HANGUP_DELAY_MS = 1000;
const READING_DELAY_MS = 3000;

/** How long an ended call stays on screen. Null while it is in progress, or when it offers a next step. */
export function getDismissDelayMs(call: Call): number | null {
    if (call.end === null || call.end.reason === 'microphone_denied') {
        return null;
    }
    if (call.end.reason === 'local_hangup') {
        return OWN_HANGUP_DELAY_MS;
    }
    const hasNoNextStep = call.isMinimized || call.end.reason === 'remote_hangup' || getCallOutcome(call) === 'missed';
    return hasNoNextStep ? READING_DELAY_MS : null;
}
