import {act, screen} from '@testing-library/react-native';
import {getAuth} from 'firebase-admin/auth';
import {AppState} from 'react-native';

import {updateConversation} from '@functions/conversations/update_conversation';

import {getAdminApp} from '../factories/admin_app';
import {createLogin} from '../factories/login';
import {invokeAs} from '../factories/server_context';
import {createConversation, getDocuments} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {openTab, pressButton, submitSignIn} from './user_actions';

/** Goes through the Team tab, which leaves the Inbox tab's screens as they are. */
export async function openSettings() {
    await openTab('Team');
    await pressButton('Settings');
}

export async function openAccounts() {
    await openSettings();
    await pressButton(/^Switch account/);
}

function waitForInbox() {
    return screen.findByRole('tab', {name: 'Inbox', selected: true});
}

/** Creates a login for `agent` and adds it, which makes it the active account. */
export async function addAccount(workspace, agent) {
    await createLogin(agent);
    await openAccounts();
    await pressButton('Add account');
    await submitSignIn({address: workspace.address, email: agent.email});
    await waitForInbox();
}

export async function switchAccount(agent) {
    await openAccounts();
    await pressButton(new RegExp(agent.email));
    await waitForInbox();
}

/** Opens Accounts, and resolves to the row of the active account. */
export async function findActiveAccount() {
    await openAccounts();
    return screen.findByRole('button', {selected: true});
}

export async function signOut() {
    await openSettings();
    await pressButton('Sign out');
    await pressButton(/^(Yes,|Delete and) sign out/);
    await screen.findByText('Sign in to Jawab');
}

/** Revocation has a resolution of one second, so it misses a session that began within the same second. */
export async function revokeSession(agent) {
    const auth = getAuth(getAdminApp());
    await waitUntil(async () => {
        await auth.revokeRefreshTokens(agent.id);
        const {metadata, tokensValidAfterTime} = await auth.getUser(agent.id);
        expect(Date.parse(tokensValidAfterTime)).toBeGreaterThan(Date.parse(metadata.lastSignInTime) + 1000);
    });
}

/** Resolves when the server holds the device's current token for `agent`. */
export function waitForRegistration(workspace, agent, device) {
    return waitUntil(async () =>
        expect(await getDocuments(workspace, 'pushRegistrations')).toContainEqual(
            expect.objectContaining({agent_id: agent.id, token: device.push.getToken()}),
        ),
    );
}

/** The workspace's supervisor assigns a new conversation to `agent`. */
export async function assignNewConversation(workspace, agent, overrides = {}) {
    const conversation = await createConversation(workspace, overrides);
    await invokeAs({...workspace, getCurrentTime: Date.now}, workspace.supervisor, updateConversation, {
        conversation_id: conversation.id,
        changes: [{type: 'assign_agent', value: agent.id}],
    });
    return conversation;
}

export function waitForShownNotifications(device) {
    return waitUntil(async () => {
        const notifications = await device.push.fetchShownNotifications();
        expect(notifications).not.toEqual([]);
        return notifications;
    });
}

export async function setAppState(state) {
    AppState.currentState = state;
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}
