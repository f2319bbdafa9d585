import {advanceClock, createTemplate, DAY_MS, sendAgentMessage, sendAndDeliverReply} from '@test/factories/messaging';
import {createConversationFixture} from '@test/factories/server_context';
import {createConversation} from '@test/factories/workspace';

let context;
let conversation;

beforeEach(async () => {
    ({context, conversation} = await createConversationFixture());
});

async function createSelection(variables) {
    return {template_id: (await createTemplate(context)).id, variables};
}

it('sends a template after the reply window has closed', async () => {
    advanceClock(context, 2 * DAY_MS);

    await sendAndDeliverReply(context, conversation, {
        body: '',
        template: await createSelection([' Noura\nAl-Salem', '1042']),
    });

    expect(context.connector.sendMessage.mock.calls[0][1]).toMatchObject({
        body: 'Hello Noura Al-Salem, order 1042 is ready.',
        template: {name: 'order_ready', language: 'en', variables: ['Noura Al-Salem', '1042']},
    });
});

it.each([[['Noura']], [['Noura', '  ']]])('refuses the incomplete variables %j', async (variables) => {
    const call = sendAgentMessage(context, conversation, {template: await createSelection(variables)});

    await expect(call).rejects.toMatchObject({code: 'unfilled_variable'});
});

it('refuses a template of another channel', async () => {
    const messengerConversation = await createConversation(context, {channel: 'messenger'});

    const call = sendAgentMessage(context, messengerConversation, {template: await createSelection(['Noura', '1042'])});

    await expect(call).rejects.toMatchObject({code: 'template_refused'});
});
