import {getWorkspaceReference} from '@functions/collections';
import {getBaseUrl} from '@functions/workspaces/workspace_lookup';

import {planChannels} from './plan_channels';
import {planLabels, planMacros, planSavedReplies, planTeams, planTemplates} from './plan_content';
import type {IdsByName, PlanContext} from './plan_context';
import {getStaffWarnings, planMember, type PlannedMember} from './plan_staff';
import {planUpsert, type Write} from './writes';

function planWorkspaceDocument({definition, stored}: PlanContext): Write[] {
    const {address, ...fields} = definition.workspace;
    const workspace = {...fields, id: stored.workspaceId, base_url: getBaseUrl(address)};
    return planUpsert(`workspace "${workspace.name}"`, getWorkspaceReference(stored), stored.workspace, workspace);
}

function getAgentIds(members: PlannedMember[]): IdsByName {
    return Object.fromEntries(members.map(({agent}) => [agent.email, agent.id]));
}

/** Compares the definition with what is stored. Reads and writes nothing. */
export function planWorkspace(context: PlanContext) {
    const members = context.definition.staff.map((entry) => planMember(context, entry));
    const teams = planTeams(context, getAgentIds(members.filter(({agent}) => agent.is_active)));
    const labels = planLabels(context);
    const channels = planChannels(context, teams.ids);
    const collections = [
        teams,
        labels,
        planSavedReplies(context),
        planMacros(context, {labelIds: labels.ids, teamIds: teams.ids}),
        channels,
        planTemplates(context, channels.ids),
    ];
    return {
        members,
        ids: {agentIds: getAgentIds(members), teamIds: teams.ids, labelIds: labels.ids, channelIds: channels.ids},
        writes: [...planWorkspaceDocument(context), ...[...members, ...collections].flatMap(({writes}) => writes)],
        warnings: [...getStaffWarnings(context, members), ...collections.flatMap(({warnings}) => warnings)],
    };
}
