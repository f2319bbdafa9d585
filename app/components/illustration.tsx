import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useLocale} from '@i18n/locale_context';
import {useTheme} from '@theme/theme_context';

import {Icon, type IconName} from './icon';

/** `icon` is the subject, drawn on the front card. */
type Props = {icon: IconName; isError?: boolean};

const WIDTH = 140;
const HEIGHT = 116;
const FRONT_CARD = {x: 52, y: 54, width: 76, height: 44};

const styles = StyleSheet.create({
    mirrored: {transform: [{scaleX: -1}]},
    iconBox: {
        position: 'absolute',
        top: FRONT_CARD.y,
        start: FRONT_CARD.x,
        width: FRONT_CARD.width,
        height: FRONT_CARD.height,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

export function Illustration({icon, isError}: Props) {
    const {colors} = useTheme();
    const isRightToLeft = useLocale().direction === 'rtl';
    return (
        <View aria-hidden>
            <View style={isRightToLeft && styles.mirrored}>
                <Svg width={WIDTH} height={HEIGHT}>
                    <Circle cx={70} cy={58} r={56} fill={isError ? colors.errorTint : colors.primaryTint} />
                    <Rect
                        x={12}
                        y={22}
                        width={76}
                        height={40}
                        rx={11}
                        fill={colors.surface}
                        stroke={colors.outline}
                        strokeOpacity={0.5}
                        strokeWidth={2}
                    />
                    <Path
                        d='M26 37h48M26 48h30'
                        stroke={colors.outline}
                        strokeOpacity={0.5}
                        strokeWidth={4}
                        strokeLinecap='round'
                    />
                    <Rect {...FRONT_CARD} rx={11} fill={isError ? colors.badge : colors.primary} />
                </Svg>
            </View>
            <View style={styles.iconBox}>
                <Icon name={icon} size={28} color='onPrimary' />
            </View>
        </View>
    );
}
