import {getDeliveredBodies, reportMessage, sendAgentMessage} from '@test/factories/messaging';
import {createConversationFixture} from '@test/factories/server_context';
import {getDocuments, getMessages} from '@test/factories/workspace';

import {handleMessageCreated} from './handle_message_created';

let context;
let conversation;

beforeEach(async () => {
    ({context, conversation} = await createConversationFixture());
});

it('delivers in sequence and once when triggers are reordered and repeated', async () => {
    const first = await sendAgentMessage(context, conversation, {body: 'First'});
    const second = await sendAgentMessage(context, conversation, {body: 'Second'});

    for (const message of [second, first, second, first]) {
        await handleMessageCreated(context, message);
    }

    expect(getDeliveredBodies(context)).toEqual(['First', 'Second']);
});

it("alerts the assignee to a customer's message", async () => {
    await reportMessage(context, conversation);
    const [message] = await getMessages(context, conversation.id);

    await handleMessageCreated(context, message);

    expect(await getDocuments(context, 'alerts')).toMatchObject([{agent_id: context.agent.id, kind: 'new_message'}]);
});
