import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {StyleSheet, View} from 'react-native';

import {TextField} from '@components/text_field';
import {useLocale} from '@i18n/locale_context';
import type {DateTimePickerProps} from '@services/date_time_picker';
import {GUTTER} from '@theme/dimensions';

const DATE_PATTERN = 'yyyy-MM-dd';
const TIME_PATTERN = 'HH:mm';

const styles = StyleSheet.create({
    fields: {flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingTop: 12},
    field: {flex: 1},
});

/** Two text fields in place of the system's picker. Text that is not a date or a time is ignored. */
export function FakeDateTimePicker({time, onChange}: DateTimePickerProps) {
    const {translate} = useLocale();
    const dateText = format(time, DATE_PATTERN);
    const timeText = format(time, TIME_PATTERN);

    function reportTime(text: string): void {
        const date = parse(text, `${DATE_PATTERN} ${TIME_PATTERN}`, time);
        if (isValid(date)) {
            onChange(date.getTime());
        }
    }

    return (
        <View style={styles.fields}>
            <View style={styles.field}>
                <TextField
                    inputMode='none'
                    label={translate('conversation.date')}
                    defaultValue={dateText}
                    onChangeText={(text) => reportTime(`${text} ${timeText}`)}
                />
            </View>
            <View style={styles.field}>
                <TextField
                    inputMode='none'
                    label={translate('conversation.time')}
                    defaultValue={timeText}
                    onChangeText={(text) => reportTime(`${dateText} ${text}`)}
                />
            </View>
        </View>
    );
}
