import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '@theme/theme_context';

import {Divider} from './divider';

type Props = {
    header: ReactNode;
    children: ReactNode;
    background?: 'surface' | 'backdrop';
    headerBackground?: 'surface' | 'backdrop';
    /** By default there is a divider where the header and the body differ in colour. */
    hasDivider?: boolean;
};

const styles = StyleSheet.create({fill: {flex: 1}});

/** A header below the status bar, and a body that fills the rest. */
export function Screen({header, children, background = 'surface', headerBackground = 'backdrop', hasDivider}: Props) {
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.fill, {backgroundColor: colors[background]}]}>
            <View style={{paddingTop: insets.top, backgroundColor: colors[headerBackground]}}>{header}</View>
            {(hasDivider ?? background !== headerBackground) ? <Divider /> : null}
            <View style={styles.fill}>{children}</View>
        </View>
    );
}
