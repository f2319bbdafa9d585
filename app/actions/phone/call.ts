import type {CallLog} from '@domain/call_log';
import type {CallEndReason} from '@services/phone_line';

export type Call = {
    id: string;
    direction: CallLog['direction'];
    number: string;
    /** The last phase reached, which an ended call keeps. */
    phase: 'calling' | 'ringing' | 'incoming' | 'answering' | 'connected';
    startedAt: number;
    answeredAt: number | null;
    end: {reason: CallEndReason; time: number} | null;
    isMuted: boolean;
    isSpeakerEnabled: boolean;
    isMinimized: boolean;
};

const MAX_LOGGED_DURATION_SECONDS = 24 * 60 * 60;

const OUTGOING_OUTCOMES: Partial<Record<CallEndReason, CallLog['outcome']>> = {
    local_hangup: 'cancelled',
    busy: 'busy',
    rejected: 'declined',
    unanswered: 'unanswered',
};

export function buildCall(id: string, direction: Call['direction'], number: string, now: number): Call {
    return {
        id,
        direction,
        number,
        phase: direction === 'in' ? 'incoming' : 'calling',
        startedAt: now,
        answeredAt: null,
        end: null,
        isMuted: false,
        isSpeakerEnabled: false,
        isMinimized: false,
    };
}

export function isCallInProgress(call: Call | null): call is Call & {end: null} {
    return call !== null && call.end === null;
}

export function getCallDurationSeconds({answeredAt, end}: Call, now: number): number {
    return answeredAt === null ? 0 : Math.max(0, Math.floor(((end?.time ?? now) - answeredAt) / 1000));
}

/** For a call in progress, returns the outcome that it would have if the app were killed now. */
export function getCallOutcome({answeredAt, direction, end}: Call): CallLog['outcome'] {
    if (answeredAt !== null) {
        return 'answered';
    }
    if (direction === 'in') {
        return end?.reason === 'local_hangup' ? 'declined' : 'missed';
    }
    return (end && OUTGOING_OUTCOMES[end.reason]) ?? 'failed';
}

export function buildCallLog(call: Call, agentId: string, now: number): CallLog {
    return {
        id: call.id,
        agent_id: agentId,
        direction: call.direction,
        number: call.number,
        started_at: call.startedAt,
        duration_s: Math.min(getCallDurationSeconds(call, now), MAX_LOGGED_DURATION_SECONDS),
        outcome: getCallOutcome(call),
    };
}
