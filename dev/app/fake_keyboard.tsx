import {useMemo, type ReactNode} from 'react';
import {Animated} from 'react-native';
import {KeyboardContext, type KeyboardAnimationContext} from 'react-native-keyboard-controller';
import {makeMutable} from 'react-native-reanimated';

type KeyboardEventName = 'onKeyboardMove' | 'onKeyboardMoveInteractive' | 'onKeyboardMoveEnd';

/** What `useKeyboardHandler` registers with the context. */
type KeyboardHandler = {workletEventHandler: {worklet: (event: {eventName: string; height: number}) => void}};

/** Supplies the keyboard library's context without a native keyboard, so the app's own keyboard code runs. */
export function createFakeKeyboard() {
    const handlers = new Set<KeyboardHandler>();

    function createContextValue(): KeyboardAnimationContext {
        return {
            enabled: true,
            animated: {progress: new Animated.Value(0), height: new Animated.Value(0)},
            reanimated: {progress: makeMutable(0), height: makeMutable(0)},
            layout: makeMutable<KeyboardAnimationContext['layout']['value']>(null),
            update: () => Promise.resolve(),
            setEnabled: () => undefined,
            setInputHandlers: () => () => undefined,
            setKeyboardHandlers: (registeredHandler: unknown) => {
                const handler = registeredHandler as KeyboardHandler;
                handlers.add(handler);
                return () => handlers.delete(handler);
            },
        };
    }

    function KeyboardProvider({children}: {children: ReactNode}) {
        const value = useMemo(() => createContextValue(), []);
        return <KeyboardContext value={value}>{children}</KeyboardContext>;
    }

    function emitHeight(height: number, eventName: KeyboardEventName = 'onKeyboardMove'): void {
        handlers.forEach((handler) => handler.workletEventHandler.worklet({eventName, height}));
    }

    return {KeyboardProvider, emitHeight};
}
