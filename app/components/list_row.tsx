import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {GUTTER} from '@theme/dimensions';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Divider} from './divider';
import {Text} from './text';
import {Touchable} from './touchable';

type Props = {
    /** 40 points wide. */
    leading: ReactNode;
    /** A string is shown on one line in its own direction; any other node is rendered as it is. */
    title: ReactNode;
    subtitle?: ReactNode;
    time?: string;
    trailing?: ReactNode;
    accessibilityLabel?: string;
    onPress: () => void;
};

/** Starts a divider under a row's text. */
export const LIST_ROW_DIVIDER_INSET = 68;

const styles = StyleSheet.create({
    row: {
        minHeight: 64,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
    },
    texts: {flex: 1},
    trailing: {alignItems: 'flex-end', gap: 4},
});

export function ListRowDivider() {
    return <Divider inset={LIST_ROW_DIVIDER_INSET} />;
}

/** A two-line row: a member, a customer, a call, a search result. */
export function ListRow({leading, title, subtitle, time, trailing, accessibilityLabel, onPress}: Props) {
    return (
        <Touchable feedback='highlight' aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
            {leading}
            <View style={styles.texts}>
                {typeof title === 'string' ? (
                    <Text weight='medium' color='title' direction='content' numberOfLines={1}>
                        {title}
                    </Text>
                ) : (
                    title
                )}
                {typeof subtitle === 'string' ? (
                    <Text size={14} color='secondaryText' direction='content' numberOfLines={1}>
                        {subtitle}
                    </Text>
                ) : (
                    subtitle
                )}
            </View>
            <View style={styles.trailing}>
                {time ? (
                    <Text size={12} color='secondaryText' maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                        {time}
                    </Text>
                ) : null}
                {trailing}
            </View>
        </Touchable>
    );
}
