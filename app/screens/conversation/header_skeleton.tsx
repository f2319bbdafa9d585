import {StyleSheet, View} from 'react-native';

import {BackButton} from '@components/header_bar';
import {SkeletonBlock} from '@components/skeleton';
import {GUTTER, HEADER_HEIGHT} from '@theme/dimensions';

import {CHIP_STRIP_HEIGHT} from './conversation_chips';

const CHIP_WIDTHS = [68, 84, 72];

const styles = StyleSheet.create({
    bar: {height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER},
    titles: {gap: 8, marginStart: 4},
    chips: {height: CHIP_STRIP_HEIGHT, flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER, paddingTop: 4},
});

/** As high as the header with its chips, so that the thread does not move when the conversation arrives. */
export function HeaderSkeleton({onBack}: {onBack: () => void}) {
    return (
        <>
            <View style={styles.bar}>
                <BackButton onPress={onBack} />
                <SkeletonBlock width={36} height={36} />
                <View style={styles.titles}>
                    <SkeletonBlock width={132} height={12} />
                    <SkeletonBlock width={84} height={10} />
                </View>
            </View>
            <View style={styles.chips}>
                {CHIP_WIDTHS.map((width) => (
                    <SkeletonBlock key={width} width={width} height={28} />
                ))}
            </View>
        </>
    );
}
