import type {Agent} from '@domain/agent';
import {hasCustomerAccess} from '@domain/permissions';
import type {Team} from '@domain/workspace';
import {canFilterByColleague, type InboxView} from '@queries/inbox/inbox_view';
import {useWorkspaceList} from '@queries/workspace_lists';

/** The teams and the colleagues that `view` can be filtered by. */
export function useAssigneeFilterOptions(view: InboxView): (Agent | Team)[] {
    const teams = useWorkspaceList('teams');
    const colleagues = useWorkspaceList('agents').filter(hasCustomerAccess);
    return canFilterByColleague(view) ? [...teams, ...colleagues] : teams;
}
