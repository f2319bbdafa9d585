import {createServerContext, invokeAs} from '@test/factories/server_context';
import {updateDocument} from '@test/factories/workspace';

import {getLineSecrets} from '../secrets';
import {getLineCredentials} from './get_line_credentials';

async function assignExtension(context, agent, extension) {
    const credentials = {
        websocket_url: 'wss://pbx.darhome.example',
        sip_domain: 'darhome.example',
        realm: 'darhome.example',
        extension,
        ha1: `ha1-${extension}`,
    };
    await updateDocument(context, 'agents', agent.id, {extension});
    await getLineSecrets(context).doc(agent.id).set(credentials);
    return credentials;
}

describe('getLineCredentials', () => {
    it.each(['agent', 'supervisor', 'restricted'])('returns the credentials of the calling %s', async (role) => {
        const context = await createServerContext();
        await assignExtension(context, context.colleague, '202');
        const expected = await assignExtension(context, context[role], '201');

        expect(await invokeAs(context, context[role], getLineCredentials, {})).toEqual(expected);
    });

    it('rejects a request that names another agent', async () => {
        const context = await createServerContext();
        await assignExtension(context, context.colleague, '202');

        const response = invokeAs(context, context.agent, getLineCredentials, {agent_id: context.colleague.id});

        await expect(response).rejects.toMatchObject({code: 'invalid_request'});
    });

    it.each([
        ['is removed', {extension: null}, 'no_extension'],
        ['changes', {extension: '203'}, 'line_not_configured'],
        ['belongs to a deactivated agent', {is_active: false}, 'account_disabled'],
    ])('withholds the stored secret when the extension %s', async (_description, fields, code) => {
        const context = await createServerContext();
        await assignExtension(context, context.agent, '201');
        await updateDocument(context, 'agents', context.agent.id, fields);

        await expect(invokeAs(context, context.agent, getLineCredentials, {})).rejects.toMatchObject({code});
    });
});
