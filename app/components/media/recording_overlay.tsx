import {useKeepAwake} from 'expo-keep-awake';
import {StyleSheet, View} from 'react-native';

import {MAX_VOICE_NOTE_SECONDS} from '@domain/limits';
import {formatDuration} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {createStylesHook} from '@theme/theme_context';

import {Icon} from '../icon';
import {IconButton} from '../icon_button';
import {KeyboardInset} from '../keyboard/keyboard_inset';
import {Text} from '../text';
import {useAnnouncement} from '../use_announcement';
import {Waveform, WAVEFORM_BAR_COUNT} from './waveform';

type Props = {
    /** `cancelling`: the finger has slid up, so releasing it discards the recording. */
    mode: 'held' | 'cancelling' | 'hands_free';
    levels: readonly number[];
    durationSeconds: number;
    onSend: () => void;
    onDiscard: () => void;
};

const SILENCE = Array<number>(WAVEFORM_BAR_COUNT).fill(0);

const useStyles = createStylesHook(({colors}) => ({
    center: {flex: 1, alignItems: 'center', justifyContent: 'center'},
    modalScreen: {backgroundColor: colors.shadow},
    passiveScreen: {pointerEvents: 'none'},
    card: {
        width: 264,
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 16,
        paddingVertical: 24,
        borderRadius: 16,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colors.overlayFill,
        backgroundColor: colors.overlay,
    },
    cancellingCard: {backgroundColor: colors.badge},
    time: {fontVariant: ['tabular-nums']},
    buttons: {flexDirection: 'row', gap: 40, marginTop: 4},
}));

export function RecordingOverlay({mode, levels, durationSeconds, onSend, onDiscard}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const isHandsFree = mode === 'hands_free';
    const isCancelling = mode === 'cancelling';
    const limitNotice = durationSeconds >= MAX_VOICE_NOTE_SECONDS ? translate('media.recordingFull') : null;
    useAnnouncement(limitNotice);
    // The screen's automatic lock would interrupt a hands-free recording.
    useKeepAwake(undefined, {suppressDeactivateWarnings: true});
    const buttonProps = {size: 52, iconSize: 24, color: 'onPrimary'} as const;
    return (
        <View
            onAccessibilityEscape={onDiscard}
            style={[StyleSheet.absoluteFill, isHandsFree ? styles.modalScreen : styles.passiveScreen]}
        >
            <KeyboardInset background='transparent'>
                <View style={styles.center}>
                    <View style={[styles.card, isCancelling && styles.cancellingCard]}>
                        <Icon name={isCancelling ? 'trash-can-outline' : 'microphone'} size={36} color='onPrimary' />
                        <Waveform levels={[...SILENCE, ...levels].slice(-WAVEFORM_BAR_COUNT)} color='onPrimary' />
                        <Text role='timer' weight='semibold' color='onPrimary' direction='ltr' style={styles.time}>
                            {`${formatDuration(durationSeconds)} / ${formatDuration(MAX_VOICE_NOTE_SECONDS)}`}
                        </Text>
                        {limitNotice ? (
                            <Text role='alert' size={13} weight='medium' color='onPrimary' align='center'>
                                {limitNotice}
                            </Text>
                        ) : null}
                        {isHandsFree ? (
                            <View style={styles.buttons}>
                                <IconButton
                                    {...buttonProps}
                                    icon='trash-can-outline'
                                    label={translate('media.discardRecording')}
                                    background='overlayFill'
                                    onPress={onDiscard}
                                />
                                <IconButton
                                    {...buttonProps}
                                    icon='send'
                                    label={translate('media.sendRecording')}
                                    background='primary'
                                    onPress={onSend}
                                />
                            </View>
                        ) : (
                            <Text size={13} color={isCancelling ? 'onPrimary' : 'overlaySecondaryText'} align='center'>
                                {translate(isCancelling ? 'media.releaseToCancel' : 'media.releaseToSend')}
                            </Text>
                        )}
                    </View>
                </View>
            </KeyboardInset>
        </View>
    );
}
