import {IconCircle} from '@components/icon_circle';
import {OptionRow} from '@components/option_row';
import {SectionTitle} from '@components/section_title';
import type {Agent} from '@domain/agent';
import type {Team} from '@domain/workspace';
import {useLocale} from '@i18n/locale_context';
import {canFilterByColleague} from '@queries/inbox/inbox_view';
import {
    AgentOptionRow,
    ASSIGNEE_AVATAR_SIZE,
    AssigneeOptions,
    TeamOptionRow,
    type AssigneeMatches,
} from '@screens/shared/conversation_sheets/assignee_options';

import type {FilterPageProps} from './filter_page_props';
import {useAssigneeFilterOptions} from './use_assignee_filter_options';

export function AssigneeFilterPage({view, onChangeFilters}: FilterPageProps) {
    const {translate} = useLocale();
    const options = useAssigneeFilterOptions(view);
    const {teamId} = view.filters;
    const colleagueId = canFilterByColleague(view) ? view.filters.colleagueId : null;

    function renderTeam(team: Team) {
        return (
            <TeamOptionRow
                key={team.id}
                team={team}
                isSelected={team.id === teamId}
                onPress={() => onChangeFilters({teamId: team.id, colleagueId: null})}
            />
        );
    }

    function renderColleague(agent: Agent) {
        return (
            <AgentOptionRow
                key={agent.id}
                agent={agent}
                isSelected={agent.id === colleagueId}
                onPress={() => onChangeFilters({teamId: null, colleagueId: agent.id})}
            />
        );
    }

    function renderMatches({colleagues, teams, hasQuery}: AssigneeMatches) {
        return (
            <>
                {hasQuery ? null : (
                    <OptionRow
                        leading={<IconCircle icon='account-outline' size={ASSIGNEE_AVATAR_SIZE} />}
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

    return <AssigneeOptions options={options} renderMatches={renderMatches} />;
}
