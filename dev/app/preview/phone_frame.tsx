import {useMemo, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaFrameContext, SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {Icon} from '@components/icon';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {useTheme} from '@theme/theme_context';

import {createFakeKeyboard} from '../fake_keyboard';
import {DrawnKeyboard} from './drawn_keyboard';

const MAX_SIZE = {width: 430, height: 932};
const SMALL_PHONE = {insets: {top: 24, bottom: 16, left: 0, right: 0}, keyboardHeight: 260};
const LARGE_PHONE = {insets: {top: 54, bottom: 34, left: 0, right: 0}, keyboardHeight: 320};
const LARGE_PHONE_MIN_HEIGHT = 700;

// `clip` stops the browser from scrolling a sheet's container to reveal a control while the sheet slides in.
// The last two rules do what a phone does by itself: swap the alignment of text, but not of inputs, in Arabic.
const PREVIEW_CSS = `
    body {display: flex; align-items: center; justify-content: center; background: #dfe3ea}
    #root {flex: none; width: 100%; max-width: ${MAX_SIZE.width}px; max-height: ${MAX_SIZE.height}px; overflow: clip}
    [style*='overflow: hidden'] {overflow: clip !important}
    * {scrollbar-width: none}
    input:focus, textarea:focus {outline: none}
    #phone:has([data-testid='call.screen'], [data-testid='call.bar'], [data-testid='media.viewer']) #status_bar * {color: #fff !important}
    textarea {field-sizing: content}
    #phone[dir=rtl] [style*='text-align: left']:not(input, textarea) {text-align: right !important}
    #phone[dir=rtl] [style*='text-align: right']:not(input, textarea) {text-align: left !important}
`;

const keyboard = createFakeKeyboard();

const styles = StyleSheet.create({
    frame: {flex: 1},
    systemBar: {position: 'absolute', start: 0, end: 0, pointerEvents: 'none', alignItems: 'center'},
    statusBar: {top: 0, flexDirection: 'row', gap: 4, paddingHorizontal: 28},
    clock: {flex: 1},
    homeIndicator: {width: 130, height: 5, borderRadius: 3},
});

/** Takes the keyboard provider's position in the tree, and adds what a phone has and a browser lacks. */
export function PhoneFrame({children}: {children: ReactNode}) {
    const {direction} = useLocale();
    const {colors, scheme} = useTheme();
    const {width, height} = useWindowDimensions();
    const {insets, keyboardHeight} = height < LARGE_PHONE_MIN_HEIGHT ? SMALL_PHONE : LARGE_PHONE;
    const requestedKeyboardHeight = Number(new URLSearchParams(location.search).get('keyboard'));
    const frame = useMemo(
        () => ({x: 0, y: 0, width: Math.min(width, MAX_SIZE.width), height: Math.min(height, MAX_SIZE.height)}),
        [width, height],
    );
    return (
        <View id='phone' style={styles.frame} {...{dir: direction, dataSet: {scheme}}}>
            <style>{PREVIEW_CSS}</style>
            <SafeAreaFrameContext value={frame}>
                <SafeAreaInsetsContext value={insets}>
                    <keyboard.KeyboardProvider>{children}</keyboard.KeyboardProvider>
                </SafeAreaInsetsContext>
            </SafeAreaFrameContext>
            <DrawnKeyboard height={requestedKeyboardHeight || keyboardHeight} onFrame={keyboard.emitHeight} />
            <View aria-hidden id='status_bar' style={[styles.systemBar, styles.statusBar, {height: insets.top}]}>
                <Text size={15} weight='semibold' color='title' style={styles.clock}>
                    9:41
                </Text>
                <Icon name='signal' size={15} color='title' />
                <Icon name='wifi' size={15} color='title' />
                <Icon name='battery' size={15} color='title' />
            </View>
            <View style={[styles.systemBar, {bottom: insets.bottom / 4}]}>
                <View style={[styles.homeIndicator, {backgroundColor: colors.title}]} />
            </View>
        </View>
    );
}
