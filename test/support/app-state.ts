import { beforeEach, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => void listeners.delete(listener) };
    });
});

export function setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    return act(async () => listeners.forEach(listener => listener(appState)));
}
