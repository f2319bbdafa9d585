import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {ANIMATION_DURATION_MS} from '@theme/dimensions';

type Props = {
    /** Of the content, which is centred and fitted to the screen. */
    aspectRatio: number;
    onDismiss: () => void;
    children: ReactNode;
};

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const TIMING = {duration: ANIMATION_DURATION_MS};

/** Fills the screen. Pinch or double-tap to zoom, drag to pan, and drag vertically while zoomed out to dismiss. */
export function ZoomableView({aspectRatio, onDismiss, children}: Props) {
    const {width, height} = useSafeAreaFrame();
    const contentWidth = Math.min(width, height * aspectRatio);
    const contentHeight = contentWidth / aspectRatio;
    const scale = useSharedValue(1);
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);

    /** Animates to the nearest position at which no edge of the content has moved inside the screen. */
    const settleAt = (targetScale: number, x: number, y: number) => {
        'worklet';
        const maxX = Math.max(0, (contentWidth * targetScale - width) / 2);
        const maxY = Math.max(0, (contentHeight * targetScale - height) / 2);
        scale.set(withTiming(targetScale, TIMING));
        offsetX.set(withTiming(clamp(x, -maxX, maxX), TIMING));
        offsetY.set(withTiming(clamp(y, -maxY, maxY), TIMING));
    };

    const pinch = Gesture.Pinch()
        .onChange(({scaleChange, focalX, focalY}) => {
            const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
            // Keeps the point between the fingers where it is.
            offsetX.set(offsetX.get() * factor + (focalX - width / 2) * (1 - factor));
            offsetY.set(offsetY.get() * factor + (focalY - height / 2) * (1 - factor));
            scale.set(scale.get() * factor);
        })
        .onEnd(() => settleAt(scale.get(), offsetX.get(), offsetY.get()));

    const pan = Gesture.Pan()
        .maxPointers(1)
        .onChange(({changeX, changeY}) => {
            offsetX.set(offsetX.get() + changeX);
            offsetY.set(offsetY.get() + changeY);
        })
        .onEnd(({translationY}, isCompleted) => {
            if (isCompleted && scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE) {
                scheduleOnRN(onDismiss);
            } else {
                settleAt(scale.get(), offsetX.get(), offsetY.get());
            }
        });

    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .onEnd(({x, y}) => {
            const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
            settleAt(targetScale, (x - width / 2) * (1 - targetScale), (y - height / 2) * (1 - targetScale));
        });

    const transformStyle = useAnimatedStyle(() => ({
        transform: [{translateX: offsetX.get()}, {translateY: offsetY.get()}, {scale: scale.get()}],
    }));

    return (
        <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
            <View style={StyleSheet.absoluteFill}>
                <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
