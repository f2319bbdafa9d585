import {screen} from '@testing-library/react-native';

import {createThread} from '../factories/thread';
import {createWorkspace, getDocument} from '../factories/workspace';
import {launchSignedIn, pressButton} from './user_actions';

export async function openConversation(contactName) {
    await pressButton(new RegExp(`^${contactName}`));
    await screen.findByTestId('composer');
}

/**
 * Signs in as `workspace[role]` and opens a new conversation of theirs from the Inbox. `messages` holds the overrides
 * of each message, and `overrides` those of the conversation. Without `workspace`, it creates one.
 */
export async function launchConversation({role = 'agent', messages = [], overrides = {}, ...options} = {}) {
    const workspace = options.workspace ?? (await createWorkspace());
    const thread = await createThread(workspace, messages, {assignee_agent_id: workspace[role].id, ...overrides});
    const device = await launchSignedIn(workspace, workspace[role]);
    await openConversation(thread.conversation.contact_name);
    await (messages.length > 0 ? screen.findByTestId('thread.list') : screen.findByText('No messages yet'));
    const getStoredConversation = () => getDocument(workspace, 'conversations', thread.conversation.id);
    return {...thread, workspace, device, getStoredConversation};
}

export async function openMenuPage(name) {
    await pressButton('Conversation actions');
    await pressButton(name);
}
