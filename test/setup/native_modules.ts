import 'react-native-gesture-handler/jestSetup';

import {configure} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

Object.entries(globalThis.nodeGlobals).forEach(([name, value]) => {
    Object.defineProperty(globalThis, name, {value, configurable: true, writable: true});
});

setUpTests();
configure({asyncUtilTimeout: 30_000});

// Real listeners and timers update the tree at any time, which React would report as updates outside act().
beforeAll(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

NativeModules.KeyboardController = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({}),
    setInputMode: jest.fn(),
    setDefaultMode: jest.fn(),
};

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({randomUUID: jest.requireActual('node:crypto').randomUUID}));

jest.mock('expo-secure-store', () => {
    const valuesByKey = new Map();
    const validateKey = (key) => {
        if (!/^[\w.-]+$/.test(key)) {
            throw new Error(`SecureStore refuses key (${key})`);
        }
        return key;
    };
    return {
        valuesByKey,
        getItemAsync: async (key) => valuesByKey.get(validateKey(key)) ?? null,
        setItemAsync: async (key, value) => void valuesByKey.set(validateKey(key), value),
        deleteItemAsync: async (key) => void valuesByKey.delete(validateKey(key)),
    };
});

// Jest has no layout engine, so FlashList is given the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({x: 0, y: 0, width: 390, height: 700}),
    measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 700}),
    measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 72}),
}));

// The test renderer has no native view tags, and a sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({findNodeHandle: () => 1}));
