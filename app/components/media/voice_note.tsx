import {ActivityIndicator, View} from 'react-native';

import {formatDuration} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {getHitSlop, RADII} from '@theme/dimensions';
import {createStylesHook, useTheme} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Icon, type IconName} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {ProgressRing} from './progress_ring';
import {SeekBar} from './seek_bar';

type Props = {
    state: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
    waveform: number[] | null;
    positionSeconds: number;
    /** 0 while unknown. */
    durationSeconds: number;
    speed: number;
    uploadFraction: number | undefined;
    isOutgoing: boolean;
    onToggle: () => void;
    onSeek: (fraction: number) => void;
    onChangeSpeed: () => void;
    onLongPress?: () => void;
};

const BUTTON_SIZE = 34;
const SPEED_HEIGHT = 22;

const ICONS = {idle: 'play', paused: 'play', playing: 'pause', failed: 'refresh'} satisfies Record<string, IconName>;

const useStyles = createStylesHook(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: 6},
    button: {
        width: BUTTON_SIZE,
        height: BUTTON_SIZE,
        borderRadius: BUTTON_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.primaryTint,
    },
    outgoingButton: {backgroundColor: colors.surface},
    time: {minWidth: 28, fontVariant: ['tabular-nums']},
    speed: {
        minWidth: 36,
        minHeight: SPEED_HEIGHT,
        justifyContent: 'center',
        borderRadius: RADII.tag,
        backgroundColor: colors.fill,
    },
}));

export function VoiceNote(props: Props) {
    const {state, waveform, positionSeconds, durationSeconds, speed, uploadFraction, isOutgoing} = props;
    const styles = useStyles();
    const {colors} = useTheme();
    const {translate} = useLocale();
    const shownSeconds = positionSeconds > 0 ? positionSeconds : durationSeconds;
    const speedText = `${speed}×`;
    const labelProps = {
        size: 12,
        align: 'center',
        direction: 'ltr',
        maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
    } as const;

    return (
        <View>
            <View style={[styles.row, {direction: 'ltr'}]}>
                <Touchable
                    aria-label={translate(state === 'playing' || state === 'loading' ? 'media.pause' : 'media.play')}
                    hitSlop={getHitSlop(BUTTON_SIZE)}
                    onPress={props.onToggle}
                    onLongPress={props.onLongPress}
                    style={[styles.button, isOutgoing && styles.outgoingButton]}
                >
                    {state === 'loading' ? (
                        <ActivityIndicator color={colors.link} />
                    ) : (
                        <Icon name={ICONS[state]} size={22} color='link' />
                    )}
                    {uploadFraction === undefined ? null : (
                        <ProgressRing fraction={uploadFraction} size={BUTTON_SIZE} color='link' />
                    )}
                </Touchable>
                <SeekBar
                    waveform={waveform}
                    fraction={durationSeconds > 0 ? positionSeconds / durationSeconds : 0}
                    onSeek={props.onSeek}
                />
                <Text {...labelProps} weight='semibold' color='title' style={styles.time}>
                    {shownSeconds > 0 ? formatDuration(shownSeconds) : ''}
                </Text>
                <Touchable
                    aria-label={translate('media.speed', {speed: speedText})}
                    hitSlop={getHitSlop(SPEED_HEIGHT)}
                    onPress={props.onChangeSpeed}
                    style={styles.speed}
                >
                    <Text {...labelProps} weight='medium'>
                        {speedText}
                    </Text>
                </Touchable>
            </View>
            {state === 'failed' ? (
                <Text role='alert' size={12} color='secondaryText' onPress={props.onToggle}>
                    {translate('media.loadFailed')}
                </Text>
            ) : null}
        </View>
    );
}
