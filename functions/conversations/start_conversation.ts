import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {object} from 'yup';

import type {Contact} from '@domain/contact';
import type {Conversation} from '@domain/conversation';
import {DomainError} from '@domain/errors';
import {canReadConversation} from '@domain/permissions';

import {documentIdSchema, type Callable, type CallerContext} from '../callable';
import {getWhatsAppCustomerId, getWhatsAppPhoneNumber} from '../channels/meta/whatsapp_customer_id';
import {getCollection} from '../collections';
import {appendReply} from '../messages/agent_reply';
import {claimClientId, getAcceptedSequence} from '../messages/client_id_claims';
import {buildTemplateFields, getTemplate, templateSelectionSchema} from '../messages/template_reply';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {applyChanges} from './apply_changes';
import {getCustomerConversationSnapshot} from './conversation_lookup';
import {beginUpdate, saveConversation} from './conversation_update';
import {buildNewConversation} from './new_conversation';

/** False for a conversation with a number that the contact no longer has, which may be another person's. */
function isAddressedTo(contact: Contact, {external_customer_id: customerId}: Conversation): boolean {
    const phone = getWhatsAppPhoneNumber(customerId);
    return phone === null || contact.phone === null || phone === contact.phone;
}

/** The contact's conversation on the channel; a new one, not yet stored, if there is none. */
async function getContactConversation(
    context: CallerContext,
    contactId: string,
    channelId: string,
): Promise<{snapshot: DocumentSnapshot<Conversation>; conversation: Conversation}> {
    const contact = (await getCollection(context, 'contacts').doc(contactId).get()).data();
    const channel = (await getCollection(context, 'channels').doc(channelId).get()).data();
    if (!contact || !channel) {
        throw new DomainError('not_found', `contact (${contactId}) or channel (${channelId}) does not exist`);
    }
    const {docs} = await getCollection(context, 'conversations')
        .where('channel_id', '==', channelId)
        .where('contact_id', '==', contactId)
        .get();
    const existing = docs.find((candidate) => isAddressedTo(contact, candidate.data()));
    if (existing) {
        return {snapshot: existing, conversation: existing.data()};
    }

    if (contact.phone === null) {
        throw new DomainError('customer_unreachable', `contact (${contactId}) has no phone number`);
    }
    const externalCustomerId = getWhatsAppCustomerId(contact.phone);
    const snapshot = await getCustomerConversationSnapshot(context, channelId, externalCustomerId);
    const fields = {id: snapshot.id, external_customer_id: externalCustomerId, created_at: context.getCurrentTime()};
    return {snapshot, conversation: snapshot.data() ?? buildNewConversation(channel, contact, fields)};
}

export const startConversation: Callable<'startConversation'> = {
    audience: 'customer_access',
    requestSchema: object({
        contact_id: documentIdSchema,
        client_id: documentIdSchema,
        template: templateSelectionSchema.required(),
    }),
    handleRequest: (context, {contact_id: contactId, client_id: clientId, template: selection}) =>
        runOptimisticTransaction(context.firestore, async (batch) => {
            const isAlreadySent = (await getAcceptedSequence(context, clientId)) !== null;
            const template = await getTemplate(context, selection.template_id);
            const {snapshot, conversation} = await getContactConversation(context, contactId, template.channel_id);
            if (isAlreadySent) {
                return {conversation_id: conversation.id};
            }
            const templateFields = buildTemplateFields(conversation, template, selection.variables);
            const isInProgress = conversation.assignee_agent_id !== null && conversation.status !== 'resolved';
            const staysWithAssignee = isInProgress && canReadConversation(context.caller, conversation);

            // Claiming a conversation that the caller cannot read fails with `already_assigned`.
            const opened = await applyChanges(context, beginUpdate(conversation), [
                {type: 'assign_agent', value: staysWithAssignee ? conversation.assignee_agent_id : context.caller.id},
                {type: 'set_status', value: 'open'},
            ]);
            const update = appendReply(context, opened, {id: clientId, ...templateFields});
            claimClientId(batch, context, clientId, update.conversation.last_sequence);
            saveConversation(batch, context, snapshot, update);
            return {conversation_id: conversation.id};
        }),
};
