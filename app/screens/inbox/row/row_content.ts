import type {MessageStatus} from '@components/message_list/thread_message';
import type {Agent} from '@domain/agent';
import type {Conversation} from '@domain/conversation';
import type {MessageKind, MessagePreview} from '@domain/message';
import type {Label, Team} from '@domain/workspace';
import type {MessageKey} from '@i18n/catalogs';
import {formatMessagePreview} from '@i18n/format_preview';
import {formatRowTime, formatWakeTime} from '@i18n/format_time';
import type {Locale} from '@i18n/locale';
import {hasContent, type Draft} from '@outbox/drafts';
import {getThreadKey, isUnsent, type OutboxMessage} from '@outbox/outbox_message';

export type RowSources = {
    conversation: Conversation;
    assignee: Agent | undefined;
    team: Team | undefined;
    labelsById: ReadonlyMap<string, Label>;
    draft: Draft | undefined;
    unsentMessage: OutboxMessage | undefined;
    /** False while the filter already says which status every row has. */
    isStatusShown: boolean;
    now: number;
};

export type Snippet = {
    /** What precedes the text. Null for a customer's message. */
    marker: MessageStatus | 'privateNote' | 'draft' | 'noteDraft' | null;
    contentType: MessagePreview['content_type'];
    text: string;
};

export type RowContent = ReturnType<typeof buildRowContent>;

const MAX_SNIPPET_LENGTH = 160;

/** For each thread key, the message that needs attention: a failed one, or else the latest that is waiting. */
export function indexUnsentMessages(messages: OutboxMessage[]): Map<string, OutboxMessage> {
    const messagesByThreadKey = new Map<string, OutboxMessage>();
    for (const message of messages.filter(isUnsent)) {
        const threadKey = getThreadKey(message.thread);
        if (messagesByThreadKey.get(threadKey)?.state !== 'failed') {
            messagesByThreadKey.set(threadKey, message);
        }
    }
    return messagesByThreadKey;
}

function buildLocalSnippet({marker, contentType, text}: Snippet, {translate}: Locale): Snippet {
    const singleLineText = text.trim().slice(0, MAX_SNIPPET_LENGTH).replace(/\s+/g, ' ');
    const contentName = contentType ? translate(`contentType.${contentType}`) : '';
    return {marker, contentType, text: singleLineText || contentName};
}

function getDraftSnippet(draft: Draft, locale: Locale): Snippet | undefined {
    const modes: MessageKind[] = [draft.mode, 'reply', 'note'];
    const mode = modes.find((candidate) => hasContent(draft[candidate]));
    if (!mode) {
        return undefined;
    }
    const {text, attachments} = draft[mode];
    const marker = mode === 'note' ? 'noteDraft' : 'draft';
    return buildLocalSnippet({marker, contentType: attachments[0]?.type ?? null, text}, locale);
}

function getUnsentSnippet({state, attachment, body}: OutboxMessage, locale: Locale): Snippet {
    const marker = state === 'failed' ? 'failed' : 'queued';
    return buildLocalSnippet({marker, contentType: attachment?.type ?? null, text: body}, locale);
}

function getMessageSnippet(message: MessagePreview | null, locale: Locale): Snippet {
    if (!message) {
        return {marker: null, contentType: null, text: locale.translate('thread.emptyTitle')};
    }
    const outgoingMarker = message.kind === 'note' ? 'privateNote' : message.delivery;
    return {
        marker: message.sender_type === 'contact' ? null : outgoingMarker,
        contentType: message.content_type,
        text: formatMessagePreview(message, locale),
    };
}

export function buildRowContent(sources: RowSources, locale: Locale) {
    const {conversation, assignee, team, labelsById, draft, unsentMessage, isStatusShown} = sources;
    const {status, snoozed_until: snoozedUntil, last_message_at: lastMessageAt} = conversation;
    // `now` advances once a minute, so a message can be newer than it.
    const now = Math.max(sources.now, lastMessageAt);
    const statusText = isStatusShown && status !== 'open' ? locale.translate(`status.${status}`) : null;
    return {
        now,
        time: formatRowTime(lastMessageAt, now, locale),
        snippet:
            (draft && getDraftSnippet(draft, locale)) ??
            (unsentMessage && getUnsentSnippet(unsentMessage, locale)) ??
            getMessageSnippet(conversation.last_message, locale),
        hasFailure: conversation.has_failed_reply || unsentMessage?.state === 'failed',
        statusText:
            snoozedUntil === null
                ? statusText
                : locale.translate('conversation.snoozedChip', {time: formatWakeTime(snoozedUntil, now, locale)}),
        assignee,
        team: conversation.assignee_agent_id === null ? team : undefined,
        labels: conversation.label_ids.flatMap((id) => labelsById.get(id) ?? []),
    };
}

function getMarkerKey(marker: NonNullable<Snippet['marker']>): MessageKey {
    if (marker === 'draft' || marker === 'noteDraft') {
        return `inbox.${marker}`;
    }
    return marker === 'privateNote' ? 'thread.noteOptions' : `thread.${marker}`;
}

/** What a screen reader says. It starts with the customer's name. */
export function formatRowLabel(conversation: Conversation, content: RowContent, locale: Locale): string {
    const {translate} = locale;
    const {unread_count: unreadCount, waiting_since: waitingSince, priority} = conversation;
    const assigneeName = (content.assignee ?? content.team)?.name;
    const parts = [
        conversation.contact_name,
        unreadCount > 0 && translate('common.unreadCount', {count: unreadCount}),
        content.hasFailure && translate('inbox.messageFailed'),
        content.snippet.marker && translate(getMarkerKey(content.snippet.marker)),
        content.snippet.text,
        content.time,
        translate(`channel.${conversation.channel}`),
        waitingSince !== null &&
            translate('inbox.waitingSince', {time: formatRowTime(waitingSince, content.now, locale)}),
        priority !== 'none' && translate('conversation.priorityChip', {value: translate(`priority.${priority}`)}),
        content.statusText,
        assigneeName && translate('inbox.assignedTo', {name: assigneeName}),
        ...content.labels.map(({title}) => title),
    ];
    return parts.filter(Boolean).join(', ');
}
