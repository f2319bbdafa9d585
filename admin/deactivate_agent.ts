import {FieldValue, type Firestore} from 'firebase-admin/firestore';

import type {Agent} from '@domain/agent';
import {getCollection, getWorkspacesCollection, type WorkspaceDatabase} from '@functions/collections';
import {releaseAgentConversations} from '@functions/conversations/release_agent_conversations';
import {getLineSecrets} from '@functions/secrets';

import type {AdminServices} from './admin_services';
import {getAgent, type AgentSelector} from './lookups';

async function removeAccess(database: WorkspaceDatabase, agentId: string): Promise<void> {
    const registrations = await getCollection(database, 'pushRegistrations').where('agent_id', '==', agentId).get();
    const teams = await getCollection(database, 'teams').where('member_ids', 'array-contains', agentId).get();

    const batch = database.firestore.batch();
    batch.update(getCollection(database, 'agents').doc(agentId), {is_active: false, availability: 'offline'});
    batch.delete(getLineSecrets(database).doc(agentId));
    registrations.docs.forEach(({ref}) => batch.delete(ref));
    teams.docs.forEach(({ref}) => batch.update(ref, {member_ids: FieldValue.arrayRemove(agentId)}));
    await batch.commit();
}

async function isActiveInAnyWorkspace(firestore: Firestore, agentId: string): Promise<boolean> {
    const workspaces = await getWorkspacesCollection(firestore).select().get();
    const agents = await firestore.getAll(
        ...workspaces.docs.map(({id}) => getCollection({firestore, workspaceId: id}, 'agents').doc(agentId)),
    );
    return agents.some((snapshot) => snapshot.get('is_active') === true);
}

/** Every step can be repeated, so a second run completes an interrupted one. */
export async function deactivateAgent(
    {firestore, auth}: AdminServices,
    selector: AgentSelector,
): Promise<{agent: Agent; isActiveElsewhere: boolean}> {
    const agent = await getAgent(firestore, selector);
    const database = {firestore, workspaceId: agent.workspace_id};

    await removeAccess(database, agent.id);
    await releaseAgentConversations({...database, getCurrentTime: Date.now}, agent.id);

    // The workspaces of a project share its Auth users, and is_active already closes this one.
    const isActiveElsewhere = await isActiveInAnyWorkspace(firestore, agent.id);
    const {users} = await auth.getUsers([{uid: agent.id}]);
    if (!isActiveElsewhere && users.length > 0) {
        await auth.updateUser(agent.id, {disabled: true});
        await auth.revokeRefreshTokens(agent.id);
    }
    return {agent, isActiveElsewhere};
}
