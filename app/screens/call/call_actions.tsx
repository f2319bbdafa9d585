import {Linking, StyleSheet, View} from 'react-native';

import type {Call} from '@actions/phone/call';
import {useCallControls} from '@actions/phone/use_call_controls';
import {usePlaceCall} from '@actions/use_place_call';
import {useShowError} from '@components/toast/toast_store';
import {useLocale} from '@i18n/locale_context';

import {CALL_BUTTON_WIDTH, CallButton} from './call_button';
import {getDismissDelayMs} from './dismiss_delay';

type Props = {call: Call; isShowingTones: boolean; onToggleTones: () => void};

const styles = StyleSheet.create({
    rows: {gap: 24},
    row: {flexDirection: 'row', justifyContent: 'center'},
    spacer: {width: CALL_BUTTON_WIDTH},
    pair: {flexDirection: 'row', justifyContent: 'center', gap: 72},
});

function EndedCallActions({call}: {call: Call}) {
    const {translate} = useLocale();
    const {dismissEndedCall} = useCallControls();
    const placeCall = usePlaceCall();
    const showError = useShowError();

    function openSettings() {
        dismissEndedCall();
        Linking.openSettings().catch(showError);
    }

    function renderNextStep() {
        if (call.end?.reason === 'microphone_denied') {
            return (
                <CallButton
                    icon='cog-outline'
                    fill='primary'
                    label={translate('common.openSystemSettings')}
                    onPress={openSettings}
                />
            );
        }
        return getDismissDelayMs(call) === null && call.number !== '' ? (
            <CallButton
                icon='phone'
                fill='successFill'
                label={translate('calls.callAgain')}
                onPress={() => placeCall(call.number)}
            />
        ) : null;
    }

    return (
        <View style={styles.pair}>
            <CallButton icon='close' label={translate('common.close')} onPress={dismissEndedCall} />
            {renderNextStep()}
        </View>
    );
}

export function CallActions({call, isShowingTones, onToggleTones}: Props) {
    const {translate} = useLocale();
    const {answerCall, endCall, setMuted, setSpeakerEnabled} = useCallControls();
    const isConnected = call.phase === 'connected';

    if (call.end) {
        return <EndedCallActions call={call} />;
    }
    if (call.phase === 'incoming') {
        return (
            <View style={styles.pair}>
                <CallButton icon='phone-hangup' fill='badge' label={translate('calls.decline')} onPress={endCall} />
                <CallButton icon='phone' fill='successFill' label={translate('calls.answer')} onPress={answerCall} />
            </View>
        );
    }

    const hangUpButton = (
        <CallButton icon='phone-hangup' fill='badge' label={translate('calls.hangUp')} onPress={endCall} />
    );
    if (isShowingTones) {
        return (
            <View style={styles.row}>
                <View style={styles.spacer} />
                {hangUpButton}
                <CallButton icon='chevron-down' label={translate('calls.hideTones')} onPress={onToggleTones} />
            </View>
        );
    }
    return (
        <View style={styles.rows}>
            <View style={styles.row}>
                <CallButton
                    icon='microphone-off'
                    label={translate('calls.mute')}
                    isOn={call.isMuted}
                    isDisabled={!isConnected}
                    onPress={() => setMuted(!call.isMuted)}
                />
                <CallButton
                    icon='dialpad'
                    label={translate('tabs.keypad')}
                    isDisabled={!isConnected}
                    onPress={onToggleTones}
                />
                <CallButton
                    icon='volume-high'
                    label={translate('calls.speaker')}
                    isOn={call.isSpeakerEnabled}
                    onPress={() => setSpeakerEnabled(!call.isSpeakerEnabled)}
                />
            </View>
            <View style={styles.row}>{hangUpButton}</View>
        </View>
    );
}
