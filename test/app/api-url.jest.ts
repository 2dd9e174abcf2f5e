import { afterEach, expect, jest, test } from '@jest/globals';
import Constants from 'expo-constants';
import { getApiUrl } from '~/modules/api/api-url';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

afterEach(() => {
    delete Constants.expoConfig!.hostUri;
    delete process.env.EXPO_PUBLIC_API_URL;
});

test('a phone uses port 8787 of the computer that serves its bundle', () => {
    Constants.expoConfig!.hostUri = '192.168.1.20:8081';

    expect(getApiUrl()).toBe('http://192.168.1.20:8787');
});

test('EXPO_PUBLIC_API_URL takes precedence', () => {
    Constants.expoConfig!.hostUri = '192.168.1.20:8081';
    process.env.EXPO_PUBLIC_API_URL = 'https://pontje.example';

    expect(getApiUrl()).toBe('https://pontje.example');
});

test('without either, the error names the variable', () => {
    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
