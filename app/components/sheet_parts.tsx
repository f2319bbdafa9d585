import {
    BottomSheetBackdrop,
    useBottomSheet,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLocale} from '@i18n/locale_context';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {Touchable} from './touchable';

type FooterProps = {height: number; onHeightChange: (height: number) => void; children: ReactNode};

const useStyles = createStylesHook(({colors}) => ({
    fill: {flex: 1},
    background: {
        borderTopStartRadius: RADII.sheet,
        borderTopEndRadius: RADII.sheet,
        backgroundColor: colors.surface,
        pointerEvents: 'none',
    },
    handle: {alignItems: 'center', paddingTop: 8},
    indicator: {width: 40, height: 4, borderRadius: 2, backgroundColor: colors.divider},
    footer: {paddingHorizontal: 20, paddingTop: 8, backgroundColor: colors.surface},
}));

// The library's own background and handle are screen reader stops with English labels and no action.
export function SheetBackground({style}: BottomSheetBackgroundProps) {
    return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
    const styles = useStyles();
    return (
        <View style={styles.handle}>
            <View style={styles.indicator} />
        </View>
    );
}

/** Overlaps the last `height` points of the scroll view, because the sheet sizes itself by that view's content alone. */
export function SheetFooter({height, onHeightChange, children}: FooterProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View
            style={[styles.footer, {marginTop: -height, paddingBottom: insets.bottom + 12}]}
            onLayout={({nativeEvent}) => onHeightChange(Math.round(nativeEvent.layout.height))}
        >
            {children}
        </View>
    );
}

export function SheetBackdrop(props: BottomSheetBackdropProps) {
    const styles = useStyles();
    const {translate} = useLocale();
    const {close} = useBottomSheet();
    return (
        <BottomSheetBackdrop
            {...props}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            opacity={0.6}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            pressBehavior='none'
        >
            <Touchable
                aria-label={translate('common.close')}
                // Without it VoiceOver would tap the centre of the screen, which can be a row of the sheet.
                onAccessibilityTap={() => close()}
                onPress={() => close()}
                style={styles.fill}
            />
        </BottomSheetBackdrop>
    );
}
