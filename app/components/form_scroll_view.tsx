import {createContext, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useFieldReveal} from './use_field_reveal';

/** A `TextField` passes its view on focus, so that the enclosing form can keep it visible. */
export const FieldFocusContext = createContext<((field: View | null) => void) | null>(null);

const styles = StyleSheet.create({
    scrollView: {flex: 1},
    grow: {flexGrow: 1},
    content: {flexGrow: 1, paddingHorizontal: 24, paddingTop: 24, paddingBottom: 8},
});

/** Scrolls the focused field into view whenever the keyboard shrinks the form. */
export function FormScrollView({children}: {children: ReactNode}) {
    const {scrollViewRef, contentRef, revealField, trackScrollOffset, setVisibleHeight} = useFieldReveal();
    return (
        <ScrollView
            ref={scrollViewRef}
            style={styles.scrollView}
            contentContainerStyle={styles.grow}
            keyboardShouldPersistTaps='handled'
            scrollEventThrottle={16}
            onScroll={trackScrollOffset}
            onLayout={({nativeEvent}) => setVisibleHeight(nativeEvent.layout.height)}
        >
            <View ref={contentRef} collapsable={false} style={styles.content}>
                <FieldFocusContext value={revealField}>{children}</FieldFocusContext>
            </View>
        </ScrollView>
    );
}
