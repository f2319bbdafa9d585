import {changeConversation, getConversation} from '@test/factories/messaging';
import {createServerContext} from '@test/factories/server_context';
import {createConversation, updateDocument} from '@test/factories/workspace';

it.each([
    [{is_active: false}, false],
    [{role: 'restricted'}, false],
    [{availability: 'offline'}, true],
])('on reopening by staff, an assignee with %j keeps the conversation: %s', async (assigneeFields, isKept) => {
    const context = await createServerContext();
    const assigneeId = context.colleague.id;
    const conversation = await createConversation(context, {status: 'resolved', assignee_agent_id: assigneeId});
    await updateDocument(context, 'agents', assigneeId, assigneeFields);

    await changeConversation(context, context.agent, conversation, {type: 'set_status', value: 'open'});

    expect(await getConversation(context, conversation)).toMatchObject({assignee_agent_id: isKept ? assigneeId : null});
});
