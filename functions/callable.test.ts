import {sendAgentMessage} from '@test/factories/messaging';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, createWorkspace, updateDocument} from '@test/factories/workspace';

import {invokeCallable} from './callable';
import {markConversationRead} from './conversations/mark_conversation_read';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

const REQUEST = {conversation_id: 'conversation'};

it('refuses a request without an ID token', async () => {
    await expect(invokeAs(context, {id: undefined}, markConversationRead, REQUEST)).rejects.toMatchObject({
        code: 'session_expired',
    });
});

it('refuses a deactivated agent whose ID token is still valid', async () => {
    await updateDocument(context, 'agents', context.agent.id, {is_active: false});

    await expect(invokeAs(context, context.agent, markConversationRead, REQUEST)).rejects.toMatchObject({
        code: 'account_disabled',
    });
});

it('refuses a supervisor of another workspace', async () => {
    const {supervisor} = await createWorkspace(context.firestore);

    await expect(invokeAs(context, supervisor, markConversationRead, REQUEST)).rejects.toMatchObject({
        code: 'account_disabled',
    });
});

it('refuses restricted staff a callable that needs customer access', async () => {
    await expect(invokeAs(context, context.restricted, markConversationRead, REQUEST)).rejects.toMatchObject({
        code: 'permission_denied',
    });
});

it.each([[null], [undefined], ['text'], [[]], [{}], [{workspace_id: 'a/b'}]])(
    'refuses the request %j',
    async (data) => {
        await expect(invokeCallable(context, markConversationRead, context.agent.id, data)).rejects.toMatchObject({
            code: 'invalid_request',
        });
    },
);

it('names the invalid field without quoting its value', async () => {
    const call = invokeAs(context, context.agent, markConversationRead, {conversation_id: ['private text']});

    await expect(call).rejects.toThrow(/^request field \(conversation_id\) fails the typeError check$/);
});

it('stores text that ends in half an emoji', async () => {
    const conversation = await createConversation(context);

    const reply = await sendAgentMessage(context, conversation, {body: 'Thanks 😀\ud83d'});

    expect(reply.body).toBe('Thanks 😀\ufffd');
});
