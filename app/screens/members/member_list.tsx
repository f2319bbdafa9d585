import {EmptyState} from '@components/empty_state';
import {ListRowDivider} from '@components/list_row';
import {useLocale} from '@i18n/locale_context';
import {useUnreadCountsByChatId} from '@queries/member_chats';
import {SearchableList} from '@screens/shared/search/searchable_list';
import {useCurrentTime} from '@utils/use_current_time';

import {filterMemberEntries, selectTeamName, type MemberEntry} from './member_entries';
import {MemberRow} from './member_row';

type Props = {entries: MemberEntry[]; query: string; onOpenChat: (memberId: string) => void};

export function MemberList({entries, query, onOpenChat}: Props) {
    const {translate} = useLocale();
    const now = useCurrentTime();
    const unreadCountsByChatId = useUnreadCountsByChatId();
    const matchingEntries = filterMemberEntries(entries, query);

    if (entries.length === 0) {
        return (
            <EmptyState
                icon='account-group-outline'
                title={translate('team.emptyTitle')}
                body={translate('team.emptyBody')}
            />
        );
    }
    if (matchingEntries.length === 0) {
        return (
            <EmptyState
                icon='magnify-close'
                title={translate('team.noMatchTitle')}
                body={translate('team.noMatchBody')}
            />
        );
    }
    return (
        <SearchableList
            data={matchingEntries}
            keyExtractor={({chatId}) => chatId}
            ItemSeparatorComponent={ListRowDivider}
            renderItem={({item: {chatId, teamNames, ...entry}}) => (
                <MemberRow
                    {...entry}
                    teamName={selectTeamName(teamNames, query)}
                    unreadCount={unreadCountsByChatId.get(chatId) ?? 0}
                    query={query}
                    now={now}
                    onPress={onOpenChat}
                />
            )}
        />
    );
}
