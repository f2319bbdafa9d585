import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '@components/icon';
import type {MessageStatus} from '@components/message_list/thread_message';
import {CONTENT_TYPE_ICONS} from '@components/model_icons';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import type {ColorName} from '@theme/themes';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import type {Snippet} from './row_content';

type Props = {snippet: Snippet; isUnread: boolean};

const ICON_SIZE = 16;

const MARKER_ICONS: Record<MessageStatus | 'privateNote', {name: IconName; color?: ColorName}> = {
    queued: {name: 'clock-outline'},
    sending: {name: 'clock-outline'},
    unconfirmed: {name: 'help-circle-outline', color: 'warning'},
    sent: {name: 'check'},
    delivered: {name: 'check-all'},
    read: {name: 'check-all', color: 'link'},
    failed: {name: 'alert-circle-outline', color: 'error'},
    privateNote: {name: 'lock-outline'},
};

const styles = StyleSheet.create({
    snippet: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4},
    text: {flexShrink: 1},
});

function SnippetMarker({marker}: {marker: NonNullable<Snippet['marker']>}) {
    const {translate} = useLocale();
    return marker === 'draft' || marker === 'noteDraft' ? (
        <Text size={14} color='error' maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {translate(`inbox.${marker}`)}
        </Text>
    ) : (
        <Icon {...MARKER_ICONS[marker]} size={ICON_SIZE} />
    );
}

export function RowSnippet({snippet: {marker, contentType, text}, isUnread}: Props) {
    const color = isUnread ? 'text' : 'secondaryText';
    return (
        <View style={styles.snippet}>
            {marker ? <SnippetMarker marker={marker} /> : null}
            {contentType ? <Icon name={CONTENT_TYPE_ICONS[contentType]} size={ICON_SIZE} color={color} /> : null}
            <Text size={14} color={color} direction='content' numberOfLines={1} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}
