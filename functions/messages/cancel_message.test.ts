import {buildSendRequest, sendAgentMessage, uploadAttachment} from '@test/factories/messaging';
import {createConversationFixture, invokeAs} from '@test/factories/server_context';
import {getMessages} from '@test/factories/workspace';

import {cancelMessage} from './cancel_message';
import {sendMessage} from './send_message';

let context;
let conversation;

beforeEach(async () => {
    ({context, conversation} = await createConversationFixture());
});

function requestCancellation({client_id}) {
    return invokeAs(context, context.agent, cancelMessage, {client_id});
}

it('blocks a message that arrives after its cancellation', async () => {
    const request = buildSendRequest(conversation);
    await requestCancellation(request);

    await expect(invokeAs(context, context.agent, sendMessage, request)).rejects.toMatchObject({
        code: 'message_cancelled',
    });
    expect(await getMessages(context, conversation.id)).toEqual([]);
});

it('answers a repeated cancellation with cancelled', async () => {
    const request = buildSendRequest(conversation);
    await requestCancellation(request);

    expect(await requestCancellation(request)).toEqual({outcome: 'cancelled'});
});

it('answers already_sent for an accepted message', async () => {
    const reply = await sendAgentMessage(context, conversation);

    expect(await requestCancellation(reply)).toEqual({outcome: 'already_sent'});
});

it('wins over a send that has passed its checks but is not yet committed', async () => {
    const request = buildSendRequest(conversation, {attachment: await uploadAttachment(context, context.agent)});
    const {getObjectInfo} = context.objectStore;
    context.objectStore.getObjectInfo = async (key) => {
        await requestCancellation(request);
        return getObjectInfo(key);
    };

    await expect(invokeAs(context, context.agent, sendMessage, request)).rejects.toMatchObject({
        code: 'message_cancelled',
    });
    expect(await getMessages(context, conversation.id)).toEqual([]);
});
