import {useEffect} from 'react';

import {useCallLogQueue} from '@outbox/call_log_queue';
import {useSession} from '@session/session_context';

import {buildCallLog, isCallInProgress} from './call';
import {usePhoneState, usePhoneStore} from './phone_store';

/** The most talk time that the log of a call loses when the app is killed. */
const CHECKPOINT_INTERVAL_MS = 10_000;

/** Stores the log of the call in progress at each change of phase, and periodically. */
export function useCallCheckpoints(): void {
    const {agentId} = useSession();
    const store = usePhoneStore();
    const {saveCheckpoint} = useCallLogQueue();
    const activePhase = usePhoneState(({call}) => (isCallInProgress(call) ? call.phase : null));

    useEffect(() => {
        if (activePhase === null) {
            return undefined;
        }
        function saveCall() {
            const {call} = store.getState();
            if (isCallInProgress(call)) {
                saveCheckpoint(buildCallLog(call, agentId, Date.now()));
            }
        }
        saveCall();
        const timer = setInterval(saveCall, CHECKPOINT_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [activePhase, agentId, saveCheckpoint, store]);
}
