import {getLineSecrets} from '@functions/secrets';
import {applyFile, buildWorkspaceFile, provisionWorkspace} from '@test/factories/provisioning';
import {createConversation, createDocument, getDocument, getDocuments, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

import {deactivateAgent} from './deactivate_agent';

// Auth records a revocation in whole seconds.
function waitForNextSecond(time) {
    return waitUntil(() => expect(Date.now()).toBeGreaterThanOrEqual(time + 1000));
}

describe('a deactivated agent', () => {
    let workspace;
    let conversation;
    let previousTokenTime;

    beforeAll(async () => {
        workspace = await provisionWorkspace();
        const {auth, supervisor, agent} = workspace;
        await updateDocument(workspace, 'agents', supervisor.id, {availability: 'online'});
        conversation = await createConversation(workspace, {assignee_agent_id: supervisor.id});
        for (const {id} of [supervisor, agent]) {
            await createDocument(workspace, 'pushRegistrations', {agent_id: id, platform: 'ios', token: id});
        }
        previousTokenTime = Date.parse((await auth.getUser(supervisor.id)).tokensValidAfterTime) || 0;
        await waitForNextSecond(previousTokenTime);

        await deactivateAgent(workspace, supervisor);
    });

    it('is inactive and offline', async () => {
        expect(await getDocument(workspace, 'agents', workspace.supervisor.id)).toMatchObject({
            is_active: false,
            availability: 'offline',
        });
    });

    it('has a disabled Auth user', async () => {
        expect(await workspace.auth.getUser(workspace.supervisor.id)).toMatchObject({disabled: true});
    });

    it('has revoked tokens', async () => {
        const user = await workspace.auth.getUser(workspace.supervisor.id);

        expect(Date.parse(user.tokensValidAfterTime)).toBeGreaterThan(previousTokenTime);
    });

    it('has no push registration, while colleagues keep theirs', async () => {
        expect(await getDocuments(workspace, 'pushRegistrations')).toMatchObject([{agent_id: workspace.agent.id}]);
    });

    it('has no line secret', async () => {
        expect((await getLineSecrets(workspace).get()).size).toBe(0);
    });

    it('is in no team', async () => {
        expect(await getDocuments(workspace, 'teams')).toMatchObject([{member_ids: [workspace.agent.id]}]);
    });

    it('holds no conversation', async () => {
        expect(await getDocument(workspace, 'conversations', conversation.id)).toMatchObject({assignee_agent_id: null});
    });

    it('stays deactivated when the file is applied again', async () => {
        expect(await applyFile(workspace.file)).toMatchObject({
            changes: [],
            warnings: [expect.stringContaining(`--reactivate ${workspace.supervisor.email}`)],
        });
    });
});

it('restores sign-in, line and teams on explicit reactivation', async () => {
    const workspace = await provisionWorkspace();
    const {id, email} = workspace.supervisor;
    await deactivateAgent(workspace, workspace.supervisor);

    const {changes} = await applyFile(workspace.file, {reactivatedEmails: [email.toUpperCase()]});

    expect(changes).toEqual([
        `enable sign-in of ${email}`,
        `update staff ${email} (is_active)`,
        `create phone line of ${email}`,
        'update team "Support" (member_ids)',
    ]);
    expect(await workspace.auth.getUser(id)).toMatchObject({disabled: false});
});

it('leaves the Auth user enabled for another workspace where the agent is active', async () => {
    const workspace = await provisionWorkspace();
    await applyFile({workspace: buildWorkspaceFile().workspace, staff: [workspace.file.staff[1]]});

    await deactivateAgent(workspace, workspace.agent);

    expect(await workspace.auth.getUser(workspace.agent.id)).toMatchObject({disabled: false});
});
