import {array, object, string} from 'yup';

import type {SendMessageRequest} from '@domain/callables';
import type {Conversation} from '@domain/conversation';
import {DomainError} from '@domain/errors';
import {MAX_MENTIONS_PER_NOTE} from '@domain/limits';
import {buildMessagePreview, MESSAGE_KINDS, type MessagePreview} from '@domain/message';
import {assertTextFits} from '@domain/message_limits';
import {hasCustomerAccess} from '@domain/permissions';

import {assertCustomerAccess, documentIdSchema, type Callable, type CallerContext} from '../callable';
import {getCollection, getMessagesCollection} from '../collections';
import {getConversationSnapshot, requireReadableConversation} from '../conversations/conversation_lookup';
import {appendMessage, beginUpdate, saveConversation} from '../conversations/conversation_update';
import {getDocumentsById} from '../get_documents_by_id';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {appendReply, assertFreeReplyAllowed, assignToSender, type MessageFields} from './agent_reply';
import {claimClientId, getAcceptedSequence} from './client_id_claims';
import {buildTemplateFields, getTemplate, templateSelectionSchema} from './template_reply';
import {attachmentMetadataSchema, verifyAttachments} from './uploaded_attachment';

const requestSchema = object({
    conversation_id: documentIdSchema,
    client_id: documentIdSchema,
    kind: string().required().oneOf(MESSAGE_KINDS),
    body: string().defined(),
    attachment: attachmentMetadataSchema.defined().nullable(),
    quoted_message_id: documentIdSchema.nullable(),
    mentioned_agent_ids: array(documentIdSchema).required().max(MAX_MENTIONS_PER_NOTE),
    template: templateSelectionSchema.defined().nullable(),
}).test('template-alone', ({template, kind, attachment}) => !template || (kind === 'reply' && !attachment));

async function getQuote(context: CallerContext, request: SendMessageRequest): Promise<MessagePreview | null> {
    if (request.quoted_message_id === null) {
        return null;
    }
    const messages = getMessagesCollection(context, request.conversation_id);
    const quoted = (await messages.doc(request.quoted_message_id).get()).data();
    // The customer never sees a note, so a reply must not appear to quote one.
    const isNoteInReply = request.kind === 'reply' && quoted?.kind === 'note';
    return quoted && !isNoteInReply ? buildMessagePreview(quoted) : null;
}

async function buildMessageFields(
    context: CallerContext,
    conversation: Conversation,
    request: SendMessageRequest,
): Promise<MessageFields> {
    const {client_id: id, kind, body, template: selection} = request;
    if (selection) {
        const template = await getTemplate(context, selection.template_id);
        return {id, ...buildTemplateFields(conversation, template, selection.variables)};
    }
    if (body.trim() === '' && request.attachment === null) {
        throw new DomainError('message_empty', 'body is blank and attachment is null');
    }
    if (kind === 'reply') {
        assertFreeReplyAllowed(conversation, body, context.getCurrentTime());
    } else {
        assertTextFits(body, 'internal');
    }
    const attachments = await verifyAttachments(context, request, kind === 'reply' ? conversation.channel : 'internal');
    return {id, body, attachments, quote: await getQuote(context, request)};
}

/** A mention grants read access, so it is dropped for staff without customer access; the note is still stored. */
async function getMentionableIds(context: CallerContext, agentIds: readonly string[]): Promise<string[]> {
    const agents = await getDocumentsById(context, 'agents', agentIds);
    return agents.filter(hasCustomerAccess).map(({id}) => id);
}

async function buildUpdate(context: CallerContext, conversation: Conversation, request: SendMessageRequest) {
    const fields = await buildMessageFields(context, conversation, request);
    if (request.kind === 'reply') {
        return appendReply(context, assignToSender(context, beginUpdate(conversation)), fields);
    }
    return appendMessage(beginUpdate(conversation), {
        ...fields,
        sender_type: 'agent',
        sender_id: context.caller.id,
        kind: 'note',
        mentioned_agent_ids: await getMentionableIds(context, request.mentioned_agent_ids),
        created_at: context.getCurrentTime(),
        delivery: 'sent',
    });
}

export const sendMessage: Callable<'sendMessage'> = {
    // Not `customer_access`: the repeat of an accepted message must succeed even after its sender's role has changed.
    audience: 'staff',
    requestSchema,
    handleRequest: (context, request) =>
        runOptimisticTransaction(context.firestore, async (batch) => {
            const {conversation_id: conversationId, client_id: clientId} = request;
            const snapshot = await getConversationSnapshot(context, conversationId);
            const acceptedSequence = await getAcceptedSequence(context, clientId);
            if (acceptedSequence !== null) {
                return {sequence: acceptedSequence};
            }
            assertCustomerAccess(context.caller);
            const update = await buildUpdate(context, requireReadableConversation(context.caller, snapshot), request);
            const sequence = update.conversation.last_sequence;

            claimClientId(batch, context, clientId, sequence);
            saveConversation(batch, context, snapshot, update);
            for (const attachment of update.newMessages.flatMap(({attachments}) => attachments)) {
                const record = {...attachment, conversation_id: conversationId, message_id: clientId, source: null};
                batch.create(getCollection(context, 'attachments').doc(attachment.id), record);
            }
            return {sequence};
        }),
};
