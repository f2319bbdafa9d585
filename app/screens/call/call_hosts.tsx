import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {usePhoneState} from '@actions/phone/phone_store';
import {useCallControls} from '@actions/phone/use_call_controls';
import {ThemeContext} from '@theme/theme_context';
import {THEMES} from '@theme/themes';

import {CallBar} from './call_bar';
import {CallScreen} from './call_screen';
import {getDismissDelayMs} from './dismiss_delay';

type Props = {children: ReactNode};

const styles = StyleSheet.create({fill: {flex: 1}});

/** Covers `children` with the call screen, which is dark in both schemes, and removes a call after it ends. */
export function CallScreenHost({children}: Props) {
    const call = usePhoneState((state) => state.call);
    const isCovered = call !== null && !call.isMinimized;

    const dismissEndedCall = useEffectEvent(useCallControls().dismissEndedCall);
    const dismissDelayMs = call && getDismissDelayMs(call);
    useEffect(() => {
        if (dismissDelayMs === null) {
            return undefined;
        }
        const timer = setTimeout(() => dismissEndedCall(), dismissDelayMs);
        return () => clearTimeout(timer);
    }, [dismissDelayMs]);

    return (
        <View style={styles.fill}>
            {/* Not collapsable, so that hiding it from screen readers does not re-parent the native screens. */}
            <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
                {children}
            </View>
            {isCovered ? (
                <ThemeContext value={THEMES.dark}>
                    <CallScreen key={call.id} call={call} />
                </ThemeContext>
            ) : null}
        </View>
    );
}

/**
 * Shows a minimized call as a bar above `children`, whose own padding for the status bar moves under the bar. The
 * safe-area insets stay as they are, because a sheet that a screen opens still covers the whole window.
 */
export function CallBarHost({children}: Props) {
    const minimizedCall = usePhoneState(({call}) => (call?.isMinimized ? call : null));
    const insets = useSafeAreaInsets();

    return (
        <View style={styles.fill}>
            {minimizedCall ? <CallBar call={minimizedCall} /> : null}
            <View style={[styles.fill, minimizedCall && {marginTop: -insets.top}]}>{children}</View>
        </View>
    );
}
