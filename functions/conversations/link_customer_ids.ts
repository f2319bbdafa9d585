import type {InboundMessage} from '../channels/channel_event';
import type {WorkspaceDatabase} from '../collections';
import {completeContactPhone} from '../contacts/complete_contact';
import {getCustomerAliasReference, getCustomerConversationSnapshot} from './conversation_lookup';

/** Makes both ids of a message's customer lead to one conversation, whichever of them later events carry. */
export async function linkCustomerIds(
    database: WorkspaceDatabase,
    channelId: string,
    {external_customer_id: primaryId, alternate_customer_id: alternateId, customer_phone: phone}: InboundMessage,
): Promise<void> {
    if (!alternateId || (await getCustomerAliasReference(database, channelId, alternateId).get()).exists) {
        return;
    }
    const [primary, alternate] = await Promise.all([
        getCustomerConversationSnapshot(database, channelId, primaryId),
        getCustomerConversationSnapshot(database, channelId, alternateId),
    ]);
    const earlierConversation = primary.exists ? undefined : alternate.data();
    if (earlierConversation && phone) {
        await completeContactPhone(database, earlierConversation.contact_id, phone);
    }

    const batch = database.firestore.batch();
    for (const customerId of [primaryId, alternateId]) {
        const reference = getCustomerAliasReference(database, channelId, customerId);
        batch.set(reference, {id: reference.id, conversation_id: earlierConversation?.id ?? primary.id});
    }
    await batch.commit();
}
