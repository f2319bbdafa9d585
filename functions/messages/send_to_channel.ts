import * as logger from 'firebase-functions/logger';

import type {Conversation} from '@domain/conversation';
import type {Message} from '@domain/message';

import type {OutboundMessage, SendResult} from '../channels/channel_connector';
import {getCollection, getMessagesCollection} from '../collections';
import {getConversationSnapshot} from '../conversations/conversation_lookup';
import type {WorkspaceContext} from '../services';

const OUTBOUND_URL_LIFETIME_SECONDS = 60 * 60;

async function buildOutboundMessage(
    context: WorkspaceContext,
    conversation: Conversation,
    {client_id: clientId, body, attachments: [attachment], quote, content}: Message,
): Promise<OutboundMessage> {
    const quoted = quote && (await getMessagesCollection(context, conversation.id).doc(quote.message_id).get()).data();
    const createUrl = (key: string) => context.objectStore.createDownloadUrl(key, OUTBOUND_URL_LIFETIME_SECONDS);
    return {
        client_id: clientId,
        external_customer_id: conversation.external_customer_id,
        body,
        attachment: attachment ? {...attachment, url: await createUrl(attachment.storage_key)} : null,
        quoted_external_id: quoted?.external_id ?? null,
        template: content?.type === 'template' ? content : null,
    };
}

/** Makes at most one channel call. Never rejects: an error becomes the outcome that is safe at that point. */
export async function sendToChannel(context: WorkspaceContext, reply: Message): Promise<SendResult> {
    let hasCalledChannel = false;
    try {
        const conversation = (await getConversationSnapshot(context, reply.conversation_id)).data();
        if (!conversation) {
            return {outcome: 'refused', code: 'conversation_unavailable'};
        }
        const channel = (await getCollection(context, 'channels').doc(conversation.channel_id).get()).data();
        if (!channel) {
            return {outcome: 'refused', code: 'channel_unauthorized'};
        }
        const outboundMessage = await buildOutboundMessage(context, conversation, reply);
        hasCalledChannel = true;
        return await context.channelConnectors[channel.type].sendMessage(channel, outboundMessage);
    } catch (error) {
        // error.message can quote the request, which holds message text.
        const errorName = error instanceof Error ? error.name : typeof error;
        logger.warn('sendToChannel failed', {message_id: reply.id, error_name: errorName});
        return hasCalledChannel ? {outcome: 'unknown'} : {outcome: 'retryable', code: 'unknown'};
    }
}
