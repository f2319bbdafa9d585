import {createHash, randomUUID} from 'node:crypto';

import type {UserRecord} from 'firebase-admin/auth';

import type {Agent} from '@domain/agent';
import type {LineCredentials} from '@domain/call_log';
import {getCollection} from '@functions/collections';
import {getLineSecrets} from '@functions/secrets';

import type {WorkspaceDefinition} from '../definition/definition_schema';
import {getSecret, type PlanContext} from './plan_context';
import {planDeletion, planUpsert, type Write} from './writes';

type StaffEntry = WorkspaceDefinition['staff'][number];

export type PlannedMember = {
    agent: Agent;
    /** Absent until the Auth user is created. */
    user: UserRecord | undefined;
    needsPasswordLink: boolean;
    needsEnabling: boolean;
    writes: Write[];
};

function buildLineCredentials(context: PlanContext, entry: StaffEntry): LineCredentials | undefined {
    const {pbx} = context.definition;
    const {extension, sip_password_env: variableName} = entry;
    if (!pbx || !extension || !variableName) {
        return undefined;
    }
    const ha1 = createHash('md5').update(`${extension}:${pbx.realm}:${getSecret(context, variableName)}`);
    return {...pbx, extension, ha1: ha1.digest('hex')};
}

function planLineSecret(context: PlanContext, entry: StaffEntry, agent: Agent): Write[] {
    const subject = `phone line of ${agent.email}`;
    const reference = getLineSecrets(context.stored).doc(agent.id);
    const storedCredentials = context.stored.lineSecrets.find(({id}) => id === agent.id)?.data();
    const credentials = agent.is_active ? buildLineCredentials(context, entry) : undefined;
    if (credentials) {
        return planUpsert(subject, reference, storedCredentials, credentials);
    }
    return storedCredentials ? [planDeletion(subject, reference)] : [];
}

export function planMember(context: PlanContext, entry: StaffEntry): PlannedMember {
    const {stored, reactivatedEmails} = context;
    const user = stored.users.find(({email}) => email?.toLowerCase() === entry.email);
    // An agent whose Auth user was deleted gets a new user with the old uid, and so keeps their history.
    const storedAgent =
        stored.agents.find(({id}) => id === user?.uid) ?? stored.agents.find(({email}) => email === entry.email);
    const isReactivated = reactivatedEmails.includes(entry.email);
    const agent: Agent = {
        id: storedAgent?.id ?? user?.uid ?? randomUUID(),
        workspace_id: stored.workspaceId,
        name: entry.name,
        email: entry.email,
        role: entry.role,
        extension: entry.extension ?? null,
        availability: storedAgent?.availability ?? entry.availability,
        language: storedAgent?.language ?? entry.language,
        avatar_url: storedAgent?.avatar_url ?? null,
        is_active: isReactivated || (storedAgent?.is_active ?? true),
    };
    const reference = getCollection(stored, 'agents').doc(agent.id);
    return {
        agent,
        user,
        needsPasswordLink: agent.is_active && (!user || (!storedAgent && !user.metadata.lastSignInTime)),
        needsEnabling: isReactivated && user?.disabled === true,
        writes: [
            ...planUpsert(`staff ${agent.email}`, reference, storedAgent, agent),
            ...planLineSecret(context, entry, agent),
        ],
    };
}

export function getStaffWarnings({stored}: PlanContext, members: PlannedMember[]): string[] {
    const blockedMembers = members.filter(
        ({agent, user, needsEnabling}) => !agent.is_active || (user?.disabled && !needsEnabling),
    );
    const unlistedAgents = stored.agents.filter(
        ({id, is_active: isActive}) => isActive && !members.some(({agent}) => agent.id === id),
    );
    return [
        ...blockedMembers.map(
            ({agent}) => `staff ${agent.email} stays deactivated; restore access with --reactivate ${agent.email}`,
        ),
        ...unlistedAgents.map(
            ({email}) => `staff ${email} is not in the file and keeps access; end it with deactivate-agent`,
        ),
    ];
}
