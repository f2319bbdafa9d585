import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {FIRST_PAGE_SIZE} from '@queries/inbox/inbox_paging';
import {setAppState} from '@test/app/account_actions';
import {getStoredText} from '@test/app/device';
import {expectRowNames, findRow, launchInbox} from '@test/app/inbox_rows';
import {pressButton, pressByRole, typeIntoField} from '@test/app/user_actions';
import {buildAgent} from '@test/factories/documents';
import {sendCustomerMessage} from '@test/factories/stand_in';
import {createConversations, createDocument, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

const OFFLINE_BANNER = "You're offline. Showing what was saved.";

const buildTwoRows = () => [{contact_name: 'Noura'}, {contact_name: 'Daniel', channel: 'instagram'}];
const buildRows = (length, overrides) =>
    Array.from({length}, (_, index) => ({contact_name: `Row ${index}`, ...overrides}));

describe('segments', () => {
    it.each([
        ['agent', ['Mine', 'Unassigned']],
        ['supervisor', ['Mine', 'Unassigned', 'All']],
    ])('offers the %s %j', async (role, expectedSegments) => {
        await launchInbox(() => [], role);

        expect(screen.getAllByRole('radio')).toEqual(expectedSegments.map((name) => screen.getByRole('radio', {name})));
    });

    it('keeps the count of a segment that is not selected current', async () => {
        const {workspace, conversations} = await launchInbox(() => buildRows(2, {assignee_agent_id: null}));
        await screen.findByRole('radio', {name: 'Unassigned, 2'});

        await updateDocument(workspace, 'conversations', conversations[1].id, {
            assignee_agent_id: workspace.colleague.id,
        });

        expect(await screen.findByRole('radio', {name: 'Unassigned, 1'})).toBeOnTheScreen();
    });

    it('explains the lack of access to restricted staff', async () => {
        await launchInbox(() => [], 'restricted');

        expect(screen.getByText('Your role has no access to customers')).toBeOnTheScreen();
    });
});

describe('sorting and filtering', () => {
    it('puts the longest waiting first and the answered last', async () => {
        await launchInbox(() => [
            {contact_name: 'Answered'},
            {contact_name: 'Recent', waiting_since: Date.now() - 60_000},
            {contact_name: 'Longest', waiting_since: Date.now() - 3_600_000},
        ]);

        await pressButton('Sort');
        await pressByRole('radio', /^Longest waiting/);

        await expectRowNames(['Longest', 'Recent', 'Answered']);
    });

    it('remembers a filter after a restart', async () => {
        const {device} = await launchInbox(buildTwoRows);
        await pressButton('Filter');
        await pressByRole('checkbox', 'Instagram');

        await device.restartApp();

        await expectRowNames(['Daniel']);
    });

    it('filters by a colleague who is searched for in a long list', async () => {
        const {workspace} = await launchInbox(
            ({colleague}) => [{contact_name: 'Noura'}, {contact_name: 'Daniel', assignee_agent_id: colleague.id}],
            'supervisor',
        );
        await Promise.all(Array.from({length: 10}, () => createDocument(workspace, 'agents', buildAgent())));
        await pressByRole('radio', /^All/);
        await pressButton('Filter');
        await pressButton(/^Assignee/);

        await typeIntoField('Search colleagues and teams', 'zay');
        await pressByRole('radio', 'Huda Zayed');
        await pressButton('Show conversations');

        await expectRowNames(['Daniel']);
    });

    it('removes a filter by its chip', async () => {
        await launchInbox(buildTwoRows);
        await pressButton('Filter');
        await pressByRole('checkbox', 'Instagram');
        await pressButton('Show conversations');
        await expectRowNames(['Daniel']);

        await pressButton('Remove filter: Instagram');

        await expectRowNames(['Noura', 'Daniel']);
    });

    it('reads past a page on which no row has both the mention and the label', async () => {
        await launchInbox(({agent, colleague, label}) => {
            const mention = {assignee_agent_id: colleague.id, mentioned_agent_ids: [agent.id]};
            return [...buildRows(FIRST_PAGE_SIZE, mention), {...mention, contact_name: 'Noura', label_ids: [label.id]}];
        });

        await pressButton('Filter');
        await pressByRole('switch', /^Mentions me/);
        await pressButton(/^Label/);
        await pressByRole('checkbox', 'Returns');
        await pressButton('Done');

        await expectRowNames(['Noura']);
    });
});

describe('live rows', () => {
    it('loses and doubles no row when one from the second page moves to the top', async () => {
        const {workspace, conversations} = await launchInbox(() => buildRows(FIRST_PAGE_SIZE + 10));
        const getListedIds = () => screen.UNSAFE_getByType(FlashList).props.data.map(({id}) => id);
        const ids = conversations.map(({id}) => id);
        const movedId = ids[FIRST_PAGE_SIZE + 5];
        await findRow('Row 0');
        fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
        await waitFor(() => expect(getListedIds()).toEqual(ids));

        await updateDocument(workspace, 'conversations', movedId, {last_message_at: Date.now()});

        await waitFor(() => expect(getListedIds()).toEqual([movedId, ...ids.filter((id) => id !== movedId)]));
    });

    it('renders only the changed row for a new message', async () => {
        const {workspace} = await launchInbox(() => [
            {contact_name: 'Noura', assignee_agent_id: null},
            {contact_name: 'Mia', assignee_agent_id: null},
        ]);
        await sendCustomerMessage(workspace, {customer_name: 'Daniel'});
        await pressByRole('radio', /^Unassigned/);
        await expectRowNames(['Daniel', 'Noura', 'Mia']);
        // A render gives an element a new props object.
        const getRowProps = () => Promise.all(['Noura', 'Mia'].map(async (name) => (await findRow(name)).props));
        const propsBefore = await getRowProps();

        await sendCustomerMessage(workspace, {customer_name: 'Daniel', body: 'Any news?'});

        await screen.findByText('Any news?');
        expect((await getRowProps()).map((props, index) => props === propsBefore[index])).toEqual([true, true]);
    });

    it('marks the draft that was left in a conversation', async () => {
        await launchInbox(buildTwoRows);
        fireEvent.press(await findRow('Daniel'));
        await typeIntoField('Message', 'Back on Tuesday');

        await pressButton('Back');

        expect(await findRow('Daniel')).toHaveAccessibleName(/Draft:, Back on Tuesday/);
    });
});

describe('without a connection', () => {
    it('shows the stored rows on start-up while the server does not answer', async () => {
        const {device} = await launchInbox(buildTwoRows);
        await waitUntil(() => expect(getStoredText(device)).toContain('Daniel'));
        device.proxy.setMode('stalled');

        await device.restartApp();

        await expectRowNames(['Noura', 'Daniel']);
    });

    it("opens a conversation with the row's data while the server does not answer", async () => {
        const {device} = await launchInbox(buildTwoRows);
        const row = await findRow('Daniel');
        device.proxy.setMode('stalled');

        fireEvent.press(row);

        expect(screen.getByRole('heading', {name: 'Daniel'})).toBeOnTheScreen();
    });

    it('keeps the rows under a banner', async () => {
        const {device} = await launchInbox(buildTwoRows);
        await findRow('Noura');

        device.setAirplaneMode(true);

        await screen.findByText(OFFLINE_BANNER);
        await expectRowNames(['Noura', 'Daniel']);
    });

    it('marks a reply that waits in the outbox', async () => {
        const {device} = await launchInbox(buildTwoRows);
        fireEvent.press(await findRow('Daniel'));
        device.setAirplaneMode(true);
        await typeIntoField('Message', 'On its way');

        await pressButton('Send');
        await pressButton('Back');

        expect(await screen.findByRole('button', {name: /^Daniel, Waiting, On its way/})).toBeOnTheScreen();
    });

    it.each([
        [
            'the network returns',
            ({setAirplaneMode}) => setAirplaneMode(true),
            ({setAirplaneMode}) => setAirplaneMode(false),
        ],
        [
            'the app resumes with a dead listener',
            ({proxy}) => setAppState('background').then(proxy.stallListeners),
            () => setAppState('active'),
        ],
    ])('catches up with three changes that it missed when %s', async (_title, disconnect, reconnect) => {
        const {workspace, conversations, device} = await launchInbox(buildTwoRows);
        await findRow('Noura');
        await disconnect(device);
        await updateDocument(workspace, 'conversations', conversations[0].id, {status: 'resolved'});
        await updateDocument(workspace, 'conversations', conversations[1].id, {contact_name: 'Daniel Moreau'});
        await createConversations(workspace, [{contact_name: 'Mia', assignee_agent_id: workspace.agent.id}]);

        await reconnect(device);

        await expectRowNames(['Mia', 'Daniel Moreau']);
    });

    it.each([
        ['a list', buildTwoRows, 'Noura', ['Mia', 'Noura', 'Daniel']],
        ['the empty state', () => [], 'No conversations match', ['Mia']],
    ])(
        'replaces a stalled connection on pulling %s to refresh',
        async (_title, buildOverridesList, text, expectedNames) => {
            const {workspace, device} = await launchInbox(buildOverridesList);
            await screen.findByText(text);
            await device.proxy.stallListeners();
            await createConversations(workspace, [{contact_name: 'Mia', assignee_agent_id: workspace.agent.id}]);

            fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

            await expectRowNames(expectedNames);
        },
    );
});
