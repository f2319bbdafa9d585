import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {useTheme} from '@theme/theme_context';

type Props = {height: number; onFrame: (visibleHeight: number) => void};

const ANIMATION_DURATION_MS = 220;
const KEY_ROWS = {
    en: ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', ' '],
    ar: ['جحخهعغفقثصض', 'ةكمنتالبيسش', 'ىورزدذطظء', ' '],
};
const PALETTES = {light: {board: '#d1d4db', key: '#ffffff'}, dark: {board: '#2b2b2d', key: '#6a6a6c'}};

const styles = StyleSheet.create({
    board: {position: 'absolute', start: 0, end: 0, gap: 10, padding: 8, paddingBottom: 44},
    row: {flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 5},
    key: {flex: 1, maxWidth: 36, justifyContent: 'center', borderRadius: 5},
    spaceBar: {maxWidth: '56%'},
});

function isTextInput(target: EventTarget | null): boolean {
    return target instanceof HTMLTextAreaElement || (target instanceof HTMLInputElement && target.type !== 'checkbox');
}

function needsKeyboard(element: Element | null): boolean {
    return isTextInput(element) && element?.getAttribute('inputmode') !== 'none';
}

function useIsTextInputFocused(): boolean {
    const [isFocused, setIsFocused] = useState(false);
    useEffect(() => {
        // Polled, because removing a focused input fires no event.
        const timer = setInterval(() => setIsFocused(needsKeyboard(document.activeElement)), 50);
        // On a phone, pressing a button leaves the focus in the input.
        const keepFocus = (event: MouseEvent) => {
            if (!isTextInput(event.target)) {
                event.preventDefault();
            }
        };
        document.addEventListener('mousedown', keepFocus);
        return () => {
            clearInterval(timer);
            document.removeEventListener('mousedown', keepFocus);
        };
    }, []);
    return isFocused;
}

/** A picture of a keyboard that slides in while an input has the focus, and reports each frame. */
export function DrawnKeyboard({height, onFrame}: Props) {
    const palette = PALETTES[useTheme().scheme];
    const {language} = useLocale();
    const targetHeight = useIsTextInputFocused() ? height : 0;
    const [visibleHeight, setVisibleHeight] = useState(0);

    useEffect(() => {
        onFrame(visibleHeight);
        const previousFrameTime = performance.now();
        const frame = requestAnimationFrame(() => {
            const step = (height * (performance.now() - previousFrameTime)) / ANIMATION_DURATION_MS + 1;
            setVisibleHeight(Math.min(Math.max(targetHeight, visibleHeight - step), visibleHeight + step));
        });
        return () => cancelAnimationFrame(frame);
    }, [height, onFrame, targetHeight, visibleHeight]);

    if (visibleHeight === 0) {
        return null;
    }
    return (
        <View
            aria-hidden
            testID='preview.keyboard'
            style={[styles.board, {height, bottom: visibleHeight - height, backgroundColor: palette.board}]}
        >
            {KEY_ROWS[language].map((row) => (
                <View key={row} style={styles.row}>
                    {Array.from(row, (key) => (
                        <View
                            key={key}
                            style={[styles.key, key === ' ' && styles.spaceBar, {backgroundColor: palette.key}]}
                        >
                            <Text size={20} color='title' align='center'>
                                {key}
                            </Text>
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}
