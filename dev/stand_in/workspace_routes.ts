import {Router} from 'express';
import type {Firestore} from 'firebase-admin/firestore';

import type {WorkspaceConfig} from '@domain/workspace_config';
import {findWorkspace} from '@functions/workspaces/workspace_lookup';

import {FUNCTIONS_REGION, PROJECT_ID} from '../addresses';

/** Serves the public configuration that a workspace's own address serves in production. */
export function createWorkspaceRoutes(firestore: Firestore): Router {
    return Router().get('/workspaces/:address/jawab.json', async (request, response) => {
        const workspace = await findWorkspace(firestore, request.params.address);
        if (!workspace) {
            response.sendStatus(404);
            return;
        }
        const config: WorkspaceConfig = {
            workspace_id: workspace.id,
            name: workspace.name,
            functions_region: FUNCTIONS_REGION,
            firebase: {apiKey: 'emulator', projectId: PROJECT_ID},
        };
        response.json(config);
    });
}
