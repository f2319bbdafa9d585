import {randomUUID} from 'node:crypto';

import {getStorageKey, type Attachment} from '@domain/attachment';
import type {Channel} from '@domain/channel';
import type {Conversation} from '@domain/conversation';
import {buildMessagePreview} from '@domain/message';

import type {InboundAttachment, InboundMessage} from '../channels/channel_event';
import {getCollection} from '../collections';
import {completeContactName} from '../contacts/complete_contact';
import {isFallbackName} from '../contacts/contact_name';
import {ensureContact} from '../contacts/ensure_contact';
import {assignAutomatically} from '../conversations/assign_automatically';
import {getCustomerConversationSnapshot} from '../conversations/conversation_lookup';
import {appendMessage, beginUpdate, saveConversation, type NewMessage} from '../conversations/conversation_update';
import {buildNewConversation} from '../conversations/new_conversation';
import {reopenConversation} from '../conversations/reopen_conversation';
import {runOptimisticTransaction} from '../optimistic_transaction';
import type {WorkspaceContext} from '../services';
import {applyPendingReaction} from './apply_reaction';
import {findMessageByExternalId} from './message_queries';

type PendingAttachment = {attachment: Attachment; source: string};

function buildPendingAttachment(channel: Channel, {source, ...metadata}: InboundAttachment): PendingAttachment {
    const id = randomUUID();
    const storageKey = getStorageKey(channel.workspace_id, channel.id, id);
    return {attachment: {...metadata, id, storage_key: storageKey, state: 'pending'}, source};
}

async function buildFirstConversation(
    context: WorkspaceContext,
    channel: Channel,
    inbound: InboundMessage,
    id: string,
) {
    const {external_customer_id, customer_name: name, customer_phone: phone, sent_at: sentAt} = inbound;
    const contact = await ensureContact(context, {channel_id: channel.id, external_customer_id, name, phone});
    return buildNewConversation(channel, contact, {id, external_customer_id, created_at: sentAt});
}

async function buildMessage(
    context: WorkspaceContext,
    conversation: Conversation,
    inbound: InboundMessage,
    attachments: Attachment[],
): Promise<NewMessage> {
    const {body, content, is_echo: isEcho} = inbound;
    const quoted = await findMessageByExternalId(context, conversation.id, inbound.quoted_external_id);
    const isBlank = body.trim() === '' && attachments.length === 0;
    return {
        id: randomUUID(),
        sender_type: isEcho ? 'agent' : 'contact',
        sender_id: isEcho ? null : conversation.contact_id,
        kind: 'reply',
        body,
        attachments,
        content: content ?? (isBlank ? {type: 'unsupported'} : null),
        quote: quoted ? buildMessagePreview(quoted) : null,
        created_at: inbound.sent_at,
        delivery: isEcho ? 'sent' : 'delivered',
        external_id: inbound.external_id,
    };
}

function storeMessage(context: WorkspaceContext, channel: Channel, reported: InboundMessage): Promise<Conversation> {
    // A send time in the future would extend the reply window and pin the row to the top of the Inbox.
    const inbound = {...reported, sent_at: Math.min(reported.sent_at, context.getCurrentTime())};
    const pendingAttachments = inbound.attachments.map((attachment) => buildPendingAttachment(channel, attachment));
    const attachments = pendingAttachments.map(({attachment}) => attachment);

    return runOptimisticTransaction(context.firestore, async (batch) => {
        // Read before the duplicate check, so that a duplicate stored after that check fails the precondition.
        const snapshot = await getCustomerConversationSnapshot(context, channel.id, inbound.external_customer_id);
        const stored = snapshot.data();
        if (stored && (await findMessageByExternalId(context, stored.id, inbound.external_id))) {
            return stored;
        }
        const conversation = stored ?? (await buildFirstConversation(context, channel, inbound, snapshot.id));
        const message = await buildMessage(context, conversation, inbound, attachments);

        let update = appendMessage(beginUpdate(conversation), message);
        if (!snapshot.exists) {
            update = await assignAutomatically(context, update);
        } else if (!inbound.is_echo) {
            update = await reopenConversation(context, update);
        }
        saveConversation(batch, context, snapshot, update);
        for (const {attachment, source} of pendingAttachments) {
            const record = {...attachment, conversation_id: conversation.id, message_id: message.id, source};
            batch.create(getCollection(context, 'attachments').doc(attachment.id), record);
        }
        return update.conversation;
    });
}

/** Stores a message from a channel, once however often it is reported. Resolves to the conversation's id. */
export async function receiveMessage(
    context: WorkspaceContext,
    channel: Channel,
    inbound: InboundMessage,
): Promise<string> {
    const conversation = await storeMessage(context, channel, inbound);
    await applyPendingReaction(context, conversation.id, inbound.external_id);
    if (inbound.customer_name && isFallbackName(conversation.contact_name, conversation.contact_phone)) {
        await completeContactName(context, conversation.contact_id, inbound.customer_name);
    }
    return conversation.id;
}
