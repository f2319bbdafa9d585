import {
    advanceClock,
    DAY_MS,
    getConversation,
    getMessage,
    MINUTE_MS,
    reportMessage,
    reportReceipt,
    sendAgentMessage,
    sendAndDeliverReply,
} from '@test/factories/messaging';
import {createConversationFixture, invokeAs} from '@test/factories/server_context';

import {deliverMessages} from './deliver_messages';
import {retryMessage} from './retry_message';

let context;
let conversation;

beforeEach(async () => {
    ({context, conversation} = await createConversationFixture());
});

const REFUSED = {outcome: 'refused', code: 'channel_refused'};

function sendWithResult(result) {
    context.connector.sendMessage.mockResolvedValueOnce(result);
    return sendAndDeliverReply(context, conversation);
}

function requestRetry(message, caller = context.agent) {
    return invokeAs(context, caller, retryMessage, {conversation_id: conversation.id, message_id: message.id});
}

it.each([REFUSED, {outcome: 'unknown'}])('sends a reply again after the result %j', async (result) => {
    const reply = await sendWithResult(result);

    await requestRetry(reply);

    expect(await getMessage(context, reply)).toMatchObject({delivery: 'sent', failure_code: null});
});

it('clears the failure mark and the waiting time of the Inbox row', async () => {
    await reportMessage(context, conversation);
    const reply = await sendWithResult(REFUSED);

    await requestRetry(reply);

    expect(await getConversation(context, conversation)).toMatchObject({has_failed_reply: false, waiting_since: null});
});

it('sends once for two simultaneous retries', async () => {
    const reply = await sendWithResult(REFUSED);

    await Promise.all([requestRetry(reply), requestRetry(reply)]);

    expect(context.connector.sendMessage).toHaveBeenCalledTimes(2);
});

it("ignores the previous attempt's repeated failure receipt", async () => {
    const reply = await sendWithResult({outcome: 'sent', external_id: 'first-attempt'});
    const receipt = {delivery: 'failed', client_id: reply.id, external_id: 'first-attempt'};
    await reportReceipt(context, conversation, receipt);
    await requestRetry(reply);

    await reportReceipt(context, conversation, receipt);

    expect(await getMessage(context, reply)).toMatchObject({delivery: 'sent'});
});

it('applies the failure receipt of a retry whose result was unknown', async () => {
    const reply = await sendWithResult({outcome: 'sent', external_id: 'first-attempt'});
    await reportReceipt(context, conversation, {delivery: 'failed', external_id: 'first-attempt'});
    context.connector.sendMessage.mockResolvedValueOnce({outcome: 'unknown'});
    await requestRetry(reply);

    await reportReceipt(context, conversation, {
        delivery: 'failed',
        client_id: reply.id,
        external_id: 'second-attempt',
    });

    expect(await getMessage(context, reply)).toMatchObject({delivery: 'failed', external_id: 'second-attempt'});
});

it.each([
    [4, 'sending'],
    [5, 'failed'],
])(
    '%i minutes after its retry, an hour-old reply that is rate-limited is %s',
    async (elapsedMinutes, expectedDelivery) => {
        const reply = await sendWithResult(REFUSED);
        advanceClock(context, 60 * MINUTE_MS);
        context.connector.sendMessage.mockResolvedValue({outcome: 'retryable', code: 'channel_rate_limited'});
        await requestRetry(reply);
        advanceClock(context, elapsedMinutes * MINUTE_MS);

        await deliverMessages(context, conversation.id);

        expect(await getMessage(context, reply)).toMatchObject({delivery: expectedDelivery});
    },
);

it('refuses after the reply window has closed', async () => {
    const reply = await sendWithResult(REFUSED);
    advanceClock(context, 2 * DAY_MS);

    await expect(requestRetry(reply)).rejects.toMatchObject({code: 'reply_window_closed'});
});

it('refuses a note', async () => {
    const note = await sendAgentMessage(context, conversation, {kind: 'note'});

    await expect(requestRetry(note)).rejects.toMatchObject({code: 'not_found'});
});

it('refuses an agent who cannot read the conversation', async () => {
    const reply = await sendWithResult(REFUSED);

    await expect(requestRetry(reply, context.colleague)).rejects.toMatchObject({code: 'conversation_unavailable'});
});
