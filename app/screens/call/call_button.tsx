import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '@components/icon';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

type Props = {
    icon: IconName;
    label: string;
    onPress: () => void;
    fill?: ColorName;
    /** Makes it a switch. */
    isOn?: boolean;
    isDisabled?: boolean;
};

export const CALL_BUTTON_WIDTH = 100;
const SIZE = 68;

const styles = StyleSheet.create({
    button: {width: CALL_BUTTON_WIDTH, alignItems: 'center', gap: 6},
    circle: {width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center'},
});

export function CallButton({icon, label, onPress, fill = 'overlayFill', isOn, isDisabled}: Props) {
    const {colors} = useTheme();
    return (
        <Touchable
            role={isOn === undefined ? 'button' : 'switch'}
            aria-label={label}
            aria-checked={isOn}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.button}
        >
            <View style={[styles.circle, {backgroundColor: colors[isOn ? 'inverseSurface' : fill]}]}>
                <Icon name={icon} size={30} color={isOn ? 'inverseText' : 'onPrimary'} />
            </View>
            <Text size={13} weight='medium' align='center' maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                {label}
            </Text>
        </Touchable>
    );
}
