import {fireEvent, screen} from '@testing-library/react-native';

import {createThread} from '../factories/thread';
import {createWorkspace} from '../factories/workspace';
import {openConversation} from './composer_actions';
import {launchSignedIn} from './user_actions';

/** Signs in as `workspace.agent` and opens a thread. `listMessages` gets the workspace. */
export async function launchThread(listMessages, conversationOverrides = {}) {
    const workspace = await createWorkspace();
    const {conversation, messages} = await createThread(workspace, listMessages(workspace), conversationOverrides);
    const device = await launchSignedIn(workspace, workspace.agent);
    await openConversation(conversation.contact_name);
    await screen.findByTestId('thread.list');
    return {workspace, conversation, messages, device};
}

/** Every bubble's label holds the author, the text, the time and the delivery state. */
export function findBubble(text, status = '') {
    return screen.findByLabelText(new RegExp(`, ${text}, \\d\\d:\\d\\d${status && `, ${status}`}`));
}

export async function chooseMessageAction(text, actionName) {
    fireEvent(await findBubble(text), 'accessibilityAction', {nativeEvent: {actionName}});
}

/** The loaded messages in ascending order, including those that the list has not rendered. */
export function getLoadedSequences() {
    const {data: rows} = screen.getByTestId('thread.list').props;
    return rows.flatMap((row) => row.message?.sequence ?? []).reverse();
}
