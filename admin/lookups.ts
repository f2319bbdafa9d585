import type {CollectionReference, Firestore, Query} from 'firebase-admin/firestore';

import type {Agent} from '@domain/agent';
import type {Workspace} from '@domain/workspace';
import {normalizeWorkspaceAddress} from '@domain/workspace_address';
import {getCollection, getTypedCollection} from '@functions/collections';

import {AdminError} from './admin_error';
import {getNaturalKey} from './definition/natural_key';

/** As typed on the command line. */
export type AgentSelector = {address: string; email: string};

export function getWorkspacesCollection(firestore: Firestore): CollectionReference<Workspace> {
    return getTypedCollection(firestore, 'workspaces');
}

export function getBaseUrl(address: string): string {
    return `https://${address}`;
}

export async function readDocuments<Data>(query: Query<Data>): Promise<Data[]> {
    return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export async function findWorkspace(firestore: Firestore, address: string): Promise<Workspace | undefined> {
    const query = getWorkspacesCollection(firestore).where('base_url', '==', getBaseUrl(address));
    return (await readDocuments(query))[0];
}

export async function getAgent(firestore: Firestore, {address, email}: AgentSelector): Promise<Agent> {
    const workspace = await findWorkspace(firestore, normalizeWorkspaceAddress(address) ?? address);
    if (!workspace) {
        throw new AdminError(`no workspace has the address (${address})`);
    }
    const agents = getCollection({firestore, workspaceId: workspace.id}, 'agents');
    const [agent] = await readDocuments(agents.where('email', '==', getNaturalKey(email)));
    if (!agent) {
        throw new AdminError(`workspace (${workspace.name}) has no staff with the email (${email})`);
    }
    return agent;
}
