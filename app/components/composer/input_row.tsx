import type {ReactNode} from 'react';
import {PixelRatio, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {useLocale} from '@i18n/locale_context';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {getFontStyle} from '@theme/typography';

import {IconButton} from '../icon_button';
import {TextInput, type TextInputProps} from '../text_input';

type Props = {
    inputProps: TextInputProps;
    canSend: boolean;
    onSend: () => void;
    leadingButton?: ReactNode;
    /** Shown inside the field, after the text. */
    triggerKeys?: ReactNode;
    /** When given, it replaces Send. */
    recordButton?: ReactNode;
};

const FONT_SIZE = 16;
const MAX_LINE_COUNT = 5;
/** With large text, five lines would not fit between the header and the keyboard. */
const MAX_SCREEN_HEIGHT_RATIO = 0.21;
const FIELD_HEIGHT = 40;
const BORDER_WIDTH = 1;
const LINE_HEIGHT = getFontStyle(FONT_SIZE).lineHeight;
const VERTICAL_PADDING = (FIELD_HEIGHT - LINE_HEIGHT) / 2 - BORDER_WIDTH;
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
        paddingTop: VERTICAL_PADDING,
        paddingBottom: VERTICAL_PADDING,
        marginStart: 14,
        marginEnd: 6,
    },
}));

/** The input grows with its text up to five lines. It has no `maxLength`, which would truncate pasted text. */
export function InputRow({inputProps, canSend, onSend, leadingButton, triggerKeys, recordButton}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const maxHeight = Math.min(
        MAX_LINE_COUNT * LINE_HEIGHT * PixelRatio.getFontScale() + 2 * VERTICAL_PADDING,
        MAX_SCREEN_HEIGHT_RATIO * useSafeAreaFrame().height,
    );
    return (
        <View style={styles.row}>
            {leadingButton ? <View style={styles.button}>{leadingButton}</View> : null}
            <View style={styles.field}>
                <TextInput
                    multiline
                    aria-label={translate('composer.inputLabel')}
                    size={FONT_SIZE}
                    style={[styles.input, {maxHeight}]}
                    {...inputProps}
                />
                {triggerKeys}
            </View>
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
