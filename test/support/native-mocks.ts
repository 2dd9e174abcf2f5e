import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('~/test/fakes/android-async-storage'));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('~/test/fakes/fake-netinfo'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router/testing-library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual<object>('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}));
// An icon would otherwise load its font and render again outside `act`.
jest.mock('expo-font', () => ({ ...jest.requireActual<object>('expo-font'), isLoaded: () => true }));
// The measurements of @shopify/flash-list/jestSetup, whose other mock names an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
