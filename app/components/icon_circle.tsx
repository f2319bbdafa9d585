import {StyleSheet, View} from 'react-native';

import {useTheme} from '@theme/theme_context';

import {Icon, type IconName} from './icon';

type Props = {icon: IconName; size?: number; isError?: boolean};

const styles = StyleSheet.create({
    circle: {alignItems: 'center', justifyContent: 'center'},
});

/** Leads a row that has no avatar. */
export function IconCircle({icon, size = 40, isError}: Props) {
    const {colors} = useTheme();
    const backgroundColor = isError ? colors.errorTint : colors.fill;
    return (
        <View style={[styles.circle, {width: size, height: size, borderRadius: size / 2, backgroundColor}]}>
            <Icon name={icon} size={20} color={isError ? 'error' : 'text'} />
        </View>
    );
}
