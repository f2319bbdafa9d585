import {StyleSheet, View} from 'react-native';

import {useTheme} from '@theme/theme_context';

export function Divider({inset = 0, endInset = 0}: {inset?: number; endInset?: number}) {
    const {colors} = useTheme();
    return (
        <View
            style={{
                height: StyleSheet.hairlineWidth,
                marginStart: inset,
                marginEnd: endInset,
                backgroundColor: colors.divider,
            }}
        />
    );
}
