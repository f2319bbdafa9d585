import {StyleSheet} from 'react-native';

import {getHitSlop} from '@theme/dimensions';
import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';

import {Icon, type IconName} from './icon';
import {Touchable} from './touchable';

type Props = {
    icon: IconName;
    label: string;
    onPress: () => void;
    size?: number;
    iconSize?: number;
    color?: ColorName;
    background?: ColorName;
    isDisabled?: boolean;
};

const styles = StyleSheet.create({button: {alignItems: 'center', justifyContent: 'center'}});

/** A round button that shows only an icon. */
export function IconButton({
    icon,
    label,
    onPress,
    size = 36,
    iconSize = 20,
    color = 'text',
    background = 'fill',
    isDisabled,
}: Props) {
    const {colors} = useTheme();
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            hitSlop={getHitSlop(size)}
            onPress={onPress}
            style={[
                styles.button,
                {width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background]},
            ]}
        >
            <Icon name={icon} size={iconSize} color={color} />
        </Touchable>
    );
}
