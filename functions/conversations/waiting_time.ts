import type {Message} from '@domain/message';

import type {CallerContext} from '../callable';
import {getMessagesCollection, type WorkspaceDatabase} from '../collections';
import {isAgentReply} from '../messages/message_queries';

const MAX_RECENT_MESSAGE_COUNT = 100;
const UNDO_PERIOD_MS = 60_000;

function isResolution({event}: Message): boolean {
    return event?.type === 'status_changed' && event.status === 'resolved';
}

function endsWaiting(message: Message): boolean {
    return isResolution(message) || (isAgentReply(message) && message.delivery !== 'failed');
}

/** Latest first. */
export async function getRecentMessages(database: WorkspaceDatabase, conversationId: string): Promise<Message[]> {
    const {docs} = await getMessagesCollection(database, conversationId)
        .orderBy('sequence', 'desc')
        .limit(MAX_RECENT_MESSAGE_COUNT)
        .get();
    return docs.map((snapshot) => snapshot.data());
}

/** The messages since the last resolution or the last reply that has not failed. */
export function getUnansweredMessages(latestFirst: readonly Message[]): readonly Message[] {
    const endIndex = latestFirst.findIndex(endsWaiting);
    return endIndex === -1 ? latestFirst : latestFirst.slice(0, endIndex);
}

export function getWaitingSince(unansweredMessages: readonly Message[]): number | null {
    const sendTimes = unansweredMessages
        .filter((message) => message.sender_type === 'contact')
        .map((message) => message.created_at);
    return sendTimes.length > 0 ? Math.min(...sendTimes) : null;
}

/** Undo of the caller's own resolution restores the waiting time that it cleared. Any other reopening starts with none. */
export async function getWaitingSinceOnReopening(
    context: CallerContext,
    conversationId: string,
): Promise<number | null> {
    const [latest, ...earlier] = await getRecentMessages(context, conversationId);
    const isUndo =
        latest !== undefined &&
        isResolution(latest) &&
        latest.sender_id === context.caller.id &&
        context.getCurrentTime() - latest.created_at < UNDO_PERIOD_MS;
    return isUndo ? getWaitingSince(getUnansweredMessages(earlier)) : null;
}
