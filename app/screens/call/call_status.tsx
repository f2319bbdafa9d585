import type {ComponentProps} from 'react';

import type {Call} from '@actions/phone/call';
import {Text} from '@components/text';
import {useAnnouncement} from '@components/use_announcement';
import {useLocale} from '@i18n/locale_context';
import {useCurrentTime} from '@utils/use_current_time';

import {formatCallStatus} from './format_call_status';

type Props = {call: Call} & ComponentProps<typeof Text>;

// Shorter than a second, so that timer drift never skips a displayed second.
const TICK_INTERVAL_MS = 500;

/** The phase, the running timer, or the reason that the call ended. */
export function CallStatus({call, ...textProps}: Props) {
    const status = formatCallStatus(call, useCurrentTime(TICK_INTERVAL_MS), useLocale());
    const isTimerRunning = call.phase === 'connected' && !call.end;
    useAnnouncement(isTimerRunning ? null : status);
    return <Text {...textProps}>{status}</Text>;
}
