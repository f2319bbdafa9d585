import type {Message} from '@domain/message';

import type {DeliveryReceipt} from '../channels/channel_event';
import type {WorkspaceDatabase} from '../collections';
import {getRecentReplies} from './message_queries';
import {advanceDelivery, updateDelivery} from './update_delivery';

/** A retried reply keeps the `external_id` of its previous attempt until the channel reports a new one. */
function isFromPreviousAttempt(reply: Message, {external_id: externalId}: DeliveryReceipt): boolean {
    if (externalId === null || reply.external_id === null) {
        return false;
    }
    const holdsPreviousId = reply.delivery === 'sending' || reply.delivery === 'unconfirmed';
    return holdsPreviousId ? externalId === reply.external_id : externalId !== reply.external_id;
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
    const replies = await getRecentReplies(
        database,
        conversationId,
        delivery === 'read' ? ['sent', 'delivered'] : ['sent'],
    );
    const coveredReplies = replies.filter((reply) => (reply.claimed_at ?? reply.created_at) <= watermark);
    const report = {delivery, failure_code: null, external_id: null};
    await Promise.all(
        coveredReplies.map((reply) => updateDelivery(database, reply, (current) => advanceDelivery(current, report))),
    );
}
