import {Avatar} from '@components/avatar';
import {IconCircle} from '@components/icon_circle';
import {OptionRow} from '@components/option_row';
import {SectionTitle} from '@components/section_title';
import {hasCustomerAccess} from '@domain/permissions';
import {useLocale} from '@i18n/locale_context';
import {canFilterByColleague} from '@queries/inbox/inbox_view';
import {useWorkspaceList} from '@queries/workspace_lists';
import {sortByName} from '@utils/sort_by_name';

import type {FilterPageProps} from './filter_page_props';

const AVATAR_SIZE = 32;

export function AssigneeFilterPage({view, onChangeFilters}: FilterPageProps) {
    const {translate} = useLocale();
    const {teamId, colleagueId} = view.filters;
    const teams = sortByName(useWorkspaceList('teams'), ({name}) => name);
    const agents = useWorkspaceList('agents');
    const colleagues = canFilterByColleague(view) ? sortByName(agents.filter(hasCustomerAccess), ({name}) => name) : [];
    return (
        <>
            <OptionRow
                leading={<IconCircle icon='account-outline' size={AVATAR_SIZE} />}
                label={translate('inbox.anyAssignee')}
                isSelected={teamId === null && !colleagues.some(({id}) => id === colleagueId)}
                onPress={() => onChangeFilters({teamId: null, colleagueId: null})}
            />
            {teams.length > 0 ? <SectionTitle title={translate('conversation.teams')} /> : null}
            {teams.map(({id, name}) => (
                <OptionRow
                    key={id}
                    leading={<IconCircle icon='account-group-outline' size={AVATAR_SIZE} />}
                    label={name}
                    isSelected={id === teamId}
                    onPress={() => onChangeFilters({teamId: id, colleagueId: null})}
                />
            ))}
            {colleagues.length > 0 ? <SectionTitle title={translate('conversation.colleagues')} /> : null}
            {colleagues.map(({id, name, avatar_url: avatarUrl, availability}) => (
                <OptionRow
                    key={id}
                    leading={<Avatar name={name} imageUrl={avatarUrl} availability={availability} size={AVATAR_SIZE} />}
                    label={name}
                    isSelected={id === colleagueId}
                    onPress={() => onChangeFilters({teamId: null, colleagueId: id})}
                />
            ))}
        </>
    );
}
