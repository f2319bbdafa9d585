import {StyleSheet, View} from 'react-native';

const styles = StyleSheet.create({dot: {width: 8, height: 8, borderRadius: 4}});

/** `color` is a colour value, such as a label's. */
export function ColorDot({color}: {color: string}) {
    return <View style={[styles.dot, {backgroundColor: color}]} />;
}
