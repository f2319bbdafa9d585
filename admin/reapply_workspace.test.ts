import {getChannelRouteId, getChannelRoutes, getLineSecrets} from '@functions/secrets';
import {applyFile, provisionWorkspace, SECRETS} from '@test/factories/provisioning';
import {createConversation, getDocument, getDocuments, updateDocument} from '@test/factories/workspace';

it('changes nothing when nothing differs', async () => {
    const {file, workspaceId, agentIds, teamIds, labelIds, channelIds} = await provisionWorkspace();

    expect(await applyFile(file)).toEqual({
        workspaceId,
        agentIds,
        teamIds,
        labelIds,
        channelIds,
        changes: [],
        warnings: [],
        passwordLinks: {},
    });
});

it('keeps the availability and language that an agent chose', async () => {
    const workspace = await provisionWorkspace();
    await updateDocument(workspace, 'agents', workspace.agent.id, {availability: 'busy', language: 'en'});
    workspace.file.staff[1].role = 'supervisor';

    await applyFile(workspace.file);

    expect(await getDocument(workspace, 'agents', workspace.agent.id)).toMatchObject({
        role: 'supervisor',
        availability: 'busy',
        language: 'en',
    });
});

it('reports a rotated secret without its value', async () => {
    const {file} = await provisionWorkspace();

    const {changes} = await applyFile(file, {}, {...SECRETS, WHATSAPP_ACCESS_TOKEN: 'rotated-token'});

    expect(changes).toEqual(['update secrets of channel "WhatsApp" (access_token)']);
});

it('unassigns the conversations of an agent who becomes restricted', async () => {
    const workspace = await provisionWorkspace();
    const conversation = await createConversation(workspace, {assignee_agent_id: workspace.agent.id});
    workspace.file.staff[1].role = 'restricted';

    await applyFile(workspace.file);

    expect(await getDocument(workspace, 'conversations', conversation.id)).toMatchObject({assignee_agent_id: null});
});

it('keeps the id of a renamed label', async () => {
    const workspace = await provisionWorkspace();
    const labels = [{title: 'Refunds', renamed_from: 'Returns', color: '#d24b4e'}];

    await applyFile({...workspace.file, labels, macros: []});

    expect(await getDocuments(workspace, 'labels')).toMatchObject([{id: workspace.labelIds.Returns, title: 'Refunds'}]);
});

it('moves a workspace that is named by id to a new address', async () => {
    const {file, workspaceId} = await provisionWorkspace();
    Object.assign(file.workspace, {id: workspaceId, address: `new.${file.workspace.address}`});

    expect((await applyFile(file)).changes).toEqual(['update workspace "Dar Home" (base_url)']);
});

it('restores a deleted Auth user with the same uid', async () => {
    const {auth, file, agent} = await provisionWorkspace();
    await auth.deleteUser(agent.id);

    await applyFile(file);

    expect(await auth.getUserByEmail(agent.email)).toMatchObject({uid: agent.id});
});

it('deletes the line secret of an extension that was taken away', async () => {
    const workspace = await provisionWorkspace();
    Object.assign(workspace.file.staff[0], {extension: undefined, sip_password_env: undefined});

    await applyFile(workspace.file);

    expect((await getLineSecrets(workspace).get()).size).toBe(0);
});

describe('entries removed from the file', () => {
    let workspace;
    let result;

    beforeAll(async () => {
        workspace = await provisionWorkspace();
        result = await applyFile({workspace: workspace.file.workspace});
    });

    it.each(['savedReplies', 'macros', 'templates'])('are deleted from %s', async (collectionName) => {
        expect(await getDocuments(workspace, collectionName)).toEqual([]);
    });

    it.each([
        ['agents', 3, 'keeps access'],
        ['teams', 1, 'team "Support" is not in the file'],
        ['labels', 1, 'label "Returns" is not in the file'],
        ['channels', 2, 'channel "WhatsApp" is not in the file'],
    ])('are kept in %s, with a warning', async (collectionName, documentCount, expectedWarning) => {
        expect(await getDocuments(workspace, collectionName)).toHaveLength(documentCount);
        expect(result.warnings).toContainEqual(expect.stringContaining(expectedWarning));
    });

    it('lose their channel route', async () => {
        const routeId = getChannelRouteId(workspace.file.channels[0]);

        expect((await getChannelRoutes(workspace.firestore).doc(routeId).get()).exists).toBe(false);
    });

    it('keep their extension from other staff', async () => {
        const staff = [{...workspace.file.staff[1], extension: '0201'}];

        await expect(applyFile({workspace: workspace.file.workspace, staff})).rejects.toThrow(
            `extension: belongs to ${workspace.supervisor.email}`,
        );
    });
});
