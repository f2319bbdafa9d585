import {screen, waitFor} from '@testing-library/react-native';
import {addMinutes} from 'date-fns/addMinutes';
import {format} from 'date-fns/format';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';

import {wakeConversation} from '@functions/conversations/wake_conversation';

import {launchConversation} from '../app/conversation_actions';
import {pressButton, pressByRole, typeIntoField} from '../app/user_actions';

it('check 5: a conversation snoozed for one minute is open after that minute', async () => {
    const {workspace, conversation, getStoredConversation} = await launchConversation();
    await pressButton('Conversation actions');
    await pressByRole('radio', 'Snooze');
    await pressButton('Pick a date and time');
    const wakeTime = roundToNearestMinutes(addMinutes(Date.now(), 1), {roundingMethod: 'ceil'}).getTime();
    await typeIntoField('Date', format(wakeTime, 'yyyy-MM-dd'));
    await typeIntoField('Time', format(wakeTime, 'HH:mm'));
    await pressButton(new RegExp(`^Snooze until .* ${format(wakeTime, 'HH:mm')}`));
    await screen.findByRole('button', {name: /^Status: Until/});
    await waitFor(async () =>
        expect(await getStoredConversation()).toMatchObject({status: 'snoozed', snoozed_until: wakeTime}),
    );

    // The schedule's own query spans every workspace, so with this clock it would wake other tests' conversations.
    await wakeConversation({...workspace, getCurrentTime: () => wakeTime}, conversation.id);

    expect(await screen.findByRole('button', {name: 'Status: Open'})).toBeOnTheScreen();
});
