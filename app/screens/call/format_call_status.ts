import {getCallDurationSeconds, getCallOutcome, type Call} from '@actions/phone/call';
import {joinDetails} from '@i18n/format_details';
import {formatDuration} from '@i18n/format_time';
import type {Locale} from '@i18n/locale';

export function formatCallStatus(call: Call, now: number, locale: Locale): string {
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
