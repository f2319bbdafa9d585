import {fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {LOCALES} from '@i18n/locale';
import {expectRowNames, findRow, launchInbox} from '@test/app/inbox_rows';
import {pressButton, pressByRole} from '@test/app/user_actions';
import {getDocument, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

import {RowSheet} from './row_sheet';

const FULL_SWIPE_DISTANCE = 300;

async function launchWithRow(overrides = {}) {
    const {conversations, ...rest} = await launchInbox(() => [
        {contact_name: 'Noura', ...overrides},
        {contact_name: 'Daniel', ...overrides},
    ]);
    return {...rest, conversation: conversations[0]};
}

async function swipeRow({id, contact_name: name}, translationX) {
    await findRow(name);
    fireGestureHandler(getByGestureTestId(`inbox.swipe.${id}`), [
        {state: State.BEGAN},
        {state: State.ACTIVE},
        {translationX},
        {state: State.END, translationX, velocityX: 0},
    ]);
}

function expectServerFields({workspace, conversation}, expectedFields) {
    return waitUntil(async () =>
        expect(await getDocument(workspace, 'conversations', conversation.id)).toMatchObject(expectedFields),
    );
}

describe('a swipe', () => {
    it('removes the resolved row before the server answers', async () => {
        const {conversation, device} = await launchWithRow();
        await findRow('Noura');
        device.proxy.setMode('stalled');

        await swipeRow(conversation, -FULL_SWIPE_DISTANCE);

        await expectRowNames(['Daniel']);
    });

    it('can be undone', async () => {
        const inbox = await launchWithRow();
        await swipeRow(inbox.conversation, -FULL_SWIPE_DISTANCE);
        await screen.findByText('Resolved: Noura');

        await pressButton('Undo');

        await expectServerFields(inbox, {status: 'open', revision: inbox.conversation.revision + 2});
        await expectRowNames(['Noura', 'Daniel']);
    });

    it('takes an unassigned conversation', async () => {
        const inbox = await launchWithRow({assignee_agent_id: null});
        await pressByRole('radio', /^Unassigned/);

        await swipeRow(inbox.conversation, FULL_SWIPE_DISTANCE);

        await expectServerFields(inbox, {assignee_agent_id: inbox.workspace.agent.id});
    });

    it('reveals Snooze, which asks for the wake time', async () => {
        const inbox = await launchWithRow();
        await swipeRow(inbox.conversation, -100);

        await pressButton('Snooze');
        await pressButton('Tomorrow morning');

        await expectServerFields(inbox, {status: 'snoozed'});
    });

    it('resolves in the opposite direction in Arabic', async () => {
        const inbox = await launchWithRow();
        const preferences = {version: 1, data: {language: 'ar', appearance: 'system'}};
        await inbox.device.services.keyValueStore.setItem('device/preferences', JSON.stringify(preferences));
        await inbox.device.restartApp();

        await swipeRow(inbox.conversation, FULL_SWIPE_DISTANCE);

        await expectServerFields(inbox, {status: 'resolved'});
    });

    it('keeps the row and says why when offline', async () => {
        const {conversation, device} = await launchWithRow();
        await findRow('Noura');
        device.setAirplaneMode(true);

        await swipeRow(conversation, -FULL_SWIPE_DISTANCE);

        await screen.findByText(LOCALES.en.translate('errors.network_unavailable'));
        await expectRowNames(['Noura', 'Daniel']);
    });
});

it('resolves by an accessibility action', async () => {
    const inbox = await launchWithRow();

    fireEvent(await findRow('Noura'), 'accessibilityAction', {nativeEvent: {actionName: 'resolve'}});

    await expectServerFields(inbox, {status: 'resolved'});
});

it('opens the menu of the conversation by a long press', async () => {
    await launchWithRow();

    fireEvent(await findRow('Noura'), 'longPress');

    expect(await screen.findByRole('heading', {name: 'Noura'})).toBeOnTheScreen();
});

it('removes the menu when a colleague takes the conversation', async () => {
    const {workspace, conversation} = await launchWithRow();
    fireEvent(await findRow('Noura'), 'longPress');
    await screen.findByRole('heading', {name: 'Noura'});

    await updateDocument(workspace, 'conversations', conversation.id, {assignee_agent_id: workspace.colleague.id});

    await waitUntil(() => expect(screen.UNSAFE_queryByType(RowSheet)).toBeNull());
});
