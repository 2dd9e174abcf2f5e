import { onTestFinished } from 'vitest';
import { startServerProcess } from '~/test/support/server-process';
import { TEST_ENVIRONMENT } from '~/test/support/test-context';

/** Runs a prepared backend in a process of its own until the test ends. */
export async function startReplica(environment: Record<string, string> = {}) {
    const replica = await startServerProcess({ ...TEST_ENVIRONMENT, WORKER_COUNT: '1', TRUSTED_PROXIES: '127.0.0.1', ...environment });
    onTestFinished(async () => void (await replica.stop()));
    await replica.waitUntilPrepared();
    return replica;
}
