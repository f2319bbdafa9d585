import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useStore} from 'zustand';

import type {Conversation} from '@domain/conversation';
import {getThreadKey} from '@outbox/outbox_message';
import {useDrafts} from '@outbox/use_drafts';
import {useOutbox} from '@outbox/use_outbox';
import {useWorkspaceList} from '@queries/workspace_lists';
import {useCurrentTime} from '@utils/use_current_time';

import {indexUnsentMessages, type RowSources} from './row/row_content';

const CLOCK_INTERVAL_MS = 60_000;

function useIndexById<Item extends {id: string}>(items: Item[]): Map<string, Item> {
    return useMemo(() => new Map(items.map((item) => [item.id, item])), [items]);
}

/** Follows the drafts only while the Inbox is focused, so that typing in a thread renders no row. */
function useDraftsWhileFocused() {
    const {store} = useDrafts();
    const [drafts, setDrafts] = useState(store.getState);
    useFocusEffect(
        useCallback(() => {
            setDrafts(store.getState());
            return store.subscribe(setDrafts);
        }, [store]),
    );
    return drafts;
}

/** Returns the function that gathers a row's data. A value keeps its identity until it changes. */
export function useRowSources(isStatusShown: boolean): (conversation: Conversation) => RowSources {
    const agentsById = useIndexById(useWorkspaceList('agents'));
    const teamsById = useIndexById(useWorkspaceList('teams'));
    const labelsById = useIndexById(useWorkspaceList('labels'));
    const drafts = useDraftsWhileFocused();
    const outboxMessages = useStore(useOutbox().store, (state) => state.messages);
    const unsentMessages = useMemo(() => indexUnsentMessages(outboxMessages), [outboxMessages]);
    const now = useCurrentTime(CLOCK_INTERVAL_MS);

    return useCallback(
        (conversation) => {
            const {id, assignee_agent_id: agentId, assignee_team_id: teamId} = conversation;
            const threadKey = getThreadKey({type: 'conversation', id});
            return {
                conversation,
                assignee: agentId === null ? undefined : agentsById.get(agentId),
                team: teamId === null ? undefined : teamsById.get(teamId),
                labelsById,
                draft: drafts[threadKey],
                unsentMessage: unsentMessages.get(threadKey),
                isStatusShown,
                now,
            };
        },
        [agentsById, teamsById, labelsById, drafts, unsentMessages, isStatusShown, now],
    );
}
