import {screen, waitFor} from '@testing-library/react-native';

import {LOCALES} from '@i18n/locale';
import {pressBackKey, setPlatformToAndroid} from '@test/app/back_key';
import {launchConversation, openMenuPage} from '@test/app/conversation_actions';
import {pressButton, pressByRole, typeIntoField} from '@test/app/user_actions';
import {buildAgent} from '@test/factories/documents';
import {createDocument, getMessages, updateDocument} from '@test/factories/workspace';

const NO_CONNECTION = 'No connection. Check your network and try again.';

const GREETING_MACRO = {
    name: 'Greet',
    actions: [
        {type: 'set_priority', value: 'high'},
        {type: 'send_reply', value: 'Hello {{contact.first_name}}'},
    ],
};

async function openMacro(workspace, macro) {
    await createDocument(workspace, 'macros', macro);
    await openMenuPage('Run macro');
    await pressButton(new RegExp(macro.name));
}

describe('with a screen reader', () => {
    it('hides the screen behind the open sheet', async () => {
        await launchConversation();

        await pressButton('Conversation actions');

        await screen.findByRole('radio', {name: 'Snooze'});
        expect(screen.queryByRole('button', {name: 'Conversation actions'})).toBeNull();
    });
});

describe("Android's back key", () => {
    it('returns from a page to the menu', async () => {
        await launchConversation();
        setPlatformToAndroid();
        await openMenuPage(/^Priority/);
        await screen.findByRole('radio', {name: 'Urgent'});

        pressBackKey();

        expect(await screen.findByRole('button', {name: 'Run macro'})).toBeOnTheScreen();
    });
});

describe('changing a conversation', () => {
    it('shows a change while the server is stalled, and rolls it back when the request fails', async () => {
        const {device} = await launchConversation();
        await openMenuPage(/^Priority/);
        device.proxy.setMode('stalled');

        await pressByRole('radio', 'Urgent');
        await screen.findByRole('button', {name: 'Priority: Urgent'});
        device.proxy.setMode('cut');

        expect(await screen.findByText(NO_CONNECTION)).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Priority: Urgent'})).toBeNull();
    });

    it('rolls a change back with the reason when the server refuses it', async () => {
        const {workspace, conversation, device} = await launchConversation();
        device.proxy.blockService('firestore');
        await updateDocument(workspace, 'conversations', conversation.id, {assignee_agent_id: workspace.colleague.id});

        await pressButton('Resolve');

        expect(await screen.findByText(LOCALES.en.translate('errors.conversation_unavailable'))).toBeOnTheScreen();
        expect(await screen.findByRole('button', {name: 'Status: Open'})).toBeOnTheScreen();
    });

    it('changes nothing offline, and does not replay the change later', async () => {
        const {device, getStoredConversation} = await launchConversation();
        device.setAirplaneMode(true);

        await pressButton('Resolve');
        await screen.findByText(NO_CONNECTION);
        expect(screen.getByRole('button', {name: 'Status: Open'})).toBeOnTheScreen();
        device.setAirplaneMode(false);
        await openMenuPage(/^Priority/);
        await pressByRole('radio', 'Low');

        await waitFor(async () =>
            expect(await getStoredConversation()).toMatchObject({priority: 'low', status: 'open'}),
        );
    });

    it('restores the status on Undo', async () => {
        const {getStoredConversation} = await launchConversation();

        await pressButton('Resolve');
        await pressButton('Undo');

        await waitFor(async () => expect(await getStoredConversation()).toMatchObject({status: 'open', revision: 3}));
    });

    it('selects several labels without closing the sheet', async () => {
        const {workspace, getStoredConversation} = await launchConversation();
        const label = await createDocument(workspace, 'labels', {title: 'VIP', color: '#8b5cf6'});
        await openMenuPage('Labels');

        await pressByRole('checkbox', 'VIP');
        await pressByRole('checkbox', 'Returns');

        await waitFor(async () => expect((await getStoredConversation()).label_ids).toEqual([label.id, 'returns']));
    });

    it('refuses a wake time in the past', async () => {
        await launchConversation();
        await pressButton('Conversation actions');
        await pressByRole('radio', 'Snooze');
        await pressButton('Pick a date and time');

        await typeIntoField('Date', '2020-01-01');

        expect(await screen.findByText('Choose a time in the future')).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: /^Snooze until/})).toBeDisabled();
    });
});

describe('assigning', () => {
    it('offers an agent only themselves and their own team', async () => {
        const {workspace} = await launchConversation();
        await createDocument(workspace, 'teams', {name: 'Sales', member_ids: [], auto_assign: false});

        await pressButton('Assignee: You');

        expect(await screen.findByRole('radio', {name: 'Support'})).toBeOnTheScreen();
        expect(screen.getByRole('radio', {name: 'Assign to me'})).toBeChecked();
        expect(screen.queryByRole('radio', {name: /Huda|Layla|Sales/})).toBeNull();
    });

    it('lists colleagues with their availability, the most available first', async () => {
        const {workspace} = await launchConversation({role: 'supervisor'});
        await updateDocument(workspace, 'agents', workspace.colleague.id, {availability: 'offline'});
        await updateDocument(workspace, 'agents', workspace.agent.id, {availability: 'busy'});

        await pressButton('Assignee: You');

        await waitFor(() => {
            const [firstRow, secondRow] = screen.getAllByRole('radio', {name: /Omar|Huda/});
            expect(firstRow).toHaveTextContent(/Omar Farouk.*Busy/);
            expect(secondRow).toHaveTextContent(/Huda Zayed.*Offline/);
        });
    });

    it('lets a supervisor find a colleague in a long list', async () => {
        const {workspace, getStoredConversation} = await launchConversation({role: 'supervisor'});
        await Promise.all(Array.from({length: 10}, () => createDocument(workspace, 'agents', buildAgent())));
        await pressButton('Assignee: You');

        await typeIntoField('Search colleagues and teams', ' zay');
        await waitFor(() => expect(screen.queryAllByRole('radio', {name: /Omar/})).toHaveLength(0));
        await pressByRole('radio', /Huda Zayed/);

        await waitFor(async () =>
            expect(await getStoredConversation()).toMatchObject({assignee_agent_id: workspace.colleague.id}),
        );
    });
});

describe('macros', () => {
    it('shows the steps first, and then runs them', async () => {
        const {workspace, getStoredConversation} = await launchConversation();
        await openMacro(workspace, GREETING_MACRO);
        await screen.findByText('Set priority to High');
        expect(screen.getByText('Hello Noura')).toBeOnTheScreen();

        await pressButton('Run this macro');

        await screen.findByText('Macro done: Greet');
        expect(await getStoredConversation()).toMatchObject({priority: 'high'});
    });

    it('rolls every step back with the reason when the server refuses one', async () => {
        const {workspace, conversation} = await launchConversation({overrides: {contact_name: '0500000001'}});
        await openMacro(workspace, GREETING_MACRO);

        await pressButton('Run this macro');
        await screen.findByRole('button', {name: 'Priority: High'});

        expect(await screen.findByText('Fill in every {{…}} before sending')).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Priority: High'})).toBeNull();
        expect(await getMessages(workspace, conversation.id)).toEqual([]);
    });

    it('disables a macro that the role may not run, with the reason', async () => {
        const {workspace} = await launchConversation();

        await openMacro(workspace, {name: 'Hand over', actions: [{type: 'assign_team', value: 'support'}]});

        expect(await screen.findByText(/only a supervisor can run it/)).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: 'Run this macro'})).toBeDisabled();
    });
});
