import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '@components/icon';
import {Text} from '@components/text';
import {RADII} from '@theme/dimensions';
import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

type Props = {icon?: IconName; text: string; variant?: keyof typeof VARIANTS};

const VARIANTS = {
    normal: {background: 'fill', foreground: 'text'},
    warning: {background: 'noteBackground', foreground: 'noteText'},
    error: {background: 'errorTint', foreground: 'error'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

const styles = StyleSheet.create({
    tag: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 6,
        paddingVertical: 1.5,
        borderRadius: RADII.tag,
    },
    text: {flexShrink: 1},
});

export function RowTag({icon, text, variant = 'normal'}: Props) {
    const {colors} = useTheme();
    const {background, foreground} = VARIANTS[variant];
    return (
        <View style={[styles.tag, {backgroundColor: colors[background]}]}>
            {icon ? <Icon name={icon} size={13} color={foreground} /> : null}
            <Text
                size={12}
                weight='medium'
                color={foreground}
                direction='content'
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.text}
            >
                {text}
            </Text>
        </View>
    );
}
