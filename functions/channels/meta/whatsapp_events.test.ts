import {buildWhatsAppEntry, buildWhatsAppMessage, CUSTOMER_NUMBER} from '@test/server/meta_payloads';

import {parseWhatsAppEntry} from './whatsapp_events';

function parseValue(valueFields) {
    return parseWhatsAppEntry(buildWhatsAppEntry('1065', valueFields)).flatMap((update) => update.parseEvents());
}

function parseMessage(overrides) {
    return parseValue({messages: [buildWhatsAppMessage(overrides)]})[0];
}

function parseStatus(overrides) {
    return parseValue({statuses: [{id: 'wamid.out', status: 'read', recipient_id: CUSTOMER_NUMBER, ...overrides}]})[0];
}

it('translates a text with its sender and the time at which the customer sent it', () => {
    expect(parseMessage({id: 'wamid.1', timestamp: '1790000000'})).toEqual({
        type: 'message',
        external_id: 'wamid.1',
        external_customer_id: CUSTOMER_NUMBER,
        alternate_customer_id: 'SA.1001',
        customer_name: 'نورة السالم',
        customer_phone: '+966500000001',
        is_echo: false,
        client_id: null,
        sent_at: 1_790_000_000_000,
        body: 'هل المصباح متوفر؟',
        attachments: [],
        content: null,
        quoted_external_id: null,
    });
});

it.each([{from_user_id: 'SA.2002'}, {}])('identifies a customer who has no phone number (%j)', (fields) => {
    const [event] = parseValue({
        contacts: [{profile: {username: 'noura.s'}, user_id: 'SA.2002'}],
        messages: [buildWhatsAppMessage({from: undefined, ...fields})],
    });

    expect(event).toMatchObject({external_customer_id: 'SA.2002', customer_phone: null, customer_name: 'noura.s'});
});

it('gives each sender in a batch their own name', () => {
    const events = parseValue({
        contacts: [
            {profile: {name: 'Noura'}, wa_id: '966500000001'},
            {profile: {name: 'Fahad'}, wa_id: '966500000002'},
        ],
        messages: [buildWhatsAppMessage({from: '966500000002'}), buildWhatsAppMessage({from: '966500000001'})],
    });

    expect(events.map((event) => event.customer_name)).toEqual(['Fahad', 'Noura']);
});

it.each([
    ['image', {mime_type: 'image/jpeg', caption: 'This one'}, {type: 'image', mime: 'image/jpeg'}, 'This one'],
    ['video', {mime_type: 'video/mp4'}, {type: 'video', mime: 'video/mp4'}, ''],
    ['audio', {mime_type: 'audio/ogg; codecs=opus', voice: true}, {type: 'audio', mime: 'audio/ogg'}, ''],
    ['document', {mime_type: 'application/pdf', filename: 'فاتورة.pdf'}, {type: 'file', file_name: 'فاتورة.pdf'}, ''],
])('translates a message of type %s', (type, media, attachment, body) => {
    const event = parseMessage({type, [type]: {id: '4471', ...media}});

    expect(event).toMatchObject({body, content: null, attachments: [{...attachment, source: '4471'}]});
});

it.each([
    ['sticker', {id: '4471', mime_type: 'image/webp'}, {content: {type: 'sticker'}, attachments: [{type: 'image'}]}],
    [
        'location',
        {latitude: 24.71, longitude: 46.67, name: 'Home'},
        {content: {type: 'location', latitude: 24.71, longitude: 46.67, name: 'Home', address: null}},
    ],
    [
        'contacts',
        [{name: {formatted_name: 'Fahad'}, phones: [{phone: '+966 50 000 0002'}]}],
        {content: {type: 'contact_card', contacts: [{name: 'Fahad', phones: ['+966 50 000 0002']}]}},
    ],
    ['button', {payload: 'confirm', text: 'Confirm'}, {body: 'Confirm'}],
    ['interactive', {type: 'button_reply', button_reply: {id: 'yes', title: 'Yes'}}, {body: 'Yes'}],
    ['interactive', {type: 'list_reply', list_reply: {id: 'am', title: 'Morning'}}, {body: 'Morning'}],
])('translates the content of type %s', (type, content, expected) => {
    expect(parseMessage({type, [type]: content})).toMatchObject(expected);
});

it.each([
    {type: 'order', order: {catalog_id: '1'}},
    {type: 'unsupported', errors: [{code: 131051}]},
    {type: 'interactive'},
    {type: 'location', location: {latitude: 'north'}},
    {type: 'image', image: {id: '../me/accounts'}},
])('shows %j as unsupported', (fields) => {
    expect(parseMessage(fields)).toMatchObject({body: '', attachments: [], content: {type: 'unsupported'}});
});

it.each([
    [{from: '966110000000', id: 'wamid.quoted'}, 'wamid.quoted'],
    [{forwarded: true}, null],
])('reads the quote from the context %j', (context, expectedId) => {
    expect(parseMessage({context}).quoted_external_id).toBe(expectedId);
});

it.each([
    ['👍', '👍'],
    ['', null],
    [undefined, null],
])('translates a reaction with emoji %j', (emoji, expectedEmoji) => {
    expect(parseMessage({type: 'reaction', reaction: {message_id: 'wamid.out', emoji}})).toEqual({
        type: 'reaction',
        external_customer_id: CUSTOMER_NUMBER,
        external_id: 'wamid.out',
        emoji: expectedEmoji,
    });
});

it('shows an edit as a new message that quotes the original', () => {
    const edit = {original_message_id: 'wamid.1', message: {type: 'text', text: {body: 'Two lamps'}}};

    expect(parseMessage({type: 'edit', edit})).toMatchObject({body: 'Two lamps', quoted_external_id: 'wamid.1'});
});

it('attributes an echo from the WhatsApp Business app to its recipient', () => {
    const [event] = parseValue({message_echoes: [buildWhatsAppMessage({from: '966110000000', to: CUSTOMER_NUMBER})]});

    expect(event).toMatchObject({is_echo: true, external_customer_id: CUSTOMER_NUMBER});
});

it.each([{type: 'system'}, {type: 'revoke'}, {group_id: 'group-1'}, {id: undefined}])('skips %j', (fields) => {
    expect(parseMessage(fields)).toBeNull();
});

it.each([
    ['sent', 'sent'],
    ['delivered', 'delivered'],
    ['read', 'read'],
    ['played', 'read'],
])('translates status %s into a %s receipt', (status, delivery) => {
    expect(parseStatus({status, biz_opaque_callback_data: 'reply-1'})).toEqual({
        type: 'receipt',
        external_customer_id: CUSTOMER_NUMBER,
        delivery,
        failure_code: null,
        client_id: 'reply-1',
        external_id: 'wamid.out',
        watermark: null,
    });
});

it.each([
    [131047, 'reply_window_closed'],
    [131026, 'customer_unreachable'],
    [999999, 'channel_refused'],
])('gives a failed status with code %d the reason %s', (code, reason) => {
    expect(parseStatus({status: 'failed', errors: [{code}]})).toMatchObject({delivery: 'failed', failure_code: reason});
});

it('identifies the customer of a status that has no phone number', () => {
    expect(parseStatus({recipient_id: undefined, recipient_user_id: 'SA.2002'}).external_customer_id).toBe('SA.2002');
});

it("ignores another tool's callback data", () => {
    expect(parseStatus({biz_opaque_callback_data: 'campaign/7'}).client_id).toBeNull();
});
