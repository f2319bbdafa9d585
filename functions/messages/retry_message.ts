import {object} from 'yup';

import {DomainError} from '@domain/errors';

import {documentIdSchema, type Callable} from '../callable';
import {getMessagesCollection} from '../collections';
import {getConversationSnapshot, requireReadableConversation} from '../conversations/conversation_lookup';
import {assertReplyWindowOpen} from './agent_reply';
import {deliverMessages} from './deliver_messages';
import {isAgentReply} from './message_queries';
import {updateDelivery} from './update_delivery';

export const retryMessage: Callable<'retryMessage'> = {
    audience: 'customer_access',
    requestSchema: object({conversation_id: documentIdSchema, message_id: documentIdSchema}),
    async handleRequest(context, {conversation_id: conversationId, message_id: messageId}) {
        const snapshot = await getConversationSnapshot(context, conversationId);
        const conversation = requireReadableConversation(context.caller, snapshot);
        const message = (await getMessagesCollection(context, conversationId).doc(messageId).get()).data();
        if (!message || !isAgentReply(message)) {
            throw new DomainError('not_found', `conversation (${conversationId}) has no reply with id (${messageId})`);
        }

        await updateDelivery(context, message, (reply) => {
            if (reply.delivery !== 'failed' && reply.delivery !== 'unconfirmed') {
                return reply;
            }
            const now = context.getCurrentTime();
            if (reply.content?.type !== 'template') {
                assertReplyWindowOpen(conversation, now);
            }
            return {...reply, delivery: 'sending', failure_code: null, claimed_at: null, retried_at: now};
        });
        await deliverMessages(context, conversationId);
        return null;
    },
};
