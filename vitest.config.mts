import { defineConfig } from 'vitest/config';

export default defineConfig({
    resolve: { alias: { '~': import.meta.dirname } },
    test: {
        include: ['test/**/*.test.ts'],
        globalSetup: ['test/support/global-setup.ts'],
        testTimeout: 300_000,
        hookTimeout: 600_000,
        maxWorkers: 2,
    },
});
