import {
    advanceClock,
    changeConversation,
    getConversation,
    getMessage,
    MINUTE_MS,
    reportMessage,
    reportReceipt,
    sendAgentMessage,
    sendAndDeliverReply,
} from '@test/factories/messaging';
import {createConversationFixture} from '@test/factories/server_context';
import {getMessages} from '@test/factories/workspace';

let context;
let conversation;

beforeEach(async () => {
    ({context, conversation} = await createConversationFixture());
});

it.each([
    [['read', 'delivered', 'sent'], 'read'],
    [['delivered', 'delivered'], 'delivered'],
    [['failed', 'sent'], 'failed'],
    [['delivered', 'failed'], 'delivered'],
])('the receipts %j leave a reply %s', async (deliveries, expected) => {
    const reply = await sendAndDeliverReply(context, conversation);

    for (const delivery of deliveries) {
        await reportReceipt(context, conversation, {delivery, external_id: reply.external_id});
    }

    expect(await getMessage(context, reply)).toMatchObject({delivery: expected});
    expect(await getConversation(context, conversation)).toMatchObject({last_message: {delivery: expected}});
});

it('confirms an unconfirmed reply by its client_id', async () => {
    context.connector.sendMessage.mockResolvedValueOnce({outcome: 'unknown'});
    const reply = await sendAndDeliverReply(context, conversation);

    await reportReceipt(context, conversation, {delivery: 'delivered', client_id: reply.id, external_id: 'wamid.2'});

    expect(await getMessage(context, reply)).toMatchObject({delivery: 'delivered', external_id: 'wamid.2'});
});

it('advances the replies up to a watermark, and no note or later reply', async () => {
    await sendAndDeliverReply(context, conversation);
    await sendAgentMessage(context, conversation, {kind: 'note'});
    await sendAndDeliverReply(context, conversation);
    const watermark = context.getCurrentTime();
    advanceClock(context, MINUTE_MS);
    await sendAndDeliverReply(context, conversation);

    await reportReceipt(context, conversation, {delivery: 'read', watermark});

    const messages = await getMessages(context, conversation.id);
    expect(messages.map(({delivery}) => delivery)).toEqual(['read', 'sent', 'read', 'sent']);
});

it.each([
    ['client_id', (clientId) => ({client_id: clientId})],
    ['external_id', () => ({external_id: 'mid.1'})],
    ['watermark', () => ({watermark: Date.now()})],
])('keeps a receipt by %s that arrives before the send result', async (_, getReference) => {
    context.connector.sendMessage.mockImplementationOnce(async (channel, message) => {
        await reportReceipt(context, conversation, {delivery: 'read', ...getReference(message.client_id)});
        return {outcome: 'sent', external_id: 'mid.1'};
    });

    expect(await sendAndDeliverReply(context, conversation)).toMatchObject({delivery: 'read', external_id: 'mid.1'});
});

it('ignores a receipt for a message that another tool sent', async () => {
    const reply = await sendAndDeliverReply(context, conversation);

    await reportReceipt(context, conversation, {delivery: 'read', client_id: 'crm/42', external_id: 'unknown'});

    expect(await getMessage(context, reply)).toEqual(reply);
});

describe('a failure', () => {
    it('restores the waiting time and marks the Inbox row', async () => {
        await reportMessage(context, conversation, {sent_at: Date.now() - 30 * MINUTE_MS});
        await sendAndDeliverReply(context, conversation);
        const sentAt = Date.now() - 10 * MINUTE_MS;
        await reportMessage(context, conversation, {sent_at: sentAt});
        const reply = await sendAndDeliverReply(context, conversation);

        await reportReceipt(context, conversation, {delivery: 'failed', client_id: reply.id});

        expect(await getConversation(context, conversation)).toMatchObject({
            waiting_since: sentAt,
            waiting_sort_key: sentAt,
            has_failed_reply: true,
        });
    });

    it.each([
        ['a later reply has been sent', () => sendAndDeliverReply(context, conversation)],
        [
            'the conversation is resolved',
            () => changeConversation(context, context.agent, conversation, {type: 'set_status', value: 'resolved'}),
        ],
    ])('marks the row but restores no waiting time when %s', async (_, endWaiting) => {
        await reportMessage(context, conversation);
        const reply = await sendAndDeliverReply(context, conversation);
        await endWaiting();

        await reportReceipt(context, conversation, {delivery: 'failed', client_id: reply.id});

        expect(await getConversation(context, conversation)).toMatchObject({
            waiting_since: null,
            has_failed_reply: true,
        });
    });
});
