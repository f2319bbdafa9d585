import {limit, query} from 'firebase/firestore';

import type {WorkspaceCollections} from '@domain/collections';
import {MAX_WORKSPACE_LIST_SIZE} from '@domain/limits';
import {hasCustomerAccess} from '@domain/permissions';
import {getCollection} from '@session/references';
import {useCurrentAgent, useSession} from '@session/session_context';

import {listenToQuery} from './live/live_source';
import {selectAll, useLiveData, type LiveData} from './live/use_live_data';

type ListName = 'agents' | 'teams' | 'labels' | 'savedReplies' | 'macros' | 'templates';

const LISTS_FOR_ALL_STAFF: ListName[] = ['agents', 'teams'];
const NO_ITEMS: never[] = [];

/** One of the small collections that the admin maintains, whole and unsorted. */
export function useWorkspaceListState<Name extends ListName>(name: Name): LiveData<WorkspaceCollections[Name][]> {
    const session = useSession();
    const isReadable = hasCustomerAccess(useCurrentAgent()) || LISTS_FOR_ALL_STAFF.includes(name);
    return useLiveData<WorkspaceCollections[Name][]>(
        isReadable
            ? {
                  key: ['workspace_list', name],
                  listen: (observer) =>
                      listenToQuery(query(getCollection(session, name), limit(MAX_WORKSPACE_LIST_SIZE)), observer),
                  selectStoredData: selectAll,
              }
            : null,
    );
}

/** Empty while loading. `agents` includes deactivated staff, whose names old messages still need. */
export function useWorkspaceList<Name extends ListName>(name: Name): WorkspaceCollections[Name][] {
    return useWorkspaceListState(name).data ?? NO_ITEMS;
}
