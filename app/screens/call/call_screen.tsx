import {StatusBar} from 'expo-status-bar';
import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Call} from '@actions/phone/call';
import {useCallControls} from '@actions/phone/use_call_controls';
import {IconButton} from '@components/icon_button';
import {useLocale} from '@i18n/locale_context';
import {ANIMATION_DURATION_MS, GUTTER, HEADER_HEIGHT} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {useBackKey} from '@utils/use_back_key';

import {CallActions} from './call_actions';
import {CallBackdrop} from './call_backdrop';
import {CallPartySummary} from './call_party_summary';
import {TonePad} from './tone_pad';

const BOTTOM_MARGIN = 20;

const useStyles = createStylesHook(({colors}) => ({
    screen: {...StyleSheet.absoluteFill, backgroundColor: colors.surface},
    header: {height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER},
}));

export function CallScreen({call}: {call: Call}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {translate} = useLocale();
    const {dismissEndedCall, setMinimized} = useCallControls();
    const [areTonesRequested, setAreTonesRequested] = useState(false);
    const isShowingTones = areTonesRequested && !call.end;
    const canMinimize = call.phase !== 'incoming' && !call.end;

    function goBack() {
        if (isShowingTones) {
            setAreTonesRequested(false);
        } else if (canMinimize) {
            setMinimized(true);
        } else {
            dismissEndedCall();
        }
    }

    useEffect(() => Keyboard.dismiss(), []);
    useBackKey(true, goBack);

    return (
        <Animated.View
            testID='call.screen'
            onAccessibilityEscape={goBack}
            entering={FadeIn.duration(ANIMATION_DURATION_MS)}
            style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom + BOTTOM_MARGIN}]}
        >
            <StatusBar style='light' />
            <CallBackdrop hasEnded={call.end !== null} />
            <View style={styles.header}>
                {canMinimize ? (
                    <IconButton
                        icon='arrow-collapse'
                        size={40}
                        label={translate('calls.minimize')}
                        onPress={() => setMinimized(true)}
                    />
                ) : null}
            </View>
            {isShowingTones ? <TonePad call={call} /> : <CallPartySummary call={call} />}
            <CallActions
                call={call}
                isShowingTones={isShowingTones}
                onToggleTones={() => setAreTonesRequested(!areTonesRequested)}
            />
        </Animated.View>
    );
}
