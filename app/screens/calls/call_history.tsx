import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';

import {usePlaceCall} from '@actions/use_place_call';
import {NO_SCROLL_ANCHORING} from '@components/scroll_anchoring';
import {SectionTitle} from '@components/section_title';
import type {CallLog} from '@domain/call_log';
import {formatDay} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {useCallParties} from '@queries/call_parties';
import {useCurrentTime} from '@utils/use_current_time';

import {CallLogRow} from './call_log_row';
import {buildHistoryRows} from './history_rows';

type Props = {callLogs: CallLog[]; onEndReached: () => void};

function DayTitle({time}: {time: number}) {
    return <SectionTitle title={formatDay(time, useCurrentTime(), useLocale())} />;
}

export function CallHistory({callLogs, onEndReached}: Props) {
    const placeCall = usePlaceCall();
    const rows = useMemo(() => buildHistoryRows(callLogs), [callLogs]);
    const parties = useCallParties(
        'history',
        callLogs.map(({number}) => number),
    );

    return (
        <FlashList
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            onEndReached={onEndReached}
            renderItem={({item: row}) =>
                row.type === 'day' ? (
                    <DayTitle time={row.time} />
                ) : (
                    <CallLogRow callLog={row.callLog} party={parties.get(row.callLog.number)} onRedial={placeCall} />
                )
            }
        />
    );
}
