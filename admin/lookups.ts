import type {Firestore, Query} from 'firebase-admin/firestore';

import type {Agent} from '@domain/agent';
import {getCollection} from '@functions/collections';
import {findWorkspace} from '@functions/workspaces/workspace_lookup';

import {AdminError} from './admin_error';
import {getNaturalKey} from './definition/natural_key';

/** As typed on the command line. */
export type AgentSelector = {address: string; email: string};

export async function readDocuments<Data>(query: Query<Data>): Promise<Data[]> {
    return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export async function getAgent(firestore: Firestore, {address, email}: AgentSelector): Promise<Agent> {
    const workspace = await findWorkspace(firestore, address);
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
