import { jest } from '@jest/globals';
import { createHash } from 'node:crypto';

const mockNativeModule = {
    digest: (algorithm: string, output: Uint8Array, data: Uint8Array) => output.set(createHash(algorithm).update(data).digest()),
};

// The native mock that expo-crypto ships leaves every digest at zero.
jest.mock('expo-crypto/build/ExpoCrypto', () => mockNativeModule);
