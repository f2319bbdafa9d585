import {createServerContext} from '@test/factories/server_context';
import {getDocuments} from '@test/factories/workspace';
import {computeSignature, connectChannel, getWorkspaceMessages} from '@test/server/channel_fixtures';
import {startServer} from '@test/server/loopback_server';

import {createWebchatWebhook} from './webchat_webhook';

const MESSAGE = {
    type: 'message',
    id: 'm-1',
    visitor_id: 'v-1',
    visitor_name: 'نورة',
    sent_at: 1_700_000_000_000,
    text: 'مرحبا',
};
const ECHO = {...MESSAGE, is_echo: true};

async function startWebhook() {
    const context = await createServerContext();
    const {channel, secret} = await connectChannel(context, 'webchat');
    const {url} = await startServer(createWebchatWebhook(() => context));

    function postEvents(events, options = {}) {
        const now = Math.floor(Date.now() / 1000);
        const {siteId = channel.external_id, signingSecret = secret.signing_secret} = options;
        const timestamp = now - (options.ageSeconds ?? 0);
        const body = JSON.stringify({site_id: siteId, events});
        const headers = {
            'Content-Type': 'application/json',
            'X-Jawab-Timestamp': String(options.hasFreshHeader ? now : timestamp),
            'X-Jawab-Signature': computeSignature(signingSecret, `${timestamp}.${body}`),
        };
        return fetch(url, {method: 'POST', headers, body});
    }
    return {context, postEvents};
}

it("opens a conversation in the visitor's name at the visitor's send time", async () => {
    const {context, postEvents} = await startWebhook();

    await postEvents([MESSAGE]);

    expect(await getDocuments(context, 'conversations')).toMatchObject([
        {channel: 'webchat', contact_name: 'نورة', last_inbound_at: MESSAGE.sent_at, last_message: {text: 'مرحبا'}},
    ]);
});

it.each([
    [
        {attachments: [{type: 'file', url: 'https://shop.example/a.pdf', file_name: 'a.pdf'}]},
        {attachments: [{type: 'file', file_name: 'a.pdf', state: 'pending'}]},
    ],
    [{location: {latitude: 24.71, longitude: 46.67}}, {content: {type: 'location', latitude: 24.71}}],
    [{text: undefined, poll: {}}, {content: {type: 'unsupported'}}],
    [{is_echo: true}, {sender_type: 'agent'}],
])('stores a message with %j', async (fields, expected) => {
    const {context, postEvents} = await startWebhook();

    await postEvents([{...MESSAGE, ...fields}]);

    expect(await getWorkspaceMessages(context)).toMatchObject([expected]);
});

it.each([
    [{type: 'receipt', visitor_id: 'v-1', message_id: 'm-1', delivery: 'read'}, {delivery: 'read'}],
    [{type: 'reaction', visitor_id: 'v-1', message_id: 'm-1', emoji: '👍'}, {reaction: '👍'}],
])("applies %j to the company's message", async (event, expected) => {
    const {context, postEvents} = await startWebhook();

    await postEvents([ECHO, event]);

    expect(await getWorkspaceMessages(context)).toMatchObject([expected]);
});

it('links a quote to the earlier message', async () => {
    const {context, postEvents} = await startWebhook();

    await postEvents([MESSAGE, {...MESSAGE, id: 'm-2', quoted_message_id: 'm-1'}]);

    expect(await getWorkspaceMessages(context)).toMatchObject([{quote: null}, {quote: {sequence: 1}}]);
});

it('stores a replayed message once', async () => {
    const {context, postEvents} = await startWebhook();

    await postEvents([MESSAGE]);
    await postEvents([MESSAGE]);

    expect(await getWorkspaceMessages(context)).toHaveLength(1);
});

it('names the invalid events of a batch and stores the others', async () => {
    const {context, postEvents} = await startWebhook();

    const response = await postEvents([{type: 'typing'}, MESSAGE, {...MESSAGE, id: 'm-2', text: 'x'.repeat(20_001)}]);

    expect(await response.json()).toEqual({rejected_event_indexes: [0, 2]});
    expect(await getWorkspaceMessages(context)).toHaveLength(1);
});

it.each([
    ['another secret', {signingSecret: 'other'}],
    ['an unknown site', {siteId: 'unknown/site'}],
    ['an old timestamp', {ageSeconds: 360}],
    ['a future timestamp', {ageSeconds: -360}],
    ['an old signature under a fresh timestamp', {ageSeconds: 360, hasFreshHeader: true}],
])('answers 401 and writes nothing for %s', async (_, options) => {
    const {context, postEvents} = await startWebhook();

    const response = await postEvents([MESSAGE], options);

    expect(response.status).toBe(401);
    expect(await getDocuments(context, 'conversations')).toEqual([]);
});

it('refuses more than 100 events', async () => {
    const {postEvents} = await startWebhook();

    expect((await postEvents(Array(101).fill(MESSAGE))).status).toBe(400);
});
