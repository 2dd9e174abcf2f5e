import { fork, type ChildProcess } from 'node:child_process';
import { clearTimeout, setTimeout } from 'node:timers';
import { HttpError } from '~/server/http/http-error';
import type { ServerContext } from '~/server/server-context';
import { TYPESCRIPT_EXEC_ARGV } from '~/server/typescript-loader';
import type { ChildMessage, ParentMessage } from './messages';

/** A process that has not answered after this time counts as hung, and is killed. */
const RESPONSE_TIMEOUT_MS = 300_000;

export interface ModelProcessOptions {
    name: 'transcription' | 'synthesis';
    /** A TypeScript file that calls `serveRequests`. */
    scriptPath: string;
    /** The argument of the script's `loadHandler`. */
    models: unknown;
}

/** One child process, which holds a model and handles one request at a time. */
export class ModelProcess<Request, Result> {
    /** Resolves to the signal or status with which the process ended. */
    readonly exited: Promise<string>;
    private readonly child: ChildProcess;

    constructor(
        private readonly options: ModelProcessOptions,
        private readonly context: ServerContext,
    ) {
        this.child = fork(options.scriptPath, {
            execArgv: TYPESCRIPT_EXEC_ARGV,
            serialization: 'advanced',
            stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
            signal: context.shutdownSignal,
            killSignal: 'SIGKILL',
        });
        this.exited = new Promise(resolve => {
            this.child.on('close', (status, signal) => resolve(signal ?? `status ${status}`));
            this.child.on('error', error => resolve(error.message));
        });
    }

    async loadModels(): Promise<void> {
        const { name, models } = this.options;
        // The native libraries print text and phonemes to stderr, so it is logged only until the first request can arrive.
        const logOutput = (output: Buffer): void => this.context.logger.warn(`Loading the ${name} models: ${output.toString().trim()}`);
        this.child.stderr?.on('data', logOutput);
        try {
            await this.exchangeMessages({ type: 'load', models });
        } catch {
            throw new Error(`The ${name} process ended with ${await this.exited} while loading its models. The server log has its output.`);
        } finally {
            this.child.stderr?.off('data', logOutput).resume();
        }
    }

    /** When `signal` aborts, the process stops after its current segment; the promise settles once the process is idle. */
    async runRequest(request: Request, signal: AbortSignal): Promise<Result> {
        const cancelRequest = (): void => void this.child.send({ type: 'cancel' });
        signal.throwIfAborted();
        signal.addEventListener('abort', cancelRequest);
        try {
            return await this.exchangeMessages({ type: 'run', request });
        } finally {
            signal.removeEventListener('abort', cancelRequest);
        }
    }

    private exchangeMessages(message: ParentMessage<unknown, Request>): Promise<Result> {
        const { child, options } = this;
        return new Promise((resolve, reject) => {
            const timer = setTimeout(() => child.kill('SIGKILL'), RESPONSE_TIMEOUT_MS);

            function stopListening(): void {
                clearTimeout(timer);
                child.off('message', handleResponse).off('close', handleExit);
            }
            function handleResponse(response: ChildMessage<Result>): void {
                stopListening();
                if (response.type === 'success') {
                    resolve(response.result);
                } else {
                    reject(Object.assign(new Error(`The ${options.name} process threw an error`), { name: response.errorName }));
                }
            }
            function handleExit(): void {
                stopListening();
                reject(new HttpError(503, 'interrupted', `The ${options.name} process ended during this request and is restarting`));
            }

            child.on('message', handleResponse).on('close', handleExit);
            // A failed send is reported after the exit, when the supervisor no longer hands out this process.
            child.send(message, error => error && this.exited.then(handleExit));
        });
    }
}
