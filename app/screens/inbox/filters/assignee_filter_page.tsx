import {Avatar} from '@components/avatar';
import {IconCircle} from '@components/icon_circle';
import {OptionRow} from '@components/option_row';
import {SectionTitle} from '@components/section_title';
import type {Agent} from '@domain/agent';
import type {Team} from '@domain/workspace';
import {useLocale} from '@i18n/locale_context';
import {canFilterByColleague} from '@queries/inbox/inbox_view';
import {SearchableOptions} from '@screens/shared/conversation_sheets/searchable_options';

import type {FilterPageProps} from './filter_page_props';
import {useAssigneeFilterOptions} from './use_assignee_filter_options';

const AVATAR_SIZE = 32;

export function AssigneeFilterPage({view, onChangeFilters}: FilterPageProps) {
    const {translate} = useLocale();
    const options = useAssigneeFilterOptions(view);
    const {teamId} = view.filters;
    const colleagueId = canFilterByColleague(view) ? view.filters.colleagueId : null;

    function renderTeam({id, name}: Team) {
        return (
            <OptionRow
                key={id}
                leading={<IconCircle icon='account-group-outline' size={AVATAR_SIZE} />}
                label={name}
                isSelected={id === teamId}
                onPress={() => onChangeFilters({teamId: id, colleagueId: null})}
            />
        );
    }

    function renderColleague({id, name, avatar_url: imageUrl, availability}: Agent) {
        return (
            <OptionRow
                key={id}
                leading={<Avatar name={name} imageUrl={imageUrl} availability={availability} size={AVATAR_SIZE} />}
                label={name}
                isSelected={id === colleagueId}
                onPress={() => onChangeFilters({teamId: null, colleagueId: id})}
            />
        );
    }

    function renderOptions(matches: (Agent | Team)[], hasQuery: boolean) {
        const teams = matches.filter((option) => 'member_ids' in option);
        const colleagues = matches.filter((option) => 'role' in option);
        return (
            <>
                {hasQuery ? null : (
                    <OptionRow
                        leading={<IconCircle icon='account-outline' size={AVATAR_SIZE} />}
                        label={translate('inbox.anyAssignee')}
                        isSelected={teamId === null && colleagueId === null}
                        onPress={() => onChangeFilters({teamId: null, colleagueId: null})}
                    />
                )}
                {teams.length > 0 ? <SectionTitle title={translate('conversation.teams')} /> : null}
                {teams.map(renderTeam)}
                {colleagues.length > 0 ? <SectionTitle title={translate('conversation.colleagues')} /> : null}
                {colleagues.map(renderColleague)}
            </>
        );
    }

    return (
        <SearchableOptions
            options={options}
            getName={({name}) => name}
            placeholder={translate('conversation.searchAssignees')}
            renderOptions={renderOptions}
        />
    );
}
