import {act} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

const backKeyHandlers = new Set();

// BackHandler does nothing under the iOS preset, so this keeps its handlers as Android does.
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backKeyHandlers.add(handler);
    return {remove: () => backKeyHandlers.delete(handler)};
});

let replacedPlatformName;
afterEach(() => replacedPlatformName?.restore());

/** Lasts until the test ends. `useBackKey` adds no handler on iOS, where the key would reach only the navigator. */
export function setPlatformToAndroid() {
    replacedPlatformName = jest.replaceProperty(Platform, 'OS', 'android');
}

/** Presses Android's back key: calls the handlers, latest first, until one has handled it. */
export function pressBackKey() {
    act(() => void [...backKeyHandlers].reverse().some((handler) => handler()));
}
