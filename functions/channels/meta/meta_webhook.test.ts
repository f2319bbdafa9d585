import {createServerContext} from '@test/factories/server_context';
import {getDocuments} from '@test/factories/workspace';
import {ACCESS_TOKEN, computeSignature, connectChannel, getWorkspaceMessages} from '@test/server/channel_fixtures';
import {startJsonServer, startServer} from '@test/server/loopback_server';
import {
    buildMessengerItem,
    buildWhatsAppEntry,
    buildWhatsAppMessage,
    buildWhatsAppPayload,
    postMetaWebhook,
    serializeAsMeta,
} from '@test/server/meta_payloads';

import {createMetaWebhook} from './meta_webhook';

async function startWebhook({type = 'whatsapp', profile = {name: 'Noura Al-Salem'}, profileStatus = 200} = {}) {
    const context = await createServerContext();
    const connection = await connectChannel(context, type);
    const graph = await startJsonServer(profile, profileStatus);
    const api = {firestore: context.firestore, baseUrl: graph.url};
    const {url} = await startServer(
        createMetaWebhook(
            () => context,
            () => api,
        ),
    );
    const postPayload = (payload) => postMetaWebhook(url, connection.secret.signing_secret, payload);
    return {...connection, context, graph, url, postPayload};
}

function buildEntry(channel, messages = [buildWhatsAppMessage()]) {
    return buildWhatsAppEntry(channel.external_id, {messages});
}

describe('verification', () => {
    function requestVerification(url, routeId, token) {
        return fetch(`${url}?channel=${routeId}&hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=1158`);
    }

    it("answers the challenge for the channel's token", async () => {
        const {url, routeId, secret} = await startWebhook();

        const response = await requestVerification(url, routeId, secret.verify_token);

        expect([response.status, await response.text()]).toEqual([200, '1158']);
    });

    it('refuses another token', async () => {
        const {url, routeId} = await startWebhook();

        expect((await requestVerification(url, routeId, 'wrong-token')).status).toBe(403);
    });
});

describe('refusals', () => {
    it.each([
        ['no signature', () => ({})],
        ['a signature made with another secret', (body) => ({'X-Hub-Signature-256': computeSignature('other', body)})],
    ])('answers 401 and writes nothing for %s', async (_, buildHeaders) => {
        const {url, channel, context} = await startWebhook();
        const body = serializeAsMeta(buildWhatsAppPayload(buildEntry(channel)));
        const headers = {'Content-Type': 'application/json', ...buildHeaders(body)};

        const response = await fetch(url, {method: 'POST', headers, body});

        expect(response.status).toBe(401);
        expect(await getDocuments(context, 'conversations')).toEqual([]);
    });

    it.each([undefined, '{"object":', '[]', '{"object":"user","entry":[]}'])('answers 400 to body %s', async (body) => {
        const {url} = await startWebhook();

        expect((await fetch(url, {method: 'POST', body})).status).toBe(400);
    });

    it('answers 413 and writes nothing for a body past 3 MB', async () => {
        const {postPayload, channel, context} = await startWebhook();

        const response = await postPayload({
            ...buildWhatsAppPayload(buildEntry(channel)),
            padding: 'x'.repeat(3 << 20),
        });

        expect(response.status).toBe(413);
        expect(await getDocuments(context, 'conversations')).toEqual([]);
    });
});

describe('routing', () => {
    it('delivers each entry to the workspace of its number', async () => {
        const {postPayload, channel, secret, context} = await startWebhook();
        const otherContext = await createServerContext();
        const other = await connectChannel(otherContext, 'whatsapp', {signing_secret: secret.signing_secret});
        const [first, second] = [buildWhatsAppMessage(), buildWhatsAppMessage()];

        await postPayload(buildWhatsAppPayload(buildEntry(channel, [first]), buildEntry(other.channel, [second])));

        expect(await getWorkspaceMessages(context)).toMatchObject([{external_id: first.id}]);
        expect(await getWorkspaceMessages(otherContext)).toMatchObject([{external_id: second.id}]);
    });

    it('writes nothing to a workspace whose secret did not sign the request', async () => {
        const {postPayload, channel} = await startWebhook();
        const otherContext = await createServerContext();
        const other = await connectChannel(otherContext, 'whatsapp');

        await postPayload(buildWhatsAppPayload(buildEntry(channel), buildEntry(other.channel)));

        expect(await getDocuments(otherContext, 'conversations')).toEqual([]);
    });

    it('acknowledges a number that no workspace has connected', async () => {
        const {postPayload} = await startWebhook();

        expect((await postPayload(buildWhatsAppPayload(buildEntry({external_id: '404'})))).status).toBe(200);
    });
});

