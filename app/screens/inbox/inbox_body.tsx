import type {ReactNode} from 'react';

import {useRefreshInbox} from '@actions/use_refresh_inbox';
import {ErrorState, OfflineState} from '@components/empty_state';
import {OfflineBanner} from '@components/offline_banner';
import {ListSkeleton} from '@components/skeleton';
import type {InboxList} from '@queries/inbox/use_inbox_lists';

import {ConversationList} from './conversation_list';
import {RowSheet} from './row_sheet';
import {ROW_AVATAR_SIZE} from './row/row_body';
import {useRowActions} from './use_row_actions';

type Props = {list: InboxList; isStatusShown: boolean; emptyState: ReactNode};

export function InboxBody({list, isStatusShown, emptyState}: Props) {
    const {runRowAction, sheet, closeSheet, removeSheet} = useRowActions();
    const refresh = useRefreshInbox();
    const {conversations, hasMore, loadedLimit, isOffline, isDenied} = list;

    function renderContent(): ReactNode {
        if (isDenied) {
            return <ErrorState error={null} onRetry={() => refresh.mutate()} />;
        }
        const isEmpty = conversations?.length === 0 && !hasMore;
        // An empty list that is not live says nothing about what has arrived since.
        if (conversations === undefined || (isEmpty && (isOffline || loadedLimit === undefined))) {
            return isOffline ? <OfflineState /> : <ListSkeleton avatarSize={ROW_AVATAR_SIZE} />;
        }
        if (isEmpty) {
            return emptyState;
        }
        return (
            <>
                {isOffline ? <OfflineBanner /> : null}
                <ConversationList key={list.id} list={list} isStatusShown={isStatusShown} onRowAction={runRowAction} />
            </>
        );
    }

    return (
        <>
            {renderContent()}
            {sheet ? <RowSheet {...sheet} onClose={closeSheet} onUnavailable={removeSheet} /> : null}
        </>
    );
}
