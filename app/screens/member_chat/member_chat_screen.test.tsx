import {screen} from '@testing-library/react-native';

import {findComposerInput, sendText} from '@test/app/composer_actions';
import {launchConnected} from '@test/app/phone_actions';
import {findBubble} from '@test/app/thread_actions';
import {launchSignedIn, openTab, pressButton, typeIntoField} from '@test/app/user_actions';
import {sendAsColleague} from '@test/factories/member_message';
import {createWorkspace, getDocuments, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

async function launchMemberChat(receivedBodies = []) {
    const workspace = await createWorkspace();
    for (const body of receivedBodies) {
        await sendAsColleague(workspace, body);
    }
    const device = await launchSignedIn(workspace, workspace.agent);
    await openTab('Team');
    await pressButton(/^Huda Zayed/);
    await screen.findByTestId('composer');
    return {workspace, device};
}

afterEach(() => jest.restoreAllMocks());

it('shows a sent message once, above the answer', async () => {
    const {workspace} = await launchMemberChat();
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

it('delivers a message that was sent offline to the member, once', async () => {
    const {workspace, device} = await launchMemberChat();
    device.setAirplaneMode(true);
    await sendText(' Lunch at one\n');

    device.setAirplaneMode(false);

    await findBubble('Lunch at one', 'Sent');
    expect(await getDocuments(workspace, 'memberMessages')).toMatchObject([
        {from_id: workspace.agent.id, to_id: workspace.colleague.id, body: 'Lunch at one'},
    ]);
});

it('keeps the unread line after the messages are marked read', async () => {
    await launchMemberChat(['Are you free', 'It is urgent']);
    await findBubble('It is urgent');

    await waitUntil(() => expect(screen.getByRole('tab', {name: 'Team'})).not.toHaveAccessibleName(/unread/));

    expect(screen.getByText('2 new messages')).toBeOnTheScreen();
});

it("calls the member's extension", async () => {
    const {phoneLine} = await launchConnected('Keypad');
    await openTab('Team');
    await pressButton(/^Huda Zayed/);

    await pressButton('Call');

    expect(phoneLine.dialledNumbers).toEqual(['204']);
});

it('keeps the history of a deactivated member, and takes no more messages', async () => {
    const {workspace} = await launchMemberChat(['Goodbye']);

    await updateDocument(workspace, 'agents', workspace.colleague.id, {is_active: false});

    await screen.findByText('Deactivated');
    expect(await findBubble('Goodbye')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('shows the recovery state after a crash, and returns with the draft on Retry', async () => {
    const {workspace} = await launchMemberChat(['Are you free']);
    await findBubble('Are you free');
    await typeIntoField('Message', 'In ten minutes');
    const [message] = await getDocuments(workspace, 'memberMessages');
    // React logs the error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    await updateDocument(workspace, 'memberMessages', message.id, {body: {isMalformed: true}});
    await screen.findByText('This screen ran into a problem');
    await updateDocument(workspace, 'memberMessages', message.id, {body: message.body});

    await pressButton('Retry');

    await findBubble('Are you free');
    expect(await findComposerInput()).toHaveDisplayValue('In ten minutes');
});
