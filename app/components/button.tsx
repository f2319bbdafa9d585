import {ActivityIndicator, StyleSheet} from 'react-native';

import {MIN_TOUCH_TARGET, RADII} from '@theme/dimensions';
import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Icon, type IconName} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

type Props = {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    isDisabled?: boolean;
    isBusy?: boolean;
    /** Limits the label's font scale to that of a header's title. */
    isCompact?: boolean;
};

const VARIANTS = {
    primary: {background: 'primary', foreground: 'onPrimary'},
    secondary: {background: 'primaryTint', foreground: 'link'},
    destructive: {background: 'badge', foreground: 'onPrimary'},
    text: {background: 'transparent', foreground: 'link'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        paddingHorizontal: 20,
        paddingVertical: 6,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        borderRadius: RADII.field,
    },
    textButton: {minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, paddingHorizontal: 0},
    label: {flexShrink: 1},
});

export function Button({label, onPress, variant = 'primary', icon, isDisabled, isBusy, isCompact}: Props) {
    const {colors} = useTheme();
    const {background, foreground} = VARIANTS[variant];
    const isTextButton = variant === 'text';
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={isBusy ? undefined : onPress}
            style={[styles.button, isTextButton && styles.textButton, {backgroundColor: colors[background]}]}
        >
            {isBusy ? <ActivityIndicator color={colors[foreground]} /> : null}
            {icon && !isBusy ? <Icon name={icon} size={20} color={foreground} /> : null}
            <Text
                size={isTextButton ? 15 : 16}
                weight='semibold'
                color={foreground}
                align='center'
                style={styles.label}
                {...(isCompact && {maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT})}
            >
                {label}
            </Text>
        </Touchable>
    );
}
