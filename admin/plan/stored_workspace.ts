import {randomUUID} from 'node:crypto';

import type {Auth, UserRecord} from 'firebase-admin/auth';

import {getCollection, getWorkspaceReference} from '@functions/collections';
import {getChannelRouteId, getChannelRoutes, getChannelSecrets, getLineSecrets} from '@functions/secrets';
import {findWorkspace} from '@functions/workspaces/workspace_lookup';

import type {AdminServices} from '../admin_services';
import type {WorkspaceDefinition} from '../definition/definition_schema';
import {readDocuments} from '../lookups';

const MAX_USERS_PER_LOOKUP = 100;

export type StoredWorkspace = Awaited<ReturnType<typeof readStoredWorkspace>>;

async function readUsers(auth: Auth, emails: string[]): Promise<UserRecord[]> {
    const users: UserRecord[] = [];
    for (let start = 0; start < emails.length; start += MAX_USERS_PER_LOOKUP) {
        const identifiers = emails.slice(start, start + MAX_USERS_PER_LOOKUP).map((email) => ({email}));
        users.push(...(await auth.getUsers(identifiers)).users);
    }
    return users;
}

/** Reads everything that a plan is compared with. A new workspace gets its id here. */
export async function readStoredWorkspace({firestore, auth}: AdminServices, definition: WorkspaceDefinition) {
    const workspaceAtAddress = await findWorkspace(firestore, definition.workspace.address);
    const database = {firestore, workspaceId: definition.workspace.id ?? workspaceAtAddress?.id ?? randomUUID()};
    const routes = getChannelRoutes(firestore);
    const emails = definition.staff.map(({email}) => email);

    return {
        ...database,
        workspaceAtAddress,
        workspace: (await getWorkspaceReference(database).get()).data(),
        users: await readUsers(auth, emails),
        agents: await readDocuments(getCollection(database, 'agents')),
        teams: await readDocuments(getCollection(database, 'teams')),
        labels: await readDocuments(getCollection(database, 'labels')),
        savedReplies: await readDocuments(getCollection(database, 'savedReplies')),
        macros: await readDocuments(getCollection(database, 'macros')),
        channels: await readDocuments(getCollection(database, 'channels')),
        templates: await readDocuments(getCollection(database, 'templates')),
        lineSecrets: (await getLineSecrets(database).get()).docs,
        channelSecrets: (await getChannelSecrets(database).get()).docs,
        ownRoutes: (await routes.where('workspace_id', '==', database.workspaceId).get()).docs,
        /** In the order of `definition.channels`, whichever workspace holds them. */
        requestedRoutes: await Promise.all(
            definition.channels.map(async (channel) => (await routes.doc(getChannelRouteId(channel)).get()).data()),
        ),
    };
}
