import {fireEvent, screen} from '@testing-library/react-native';

import {createConversation, getMessages} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {launchSignedIn, pressButton, typeIntoField} from './user_actions';

export function findComposerInput() {
    return screen.findByLabelText('Message');
}

export async function openConversation(contactName) {
    await pressButton(new RegExp(`^${contactName}`));
    await screen.findByTestId('composer');
}

/** Signs in as `workspace.agent`, and opens a new conversation that is assigned to that agent. */
export async function launchComposer(workspace, conversationOverrides = {}) {
    const conversation = await createConversation(workspace, {
        assignee_agent_id: workspace.agent.id,
        ...conversationOverrides,
    });
    const device = await launchSignedIn(workspace, workspace.agent);
    await openConversation(conversation.contact_name);
    return {device, conversation};
}

/** Resolves once the composer has cleared. */
export async function sendText(text) {
    await typeIntoField('Message', text);
    await pressButton('Send');
    await waitUntil(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

export async function moveCursor(index) {
    fireEvent(await findComposerInput(), 'selectionChange', {nativeEvent: {selection: {start: index, end: index}}});
}

/** Resolves to the server's messages once there are `messageCount` of them. */
export function waitForMessages(workspace, conversation, messageCount) {
    return waitUntil(async () => {
        const messages = await getMessages(workspace, conversation.id);
        expect(messages).toHaveLength(messageCount);
        return messages;
    });
}
