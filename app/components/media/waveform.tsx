import {StyleSheet, View} from 'react-native';

import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';

type Props = {
    /** One bar for each, from 0 to 1. */
    levels: readonly number[];
    color: ColorName;
    /** The share of the bars that is drawn in the link colour. */
    playedFraction?: number;
};

const BAR_WIDTH = 3;
const BAR_GAP = 2;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

export const WAVEFORM_BAR_COUNT = 22;
export const WAVEFORM_WIDTH = WAVEFORM_BAR_COUNT * (BAR_WIDTH + BAR_GAP) - BAR_GAP;

const styles = StyleSheet.create({
    bars: {
        height: MAX_BAR_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: BAR_GAP,
        pointerEvents: 'none',
    },
    bar: {width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2},
});

export function Waveform({levels, color, playedFraction = 0}: Props) {
    const {colors} = useTheme();
    return (
        <View style={[styles.bars, {direction: 'ltr'}]}>
            {levels.map((level, index) => (
                <View
                    key={index}
                    style={[
                        styles.bar,
                        {
                            height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
                            backgroundColor: colors[index < playedFraction * levels.length ? 'link' : color],
                        },
                    ]}
                />
            ))}
        </View>
    );
}
