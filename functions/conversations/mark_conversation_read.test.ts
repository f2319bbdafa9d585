import {getConversation} from '@test/factories/messaging';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation} from '@test/factories/workspace';

import {markConversationRead} from './mark_conversation_read';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

it.each([
    ['agent', 'agent', 0],
    ['agent', 'nobody', 0],
    ['supervisor', 'agent', 3],
])('when the %s opens a conversation assigned to %s, unread_count becomes %i', async (reader, assignee, expected) => {
    const conversation = await createConversation(context, {
        assignee_agent_id: context[assignee]?.id ?? null,
        unread_count: 3,
    });

    const {revision} = await invokeAs(context, context[reader], markConversationRead, {
        conversation_id: conversation.id,
    });

    expect(await getConversation(context, conversation)).toMatchObject({unread_count: expected, revision});
});

it('refuses a deleted conversation', async () => {
    const call = invokeAs(context, context.agent, markConversationRead, {conversation_id: 'deleted'});

    await expect(call).rejects.toMatchObject({code: 'conversation_unavailable'});
});
