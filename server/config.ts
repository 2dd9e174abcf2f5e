import { availableParallelism } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

const MAX_DEFAULT_WORKER_COUNT = 8;

const configSchema = z
    .object({
        HOST: z.string().default('127.0.0.1'),
        PORT: z.coerce.number().int().min(0).max(65535).default(8787),
        DATA_DIRECTORY: z
            .string()
            .default(path.join(__dirname, '..', '.data'))
            .transform(directory => path.resolve(directory)),
        RESOURCE_MIRROR: z.string().optional(),
        WORKER_COUNT: z.coerce.number().int().min(1).default(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
        RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
        /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
        TRUSTED_PROXIES: z.string().optional(),
        LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
        LLM_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
        LLM_MODEL: z.string().optional(),
        WHISPER_MODEL: z.enum(['small', 'turbo']).default('small'),
        /** A directory with the operator's own speech models, used instead of the downloads. */
        SPEECH_MODEL_DIRECTORY: z.string().optional(),
    })
    .refine(config => Boolean(config.LLM_BASE_URL) === Boolean(config.LLM_MODEL), 'LLM_BASE_URL and LLM_MODEL must be set together');

export type Config = z.infer<typeof configSchema>;

/** Reads the configuration from environment variables. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
    const parsed = configSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
    if (!parsed.success) {
        throw new Error(`Invalid configuration:\n${z.prettifyError(parsed.error)}`);
    }
    return parsed.data;
}
