import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {findComposerInput, moveCursor, sendText, waitForDeliveries, waitForMessages} from '@test/app/composer_actions';
import {launchConversation, openConversation} from '@test/app/conversation_actions';
import {pressButton, pressByRole, typeIntoField} from '@test/app/user_actions';
import {buildLocalFile} from '@test/factories/local_file';
import {createConversation, createDocument, createWorkspace, updateDocument} from '@test/factories/workspace';

async function launchWithGreeting(overrides = {}) {
    const workspace = await createWorkspace();
    const body = 'Hello {{contact.first_name}}, this is {{agent.first_name}}.';
    await createDocument(workspace, 'savedReplies', {shortcode: 'hello', body});
    return launchConversation({workspace, overrides});
}

describe('sending', () => {
    it('sends once for a double tap', async () => {
        const {workspace, conversation} = await launchConversation();
        await typeIntoField('Message', 'First');

        const sendButton = await screen.findByRole('button', {name: 'Send'});
        fireEvent.press(sendButton);
        fireEvent.press(sendButton);

        await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
        await sendText('Second');
        expect(await waitForMessages(workspace, conversation, 2)).toMatchObject([{body: 'First'}, {body: 'Second'}]);
    });

    it('keeps what is typed while the message is being stored', async () => {
        await launchConversation();
        await typeIntoField('Message', 'First');

        fireEvent.press(await screen.findByRole('button', {name: 'Send'}));
        fireEvent.changeText(screen.getByLabelText('Message'), 'First Sec');

        await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('Sec'));
    });

    it('keeps the text and gives the reason when the disk is full', async () => {
        const {device} = await launchConversation();
        await typeIntoField('Message', 'A new one ships today');
        device.services.keyValueStore.isFull = true;

        await pressButton('Send');

        expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
        expect(await findComposerInput()).toHaveDisplayValue('A new one ships today');
    });

    it("keeps pasted text over the channel's limit whole, and blocks it", async () => {
        await launchConversation({overrides: {channel: 'messenger'}});

        await typeIntoField('Message', 'a'.repeat(2001));

        expect(await screen.findByText('2001/2000')).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
        expect(await findComposerInput()).toHaveDisplayValue('a'.repeat(2001));
    });
});

describe('quotes', () => {
    async function quoteCustomerMessage() {
        const {workspace, conversation, messages} = await launchConversation({messages: [{body: 'Is it in stock?'}]});
        fireEvent(await screen.findByLabelText(/^Noura Al-Salem, Is it in stock/), 'longPress');
        await pressButton(/Quote$/);
        await screen.findByText('Replying to Noura Al-Salem');
        return {workspace, conversation, message: messages[0]};
    }

    it('sends the quote with the reply', async () => {
        const {workspace, conversation, message} = await quoteCustomerMessage();

        await sendText('Yes');

        const [, reply] = await waitForMessages(workspace, conversation, 2);
        expect(reply.quote.message_id).toBe(message.id);
    });

    it('sends no quote once it is removed', async () => {
        const {workspace, conversation} = await quoteCustomerMessage();

        await pressButton('Remove quote');
        await sendText('Yes');

        const [, reply] = await waitForMessages(workspace, conversation, 2);
        expect(reply.quote).toBeNull();
    });
});

describe('notes', () => {
    it('stays in Note mode after sending', async () => {
        await launchConversation();
        await pressByRole('radio', 'Note');

        await sendText('Second order this month');

        expect(screen.getByRole('radio', {name: 'Note'})).toBeChecked();
    });

    it('sends nothing to the channel for a photo with no text', async () => {
        const {workspace, device, conversation} = await launchConversation();
        device.services.media.pickResults.push({outcome: 'picked', files: [buildLocalFile()]});
        await pressByRole('radio', 'Note');
        await pressButton('Attach');
        await pressButton('Library');
        await waitFor(() => expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled());

        await pressButton('Send');

        await waitForMessages(workspace, conversation, 1);
        await pressByRole('radio', 'Reply');
        await sendText('Anything else?');
        expect(await waitForDeliveries(workspace, 1)).toMatchObject([{body: 'Anything else?'}]);
    });

    it('mentions the colleague who is picked', async () => {
        const {workspace, conversation} = await launchConversation();
        await pressByRole('radio', 'Note');
        await typeIntoField('Message', 'Ask @hu');

        await pressButton(/Huda Zayed/);
        await pressButton('Send');

        expect(await waitForMessages(workspace, conversation, 1)).toMatchObject([
            {kind: 'note', body: 'Ask @Huda Zayed', mentioned_agent_ids: [workspace.colleague.id]},
        ]);
    });
});

describe('drafts', () => {
    it('does not carry a note over to the reply', async () => {
        await launchConversation();
        await pressByRole('radio', 'Note');
        await typeIntoField('Message', 'Difficult customer');

        await pressByRole('radio', 'Reply');

        expect(await findComposerInput()).toHaveDisplayValue('');
    });

    it('restores the text and the mode after the app is killed', async () => {
        const {device, conversation} = await launchConversation();
        await pressByRole('radio', 'Note');
        await typeIntoField('Message', 'Call the courier');

        await device.restartApp();
        await openConversation(conversation.contact_name);

        await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('Call the courier'));
        expect(screen.getByRole('radio', {name: 'Note'})).toBeChecked();
    });

    it('shows a draft only in its own conversation', async () => {
        const {workspace} = await launchConversation();
        await createConversation(workspace, {contact_name: 'Mia Chen', assignee_agent_id: workspace.agent.id});
        await typeIntoField('Message', 'Dear Noura');

        await pressButton('Back');
        await openConversation('Mia Chen');

        expect(await findComposerInput()).toHaveDisplayValue('');
    });
});

describe('saved replies', () => {
    it('inserts one at the cursor from the "/" key', async () => {
        await launchWithGreeting();
        await typeIntoField('Message', 'أهلاً Bye');
        await moveCursor('أهلاً'.length);

        await pressButton('Saved replies');
        await pressButton(/hello/);

        await waitFor(() =>
            expect(screen.getByLabelText('Message')).toHaveDisplayValue('أهلاً Hello Noura, this is Omar. Bye'),
        );
    });

    it('uses the new name of a renamed customer', async () => {
        const {workspace, conversation} = await launchWithGreeting();
        await updateDocument(workspace, 'conversations', conversation.id, {contact_name: 'Lina Saleh'});
        await screen.findAllByText('Lina Saleh');

        await typeIntoField('Message', '/he');
        await pressButton(/llo/);

        await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello Lina, this is Omar. '));
    });

    it('blocks sending while a variable is unfilled', async () => {
        await launchWithGreeting({contact_name: '966500000001'});

        await typeIntoField('Message', '/');
        await pressButton(/hello/);

        expect(await screen.findByText('Replace {{contact.first_name}} before sending')).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
    });

    it('says when none matches', async () => {
        await launchWithGreeting();

        await typeIntoField('Message', '/bye');

        expect(await screen.findByText('No saved reply starts with /bye')).toBeOnTheScreen();
    });

    it('announces that none matches', async () => {
        await launchWithGreeting();

        await typeIntoField('Message', '/thanks');

        await waitFor(() =>
            expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
                'No saved reply starts with /thanks',
            ),
        );
    });

    it('says when the workspace has none', async () => {
        await launchConversation();

        await pressButton('Saved replies');

        expect(await screen.findByText(/No saved replies yet/)).toBeOnTheScreen();
    });
});
