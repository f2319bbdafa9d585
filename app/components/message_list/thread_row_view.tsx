import {memo} from 'react';
import {View} from 'react-native';

import {formatDayAndTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {createStylesHook} from '@theme/theme_context';
import {useCurrentTime} from '@utils/use_current_time';

import {Text} from '../text';
import {describeEvent} from './describe_event';
import {useMessageContext} from './message_context';
import {MessageRowView} from './message_row_view';
import type {ThreadRow} from './thread_rows';

type Props = {row: ThreadRow; isHighlighted: boolean};

const useStyles = createStylesHook(({colors}) => ({
    caption: {paddingHorizontal: 32, paddingTop: 8},
    separator: {paddingTop: 14},
    unread: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, paddingTop: 9},
    unreadRule: {flex: 1, height: 1, opacity: 0.6, backgroundColor: colors.unreadLine},
}));

function TimeSeparator({time}: {time: number}) {
    const styles = useStyles();
    const locale = useLocale();
    const now = useCurrentTime();
    return (
        <Text size={12} weight='medium' color='secondaryText' align='center' style={[styles.caption, styles.separator]}>
            {formatDayAndTime(time, now, locale)}
        </Text>
    );
}

export const ThreadRowView = memo(function ThreadRowView({row, isHighlighted}: Props) {
    const styles = useStyles();
    const locale = useLocale();
    const {directory} = useMessageContext();
    switch (row.type) {
        case 'message':
            return <MessageRowView row={row} isHighlighted={isHighlighted} />;
        case 'separator':
            return <TimeSeparator time={row.time} />;
        case 'event':
            return (
                <Text size={12} color='secondaryText' align='center' style={styles.caption}>
                    {describeEvent(row.event, row.actorId, directory, locale)}
                </Text>
            );
        case 'unread':
            return (
                <View style={styles.unread}>
                    <View style={styles.unreadRule} />
                    <Text size={12} weight='semibold' color='unreadLine'>
                        {locale.translate('thread.newMessages', {count: row.count})}
                    </Text>
                    <View style={styles.unreadRule} />
                </View>
            );
    }
});