describe('batches', () => {
    it('stores a repeated Arabic message once', async () => {
        const {postPayload, channel, context} = await startWebhook();
        const payload = buildWhatsAppPayload(buildEntry(channel));

        await postPayload(payload);
        await postPayload(payload);

        expect(await getWorkspaceMessages(context)).toMatchObject([{body: 'هل المصباح متوفر؟'}]);
    });

    it('stores a message that ends in half an emoji', async () => {
        const {postPayload, channel, context} = await startWebhook();
        const message = buildWhatsAppMessage({text: {body: 'Thanks \ud83d'}});

        await postPayload(buildWhatsAppPayload(buildEntry(channel, [message])));

        expect(await getWorkspaceMessages(context)).toMatchObject([{body: 'Thanks \ufffd'}]);
    });

    it('stores the valid events around invalid ones', async () => {
        const {postPayload, channel, context} = await startWebhook();
        const messages = [buildWhatsAppMessage(), null, {id: 7}, buildWhatsAppMessage()];

        const response = await postPayload(buildWhatsAppPayload('entry', buildEntry(channel, messages)));

        expect(response.status).toBe(200);
        expect(await getWorkspaceMessages(context)).toHaveLength(2);
    });

    it('stores the other events and answers 500 when one fails internally', async () => {
        const {postPayload, channel, context} = await startWebhook();
        context.getCurrentTime = jest.fn(Date.now).mockImplementationOnce(() => {
            throw new Error('clock failure');
        });
        const messages = [buildWhatsAppMessage(), buildWhatsAppMessage()];

        const response = await postPayload(buildWhatsAppPayload(buildEntry(channel, messages)));

        expect(response.status).toBe(500);
        expect(await getWorkspaceMessages(context)).toMatchObject([{external_id: messages[1].id}]);
    });
});

describe.each([
    ['messenger', 'page', {name: 'Noura Al-Salem'}, 'Noura Al-Salem', '/7001?fields=name'],
    ['instagram', 'instagram', {username: 'noura.s'}, 'noura.s', '/7001?fields=name,username'],
])('%s', (type, object, profile, expectedName, expectedPath) => {
    function buildPayload(channel, mid = 'm_1') {
        const messaging = [buildMessengerItem({message: {mid, text: 'Hello'}})];
        return {object, entry: [{id: channel.external_id, time: 1, messaging}]};
    }

    it("names a new customer's conversation after their profile", async () => {
        const {postPayload, channel, context} = await startWebhook({type, profile});

        await postPayload(buildPayload(channel));

        expect(await getDocuments(context, 'conversations')).toMatchObject([
            {channel: type, contact_name: expectedName},
        ]);
    });

    it('looks the profile up for the first message only', async () => {
        const {postPayload, channel, graph} = await startWebhook({type, profile});

        await postPayload(buildPayload(channel, 'm_1'));
        await postPayload(buildPayload(channel, 'm_2'));

        expect(graph.requests).toMatchObject([{url: expectedPath, headers: {authorization: `Bearer ${ACCESS_TOKEN}`}}]);
    });

    it('stores the message when the profile is refused', async () => {
        const {postPayload, channel, context} = await startWebhook({type, profileStatus: 400});

        await postPayload(buildPayload(channel));

        expect(await getWorkspaceMessages(context)).toMatchObject([{body: 'Hello'}]);
    });
});
