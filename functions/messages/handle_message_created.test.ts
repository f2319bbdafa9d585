import {buildAttachment} from '@test/factories/documents';
import {getDeliveredBodies, getMessage, reportMessage, sendAgentMessage} from '@test/factories/messaging';
import {createServerContext} from '@test/factories/server_context';
import {createConversation, createDocument, getMessages} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

import {handleMessageCreated} from './handle_message_created';

let context;
let conversation;

beforeEach(async () => {
    context = await createServerContext();
    conversation = await createConversation(context, {assignee_agent_id: context.agent.id});
});

it('delivers in sequence and once when triggers are reordered and repeated', async () => {
    const first = await sendAgentMessage(context, conversation, {body: 'First'});
    const second = await sendAgentMessage(context, conversation, {body: 'Second'});

    for (const message of [second, first, second, first]) {
        await handleMessageCreated(context, message);
    }

    expect(getDeliveredBodies(context)).toEqual(['First', 'Second']);
});

it("copies a customer's photo while the push relay has not answered", async () => {
    await createDocument(context, 'pushRegistrations', {agent_id: context.agent.id, platform: 'ios', token: 'token'});
    await reportMessage(context, conversation, {attachments: [{...buildAttachment(), source: 'media-1'}]});
    const [message] = await getMessages(context, conversation.id);
    let resolveRelayCall;
    context.pushRelay.sendNotifications.mockReturnValue(new Promise((resolve) => (resolveRelayCall = resolve)));

    const trigger = handleMessageCreated(context, message);

    await waitUntil(async () =>
        expect(await getMessage(context, message)).toMatchObject({attachments: [{state: 'stored'}]}),
    );
    resolveRelayCall({deadRegistrations: []});
    await trigger;
    expect(context.pushRelay.sendNotifications).toHaveBeenCalledTimes(1);
});
