import {screen} from '@testing-library/react-native';

import {DISABLED_OPACITY} from '@theme/dimensions';

import {launchSignedIn, openTab} from '../app/user_actions';
import {createConversation, createWorkspace} from '../factories/workspace';

it('check 9: a restricted account sees a faded Customers tab and the no-access message', async () => {
    const workspace = await createWorkspace();
    await createConversation(workspace, {contact_name: 'Noura Al-Salem'});
    await launchSignedIn(workspace, workspace.restricted);

    await openTab('Customers');

    expect(await screen.findByRole('heading', {name: 'Customers'})).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Customers, unavailable'})).toHaveStyle({opacity: DISABLED_OPACITY});
    expect(screen.getByText('Your role has no access to customers')).toBeOnTheScreen();
    expect(screen.queryByText(/Noura/, {includeHiddenElements: true})).toBeNull();
});
