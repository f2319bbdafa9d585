import {useMemo, useState} from 'react';

import type {Conversation} from '@domain/conversation';
import {getCollection} from '@session/references';
import {useCurrentAgent, useSession} from '@session/session_context';

import {listenToQuery} from '../live/live_source';
import {useLiveData} from '../live/use_live_data';
import {useConversationsWithPendingChanges} from '../pending_changes';
import {FIRST_PAGE_SIZE, formatSegmentCount, getNextLimit, hasMoreRows, STORED_ROW_COUNT} from './inbox_paging';
import {buildInboxPlan, selectMatchingConversations, type InboxPlan} from './inbox_plan';
import {buildInboxQuery} from './inbox_query';
import {getSegments, type InboxSegment, type InboxView} from './inbox_view';

export type InboxList = {
    /** Changes with the segment, the sort and the filters. */
    id: string;
    /** Undefined until the device or the server has supplied them. */
    conversations: Conversation[] | undefined;
    count: string | undefined;
    hasMore: boolean;
    /** The `limit` that the server has answered. Undefined for stored rows. */
    loadedLimit: number | undefined;
    isOffline: boolean;
    isDenied: boolean;
    loadMore: () => void;
};

function getListId({order, conditions}: InboxPlan): string {
    return [order[0], ...conditions.map(({field, values}) => `${field}=${values.map(String).join()}`)].join('&');
}

/** The selected segment's limit grows. Another segment keeps one page, for its count and an instant switch. */
function useSegmentList(view: InboxView, segment: InboxSegment, isEnabled: boolean): InboxList {
    const session = useSession();
    const agent = useCurrentAgent();
    const isSelected = view.segment === segment;
    const isOffered = getSegments(agent).includes(segment) && (isSelected || !view.filters.isMentioningMe);
    const plan = useMemo(() => buildInboxPlan({...view, segment}, agent.id), [view, segment, agent.id]);
    const id = useMemo(() => getListId(plan), [plan]);

    const [paging, setPaging] = useState({id, isSelected, limit: FIRST_PAGE_SIZE});
    if (paging.id !== id || paging.isSelected !== isSelected) {
        setPaging({id, isSelected, limit: FIRST_PAGE_SIZE});
    }

    const {data, status, loadedLimit, isOffline} = useLiveData<Conversation[]>(
        isEnabled && isOffered
            ? {
                  key: ['inbox', id],
                  limit: paging.limit,
                  listen: (observer) =>
                      listenToQuery(
                          buildInboxQuery(getCollection(session, 'conversations'), plan, paging.limit),
                          observer,
                      ),
                  selectStoredData: (rows) => rows.slice(0, STORED_ROW_COUNT),
              }
            : null,
    );
    const changedData = useConversationsWithPendingChanges(data);
    const isFilteredByServer = changedData === data && plan.serverConditions.length === plan.conditions.length;
    const conversations = useMemo(
        () => (isFilteredByServer ? changedData : changedData && selectMatchingConversations(changedData, plan)),
        [isFilteredByServer, changedData, plan],
    );
    const hasMore = data !== undefined && hasMoreRows(data.length, loadedLimit);

    return {
        id,
        conversations,
        count: conversations && formatSegmentCount(conversations.length, hasMore),
        hasMore,
        loadedLimit,
        isOffline,
        isDenied: status === 'denied',
        loadMore: () => {
            const nextLimit = getNextLimit(paging.limit);
            if (hasMore && loadedLimit === paging.limit && nextLimit > paging.limit) {
                setPaging({...paging, limit: nextLimit});
            }
        },
    };
}

export function useInboxLists(view: InboxView, isEnabled: boolean): Record<InboxSegment, InboxList> {
    return {
        mine: useSegmentList(view, 'mine', isEnabled),
        unassigned: useSegmentList(view, 'unassigned', isEnabled),
        all: useSegmentList(view, 'all', isEnabled),
    };
}
