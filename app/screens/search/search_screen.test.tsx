import {screen} from '@testing-library/react-native';

import {MAX_SEARCH_CANDIDATES} from '@domain/limits';
import {createContacts, scrollToText} from '@test/app/customer_actions';
import {launchSignedIn, pressButton, typeIntoField} from '@test/app/user_actions';
import {indexMessageBodies} from '@test/factories/search_entries';
import {appendMessages, listNumberedMessages} from '@test/factories/thread';
import {createConversation, createWorkspace} from '@test/factories/workspace';

const FIELD_LABEL = 'Search messages and customers';

/** `bodies` are indexed oldest first, in a conversation with Noura Al-Salem. */
async function launchSearch(bodies = [], messageOverrides = {}) {
    const workspace = await createWorkspace();
    const conversation = await createConversation(workspace);
    await indexMessageBodies(workspace, conversation, bodies, messageOverrides);
    const device = await launchSignedIn(workspace, workspace.agent);
    await pressButton(FIELD_LABEL);
    return {workspace, conversation, device};
}

function searchFor(text) {
    return typeIntoField(FIELD_LABEL, text);
}

describe('Search', () => {
    it('asks for a second character', async () => {
        await launchSearch();

        await searchFor(' l ');

        expect(screen.getByText('Type at least 2 characters')).toBeOnTheScreen();
    });

    it('lists customers and messages under their own headings', async () => {
        const {workspace, conversation} = await launchSearch(['Please ask for Noura']);
        await createContacts(workspace, [{id: conversation.contact_id}]);

        await searchFor('noura');

        await screen.findByText('Please ask for Noura');
        expect(screen.getAllByRole('heading').map(({props}) => props.children)).toEqual(['Customers', 'Messages']);
    });

    it('highlights an Arabic word that is spelled differently', async () => {
        await launchSearch(['مرحبًا، معك أحمد من جدة']);

        await searchFor('احمد');

        expect(await screen.findByTestId('search.match')).toHaveTextContent('أحمد');
    });

    it('marks a note as private', async () => {
        await launchSearch(['Replace the lamp free of charge'], {kind: 'note'});

        await searchFor('lamp');

        expect(await screen.findByText('Private')).toBeOnTheScreen();
    });

    it("never shows an earlier query's results for a newer query", async () => {
        const {device} = await launchSearch(['Is the lamp in stock?']);
        await searchFor('lamp');
        await screen.findByText('Is the lamp in stock?');
        device.proxy.setMode('stalled');

        await searchFor('sofa');

        expect(screen.queryByText('Is the lamp in stock?')).toBeNull();
        expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    });

    it('follows the cursor through an empty page', async () => {
        await launchSearch(['Red armchair', ...Array(MAX_SEARCH_CANDIDATES).fill('Blue armchair')]);

        await searchFor('red armchair');

        expect(await screen.findByText('Red armchair')).toBeOnTheScreen();
    });

    it('loads the second page on scrolling', async () => {
        await launchSearch(Array.from({length: 55}, (_, index) => `Order ${index + 1}`));
        await searchFor('order');

        expect(await scrollToText('search.results', 'Order 1', 55)).toBeOnTheScreen();
    });

    it('opens the thread at an old message', async () => {
        const {workspace, conversation} = await launchSearch();
        await appendMessages(workspace, conversation, [{body: 'Is the lamp in stock?'}, ...listNumberedMessages(100)]);
        await searchFor('lamp');

        await pressButton(/Is the lamp in stock/);

        expect(await screen.findByTestId('thread.highlighted_row')).toHaveTextContent(/Is the lamp in stock/);
    });

    it('says when nothing matches', async () => {
        await launchSearch(['Is the lamp in stock?']);

        await searchFor('sofa');

        expect(await screen.findByText('No results')).toBeOnTheScreen();
    });

    it('runs a failed search again on Retry', async () => {
        const {device} = await launchSearch(['Is the lamp in stock?']);
        device.proxy.setMode('cut');
        await searchFor('lamp');
        await screen.findByText("Couldn't load this");
        device.proxy.setMode('open');

        await pressButton('Retry');

        expect(await screen.findByText('Is the lamp in stock?')).toBeOnTheScreen();
    });

    it('runs a search that was typed offline on reconnecting', async () => {
        const {device} = await launchSearch(['Is the lamp in stock?']);
        device.setAirplaneMode(true);
        await searchFor('lamp');
        await screen.findByText('Your search runs as soon as you reconnect.');

        device.setAirplaneMode(false);

        expect(await screen.findByText('Is the lamp in stock?')).toBeOnTheScreen();
    });
});
