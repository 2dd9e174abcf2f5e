module.exports = {
    preset: 'jest-expo',
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/app/**/*.jest.{ts,tsx}'],
    reporters: ['<rootDir>/test/support/reporters/jest-skip-reporter.js', 'default'],
    moduleNameMapper: { '^~/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-mocks.ts'],
    // The first test of a file includes the Babel transform of the screens that it renders.
    testTimeout: 120_000,
};
