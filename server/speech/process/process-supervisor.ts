import { createOverloadError } from '~/server/http/http-error';
import type { ServerContext } from '~/server/server-context';
import { ModelProcess, type ModelProcessOptions } from './model-process';

/** At a second or two for each request, more would wait longer than the app's 15 s timeout. */
export const MAX_QUEUE_LENGTH = 8;

/** Queues requests for a `ModelProcess`, and replaces the process when it ends. Only the request in flight fails with it. */
export class ProcessSupervisor<Request, Result> {
    private currentProcess?: Promise<ModelProcess<Request, Result>>;
    /** The waiting jobs, in order of arrival. */
    private readonly queue = new Set<() => Promise<void>>();
    private isDraining = false;

    private constructor(
        private readonly options: ModelProcessOptions,
        private readonly context: ServerContext,
    ) {}

    /** Resolves once the first process has loaded its models. */
    static async start<Request, Result>(options: ModelProcessOptions, context: ServerContext): Promise<ProcessSupervisor<Request, Result>> {
        const supervisor = new ProcessSupervisor<Request, Result>(options, context);
        await supervisor.getProcess();
        return supervisor;
    }

    /** Throws a 503 when the queue is full. */
    assertCapacity(): void {
        if (this.queue.size >= MAX_QUEUE_LENGTH) {
            throw createOverloadError(this.options.name);
        }
    }

    async runRequest(request: Request, signal: AbortSignal): Promise<Result> {
        signal.throwIfAborted();
        this.assertCapacity();
        return new Promise((resolve, reject) => {
            const runJob = (): Promise<void> =>
                this.getProcess()
                    .then(modelProcess => modelProcess.runRequest(request, signal))
                    .then(resolve, reject);
            signal.addEventListener('abort', () => {
                this.queue.delete(runJob);
                reject(signal.reason);
            });
            this.queue.add(runJob);
            void this.drainQueue();
        });
    }

    private async drainQueue(): Promise<void> {
        if (this.isDraining) {
            return;
        }
        this.isDraining = true;
        // Iteration over a Set also visits the jobs that are added meanwhile.
        for (const runJob of this.queue) {
            this.queue.delete(runJob);
            await runJob();
        }
        this.isDraining = false;
    }

    /** After a failed start, the next request tries again, so a process that cannot load does not restart in a loop. */
    private getProcess(): Promise<ModelProcess<Request, Result>> {
        this.currentProcess ??= this.startProcess().catch(error => {
            this.currentProcess = undefined;
            throw error;
        });
        return this.currentProcess;
    }

    private async startProcess(): Promise<ModelProcess<Request, Result>> {
        this.context.shutdownSignal.throwIfAborted();
        const modelProcess = new ModelProcess<Request, Result>(this.options, this.context);
        await modelProcess.loadModels();
        void modelProcess.exited.then(cause => this.replaceProcess(cause));
        return modelProcess;
    }

    private replaceProcess(exitCause: string): void {
        const { logger, shutdownSignal } = this.context;
        this.currentProcess = undefined;
        if (!shutdownSignal.aborted) {
            logger.error(`The ${this.options.name} process ended with ${exitCause}, and is restarting`);
            this.getProcess().catch((error: Error) => logger.error(error.message));
        }
    }
}
