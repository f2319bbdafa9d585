import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {createStylesHook} from '@theme/theme_context';

import {useToastOffset} from '../toast/toast_store';

type Props = {
    isNote?: boolean;
    /** Toasts stay above the composer only while its screen is focused. */
    isScreenFocused: boolean;
    modeRow?: ReactNode;
    /** The quote and the attachments. They scroll when the keyboard leaves too little room, and yield to suggestions. */
    previews?: ReactNode;
    suggestions?: ReactNode;
    children: ReactNode;
};

const useStyles = createStylesHook(({colors}) => ({
    panel: {
        flexShrink: 1,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
        backgroundColor: colors.surface,
    },
    notePanel: {borderTopColor: colors.noteBorder, backgroundColor: colors.noteBackground},
    withoutModeRow: {paddingTop: 8},
    previews: {flexGrow: 0},
    suggestions: {
        position: 'absolute',
        top: 0,
        start: 0,
        end: 0,
        justifyContent: 'flex-end',
        padding: 8,
        pointerEvents: 'box-none',
    },
}));

/**
 * Must be the last child of the view that holds the thread. The suggestions are a sibling of the panel and cover that
 * view, because Android does not scroll a list that lies outside its parent's bounds.
 */
export function Composer({isNote, isScreenFocused, modeRow, previews, suggestions, children}: Props) {
    const styles = useStyles();
    const [panelHeight, setPanelHeight] = useState(0);
    useToastOffset(isScreenFocused ? panelHeight : 0);
    return (
        <>
            {suggestions ? <View style={[styles.suggestions, {bottom: panelHeight}]}>{suggestions}</View> : null}
            <View
                testID='composer'
                style={[styles.panel, isNote && styles.notePanel, !modeRow && styles.withoutModeRow]}
                onLayout={({nativeEvent}) => setPanelHeight(nativeEvent.layout.height)}
            >
                {modeRow}
                {previews && !suggestions ? (
                    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='always' style={styles.previews}>
                        {previews}
                    </ScrollView>
                ) : null}
                {children}
            </View>
        </>
    );
}
