import {sendAgentMessage, sendAndDeliverReply} from '@test/factories/messaging';
import {createServerContext} from '@test/factories/server_context';
import {createConversation} from '@test/factories/workspace';

let context;
let conversation;
let note;

beforeEach(async () => {
    context = await createServerContext();
    conversation = await createConversation(context);
    note = await sendAgentMessage(context, conversation, {kind: 'note', body: 'Offer no discount'});
});

it.each([
    ['reply', null],
    ['note', expect.objectContaining({text: 'Offer no discount'})],
])('a %s that quotes a note stores the quote %j', async (kind, expectedQuote) => {
    const message = await sendAgentMessage(context, conversation, {kind, quoted_message_id: note.id});

    expect(message.quote).toEqual(expectedQuote);
});

it('gives the channel nothing of a note that a reply quotes', async () => {
    const reply = await sendAndDeliverReply(context, conversation, {quoted_message_id: note.id});

    expect(context.connector.sendMessage).toHaveBeenCalledWith(expect.anything(), {
        client_id: reply.id,
        external_customer_id: conversation.external_customer_id,
        body: reply.body,
        attachment: null,
        quoted_external_id: null,
        template: null,
    });
});
