import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Call} from '@actions/phone/call';
import {useCallControls} from '@actions/phone/use_call_controls';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {DialPad} from '@screens/shared/phone/dial_pad';
import {isolateText} from '@utils/isolate_text';

import {CallStatus} from './call_status';
import {useCallIdentity} from './use_call_identity';

const styles = StyleSheet.create({
    content: {flex: 1, justifyContent: 'center', paddingHorizontal: 24, paddingBottom: 12},
    status: {marginBottom: 8},
});

/** Sends a tone for each key, and shows the keys pressed so far in place of the name. */
export function TonePad({call}: {call: Call}) {
    const {direction} = useLocale();
    const {sendTone} = useCallControls();
    const {title} = useCallIdentity(call.number);
    const [tones, setTones] = useState('');

    function pressKey(key: string) {
        sendTone(key);
        setTones((previousTones) => previousTones + key);
    }

    return (
        <View style={styles.content}>
            <Text
                size={28}
                weight='medium'
                color='title'
                align='center'
                direction='content'
                numberOfLines={1}
                ellipsizeMode={tones ? 'head' : 'tail'}
            >
                {tones ? isolateText(tones, direction) : title}
            </Text>
            <CallStatus call={call} size={15} color='secondaryText' align='center' style={styles.status} />
            <DialPad onPressKey={pressKey} />
        </View>
    );
}
