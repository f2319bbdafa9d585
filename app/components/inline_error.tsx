import {StyleSheet, View} from 'react-native';

import {Icon} from './icon';
import {Text} from './text';
import {useAnnouncement} from './use_announcement';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 6},
    icon: {paddingTop: 2},
    message: {flex: 1},
});

export function InlineError({message}: {message: string}) {
    useAnnouncement(message);
    return (
        <View accessible role='alert' aria-label={message} style={styles.row}>
            <View style={styles.icon}>
                <Icon name='alert-circle' size={16} color='error' />
            </View>
            <Text size={14} color='error' style={styles.message}>
                {message}
            </Text>
        </View>
    );
}
