import {useCallback, useRef, useState} from 'react';
import {
    FlatList,
    Platform,
    StyleSheet,
    View,
    type ListRenderItemInfo,
    type NativeScrollEvent,
    type NativeSyntheticEvent,
} from 'react-native';

import {JumpButton} from './jump_button';
import {MessageContext, type MessageContextValue} from './message_context';
import {PagingIndicator} from './paging_indicator';
import {ThreadRowView} from './thread_row_view';
import {countNewMessages, type ThreadRow} from './thread_rows';
import {useScrollTarget, type ScrollTarget} from './use_scroll_target';

type Props = {
    /** From `buildThreadRows`. */
    rows: ThreadRow[];
    context: MessageContextValue;
    scrollTarget: ScrollTarget;
    /** Of the whole thread, which `rows` may not reach. */
    lastSequence: number;
    hasOlder: boolean;
    hasNewer: boolean;
    isOffline: boolean;
    onLoadOlder: () => void;
    onLoadNewer: () => void;
    onJumpToLatest: () => void;
};

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 80;
const FOLLOW_POSITION = {minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE};
const HOLD_POSITION = {minIndexForVisible: 0};
const INITIAL_ROW_COUNT = 20;
const PREFETCH_VIEWPORT_COUNT = 1;

const styles = StyleSheet.create({fill: {flex: 1}, content: {paddingVertical: 8}});

function getRowKey(row: ThreadRow): string {
    return row.key;
}

export function MessageList(props: Props) {
    const {rows, context, scrollTarget, lastSequence, hasOlder, hasNewer, isOffline} = props;
    const listRef = useRef<FlatList<ThreadRow>>(null);
    const {targetIndex, highlightedKey, releaseTarget, handleScrollFailure} = useScrollTarget(
        listRef,
        rows,
        scrollTarget,
    );
    const [initialRowCount] = useState(Math.max(targetIndex, 0) + INITIAL_ROW_COUNT);
    /** The thread's last sequence when the user scrolled away from it. Null while the list follows. */
    const [lastSeenSequence, setLastSeenSequence] = useState<number | null>(null);

    const handleScroll = ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
        const offset = nativeEvent.contentOffset.y;
        setLastSeenSequence(offset > FOLLOW_DISTANCE ? (lastSeenSequence ?? lastSequence) : null);
        // onStartReached would also fire on the first layout, before the list has scrolled to its target.
        if (hasNewer && offset < nativeEvent.layoutMeasurement.height * PREFETCH_VIEWPORT_COUNT) {
            props.onLoadNewer();
        }
    };

    const renderRow = useCallback(
        ({item}: ListRenderItemInfo<ThreadRow>) => (
            <ThreadRowView row={item} isHighlighted={item.key === highlightedKey} />
        ),
        [highlightedKey],
    );

    return (
        <MessageContext value={context}>
            <View style={styles.fill}>
                <FlatList
                    ref={listRef}
                    testID='thread.list'
                    inverted
                    data={rows}
                    renderItem={renderRow}
                    keyExtractor={getRowKey}
                    contentContainerStyle={styles.content}
                    initialNumToRender={initialRowCount}
                    windowSize={11}
                    keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
                    keyboardShouldPersistTaps='handled'
                    maintainVisibleContentPosition={hasNewer ? HOLD_POSITION : FOLLOW_POSITION}
                    ListHeaderComponent={hasNewer ? <PagingIndicator isOffline={isOffline} /> : null}
                    ListFooterComponent={hasOlder ? <PagingIndicator isOffline={isOffline} /> : null}
                    onEndReached={hasOlder ? props.onLoadOlder : null}
                    onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
                    onScroll={handleScroll}
                    onScrollBeginDrag={releaseTarget}
                    onScrollToIndexFailed={handleScrollFailure}
                    scrollEventThrottle={32}
                />
                {hasNewer || lastSeenSequence !== null ? (
                    <JumpButton
                        newMessageCount={countNewMessages(
                            rows,
                            lastSeenSequence ?? lastSequence,
                            context.directory.currentAgentId,
                        )}
                        onPress={props.onJumpToLatest}
                    />
                ) : null}
            </View>
        </MessageContext>
    );
}
