import {StatusBar} from 'expo-status-bar';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Call} from '@actions/phone/call';
import {useCallControls} from '@actions/phone/use_call_controls';
import {Icon} from '@components/icon';
import {IconButton} from '@components/icon_button';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {useLocale} from '@i18n/locale_context';
import {GUTTER} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {CallStatus} from './call_status';
import {useCallIdentity} from './use_call_identity';

const TEXT_PROPS = {
    size: 14,
    color: 'onPrimary',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
} as const;

const useStyles = createStylesHook(({colors}) => ({
    bar: {
        zIndex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        backgroundColor: colors.successFill,
    },
    endedBar: {backgroundColor: colors.neutralFill},
    summary: {flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 8},
    title: {flexShrink: 1},
}));

export function CallBar({call}: {call: Call}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {translate} = useLocale();
    const {endCall, setMinimized, setMuted} = useCallControls();
    const {title} = useCallIdentity(call.number);

    return (
        <View testID='call.bar' style={[styles.bar, call.end && styles.endedBar, {paddingTop: insets.top}]}>
            <StatusBar style='light' />
            <Touchable
                aria-label={`${translate('calls.returnToCall')}, ${title}`}
                onPress={() => setMinimized(false)}
                style={styles.summary}
            >
                <Icon name={call.end ? 'phone-hangup' : 'phone-in-talk'} size={20} color='onPrimary' />
                <Text weight='semibold' direction='content' style={styles.title} {...TEXT_PROPS}>
                    {title}
                </Text>
                <CallStatus call={call} {...TEXT_PROPS} />
            </Touchable>
            {call.phase === 'connected' && !call.end ? (
                <IconButton
                    icon={call.isMuted ? 'microphone-off' : 'microphone'}
                    color={call.isMuted ? 'successFill' : 'onPrimary'}
                    background={call.isMuted ? 'onPrimary' : 'overlayFill'}
                    label={translate(call.isMuted ? 'calls.unmute' : 'calls.mute')}
                    onPress={() => setMuted(!call.isMuted)}
                />
            ) : null}
            {call.end ? null : (
                <IconButton
                    icon='phone-hangup'
                    color='onPrimary'
                    background='badge'
                    label={translate('calls.hangUp')}
                    onPress={endCall}
                />
            )}
        </View>
    );
}
