import {useChangeConversation} from '@actions/use_change_conversation';
import {IconCircle} from '@components/icon_circle';
import {OptionRow} from '@components/option_row';
import {SectionTitle} from '@components/section_title';
import {AVAILABILITIES, type Agent} from '@domain/agent';
import type {ConversationChange} from '@domain/conversation_changes';
import {canChangeAssignee} from '@domain/permissions';
import type {Team} from '@domain/workspace';
import {useLocale} from '@i18n/locale_context';
import {useCurrentAgent} from '@session/session_context';

import {
    AgentOptionRow,
    ASSIGNEE_AVATAR_SIZE,
    AssigneeOptions,
    TeamOptionRow,
    type AssigneeMatches,
} from './assignee_options';
import {PageHint} from './page_hint';
import type {PageProps} from './page_props';
import {useAssigneeOptions} from './use_assignee_options';

const UNASSIGN_CHANGES: ConversationChange[] = [
    {type: 'assign_team', value: null},
    {type: 'assign_agent', value: null},
];

function compareAvailability(first: Agent, second: Agent): number {
    return AVAILABILITIES.indexOf(first.availability) - AVAILABILITIES.indexOf(second.availability);
}

export function AssignPage({conversation, onClose}: PageProps) {
    const {translate} = useLocale();
    const currentAgent = useCurrentAgent();
    const changeConversation = useChangeConversation();
    const options = useAssigneeOptions();
    const {assignee_agent_id: agentId, assignee_team_id: teamId} = conversation;

    if (!canChangeAssignee(currentAgent, conversation)) {
        return <PageHint text={translate('conversation.assigneeLocked')} />;
    }

    function applyAssignment(changes: ConversationChange[], undoMessage: string): void {
        changeConversation(conversation, changes, {undoMessage});
        onClose();
    }

    function renderAgent(agent: Agent) {
        const {id, name, availability} = agent;
        const isCurrentAgent = id === currentAgent.id;
        const toast = translate(`conversation.${isCurrentAgent ? 'assignedToYouToast' : 'assignedToast'}`, {name});
        return (
            <AgentOptionRow
                key={id}
                agent={agent}
                label={isCurrentAgent ? translate('conversation.assignToMe') : name}
                value={isCurrentAgent ? undefined : translate(`availability.${availability}`)}
                isSelected={id === agentId}
                onPress={() => applyAssignment([{type: 'assign_agent', value: id}], toast)}
            />
        );
    }

    function renderTeam(team: Team) {
        const {id, name, auto_assign: isAutomatic} = team;
        const toast = translate('conversation.assignedToast', {name});
        return (
            <TeamOptionRow
                key={id}
                team={team}
                description={isAutomatic ? translate('conversation.autoAssign') : undefined}
                isSelected={id === teamId}
                onPress={() => applyAssignment([{type: 'assign_team', value: id}], toast)}
            />
        );
    }

    function renderMatches({colleagues, teams, hasQuery}: AssigneeMatches) {
        return (
            <>
                {hasQuery ? null : renderAgent(currentAgent)}
                {!hasQuery && (agentId !== null || teamId !== null) ? (
                    <OptionRow
                        leading={<IconCircle size={ASSIGNEE_AVATAR_SIZE} icon='account-off-outline' />}
                        label={translate('conversation.unassign')}
                        onPress={() => applyAssignment(UNASSIGN_CHANGES, translate('conversation.unassignedToast'))}
                    />
                ) : null}
                {colleagues.length > 0 ? <SectionTitle title={translate('conversation.colleagues')} /> : null}
                {colleagues.sort(compareAvailability).map(renderAgent)}
                {teams.length > 0 ? <SectionTitle title={translate('conversation.teams')} /> : null}
                {teams.map(renderTeam)}
            </>
        );
    }

    return <AssigneeOptions options={options} renderMatches={renderMatches} />;
}
