import axios from 'axios';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

export interface ChatMessage {
    role: 'system' | 'user' | 'assistant';
    content: string;
}

export interface CompletionOptions {
    signal: AbortSignal;
    timeoutMs: number;
}

const SUSPENSION_MS = 30_000;
/** A timeout shorter than this is the end of a request's time budget, and no sign of a failing server. */
const MIN_FAILURE_TIMEOUT_MS = 5000;
const MAX_CONCURRENT_REQUESTS = 4;
const MAX_RESPONSE_BYTES = 1_000_000;

const completionSchema = z.object({
    choices: z.array(z.object({ message: z.object({ content: z.string() }), finish_reason: z.string().nullish() })).min(1),
});

/** A client for the OpenAI chat protocol. After a failure it sends no request for SUSPENSION_MS (a circuit breaker). */
export class LlmClient {
    private suspendedUntil = 0;
    private activeRequestCount = 0;

    /** `baseUrl` is the server's origin, or the URL that `/chat/completions` is appended to. */
    constructor(
        private readonly baseUrl: string,
        private readonly model: string,
        private readonly logger: FastifyBaseLogger,
    ) {}

    get isSuspended(): boolean {
        return Date.now() < this.suspendedUntil;
    }

    /** Returns the complete reply, or undefined when the server is suspended, busy or failing, or truncates the reply. */
    async completeChat(messages: ChatMessage[], { signal, timeoutMs }: CompletionOptions): Promise<string | undefined> {
        if (this.isSuspended || this.activeRequestCount >= MAX_CONCURRENT_REQUESTS || timeoutMs <= 0) {
            return undefined;
        }
        const timeoutSignal = AbortSignal.timeout(timeoutMs);
        this.activeRequestCount += 1;
        try {
            return await this.requestCompletion(messages, AbortSignal.any([signal, timeoutSignal]));
        } catch (error) {
            signal.throwIfAborted();
            if (!timeoutSignal.aborted) {
                this.suspendRequests(error instanceof z.ZodError ? 'the response is no chat completion' : (error as Error).message);
            } else if (timeoutMs >= MIN_FAILURE_TIMEOUT_MS) {
                this.suspendRequests(`no reply within ${timeoutMs} ms`);
            }
            return undefined;
        } finally {
            this.activeRequestCount -= 1;
        }
    }

    private async requestCompletion(messages: ChatMessage[], signal: AbortSignal): Promise<string | undefined> {
        const route = new URL(this.baseUrl).pathname === '/' ? '/v1/chat/completions' : '/chat/completions';
        const body = { model: this.model, messages, temperature: 0, stream: false };
        // Without `proxy: false`, axios would send the user's text through the host in HTTP_PROXY.
        const response = await axios.post(route, body, {
            baseURL: this.baseUrl,
            proxy: false,
            signal,
            maxContentLength: MAX_RESPONSE_BYTES,
        });
        const [choice] = completionSchema.parse(response.data).choices;
        return choice.finish_reason === 'stop' ? choice.message.content : undefined;
    }

    private suspendRequests(cause: string): void {
        this.suspendedUntil = Date.now() + SUSPENSION_MS;
        this.logger.warn(`The LLM is not used for ${SUSPENSION_MS} ms: ${cause}`);
    }
}
