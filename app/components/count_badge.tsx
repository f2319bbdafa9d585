import {View, type StyleProp, type ViewStyle} from 'react-native';

import {createStylesHook} from '@theme/theme_context';

import {Text} from './text';

type Props = {count: number; style?: StyleProp<ViewStyle>};

const MAX_SHOWN_COUNT = 99;

const useStyles = createStylesHook(({colors}) => ({
    badge: {
        minWidth: 18,
        height: 18,
        paddingHorizontal: 5,
        borderRadius: 9,
        justifyContent: 'center',
        backgroundColor: colors.badge,
    },
}));

/** Renders nothing for 0. Decorative: the control that holds it states the count in its label. */
export function CountBadge({count, style}: Props) {
    const styles = useStyles();
    if (count <= 0) {
        return null;
    }
    return (
        <View style={[styles.badge, style]}>
            <Text size={11} weight='semibold' color='onPrimary' align='center' direction='ltr' allowFontScaling={false}>
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </Text>
        </View>
    );
}
