import type {Channel} from '@domain/channel';
import type {Message} from '@domain/message';

import {documentIdSchema} from '../callable';
import {getMessagesCollection} from '../collections';
import {getCustomerConversationSnapshot} from '../conversations/conversation_lookup';
import {linkCustomerIds} from '../conversations/link_customer_ids';
import {applyEcho} from '../messages/apply_echo';
import {applyReaction} from '../messages/apply_reaction';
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

    switch (event.type) {
        case 'message':
            return applyEcho(context, channel, {conversationId, referencedMessage: message}, event);
        case 'reaction':
            return applyReaction(context, conversationId, event);
        case 'receipt':
            if (message) {
                await applyReceipt(context, message, event);
            }
            if (watermark !== null) {
                await applyWatermark(context, conversationId, event.delivery, watermark);
            }
    }
}

/** The one path of every channel's events. Resolves to the conversation's id, or null if the customer has none. */
export async function handleChannelEvent(
    context: WorkspaceContext,
    channel: Channel,
    event: ChannelEvent,
): Promise<string | null> {
    if (event.type === 'message') {
        await linkCustomerIds(context, channel.id, event);
    }
    if (event.type === 'message' && !event.is_echo) {
        return receiveMessage(context, channel, event);
    }
    const snapshot = await getCustomerConversationSnapshot(context, channel.id, event.external_customer_id);
    if (!snapshot.exists && event.type === 'message') {
        return receiveMessage(context, channel, event);
    }
    await handleReport(context, channel, snapshot.id, event);
    return snapshot.exists ? snapshot.id : null;
}

export async function replayDeferredEvents(context: WorkspaceContext, conversationId: string): Promise<void> {
    const {docs} = await getDeferredEvents(context, conversationId).get();
    for (const snapshot of docs) {
        const {channel, event} = snapshot.data();
        await handleReport(context, channel, conversationId, event);
        await snapshot.ref.delete();
    }
}
