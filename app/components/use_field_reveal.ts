import {useCallback, useRef} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent, ScrollView, View} from 'react-native';

/** Leaves room below the focused field for its error and the start of what follows. */
const SPACE_BELOW_FIELD = 80;

/** Leaves room for the field's label, and takes precedence over `SPACE_BELOW_FIELD`. */
const SPACE_ABOVE_FIELD = 16;

/** Scrolls the focused field into the part of a scroll view that the keyboard leaves visible. */
export function useFieldReveal() {
    const scrollViewRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const focusedFieldRef = useRef<View>(null);
    const viewportRef = useRef({height: Infinity, offset: 0});

    const revealField = useCallback((field: View | null) => {
        focusedFieldRef.current = field;
        if (!contentRef.current) {
            return;
        }
        field?.measureLayout(contentRef.current, (_x, fieldTop, _width, fieldHeight) => {
            const requiredOffset = Math.min(
                fieldTop + fieldHeight + SPACE_BELOW_FIELD - viewportRef.current.height,
                fieldTop - SPACE_ABOVE_FIELD,
            );
            if (requiredOffset > viewportRef.current.offset) {
                scrollViewRef.current?.scrollTo({y: requiredOffset, animated: false});
            }
        });
    }, []);

    function trackScrollOffset({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>): void {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
    }

    function setVisibleHeight(height: number): void {
        viewportRef.current.height = height;
        revealField(focusedFieldRef.current);
    }

    return {scrollViewRef, contentRef, revealField, trackScrollOffset, setVisibleHeight};
}
