import {doc, setDoc} from 'firebase/firestore';
import {createStore} from 'zustand';

import type {CallLog} from '@domain/call_log';
import type {AccountSession} from '@session/account_session';
import {throwDomainError} from '@session/firebase_errors';
import {getCollection} from '@session/references';
import {createSessionScopedHook} from '@session/session_context';
import {defineFormat} from '@storage/device_storage';
import {createServerDataSchema} from '@storage/server_data_schema';

const STORAGE_PREFIX = 'call_logs/';
const CALL_LOG_FORMAT = defineFormat<CallLog>(createServerDataSchema<CallLog>().required());

/** Keeps each call log on the device until the server has it. Its id is the document id, so a repeat adds nothing. */
function createCallLogQueue(session: AccountSession) {
    const {storage, reportError} = session;
    const store = createStore<{pendingLogs: CallLog[]}>(() => ({pendingLogs: []}));

    function storeLog(callLog: CallLog): Promise<void> {
        return storage.writeValue(STORAGE_PREFIX + callLog.id, CALL_LOG_FORMAT, callLog).catch(reportError);
    }

    async function sendLog(callLog: CallLog): Promise<void> {
        store.setState(({pendingLogs}) => ({pendingLogs: [...pendingLogs, callLog]}));
        await storeLog(callLog);
        // Offline, this stays pending until Firestore reconnects.
        await setDoc(doc(getCollection(session, 'callLogs'), callLog.id), callLog).catch(throwDomainError);
        await storage.removeValues([STORAGE_PREFIX + callLog.id]);
        store.setState(({pendingLogs}) => ({pendingLogs: pendingLogs.filter(({id}) => id !== callLog.id)}));
    }

    const enqueueLog = (callLog: CallLog) => void sendLog(callLog).catch(reportError);

    storage
        .readValues(STORAGE_PREFIX, CALL_LOG_FORMAT, reportError)
        .then((callLogs) => callLogs.forEach(enqueueLog))
        .catch(reportError);

    return {
        store,
        enqueueLog,
        /** Stores the log of a call in progress. It is sent at the next start, unless `enqueueLog` replaces it. */
        saveCheckpoint: (callLog: CallLog) => void storeLog(callLog),
    };
}

export const useCallLogQueue = createSessionScopedHook(createCallLogQueue);
