import NativeDateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Platform, StyleSheet} from 'react-native';

import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {useShowError} from '@components/toast/toast_store';
import {formatClockTime, formatDay} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import type {DateTimePickerProps} from '@services/date_time_picker';
import {useTheme} from '@theme/theme_context';

// Gregorian dates, Latin digits and a 24-hour clock, like the rest of the app.
const IOS_LOCALES = {en: 'en_GB', ar: 'ar@calendar=gregorian;numbers=latn;hours=h23'};

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});

/** A calendar, because the sheet's pan gesture would compete with the wheels of a spinner. */
function IosDateTimePicker({time, minimumTime, onChange}: DateTimePickerProps) {
    const {colors, scheme} = useTheme();
    const {language} = useLocale();
    return (
        <NativeDateTimePicker
            mode='datetime'
            display='inline'
            value={new Date(time)}
            minimumDate={new Date(minimumTime)}
            locale={IOS_LOCALES[language]}
            themeVariant={scheme}
            accentColor={colors.link}
            onValueChange={(_event, date) => onChange(date.getTime())}
            style={styles.calendar}
        />
    );
}

/** Android has no combined picker, so the date and the time each open a system dialog. */
function AndroidDateTimePicker({time, minimumTime, weekStartDay, onChange}: DateTimePickerProps) {
    const locale = useLocale();
    const showError = useShowError();

    const openDialog = (mode: 'date' | 'time') =>
        DateTimePickerAndroid.open({
            mode,
            value: new Date(time),
            minimumDate: new Date(minimumTime),
            firstDayOfWeek: weekStartDay,
            is24Hour: true,
            onValueChange: (_event, date) => onChange(date.getTime()),
            onError: showError,
        });

    return (
        <RowGroup>
            <OptionRow
                hasChevron
                icon='calendar-blank-outline'
                label={locale.translate('conversation.date')}
                value={formatDay(time, minimumTime, locale)}
                onPress={() => openDialog('date')}
            />
            <OptionRow
                hasChevron
                icon='clock-outline'
                label={locale.translate('conversation.time')}
                value={formatClockTime(time)}
                onPress={() => openDialog('time')}
            />
        </RowGroup>
    );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
