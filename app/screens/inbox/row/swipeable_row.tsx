import {useEffect, useLayoutEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {Touchable} from '@components/touchable';
import {useLocale} from '@i18n/locale_context';
import {ANIMATION_DURATION_MS} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {playLightHaptic} from '@utils/haptics';

import {SWIPE_ACTION_WIDTH, type SwipeAction, type SwipeActions} from './row_actions';
import {SwipeButtons} from './swipe_buttons';
import {clampOffset, getRestingOffset, isFullSwipe} from './swipe_geometry';

type Props = {
    rowId: string;
    actions: SwipeActions;
    /** The list holds the id of its one swiped row, so a recycled view never inherits an open state. */
    isSwiped: boolean;
    onSwipedRowChange: (rowId: string | null) => void;
    onAction: (action: SwipeAction) => void;
    children: ReactNode;
};

const ACTIVATION_DISTANCE = 12;
const TIMING = {duration: ANIMATION_DURATION_MS};

const useStyles = createStylesHook(({colors}) => ({
    row: {overflow: 'hidden'},
    foreground: {backgroundColor: colors.surface},
}));

/** Gesture Handler's own Swipeable takes its direction from I18nManager, which is stale until a restart. */
export function SwipeableRow({rowId, actions, isSwiped, onSwipedRowChange, onAction, children}: Props) {
    const styles = useStyles();
    const {direction, translate} = useLocale();
    const directionSign = direction === 'rtl' ? -1 : 1;
    const extents = {
        startWidth: actions.start.length * SWIPE_ACTION_WIDTH,
        endWidth: actions.end.length * SWIPE_ACTION_WIDTH,
        rowWidth: useSafeAreaFrame().width,
    };
    const offset = useSharedValue(0);
    // FlashList can give this view to another row in the middle of a drag, which must then do nothing.
    const drag = useSharedValue({rowId, initialOffset: 0});

    useLayoutEffect(() => offset.set(0), [offset, rowId]);
    useEffect(() => {
        return isSwiped ? () => offset.set(withTiming(0, TIMING)) : undefined;
    }, [offset, isSwiped]);

    const gesture = Gesture.Pan()
        .withTestId(`inbox.swipe.${rowId}`)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => {
            drag.set({rowId, initialOffset: offset.get()});
            scheduleOnRN(onSwipedRowChange, rowId);
        })
        .onUpdate(({translationX}) => {
            if (drag.get().rowId !== rowId) {
                return;
            }
            const nextOffset = clampOffset(drag.get().initialOffset + directionSign * translationX, extents);
            if (isFullSwipe(nextOffset, extents) !== isFullSwipe(offset.get(), extents)) {
                scheduleOnRN(playLightHaptic);
            }
            offset.set(nextOffset);
        })
        .onEnd(({velocityX}, isReleased) => {
            const releasedOffset = isReleased && drag.get().rowId === rowId ? offset.get() : 0;
            const isFull = isFullSwipe(releasedOffset, extents);
            const restingOffset = isFull ? 0 : getRestingOffset(releasedOffset, directionSign * velocityX, extents);
            offset.set(withTiming(restingOffset, TIMING));
            const outermostAction = actions[releasedOffset > 0 ? 'start' : 'end'][0];
            if (isFull && outermostAction) {
                scheduleOnRN(onAction, outermostAction);
            } else if (restingOffset === 0) {
                scheduleOnRN(onSwipedRowChange, null);
            }
        });

    const translationStyle = useAnimatedStyle(() => ({transform: [{translateX: directionSign * offset.get()}]}));

    return (
        <GestureDetector gesture={gesture} touchAction='pan-y'>
            <View style={styles.row}>
                {isSwiped ? (
                    <>
                        <SwipeButtons edge='start' actions={actions.start} offset={offset} onAction={onAction} />
                        <SwipeButtons edge='end' actions={actions.end} offset={offset} onAction={onAction} />
                    </>
                ) : null}
                <Animated.View style={[styles.foreground, translationStyle]}>
                    {children}
                    {isSwiped ? (
                        <Touchable
                            aria-label={translate('common.close')}
                            onPress={() => onSwipedRowChange(null)}
                            style={StyleSheet.absoluteFill}
                        />
                    ) : null}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}
