import type { FastifyBaseLogger } from 'fastify';
import type { OcrResponse } from '~/modules/api/schemas/ocr';
import { createOverloadError } from '../http/http-error';
import { RecognizerProcess, type RecognitionTask } from './recognizer-process';

export interface OcrLimits {
    /** The number of images that may wait while one is recognized. */
    maxQueueLength: number;
    taskTimeoutMs: number;
    /** The time without images after which the recognizer's memory is released. */
    idleTimeoutMs: number;
}

interface QueueEntry {
    task: RecognitionTask;
    resolve(response: OcrResponse): void;
    reject(error: unknown): void;
}

/** Recognizes one image at a time, in a process that starts on demand and is replaced when it dies or hangs. */
export class OcrService {
    private queue: QueueEntry[] = [];
    private activeEntry?: QueueEntry;
    private recognizer?: RecognizerProcess;
    private stopTimer?: NodeJS.Timeout;

    constructor(
        private readonly languageDirectory: string,
        private readonly limits: OcrLimits,
        private readonly logger: FastifyBaseLogger,
    ) {}

    async recognizeImage(task: RecognitionTask, signal: AbortSignal): Promise<OcrResponse> {
        signal.throwIfAborted();
        if (this.queue.length >= this.limits.maxQueueLength) {
            throw createOverloadError('text recognition');
        }
        return new Promise((resolve, reject) => {
            const entry = { task, resolve, reject };
            signal.addEventListener('abort', () => this.cancelEntry(entry, signal.reason));
            this.queue.push(entry);
            if (!this.activeEntry) {
                void this.drainQueue();
            }
        });
    }

    /** Starts nothing when a recognizer is already running. */
    startRecognizer(): RecognizerProcess {
        if (!this.recognizer?.isRunning) {
            this.recognizer = new RecognizerProcess(this.languageDirectory, this.logger);
            this.scheduleStop(this.limits.idleTimeoutMs);
        }
        return this.recognizer;
    }

    stopRecognizer(): void {
        clearTimeout(this.stopTimer);
        this.recognizer?.stop();
    }

    private cancelEntry(entry: QueueEntry, reason: unknown): void {
        entry.reject(reason);
        this.queue = this.queue.filter(queuedEntry => queuedEntry !== entry);
        if (entry === this.activeEntry) {
            this.stopRecognizer();
        }
    }

    private scheduleStop(delayMs: number): void {
        clearTimeout(this.stopTimer);
        this.stopTimer = setTimeout(() => this.stopRecognizer(), delayMs).unref();
    }

    private async drainQueue(): Promise<void> {
        while ((this.activeEntry = this.queue.shift())) {
            await this.runTask(this.activeEntry.task).then(this.activeEntry.resolve, this.activeEntry.reject);
        }
        this.scheduleStop(this.limits.idleTimeoutMs);
    }

    private async runTask(task: RecognitionTask): Promise<OcrResponse> {
        const recognizer = this.startRecognizer();
        this.scheduleStop(this.limits.taskTimeoutMs);
        return recognizer.runTask(task);
    }
}
