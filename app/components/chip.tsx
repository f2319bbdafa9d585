import type {ReactNode} from 'react';

import {getHitSlop} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Icon, type IconName} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

type Props = {
    label: string;
    onPress: () => void;
    /** Replaces `label` for a screen reader. */
    accessibilityLabel?: string;
    /** When given, the chip is a checkbox. */
    isSelected?: boolean;
    isSmall?: boolean;
    icon?: IconName;
    leading?: ReactNode;
    trailingIcon?: IconName;
};

const HEIGHT = 36;
const SMALL_HEIGHT = 28;

const useStyles = createStylesHook(({colors}) => ({
    chip: {
        maxWidth: 220,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 10,
        borderWidth: 1,
        borderRadius: HEIGHT / 2,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.link, backgroundColor: colors.primaryTint},
    label: {flexShrink: 1},
}));

export function Chip({label, onPress, accessibilityLabel, isSelected, isSmall, icon, leading, trailingIcon}: Props) {
    const styles = useStyles();
    const minHeight = isSmall ? SMALL_HEIGHT : HEIGHT;
    const color = isSelected ? 'link' : 'text';
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            aria-label={accessibilityLabel ?? label}
            hitSlop={{top: getHitSlop(minHeight), bottom: getHitSlop(minHeight)}}
            onPress={onPress}
            style={[styles.chip, isSelected && styles.selected, {minHeight}]}
        >
            {icon ? <Icon name={icon} size={16} color={color} /> : leading}
            <Text
                size={isSmall ? 13 : 14}
                weight='medium'
                color={color}
                direction='content'
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.label}
            >
                {label}
            </Text>
            {trailingIcon ? <Icon name={trailingIcon} size={14} color={color} /> : null}
        </Touchable>
    );
}
