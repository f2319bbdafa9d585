import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';

import type {AdminServices} from '@admin/admin_services';
import {applyWorkspace, type AppliedWorkspace} from '@admin/apply_workspace';
import {deactivateAgent} from '@admin/deactivate_agent';
import {parseWorkspaceDefinition} from '@admin/parse_workspace_definition';
import {getWorkspaceReference} from '@functions/collections';
import {runIndependently} from '@functions/run_independently';
import {findWorkspace} from '@functions/workspaces/workspace_lookup';

import {PROJECT_ID} from '../addresses';
import {getEmulatorApp} from '../backend/admin_app';
import {seedCallLogs} from './call_logs';
import {seedContacts} from './contacts';
import {INACTIVE_CONVERSATIONS} from './conversations/inactive';
import {SUPERVISOR_CONVERSATIONS} from './conversations/supervisor';
import {TEAM_CONVERSATIONS} from './conversations/team';
import {getSeedDomain, getSeedLogins, SEED_PASSWORD, type SeedLogins, type WorkspaceName} from './logins';
import {seedMemberChats} from './member_chats';
import {createSeedContext, type SeedContext} from './seed_context';
import {seedConversation} from './seed_conversation';

const CONVERSATIONS = [...SUPERVISOR_CONVERSATIONS, ...TEAM_CONVERSATIONS, ...INACTIVE_CONVERSATIONS];
const TRIGGERING_COLLECTION_IDS = ['messages', 'memberMessages'];

async function provisionWorkspace(
    services: AdminServices,
    name: WorkspaceName,
    suffix: string,
): Promise<AppliedWorkspace> {
    const template = await readFile(path.join(__dirname, 'workspaces', `${name}.yaml`), 'utf8');
    const definition = parseWorkspaceDefinition(
        template.replaceAll(getSeedDomain(name, ''), getSeedDomain(name, suffix)),
    );
    const workspace = await applyWorkspace(services, definition, {SEED_SECRET: randomUUID()});
    const agentIds = Object.values(workspace.agentIds);
    await Promise.all(agentIds.map((id) => services.auth.updateUser(id, {password: SEED_PASSWORD})));
    return workspace;
}

async function seedHistory(context: SeedContext): Promise<void> {
    await seedContacts(context);
    await runIndependently([
        ...CONVERSATIONS.map((script) => seedConversation(context, script)),
        seedMemberChats(context),
        seedCallLogs(context),
    ]);
}

async function copyCollectionGroups(source: Firestore, target: Firestore, collectionIds: string[]): Promise<void> {
    const snapshots = await Promise.all(collectionIds.map((id) => source.collectionGroup(id).get()));
    const batch = target.batch();
    for (const snapshot of snapshots.flatMap(({docs}) => docs)) {
        batch.create(target.doc(snapshot.ref.path), snapshot.data());
    }
    await batch.commit();
}

/** Messages come last, so that their triggers find the alerts already claimed, and do nothing. */
async function copyProject(context: SeedContext, target: Firestore): Promise<void> {
    const workspaceCollections = await getWorkspaceReference(context).listCollections();
    const collectionIds = ['workspaces', 'readMarkers', ...workspaceCollections.map(({id}) => id)];
    const otherCollectionIds = collectionIds.filter((id) => !TRIGGERING_COLLECTION_IDS.includes(id));
    await copyCollectionGroups(context.firestore, target, otherCollectionIds);
    await copyCollectionGroups(context.firestore, target, TRIGGERING_COLLECTION_IDS);
}

/**
 * Creates Dar Home and an empty workspace on the running backend. A `suffix` such as `-2` goes into every address and
 * email, which gives a separate copy.
 */
export async function seedWorkspaces(suffix = ''): Promise<SeedLogins> {
    const logins = getSeedLogins(suffix);
    const firestore = getFirestore(getEmulatorApp());
    if (await findWorkspace(firestore, logins.supervisor.address)) {
        throw new Error(`workspace (${logins.supervisor.address}) already exists; pass another suffix`);
    }
    // History is built in a project that has no triggers: they run on the real clock, and would deliver and push it.
    const stagingProjectId = `${PROJECT_ID}-seed-${randomUUID()}`;
    const stagingApp = initializeApp({projectId: stagingProjectId}, stagingProjectId);
    const staging = {firestore: getFirestore(stagingApp), auth: getAuth(getEmulatorApp())};
    try {
        await provisionWorkspace(staging, 'sidra', suffix);
        const context = await createSeedContext(
            staging.firestore,
            await provisionWorkspace(staging, 'darhome', suffix),
        );
        await deactivateAgent(staging, logins.disabled);
        await seedHistory(context);
        await copyProject(context, firestore);
    } finally {
        await staging.firestore.terminate();
        await deleteApp(stagingApp);
    }
    return logins;
}
