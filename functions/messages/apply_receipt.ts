import type {Message} from '@domain/message';

import type {DeliveryReceipt} from '../channels/channel_event';
import {getMessagesCollection, type WorkspaceDatabase} from '../collections';
import {advanceDelivery, updateDelivery} from './update_delivery';

const MAX_REPLIES_PER_WATERMARK = 100;

/** A retried reply keeps the `external_id` of its previous attempt until the new one has a result. */
function isFromPreviousAttempt(reply: Message, {external_id: externalId}: DeliveryReceipt): boolean {
    if (externalId === null || reply.external_id === null) {
        return false;
    }
    return reply.delivery === 'sending' ? externalId === reply.external_id : externalId !== reply.external_id;
}

export function applyReceipt(database: WorkspaceDatabase, message: Message, receipt: DeliveryReceipt): Promise<void> {
    const hasReachedCustomer = receipt.delivery === 'delivered' || receipt.delivery === 'read';
    return updateDelivery(database, message, (reply) =>
        hasReachedCustomer || !isFromPreviousAttempt(reply, receipt) ? advanceDelivery(reply, receipt) : reply,
    );
}

/** Advances every reply that the channel accepted up to `watermark`. */
export async function applyWatermark(
    database: WorkspaceDatabase,
    conversationId: string,
    delivery: DeliveryReceipt['delivery'],
    watermark: number,
): Promise<void> {
    const {docs} = await getMessagesCollection(database, conversationId)
        .where('sender_type', '==', 'agent')
        .where('kind', '==', 'reply')
        .where('delivery', 'in', delivery === 'read' ? ['sent', 'delivered'] : ['sent'])
        .orderBy('sequence', 'desc')
        .limit(MAX_REPLIES_PER_WATERMARK)
        .get();
    const coveredReplies = docs
        .map((snapshot) => snapshot.data())
        .filter((reply) => (reply.claimed_at ?? reply.created_at) <= watermark);
    const report = {delivery, failure_code: null, external_id: null};
    await Promise.all(
        coveredReplies.map((reply) => updateDelivery(database, reply, (current) => advanceDelivery(current, report))),
    );
}
