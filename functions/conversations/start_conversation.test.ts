import {randomUUID} from 'node:crypto';

import {buildContact} from '@test/factories/documents';
import {createTemplate, getConversation, reportMessage} from '@test/factories/messaging';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, createDocument, getDocuments, getMessages} from '@test/factories/workspace';

import {startConversation} from './start_conversation';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

async function createStartRequest(contactId) {
    const template = await createTemplate(context);
    return {
        contact_id: contactId,
        client_id: randomUUID(),
        template: {template_id: template.id, variables: ['Noura', '1042']},
    };
}

function createContactWithPhone(phone) {
    return createDocument(context, 'contacts', buildContact({phone}));
}

it('creates a conversation that is assigned to the caller and holds the template', async () => {
    const contact = await createContactWithPhone('+966500000001');

    const {conversation_id: id} = await invokeAs(
        context,
        context.agent,
        startConversation,
        await createStartRequest(contact.id),
    );

    expect(await getConversation(context, {id})).toMatchObject({
        contact_id: contact.id,
        assignee_agent_id: context.agent.id,
        last_inbound_at: null,
        last_message: {text: 'Hello Noura, order 1042 is ready.', delivery: 'sending'},
    });
});

it("receives the customer's answer in the same conversation", async () => {
    const contact = await createContactWithPhone('+966500000001');
    const response = await invokeAs(context, context.agent, startConversation, await createStartRequest(contact.id));

    const id = await reportMessage(context, {channel_id: 'whatsapp', external_customer_id: '966500000001'});

    expect(id).toBe(response.conversation_id);
});

it("reopens the contact's resolved conversation for the caller", async () => {
    const conversation = await createConversation(context, {
        status: 'resolved',
        assignee_agent_id: context.colleague.id,
    });

    await invokeAs(context, context.agent, startConversation, await createStartRequest(conversation.contact_id));

    expect(await getDocuments(context, 'conversations')).toMatchObject([
        {id: conversation.id, status: 'open', assignee_agent_id: context.agent.id},
    ]);
});

it('leaves an open conversation with its assignee when a supervisor sends the template', async () => {
    const conversation = await createConversation(context, {assignee_agent_id: context.agent.id});

    await invokeAs(context, context.supervisor, startConversation, await createStartRequest(conversation.contact_id));

    expect(await getConversation(context, conversation)).toMatchObject({
        assignee_agent_id: context.agent.id,
        last_sequence: 1,
    });
});

it('refuses an agent while a colleague holds the conversation', async () => {
    const conversation = await createConversation(context, {assignee_agent_id: context.colleague.id});

    const call = invokeAs(context, context.agent, startConversation, await createStartRequest(conversation.contact_id));

    await expect(call).rejects.toMatchObject({code: 'already_assigned'});
});

it("sends to the contact's corrected number, not to the number of the earlier conversation", async () => {
    const conversation = await createConversation(context, {
        external_customer_id: '966500000001',
        contact_phone: '+966500000002',
    });
    const request = await createStartRequest(conversation.contact_id);

    const {conversation_id: id} = await invokeAs(context, context.agent, startConversation, request);

    expect(await getConversation(context, {id})).toMatchObject({external_customer_id: '966500000002'});
});

it('refuses a contact who has no phone number', async () => {
    const contact = await createContactWithPhone(null);

    const call = invokeAs(context, context.agent, startConversation, await createStartRequest(contact.id));

    await expect(call).rejects.toMatchObject({code: 'customer_unreachable'});
});

it('sends once for one client_id', async () => {
    const request = await createStartRequest((await createContactWithPhone('+966500000001')).id);
    const requestStart = () => invokeAs(context, context.agent, startConversation, request);

    const [first, second] = await Promise.all([requestStart(), requestStart()]);

    expect(second).toEqual(first);
    expect(await getMessages(context, first.conversation_id)).toMatchObject([{sender_type: 'system'}, {kind: 'reply'}]);
});
