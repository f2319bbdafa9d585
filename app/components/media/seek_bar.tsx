import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {useLocale} from '@i18n/locale_context';
import {MIN_TOUCH_TARGET} from '@theme/dimensions';

import {Waveform, WAVEFORM_BAR_COUNT, WAVEFORM_WIDTH} from './waveform';
import {resampleLevels} from './waveform_levels';

type Props = {waveform: number[] | null; fraction: number; onSeek: (fraction: number) => void};

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ACCESSIBILITY_STEP = 0.1;
/** A vertical drag scrolls the thread instead. */
const DRAG_THRESHOLD = 6;

const styles = StyleSheet.create({bar: {height: MIN_TOUCH_TARGET, justifyContent: 'center'}});

function clampFraction(fraction: number): number {
    return Math.min(1, Math.max(0, fraction));
}

/** A waveform that can be tapped or dragged. It runs left to right in both languages. */
export function SeekBar({waveform, fraction, onSeek}: Props) {
    const {translate} = useLocale();
    const [draggedFraction, setDraggedFraction] = useState<number | null>(null);

    const handleEnd = ({x}: {x: number}, isCompleted: boolean) => {
        setDraggedFraction(null);
        if (isCompleted) {
            onSeek(clampFraction(x / WAVEFORM_WIDTH));
        }
    };
    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(({x}) => setDraggedFraction(x / WAVEFORM_WIDTH))
        .onEnd(handleEnd);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(handleEnd);

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
            <View
                accessible
                // iOS gives the adjustable trait to this role, and not to `slider`.
                accessibilityRole='adjustable'
                aria-label={translate('media.position')}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(fraction * 100)}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({nativeEvent: {actionName}}) =>
                    onSeek(clampFraction(fraction + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP))
                }
                style={styles.bar}
            >
                <Waveform
                    levels={resampleLevels(waveform ?? [], WAVEFORM_BAR_COUNT)}
                    color='outline'
                    playedFraction={draggedFraction ?? fraction}
                />
            </View>
        </GestureDetector>
    );
}
