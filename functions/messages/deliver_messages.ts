import type {Message} from '@domain/message';

import type {SendResult} from '../channels/channel_connector';
import {replayDeferredEvents} from '../channels/handle_channel_event';
import {runOptimisticTransaction, writeIfUnchanged} from '../optimistic_transaction';
import type {WorkspaceContext} from '../services';
import {findNextUnsentReply} from './message_queries';
import {sendToChannel} from './send_to_channel';
import {advanceDelivery, updateDelivery, type DeliveryReport} from './update_delivery';

/** Longer than any connector's timeout, so a claim of this age belongs to a function that has crashed. */
const CLAIM_LIFETIME_MS = 2 * 60_000;

/** A reply that is still postponed this long after it was sent or retried fails, so that it stops blocking later ones. */
const RETRY_PERIOD_MS = 5 * 60_000;

type NextReply = {reply: Message; isClaimExpired: boolean};

/** Resolves to null when nothing is unsent, or when another function holds the claim and will continue from there. */
function claimNextReply(context: WorkspaceContext, conversationId: string): Promise<NextReply | null> {
    return runOptimisticTransaction(context.firestore, async (batch) => {
        const snapshot = await findNextUnsentReply(context, conversationId);
        if (!snapshot) {
            return null;
        }
        const reply = snapshot.data();
        const now = context.getCurrentTime();
        if (reply.claimed_at !== null) {
            return now - reply.claimed_at >= CLAIM_LIFETIME_MS ? {reply, isClaimExpired: true} : null;
        }
        const claimed = {...reply, claimed_at: now};
        writeIfUnchanged(batch, snapshot, claimed);
        return {reply: claimed, isClaimExpired: false};
    });
}

function convertToReport(result: SendResult): DeliveryReport {
    switch (result.outcome) {
        case 'sent':
            return {delivery: 'sent', failure_code: null, external_id: result.external_id};
        case 'unknown':
            return {delivery: 'unconfirmed', failure_code: null, external_id: null};
        case 'refused':
        case 'retryable':
            return {delivery: 'failed', failure_code: result.code, external_id: null};
    }
}

/** Resolves to whether the following reply may be delivered now. */
async function deliverNextReply(context: WorkspaceContext, conversationId: string): Promise<boolean> {
    const next = await claimNextReply(context, conversationId);
    if (!next) {
        return false;
    }
    const {reply, isClaimExpired} = next;
    const result: SendResult = isClaimExpired ? {outcome: 'unknown'} : await sendToChannel(context, reply);
    const elapsedMs = context.getCurrentTime() - (reply.retried_at ?? reply.created_at);
    const isPostponed = result.outcome === 'retryable' && elapsedMs < RETRY_PERIOD_MS;

    await updateDelivery(context, reply, (current) => {
        // An agent's Retry has started another attempt, whose outcome is not this one's.
        if (current.claimed_at !== reply.claimed_at) {
            return current;
        }
        return isPostponed ? {...current, claimed_at: null} : advanceDelivery(current, convertToReport(result));
    });
    return !isPostponed;
}

/**
 * Sends a conversation's unsent replies to its channel, in sequence and each once, however many calls run at a time.
 * A postponed reply holds back the later ones until the per-minute schedule calls this again.
 */
export async function deliverMessages(context: WorkspaceContext, conversationId: string): Promise<void> {
    let canContinue = true;
    while (canContinue) {
        canContinue = await deliverNextReply(context, conversationId);
        await replayDeferredEvents(context, conversationId);
    }
}
