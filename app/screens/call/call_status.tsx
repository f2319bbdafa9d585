import type {ComponentProps} from 'react';

import {getCallDurationSeconds, getCallOutcome, type Call} from '@actions/phone/call';
import {Text} from '@components/text';
import {joinDetails} from '@i18n/format_details';
import {formatDuration} from '@i18n/format_time';
import type {Locale} from '@i18n/locale';
import {useLocale} from '@i18n/locale_context';
import {useCurrentTime} from '@utils/use_current_time';

type Props = {call: Call} & ComponentProps<typeof Text>;

// Shorter than a second, so that timer drift never skips a displayed second.
const TICK_INTERVAL_MS = 500;

function formatCallStatus(call: Call, now: number, locale: Locale): string {
    const {translate} = locale;
    const duration = formatDuration(getCallDurationSeconds(call, now));
    if (call.end) {
        const {reason} = call.end;
        const isMissed = getCallOutcome(call) === 'missed' && reason !== 'microphone_denied';
        const reasonText = translate(isMissed ? 'calls.missedCall' : `calls.ended_${reason}`);
        return joinDetails([reasonText, call.answeredAt === null ? null : duration], locale);
    }
    return call.phase === 'connected' ? duration : translate(`calls.phase_${call.phase}`);
}

/** The phase, the running timer, or the reason that the call ended. */
export function CallStatus({call, ...textProps}: Props) {
    const status = formatCallStatus(call, useCurrentTime(TICK_INTERVAL_MS), useLocale());
    return (
        <Text
            testID='call.status'
            aria-live={call.phase === 'connected' && !call.end ? 'off' : 'polite'}
            {...textProps}
        >
            {status}
        </Text>
    );
}
