import {screen} from '@testing-library/react-native';

import {pressBackKey} from '@test/app/back_key';
import {launchSignedIn, openTab, pressButton, typeIntoField} from '@test/app/user_actions';
import {sendAsColleague} from '@test/factories/member_message';
import {createWorkspace, updateDocument} from '@test/factories/workspace';

async function launchMembers(role = 'agent') {
    const workspace = await createWorkspace();
    await launchSignedIn(workspace, workspace[role]);
    await openTab('Team');
    await screen.findByText('3 of 3 online');
    return workspace;
}

describe('Members', () => {
    it("follows a colleague's presence, for restricted staff too", async () => {
        const workspace = await launchMembers('restricted');

        await updateDocument(workspace, 'agents', workspace.colleague.id, {availability: 'busy'});

        expect(await screen.findByRole('button', {name: 'Huda Zayed, Busy, Support'})).toBeOnTheScreen();
        expect(screen.getByText('2 of 3 online')).toBeOnTheScreen();
    });

    it('shows the last message and the unread count on the row and on the tab', async () => {
        const workspace = await launchMembers();

        await sendAsColleague(workspace, 'Are you in today?');
        await sendAsColleague(workspace, 'Can you take the quote?');

        expect(await screen.findByRole('tab', {name: 'Team, 2 unread'})).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Huda Zayed, Online, 2 unread, Can you take the quote\?/)).toBeOnTheScreen();
    });

    it('clears the badge when the chat is opened', async () => {
        const workspace = await launchMembers();
        await sendAsColleague(workspace, 'Are you in today?');
        await screen.findByRole('tab', {name: 'Team, 1 unread'});

        await pressButton(/^Huda Zayed, Online/);

        expect(await screen.findByRole('tab', {name: 'Team'})).toBeOnTheScreen();
    });

    it('lists only the members who match the search', async () => {
        await launchMembers();

        await typeIntoField('Search members', 'hud');

        expect(await screen.findByTestId('search.match')).toHaveTextContent('Huda');
        expect(screen.queryByText('Layla Haddad')).toBeNull();
    });

    it.each([
        ['the back button', () => pressButton('Back')],
        ["Android's back key", pressBackKey],
    ])('is where %s returns from a member chat', async (_control, goBack) => {
        await launchMembers();
        await pressButton(/^Huda Zayed/);
        await screen.findByRole('heading', {name: 'Huda Zayed'});

        await goBack();

        expect(await screen.findByRole('heading', {name: 'Members'})).toBeOnTheScreen();
    });
});
