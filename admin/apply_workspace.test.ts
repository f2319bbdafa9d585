import {createHash, randomUUID} from 'node:crypto';

import {getWorkspaceReference} from '@functions/collections';
import {getChannelRouteId, getChannelRoutes, getChannelSecrets, getLineSecrets} from '@functions/secrets';
import {findWorkspace} from '@functions/workspaces/workspace_lookup';
import {
    applyFile,
    buildWorkspaceFile,
    getAdminServices,
    provisionWorkspace,
    SECRETS,
} from '@test/factories/provisioning';
import {getDocument, getDocuments} from '@test/factories/workspace';

async function readData(reference) {
    return (await reference.get()).data();
}

async function findCreatedRecords(file) {
    const {firestore, auth} = getAdminServices();
    const {users} = await auth.getUsers(file.staff.map(({email}) => ({email})));
    return [await findWorkspace(firestore, file.workspace.address), ...users].filter(Boolean);
}

describe('a new workspace', () => {
    let workspace;

    beforeAll(async () => {
        workspace = await provisionWorkspace();
    });

    it('has the settings of the file', async () => {
        expect(await readData(getWorkspaceReference(workspace))).toEqual({
            id: expect.stringMatching(/^[\da-f-]{36}$/),
            name: 'Dar Home',
            base_url: `https://${workspace.file.workspace.address}`,
            plan: 'standard',
            default_region: 'SA',
            week_start_day: 0,
        });
    });

    it('stores staff under their Auth uid', async () => {
        const {uid, email} = await workspace.auth.getUserByEmail(workspace.supervisor.email);

        expect(await getDocument(workspace, 'agents', uid)).toEqual({
            id: uid,
            workspace_id: workspace.workspaceId,
            name: 'Layla Haddad',
            email,
            role: 'supervisor',
            extension: '0201',
            availability: 'offline',
            language: 'en',
            avatar_url: null,
            is_active: true,
        });
    });

    it('gives each member of staff a password link', () => {
        expect(Object.values(workspace.passwordLinks)).toEqual(Array(3).fill(expect.stringContaining('oobCode=')));
    });

    it('stores team members as agent ids', async () => {
        expect(await getDocuments(workspace, 'teams')).toMatchObject([
            {name: 'Support', auto_assign: true, member_ids: [workspace.supervisor.id, workspace.agent.id]},
        ]);
    });

    it('stores the labels and teams of a macro as ids', async () => {
        const [macro] = await getDocuments(workspace, 'macros');

        expect(macro.actions).toEqual([
            {type: 'add_label', value: workspace.labelIds.Returns},
            {type: 'set_priority', value: 'high'},
            {type: 'send_reply', value: 'We have opened a return for you, {{contact.first_name}}.'},
            {type: 'assign_team', value: workspace.teamIds.Support},
            {type: 'set_status', value: 'pending'},
        ]);
    });

    it('stores a template under its channel', async () => {
        expect(await getDocuments(workspace, 'templates')).toMatchObject([
            {name: 'order_update', language: 'en_US', channel_id: workspace.channelIds.WhatsApp},
        ]);
    });

    it('routes the external id to the channel, which has its default team', async () => {
        const route = await readData(
            getChannelRoutes(workspace.firestore).doc(getChannelRouteId(workspace.file.channels[0])),
        );

        expect(route.workspace_id).toBe(workspace.workspaceId);
        expect(await getDocument(workspace, 'channels', route.channel_id)).toMatchObject({
            type: 'whatsapp',
            default_team_id: workspace.teamIds.Support,
        });
    });

    it('takes channel secrets from the environment', async () => {
        expect(await readData(getChannelSecrets(workspace).doc(workspace.channelIds.WhatsApp))).toEqual({
            signing_secret: 'app-secret',
            access_token: 'access-token',
            verify_token: 'verify-token',
            outbound_url: null,
        });
    });

    it('stores the digest of the SIP password and not the password', async () => {
        const {pbx} = workspace.file;

        expect(await readData(getLineSecrets(workspace).doc(workspace.supervisor.id))).toEqual({
            ...pbx,
            extension: '0201',
            ha1: createHash('md5').update(`0201:${pbx.realm}:line-password`).digest('hex'),
        });
    });
});

it('reuses the Auth user that already has the email', async () => {
    const file = buildWorkspaceFile();
    const user = await getAdminServices().auth.createUser({email: file.staff[0].email});

    const {agentIds} = await applyFile(file);

    expect(agentIds[user.email]).toBe(user.uid);
});

it('lists the changes of a dry run and writes nothing', async () => {
    const file = buildWorkspaceFile();

    const {changes} = await applyFile(file, {isDryRun: true});

    expect(changes).toContain('create team "Support"');
    expect(await findCreatedRecords(file)).toEqual([]);
});

it('names every unset variable and writes nothing', async () => {
    const file = buildWorkspaceFile();

    await expect(applyFile(file, {}, {...SECRETS, SIP_PASSWORD_0201: ' ', WEBCHAT_SECRET: undefined})).rejects.toThrow(
        /sip_password_env: environment variable SIP_PASSWORD_0201 is not set\n.*\(Website\).*WEBCHAT_SECRET is not set/,
    );
    expect(await findCreatedRecords(file)).toEqual([]);
});

it('refuses a channel that another workspace holds', async () => {
    const holder = await provisionWorkspace();
    const file = buildWorkspaceFile();
    file.channels[0].external_id = holder.file.channels[0].external_id;

    await expect(applyFile(file)).rejects.toThrow(`external_id: is connected to workspace ${holder.workspaceId}`);
    expect(await findCreatedRecords(file)).toEqual([]);
});

it('refuses an address that another workspace holds', async () => {
    const holder = await provisionWorkspace();
    const file = {workspace: {...holder.file.workspace, id: randomUUID()}};

    await expect(applyFile(file)).rejects.toThrow(`address: is already the address of workspace ${holder.workspaceId}`);
});

it('stores 600 saved replies in one run', async () => {
    const file = buildWorkspaceFile();
    file.saved_replies = Array.from({length: 600}, (_, index) => ({shortcode: `reply${index}`, body: 'Thanks'}));

    const workspace = await provisionWorkspace(file);

    expect(await getDocuments(workspace, 'savedReplies')).toHaveLength(600);
});
