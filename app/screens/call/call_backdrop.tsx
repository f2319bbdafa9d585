import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '@theme/theme_context';

/** A tint that fades out down the screen: the brand colour during a call, grey after it. */
export function CallBackdrop({hasEnded}: {hasEnded: boolean}) {
    const {colors} = useTheme();
    const tint = hasEnded ? colors.neutralFill : colors.primary;
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width='100%' height='100%'>
                <Defs>
                    <LinearGradient id='call_tint' x1='0' y1='0' x2='0' y2='1'>
                        <Stop offset='0' stopColor={tint} stopOpacity={0.4} />
                        <Stop offset='0.8' stopColor={tint} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Rect width='100%' height='100%' fill='url(#call_tint)' />
            </Svg>
        </View>
    );
}
