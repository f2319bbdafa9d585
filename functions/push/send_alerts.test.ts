import {logger} from 'firebase-functions/logger';

import {getSentNotifications, registerDevice} from '@test/factories/push';
import {createServerContext} from '@test/factories/server_context';
import {getDocuments} from '@test/factories/workspace';

import {sendAlerts} from './send_alerts';

const NOW = Date.UTC(2027, 0, 10);
const EVENT = {kind: 'assigned', subjectId: 'conversation', sequence: 3};

let context;

beforeEach(async () => {
    context = await createServerContext({getCurrentTime: () => NOW});
});

afterEach(() => jest.restoreAllMocks());

it.each([
    ['en', {title: 'Assigned to you', message: 'A conversation was assigned to you.'}],
    ['ar', {title: 'محادثة جديدة لك', message: 'أُسندت إليك محادثة.'}],
])('pushes only ids and a generic sentence, with sound, in %s', async (language, expectedWording) => {
    const registration = await registerDevice(context, context.agent);

    await sendAlerts(context, EVENT, [{...context.agent, language}]);

    expect(getSentNotifications(context)).toEqual([
        {
            registration,
            ...expectedWording,
            sound: 'default',
            data: {
                id: expect.any(String),
                workspace_id: context.workspaceId,
                agent_id: context.agent.id,
                kind: 'assigned',
                subject_id: 'conversation',
                created_at: NOW,
            },
        },
    ]);
});

it("pushes once to each of the recipient's device tokens", async () => {
    await registerDevice(context, context.agent, {token: 'phone'});
    await registerDevice(context, context.agent, {token: 'phone'});
    await registerDevice(context, context.agent, {token: 'tablet'});
    await registerDevice(context, context.colleague, {token: 'colleague-phone'});

    await sendAlerts(context, EVENT, [context.agent]);

    const tokens = getSentNotifications(context).map(({registration}) => registration.token);
    expect(tokens.sort()).toEqual(['phone', 'tablet']);
});

it('pushes once when the same event is handled several times', async () => {
    await registerDevice(context, context.agent);

    await Promise.all([1, 2, 3].map(() => sendAlerts(context, EVENT, [context.agent])));

    expect(getSentNotifications(context)).toHaveLength(1);
});

it('pushes again for a later event of the same conversation', async () => {
    await registerDevice(context, context.agent);
    await sendAlerts(context, EVENT, [context.agent]);

    await sendAlerts(context, {...EVENT, sequence: 4}, [context.agent]);

    expect(getSentNotifications(context)).toHaveLength(2);
});

it('stores the alert without calling the relay when the recipient has no device', async () => {
    await sendAlerts(context, EVENT, [context.agent]);

    expect(await getDocuments(context, 'alerts')).toHaveLength(1);
    expect(context.pushRelay.sendNotifications).not.toHaveBeenCalled();
});

it('marks the alert for deletion after 14 days', async () => {
    await sendAlerts(context, EVENT, [context.agent]);

    const [alert] = await getDocuments(context, 'alerts');
    expect(alert.delete_at.toMillis()).toBe(Date.UTC(2027, 0, 24));
});

it('logs the failure and still stores the alert when the relay is down', async () => {
    const warn = jest.spyOn(logger, 'warn').mockImplementation();
    await registerDevice(context, context.agent);
    context.pushRelay.sendNotifications.mockRejectedValue(new Error('fetch failed'));

    await sendAlerts(context, EVENT, [context.agent]);

    expect(warn).toHaveBeenCalledWith('Push failed', expect.objectContaining({reason: 'Error: fetch failed'}));
    expect(await getDocuments(context, 'alerts')).toHaveLength(1);
});

it('removes only the registration whose token is dead', async () => {
    const deadRegistration = await registerDevice(context, context.agent);
    const liveRegistration = await registerDevice(context, context.agent);
    context.pushRelay.sendNotifications.mockResolvedValue({deadRegistrations: [deadRegistration]});

    await sendAlerts(context, EVENT, [context.agent]);

    expect(await getDocuments(context, 'pushRegistrations')).toEqual([liveRegistration]);
});

it('keeps a registration whose token was renewed during the push', async () => {
    const registration = await registerDevice(context, context.agent);
    context.pushRelay.sendNotifications.mockImplementation(async () => {
        await registerDevice(context, context.agent, {id: registration.id, token: 'renewed'});
        return {deadRegistrations: [registration]};
    });

    await sendAlerts(context, EVENT, [context.agent]);

    expect(await getDocuments(context, 'pushRegistrations')).toMatchObject([{token: 'renewed'}]);
});
