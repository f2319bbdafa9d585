import {useEffect, useMemo} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Animated, {FadeIn, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {useLocale} from '@i18n/locale_context';
import {ANIMATION_DURATION_MS} from '@theme/dimensions';

import {getBottomBarHeight} from '../keyboard/bottom_bar_geometry';
import {useKeyboardHeight} from '../keyboard/keyboard_height';
import {Notice, type NoticeContent} from '../notice';
import {useToastStore} from './toast_store';

const VISIBLE_DURATION_MS = 4000;
const VISIBLE_DURATION_WITH_ACTION_MS = 7000;

const styles = StyleSheet.create({
    host: {position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none'},
});

/** Shows the current toast above the bottom bar. */
export function ToastHost() {
    const store = useToastStore();
    const {toast: request, bottomOffset} = useStore(store);
    const {describeError} = useLocale();
    const toast = useMemo<NoticeContent | null>(
        () => (request && 'error' in request ? {icon: 'alert-circle', message: describeError(request.error)} : request),
        [request, describeError],
    );
    const keyboardHeight = useKeyboardHeight();
    const bottomInset = useSafeAreaInsets().bottom;

    const positionStyle = useAnimatedStyle(() => ({
        bottom: Math.max(keyboardHeight.get(), bottomInset) + getBottomBarHeight(keyboardHeight.get()) + bottomOffset,
    }));

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const durationMs = toast.action ? VISIBLE_DURATION_WITH_ACTION_MS : VISIBLE_DURATION_MS;
        const timer = setTimeout(() => store.setState({toast: null}), durationMs);
        return () => clearTimeout(timer);
    }, [store, toast]);

    const action = toast?.action && {
        label: toast.action.label,
        onPress: () => {
            store.setState({toast: null});
            toast.action?.onPress();
        },
    };
    return (
        <Animated.View style={[styles.host, positionStyle]}>
            {toast ? (
                <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)}>
                    <Notice {...toast} action={action} isToast />
                </Animated.View>
            ) : null}
        </Animated.View>
    );
}
