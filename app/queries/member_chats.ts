import {limit, query, where} from 'firebase/firestore';
import {useMemo} from 'react';

import {MAX_WORKSPACE_LIST_SIZE} from '@domain/limits';
import {getMemberChatId, type MemberChat, type MemberReadMarker} from '@domain/member_chat';
import {getCollection, getSubcollection} from '@session/references';
import {useSession} from '@session/session_context';

import {listenToQuery} from './live/live_source';
import {selectAll, useLiveData} from './live/use_live_data';
import {useWorkspaceList} from './workspace_lists';

const NO_CHATS: MemberChat[] = [];

/** The signed-in agent's chats, unsorted. Empty while loading. */
export function useMemberChats(): MemberChat[] {
    const session = useSession();
    const {data} = useLiveData<MemberChat[]>({
        key: ['member_chats'],
        listen: (observer) =>
            listenToQuery(
                query(
                    getCollection(session, 'memberChats'),
                    where('member_ids', 'array-contains', session.agentId),
                    limit(MAX_WORKSPACE_LIST_SIZE),
                ),
                observer,
            ),
        selectStoredData: selectAll,
    });
    return data ?? NO_CHATS;
}

function useReadMarkers(): MemberReadMarker[] | undefined {
    const session = useSession();
    return useLiveData<MemberReadMarker[]>({
        key: ['member_read_markers'],
        listen: (observer) =>
            listenToQuery(
                query(getSubcollection(session, 'readMarkers', session.agentId), limit(MAX_WORKSPACE_LIST_SIZE)),
                observer,
            ),
        selectStoredData: selectAll,
    }).data;
}

/** Unread counts by chat id. Empty until the read markers load, because every message would count as unread. */
export function useUnreadCountsByChatId(): Map<string, number> {
    const {agentId} = useSession();
    const chats = useMemberChats();
    const readMarkers = useReadMarkers();
    return useMemo(() => {
        if (!readMarkers) {
            return new Map<string, number>();
        }
        const readCountsByChatId = new Map(readMarkers.map((marker) => [marker.id, marker.read_count]));
        return new Map(
            chats.map(({id, received_counts}) => [
                id,
                Math.max(0, (received_counts[agentId] ?? 0) - (readCountsByChatId.get(id) ?? 0)),
            ]),
        );
    }, [agentId, chats, readMarkers]);
}

/** Undefined while loading, and until either member has sent a message. */
export function useMemberChat(memberId: string): MemberChat | undefined {
    const chatId = getMemberChatId(useSession().agentId, memberId);
    return useMemberChats().find(({id}) => id === chatId);
}

export function useMemberUnreadCount(memberId: string): number {
    const chatId = getMemberChatId(useSession().agentId, memberId);
    return useUnreadCountsByChatId().get(chatId) ?? 0;
}

/** Leaves out deactivated members: Members does not list them, so their chats could never be read. */
export function useTeamUnreadCount(): number {
    const {agentId} = useSession();
    const unreadCountsByChatId = useUnreadCountsByChatId();
    return useWorkspaceList('agents')
        .filter((member) => member.is_active)
        .reduce((total, member) => total + (unreadCountsByChatId.get(getMemberChatId(agentId, member.id)) ?? 0), 0);
}
