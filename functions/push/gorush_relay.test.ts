import {logger} from 'firebase-functions/logger';

import {startServer} from '@test/server/loopback_server';

import {createGorushRelay} from './gorush_relay';

const ALERT = {id: 'a1', workspace_id: 'w1', agent_id: 'omar', kind: 'assigned', subject_id: 'c1', created_at: 1};

afterEach(() => jest.restoreAllMocks());

function buildNotification(platform) {
    return {
        registration: {id: `${platform}-device`, agent_id: 'omar', platform, token: `${platform}-token`},
        title: 'Assigned to you',
        message: 'A conversation was assigned to you.',
        sound: 'default',
        data: ALERT,
    };
}

/** With `status: null` the server never responds. */
async function startRelayServer({status = 200, logs = [], urlSuffix = '', timeoutMs} = {}) {
    const {url, requests} = await startServer((request, response) => {
        if (status !== null) {
            response.status(status).json({success: 'ok', counts: 1, logs});
        }
    });
    const settings = {url: url + urlSuffix, token: 'secret', iosBundleId: 'example.jawab', timeoutMs};
    return {requests, relay: createGorushRelay(settings)};
}

it.each(['', '/'])('posts JSON to /api/push with the bearer token when the URL ends in "%s"', async (urlSuffix) => {
    const {relay, requests} = await startRelayServer({urlSuffix});

    await relay.sendNotifications([buildNotification('ios')]);

    expect(requests).toMatchObject([
        {
            method: 'POST',
            url: '/api/push',
            headers: {authorization: 'Bearer secret', 'content-type': 'application/json'},
        },
    ]);
});

it.each([
    ['ios', {platform: 1, topic: 'example.jawab', push_type: 'alert', 'thread-id': 'c1'}],
    ['android', {platform: 2, android: {notification: {channel_id: 'conversations'}}}],
])('sends exactly the documented fields for %s', async (platform, expectedFields) => {
    const {relay, requests} = await startRelayServer();

    await relay.sendNotifications([buildNotification(platform)]);

    expect(requests[0].body).toEqual({
        notifications: [
            {
                notif_id: `${platform}-device`,
                tokens: [`${platform}-token`],
                title: 'Assigned to you',
                message: 'A conversation was assigned to you.',
                priority: 'high',
                sound: 'default',
                data: {body: ALERT},
                ...expectedFields,
            },
        ],
    });
});

it.each([
    ['ios', 'Unregistered', ['ios-device']],
    ['ios', 'BadDeviceToken', ['ios-device']],
    ['ios', 'ExpiredProviderToken', []],
    ['ios', 'TooManyRequests', []],
    ['android', 'Requested entity was not found.', ['android-device']],
    ['android', 'The registration token is not a valid FCM registration token', ['android-device']],
    ['android', 'max capacity reached', []],
])('on %s, reports the error "%s" as the dead registrations %j', async (platform, error, expectedIds) => {
    jest.spyOn(logger, 'warn').mockImplementation();
    const logs = [{notif_id: `${platform}-device`, type: 'failed-push', platform, token: '****', message: '', error}];
    const {relay} = await startRelayServer({logs});

    const {deadRegistrations} = await relay.sendNotifications([buildNotification('ios'), buildNotification('android')]);

    expect(deadRegistrations.map(({id}) => id)).toEqual(expectedIds);
});

it.each([401, 503])('rejects when the relay responds with status %i', async (status) => {
    const {relay} = await startRelayServer({status});

    await expect(relay.sendNotifications([buildNotification('ios')])).rejects.toThrow(`status (${status})`);
});

it('rejects when the relay does not respond within the timeout', async () => {
    const {relay} = await startRelayServer({status: null, timeoutMs: 50});

    await expect(relay.sendNotifications([buildNotification('ios')])).rejects.toMatchObject({name: 'TimeoutError'});
});
