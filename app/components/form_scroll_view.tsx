import {createContext, useCallback, useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

/** A `TextField` passes its view on focus, so that the enclosing form can keep it visible. */
export const FieldFocusContext = createContext<((field: View | null) => void) | null>(null);

/** Leaves room below the focused field for its error and the start of what follows. */
const SPACE_BELOW_FIELD = 80;

const styles = StyleSheet.create({
    scrollView: {flex: 1},
    grow: {flexGrow: 1},
    content: {flexGrow: 1, paddingHorizontal: 24, paddingTop: 24, paddingBottom: 8},
});

/** Scrolls the focused field into view whenever the keyboard shrinks the form. */
export function FormScrollView({children}: {children: ReactNode}) {
    const scrollViewRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const focusedFieldRef = useRef<View>(null);
    const viewportRef = useRef({height: 0, offset: 0});

    const revealField = useCallback((field: View | null) => {
        focusedFieldRef.current = field;
        if (!contentRef.current) {
            return;
        }
        field?.measureLayout(contentRef.current, (_x, fieldTop, _width, fieldHeight) => {
            const requiredOffset = fieldTop + fieldHeight + SPACE_BELOW_FIELD - viewportRef.current.height;
            if (requiredOffset > viewportRef.current.offset) {
                scrollViewRef.current?.scrollTo({y: requiredOffset, animated: false});
            }
        });
    }, []);

    return (
        <ScrollView
            ref={scrollViewRef}
            style={styles.scrollView}
            contentContainerStyle={styles.grow}
            keyboardShouldPersistTaps='handled'
            scrollEventThrottle={16}
            onScroll={({nativeEvent}) => {
                viewportRef.current.offset = nativeEvent.contentOffset.y;
            }}
            onLayout={({nativeEvent}) => {
                viewportRef.current.height = nativeEvent.layout.height;
                revealField(focusedFieldRef.current);
            }}
        >
            <View ref={contentRef} collapsable={false} style={styles.content}>
                <FieldFocusContext value={revealField}>{children}</FieldFocusContext>
            </View>
        </ScrollView>
    );
}
