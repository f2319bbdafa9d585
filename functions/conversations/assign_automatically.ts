import type {Agent} from '@domain/agent';
import {hasCustomerAccess} from '@domain/permissions';
import type {Team} from '@domain/workspace';

import {getCollection} from '../collections';
import {getDocumentsById} from '../get_documents_by_id';
import type {WorkspaceContext} from '../services';
import {setAssignee, type ConversationUpdate} from './conversation_update';

export type AssignmentContext = Pick<WorkspaceContext, 'firestore' | 'workspaceId' | 'getCurrentTime'>;

export function isAvailable(agent: Agent): boolean {
    return hasCustomerAccess(agent) && agent.availability !== 'offline';
}

async function countOpenConversations(context: AssignmentContext, agentId: string): Promise<number> {
    const snapshot = await getCollection(context, 'conversations')
        .where('assignee_agent_id', '==', agentId)
        .where('status', '==', 'open')
        .count()
        .get();
    return snapshot.data().count;
}

async function selectAssigneeId(context: AssignmentContext, team: Team): Promise<string | undefined> {
    const availableMembers = (await getDocumentsById(context, 'agents', team.member_ids)).filter(isAvailable);
    const onlineMembers = availableMembers.filter(({availability}) => availability === 'online');
    const candidates = onlineMembers.length > 0 ? onlineMembers : availableMembers;
    const workloads = await Promise.all(
        candidates.map(async ({id}) => ({id, openCount: await countOpenConversations(context, id)})),
    );
    return workloads.sort((first, second) => first.openCount - second.openCount)[0]?.id;
}

/** Gives a conversation that has no agent to a member of its team, if the team has `auto_assign` and one is available. */
export async function assignAutomatically(
    context: AssignmentContext,
    update: ConversationUpdate,
): Promise<ConversationUpdate> {
    const {assignee_agent_id: agentId, assignee_team_id: teamId} = update.conversation;
    if (agentId !== null || teamId === null) {
        return update;
    }
    const team = (await getCollection(context, 'teams').doc(teamId).get()).data();
    const assigneeId = team?.auto_assign ? await selectAssigneeId(context, team) : undefined;
    return assigneeId ? setAssignee(update, assigneeId, {actorId: null, now: context.getCurrentTime()}) : update;
}

/** Takes the conversation from its agent, and offers it to its team. */
export function releaseAssignee(context: AssignmentContext, update: ConversationUpdate): Promise<ConversationUpdate> {
    return assignAutomatically(context, setAssignee(update, null, {actorId: null, now: context.getCurrentTime()}));
}
