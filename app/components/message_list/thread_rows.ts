import {endOfDay} from 'date-fns/endOfDay';

import type {ConversationEvent} from '@domain/message';

import {hasDeliveryProblem, type ThreadMessage} from './thread_message';

export type MessageRow = {
    type: 'message';
    key: string;
    message: ThreadMessage;
    isFirstInGroup: boolean;
    isLastInGroup: boolean;
};

export type ThreadRow =
    | MessageRow
    | {type: 'event'; key: string; event: ConversationEvent; actorId: string | null}
    | {type: 'separator'; key: string; time: number}
    | UnreadRow;

/** The last `count` incoming messages up to `lastSequence` were unread when the thread opened. */
export type UnreadRow = {type: 'unread'; key: 'unread'; count: number; lastSequence: number};

type ThreadContents = {
    /** In ascending order of `sequence`. */
    serverMessages: ThreadMessage[];
    /** In queue order. */
    outboxMessages: ThreadMessage[];
    unreadRow: UnreadRow | null;
};

const MAX_GROUP_INTERVAL_MS = 10 * 60_000;
const MIN_SEPARATOR_INTERVAL_MS = 60 * 60_000;

// A message object never changes, so its rows are reused and the list skips them by identity.
const separatorRowsByMessage = new WeakMap<ThreadMessage, ThreadRow>();
const contentRowsByMessage = new WeakMap<ThreadMessage, ThreadRow>();

function mergeMessages({serverMessages, outboxMessages}: ThreadContents): ThreadMessage[] {
    const lastSequence = serverMessages.at(-1)?.sequence ?? 0;
    const pendingMessages = outboxMessages.filter(({sequence}) => sequence === null || sequence > lastSequence);
    if (pendingMessages.length === 0) {
        return serverMessages;
    }
    // The listener can deliver the server's copy before the call that sent it returns.
    const pendingMessagesById = new Map(pendingMessages.map((message) => [message.id, message]));
    serverMessages.forEach(({id}) => pendingMessagesById.delete(id));
    return serverMessages.concat(Array.from(pendingMessagesById.values()));
}

function findFirstUnreadMessage({serverMessages, unreadRow}: ThreadContents): ThreadMessage | undefined {
    if (!unreadRow) {
        return undefined;
    }
    const lastIndex = serverMessages.findLastIndex(({sequence}) => sequence === unreadRow.lastSequence);
    let remainingCount = unreadRow.count;
    for (let index = lastIndex; index >= 0; index--) {
        const message = serverMessages[index];
        // The end of a snooze marks the conversation unread although no message is new.
        if (message?.event?.type === 'snooze_ended' && remainingCount === 1) {
            return undefined;
        }
        if (message?.sender_type === 'contact' && --remainingCount === 0) {
            return message;
        }
    }
    return undefined;
}

function findSeparatedMessages(messages: ThreadMessage[]): Set<ThreadMessage> {
    const separatedMessages = new Set<ThreadMessage>();
    let previousTime = -Infinity;
    let dayEndTime = -Infinity;
    for (const message of messages) {
        const time = message.created_at;
        if (time > dayEndTime || time - previousTime >= MIN_SEPARATOR_INTERVAL_MS) {
            separatedMessages.add(message);
        }
        if (time > dayEndTime) {
            dayEndTime = endOfDay(time).getTime();
        }
        previousTime = time;
    }
    return separatedMessages;
}

function canShareGroup(previous: ThreadMessage, next: ThreadMessage): boolean {
    return (
        previous.sender_type === next.sender_type &&
        previous.sender_id === next.sender_id &&
        previous.kind === next.kind &&
        !hasDeliveryProblem(previous) &&
        next.created_at - previous.created_at < MAX_GROUP_INTERVAL_MS
    );
}

function getSeparatorRow(message: ThreadMessage): ThreadRow {
    const row = separatorRowsByMessage.get(message) ?? {
        type: 'separator',
        key: `separator/${message.id}`,
        time: message.created_at,
    };
    separatorRowsByMessage.set(message, row);
    return row;
}

function getContentRow(message: ThreadMessage, isFirstInGroup: boolean, isLastInGroup: boolean): ThreadRow {
    const cachedRow = contentRowsByMessage.get(message);
    const hasOtherGrouping =
        cachedRow?.type === 'message' &&
        (cachedRow.isFirstInGroup !== isFirstInGroup || cachedRow.isLastInGroup !== isLastInGroup);
    if (cachedRow && !hasOtherGrouping) {
        return cachedRow;
    }
    const row: ThreadRow = message.event
        ? {type: 'event', key: message.id, event: message.event, actorId: message.sender_id}
        : {type: 'message', key: message.id, message, isFirstInGroup, isLastInGroup};
    contentRowsByMessage.set(message, row);
    return row;
}

/** Returns the rows newest first, as an inverted list takes them. A message keeps its key when the server accepts it. */
export function buildThreadRows(contents: ThreadContents): ThreadRow[] {
    const messages = mergeMessages(contents);
    const firstUnreadMessage = findFirstUnreadMessage(contents);
    const separatedMessages = findSeparatedMessages(messages);
    const isGroupBoundary = (previous: ThreadMessage | undefined, next: ThreadMessage | undefined) =>
        !previous ||
        !next ||
        next === firstUnreadMessage ||
        separatedMessages.has(next) ||
        !canShareGroup(previous, next);

    const rows: ThreadRow[] = [];
    let isFirstInGroup = true;
    messages.forEach((message, index) => {
        if (separatedMessages.has(message)) {
            rows.push(getSeparatorRow(message));
        }
        if (contents.unreadRow && message === firstUnreadMessage) {
            rows.push(contents.unreadRow);
        }
        const isLastInGroup = isGroupBoundary(message, messages[index + 1]);
        rows.push(getContentRow(message, isFirstInGroup, isLastInGroup));
        isFirstInGroup = isLastInGroup;
    });
    return rows.reverse();
}

/** Counts what others have written after `lastSeenSequence`. */
export function countNewMessages(rows: ThreadRow[], lastSeenSequence: number, currentAgentId: string): number {
    const isNew = ({sequence, sender_id: senderId}: ThreadMessage) =>
        sequence !== null && sequence > lastSeenSequence && senderId !== currentAgentId;
    return rows.filter((row) => row.type === 'message' && isNew(row.message)).length;
}
