import {screen} from '@testing-library/react-native';

import {createConversation, createWorkspace, getDocument} from '../factories/workspace';
import {launchSignedIn, pressButton} from './user_actions';

/** Signs in as `workspace[memberKey]` and opens a new conversation of theirs from the Inbox. */
export async function launchInConversation(memberKey = 'agent', conversationOverrides = {}) {
    const workspace = await createWorkspace();
    const member = workspace[memberKey];
    const conversation = await createConversation(workspace, {assignee_agent_id: member.id, ...conversationOverrides});
    const device = await launchSignedIn(workspace, member);
    await pressButton(new RegExp(conversation.contact_name));
    await screen.findByRole('button', {name: 'Conversation actions'});
    const getStoredConversation = () => getDocument(workspace, 'conversations', conversation.id);
    return {workspace, conversation, device, getStoredConversation};
}

export async function openMenuPage(name) {
    await pressButton('Conversation actions');
    await pressButton(name);
}
