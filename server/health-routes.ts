import { healthSchema, type Health } from '~/modules/api/schemas/health';
import type { Capability } from './capability';
import type { HttpApp } from './http/http-app';
import type { LlmClient } from './llm/llm-client';

type CapabilityState = Pick<Capability<unknown>, 'name' | 'status' | 'reason'>;

function getLlmState(llmClient: LlmClient | undefined): CapabilityState {
    if (!llmClient) {
        return { name: 'llm', status: 'unavailable', reason: 'No LLM is configured. To use one, set LLM_BASE_URL and LLM_MODEL.' };
    }
    if (llmClient.isSuspended) {
        return { name: 'llm', status: 'unavailable', reason: 'The last request failed. Check that LLM_BASE_URL serves LLM_MODEL.' };
    }
    return { name: 'llm', status: 'ready' };
}

export function registerHealthRoutes(app: HttpApp, capabilities: CapabilityState[], llmClient: LlmClient | undefined): void {
    app.get('/health', { config: { rateLimit: false }, schema: { response: { 200: healthSchema } } }, async () => {
        const states = [...capabilities, getLlmState(llmClient)];
        return {
            capabilities: Object.fromEntries(states.map(({ name, status }) => [name, status])) as Health['capabilities'],
            reasons: Object.fromEntries(states.filter(state => state.reason).map(({ name, reason }) => [name, reason])),
        };
    });
}
