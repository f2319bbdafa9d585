import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';

type Props = {fraction: number; size: number; color: ColorName};

const STROKE_WIDTH = 2.5;

const styles = StyleSheet.create({ring: {position: 'absolute', transform: [{rotate: '-90deg'}]}});

/** Lies over its siblings, in a parent that centres its children. */
export function ProgressRing({fraction, size, color}: Props) {
    const {colors} = useTheme();
    const radius = (size - STROKE_WIDTH) / 2;
    const circumference = 2 * Math.PI * radius;
    const circle = {cx: size / 2, cy: size / 2, r: radius, fill: 'none', stroke: colors[color]};
    return (
        <View style={styles.ring}>
            <Svg width={size} height={size}>
                <Circle {...circle} strokeWidth={STROKE_WIDTH} strokeOpacity={0.25} />
                <Circle
                    {...circle}
                    strokeWidth={STROKE_WIDTH}
                    strokeLinecap='round'
                    strokeDasharray={[fraction * circumference, circumference]}
                />
            </Svg>
        </View>
    );
}
