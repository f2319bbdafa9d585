import {MAX_MESSAGE_CHARACTERS} from '@domain/limits';
import {
    advanceClock,
    buildSendRequest,
    DAY_MS,
    getConversation,
    MINUTE_MS,
    reportMessage,
    sendAgentMessage,
} from '@test/factories/messaging';
import {createConversationFixture, invokeAs} from '@test/factories/server_context';
import {getMessages, updateDocument} from '@test/factories/workspace';

import {getCollection} from '../collections';
import {sendMessage} from './send_message';

let context;
let conversation;

beforeEach(async () => {
    ({context, conversation} = await createConversationFixture());
});

describe('a reply', () => {
    it('is stored under its client_id, ready for delivery', async () => {
        const request = buildSendRequest(conversation);

        const response = await invokeAs(context, context.agent, sendMessage, request);

        expect(response).toEqual({sequence: 1});
        expect(await getMessages(context, conversation.id)).toMatchObject([
            {id: request.client_id, sender_id: context.agent.id, body: request.body, delivery: 'sending'},
        ]);
    });

    it('ends the waiting time and becomes the snippet', async () => {
        await reportMessage(context, conversation);

        const reply = await sendAgentMessage(context, conversation);

        expect(await getConversation(context, conversation)).toMatchObject({
            waiting_since: null,
            waiting_sort_key: Number.MAX_SAFE_INTEGER - reply.created_at,
            last_message: {message_id: reply.id, delivery: 'sending'},
        });
    });

    it.each([
        ['reply', 'nobody', 'supervisor'],
        ['reply', 'agent', 'agent'],
        ['note', 'nobody', 'nobody'],
    ])("a supervisor's %s in a conversation assigned to %s leaves it with %s", async (kind, assignee, expected) => {
        await updateDocument(context, 'conversations', conversation.id, {
            assignee_agent_id: context[assignee]?.id ?? null,
        });

        await sendAgentMessage(context, conversation, {sender: context.supervisor, kind});

        expect((await getConversation(context, conversation)).assignee_agent_id).toBe(context[expected]?.id ?? null);
    });

    it('is refused 24 hours and 1 minute after the last customer message', async () => {
        advanceClock(context, DAY_MS + MINUTE_MS);

        await expect(sendAgentMessage(context, conversation)).rejects.toMatchObject({code: 'reply_window_closed'});
    });

    it.each([
        ['message_empty', ' \n '],
        ['message_too_long', 'a'.repeat(4097)],
        ['unfilled_variable', 'Hello {{contact.name}}'],
    ])('is refused with %s and changes nothing', async (code, body) => {
        await expect(sendAgentMessage(context, conversation, {body})).rejects.toMatchObject({code});

        expect(await getConversation(context, conversation)).toEqual(conversation);
    });

    it('mentions nobody', async () => {
        await sendAgentMessage(context, conversation, {mentioned_agent_ids: [context.colleague.id]});

        expect(await getConversation(context, conversation)).toMatchObject({mentioned_agent_ids: []});
    });
});

describe('a note', () => {
    it('is accepted after the reply window has closed', async () => {
        advanceClock(context, DAY_MS + MINUTE_MS);

        expect(await sendAgentMessage(context, conversation, {kind: 'note'})).toMatchObject({
            kind: 'note',
            delivery: 'sent',
        });
    });

    it("is not bound by the channel's text limit", async () => {
        const body = 'a'.repeat(MAX_MESSAGE_CHARACTERS);

        expect(await sendAgentMessage(context, conversation, {kind: 'note', body})).toMatchObject({body});
    });

    it('mentions only staff who have customer access, each once', async () => {
        const {colleague, restricted} = context;
        const mentionedIds = [colleague.id, restricted.id, 'unknown', colleague.id];

        const note = await sendAgentMessage(context, conversation, {kind: 'note', mentioned_agent_ids: mentionedIds});

        expect(note.mentioned_agent_ids).toEqual([colleague.id]);
        expect(await getConversation(context, conversation)).toMatchObject({mentioned_agent_ids: [colleague.id]});
    });

    it('is refused when the conversation has been deleted', async () => {
        await getCollection(context, 'conversations').doc(conversation.id).delete();

        const call = sendAgentMessage(context, conversation, {kind: 'note'});

        await expect(call).rejects.toMatchObject({code: 'conversation_unavailable'});
        expect(await getMessages(context, conversation.id)).toEqual([]);
    });
});

describe('a repeated client_id', () => {
    it('stores one message and returns the same sequence', async () => {
        const request = buildSendRequest(conversation);
        const sendRequest = () => invokeAs(context, context.agent, sendMessage, request);

        const responses = [...(await Promise.all([sendRequest(), sendRequest()])), await sendRequest()];

        expect(responses).toEqual([{sequence: 1}, {sequence: 1}, {sequence: 1}]);
        expect(await getMessages(context, conversation.id)).toHaveLength(1);
    });

    it.each([
        ['the reply window has closed', () => advanceClock(context, 2 * DAY_MS)],
        [
            'the conversation is reassigned',
            () => updateDocument(context, 'conversations', conversation.id, {assignee_agent_id: context.colleague.id}),
        ],
        ['the sender is restricted', () => updateDocument(context, 'agents', context.agent.id, {role: 'restricted'})],
    ])('succeeds after %s', async (_, changeState) => {
        const request = buildSendRequest(conversation);
        await invokeAs(context, context.agent, sendMessage, request);
        await changeState();

        expect(await invokeAs(context, context.agent, sendMessage, request)).toEqual({sequence: 1});
    });

    it('is refused for another agent', async () => {
        const {client_id} = await sendAgentMessage(context, conversation);

        const call = sendAgentMessage(context, conversation, {sender: context.supervisor, client_id});

        await expect(call).rejects.toMatchObject({code: 'invalid_request'});
    });
});

it.each([
    ['colleague', 'conversation_unavailable'],
    ['restricted', 'permission_denied'],
])('refuses the %s with %s', async (sender, code) => {
    await expect(sendAgentMessage(context, conversation, {sender: context[sender]})).rejects.toMatchObject({code});
});

it.each([
    {kind: 'system'},
    {body: 42},
    {body: undefined},
    {client_id: '../other'},
    {conversation_id: ''},
    {attachment: {id: 'photo'}},
    {attachment: undefined},
    {quoted_message_id: undefined},
    {mentioned_agent_ids: null},
    {template: undefined},
    {kind: 'note', template: {template_id: 'order_ready', variables: []}},
])('refuses a request with %p and changes nothing', async (fields) => {
    await expect(sendAgentMessage(context, conversation, fields)).rejects.toMatchObject({code: 'invalid_request'});

    expect(await getConversation(context, conversation)).toEqual(conversation);
});
