import {fireEvent, screen} from '@testing-library/react-native';

import {getChannelDeliveries} from '../factories/stand_in';
import {getMessages} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {pressButton, typeIntoField} from './user_actions';

export function findComposerInput() {
    return screen.findByLabelText('Message');
}

/** Resolves once the composer has cleared. */
export async function sendText(text) {
    await typeIntoField('Message', text);
    await pressButton('Send');
    await waitUntil(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

export async function moveCursor(index) {
    fireEvent(await findComposerInput(), 'selectionChange', {nativeEvent: {selection: {start: index, end: index}}});
}

/** Resolves to the server's messages once there are `messageCount` of them. */
export function waitForMessages(workspace, conversation, messageCount) {
    return waitUntil(async () => {
        const messages = await getMessages(workspace, conversation.id);
        expect(messages).toHaveLength(messageCount);
        return messages;
    });
}

/** Resolves to the messages that the channels have received, once there are `deliveryCount` of them. */
export function waitForDeliveries(workspace, deliveryCount) {
    return waitUntil(async () => {
        const deliveries = await getChannelDeliveries(workspace);
        expect(deliveries).toHaveLength(deliveryCount);
        return deliveries.map(({message}) => message);
    });
}
