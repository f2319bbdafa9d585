import {useCallback, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';

import type {ScreenProps} from '@app/routes';
import {OfflineState} from '@components/empty_state';
import {OfflineBanner} from '@components/offline_banner';
import {Screen} from '@components/screen';
import {ListSkeleton} from '@components/skeleton';
import {useLocale} from '@i18n/locale_context';
import {useMemberChats} from '@queries/member_chats';
import {useWorkspaceList, useWorkspaceListState} from '@queries/workspace_lists';
import {SearchableTabHeader} from '@screens/shared/search/searchable_tab_header';
import {useSession, useWorkspace} from '@session/session_context';

import {buildMemberEntries} from './member_entries';
import {MemberList} from './member_list';

export function MembersScreen({navigation}: ScreenProps<'Members'>) {
    const {translate} = useLocale();
    const {agentId} = useSession();
    const workspace = useWorkspace();
    const [searchText, setSearchText] = useState('');
    const {data: agents, isOffline} = useWorkspaceListState('agents');
    const teams = useWorkspaceList('teams');
    const chats = useMemberChats();
    const entries = useMemo(
        () => agents && buildMemberEntries({agentId, agents, teams, chats}),
        [agentId, agents, teams, chats],
    );

    const openChat = useCallback(
        (memberId: string) => {
            Keyboard.dismiss();
            navigation.navigate('MemberChat', {agentId: memberId});
        },
        [navigation],
    );

    const subtitle = entries?.length
        ? translate('team.onlineCount', {
              online: entries.filter(({member}) => member.availability === 'online').length,
              total: entries.length,
          })
        : workspace.name;
    const header = (
        <SearchableTabHeader
            title={translate('team.title')}
            subtitle={subtitle}
            searchField={{
                placeholder: translate('team.searchPlaceholder'),
                value: searchText,
                onChangeText: setSearchText,
            }}
        />
    );
    if (!entries) {
        return <Screen header={header}>{isOffline ? <OfflineState /> : <ListSkeleton />}</Screen>;
    }
    return (
        <Screen header={header}>
            {isOffline ? <OfflineBanner /> : null}
            <MemberList entries={entries} query={searchText.trim()} onOpenChat={openChat} />
        </Screen>
    );
}
