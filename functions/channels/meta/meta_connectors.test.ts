import {createServerContext} from '@test/factories/server_context';
import {ACCESS_TOKEN, buildOutboundMessage, connectChannel} from '@test/server/channel_fixtures';
import {startJsonServer, startServer} from '@test/server/loopback_server';

import {createMessengerConnector} from './messenger_connector';
import {createWhatsAppConnector} from './whatsapp_connector';

const AUTHORIZATION = `Bearer ${ACCESS_TOKEN}`;
const MEDIA_URL = 'https://media.example/signed';
const SUCCESS_RESPONSES = {
    whatsapp: {messaging_product: 'whatsapp', messages: [{id: 'out-1'}]},
    messenger: {recipient_id: '7001', message_id: 'out-1'},
    instagram: {recipient_id: '7001', message_id: 'out-1'},
};
const META_TYPES = Object.keys(SUCCESS_RESPONSES);

let context;
const channels = {};

beforeAll(async () => {
    context = await createServerContext();
    for (const type of META_TYPES) {
        channels[type] = (await connectChannel(context, type)).channel;
    }
});

function createConnector(type, graph) {
    const api = {firestore: context.firestore, baseUrl: `${graph.url}/v26.0`};
    return type === 'whatsapp' ? createWhatsAppConnector(api) : createMessengerConnector(api);
}

function sendMessage(type, graph, overrides) {
    return createConnector(type, graph).sendMessage(channels[type], buildOutboundMessage(overrides));
}

async function captureRequest(type, overrides) {
    const graph = await startJsonServer(SUCCESS_RESPONSES[type]);
    await sendMessage(type, graph, overrides);
    return graph.requests[0];
}

describe('WhatsApp', () => {
    it("posts a text to the number's endpoint", async () => {
        const {url, headers, body} = await captureRequest('whatsapp');

        expect([url, headers.authorization]).toEqual([
            `/v26.0/${channels.whatsapp.external_id}/messages`,
            AUTHORIZATION,
        ]);
        expect(body).toEqual({
            messaging_product: 'whatsapp',
            recipient_type: 'individual',
            to: '+966500000001',
            type: 'text',
            text: {body: 'نعم، متوفر', preview_url: false},
            biz_opaque_callback_data: 'reply-1',
        });
    });

    it('addresses a customer with no phone number as recipient', async () => {
        const {body} = await captureRequest('whatsapp', {external_customer_id: 'SA.2002'});

        expect([body.to, body.recipient]).toEqual([undefined, 'SA.2002']);
    });

    it.each([
        ['image', 'Lamp', 'image', {link: MEDIA_URL, caption: 'Lamp'}],
        ['video', '', 'video', {link: MEDIA_URL}],
        ['audio', '', 'audio', {link: MEDIA_URL}],
        ['file', 'Invoice', 'document', {link: MEDIA_URL, caption: 'Invoice', filename: 'a.pdf'}],
    ])('sends an attachment of type %s', async (type, caption, field, media) => {
        const attachment = {type, url: MEDIA_URL, file_name: 'a.pdf'};

        const {body} = await captureRequest('whatsapp', {body: caption, attachment});

        expect([body.type, body[field]]).toEqual([field, media]);
    });

    it('sends a quote as context', async () => {
        const {body} = await captureRequest('whatsapp', {quoted_external_id: 'wamid.1'});

        expect(body.context).toEqual({message_id: 'wamid.1'});
    });

    it.each([
        [[], []],
        [[' Noura\nAl-Salem '], [{type: 'body', parameters: [{type: 'text', text: 'Noura Al-Salem'}]}]],
    ])('sends a template with variables %j', async (variables, components) => {
        const template = {type: 'template', name: 'order_update', language: 'ar', variables};

        const {body} = await captureRequest('whatsapp', {template});

        expect([body.type, body.template]).toEqual([
            'template',
            {name: 'order_update', language: {code: 'ar'}, components},
        ]);
    });

    it('downloads media from the URL that the Graph API returns, with the token', async () => {
        const graph = await startServer((request, response) =>
            request.url === '/v26.0/4471'
                ? response.json({url: `${graph.url}/file`, mime_type: 'audio/ogg; codecs=opus'})
                : response.send(Buffer.from('voice')),
        );

        const {bytes, mime} = await createConnector('whatsapp', graph).downloadMedia(channels.whatsapp, '4471');

        expect([bytes.toString(), mime]).toEqual(['voice', 'audio/ogg']);
        expect(graph.requests.map(({headers}) => headers.authorization)).toEqual([AUTHORIZATION, AUTHORIZATION]);
    });
});

