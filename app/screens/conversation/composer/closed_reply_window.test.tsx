import {fireEvent, screen} from '@testing-library/react-native';

import {findComposerInput, sendText, waitForDeliveries, waitForMessages} from '@test/app/composer_actions';
import {launchConversation} from '@test/app/conversation_actions';
import {chooseMessageAction, findBubble} from '@test/app/thread_actions';
import {pressButton, typeIntoField} from '@test/app/user_actions';
import {createDocument, createWorkspace, updateDocument} from '@test/factories/workspace';

const CLOSED_WINDOW = {last_inbound_at: Date.now() - (24 * 60 + 1) * 60_000};

async function openTemplate() {
    const workspace = await createWorkspace();
    const body = 'Hello {{1}}, order {{2}} has shipped.';
    await createDocument(workspace, 'templates', {channel_id: 'whatsapp', name: 'order_update', language: 'en', body});
    const {conversation} = await launchConversation({workspace, overrides: CLOSED_WINDOW});
    await pressButton('Choose a template');
    await pressButton(/Order update/);
    return {workspace, conversation};
}

describe('closed reply window', () => {
    it('gives the reason and offers no input for a reply', async () => {
        await launchConversation({overrides: {...CLOSED_WINDOW, channel: 'instagram'}});

        expect(screen.getByText(/Instagram allows replies for 24 hours/)).toBeOnTheScreen();
        expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    });

    it('accepts a note', async () => {
        const {workspace, conversation} = await launchConversation({
            overrides: {...CLOSED_WINDOW, channel: 'messenger'},
        });

        await pressButton('Write a note');
        await sendText('Call her instead');

        expect(await waitForMessages(workspace, conversation, 1)).toMatchObject([{kind: 'note'}]);
    });

    it('keeps the reply draft until the customer writes again', async () => {
        const {workspace, conversation} = await launchConversation();
        await typeIntoField('Message', 'It ships today');
        await updateDocument(workspace, 'conversations', conversation.id, CLOSED_WINDOW);
        await screen.findByText('Your draft is kept');

        await updateDocument(workspace, 'conversations', conversation.id, {last_inbound_at: Date.now()});

        expect(await findComposerInput()).toHaveDisplayValue('It ships today');
    });

    it('sends a refused reply on Retry after the customer writes again', async () => {
        const {workspace, conversation, device} = await launchConversation();
        device.setAirplaneMode(true);
        await sendText('It ships today');
        await updateDocument(workspace, 'conversations', conversation.id, CLOSED_WINDOW);
        device.setAirplaneMode(false);
        await findBubble('It ships today', 'Not sent');
        await updateDocument(workspace, 'conversations', conversation.id, {last_inbound_at: Date.now()});

        await pressButton('Retry');

        expect(await waitForDeliveries(workspace, 1)).toMatchObject([{body: 'It ships today'}]);
    });

    it('quotes a message in a note', async () => {
        await launchConversation({messages: [{body: 'Is it in stock'}], overrides: CLOSED_WINDOW});

        await chooseMessageAction('Is it in stock', 'quote');

        expect(await screen.findByText('Replying to Noura Al-Salem')).toBeOnTheScreen();
        expect(screen.getByRole('radio', {name: 'Note'})).toBeChecked();
    });
});

describe('WhatsApp templates', () => {
    it('previews the variables as they are typed', async () => {
        await openTemplate();

        await typeIntoField('Text for {{2}}', '48213');

        expect(await screen.findByText('Hello {{1}}, order 48213 has shipped.')).toBeOnTheScreen();
    });

    it('marks a blank variable instead of sending', async () => {
        await openTemplate();
        await typeIntoField('Text for {{1}}', 'Noura');
        await typeIntoField('Text for {{2}}', ' ');

        await pressButton('Send template');

        expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
    });

    it('keeps the variables after going back to the list', async () => {
        await openTemplate();
        await typeIntoField('Text for {{2}}', '48213');

        fireEvent.press(screen.getAllByRole('button', {name: 'Back'}).at(-1));
        await pressButton(/Order update/);

        expect(await screen.findByLabelText('Text for {{2}}')).toHaveDisplayValue('48213');
    });

    it('sends the filled template', async () => {
        const {workspace, conversation} = await openTemplate();
        await pressButton('Noura');
        await typeIntoField('Text for {{2}}', ' 48213 ');

        await pressButton('Send template');

        expect(await waitForMessages(workspace, conversation, 1)).toMatchObject([
            {body: 'Hello Noura, order 48213 has shipped.', content: {type: 'template', name: 'order_update'}},
        ]);
    });
});
