import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';

import {findComposerInput, sendText} from '../app/composer_actions';
import {launchConversation, openConversation} from '../app/conversation_actions';
import {pressByRole} from '../app/user_actions';
import {getChannelDeliveries} from '../factories/stand_in';
import {waitUntil} from '../wait_until';

const LAST_REPLY = 'Anything else?';

/** A conversation's messages are delivered in order, so nothing sent earlier can arrive after this last reply. */
async function getDeliveriesBeforeLastReply(workspace) {
    await sendText(LAST_REPLY);
    return waitUntil(async () => {
        const bodies = (await getChannelDeliveries(workspace)).map(({message}) => message.body);
        expect(bodies.at(-1)).toBe(LAST_REPLY);
        return bodies.slice(0, -1);
    });
}

describe('notes', () => {
    it('check 4: a note shows as Private and the channel receives nothing', async () => {
        const {workspace} = await launchConversation();

        await pressByRole('radio', 'Note');
        await sendText('Second order this month');

        expect(await screen.findByText(/Second order this month/)).toBeOnTheScreen();
        expect(screen.getByText('Private')).toBeOnTheScreen();
        await pressByRole('radio', 'Reply');
        expect(await getDeliveriesBeforeLastReply(workspace)).toEqual([]);
    });
});

describe('airplane mode', () => {
    async function sendReplyOffline() {
        const {workspace, device, conversation} = await launchConversation();
        act(() => device.setAirplaneMode(true));
        await sendText('A new one ships today');
        await screen.findByText('Waiting');
        return {workspace, device, conversation};
    }

    it('check 7: a reply is delivered exactly once after reconnecting', async () => {
        const {workspace, device} = await sendReplyOffline();

        act(() => device.setAirplaneMode(false));

        expect(await getDeliveriesBeforeLastReply(workspace)).toEqual(['A new one ships today']);
    });

    it('check 7: a reply is delivered exactly once after a restart while offline', async () => {
        const {workspace, device, conversation} = await sendReplyOffline();

        await device.restartApp();
        await openConversation(conversation.contact_name);
        act(() => device.setAirplaneMode(false));

        expect(await getDeliveriesBeforeLastReply(workspace)).toEqual(['A new one ships today']);
    });
});

describe('keyboard', () => {
    async function openKeyboard() {
        const {device} = await launchConversation();
        fireEvent(await findComposerInput(), 'focus');
        device.keyboard.emitHeight(300);
        await waitFor(() => expect(getLayout()).toEqual({inset: 300, barHeight: 48}));
        return device.keyboard;
    }

    /** `getByTestId` throws if a second inset would apply the offset again. */
    function getLayout() {
        return {
            inset: getAnimatedStyle(screen.getByTestId('keyboard.inset')).paddingBottom,
            barHeight: getAnimatedStyle(screen.getByTestId('bottom_bar')).height,
        };
    }

    it('check 12: the whole bar and the composer stay above the keyboard', async () => {
        await openKeyboard();

        const inset = screen.getByTestId('keyboard.inset');
        expect(inset).toContainElement(screen.getByTestId('composer'));
        expect(inset).toContainElement(screen.getByTestId('bottom_bar'));
        expect(screen.getAllByRole('tab')).toHaveLength(5);
        expect(screen.getByTestId('bottom_bar')).toBeVisible();
    });

    it.each([
        ['closes', {height: 0, eventName: 'onKeyboardMoveEnd', barHeight: 60}],
        ['changes its height', {height: 346, eventName: 'onKeyboardMoveEnd', barHeight: 48}],
        ['is dragged down', {height: 80, eventName: 'onKeyboardMoveInteractive', barHeight: 54}],
    ])('check 12: the bar follows when the keyboard %s', async (_description, {height, eventName, barHeight}) => {
        const keyboard = await openKeyboard();

        keyboard.emitHeight(height, eventName);

        await waitFor(() => expect(getLayout()).toEqual({inset: height, barHeight}));
    });
});
