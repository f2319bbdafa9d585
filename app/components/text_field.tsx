import {useContext, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {FieldFocusContext} from './form_scroll_view';
import {InlineError} from './inline_error';
import {Text} from './text';
import {TextInput, type TextInputProps} from './text_input';

type Props = TextInputProps & {label: string; error?: string; trailing?: ReactNode};

const useStyles = createStylesHook(({colors}) => ({
    field: {gap: 6},
    box: {flexDirection: 'row', alignItems: 'center', paddingEnd: 6},
    outline: {
        position: 'absolute',
        inset: 0,
        pointerEvents: 'none',
        borderWidth: 1,
        borderRadius: RADII.field,
        borderColor: colors.outline,
    },
    focusedOutline: {borderWidth: 2, borderColor: colors.link},
    errorOutline: {borderWidth: 2, borderColor: colors.error},
    label: {position: 'absolute', top: -9, start: 11, paddingHorizontal: 4, backgroundColor: colors.surface},
    input: {flex: 1, minWidth: 0, minHeight: 52, marginStart: 15, marginEnd: 9, paddingVertical: 12},
}));

/** An outlined field with its label and error. It belongs on the `surface` colour. */
export function TextField({label, error, trailing, onFocus, onBlur, ...inputProps}: Props) {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const fieldRef = useRef<View>(null);
    const reportFocus = useContext(FieldFocusContext);
    const labelColor = isFocused ? 'link' : 'secondaryText';
    return (
        <View ref={fieldRef} collapsable={false} style={styles.field}>
            <View style={styles.box}>
                <View style={[styles.outline, isFocused && styles.focusedOutline, !!error && styles.errorOutline]} />
                <TextInput
                    aria-label={label}
                    style={styles.input}
                    onFocus={(event) => {
                        setIsFocused(true);
                        reportFocus?.(fieldRef.current);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        reportFocus?.(null);
                        onBlur?.(event);
                    }}
                    {...inputProps}
                />
                {trailing}
                <Text
                    aria-hidden
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    size={12}
                    color={error ? 'error' : labelColor}
                    style={styles.label}
                >
                    {label}
                </Text>
            </View>
            {error ? <InlineError message={error} /> : null}
        </View>
    );
}
