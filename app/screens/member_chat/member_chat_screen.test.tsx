import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {sendMemberMessage} from '@functions/member_messages/send_member_message';
import {sendText} from '@test/app/composer_actions';
import {findBubble} from '@test/app/thread_actions';
import {launchSignedIn, openTab, pressButton} from '@test/app/user_actions';
import {invokeAs} from '@test/factories/server_context';
import {createWorkspace, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

function sendAsColleague(workspace, body) {
    const request = {client_id: randomUUID(), to_id: workspace.agent.id, body};
    return invokeAs({...workspace, getCurrentTime: Date.now}, workspace.colleague, sendMemberMessage, request);
}

async function launchMemberChat(receivedBodies = []) {
    const workspace = await createWorkspace();
    for (const body of receivedBodies) {
        await sendAsColleague(workspace, body);
    }
    await launchSignedIn(workspace, workspace.agent);
    await openTab('Team');
    await pressButton(/^Huda Zayed/);
    await screen.findByTestId('composer');
    return workspace;
}

it('shows a sent message once, above the answer', async () => {
    const workspace = await launchMemberChat();
    await sendText('Lunch at one');
    await findBubble('Lunch at one', 'Sent');

    await sendAsColleague(workspace, 'See you there');

    await findBubble('See you there');
    const bubbles = screen.getAllByRole('article').reverse();
    expect(bubbles.map(({props}) => props.accessibilityLabel.split(', ')[1])).toEqual([
        'Lunch at one',
        'See you there',
    ]);
});

it('clears the badge of the Team tab and keeps the unread line', async () => {
    await launchMemberChat(['Are you free', 'It is urgent']);
    await findBubble('It is urgent');

    await waitUntil(() => expect(screen.getByRole('tab', {name: 'Team'})).not.toHaveAccessibleName(/unread/));

    expect(screen.getByText('2 new messages')).toBeOnTheScreen();
});

it('returns to Members', async () => {
    await launchMemberChat();

    await pressButton('Back');

    expect(await screen.findByRole('button', {name: /^Layla Haddad/})).toBeOnTheScreen();
});

it('keeps the history of a deactivated member, and takes no more messages', async () => {
    const workspace = await launchMemberChat(['Goodbye']);

    await updateDocument(workspace, 'agents', workspace.colleague.id, {is_active: false});

    await screen.findByText('Deactivated');
    expect(await findBubble('Goodbye')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
