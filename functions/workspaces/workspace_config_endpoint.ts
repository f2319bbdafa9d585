import type {Firestore} from 'firebase-admin/firestore';
import {onRequest} from 'firebase-functions/https';

import type {WorkspaceConfig} from '@domain/workspace_config';

import {findWorkspace} from './workspace_lookup';

type ProjectConfig = Pick<WorkspaceConfig, 'functions_region' | 'firebase'>;

/** Firebase Hosting rewrites `WORKSPACE_CONFIG_PATH` to this function on every workspace's domain. */
export function createWorkspaceConfigEndpoint(firestore: Firestore, getProjectConfig: () => ProjectConfig) {
    return onRequest({invoker: 'public'}, async (request, response) => {
        // Behind Hosting, Host names the function. Each proxy appends to X-Forwarded-Host.
        const host = request.get('X-Forwarded-Host')?.split(',')[0] ?? request.get('Host') ?? '';
        const workspace = await findWorkspace(firestore, host);
        if (!workspace) {
            response.sendStatus(404);
            return;
        }
        const config: WorkspaceConfig = {workspace_id: workspace.id, name: workspace.name, ...getProjectConfig()};
        response.json(config);
    });
}
