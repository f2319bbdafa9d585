import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../icon';
import {Text} from '../text';

type Props = {icon: IconName; message: string; children?: ReactNode};

const styles = StyleSheet.create({
    scrollView: {flexGrow: 0},
    notice: {gap: 10, paddingHorizontal: 12, paddingTop: 2, paddingBottom: 12},
    row: {flexDirection: 'row', gap: 10, paddingHorizontal: 4},
    message: {flex: 1},
});

/** Replaces the input row when nothing can be written. */
export function ComposerNotice({icon, message, children}: Props) {
    return (
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps='handled'
            style={styles.scrollView}
            contentContainerStyle={styles.notice}
        >
            <View style={styles.row}>
                <Icon name={icon} size={20} />
                <Text size={14} style={styles.message}>
                    {message}
                </Text>
            </View>
            {children}
        </ScrollView>
    );
}
