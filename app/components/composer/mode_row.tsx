import {StyleSheet, View} from 'react-native';

import {MESSAGE_KINDS, type MessageKind} from '@domain/message';
import {useLocale} from '@i18n/locale_context';
import {getHitSlop, MIN_TOUCH_TARGET} from '@theme/dimensions';
import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Icon} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';

export type ModeHint = {text: string; color: ColorName};

type Props = {mode: MessageKind; hint: ModeHint | null; onChangeMode: (mode: MessageKind) => void};

const ROW_HEIGHT = 40;
const HIT_SLOP = {top: getHitSlop(ROW_HEIGHT), bottom: getHitSlop(ROW_HEIGHT)};

const SELECTED_COLORS: Record<MessageKind, {background: ColorName; foreground: ColorName}> = {
    reply: {background: 'primaryTint', foreground: 'link'},
    note: {background: 'noteTag', foreground: 'onNoteTag'},
};
const UNSELECTED_COLORS = {background: 'transparent', foreground: 'secondaryText'} as const;

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12},
    options: {flexDirection: 'row', gap: 6},
    option: {minHeight: ROW_HEIGHT, justifyContent: 'center'},
    pill: {
        minWidth: MIN_TOUCH_TARGET,
        minHeight: 26,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 12,
        borderRadius: ROW_HEIGHT / 2,
    },
    hint: {flex: 1},
});

export function ModeRow({mode, hint, onChangeMode}: Props) {
    const {translate} = useLocale();
    const {colors} = useTheme();

    function renderOption(option: MessageKind) {
        const {background, foreground} = option === mode ? SELECTED_COLORS[option] : UNSELECTED_COLORS;
        const label = translate(`composer.${option}`);
        return (
            <Touchable
                key={option}
                role='radio'
                aria-label={label}
                aria-checked={option === mode}
                hitSlop={HIT_SLOP}
                onPress={() => onChangeMode(option)}
                style={styles.option}
            >
                <View style={[styles.pill, {backgroundColor: colors[background]}]}>
                    {option === 'note' ? <Icon name='lock-outline' size={14} color={foreground} /> : null}
                    <Text
                        size={13}
                        weight='semibold'
                        color={foreground}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    >
                        {label}
                    </Text>
                </View>
            </Touchable>
        );
    }

    return (
        <View style={styles.row}>
            <View role='radiogroup' style={styles.options}>
                {MESSAGE_KINDS.map(renderOption)}
            </View>
            {hint ? (
                <Text
                    size={12}
                    align='end'
                    color={hint.color}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    style={styles.hint}
                >
                    {hint.text}
                </Text>
            ) : null}
        </View>
    );
}
