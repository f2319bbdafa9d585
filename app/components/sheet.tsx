import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER, MIN_TOUCH_TARGET} from '@theme/dimensions';
import {playLightHaptic} from '@utils/haptics';
import {useBackKey} from '@utils/use_back_key';

import {FieldFocusContext} from './form_scroll_view';
import {BackButton} from './header_bar';
import {useKeyboardHeight} from './keyboard/keyboard_height';
import {KeyboardInset} from './keyboard/keyboard_inset';
import {useCoverBackground} from './modal_background';
import {SheetBackdrop, SheetBackground, SheetFooter, SheetHandle} from './sheet_parts';
import {Text} from './text';
import {useToastStore} from './toast/toast_store';
import {useFieldReveal} from './use_field_reveal';

type Props = {
    isOpen: boolean;
    /** Called when the user dismisses the sheet; not when `isOpen` turns false. */
    onClose: () => void;
    title: string;
    /** Shows a back button, for a second page in the same sheet. Android's back key calls it too. */
    onBack?: () => void;
    headerAction?: ReactNode;
    /** Stays visible below `children` while they scroll. Not for a sheet with `hasTextInput`. */
    footer?: ReactNode;
    /** Opens at full height, so that a field near the top stays visible above the keyboard. */
    hasTextInput?: boolean;
    /** Rendered in a portal: the account's hooks work there, the screen's navigation hooks do not. */
    children: ReactNode;
};

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const TOP_GAP = 24;
const ANIMATION_CONFIG = {duration: 250};

const styles = StyleSheet.create({
    content: {paddingHorizontal: 4, paddingBottom: 12},
    header: {
        minHeight: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginVertical: 4,
        paddingHorizontal: GUTTER,
    },
    title: {flex: 1, paddingVertical: 8},
});

/** Its content is inset by 4 points, so a child that pads itself by `GUTTER` lines up with the title. */
export function Sheet({isOpen, onClose, title, onBack, headerAction, footer, hasTextInput, children}: Props) {
    const insets = useSafeAreaInsets();
    const topInset = insets.top + TOP_GAP;
    const maxHeight = useSafeAreaFrame().height - topInset;
    const keyboardHeight = useKeyboardHeight();
    const {scrollViewRef, contentRef, revealField, trackScrollOffset, setVisibleHeight} = useFieldReveal();
    const [footerHeight, setFooterHeight] = useState(0);
    const bottomInset = footer ? footerHeight : insets.bottom;
    const toastStore = useToastStore();
    const modalRef = useRef<BottomSheetModal>(null);
    // The modal cannot be presented again after dismiss() has been called on it while already dismissed.
    const isPresentedRef = useRef(false);
    // The modal ignores present() during the animation of dismiss(), so it is presented again once that has ended.
    const isDismissingRef = useRef(false);
    const [presentRetryCount, setPresentRetryCount] = useState(0);

    useEffect(() => {
        if (isOpen) {
            Keyboard.dismiss();
            playLightHaptic();
            // A toast would cover the sheet's buttons.
            toastStore.setState({toast: null});
            modalRef.current?.present();
        } else if (isPresentedRef.current) {
            isDismissingRef.current = true;
            modalRef.current?.dismiss();
        }
        isPresentedRef.current = isOpen;
    }, [isOpen, presentRetryCount, toastStore]);

    const handleDismiss = () => {
        const wasDismissing = isDismissingRef.current;
        const wasPresented = isPresentedRef.current;
        isDismissingRef.current = false;
        isPresentedRef.current = false;
        if (wasPresented && wasDismissing) {
            setPresentRetryCount((count) => count + 1);
        } else if (wasPresented) {
            onClose();
        }
    };

    useBackKey(isOpen, onBack ?? onClose);
    useCoverBackground(isOpen);

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            animationConfigs={ANIMATION_CONFIG}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            enableDynamicSizing={!hasTextInput}
            handleComponent={SheetHandle}
            snapPoints={hasTextInput ? FULL_HEIGHT_SNAP_POINTS : undefined}
            stackBehavior='push'
            topInset={topInset}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView
                ref={scrollViewRef}
                keyboardShouldPersistTaps='handled'
                onScroll={hasTextInput ? trackScrollOffset : undefined}
                // The inset below makes the content grow with the keyboard.
                onContentSizeChange={() => setVisibleHeight(maxHeight - keyboardHeight.get())}
            >
                <View ref={contentRef} collapsable={false} onAccessibilityEscape={onClose} style={styles.content}>
                    <View style={styles.header}>
                        {onBack ? <BackButton onPress={onBack} /> : null}
                        <Text
                            role='heading'
                            size={20}
                            weight='semibold'
                            color='title'
                            direction='content'
                            numberOfLines={2}
                            style={styles.title}
                        >
                            {title}
                        </Text>
                        {headerAction}
                    </View>
                    <FieldFocusContext value={revealField}>{children}</FieldFocusContext>
                </View>
                {/* The fields are not BottomSheetTextInputs, or the sheet would avoid the keyboard a second time. */}
                {hasTextInput ? <KeyboardInset background='transparent' /> : <View style={{height: bottomInset}} />}
            </BottomSheetScrollView>
            {footer ? (
                <SheetFooter height={footerHeight} onHeightChange={setFooterHeight}>
                    {footer}
                </SheetFooter>
            ) : null}
        </BottomSheetModal>
    );
}
