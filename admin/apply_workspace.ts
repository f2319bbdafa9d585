import type {Auth} from 'firebase-admin/auth';

import {releaseAgentConversations} from '@functions/conversations/release_agent_conversations';

import type {AdminServices, Environment} from './admin_services';
import {locateFaults} from './definition/faults';
import {getNaturalKey} from './definition/natural_key';
import type {ParsedDefinition} from './parse_workspace_definition';
import {findConflicts} from './plan/find_conflicts';
import type {IdsByName} from './plan/plan_context';
import type {PlannedMember} from './plan/plan_staff';
import {planWorkspace} from './plan/plan_workspace';
import {readStoredWorkspace} from './plan/stored_workspace';
import {commitWrites, describeWrite} from './plan/writes';

type ApplyOptions = {isDryRun?: boolean; reactivatedEmails?: string[]};

export type AppliedWorkspace = {
    workspaceId: string;
    /** By email. */
    agentIds: IdsByName;
    teamIds: IdsByName;
    labelIds: IdsByName;
    channelIds: IdsByName;
    /** By email, for new staff. Empty in a dry run. */
    passwordLinks: Record<string, string>;
    changes: string[];
    warnings: string[];
};

function describeUserChange({agent, user, needsEnabling}: PlannedMember): string[] {
    if (!user) {
        return [`create sign-in of ${agent.email}`];
    }
    return needsEnabling ? [`enable sign-in of ${agent.email}`] : [];
}

async function writeUsers(auth: Auth, members: PlannedMember[]): Promise<Record<string, string>> {
    const passwordLinks: Record<string, string> = {};
    for (const {agent, user, needsEnabling, needsPasswordLink} of members) {
        if (!user) {
            await auth.createUser({uid: agent.id, email: agent.email, disabled: !agent.is_active});
        }
        if (needsEnabling) {
            await auth.updateUser(agent.id, {disabled: false});
        }
        if (needsPasswordLink) {
            passwordLinks[agent.email] = await auth.generatePasswordResetLink(agent.email);
        }
    }
    return passwordLinks;
}

/** Makes the project match the definition. Throws an `AdminError`, before any write, if the two conflict. */
export async function applyWorkspace(
    services: AdminServices,
    {definition, source}: ParsedDefinition,
    environment: Environment,
    {isDryRun = false, reactivatedEmails = []}: ApplyOptions = {},
): Promise<AppliedWorkspace> {
    const stored = await readStoredWorkspace(services, definition);
    const context = {definition, environment, stored, reactivatedEmails: reactivatedEmails.map(getNaturalKey)};
    const conflicts = findConflicts(context);
    if (conflicts.length > 0) {
        throw locateFaults(source, conflicts);
    }

    const {members, ids, writes, warnings} = planWorkspace(context);
    const {firestore, workspaceId} = stored;
    const changes = [...members.flatMap(describeUserChange), ...writes.map(describeWrite)];
    if (isDryRun) {
        return {workspaceId, ...ids, passwordLinks: {}, changes, warnings};
    }

    // Users come first: one without an agent document has no access, and the next run reuses it.
    const passwordLinks = await writeUsers(services.auth, members);
    await commitWrites(firestore, writes);
    // Not limited to staff whose role has just changed, so that the next run completes an interrupted one.
    for (const {agent} of members.filter((member) => member.agent.role === 'restricted')) {
        await releaseAgentConversations({firestore, workspaceId, getCurrentTime: Date.now}, agent.id);
    }
    return {workspaceId, ...ids, passwordLinks, changes, warnings};
}
