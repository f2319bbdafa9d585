import {View} from 'react-native';

import type {Label} from '@domain/workspace';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {ColorDot} from './color_dot';
import {Text} from './text';

const useStyles = createStylesHook(({colors}) => ({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: 5,
        paddingHorizontal: 6,
        paddingVertical: 1.5,
        borderRadius: RADII.tag,
        backgroundColor: colors.fill,
    },
    title: {flexShrink: 1},
}));

export function LabelTag({label}: {label: Label}) {
    const styles = useStyles();
    return (
        <View style={styles.tag}>
            <ColorDot color={label.color} />
            <Text
                size={12}
                weight='medium'
                direction='content'
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.title}
            >
                {label.title}
            </Text>
        </View>
    );
}
