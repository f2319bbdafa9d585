import {screen} from '@testing-library/react-native';

import {launchSignedIn, openTab} from '../app/user_actions';
import {createWorkspace} from '../factories/workspace';

it('check 10: the Keypad of an account without an extension says so', async () => {
    const workspace = await createWorkspace();
    await launchSignedIn(workspace, workspace.agent);

    await openTab('Keypad');

    expect(await screen.findByText('No extension is set on your account')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Call'})).toBeDisabled();
});
