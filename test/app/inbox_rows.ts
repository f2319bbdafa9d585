import {screen, waitFor} from '@testing-library/react-native';

import {createConversations, createWorkspace} from '../factories/workspace';
import {launchSignedIn} from './user_actions';

/** Signs `role` in to an Inbox that lists the given conversations in order, under Mine unless one says otherwise. */
export async function launchInbox(buildOverridesList, role = 'agent') {
    const workspace = await createWorkspace();
    const conversations = await createConversations(
        workspace,
        buildOverridesList(workspace).map((overrides, index) => ({
            assignee_agent_id: workspace[role].id,
            last_message_at: Date.now() - (index + 1) * 60_000,
            ...overrides,
        })),
    );
    const device = await launchSignedIn(workspace, workspace[role]);
    return {workspace, conversations, device};
}

export function findRow(customerName) {
    return screen.findByRole('button', {name: new RegExp(`^${customerName},`)});
}

/** FlashList recycles its views, so their order in the tree is not their order on screen. */
function getVerticalPosition(element) {
    const {top, position} = element.props.style ?? {};
    return position === 'absolute' && typeof element.type === 'string' ? top : getVerticalPosition(element.parent);
}

/** The customers of the rendered rows, from the top. */
function getRowNames() {
    return screen
        .queryAllByTestId('inbox.row')
        .sort((first, second) => getVerticalPosition(first) - getVerticalPosition(second))
        .map(({props}) => props.accessibilityLabel.split(',')[0]);
}

export function expectRowNames(expectedNames) {
    return waitFor(() => expect(getRowNames()).toEqual(expectedNames));
}
