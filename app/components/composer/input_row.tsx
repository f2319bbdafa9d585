import {useImperativeHandle, useRef, type ReactNode} from 'react';
import {PixelRatio, Pressable, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {useLocale} from '@i18n/locale_context';
import {getHitSlop, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {FONT_SCALE_LIMIT, getFontStyle} from '@theme/typography';

import {IconButton} from '../icon_button';
import {TextInput, type TextInputHandle, type TextInputProps} from '../text_input';

type Props = {
    inputProps: TextInputProps;
    canSend: boolean;
    onSend: () => void;
    hasAttachments?: boolean;
    leadingButton?: ReactNode;
    /** Shown inside the field, after the text. */
    triggerKeys?: ReactNode;
    /** When given, it replaces Send. */
    recordButton?: ReactNode;
};

const FONT_SIZE = 16;
const MAX_LINE_COUNT = 5;
/** Shares of the screen's height. With the keyboard open, a small screen has no room for a taller input. */
const MAX_HEIGHT_RATIO = 0.2;
const MAX_HEIGHT_RATIO_WITH_ATTACHMENTS = 0.1;
const FIELD_HEIGHT = 40;
const BORDER_WIDTH = 1;
const LINE_HEIGHT = getFontStyle(FONT_SIZE).lineHeight;
const VERTICAL_MARGIN = (FIELD_HEIGHT - LINE_HEIGHT) / 2 - BORDER_WIDTH;
const FIELD_HIT_SLOP = {top: getHitSlop(FIELD_HEIGHT), bottom: getHitSlop(FIELD_HEIGHT)};
const SEND_BUTTON_SIZE = 36;

const useStyles = createStylesHook(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: 6, paddingHorizontal: 10, paddingBottom: 8},
    button: {minWidth: SEND_BUTTON_SIZE, height: FIELD_HEIGHT, alignItems: 'center', justifyContent: 'center'},
    field: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'flex-end',
        paddingEnd: 4,
        borderWidth: BORDER_WIDTH,
        borderRadius: RADII.input,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    input: {
        flex: 1,
        minWidth: 0,
        marginVertical: VERTICAL_MARGIN,
        marginStart: 14,
        marginEnd: 6,
    },
}));

/** The input grows with its text up to five lines. It has no `maxLength`, which would truncate pasted text. */
export function InputRow({
    inputProps: {ref, ...inputProps},
    canSend,
    onSend,
    hasAttachments,
    leadingButton,
    triggerKeys,
    recordButton,
}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const inputRef = useRef<TextInputHandle>(null);
    const focusInput = () => inputRef.current?.focus();
    useImperativeHandle(ref, () => ({focus: focusInput}));

    const lineHeight = LINE_HEIGHT * Math.min(PixelRatio.getFontScale(), FONT_SCALE_LIMIT);
    const heightRatio = hasAttachments ? MAX_HEIGHT_RATIO_WITH_ATTACHMENTS : MAX_HEIGHT_RATIO;
    const fittingLineCount = Math.floor((heightRatio * useSafeAreaFrame().height) / lineHeight);
    const maxHeight = Math.min(MAX_LINE_COUNT, Math.max(1, fittingLineCount)) * lineHeight;
    return (
        <View style={styles.row}>
            {leadingButton ? <View style={styles.button}>{leadingButton}</View> : null}
            {/* The input is one line high, and Android ignores its hitSlop. */}
            <Pressable
                accessible={false}
                focusable={false}
                hitSlop={FIELD_HIT_SLOP}
                onPress={focusInput}
                style={styles.field}
            >
                <TextInput
                    ref={inputRef}
                    multiline
                    aria-label={translate('composer.inputLabel')}
                    size={FONT_SIZE}
                    style={[styles.input, {maxHeight}]}
                    {...inputProps}
                />
                {triggerKeys}
            </Pressable>
            <View style={styles.button}>
                {recordButton ?? (
                    <IconButton
                        icon='send'
                        label={translate('composer.send')}
                        size={SEND_BUTTON_SIZE}
                        iconSize={18}
                        color='onPrimary'
                        background='primary'
                        isDisabled={!canSend}
                        onPress={onSend}
                    />
                )}
            </View>
        </View>
    );
}
