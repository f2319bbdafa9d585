import {View} from 'react-native';

/** `color` is a colour value, such as a label's. */
export function ColorDot({color, size = 8}: {color: string; size?: number}) {
    return <View style={{width: size, height: size, borderRadius: size / 2, backgroundColor: color}} />;
}
