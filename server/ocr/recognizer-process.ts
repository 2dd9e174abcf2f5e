import type { FastifyBaseLogger } from 'fastify';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { OcrResponse } from '~/modules/api/schemas/ocr';
import type { Language } from '~/modules/language';
import { HttpError } from '../http/http-error';
import { TYPESCRIPT_EXEC_ARGV } from '../typescript-loader';
import { createInvalidImageError } from './validate-image';

export interface RecognitionTask {
    file: Uint8Array;
    language: Language;
}

export type RecognitionResult = OcrResponse | Error | 'invalid_image';

/**
 * The child process that recognizes one image at a time. A process, unlike a thread, returns all of its native and WebAssembly
 * memory when it ends, and can be stopped in the middle of a libvips call.
 */
export class RecognizerProcess {
    private readonly child: ChildProcess;
    private readonly lifetime = new AbortController();

    constructor(languageDirectory: string, logger: FastifyBaseLogger) {
        this.child = fork(path.join(__dirname, 'recognizer-main.ts'), [languageDirectory], {
            // Both limits keep each thread from reserving memory of its own.
            execArgv: [...TYPESCRIPT_EXEC_ARGV, '--max-semi-space-size=4'],
            env: { ...process.env, MALLOC_ARENA_MAX: '2' },
            serialization: 'advanced',
            // Tesseract's diagnostics may quote recognized text.
            stdio: 'ignore',
        });
        this.child.on('error', () => this.stop());
        this.child.on('exit', (exitCode, signal) => {
            if (this.isRunning) {
                logger.warn({ exitCode, signal }, 'The text recognizer ended unexpectedly');
            }
            this.stop();
        });
    }

    get isRunning(): boolean {
        return !this.lifetime.signal.aborted;
    }

    /** Rejects with a 503 when the process ends before it answers. */
    async runTask(task: RecognitionTask): Promise<OcrResponse> {
        this.child.send(task);
        const [result]: RecognitionResult[] = await once(this.child, 'message', { signal: this.lifetime.signal }).catch(() => {
            throw new HttpError(503, 'recognizer_stopped', 'Text recognition stopped before it finished the image');
        });
        if (result === 'invalid_image') {
            throw createInvalidImageError();
        }
        if (result instanceof Error) {
            this.stop();
            throw result;
        }
        return result;
    }

    stop(): void {
        this.lifetime.abort();
        this.child.kill('SIGKILL');
    }
}
