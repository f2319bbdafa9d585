import type {ReactNode} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';

import {useKeyboardHeight} from './keyboard_height';

type Props = {background: ColorName; children?: ReactNode};

/**
 * Keeps its children above the keyboard, or above the home indicator while the keyboard is closed. Nothing inside it
 * may avoid the keyboard again, since that would double the offset.
 */
export function KeyboardInset({background, children}: Props) {
    const {colors} = useTheme();
    const keyboardHeight = useKeyboardHeight();
    const bottomInset = useSafeAreaInsets().bottom;
    // The reported keyboard height already includes the safe-area inset.
    const insetStyle = useAnimatedStyle(() => ({paddingBottom: Math.max(keyboardHeight.get(), bottomInset)}));
    return (
        <Animated.View
            testID='keyboard.inset'
            style={[{flexGrow: 1, flexShrink: 1, backgroundColor: colors[background]}, insetStyle]}
        >
            {children}
        </Animated.View>
    );
}
