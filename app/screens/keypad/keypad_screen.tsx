import {getStringAsync} from 'expo-clipboard';
import {useState, type SetStateAction} from 'react';
import {View} from 'react-native';

import {useIsInCall} from '@actions/phone/phone_store';
import {useLineNotice} from '@actions/phone/use_line_notice';
import {usePlaceCall} from '@actions/use_place_call';
import {Icon} from '@components/icon';
import {Notice} from '@components/notice';
import {Screen} from '@components/screen';
import {useShowError} from '@components/toast/toast_store';
import {Touchable} from '@components/touchable';
import {appendDialKey, extractDialInput} from '@domain/dial_input';
import {useLocale} from '@i18n/locale_context';
import {useCallLogs} from '@queries/call_logs';
import {DIAL_KEY_SHAPE, DialPad} from '@screens/shared/phone/dial_pad';
import {LineHeader} from '@screens/shared/phone/line_header';
import {createStylesHook} from '@theme/theme_context';
import {playLightHaptic} from '@utils/haptics';

import {NumberDisplay} from './number_display';

const useStyles = createStylesHook(({colors}) => ({
    body: {flex: 1, justifyContent: 'center', paddingVertical: 4},
    gap: {flexGrow: 1, maxHeight: 24},
    sideButton: DIAL_KEY_SHAPE,
    callButton: {...DIAL_KEY_SHAPE, backgroundColor: colors.successFill},
}));

export function KeypadScreen() {
    const styles = useStyles();
    const {translate} = useLocale();
    const showError = useShowError();
    const placeCall = usePlaceCall();
    const lineNotice = useLineNotice();
    const isInCall = useIsInCall();
    const {callLogs} = useCallLogs();
    const [input, setInput] = useState('');
    // Not a toast, which would cover the Call button on a small phone.
    const [errorKey, setErrorKey] = useState<'calls.nothingToPaste' | 'calls.nothingToDial' | null>(null);

    function changeInput(change: SetStateAction<string>) {
        setErrorKey(null);
        setInput(change);
    }

    async function pasteNumber() {
        const pastedInput = extractDialInput(await getStringAsync());
        if (pastedInput === null) {
            setErrorKey('calls.nothingToPaste');
        } else {
            changeInput(pastedInput);
        }
    }

    function deleteDigit() {
        playLightHaptic();
        changeInput((currentInput) => currentInput.slice(0, -1));
    }

    function recallLastNumber() {
        const lastOutgoingCall = callLogs.find(({direction}) => direction === 'out');
        if (lastOutgoingCall) {
            changeInput(lastOutgoingCall.number);
        } else {
            setErrorKey('calls.nothingToDial');
        }
    }

    function dialInput() {
        placeCall(input);
        if (!isInCall) {
            changeInput('');
        }
    }

    const pasteButton = (
        <Touchable
            aria-label={translate('calls.paste')}
            onPress={() => void pasteNumber().catch(showError)}
            style={styles.sideButton}
        >
            <Icon name='content-paste' />
        </Touchable>
    );
    const callButton = (
        <Touchable
            aria-label={translate('calls.call')}
            disabled={lineNotice !== null}
            onPress={input === '' ? recallLastNumber : dialInput}
            style={styles.callButton}
        >
            <Icon name='phone' size={30} color='onPrimary' />
        </Touchable>
    );
    const deleteButton = (
        <Touchable
            aria-label={translate('calls.deleteDigit')}
            accessibilityHint={translate('calls.clearHint')}
            disabled={input === ''}
            onPress={deleteDigit}
            onLongPress={() => changeInput('')}
            style={styles.sideButton}
        >
            <Icon name='backspace-outline' size={26} />
        </Touchable>
    );

    return (
        <Screen header={<LineHeader title={translate('tabs.keypad')} />}>
            {lineNotice ? <Notice {...lineNotice} /> : null}
            <View style={styles.body}>
                <NumberDisplay input={input} errorMessage={errorKey && translate(errorKey)} />
                <View style={styles.gap} />
                <DialPad
                    hasPlusKey
                    onPressKey={(key) => changeInput((currentInput) => appendDialKey(currentInput, key))}
                    actions={{start: pasteButton, center: callButton, end: deleteButton}}
                />
            </View>
        </Screen>
    );
}
