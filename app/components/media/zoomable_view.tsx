import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {ANIMATION_DURATION_MS} from '@theme/dimensions';

import {clampTransform, zoomAroundPoint, type ZoomTransform} from './zoom_geometry';

type Props = {
    /** Of the content, which is centred and fitted to the screen. */
    aspectRatio: number;
    onDismiss: () => void;
    children: ReactNode;
};

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const TIMING = {duration: ANIMATION_DURATION_MS};

/** Fills the screen. Pinch or double-tap to zoom, drag to pan, and drag vertically while zoomed out to dismiss. */
export function ZoomableView({aspectRatio, onDismiss, children}: Props) {
    const {width, height} = useSafeAreaFrame();
    const scale = useSharedValue(1);
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);

    const getTransform = (): ZoomTransform => {
        'worklet';
        return {scale: scale.get(), x: offsetX.get(), y: offsetY.get()};
    };

    const animateWithinBounds = (transform: ZoomTransform) => {
        'worklet';
        const target = clampTransform(transform, aspectRatio, {width, height});
        scale.set(withTiming(target.scale, TIMING));
        offsetX.set(withTiming(target.x, TIMING));
        offsetY.set(withTiming(target.y, TIMING));
    };

    const pinch = Gesture.Pinch()
        .onChange(({scaleChange, focalX, focalY}) => {
            const focalPoint = {x: focalX - width / 2, y: focalY - height / 2};
            const transform = zoomAroundPoint(getTransform(), scale.get() * scaleChange, focalPoint);
            scale.set(transform.scale);
            offsetX.set(transform.x);
            offsetY.set(transform.y);
        })
        .onEnd(() => animateWithinBounds(getTransform()));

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
                animateWithinBounds(getTransform());
            }
        });

    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .onEnd(({x, y}) => {
            const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
            animateWithinBounds(zoomAroundPoint(getTransform(), targetScale, {x: x - width / 2, y: y - height / 2}));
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
