import type {Conversation} from '@domain/conversation';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceList} from '@queries/workspace_lists';
import {useCurrentAgent} from '@session/session_context';

/** The documents that the conversation's ids name. `assigneeName` is "You" for the current agent. */
export function useConversationDetails(conversation: Conversation) {
    const {translate} = useLocale();
    const currentAgent = useCurrentAgent();
    const agents = useWorkspaceList('agents');
    const teams = useWorkspaceList('teams');
    const labels = useWorkspaceList('labels');
    const assignee = [currentAgent, ...agents].find(({id}) => id === conversation.assignee_agent_id);
    return {
        assignee,
        assigneeName: assignee === currentAgent ? translate('common.you') : assignee?.name,
        team: teams.find(({id}) => id === conversation.assignee_team_id),
        labels: conversation.label_ids.flatMap((labelId) => labels.find(({id}) => id === labelId) ?? []),
    };
}
