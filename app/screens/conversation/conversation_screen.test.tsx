import {screen, waitFor} from '@testing-library/react-native';
import {setStringAsync} from 'expo-clipboard';

import {getCollection} from '@functions/collections';
import {launchConversation} from '@test/app/conversation_actions';
import {chooseMessageAction} from '@test/app/thread_actions';
import {openTab, pressButton, pressByRole, typeIntoField} from '@test/app/user_actions';
import {updateDocument} from '@test/factories/workspace';

jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn(async () => true)}));

const UNAVAILABLE = 'This conversation is no longer available';

function getMarkerReference({workspace, conversation}, agent) {
    return getCollection(workspace, 'conversations').doc(conversation.id).collection('viewers').doc(agent.id);
}

function writeColleagueMarker(fixture, fields) {
    const {colleague} = fixture.workspace;
    const marker = {id: colleague.id, is_typing: false, expires_at: Date.now() + 60_000, ...fields};
    return getMarkerReference(fixture, colleague).set(marker);
}

async function getOwnMarker(fixture) {
    return (await getMarkerReference(fixture, fixture.workspace.agent).get()).data();
}

function assignToColleague({workspace, conversation}) {
    return updateDocument(workspace, 'conversations', conversation.id, {assignee_agent_id: workspace.colleague.id});
}

describe('viewers', () => {
    it('names a colleague who is typing', async () => {
        const fixture = await launchConversation();

        await writeColleagueMarker(fixture, {is_typing: true});

        expect(await screen.findByText('Huda is typing…')).toBeOnTheScreen();
    });

    it("shows the number again when a colleague's marker expires", async () => {
        const fixture = await launchConversation({overrides: {contact_phone: '+966500000001'}});
        await writeColleagueMarker(fixture, {});
        await screen.findByText('Huda is viewing');

        await writeColleagueMarker(fixture, {expires_at: Date.now() + 1000});

        expect(await screen.findByText(/\+966 50 000 0001/)).toBeOnTheScreen();
    });

    it('tells colleagues that the agent is typing', async () => {
        const fixture = await launchConversation();

        await typeIntoField('Message', 'One moment');

        await waitFor(async () => expect(await getOwnMarker(fixture)).toMatchObject({is_typing: true}));
    });

    it('removes the marker when the screen loses focus', async () => {
        const fixture = await launchConversation();
        await waitFor(async () => expect(await getOwnMarker(fixture)).toBeDefined());

        await openTab('Team');

        await waitFor(async () => expect(await getOwnMarker(fixture)).toBeUndefined());
    });
});

it('copies the text of a message', async () => {
    await launchConversation({messages: [{body: 'Order 48213'}]});

    await chooseMessageAction('Order 48213', 'copy');

    expect(setStringAsync).toHaveBeenLastCalledWith('Order 48213');
});

it('copies a phone number of a message in international form', async () => {
    await launchConversation({messages: [{body: 'Call me on ٠٥٠٠٠٠٠٠٠٢'}]});
    await pressByRole('link', /0500000002/);

    await pressButton(/Copy$/);

    expect(setStringAsync).toHaveBeenLastCalledWith('+966500000002');
});

describe('states', () => {
    it('says offline that messages send later', async () => {
        const {device} = await launchConversation();

        device.setAirplaneMode(true);

        expect(await screen.findByText("You're offline. Messages send when you reconnect.")).toBeOnTheScreen();
    });

    it('lets the agent copy a draft after a colleague takes the conversation', async () => {
        const fixture = await launchConversation();
        await typeIntoField('Message', 'It ships today');
        await assignToColleague(fixture);
        await screen.findByText(UNAVAILABLE);

        await pressButton('Copy');

        expect(setStringAsync).toHaveBeenCalledWith('It ships today');
    });

    it('keeps a refused message until the agent discards it', async () => {
        const fixture = await launchConversation();
        fixture.device.setAirplaneMode(true);
        await typeIntoField('Message', 'It ships today');
        await pressButton('Send');
        await assignToColleague(fixture);
        fixture.device.setAirplaneMode(false);
        await screen.findByText('Unsent reply');
        expect(screen.getByText('It ships today')).toBeOnTheScreen();

        await pressButton('Discard');
        await pressButton('Discard message');

        await waitFor(() => expect(screen.queryByText('It ships today')).toBeNull());
    });

    it('deletes the stored conversation and thread when access is lost', async () => {
        const fixture = await launchConversation();
        const getStoredNames = async () =>
            (await fixture.device.services.keyValueStore.getAllKeys()).filter(
                (key) => key.includes('/cache/') && key.includes(fixture.conversation.id),
            );
        await waitFor(async () => expect(await getStoredNames()).toHaveLength(2));

        await assignToColleague(fixture);

        await waitFor(async () => expect(await getStoredNames()).toEqual([]));
    });

    it('removes the customer from the screen when the role becomes restricted', async () => {
        const {workspace} = await launchConversation();

        await updateDocument(workspace, 'agents', workspace.agent.id, {role: 'restricted'});

        await screen.findByText('Your role has no access to customers');
        expect(screen.queryByText(/Noura/, {includeHiddenElements: true})).toBeNull();
    });
});
