import {useImperativeHandle, useRef, type Ref} from 'react';
import {TextInput as NativeTextInput, StyleSheet, type TextInputProps as NativeTextInputProps} from 'react-native';

import {getTextDirection, type TextDirection} from '@domain/text_direction';
import {useLocale} from '@i18n/locale_context';
import {useTheme} from '@theme/theme_context';
import {getFontScaleLimit, getFontStyle, type FontSize} from '@theme/typography';

export type TextInputHandle = {focus: () => void};

export type TextInputProps = NativeTextInputProps & {
    ref?: Ref<TextInputHandle>;
    size?: FontSize;
    /** Fixes the reading direction, for an address or a number. By default it follows the typed text. */
    direction?: TextDirection;
};

const styles = StyleSheet.create({input: {padding: 0}});

/** The unstyled input that every field builds on. */
export function TextInput({ref, size = 16, direction, style, ...props}: TextInputProps) {
    const {colors, scheme} = useTheme();
    const locale = useLocale();

    const inputRef = useRef<NativeTextInput>(null);
    useImperativeHandle(ref, () => ({focus: () => inputRef.current?.focus()}));

    const letterDirection = getTextDirection(props.value ?? '');
    const contentDirection = props.value ? (letterDirection ?? 'ltr') : locale.direction;
    const alignmentDirection = (props.multiline ? letterDirection : null) ?? locale.direction;
    const {lineHeight, ...fontStyle} = getFontStyle(size);
    return (
        <NativeTextInput
            ref={inputRef}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={getFontScaleLimit(size)}
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.link}
            style={[
                styles.input,
                fontStyle,
                // A line height shifts the text of a single-line input on iOS.
                props.multiline && {lineHeight},
                {
                    color: colors.title,
                    // Unlike a Text, an input does not swap 'left' and 'right' in a right-to-left layout.
                    textAlign: alignmentDirection === 'rtl' ? 'right' : 'left',
                    writingDirection: direction ?? contentDirection,
                },
                style,
            ]}
            {...props}
        />
    );
}
