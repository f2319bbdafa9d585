import {StyleSheet, View} from 'react-native';

import {useTheme} from '@theme/theme_context';

import {Icon, type IconName} from './icon';

const styles = StyleSheet.create({
    circle: {width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center'},
});

/** Leads a `ListRow` that has no avatar. */
export function IconCircle({icon, isError}: {icon: IconName; isError?: boolean}) {
    const {colors} = useTheme();
    return (
        <View style={[styles.circle, {backgroundColor: isError ? colors.errorTint : colors.fill}]}>
            <Icon name={icon} size={20} color={isError ? 'error' : 'text'} />
        </View>
    );
}
