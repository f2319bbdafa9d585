import type {IconName} from '@components/icon';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {formatDayAndTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {useWorkspace} from '@session/session_context';
import {useCurrentTime} from '@utils/use_current_time';

import {PageHint} from './page_hint';
import type {PageProps} from './page_props';
import {getDeviceTimeZone, getPresetWakeTime, SNOOZE_PRESETS, type SnoozePreset} from './snooze_presets';
import {useSnooze} from './use_snooze';

type Props = PageProps & {onPickCustomTime: () => void};

const PRESET_ICONS: Record<SnoozePreset, IconName> = {
    inOneHour: 'clock-outline',
    tomorrow: 'weather-sunset-up',
    nextWeek: 'calendar-week-outline',
};

export function SnoozePage({conversation, onClose, onPickCustomTime}: Props) {
    const locale = useLocale();
    const now = useCurrentTime();
    const snoozeUntil = useSnooze({conversation, onClose});
    const calendar = {timeZone: getDeviceTimeZone(), weekStartDay: useWorkspace().week_start_day};
    return (
        <>
            <RowGroup>
                {SNOOZE_PRESETS.map((preset) => {
                    const wakeTime = getPresetWakeTime(preset, now, calendar);
                    return (
                        <OptionRow
                            key={preset}
                            icon={PRESET_ICONS[preset]}
                            label={locale.translate(`conversation.${preset}`)}
                            value={formatDayAndTime(wakeTime, now, locale)}
                            onPress={() => snoozeUntil(wakeTime)}
                        />
                    );
                })}
                <OptionRow
                    hasChevron
                    icon='calendar-edit-outline'
                    label={locale.translate('conversation.customTime')}
                    onPress={onPickCustomTime}
                />
            </RowGroup>
            <PageHint text={locale.translate('conversation.snoozeHint')} />
        </>
    );
}
