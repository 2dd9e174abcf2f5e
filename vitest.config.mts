import { defineConfig } from 'vitest/config';

export default defineConfig({
    resolve: { alias: { '~': import.meta.dirname } },
    test: {
        include: ['test/**/*.test.ts'],
        globalSetup: ['test/support/global-setup.ts'],
        reporters: ['./test/support/reporters/vitest-skip-reporter.ts', 'default'],
        // axios would otherwise send the requests for loopback servers to the host in HTTP_PROXY.
        env: { no_proxy: '*' },
        expect: { poll: { timeout: 60_000 } },
        testTimeout: 300_000,
        hookTimeout: 600_000,
        maxWorkers: 2,
    },
});
