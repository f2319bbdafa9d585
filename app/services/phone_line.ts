import type {LineCredentials} from '@domain/call_log';

export type LineState = 'disconnected' | 'connecting' | 'connected' | 'failed';

export type CallEndReason =
    | 'local_hangup'
    | 'remote_hangup'
    | 'busy'
    | 'rejected'
    | 'unanswered'
    | 'unknown_number'
    | 'microphone_denied'
    | 'connection_lost'
    | 'failed';

/** Every placed or incoming call produces exactly one `call_ended`. */
export type LineEvent =
    | {type: 'state_changed'; state: LineState}
    /** `number` is empty when the caller withholds it. */
    | {type: 'call_incoming'; number: string}
    /** A second caller got the busy signal, because a call was in progress. */
    | {type: 'second_call_rejected'; number: string}
    | {type: 'call_ringing'}
    | {type: 'call_answered'}
    | {type: 'call_ended'; reason: CallEndReason};

export type LineListener = (event: LineEvent) => void;

/** The agent's extension on the company's PBX. It carries one call at a time. */
export type PhoneLine = {
    /** Returns the function that removes `listener`. */
    subscribe: (listener: LineListener) => () => void;
    /** Registers the extension, and again with back-off after a failure. Calling it again retries at once. */
    connect: () => void;
    /** Ends the current call and unregisters the extension. */
    disconnect: () => void;
    placeCall: (number: string) => void;
    answerCall: () => void;
    /** Hangs up, cancels or declines, according to the state of the call. */
    endCall: () => void;
    setMuted: (isMuted: boolean) => void;
    setSpeakerEnabled: (isEnabled: boolean) => void;
    /** Sends one DTMF tone: a digit, `*` or `#`. */
    sendTone: (tone: string) => void;
};

/** The text of the notification that Android shows during a call. */
export type CallNotification = {title: string; body: string};

/** `getCredentials` is called for each registration attempt, so a changed password takes effect without a restart. */
export type LoadPhoneLine = (
    getCredentials: () => Promise<LineCredentials>,
    getCallNotification: () => CallNotification,
) => Promise<PhoneLine>;
