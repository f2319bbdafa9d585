import type {Agent} from '@domain/agent';
import {canAssignToAgent, canAssignToTeam} from '@domain/permissions';
import type {Team} from '@domain/workspace';
import {useWorkspaceList} from '@queries/workspace_lists';
import {useCurrentAgent} from '@session/session_context';

/** The colleagues and teams that the current agent's role may assign to. */
export function useAssigneeOptions(): (Agent | Team)[] {
    const actor = useCurrentAgent();
    const colleagues = useWorkspaceList('agents').filter(
        (agent) => agent.id !== actor.id && canAssignToAgent(actor, agent),
    );
    const teams = useWorkspaceList('teams').filter((team) => canAssignToTeam(actor, team));
    return [...colleagues, ...teams];
}
