import type {ReactNode} from 'react';
import {useKeyboardHandler, type NativeEvent} from 'react-native-keyboard-controller';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';

import {createRequiredContext} from '@utils/required_context';

const [KeyboardHeightContext, useKeyboardHeight] = createRequiredContext<SharedValue<number>>('KeyboardHeightContext');

export {useKeyboardHeight};

/**
 * The only subscriber to the keyboard. It provides the height on the UI thread, frame by frame;
 * `useReanimatedKeyboardAnimation` would jump to the final height on iOS.
 */
export function KeyboardHeightProvider({children}: {children: ReactNode}) {
    const keyboardHeight = useSharedValue(0);
    const updateHeight = (event: NativeEvent) => {
        'worklet';
        keyboardHeight.set(Math.max(0, event.height));
    };
    useKeyboardHandler({onMove: updateHeight, onInteractive: updateHeight, onEnd: updateHeight}, []);
    return <KeyboardHeightContext value={keyboardHeight}>{children}</KeyboardHeightContext>;
}
