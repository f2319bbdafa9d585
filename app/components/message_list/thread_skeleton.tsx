import {StyleSheet, View} from 'react-native';

import {RADII} from '@theme/dimensions';

import {Skeleton, SkeletonBlock} from '../skeleton';

const BUBBLES = [
    {width: '52%', height: 38, isOutgoing: false},
    {width: '70%', height: 58, isOutgoing: true},
    {width: '48%', height: 120, isOutgoing: false},
    {width: '40%', height: 38, isOutgoing: true},
    {width: '74%', height: 58, isOutgoing: false},
    {width: '62%', height: 58, isOutgoing: true},
    {width: '44%', height: 38, isOutgoing: false},
] as const;

const styles = StyleSheet.create({
    bubbles: {flex: 1, justifyContent: 'flex-end', gap: 10, padding: 12},
    row: {flexDirection: 'row', gap: 6},
    outgoingRow: {flexDirection: 'row-reverse'},
});

export function ThreadSkeleton() {
    return (
        <Skeleton>
            <View style={styles.bubbles}>
                {BUBBLES.map(({width, height, isOutgoing}) => (
                    <View key={width} style={[styles.row, isOutgoing && styles.outgoingRow]}>
                        <SkeletonBlock width={28} height={28} />
                        <SkeletonBlock width={width} height={height} radius={RADII.card} />
                    </View>
                ))}
            </View>
        </Skeleton>
    );
}
