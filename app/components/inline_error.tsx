import {StyleSheet, View} from 'react-native';

import {Icon} from './icon';
import {Text} from './text';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 6},
    icon: {paddingTop: 2},
    message: {flex: 1},
});

export function InlineError({message}: {message: string}) {
    return (
        <View accessible role='alert' aria-live='polite' style={styles.row}>
            <View style={styles.icon}>
                <Icon name='alert-circle' size={16} color='error' />
            </View>
            <Text size={14} color='error' style={styles.message}>
                {message}
            </Text>
        </View>
    );
}
