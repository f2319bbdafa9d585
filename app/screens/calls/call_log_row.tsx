import {memo} from 'react';

import {IconCircle} from '@components/icon_circle';
import {ListRow, ListRowDivider} from '@components/list_row';
import {Text} from '@components/text';
import type {CallLog} from '@domain/call_log';
import {joinDetails} from '@i18n/format_details';
import {formatClockTime, formatDuration} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import type {CallParty} from '@queries/call_parties';
import {formatCallNumber} from '@screens/shared/phone/format_call_number';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

type Props = {callLog: CallLog; party: CallParty | undefined; onRedial: (number: string) => void};

// The limit keeps a whole phone number on one line of a small phone.
const LINE_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT};

const DIRECTION_ICONS = {in: 'phone-incoming-outline', out: 'phone-outgoing-outline'} as const;

export const CallLogRow = memo(function CallLogRow({callLog, party, onRedial}: Props) {
    const locale = useLocale();
    const {direction, number, outcome} = callLog;
    const isMissed = outcome === 'missed';
    const numberLabel = formatCallNumber(number, party, locale);
    const title = party?.name ?? numberLabel;
    const result =
        outcome === 'answered' ? formatDuration(callLog.duration_s) : locale.translate(`calls.outcome_${outcome}`);
    const details = joinDetails([party && numberLabel, result], locale);
    const time = formatClockTime(callLog.started_at);

    return (
        <>
            <ListRow
                leading={
                    <IconCircle
                        icon={isMissed ? 'phone-missed-outline' : DIRECTION_ICONS[direction]}
                        isError={isMissed}
                    />
                }
                title={
                    <Text weight='medium' color='title' direction='content' {...LINE_PROPS}>
                        {title}
                    </Text>
                }
                subtitle={
                    <Text size={14} color={isMissed ? 'error' : 'secondaryText'} {...LINE_PROPS} numberOfLines={2}>
                        {details}
                    </Text>
                }
                time={time}
                accessibilityLabel={[title, locale.translate(`calls.direction_${direction}`), details, time].join(', ')}
                onPress={() => onRedial(number)}
            />
            <ListRowDivider />
        </>
    );
});
