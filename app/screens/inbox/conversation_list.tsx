import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, useEffect, useState} from 'react';

import {NO_SCROLL_ANCHORING} from '@components/scroll_anchoring';
import type {Conversation} from '@domain/conversation';
import type {InboxList} from '@queries/inbox/use_inbox_lists';
import {useCurrentAgent} from '@session/session_context';

import {ListFooter} from './list_footer';
import {ConversationRow} from './row/conversation_row';
import type {RowAction} from './row/row_actions';
import {useRefreshControl} from './use_refresh_control';
import {useRowSources} from './use_row_sources';

type Props = {
    list: InboxList;
    isStatusShown: boolean;
    onRowAction: (action: RowAction, conversation: Conversation) => void;
};

function getConversationId({id}: Conversation): string {
    return id;
}

export function ConversationList({list, isStatusShown, onRowAction}: Props) {
    const currentAgent = useCurrentAgent();
    const getRowSources = useRowSources(isStatusShown);
    const refreshControl = useRefreshControl();
    const [swipedRowId, setSwipedRowId] = useState<string | null>(null);

    // onEndReached fires once for each length, which is too few when a page adds no row that matches the filters.
    const rowCount = list.conversations?.length ?? 0;
    const [endReachedAtRowCount, setEndReachedAtRowCount] = useState(0);
    const {loadMore} = list;
    useEffect(() => {
        if (rowCount <= endReachedAtRowCount) {
            loadMore();
        }
    }, [rowCount, endReachedAtRowCount, loadMore]);

    const handleRowAction = useCallback(
        (action: RowAction, conversation: Conversation) => {
            setSwipedRowId(null);
            onRowAction(action, conversation);
        },
        [onRowAction],
    );

    const renderRow = useCallback(
        ({item}: ListRenderItemInfo<Conversation>) => (
            <ConversationRow
                {...getRowSources(item)}
                currentAgent={currentAgent}
                isSwiped={item.id === swipedRowId}
                onSwipedRowChange={setSwipedRowId}
                onAction={handleRowAction}
            />
        ),
        [getRowSources, currentAgent, swipedRowId, handleRowAction],
    );

    return (
        <FlashList
            testID='inbox.list'
            data={list.conversations}
            keyExtractor={getConversationId}
            renderItem={renderRow}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            ListFooterComponent={<ListFooter list={list} />}
            onEndReached={() => setEndReachedAtRowCount(rowCount)}
            onEndReachedThreshold={2}
            onScrollBeginDrag={() => setSwipedRowId(null)}
            refreshControl={refreshControl}
        />
    );
}
