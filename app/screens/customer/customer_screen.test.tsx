import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {setStringAsync} from 'expo-clipboard';
import {Linking} from 'react-native';

import {createContacts, launchCustomers} from '@test/app/customer_actions';
import {launchSignedIn, openTab, pressButton, typeIntoField} from '@test/app/user_actions';
import {buildConversation} from '@test/factories/documents';
import {createTemplate} from '@test/factories/messaging';
import {getChannelDeliveries} from '@test/factories/stand_in';
import {createDocument, createWorkspace, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn(async () => true)}));

const NOURA = {name: 'Noura Al-Salem', phone: '+966500000001', email: 'noura@salem.example'};

async function launchProfile(overrides = {}) {
    const {contacts, ...launch} = await launchCustomers([{...NOURA, ...overrides}]);
    await pressButton(/Noura/);
    await screen.findByText('No conversations to show');
    return {...launch, contact: contacts[0]};
}

function createContactConversation(workspace, contact, overrides = {}) {
    return createDocument(workspace, 'conversations', buildConversation({contact_id: contact.id, ...overrides}));
}

describe('the customer profile', () => {
    it("shows a colleague's edit without a refresh", async () => {
        const {workspace, contact} = await launchProfile();

        await updateDocument(workspace, 'contacts', contact.id, {location: 'Jeddah', label_ids: ['returns']});

        expect(await screen.findByRole('button', {name: 'Location, Jeddah'})).toBeOnTheScreen();
        expect(await screen.findByText('Returns')).toBeOnTheScreen();
    });

    it('copies a field', async () => {
        await launchProfile();

        await pressButton('Phone, +966 50 000 0001');

        await screen.findByText('Copied');
        expect(setStringAsync).toHaveBeenCalledWith('+966500000001');
    });

    it('opens an email to the address and to nothing that follows a question mark', async () => {
        const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
        await launchProfile({email: 'noura?body=hello@salem.example'});

        fireEvent.press(screen.getByLabelText('Email'));

        expect(openUrl).toHaveBeenCalledWith('mailto:noura%3Fbody%3Dhello@salem.example');
    });

    it('calls the customer on the phone line', async () => {
        const {workspace, device} = await launchProfile();
        await updateDocument(workspace, 'agents', workspace.agent.id, {extension: '202'});
        await waitFor(() => expect(device.phoneLine.status.lineState).toBe('connecting'));
        device.phoneLine.connectLine();
        await screen.findByRole('tab', {name: 'Calls'});

        await pressButton('Call');

        expect(device.phoneLine.dialledNumbers).toEqual([NOURA.phone]);
    });
});

describe('past conversations', () => {
    it.each([
        ['agent', ['WhatsApp', 'Instagram', 'Website']],
        ['supervisor', ['WhatsApp', 'Messenger', 'Instagram', 'Website']],
    ])('lists those that the %s may read, latest first', async (role, expectedChannels) => {
        const workspace = await createWorkspace();
        const [contact] = await createContacts(workspace, [NOURA]);
        const heldByColleague = {assignee_agent_id: workspace.colleague.id};
        for (const overrides of [
            {channel: 'whatsapp', last_message_at: 4},
            {channel: 'messenger', last_message_at: 3, ...heldByColleague},
            {channel: 'instagram', last_message_at: 2, ...heldByColleague, status: 'resolved'},
            {channel: 'webchat', last_message_at: 1, ...heldByColleague, mentioned_agent_ids: [workspace.agent.id]},
        ]) {
            await createContactConversation(workspace, contact, overrides);
        }
        await launchSignedIn(workspace, workspace[role]);
        await openTab('Customers');

        await pressButton(NOURA.name);

        const rows = await screen.findAllByRole('button', {name: /, (Open|Resolved), /});
        expect(rows.map(({props}) => props.accessibilityLabel.split(',')[0])).toEqual(expectedChannels);
    });

    it('opens a thread, from which Back returns to the profile', async () => {
        const {workspace, contact} = await launchProfile();
        await createContactConversation(workspace, contact);
        await pressButton(/^WhatsApp, Open/);
        await screen.findByRole('button', {name: 'Conversation actions'});

        await pressButton('Back');

        expect(await screen.findByText('Past conversations')).toBeOnTheScreen();
    });
});

describe('Message', () => {
    it('opens the existing conversation', async () => {
        const {workspace, contact} = await launchProfile();
        await createContactConversation(workspace, contact);
        await screen.findByRole('button', {name: /^WhatsApp, Open/});

        await pressButton('Message');

        expect(await screen.findByRole('button', {name: 'Conversation actions'})).toBeOnTheScreen();
    });

    it('starts a WhatsApp conversation with a template', async () => {
        const {workspace} = await launchProfile();
        await createTemplate(workspace);
        await pressButton('Message');
        await pressButton(/Order ready/);
        await typeIntoField(/Text for.*1/, 'Noura');
        await typeIntoField(/Text for.*2/, '48213');

        await pressButton('Send template');

        await screen.findByLabelText('Conversation actions');
        await waitUntil(async () =>
            expect(await getChannelDeliveries(workspace)).toMatchObject([
                {message: {body: 'Hello Noura, order 48213 is ready.'}},
            ]),
        );
    });

    it('explains that a first message needs a phone number', async () => {
        await launchProfile({phone: null});

        await pressButton('Message, unavailable');

        expect(await screen.findByText('Add a phone number to start a WhatsApp conversation')).toBeOnTheScreen();
    });
});
