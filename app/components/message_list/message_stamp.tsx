import {PixelRatio, View, type StyleProp, type ViewStyle} from 'react-native';

import {formatClockTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Icon, type IconName} from '../icon';
import {Text} from '../text';
import {getMessageStatus, type MessageStatus, type ThreadMessage} from './thread_message';

type Props = {message: ThreadMessage; isOverMedia?: boolean; style?: StyleProp<ViewStyle>};

const STATUS_ICONS: Partial<Record<MessageStatus, IconName>> = {
    queued: 'clock-outline',
    sent: 'check',
    delivered: 'check-all',
    read: 'check-all',
};

const WIDTHS = {time: 38, timeAndTicks: 56, queued: 66};

const useStyles = createStylesHook(({colors}) => ({
    stamp: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 3, pointerEvents: 'none'},
    overMedia: {paddingHorizontal: 6, paddingVertical: 1, borderRadius: 9, backgroundColor: colors.overlay},
}));

/** The width to keep free for the stamp. It is the same from Sending to Read, so that the text does not reflow. */
export function getStampWidth(message: ThreadMessage): number {
    const fontScale = Math.min(Math.max(PixelRatio.getFontScale(), 1), COMPACT_FONT_SCALE_LIMIT);
    if (message.isQueued) {
        return WIDTHS.queued * fontScale;
    }
    return (message.sender_type === 'agent' ? WIDTHS.timeAndTicks : WIDTHS.time) * fontScale;
}

/** The time and the delivery ticks, or the word for a message that is still on its way. */
export function MessageStamp({message, isOverMedia, style}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const status = getMessageStatus(message);
    const icon = status && STATUS_ICONS[status];
    const isPending = status === 'queued' || status === 'sending';
    const color = isOverMedia ? 'onPrimary' : 'secondaryText';
    const readColor = isOverMedia ? 'overlayLink' : 'link';
    return (
        <View style={[styles.stamp, isOverMedia && styles.overMedia, style]}>
            <Text size={11} color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                {isPending ? translate(`thread.${status}`) : formatClockTime(message.created_at)}
            </Text>
            {icon ? (
                <Icon name={icon} size={status === 'queued' ? 13 : 15} color={status === 'read' ? readColor : color} />
            ) : null}
        </View>
    );
}
