import {randomUUID} from 'node:crypto';

import {CHANNEL_TYPES} from '@domain/channel';
import {getCollection, getMessagesCollection, getWorkspaceReference} from '@functions/collections';

import {getAdminFirestore} from './admin_app';
import {buildAgent, buildContact, buildConversation} from './documents';

/** Creates a workspace of the test's own, with staff, a team, a label and one channel of each type, named by type. */
export async function createWorkspace(firestore = getAdminFirestore()) {
    const workspaceId = randomUUID();
    const inWorkspace = {workspace_id: workspaceId};
    const supervisor = buildAgent({...inWorkspace, name: 'Layla Haddad', role: 'supervisor'});
    const agent = buildAgent({...inWorkspace, name: 'Omar Farouk'});
    const colleague = buildAgent({...inWorkspace, name: 'Huda Zayed'});
    const restricted = buildAgent({...inWorkspace, name: 'Tariq Saeed', role: 'restricted'});
    const team = {
        ...inWorkspace,
        id: 'support',
        name: 'Support',
        member_ids: [agent.id, colleague.id],
        auto_assign: false,
    };
    const label = {...inWorkspace, id: 'returns', title: 'Returns', color: '#d24b4e'};
    const address = `${workspaceId}.example`;
    const workspace = {firestore, workspaceId, address, supervisor, agent, colleague, restricted, team, label};

    const batch = firestore.batch();
    batch.set(getWorkspaceReference(workspace), {
        id: workspaceId,
        name: 'Dar Home',
        base_url: `https://${address}`,
        plan: 'standard',
        default_region: 'SA',
        week_start_day: 0,
    });
    for (const member of [supervisor, agent, colleague, restricted]) {
        batch.set(getCollection(workspace, 'agents').doc(member.id), member);
    }
    batch.set(getCollection(workspace, 'teams').doc(team.id), team);
    batch.set(getCollection(workspace, 'labels').doc(label.id), label);
    for (const type of CHANNEL_TYPES) {
        const channel = {...inWorkspace, id: type, type, name: type, external_id: randomUUID(), default_team_id: null};
        batch.set(getCollection(workspace, 'channels').doc(type), channel);
    }
    await batch.commit();
    return workspace;
}

export async function createDocument(workspace, collectionName, data) {
    const document = {id: randomUUID(), ...data, workspace_id: workspace.workspaceId};
    await getCollection(workspace, collectionName).doc(document.id).set(document);
    return document;
}

export async function updateDocument(workspace, collectionName, id, fields) {
    await getCollection(workspace, collectionName).doc(id).update(fields);
}

export async function getDocument(workspace, collectionName, id) {
    return (await getCollection(workspace, collectionName).doc(id).get()).data();
}

export async function getDocuments(workspace, collectionName) {
    return (await getCollection(workspace, collectionName).get()).docs.map((snapshot) => snapshot.data());
}

/** Creates a conversation with no messages, and its contact. */
export async function createConversation(workspace, overrides = {}) {
    const conversation = buildConversation({channel_id: overrides.channel ?? 'whatsapp', ...overrides});
    const {contact_id: id, contact_name: name, contact_phone: phone} = conversation;
    await createDocument(workspace, 'contacts', buildContact({id, name, phone}));
    return createDocument(workspace, 'conversations', conversation);
}

/** Creates a conversation, without a contact, for each item of `overridesList`, in one batch. */
export async function createConversations(workspace, overridesList) {
    const conversations = overridesList.map((overrides) =>
        buildConversation({workspace_id: workspace.workspaceId, ...overrides}),
    );
    const batch = workspace.firestore.batch();
    for (const conversation of conversations) {
        batch.set(getCollection(workspace, 'conversations').doc(conversation.id), conversation);
    }
    await batch.commit();
    return conversations;
}

export async function getMessages(workspace, conversationId) {
    const {docs} = await getMessagesCollection(workspace, conversationId).orderBy('sequence').get();
    return docs.map((snapshot) => snapshot.data());
}
