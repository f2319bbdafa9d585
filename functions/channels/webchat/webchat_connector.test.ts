import {buildAttachment} from '@test/factories/documents';
import {createServerContext} from '@test/factories/server_context';
import {buildOutboundMessage, computeSignature, connectChannel} from '@test/server/channel_fixtures';
import {startJsonServer} from '@test/server/loopback_server';

import {createWebchatConnector} from './webchat_connector';

async function connectSite(status = 200) {
    const context = await createServerContext();
    const site = await startJsonServer({}, status);
    const connection = await connectChannel(context, 'webchat', {outbound_url: `${site.url}/replies`});
    return {...connection, site, connector: createWebchatConnector(context.firestore, () => 1_790_000_000_500)};
}

it('posts the reply in the documented format', async () => {
    const {connector, channel, site} = await connectSite();
    const attachment = buildAttachment({url: 'https://media.example/signed', storage_key: 'private/key'});

    await connector.sendMessage(
        channel,
        buildOutboundMessage({external_customer_id: 'v-1', attachment, quoted_external_id: 'm-1'}),
    );

    expect(site.requests[0].body).toEqual({
        site_id: channel.external_id,
        id: 'reply-1',
        visitor_id: 'v-1',
        text: 'نعم، متوفر',
        attachment: {type: 'image', url: attachment.url, mime: 'image/jpeg', file_name: 'lamp.jpg', size_bytes: 1024},
        quoted_message_id: 'm-1',
    });
});

it('signs the timestamp and the raw body', async () => {
    const {connector, channel, secret, site} = await connectSite();

    await connector.sendMessage(channel, buildOutboundMessage());

    const [{headers, rawBody}] = site.requests;
    expect(headers).toMatchObject({
        'x-jawab-timestamp': '1790000000',
        'x-jawab-signature': computeSignature(secret.signing_secret, `1790000000.${rawBody}`),
    });
});

it.each([
    [204, {outcome: 'sent', external_id: 'reply-1'}],
    [401, {outcome: 'refused', code: 'channel_unauthorized'}],
    [410, {outcome: 'refused', code: 'customer_unreachable'}],
    [422, {outcome: 'refused', code: 'channel_refused'}],
    [429, {outcome: 'retryable', code: 'channel_rate_limited'}],
    [502, {outcome: 'unknown'}],
])('interprets status %d', async (status, expected) => {
    const {connector, channel} = await connectSite(status);

    expect(await connector.sendMessage(channel, buildOutboundMessage())).toEqual(expected);
});

it("downloads a file from the site's origin", async () => {
    const {connector, channel, site} = await connectSite();

    const {bytes, mime} = await connector.downloadMedia(channel, `${site.url}/uploads/a.json`);

    expect([bytes.toString(), mime]).toEqual(['{}', 'application/json']);
});

it('requests nothing from another origin', async () => {
    const {connector, channel} = await connectSite();
    const otherServer = await startJsonServer({});

    await expect(connector.downloadMedia(channel, otherServer.url)).rejects.toThrow('is not allowed');
    expect(otherServer.requests).toEqual([]);
});
