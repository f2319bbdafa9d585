import type {Conversation} from '@domain/conversation';
import {DomainError} from '@domain/errors';
import {assertTextFits} from '@domain/message_limits';
import {getReplyWindowRemainingMs} from '@domain/reply_window';
import {findVariables} from '@domain/saved_reply_variables';

import type {CallerContext} from '../callable';
import {
    appendMessage,
    setAssignee,
    type ConversationUpdate,
    type NewMessage,
} from '../conversations/conversation_update';

export type MessageFields = Pick<NewMessage, 'id' | 'body' | 'attachments' | 'content' | 'quote'>;

export function assertReplyWindowOpen(conversation: Conversation, now: number): void {
    if (getReplyWindowRemainingMs(conversation, now) === 0) {
        throw new DomainError(
            'reply_window_closed',
            `last_inbound_at (${conversation.last_inbound_at}) is outside the reply window at now (${now})`,
        );
    }
}

/** Checks a reply that is not a template. */
export function assertFreeReplyAllowed(conversation: Conversation, body: string, now: number): void {
    assertReplyWindowOpen(conversation, now);
    assertTextFits(body, conversation.channel);
    if (findVariables(body).length > 0) {
        throw new DomainError('unfilled_variable', 'body holds a variable that has no value');
    }
}

/** The first reply to an unassigned conversation assigns it to its sender. */
export function assignToSender(
    {caller, getCurrentTime}: CallerContext,
    update: ConversationUpdate,
): ConversationUpdate {
    return update.conversation.assignee_agent_id === null
        ? setAssignee(update, caller.id, {actorId: caller.id, now: getCurrentTime()})
        : update;
}

/** The reply is stored as `sending`; its creation triggers `deliverMessages`. */
export function appendReply(
    context: CallerContext,
    update: ConversationUpdate,
    fields: MessageFields,
): ConversationUpdate {
    return appendMessage(update, {
        ...fields,
        sender_type: 'agent',
        sender_id: context.caller.id,
        kind: 'reply',
        created_at: context.getCurrentTime(),
        delivery: 'sending',
    });
}
