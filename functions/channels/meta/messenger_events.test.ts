import {buildMessengerItem} from '@test/server/meta_payloads';

import {parseMessengerEntry} from './messenger_events';

const FILE_URL = 'https://cdn.example/v/%D9%81%D8%A7%D8%AA%D9%88%D8%B1%D8%A9.pdf?oh=1';

function parseItem(fields) {
    const [update] = parseMessengerEntry({id: '9001', time: 1, messaging: [buildMessengerItem(fields)]});
    return update.parseEvents()[0];
}

function parseMessage(fields) {
    return parseItem({message: {mid: 'm_1', ...fields}});
}

it('translates a text with its sender and the time at which the customer sent it', () => {
    expect(parseMessage({text: 'مرحبا'})).toEqual({
        type: 'message',
        external_id: 'm_1',
        external_customer_id: '7001',
        customer_name: null,
        customer_phone: null,
        is_echo: false,
        client_id: null,
        sent_at: 1_790_000_000_123,
        body: 'مرحبا',
        attachments: [],
        content: null,
        quoted_external_id: null,
    });
});

it.each([
    ['image', null],
    ['video', null],
    ['audio', null],
    ['file', 'فاتورة.pdf'],
])('translates an attachment of type %s', (type, fileName) => {
    const event = parseMessage({attachments: [{type, payload: {url: FILE_URL}}]});

    expect(event.attachments).toMatchObject([{type, source: FILE_URL, file_name: fileName}]);
});

it('keeps every picture of one message', () => {
    const attachments = ['a', 'b'].map((name) => ({type: 'image', payload: {url: `https://cdn.example/${name}`}}));

    expect(parseMessage({attachments}).attachments).toHaveLength(2);
});

it('stores a sticker once when it is also listed as an image', () => {
    const payload = {url: FILE_URL, sticker_id: 369239263222822};

    const event = parseMessage({attachments: ['image', 'sticker'].map((type) => ({type, payload}))});

    expect(event).toMatchObject({content: {type: 'sticker'}, attachments: [{type: 'image'}]});
});

it('translates a location', () => {
    const attachments = [{type: 'location', title: 'Home', payload: {coordinates: {lat: 24.71, long: 46.67}}}];

    expect(parseMessage({attachments}).content).toMatchObject({latitude: 24.71, longitude: 46.67, name: 'Home'});
});

it('shows a shared link as text', () => {
    const attachments = [{type: 'fallback', payload: {url: 'https://shop.example/lamp'}}];

    expect(parseMessage({attachments})).toMatchObject({body: 'https://shop.example/lamp', attachments: []});
});

it.each([
    {is_unsupported: true},
    {attachments: [{type: 'story_mention', payload: {url: FILE_URL}}]},
    {attachments: [{type: 'ephemeral'}]},
    {attachments: 'none'},
])('shows %j as unsupported', (fields) => {
    expect(parseMessage(fields).content).toEqual({type: 'unsupported'});
});

it.each([
    {postback: {mid: 'm_1', title: 'Track order', payload: 'TRACK'}},
    {message: {mid: 'm_1', text: 'Track order', quick_reply: {payload: 'TRACK'}}},
])('shows the title of the button in %j', (fields) => {
    expect(parseItem(fields)).toMatchObject({type: 'message', external_id: 'm_1', body: 'Track order'});
});

it.each([
    [{mid: 'm_0'}, 'm_0'],
    [{story: {id: '1', url: FILE_URL}}, null],
])('reads the quote from reply_to %j', (replyTo, expectedId) => {
    expect(parseMessage({text: 'This', reply_to: replyTo}).quoted_external_id).toBe(expectedId);
});

it('attributes an echo to its recipient and to the reply in its metadata', () => {
    const message = {mid: 'm_1', text: 'Yes', is_echo: true, metadata: 'reply-1'};

    const event = parseItem({sender: {id: '9001'}, recipient: {id: '7001'}, message});

    expect(event).toMatchObject({is_echo: true, external_customer_id: '7001', client_id: 'reply-1'});
});

it.each([
    ['react', '❤️'],
    ['unreact', null],
])('translates the reaction action %s', (action, emoji) => {
    const event = parseItem({reaction: {mid: 'm_0', action, emoji: '❤️'}});

    expect(event).toEqual({type: 'reaction', external_customer_id: '7001', external_id: 'm_0', emoji});
});

it.each([
    [{delivery: {mids: ['m_0'], watermark: 1790}}, {delivery: 'delivered', watermark: 1790, external_id: null}],
    [{read: {watermark: 1790}}, {delivery: 'read', watermark: 1790, external_id: null}],
    [{read: {mid: 'm_0'}}, {delivery: 'read', watermark: 1_790_000_000_123, external_id: 'm_0'}],
])('translates the receipt %j', (fields, expected) => {
    expect(parseItem(fields)).toMatchObject({type: 'receipt', external_customer_id: '7001', ...expected});
});

it.each([{message: {mid: 'm_1', is_deleted: true}}, {referral: {ref: 'ad'}}, {message: {text: 'No id'}}])(
    'skips %j',
    (fields) => {
        expect(parseItem(fields)).toBeNull();
    },
);
