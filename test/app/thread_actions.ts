import {fireEvent, screen} from '@testing-library/react-native';

/** Every bubble's label holds the author, the text, the time and the delivery state. */
export function findBubble(text, status = '') {
    return screen.findByLabelText(new RegExp(`, ${text}, \\d\\d:\\d\\d${status && `, ${status}`}`));
}

export async function chooseMessageAction(text, actionName) {
    fireEvent(await findBubble(text), 'accessibilityAction', {nativeEvent: {actionName}});
}

/** The loaded messages in ascending order, including those that the list has not rendered. */
export function getLoadedSequences() {
    const {data: rows} = screen.getByTestId('thread.list').props;
    return rows.flatMap((row) => row.message?.sequence ?? []).reverse();
}
