import type {Message} from '@domain/message';

import {notifyConversationMessage} from '../push/notify_conversation_message';
import type {WorkspaceContext} from '../services';
import {deliverMessages} from './deliver_messages';

/** Idempotent. Only an agent's reply is created as `sending`, and a reply causes no alert. */
export function handleMessageCreated(context: WorkspaceContext, message: Message): Promise<void> {
    return message.delivery === 'sending'
        ? deliverMessages(context, message.conversation_id)
        : notifyConversationMessage(context, message);
}