describe.each([
    ['messenger', {metadata: 'reply-1'}],
    ['instagram', {}],
])('%s', (type, echoFields) => {
    it('posts a text to the Send API', async () => {
        const {url, headers, body} = await captureRequest(type, {external_customer_id: '7001'});

        expect([url, headers.authorization]).toEqual(['/v26.0/me/messages', AUTHORIZATION]);
        expect(body).toEqual({
            messaging_type: 'RESPONSE',
            recipient: {id: '7001'},
            message: {text: 'نعم، متوفر', ...echoFields},
        });
    });

    it.each(['image', 'video', 'audio', 'file'])('sends an attachment of type %s', async (attachmentType) => {
        const {body} = await captureRequest(type, {body: '', attachment: {type: attachmentType, url: MEDIA_URL}});

        expect(body.message).toEqual({attachment: {type: attachmentType, payload: {url: MEDIA_URL}}, ...echoFields});
    });

    it('sends a quote as reply_to', async () => {
        expect((await captureRequest(type, {quoted_external_id: 'm_1'})).body.reply_to).toEqual({mid: 'm_1'});
    });

    it('downloads media without the token', async () => {
        const graph = await startServer((request, response) => response.type('png').send(Buffer.from('picture')));

        const {mime} = await createConnector(type, graph).downloadMedia(channels[type], `${graph.url}/file`);

        expect([mime, graph.requests[0].headers.authorization]).toEqual(['image/png', undefined]);
    });

    it('refuses a media URL on plain HTTP', async () => {
        const [graph, otherServer] = [await startJsonServer({}), await startJsonServer({})];

        const download = createConnector(type, graph).downloadMedia(channels[type], otherServer.url);

        await expect(download).rejects.toThrow('is not allowed');
        expect(otherServer.requests).toEqual([]);
    });
});

describe('results', () => {
    it.each(META_TYPES)("returns the message's id on %s", async (type) => {
        const graph = await startJsonServer(SUCCESS_RESPONSES[type]);

        expect(await sendMessage(type, graph)).toEqual({outcome: 'sent', external_id: 'out-1'});
    });

    it.each([
        ['whatsapp', 400, {code: 131047}, {outcome: 'refused', code: 'reply_window_closed'}],
        ['messenger', 400, {code: 10, error_subcode: 2018278}, {outcome: 'refused', code: 'reply_window_closed'}],
        ['instagram', 400, {code: 10, error_subcode: 2534022}, {outcome: 'refused', code: 'reply_window_closed'}],
        ['whatsapp', 401, {code: 190}, {outcome: 'refused', code: 'channel_unauthorized'}],
        ['messenger', 400, {code: 551}, {outcome: 'refused', code: 'customer_unreachable'}],
        ['whatsapp', 404, {code: 132001}, {outcome: 'refused', code: 'template_refused'}],
        ['messenger', 400, {code: 100, error_subcode: 2018109}, {outcome: 'refused', code: 'attachment_too_large'}],
        ['messenger', 400, {code: 100, error_subcode: 2018294}, {outcome: 'refused', code: 'upload_failed'}],
        ['instagram', 400, {code: 100, error_subcode: 2534013}, {outcome: 'refused', code: 'channel_unauthorized'}],
        ['messenger', 400, {code: 10, error_subcode: 2018300}, {outcome: 'refused', code: 'channel_refused'}],
        ['instagram', 400, {code: 80002}, {outcome: 'retryable', code: 'channel_rate_limited'}],
        ['whatsapp', 400, {code: 100}, {outcome: 'refused', code: 'channel_refused'}],
        ['whatsapp', 400, {code: 130429}, {outcome: 'retryable', code: 'channel_rate_limited'}],
        ['messenger', 400, {code: 613}, {outcome: 'retryable', code: 'channel_rate_limited'}],
        ['instagram', 429, undefined, {outcome: 'retryable', code: 'channel_rate_limited'}],
        ['whatsapp', 400, {code: 131000}, {outcome: 'unknown'}],
        ['messenger', 500, {code: 100}, {outcome: 'unknown'}],
        ['whatsapp', 200, undefined, {outcome: 'unknown'}],
    ])('on %s, interprets status %d with error %j', async (type, status, error, expected) => {
        expect(await sendMessage(type, await startJsonServer({error}, status))).toEqual(expected);
    });

    it('reports an unknown result, after one request, when the connection breaks', async () => {
        const graph = await startServer((request) => request.socket.destroy());

        expect(await sendMessage('whatsapp', graph)).toEqual({outcome: 'unknown'});
        expect(graph.requests).toHaveLength(1);
    });

    it('allows a retry when the connection is refused', async () => {
        const graph = await startJsonServer({});
        await graph.close();

        expect(await sendMessage('whatsapp', graph)).toMatchObject({outcome: 'retryable'});
    });

    it('refuses without a request when the channel has no access token', async () => {
        const graph = await startJsonServer({});
        const {channel} = await connectChannel(await createServerContext(), 'whatsapp', {access_token: null});

        const result = await createConnector('whatsapp', graph).sendMessage(channel, buildOutboundMessage());

        expect([result, graph.requests]).toEqual([{outcome: 'refused', code: 'channel_unauthorized'}, []]);
    });
});
