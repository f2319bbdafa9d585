import {
    advanceClock,
    changeConversation,
    getConversation,
    getDeliveredBodies,
    getMessage,
    MINUTE_MS,
    reportMessage,
    sendAgentMessage,
    sendAndDeliverReply,
    uploadAttachment,
} from '@test/factories/messaging';
import {createConversationFixture} from '@test/factories/server_context';
import {appendMessages} from '@test/factories/thread';
import {getMessages} from '@test/factories/workspace';

import {getCollection} from '../collections';
import {deliverMessages} from './deliver_messages';

let context;
let conversation;

beforeEach(async () => {
    ({context, conversation} = await createConversationFixture());
});

const RATE_LIMITED = {outcome: 'retryable', code: 'channel_rate_limited'};

it("marks a reply sent, with the channel's id and a tick in the Inbox row", async () => {
    const reply = await sendAndDeliverReply(context, conversation);

    expect(reply).toMatchObject({delivery: 'sent', external_id: `out-${reply.id}`});
    expect(await getConversation(context, conversation)).toMatchObject({last_message: {delivery: 'sent'}});
});

it("gives the channel the customer, the attachment's URL and the quoted message", async () => {
    await reportMessage(context, conversation, {external_id: 'wamid.1'});
    const [question] = await getMessages(context, conversation.id);
    const attachment = await uploadAttachment(context, context.agent);

    const reply = await sendAndDeliverReply(context, conversation, {attachment, quoted_message_id: question.id});

    expect(context.connector.sendMessage).toHaveBeenCalledWith(expect.objectContaining({id: 'whatsapp'}), {
        client_id: reply.id,
        external_customer_id: conversation.external_customer_id,
        body: reply.body,
        attachment: {...reply.attachments[0], url: `https://media.example/${reply.attachments[0].storage_key}`},
        quoted_external_id: 'wamid.1',
        template: null,
    });
});

it('gives the channel no note, system line or customer message', async () => {
    const attachment = await uploadAttachment(context, context.agent);
    await reportMessage(context, conversation);
    await sendAgentMessage(context, conversation, {kind: 'note', body: '', attachment});
    await changeConversation(context, context.agent, conversation, {type: 'set_status', value: 'pending'});

    await deliverMessages(context, conversation.id);

    expect(context.connector.sendMessage).not.toHaveBeenCalled();
});

it('delivers each reply once and in sequence when several calls run at a time', async () => {
    for (const body of ['First', 'Second', 'Third']) {
        await sendAgentMessage(context, conversation, {body});
    }

    await Promise.all(Array.from({length: 4}, () => deliverMessages(context, conversation.id)));

    expect(getDeliveredBodies(context)).toEqual(['First', 'Second', 'Third']);
});

it('holds a text back until the slow photo before it has been accepted', async () => {
    const attachment = await uploadAttachment(context, context.agent);
    let bodiesDuringPhotoCall;
    context.connector.sendMessage.mockImplementationOnce(async () => {
        await sendAndDeliverReply(context, conversation, {body: 'Text'});
        bodiesDuringPhotoCall = getDeliveredBodies(context);
        return {outcome: 'sent', external_id: 'out-photo'};
    });

    await sendAndDeliverReply(context, conversation, {body: 'Photo', attachment});

    expect(bodiesDuringPhotoCall).toEqual(['Photo']);
    expect(getDeliveredBodies(context)).toEqual(['Photo', 'Text']);
});

it('marks a refused reply failed and continues with the next', async () => {
    context.connector.sendMessage.mockResolvedValueOnce({outcome: 'refused', code: 'customer_unreachable'});
    await sendAgentMessage(context, conversation);

    await sendAndDeliverReply(context, conversation);

    expect(await getMessages(context, conversation.id)).toMatchObject([
        {delivery: 'failed', failure_code: 'customer_unreachable'},
        {delivery: 'sent'},
    ]);
});

it.each([
    ['has an unknown result', async () => ({outcome: 'unknown'})],
    ['throws', () => Promise.reject(new Error('socket hang up'))],
])('marks a reply unconfirmed and never repeats it when the call %s', async (_, sendMessage) => {
    context.connector.sendMessage.mockImplementationOnce(sendMessage);
    const reply = await sendAndDeliverReply(context, conversation);
    advanceClock(context, 10 * MINUTE_MS);

    await deliverMessages(context, conversation.id);

    expect(await getMessage(context, reply)).toMatchObject({delivery: 'unconfirmed'});
    expect(context.connector.sendMessage).toHaveBeenCalledTimes(1);
});

it('repeats a rate-limited reply at the next call, before any later one', async () => {
    context.connector.sendMessage.mockResolvedValueOnce(RATE_LIMITED);
    await sendAgentMessage(context, conversation, {body: 'First'});
    await sendAndDeliverReply(context, conversation, {body: 'Second'});

    await deliverMessages(context, conversation.id);

    expect(getDeliveredBodies(context)).toEqual(['First', 'First', 'Second']);
});

it.each([
    [4, {delivery: 'sending'}],
    [5, {delivery: 'failed', failure_code: 'channel_rate_limited'}],
])('leaves a rate-limited reply that has no retried_at and is %i minutes old as %j', async (ageMinutes, expected) => {
    context.connector.sendMessage.mockResolvedValue(RATE_LIMITED);
    const fields = {sender_type: 'agent', delivery: 'sending', created_at: Date.now() - ageMinutes * MINUTE_MS};
    const [reply] = await appendMessages(context, conversation, [fields]);

    await deliverMessages(context, conversation.id);

    expect(await getMessage(context, reply)).toMatchObject(expected);
});

it('releases a reply when the media store fails before the channel call', async () => {
    const attachment = await uploadAttachment(context, context.agent);
    context.objectStore.createDownloadUrl = () => Promise.reject(new Error('store unavailable'));

    const reply = await sendAndDeliverReply(context, conversation, {attachment});

    expect(reply).toMatchObject({delivery: 'sending', claimed_at: null});
});

it.each([
    ['conversations', 'id', 'conversation_unavailable'],
    ['channels', 'channel_id', 'channel_unauthorized'],
])('fails a reply whose document in %s has been deleted', async (collectionName, idField, code) => {
    const reply = await sendAgentMessage(context, conversation);
    await getCollection(context, collectionName).doc(conversation[idField]).delete();

    await deliverMessages(context, conversation.id);

    expect(await getMessage(context, reply)).toMatchObject({delivery: 'failed', failure_code: code});
});
