import {randomUUID} from 'node:crypto';

import {MAX_MESSAGE_CHARACTERS} from '@domain/limits';
import {getMemberChatId} from '@domain/member_chat';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {getDocuments, updateDocument} from '@test/factories/workspace';

import {cancelMessage} from '../messages/cancel_message';
import {sendMemberMessage} from './send_member_message';

const NOW = Date.UTC(2027, 0, 10);

let context;

beforeEach(async () => {
    context = await createServerContext({getCurrentTime: () => NOW});
});

function sendToMember(sender, recipient, overrides = {}) {
    const request = {client_id: randomUUID(), to_id: recipient.id, body: 'Lunch at one?', ...overrides};
    return invokeAs(context, sender, sendMemberMessage, request);
}

it.each(['agent', 'restricted'])(
    "stores a message under its client_id when the sender's role is %s",
    async (senderName) => {
        const {[senderName]: sender, colleague} = context;

        const response = await sendToMember(sender, colleague, {client_id: 'first'});

        expect(response).toEqual({sequence: 1});
        expect(await getDocuments(context, 'memberMessages')).toEqual([
            {
                id: 'first',
                chat_id: getMemberChatId(sender.id, colleague.id),
                member_ids: [sender.id, colleague.id].sort(),
                sequence: 1,
                from_id: sender.id,
                to_id: colleague.id,
                body: 'Lunch at one?',
                created_at: NOW,
            },
        ]);
    },
);

it('keeps one chat with the last message and the count that each member received', async () => {
    const {agent, colleague} = context;
    await sendToMember(agent, colleague);
    await sendToMember(agent, colleague);

    await sendToMember(colleague, agent, {body: 'Yes'});

    expect(await getDocuments(context, 'memberChats')).toMatchObject([
        {
            last_sequence: 3,
            last_message: {from_id: colleague.id, body: 'Yes', created_at: NOW},
            received_counts: {[agent.id]: 1, [colleague.id]: 2},
        },
    ]);
});

it('numbers simultaneous messages from both members consecutively', async () => {
    const {agent, colleague} = context;

    const responses = await Promise.all([
        sendToMember(agent, colleague),
        sendToMember(colleague, agent),
        sendToMember(agent, colleague),
        sendToMember(colleague, agent),
    ]);

    expect(responses.map(({sequence}) => sequence).sort()).toEqual([1, 2, 3, 4]);
});

it('counts a client_id once when it is sent several times', async () => {
    const {agent, colleague} = context;

    const responses = await Promise.all([1, 2].map(() => sendToMember(agent, colleague, {client_id: 'repeated'})));

    expect(responses).toEqual([{sequence: 1}, {sequence: 1}]);
    expect(await getDocuments(context, 'memberChats')).toMatchObject([{received_counts: {[colleague.id]: 1}}]);
});

it('confirms a repeat even after the recipient has been deactivated', async () => {
    const {agent, colleague} = context;
    await sendToMember(agent, colleague, {client_id: 'repeated'});
    await updateDocument(context, 'agents', colleague.id, {is_active: false});

    expect(await sendToMember(agent, colleague, {client_id: 'repeated'})).toEqual({sequence: 1});
});

it("refuses another agent's client_id", async () => {
    const {agent, colleague, supervisor} = context;
    await sendToMember(agent, colleague, {client_id: 'taken'});

    await expect(sendToMember(supervisor, colleague, {client_id: 'taken'})).rejects.toMatchObject({
        code: 'invalid_request',
    });
});

it('refuses a client_id that was cancelled', async () => {
    const {agent, colleague} = context;
    await invokeAs(context, agent, cancelMessage, {client_id: 'cancelled'});

    await expect(sendToMember(agent, colleague, {client_id: 'cancelled'})).rejects.toMatchObject({
        code: 'message_cancelled',
    });
});

it('refuses a deactivated recipient', async () => {
    await updateDocument(context, 'agents', context.colleague.id, {is_active: false});

    await expect(sendToMember(context.agent, context.colleague)).rejects.toMatchObject({code: 'member_unavailable'});
});

it('refuses the sender as recipient', async () => {
    await expect(sendToMember(context.agent, context.agent)).rejects.toMatchObject({code: 'member_unavailable'});
});

it.each([
    ['an unknown recipient', 'member_unavailable', {to_id: 'unknown'}],
    ['a path as recipient', 'invalid_request', {to_id: 'a/b/c'}],
    ['a blank body', 'message_empty', {body: ' \n'}],
    ['a body over the limit', 'message_too_long', {body: 'a'.repeat(MAX_MESSAGE_CHARACTERS + 1)}],
    ['a body that is not text', 'invalid_request', {body: 5}],
])('refuses %s with %s and stores nothing', async (description, code, overrides) => {
    await expect(sendToMember(context.agent, context.colleague, overrides)).rejects.toMatchObject({code});

    expect(await getDocuments(context, 'memberMessages')).toEqual([]);
});
