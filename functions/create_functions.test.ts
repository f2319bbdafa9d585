import {deleteApp, initializeApp} from 'firebase/app';
import {connectAuthEmulator, getAuth, signInWithEmailAndPassword} from 'firebase/auth';
import {connectFunctionsEmulator, getFunctions, httpsCallable} from 'firebase/functions';

import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '@dev/addresses';
import {createLogin, PASSWORD} from '@test/factories/login';
import {buildSendRequest} from '@test/factories/messaging';
import {getChannelDeliveries} from '@test/factories/stand_in';
import {createConversation, createWorkspace, getMessages} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

let workspace;
let app;

beforeEach(async () => {
    workspace = await createWorkspace();
    await createLogin(workspace.agent);
    app = initializeApp({projectId: PROJECT_ID, apiKey: 'emulator'}, workspace.workspaceId);
    connectAuthEmulator(getAuth(app), `http://${LOOPBACK_HOST}:${PORTS.auth}`, {disableWarnings: true});
    connectFunctionsEmulator(getFunctions(app), LOOPBACK_HOST, PORTS.functions);
    await signInWithEmailAndPassword(getAuth(app), workspace.agent.email, PASSWORD);
});

afterEach(() => deleteApp(app));

function callSendMessage(request) {
    return httpsCallable(getFunctions(app), 'sendMessage')({workspace_id: workspace.workspaceId, ...request});
}

it('delivers a repeated sendMessage call to the channel once, through the trigger', async () => {
    const conversation = await createConversation(workspace, {assignee_agent_id: workspace.agent.id});
    const request = buildSendRequest(conversation);

    await callSendMessage(request);
    await callSendMessage(request);

    await waitUntil(async () =>
        expect(await getMessages(workspace, conversation.id)).toMatchObject([{delivery: 'sent'}]),
    );
    expect(await getChannelDeliveries(workspace)).toMatchObject([{message: {body: request.body}}]);
});

it("puts a refusal's code and params in the error's details", async () => {
    const conversation = await createConversation(workspace);

    const call = callSendMessage(buildSendRequest(conversation, {body: 'a'.repeat(4097)}));

    await expect(call).rejects.toMatchObject({details: {code: 'message_too_long', params: {limit: 4096}}});
});
