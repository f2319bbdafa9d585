import {
    getConversation,
    getMessage,
    MINUTE_MS,
    reportEvent,
    reportMessage,
    reportReceipt,
    sendAndDeliverReply,
} from '@test/factories/messaging';
import {createConversationFixture} from '@test/factories/server_context';
import {getDocuments, getMessages} from '@test/factories/workspace';

import {getDeferredEvents} from '../messages/deferred_events';

let context;
let conversation;

beforeEach(async () => {
    ({context, conversation} = await createConversationFixture());
});

describe('an echo', () => {
    it("from the channel's own tools is stored as a reply that answers the customer", async () => {
        await reportMessage(context, conversation);

        await reportMessage(context, conversation, {is_echo: true, body: 'On its way'});

        expect((await getMessages(context, conversation.id))[1]).toMatchObject({
            sender_type: 'agent',
            sender_id: null,
            body: 'On its way',
            delivery: 'sent',
        });
        expect(await getConversation(context, conversation)).toMatchObject({waiting_since: null, unread_count: 1});
    });

    it("does not answer a customer's message that was sent after it", async () => {
        const sentAt = Date.now();
        await reportMessage(context, conversation, {sent_at: sentAt});

        await reportMessage(context, conversation, {is_echo: true, sent_at: sentAt - MINUTE_MS});

        expect(await getConversation(context, conversation)).toMatchObject({waiting_since: sentAt});
    });

    it('of a sent reply adds no message', async () => {
        const reply = await sendAndDeliverReply(context, conversation);

        await reportMessage(context, conversation, {is_echo: true, external_id: reply.external_id});

        expect(await getMessages(context, conversation.id)).toEqual([reply]);
    });

    it.each([
        ['with', (clientId) => clientId],
        ['without', () => null],
    ])('that arrives %s client_id before the send result adds no message', async (_, getClientId) => {
        context.connector.sendMessage.mockImplementationOnce(async (channel, message) => {
            await reportMessage(context, conversation, {
                is_echo: true,
                external_id: 'mid.1',
                client_id: getClientId(message.client_id),
            });
            return {outcome: 'sent', external_id: 'mid.1'};
        });

        const reply = await sendAndDeliverReply(context, conversation);

        expect(await getMessages(context, conversation.id)).toMatchObject([{id: reply.id, delivery: 'sent'}]);
    });

    it('without client_id confirms the unconfirmed reply that has its text', async () => {
        context.connector.sendMessage.mockResolvedValueOnce({outcome: 'unknown'});
        const reply = await sendAndDeliverReply(context, conversation);

        await reportMessage(context, conversation, {is_echo: true, external_id: 'mid.1', body: reply.body});

        expect(await getMessages(context, conversation.id)).toMatchObject([
            {id: reply.id, delivery: 'sent', external_id: 'mid.1'},
        ]);
    });

    it.each([
        ['other text', {body: 'Anything else?'}],
        ['another send time', {sent_at: Date.now() - 10 * MINUTE_MS}],
    ])('with %s leaves a reply unconfirmed', async (_, echoFields) => {
        context.connector.sendMessage.mockResolvedValueOnce({outcome: 'unknown'});
        const reply = await sendAndDeliverReply(context, conversation);

        await reportMessage(context, conversation, {is_echo: true, body: reply.body, ...echoFields});

        expect(await getMessages(context, conversation.id)).toMatchObject([
            {delivery: 'unconfirmed'},
            {sender_id: null},
        ]);
    });

    it('from another tool that arrives during a send is stored after it', async () => {
        context.connector.sendMessage.mockImplementationOnce(async () => {
            await reportMessage(context, conversation, {is_echo: true, external_id: 'mid.2'});
            return {outcome: 'sent', external_id: 'mid.1'};
        });

        await sendAndDeliverReply(context, conversation);

        expect(await getMessages(context, conversation.id)).toMatchObject([
            {external_id: 'mid.1'},
            {external_id: 'mid.2'},
        ]);
        expect((await getDeferredEvents(context, conversation.id).get()).size).toBe(0);
    });
});

it.each([
    [['👍'], '👍'],
    [['👍', '❤️'], '❤️'],
    [['👍', null], null],
])('the reactions %j leave %s on the message', async (emojis, expected) => {
    const reply = await sendAndDeliverReply(context, conversation);

    for (const emoji of emojis) {
        await reportEvent(context, conversation, {type: 'reaction', external_id: reply.external_id, emoji});
    }

    expect(await getMessage(context, reply)).toMatchObject({reaction: expected});
});

it.each([
    ['a known customer', () => conversation],
    ['a new customer', () => ({channel_id: 'whatsapp', external_customer_id: '966500000009'})],
])('keeps the reaction of %s that arrives before its message', async (_, getCustomer) => {
    await reportEvent(context, getCustomer(), {type: 'reaction', external_id: 'wamid.a/b', emoji: '👍'});

    const conversationId = await reportMessage(context, getCustomer(), {external_id: 'wamid.a/b'});

    expect(await getMessages(context, conversationId)).toMatchObject([{reaction: '👍'}]);
});

it('creates no conversation for a receipt from an unknown customer', async () => {
    const unknownCustomer = {channel_id: 'whatsapp', external_customer_id: '966500000009'};

    const conversationId = await reportReceipt(context, unknownCustomer, {delivery: 'read', external_id: 'wamid.1'});

    expect(conversationId).toBeNull();
    expect(await getDocuments(context, 'conversations')).toEqual([conversation]);
});
