import {limit, orderBy, query, where} from 'firebase/firestore';
import {useMemo, useState} from 'react';
import {useStore} from 'zustand';

import type {CallLog} from '@domain/call_log';
import {useCallLogQueue} from '@outbox/call_log_queue';
import {getCollection} from '@session/references';
import {useSession} from '@session/session_context';

import {listenToQuery} from './live/live_source';
import {useLiveData} from './live/use_live_data';

const PAGE_SIZE = 50;
const MAX_CALL_LOGS = 500;

function mergeCallLogs(serverLogs: CallLog[], pendingLogs: CallLog[]): CallLog[] {
    const logsById = new Map([...pendingLogs, ...serverLogs].map((callLog) => [callLog.id, callLog]));
    return [...logsById.values()].sort((first, second) => second.started_at - first.started_at);
}

/** The agent's calls, newest first, including those that the server has not received yet. */
export function useCallLogs() {
    const session = useSession();
    const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
    const {pendingLogs} = useStore(useCallLogQueue().store);
    const {data, status, isOffline} = useLiveData<CallLog[]>({
        key: ['call_logs'],
        limit: rowLimit,
        listen: (observer) =>
            listenToQuery(
                query(
                    getCollection(session, 'callLogs'),
                    where('agent_id', '==', session.agentId),
                    orderBy('started_at', 'desc'),
                    limit(rowLimit),
                ),
                observer,
            ),
        selectStoredData: (callLogs) => callLogs.slice(0, PAGE_SIZE),
    });

    const callLogs = useMemo(() => mergeCallLogs(data ?? [], pendingLogs), [data, pendingLogs]);

    function loadNextPage() {
        if (data?.length === rowLimit) {
            setRowLimit(Math.min(rowLimit + PAGE_SIZE, MAX_CALL_LOGS));
        }
    }

    return {callLogs, hasLoaded: data !== undefined, isDenied: status === 'denied', isOffline, loadNextPage};
}
