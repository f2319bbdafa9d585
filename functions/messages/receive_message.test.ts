import {buildAttachment} from '@test/factories/documents';
import {
    advanceClock,
    DAY_MS,
    getConversation,
    MINUTE_MS,
    reportMessage,
    sendAgentMessage,
} from '@test/factories/messaging';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, getDocuments, getMessages, updateDocument} from '@test/factories/workspace';

import {searchConversations} from '../search/search_conversations';

const NEW_CUSTOMER = {channel_id: 'whatsapp', external_customer_id: '966500000001'};

let context;

beforeEach(async () => {
    context = await createServerContext();
});

function buildInboundPhoto() {
    const {id, ...metadata} = buildAttachment({size_bytes: 0});
    return {...metadata, source: `media-${id}`};
}

describe('a new customer', () => {
    it('gets an open, unassigned conversation whose row shows the message', async () => {
        const sentAt = Date.now() - MINUTE_MS;

        const id = await reportMessage(context, NEW_CUSTOMER, {sent_at: sentAt});

        expect(await getConversation(context, {id})).toMatchObject({
            contact_name: 'Noura Al-Salem',
            contact_phone: '+966500000001',
            status: 'open',
            assignee_agent_id: null,
            assignee_team_id: null,
            last_message: {text: 'Is it in stock?', sender_type: 'contact', sequence: 1},
            last_message_at: sentAt,
            last_inbound_at: sentAt,
            waiting_since: sentAt,
            waiting_sort_key: sentAt,
            unread_count: 1,
        });
    });

    it('gets one contact and one conversation with four unread from four simultaneous photos', async () => {
        const photos = Array.from({length: 4}, buildInboundPhoto);

        const [id] = await Promise.all(
            photos.map((photo) => reportMessage(context, NEW_CUSTOMER, {body: '', attachments: [photo]})),
        );

        expect(await getDocuments(context, 'contacts')).toHaveLength(1);
        expect(await getDocuments(context, 'conversations')).toMatchObject([{unread_count: 4}]);
        expect((await getMessages(context, id)).map(({sequence}) => sequence)).toEqual([1, 2, 3, 4]);
    });

    it('gets a separate conversation on each channel', async () => {
        await reportMessage(context, NEW_CUSTOMER);

        await reportMessage(context, {...NEW_CUSTOMER, channel_id: 'messenger'}, {customer_phone: null});

        expect(await getDocuments(context, 'conversations')).toHaveLength(2);
    });

    it("arrives in the channel's default team", async () => {
        await updateDocument(context, 'channels', 'whatsapp', {default_team_id: context.team.id});

        const id = await reportMessage(context, NEW_CUSTOMER);

        expect(await getConversation(context, {id})).toMatchObject({
            assignee_team_id: context.team.id,
            assignee_agent_id: null,
        });
    });

    it('is assigned automatically when the default team has auto_assign', async () => {
        await updateDocument(context, 'channels', 'whatsapp', {default_team_id: context.team.id});
        await updateDocument(context, 'teams', context.team.id, {auto_assign: true});

        const id = await reportMessage(context, NEW_CUSTOMER);

        expect(await getMessages(context, id)).toMatchObject([
            {sender_type: 'contact'},
            {sender_type: 'system', sender_id: null, event: {type: 'agent_assigned', agent_id: context.agent.id}},
        ]);
    });
});

describe('an existing conversation', () => {
    let conversation;

    beforeEach(async () => {
        conversation = await createConversation(context, {last_inbound_at: null, last_message_at: 0});
    });

    it('stores a message once, however often it is reported', async () => {
        const reportSameMessage = () => reportMessage(context, conversation, {external_id: 'wamid.1'});

        await Promise.all([reportSameMessage(), reportSameMessage()]);
        await reportSameMessage();

        expect(await getMessages(context, conversation.id)).toHaveLength(1);
        expect(await getConversation(context, conversation)).toMatchObject({unread_count: 1});
    });

    it('waits since the first unanswered message, also after a note', async () => {
        const firstSentAt = Date.now() - 25 * MINUTE_MS;
        await reportMessage(context, conversation, {sent_at: firstSentAt});
        await reportMessage(context, conversation, {sent_at: firstSentAt + 20 * MINUTE_MS});

        await sendAgentMessage(context, conversation, {kind: 'note'});

        expect(await getConversation(context, conversation)).toMatchObject({waiting_since: firstSentAt});
    });

    it('goes by send time when two messages arrive out of order', async () => {
        const now = Date.now();
        await reportMessage(context, conversation, {body: 'Second', sent_at: now - MINUTE_MS});

        await reportMessage(context, conversation, {body: 'First', sent_at: now - 2 * MINUTE_MS});

        expect(await getConversation(context, conversation)).toMatchObject({
            last_message: {text: 'Second'},
            last_inbound_at: now - MINUTE_MS,
            waiting_since: now - 2 * MINUTE_MS,
            unread_count: 2,
        });
    });

    it('limits a send time in the future to now', async () => {
        advanceClock(context, 0);

        await reportMessage(context, conversation, {sent_at: Date.now() + DAY_MS});

        expect(await getConversation(context, conversation)).toMatchObject({last_inbound_at: context.getCurrentTime()});
    });

    it.each([
        ['location', {type: 'location', latitude: 24.7, longitude: 46.7, name: null, address: null}],
        ['contact_card', {type: 'contact_card', contacts: [{name: 'Fahad', phones: ['+966500000002']}]}],
        ['unsupported', {type: 'unsupported'}],
        ['unsupported', null],
    ])('shows a message without text as %s (content %j)', async (contentType, content) => {
        await reportMessage(context, conversation, {body: '', content});

        expect(await getMessages(context, conversation.id)).toMatchObject([{content: {type: contentType}}]);
        expect(await getConversation(context, conversation)).toMatchObject({last_message: {content_type: contentType}});
    });

    it('stores an attachment as pending, with its source only in the attachment record', async () => {
        const photo = buildInboundPhoto();

        await reportMessage(context, conversation, {attachments: [photo]});

        const [message] = await getMessages(context, conversation.id);
        expect(message.attachments[0]).not.toHaveProperty('source');
        expect(await getDocuments(context, 'attachments')).toEqual([
            {
                ...message.attachments[0],
                state: 'pending',
                source: photo.source,
                conversation_id: conversation.id,
                message_id: message.id,
            },
        ]);
    });

    it('shows the message that the customer quoted', async () => {
        await reportMessage(context, conversation, {body: 'The oak table', external_id: 'wamid.1'});

        await reportMessage(context, conversation, {quoted_external_id: 'wamid.1'});

        expect((await getMessages(context, conversation.id))[1].quote).toMatchObject({text: 'The oak table'});
    });

    it('makes the message searchable', async () => {
        await reportMessage(context, conversation, {body: 'Is the armchair in stock?'});

        const page = await invokeAs(context, context.agent, searchConversations, {query: 'armchair', cursor: null});

        expect(page.items).toMatchObject([{conversation: {id: conversation.id}, message: {sequence: 1}}]);
    });
});
