import {StyleSheet, View} from 'react-native';

import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';

import {Icon, type IconName} from './icon';

/** With no `icon` the mark is a hollow ring. */
type Props = {icon: IconName | null; color: ColorName; size: number; background: ColorName};

const RING_WIDTH = 2;

const styles = StyleSheet.create({
    ring: {position: 'absolute', end: -3, bottom: -3, padding: RING_WIDTH},
    disc: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export function AvatarMark({icon, color, size, background}: Props) {
    const {colors} = useTheme();
    const borderRadius = size / 2;
    const paint = icon ? {backgroundColor: colors[color]} : {borderWidth: 1.5, borderColor: colors[color]};
    return (
        <View style={[styles.ring, {width: size, height: size, borderRadius, backgroundColor: colors[background]}]}>
            <View style={[styles.disc, paint, {borderRadius}]}>
                {icon ? <Icon name={icon} size={size - 8} color='onPrimary' /> : null}
            </View>
        </View>
    );
}
