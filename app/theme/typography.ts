import type {TextStyle} from 'react-native';

export const FONT_FAMILIES = {
    regular: 'IBMPlexSansArabic_400Regular',
    medium: 'IBMPlexSansArabic_500Medium',
    semibold: 'IBMPlexSansArabic_600SemiBold',
};

const LINE_HEIGHTS = {11: 16, 12: 17, 13: 19, 14: 20, 15: 21, 16: 23, 17: 24, 20: 28, 28: 40};

export type FontSize = keyof typeof LINE_HEIGHTS;
export type FontWeight = keyof typeof FONT_FAMILIES;

/** The 200% that WCAG asks for. iOS goes up to 357%, at which one word no longer fits a line. */
export const FONT_SCALE_LIMIT = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** For text in a control whose height is fixed: bar labels, badges, chips. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** A heading grows less than body text, as the platforms' own headings do. */
export function getFontScaleLimit(size: FontSize): number {
    return Math.min(FONT_SCALE_LIMIT, MAX_SCALED_FONT_SIZE / size);
}

export function getFontStyle(size: FontSize, weight: FontWeight = 'regular') {
    return {
        fontFamily: FONT_FAMILIES[weight],
        fontSize: size,
        lineHeight: LINE_HEIGHTS[size],
        includeFontPadding: false,
    } satisfies TextStyle;
}
