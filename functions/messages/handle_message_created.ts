import type {Message} from '@domain/message';

import {copyInboundMedia} from '../media/copy_inbound_media';
import {notifyConversationMessage} from '../push/notify_conversation_message';
import {runIndependently} from '../run_independently';
import type {WorkspaceContext} from '../services';
import {deliverMessages} from './deliver_messages';

/** Each task is idempotent, because the trigger repeats all of them when one fails. */
export function handleMessageCreated(context: WorkspaceContext, message: Message): Promise<void> {
    const tasks = [copyInboundMedia(context, message), notifyConversationMessage(context, message)];
    if (message.delivery === 'sending') {
        tasks.push(deliverMessages(context, message.conversation_id));
    }
    return runIndependently(tasks);
}
