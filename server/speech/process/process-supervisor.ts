import { SerialQueue } from '~/server/serial-queue';
import type { ServerContext } from '~/server/server-context';
import { ModelProcess, type ModelProcessOptions } from './model-process';

/** At a second or two for each request, more would wait longer than the app's 15 s timeout. */
export const MAX_QUEUE_LENGTH = 8;

/** Queues requests for a `ModelProcess`, and replaces the process when it ends. Only the request in flight fails with it. */
export class ProcessSupervisor<Request, Result> {
    private currentProcess?: Promise<ModelProcess<Request, Result>>;
    private readonly queue: SerialQueue;

    private constructor(
        private readonly options: ModelProcessOptions,
        private readonly context: ServerContext,
    ) {
        this.queue = new SerialQueue(options.name, MAX_QUEUE_LENGTH);
    }

    /** Resolves once the first process has loaded its models. */
    static async start<Request, Result>(options: ModelProcessOptions, context: ServerContext): Promise<ProcessSupervisor<Request, Result>> {
        const supervisor = new ProcessSupervisor<Request, Result>(options, context);
        await supervisor.getProcess();
        return supervisor;
    }

    /** Throws a 503 when the queue is full. */
    assertCapacity(): void {
        this.queue.assertCapacity();
    }

    runRequest(request: Request, signal: AbortSignal): Promise<Result> {
        return this.queue.runTask(async () => (await this.getProcess()).runRequest(request, signal), signal);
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
