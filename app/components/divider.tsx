import {StyleSheet, View} from 'react-native';

import {useTheme} from '@theme/theme_context';

export function Divider({inset = 0}: {inset?: number}) {
    const {colors} = useTheme();
    return <View style={{height: StyleSheet.hairlineWidth, marginStart: inset, backgroundColor: colors.divider}} />;
}
