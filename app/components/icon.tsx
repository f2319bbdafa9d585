import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type Props = {name: IconName; size?: number; color?: ColorName};

/** Icons that point along the reading direction, and so mirror in a right-to-left layout. */
const DIRECTIONAL_ICONS = new Set<IconName>([
    'chevron-left',
    'chevron-right',
    'logout',
    'reply',
    'reply-outline',
    'send',
    'sort-variant',
]);

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});

/** Decorative: the control that holds an icon carries the label. */
export function Icon({name, size = 24, color = 'secondaryText'}: Props) {
    const {colors} = useTheme();
    const {direction} = useLocale();
    const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.has(name);
    return (
        <MaterialCommunityIcons
            aria-hidden
            name={name}
            size={size}
            color={colors[color]}
            style={isMirrored && styles.mirrored}
        />
    );
}
