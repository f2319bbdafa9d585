import {addAccount, signOut} from '@test/app/account_actions';
import {getStoredText} from '@test/app/device';
import {launchSignedIn, submitSignIn} from '@test/app/user_actions';
import {createWorkspace, getDocuments, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

/** Omar is saved, and Huda is active. As iOS can, the device issues the same token after `unregister`. */
async function launchWithConstantToken(omarWorkspace, hudaWorkspace) {
    const device = await launchSignedIn(omarWorkspace, omarWorkspace.agent);
    jest.spyOn(device.services.push, 'unregister').mockResolvedValue();
    await addAccount(hudaWorkspace, hudaWorkspace.colleague);
    await waitForRegistrationCount(device, 2);
    return device;
}

function readPushState(device) {
    return JSON.parse(device.services.keyValueStore.values.get('device/push')).data;
}

function waitForRegistrationCount(device, expectedCount) {
    return waitUntil(() => expect(readPushState(device).registrations).toHaveLength(expectedCount));
}

async function signOutOffline(device) {
    device.setAirplaneMode(true);
    await signOut();
}

function expectRegisteredAgents(workspace, expectedAgents) {
    return waitUntil(async () =>
        expect(await getDocuments(workspace, 'pushRegistrations')).toMatchObject(
            expectedAgents.map(({id}) => ({agent_id: id})),
        ),
    );
}

describe('after an offline sign-out', () => {
    it("leaves only the other account's registration, also across a restart", async () => {
        const workspace = await createWorkspace();
        const device = await launchWithConstantToken(workspace, workspace);
        await signOutOffline(device);

        await device.restartApp();
        device.setAirplaneMode(false);

        await expectRegisteredAgents(workspace, [workspace.agent]);
    });

    it('deletes the registration in a workspace where the device has no other account', async () => {
        const [remainingWorkspace, workspace] = await Promise.all([createWorkspace(), createWorkspace()]);
        const device = await launchWithConstantToken(remainingWorkspace, workspace);
        await signOutOffline(device);

        device.setAirplaneMode(false);

        await expectRegisteredAgents(workspace, []);
    });

    it("removes the workspace's configuration from the device once the deletion is confirmed", async () => {
        const [remainingWorkspace, workspace] = await Promise.all([createWorkspace(), createWorkspace()]);
        const device = await launchWithConstantToken(remainingWorkspace, workspace);
        await signOutOffline(device);

        device.setAirplaneMode(false);

        await waitUntil(() => expect(getStoredText(device)).not.toContain(workspace.workspaceId));
    });

    it('repeats a deletion that failed', async () => {
        const workspace = await createWorkspace();
        const device = await launchWithConstantToken(workspace, workspace);
        await signOutOffline(device);
        await waitUntil(() => expect(readPushState(device).registrations).toMatchObject([{token: null}]));
        device.proxy.blockService('functions');
        device.setAirplaneMode(false);
        // The other account is registered again once the deletion has been attempted.
        await waitUntil(() => expect(readPushState(device).registrations).toMatchObject([{token: expect.any(String)}]));

        device.proxy.blockService(null);
        await device.restartApp();

        await expectRegisteredAgents(workspace, [workspace.agent]);
    });

    it('registers the same agent when they sign in again', async () => {
        const workspace = await createWorkspace();
        const device = await launchSignedIn(workspace, workspace.agent);
        jest.spyOn(device.services.push, 'unregister').mockResolvedValue();
        await waitForRegistrationCount(device, 1);
        await signOutOffline(device);
        device.setAirplaneMode(false);

        await submitSignIn({address: workspace.address, email: workspace.agent.email});

        await waitUntil(() => expect(readPushState(device).pending_deletions).toEqual([]));
        await expectRegisteredAgents(workspace, [workspace.agent]);
    });
});

describe('after a session expires', () => {
    it("leaves only the other account's registration", async () => {
        const workspace = await createWorkspace();
        await launchWithConstantToken(workspace, workspace);

        await updateDocument(workspace, 'agents', workspace.colleague.id, {is_active: false});

        await expectRegisteredAgents(workspace, [workspace.agent]);
    });

    it("invalidates the token of the device's only account", async () => {
        const workspace = await createWorkspace();
        const device = await launchSignedIn(workspace, workspace.agent);
        await waitForRegistrationCount(device, 1);

        await updateDocument(workspace, 'agents', workspace.agent.id, {is_active: false});

        await waitUntil(() => expect(device.push.getToken()).toBeNull());
    });
});
