import type { FastifyBaseLogger } from 'fastify';
import type { OcrResponse } from '~/modules/api/schemas/ocr';
import { SerialQueue } from '../serial-queue';
import { RecognizerProcess, type RecognitionTask } from './recognizer-process';

export interface OcrLimits {
    /** The number of images that may wait while one is recognized. */
    maxQueueLength: number;
    taskTimeoutMs: number;
    /** The time without images after which the recognizer's memory is released. */
    idleTimeoutMs: number;
}

/** Recognizes one image at a time, in a process that starts on demand and is replaced when it dies or hangs. */
export class OcrService {
    private readonly queue: SerialQueue;
    private recognizer?: RecognizerProcess;
    private stopTimer?: NodeJS.Timeout;

    constructor(
        private readonly languageDirectory: string,
        private readonly limits: OcrLimits,
        private readonly logger: FastifyBaseLogger,
    ) {
        this.queue = new SerialQueue('text recognition', limits.maxQueueLength);
    }

    recognizeImage(task: RecognitionTask, signal: AbortSignal): Promise<OcrResponse> {
        return this.queue.runTask(() => this.runRecognizer(task, signal), signal);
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

    private scheduleStop(delayMs: number): void {
        clearTimeout(this.stopTimer);
        this.stopTimer = setTimeout(() => this.stopRecognizer(), delayMs).unref();
    }

    private async runRecognizer(task: RecognitionTask, signal: AbortSignal): Promise<OcrResponse> {
        const recognizer = this.startRecognizer();
        const cancelTask = (): void => recognizer.stop();
        signal.addEventListener('abort', cancelTask);
        this.scheduleStop(this.limits.taskTimeoutMs);
        try {
            return await recognizer.runTask(task);
        } finally {
            signal.removeEventListener('abort', cancelTask);
            this.scheduleStop(this.limits.idleTimeoutMs);
        }
    }
}
