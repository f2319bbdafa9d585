import {isSameDay} from 'date-fns/isSameDay';

import type {CallLog} from '@domain/call_log';

type HistoryRow = {type: 'day'; key: string; time: number} | {type: 'call'; key: string; callLog: CallLog};

/** Inserts a heading before the first call of each day. `callLogs` is sorted by time. */
export function buildHistoryRows(callLogs: CallLog[]): HistoryRow[] {
    return callLogs.flatMap((callLog, index): HistoryRow[] => {
        const previousLog = callLogs[index - 1];
        const callRow = {type: 'call', key: callLog.id, callLog} as const;
        return previousLog && isSameDay(previousLog.started_at, callLog.started_at)
            ? [callRow]
            : [{type: 'day', key: new Date(callLog.started_at).toDateString(), time: callLog.started_at}, callRow];
    });
}
