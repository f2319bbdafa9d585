import {addHours} from 'date-fns/addHours';
import {startOfHour} from 'date-fns/startOfHour';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@components/button';
import {InlineError} from '@components/inline_error';
import {roundUpToMinute} from '@domain/round_up_to_minute';
import {formatWakeTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {useServices} from '@services/services_context';
import {useWorkspace} from '@session/session_context';
import {GUTTER} from '@theme/dimensions';
import {useCurrentTime} from '@utils/use_current_time';

import type {PageProps} from './page_props';
import {useSnooze} from './use_snooze';

const SUGGESTED_HOURS_AHEAD = 2;

const styles = StyleSheet.create({footer: {gap: 12, paddingHorizontal: GUTTER, paddingTop: 16}});

export function CustomSnoozePage({conversation, onClose}: PageProps) {
    const {DateTimePicker} = useServices();
    const locale = useLocale();
    const now = useCurrentTime();
    const snoozeUntil = useSnooze({conversation, onClose});
    const [wakeTime, setWakeTime] = useState(
        () => conversation.snoozed_until ?? startOfHour(addHours(now, SUGGESTED_HOURS_AHEAD)).getTime(),
    );
    const isInPast = wakeTime <= now;
    return (
        <>
            <DateTimePicker
                time={wakeTime}
                minimumTime={now}
                weekStartDay={useWorkspace().week_start_day}
                onChange={(time) => setWakeTime(roundUpToMinute(time))}
            />
            <View style={styles.footer}>
                {isInPast ? <InlineError message={locale.translate('errors.invalid_snooze_time')} /> : null}
                <Button
                    label={locale.translate('conversation.snoozeUntil', {
                        time: formatWakeTime(wakeTime, now, locale),
                    })}
                    isDisabled={isInPast}
                    onPress={() => snoozeUntil(wakeTime)}
                />
            </View>
        </>
    );
}
