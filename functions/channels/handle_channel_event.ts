import type {Channel} from '@domain/channel';
import type {Message} from '@domain/message';

import {documentIdSchema} from '../callable';
import {getMessagesCollection} from '../collections';
import {getCustomerConversationSnapshot} from '../conversations/conversation_lookup';
import {applyReceipt, applyWatermark} from '../messages/apply_receipt';
import {deferEventWhileSending, getDeferredEvents} from '../messages/deferred_events';
import {findMessageByExternalId} from '../messages/message_queries';
import {receiveMessage} from '../messages/receive_message';
import type {WorkspaceContext} from '../services';
import type {ChannelEvent} from './channel_event';

async function findReferencedMessage(
    context: WorkspaceContext,
    conversationId: string,
    event: ChannelEvent,
): Promise<Message | undefined> {
    const clientId = event.type === 'reaction' ? null : event.client_id;
    // Another tool on the same channel can put any text where Jawab puts the client_id.
    const message = documentIdSchema.isValidSync(clientId)
        ? (await getMessagesCollection(context, conversationId).doc(clientId).get()).data()
        : undefined;
    return message ?? findMessageByExternalId(context, conversationId, event.external_id);
}

async function applyToMessage(context: WorkspaceContext, message: Message, event: ChannelEvent): Promise<void> {
    switch (event.type) {
        case 'receipt':
            return applyReceipt(context, message, event);
        case 'message':
            return applyReceipt(context, message, {...event, delivery: 'sent', failure_code: null, watermark: null});
        case 'reaction':
            await getMessagesCollection(context, message.conversation_id)
                .doc(message.id)
                .update({reaction: event.emoji});
    }
}

/** Handles an echo, a receipt or a reaction: an event about a message that may have been sent from Jawab. */
async function handleReport(
    context: WorkspaceContext,
    channel: Channel,
    conversationId: string,
    event: ChannelEvent,
): Promise<void> {
    const watermark = event.type === 'receipt' ? event.watermark : null;
    let message = await findReferencedMessage(context, conversationId, event);
    if (!message || watermark !== null) {
        if (await deferEventWhileSending(context, conversationId, channel, event)) {
            return;
        }
        // A send may have completed since the first look-up.
        message ??= await findReferencedMessage(context, conversationId, event);
    }

    if (message) {
        await applyToMessage(context, message, event);
    } else if (event.type === 'message') {
        await receiveMessage(context, channel, event);
    }
    if (event.type === 'receipt' && watermark !== null) {
        await applyWatermark(context, conversationId, event.delivery, watermark);
    }
}

/** The one path of every channel's events. Resolves to the conversation's id, or null if the customer has none. */
export async function handleChannelEvent(
    context: WorkspaceContext,
    channel: Channel,
    event: ChannelEvent,
): Promise<string | null> {
    if (event.type === 'message' && !event.is_echo) {
        return receiveMessage(context, channel, event);
    }
    const snapshot = await getCustomerConversationSnapshot(context, channel.id, event.external_customer_id);
    if (!snapshot.exists) {
        return event.type === 'message' ? receiveMessage(context, channel, event) : null;
    }
    await handleReport(context, channel, snapshot.id, event);
    return snapshot.id;
}

export async function replayDeferredEvents(context: WorkspaceContext, conversationId: string): Promise<void> {
    const {docs} = await getDeferredEvents(context, conversationId).get();
    for (const snapshot of docs) {
        const {channel, event} = snapshot.data();
        await handleReport(context, channel, conversationId, event);
        await snapshot.ref.delete();
    }
}
