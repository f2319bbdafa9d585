import {Text as NativeText, Platform, type TextProps as NativeTextProps} from 'react-native';

import {getTextDirection, type TextDirection} from '@domain/text_direction';
import {useLocale} from '@i18n/locale_context';
import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';
import {FONT_FAMILIES, getFontScaleLimit, getFontStyle, type FontSize, type FontWeight} from '@theme/typography';

type TextSpanProps = NativeTextProps & {color?: ColorName; weight?: FontWeight};

type TextProps = TextSpanProps & {
    size?: FontSize;
    /** Relative to the layout direction. */
    align?: 'start' | 'center' | 'end';
    /** The reading direction; the app's by default. `content` takes it from a string child: use it for users' text. */
    direction?: TextDirection | 'content';
};

// React Native swaps 'left' and 'right' in a right-to-left layout, and iOS does so only when textAlign is set.
const TEXT_ALIGNMENTS = {start: 'left', center: 'center', end: 'right'} as const;

const DIRECTION_MARKS: Record<TextDirection, string> = {ltr: '\u200e', rtl: '\u200f'};

export function Text({
    size = 16,
    weight,
    color = 'text',
    align = 'start',
    direction,
    style,
    children,
    ...props
}: TextProps) {
    const {colors} = useTheme();
    const locale = useLocale();
    const content = typeof children === 'string' ? children : '';
    const writingDirection =
        direction === 'content' ? (getTextDirection(content) ?? 'ltr') : (direction ?? locale.direction);
    const textStyle = {
        ...getFontStyle(size, weight),
        color: colors[color],
        textAlign: TEXT_ALIGNMENTS[align],
        writingDirection,
    };
    // Android ignores writingDirection. It follows the first letter or else the layout, which would reverse a number.
    const needsMark = Platform.OS === 'android' && writingDirection !== (getTextDirection(content) ?? locale.direction);
    return (
        <NativeText maxFontSizeMultiplier={getFontScaleLimit(size)} style={[textStyle, style]} {...props}>
            {needsMark ? (
                <>
                    {DIRECTION_MARKS[writingDirection]}
                    {children}
                </>
            ) : (
                children
            )}
        </NativeText>
    );
}

/** A run inside a `Text`. It inherits whatever it does not set. */
export function TextSpan({color, weight, style, ...props}: TextSpanProps) {
    const {colors} = useTheme();
    return (
        <NativeText
            style={[color && {color: colors[color]}, weight && {fontFamily: FONT_FAMILIES[weight]}, style]}
            {...props}
        />
    );
}
