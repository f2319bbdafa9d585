import type {Channel} from '@domain/channel';
import type {Message} from '@domain/message';

import type {InboundMessage} from '../channels/channel_event';
import type {WorkspaceContext} from '../services';
import {applyPendingReaction} from './apply_reaction';
import {applyReceipt} from './apply_receipt';
import {getRecentReplies} from './message_queries';
import {receiveMessage} from './receive_message';

/** The largest difference between the start of a channel call and the send time that its echo states. */
const ECHO_TOLERANCE_MS = 2 * 60_000;

function matchesEcho(reply: Message, echo: InboundMessage): boolean {
    return (
        reply.claimed_at !== null &&
        Math.abs(echo.sent_at - reply.claimed_at) <= ECHO_TOLERANCE_MS &&
        reply.body.trim() === echo.body.trim() &&
        reply.attachments[0]?.type === echo.attachments[0]?.type
    );
}

/** An unconfirmed reply has no `external_id`, and Instagram returns no `client_id`, so only its content identifies it. */
async function findUnconfirmedReply(
    context: WorkspaceContext,
    conversationId: string,
    echo: InboundMessage,
): Promise<Message | undefined> {
    const replies = await getRecentReplies(context, conversationId, ['unconfirmed']);
    return replies.findLast((reply) => matchesEcho(reply, echo));
}

/** Confirms the reply that `echo` reports, or else stores it as a reply from the channel's own tools. */
export async function applyEcho(
    context: WorkspaceContext,
    channel: Channel,
    {conversationId, referencedMessage}: {conversationId: string; referencedMessage: Message | undefined},
    echo: InboundMessage,
): Promise<void> {
    const reply = referencedMessage ?? (await findUnconfirmedReply(context, conversationId, echo));
    if (!reply) {
        await receiveMessage(context, channel, echo);
        return;
    }
    await applyReceipt(context, reply, {...echo, delivery: 'sent', failure_code: null, watermark: null});
    await applyPendingReaction(context, conversationId, echo.external_id);
}
