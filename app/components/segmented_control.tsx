import {View} from 'react-native';

import {getHitSlop, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Text} from './text';
import {Touchable} from './touchable';

type Props<Value> = {
    segments: readonly {value: Value; label: string; count?: string}[];
    selectedValue: Value;
    onSelect: (value: Value) => void;
};

const SEGMENT_HEIGHT = 30;
const HIT_SLOP = {top: getHitSlop(SEGMENT_HEIGHT), bottom: getHitSlop(SEGMENT_HEIGHT)};

const useStyles = createStylesHook(({colors}) => ({
    track: {flexDirection: 'row', padding: 2, borderRadius: RADII.field, backgroundColor: colors.fill},
    segment: {
        flexGrow: 1,
        flexBasis: 0,
        minHeight: SEGMENT_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 2,
        borderRadius: RADII.field - 2,
    },
    selected: {backgroundColor: colors.selectedSegment, boxShadow: `0 1px 2px ${colors.shadow}`},
    label: {flexShrink: 1},
}));

export function SegmentedControl<Value extends string>({segments, selectedValue, onSelect}: Props<Value>) {
    const styles = useStyles();
    return (
        <View role='radiogroup' style={styles.track}>
            {segments.map(({value, label, count}) => {
                const isSelected = value === selectedValue;
                return (
                    <Touchable
                        key={value}
                        role='radio'
                        aria-label={count ? `${label}, ${count}` : label}
                        aria-checked={isSelected}
                        hitSlop={HIT_SLOP}
                        onPress={() => onSelect(value)}
                        style={[styles.segment, isSelected && styles.selected]}
                    >
                        <Text
                            size={14}
                            weight={isSelected ? 'semibold' : 'medium'}
                            color={isSelected ? 'title' : 'text'}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                            style={styles.label}
                        >
                            {label}
                        </Text>
                        {count ? (
                            <Text
                                size={13}
                                direction='ltr'
                                weight='medium'
                                color={isSelected ? 'link' : 'secondaryText'}
                                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                            >
                                {count}
                            </Text>
                        ) : null}
                    </Touchable>
                );
            })}
        </View>
    );
}
