import {Router} from 'express';
import type {Firestore} from 'firebase-admin/firestore';

import type {Workspace} from '@domain/workspace';
import type {WorkspaceConfig} from '@domain/workspace_config';
import {getTypedCollection} from '@functions/collections';

import {FUNCTIONS_REGION, PROJECT_ID} from '../addresses';

export async function findWorkspace(firestore: Firestore, address: string): Promise<Workspace | undefined> {
    const workspaces = getTypedCollection<Workspace>(firestore, 'workspaces');
    const {docs} = await workspaces.where('base_url', '==', `https://${address}`).limit(1).get();
    return docs[0]?.data();
}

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
