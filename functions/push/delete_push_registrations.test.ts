import {registerDevice} from '@test/factories/push';
import {createServerContext} from '@test/factories/server_context';
import {getDocuments} from '@test/factories/workspace';

import {deletePushRegistrations} from './delete_push_registrations';

let context;

beforeEach(async () => {
    context = await createServerContext();
});

function requestDeletion(fields) {
    return deletePushRegistrations(context, {workspace_id: context.workspaceId, kept_agent_ids: [], ...fields});
}

it("deletes every account's registration of the token", async () => {
    const {token} = await registerDevice(context, context.agent);
    await registerDevice(context, context.colleague, {token});

    await requestDeletion({token});

    expect(await getDocuments(context, 'pushRegistrations')).toEqual([]);
});

it('keeps the registration of an agent in kept_agent_ids', async () => {
    const {token} = await registerDevice(context, context.agent);
    const keptRegistration = await registerDevice(context, context.colleague, {token});

    await requestDeletion({token, kept_agent_ids: [context.colleague.id]});

    expect(await getDocuments(context, 'pushRegistrations')).toEqual([keptRegistration]);
});

it("keeps the registration of the same agent's other device", async () => {
    const {token} = await registerDevice(context, context.agent);
    const otherRegistration = await registerDevice(context, context.agent);

    await requestDeletion({token});

    expect(await getDocuments(context, 'pushRegistrations')).toEqual([otherRegistration]);
});

it('gives the same response for a known and an unknown token', async () => {
    const {token} = await registerDevice(context, context.agent);

    expect([await requestDeletion({token}), await requestDeletion({token: 'unknown'})]).toEqual([null, null]);
});

it.each([
    ['no token', {}],
    ['an empty token', {token: ''}],
    ['a token of 4,097 characters', {token: 'a'.repeat(4097)}],
    ['101 kept agents', {token: 'token', kept_agent_ids: Array(101).fill('agent')}],
    ['a workspace_id with a slash', {token: 'token', workspace_id: 'a/agents/b'}],
])('refuses %s', async (_description, fields) => {
    await expect(requestDeletion(fields)).rejects.toMatchObject({code: 'invalid_request'});
});
