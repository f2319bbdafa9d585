import {workspaceConfigSchema} from '@domain/workspace_config';
import {createServerContext} from '@test/factories/server_context';
import {startServer} from '@test/server/loopback_server';

import {createWorkspaceConfigEndpoint} from './workspace_config_endpoint';

const PROJECT_CONFIG = {functions_region: 'europe-west1', firebase: {apiKey: 'web-key', projectId: 'provider'}};

async function requestConfig(context, host) {
    const {url} = await startServer(createWorkspaceConfigEndpoint(context.firestore, () => PROJECT_CONFIG));
    return fetch(url, {headers: {'X-Forwarded-Host': host}});
}

it.each([
    ['its address', (address) => address],
    ['its address in capitals', (address) => address.toUpperCase()],
    ['a chain of proxies', (address) => `${address}, proxy.example`],
])('serves the workspace that is requested through %s', async (_, buildHost) => {
    const context = await createServerContext();

    const response = await requestConfig(context, buildHost(context.address));

    expect(workspaceConfigSchema.validateSync(await response.json())).toEqual({
        workspace_id: context.workspaceId,
        name: 'Dar Home',
        ...PROJECT_CONFIG,
    });
});

it.each(['unknown.example', 'not a host'])('answers 404 for host %s', async (host) => {
    expect((await requestConfig(await createServerContext(), host)).status).toBe(404);
});
