import {screen} from '@testing-library/react-native';

import {expectRowNames, findRow} from '../app/inbox_rows';
import {launchSignedIn, pressByRole} from '../app/user_actions';
import {sendCustomerMessage} from '../factories/stand_in';
import {createConversation, createWorkspace} from '../factories/workspace';

it('check 2: an empty workspace shows the empty state, with Calls and Keypad greyed', async () => {
    const workspace = await createWorkspace();

    await launchSignedIn(workspace, workspace.agent);

    expect(await screen.findByText('No conversations match')).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Calls, unavailable'})).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Keypad, unavailable'})).toBeOnTheScreen();
});

it("check 3: a customer's WhatsApp message appears at the top of Unassigned", async () => {
    const workspace = await createWorkspace();
    await createConversation(workspace, {contact_name: 'Daniel Moreau', last_message_at: Date.now() - 60_000});
    await launchSignedIn(workspace, workspace.agent);
    await pressByRole('radio', /^Unassigned/);
    await findRow('Daniel Moreau');

    await sendCustomerMessage(workspace, {customer_name: 'Noura Al-Salem', body: 'Is it in stock?'});

    await expectRowNames(['Noura Al-Salem', 'Daniel Moreau']);
    expect(await findRow('Noura Al-Salem')).toHaveAccessibleName(/1 unread, Is it in stock\?, .*WhatsApp/);
});
