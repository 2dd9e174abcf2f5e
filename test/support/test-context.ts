import { parseConfig } from '~/server/config';
import { createHttpApp } from '~/server/http/http-app';
import { createServerContext } from '~/server/server-context';
import { RESOURCE_MIRROR, TEST_DATA_DIRECTORY } from './test-paths';

export const TEST_ENVIRONMENT = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIRECTORY: TEST_DATA_DIRECTORY,
    RESOURCE_MIRROR,
    WORKER_COUNT: '2',
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'silent',
    // A backend in a child process would otherwise inherit these from the shell.
    LLM_BASE_URL: '',
    LLM_MODEL: '',
    SPEECH_MODEL_DIRECTORY: '',
};

/** Returns an app without routes, and its context. */
export async function createTestContext(environment: Record<string, string> = {}) {
    const config = parseConfig({ ...TEST_ENVIRONMENT, ...environment });
    const app = await createHttpApp(config);
    return { app, context: createServerContext(app, config) };
}
