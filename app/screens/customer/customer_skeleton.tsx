import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '@components/skeleton';
import {GUTTER, RADII} from '@theme/dimensions';

import {PROFILE_AVATAR_SIZE} from './customer_identity';

const styles = StyleSheet.create({content: {alignItems: 'center', gap: 14, paddingHorizontal: GUTTER}});

export function CustomerSkeleton() {
    return (
        <Skeleton>
            <View style={styles.content}>
                <SkeletonBlock width={PROFILE_AVATAR_SIZE} height={PROFILE_AVATAR_SIZE} />
                <SkeletonBlock width={160} height={20} />
                <SkeletonBlock width='100%' height={64} radius={RADII.card} />
                <SkeletonBlock width='100%' height={194} radius={RADII.card} />
            </View>
        </Skeleton>
    );
}
