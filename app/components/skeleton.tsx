import type {ReactNode} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {GUTTER} from '@theme/dimensions';
import {useTheme} from '@theme/theme_context';

type BlockProps = {width: DimensionValue; height: number; radius?: number};

type ListProps = {avatarSize?: number; rowCount?: number};

const ROW_LINE_WIDTHS = [
    ['42%', '84%'],
    ['56%', '66%'],
    ['36%', '92%'],
    ['48%', '58%'],
    ['60%', '78%'],
    ['40%', '70%'],
    ['52%', '88%'],
    ['44%', '62%'],
    ['58%', '80%'],
    ['38%', '72%'],
    ['50%', '60%'],
] as const;

const styles = StyleSheet.create({
    skeleton: {flex: 1, overflow: 'hidden'},
    row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12},
    lines: {flex: 1, gap: 10},
});

export function SkeletonBlock({width, height, radius = height / 2}: BlockProps) {
    const {colors} = useTheme();
    return <View style={{width, height, borderRadius: radius, backgroundColor: colors.fill}} />;
}

/** Holds `SkeletonBlock`s, and announces itself as loading. */
export function Skeleton({children}: {children: ReactNode}) {
    const {translate} = useLocale();
    return (
        <View accessible role='progressbar' aria-label={translate('common.loading')} style={styles.skeleton}>
            {children}
        </View>
    );
}

export function ListSkeleton({avatarSize = 40, rowCount = ROW_LINE_WIDTHS.length}: ListProps) {
    return (
        <Skeleton>
            {ROW_LINE_WIDTHS.slice(0, rowCount).map(([titleWidth, subtitleWidth]) => (
                <View key={titleWidth} style={styles.row}>
                    <SkeletonBlock width={avatarSize} height={avatarSize} />
                    <View style={styles.lines}>
                        <SkeletonBlock width={titleWidth} height={12} />
                        <SkeletonBlock width={subtitleWidth} height={10} />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}
