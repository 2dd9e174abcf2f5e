import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from '~/server/app';
import { parseConfig } from '~/server/config';
import type { SpeechResources } from '~/server/speech/models/speech-resources';
import { TEST_ENVIRONMENT } from './test-context';

/** Starts the real backend on a free loopback port, and resolves once no capability is `preparing`. */
export async function startTestServer(environment: Record<string, string> = {}, speechResources?: SpeechResources) {
    const config = parseConfig({ ...TEST_ENVIRONMENT, ...environment });
    const app = await createApp(config, speechResources);
    const url = await app.listen({ host: config.HOST, port: config.PORT });
    while (Object.values((await app.inject('/health')).json().capabilities).includes('preparing')) {
        await sleep(50);
    }
    return { app, url, close: () => app.close() };
}
