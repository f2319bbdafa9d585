import type {Agent} from '@domain/agent';
import type {Conversation} from '@domain/conversation';
import type {Message} from '@domain/message';
import {getDefaultNotificationPrefs, type AlertKind} from '@domain/notification';
import {canReadConversation} from '@domain/permissions';

import {getCollection, getMessagesCollection} from '../collections';
import {getConversationSnapshot} from '../conversations/conversation_lookup';
import {getDocumentsById} from '../get_documents_by_id';
import type {WorkspaceContext} from '../services';
import {sendAlerts} from './send_alerts';

/** A customer message can be committed with lines for the reopening, an unassignment and an assignment. */
const MAX_LINES_PER_CUSTOMER_MESSAGE = 3;
const MAX_UNASSIGNED_SUBSCRIBERS = 500;

type Audience = {kind: AlertKind; agentIds: string[]};

/** The preference that switches each optional kind on. The other kinds are always sent. */
const PREFERENCE_NAMES: Partial<Record<AlertKind, 'new_message' | 'unassigned' | 'mentions'>> = {
    new_message: 'new_message',
    unassigned: 'unassigned',
    mention: 'mentions',
};

function canCauseAlert({event, sender_type: senderType, kind, mentioned_agent_ids: mentionedIds}: Message): boolean {
    if (event) {
        return event.type === 'agent_assigned' || event.type === 'snooze_ended';
    }
    return senderType === 'contact' || (kind === 'note' && mentionedIds.length > 0);
}

/** Returns `message` and the system lines that it caused. Documents of one commit have the same `createTime`. */
async function getMessagesOfSameCommit(context: WorkspaceContext, message: Message): Promise<Message[]> {
    const {docs} = await getMessagesCollection(context, message.conversation_id)
        .where('sequence', '>=', message.sequence - MAX_LINES_PER_CUSTOMER_MESSAGE)
        .where('sequence', '<=', message.sequence + MAX_LINES_PER_CUSTOMER_MESSAGE)
        .get();
    const commitTime = docs.find(({id}) => id === message.id)?.createTime;
    return docs.filter(({createTime}) => commitTime?.isEqual(createTime)).map((snapshot) => snapshot.data());
}

async function getUnassignedSubscriberIds(context: WorkspaceContext): Promise<string[]> {
    const {docs} = await getCollection(context, 'notificationPrefs')
        .where('unassigned', '==', true)
        .limit(MAX_UNASSIGNED_SUBSCRIBERS)
        .get();
    return docs.map(({id}) => id);
}

async function getCustomerMessageAudience(
    context: WorkspaceContext,
    message: Message,
    assigneeId: string | null,
): Promise<Audience | null> {
    const committed = await getMessagesOfSameCommit(context, message);
    if (assigneeId !== null) {
        // The assignment line sends its own alert.
        const hasAssigned = committed.some(({event}) => event?.type === 'agent_assigned');
        return hasAssigned ? null : {kind: 'new_message', agentIds: [assigneeId]};
    }
    const hasOpened = committed.some(({sequence, event}) => sequence === 1 || event?.type === 'status_changed');
    return hasOpened ? {kind: 'unassigned', agentIds: await getUnassignedSubscriberIds(context)} : null;
}

async function getAudience(
    context: WorkspaceContext,
    message: Message,
    {assignee_agent_id: assigneeId}: Conversation,
): Promise<Audience | null> {
    if (message.event?.type === 'agent_assigned') {
        const isStillAssigned = assigneeId !== null && assigneeId === message.event.agent_id;
        return isStillAssigned ? {kind: 'assigned', agentIds: [assigneeId]} : null;
    }
    if (message.event?.type === 'snooze_ended') {
        return assigneeId === null ? null : {kind: 'snooze_ended', agentIds: [assigneeId]};
    }
    if (message.sender_type === 'contact') {
        return getCustomerMessageAudience(context, message, assigneeId);
    }
    return {kind: 'mention', agentIds: message.mentioned_agent_ids};
}

async function isAlertEnabled(context: WorkspaceContext, agentId: string, kind: AlertKind): Promise<boolean> {
    const preferenceName = PREFERENCE_NAMES[kind];
    if (preferenceName === undefined) {
        return true;
    }
    const storedPrefs = (await getCollection(context, 'notificationPrefs').doc(agentId).get()).data();
    return (storedPrefs ?? getDefaultNotificationPrefs(agentId))[preferenceName];
}

async function getRecipients(
    context: WorkspaceContext,
    conversation: Conversation,
    {kind, agentIds}: Audience,
): Promise<Agent[]> {
    const agents = await getDocumentsById(context, 'agents', agentIds);
    const readers = agents.filter((agent) => canReadConversation(agent, conversation));
    const enabledFlags = await Promise.all(readers.map(({id}) => isAlertEnabled(context, id, kind)));
    return readers.filter((_, index) => enabledFlags[index]);
}

/** Alerts whoever a created message concerns, judged by the conversation's current state. Safe to repeat. */
export async function notifyConversationMessage(context: WorkspaceContext, message: Message): Promise<void> {
    if (!canCauseAlert(message)) {
        return;
    }
    const conversation = (await getConversationSnapshot(context, message.conversation_id)).data();
    if (!conversation) {
        return;
    }
    const audience = await getAudience(context, message, conversation);
    if (!audience) {
        return;
    }
    const recipients = await getRecipients(context, conversation, audience);
    await sendAlerts(
        context,
        {kind: audience.kind, subjectId: conversation.id, sequence: message.sequence},
        recipients.filter(({id}) => id !== message.sender_id),
    );
}
