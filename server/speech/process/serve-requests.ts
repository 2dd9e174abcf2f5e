import { availableParallelism, constants, setPriority } from 'node:os';
import { setImmediate } from 'node:timers/promises';
import { exitWithParent } from '~/server/exit-with-parent';
import type { ChildMessage, ParentMessage } from './messages';

const MAX_THREAD_COUNT = 4;
export const INFERENCE_THREAD_COUNT = Math.min(Math.ceil(availableParallelism() / 2), MAX_THREAD_COUNT);

export type RequestHandler<Request, Result> = (request: Request, signal: AbortSignal) => Promise<Result>;

/** Yields to the event loop so that a `cancel` message can arrive, and throws when `signal` has aborted. */
export async function checkCancellation(signal: AbortSignal): Promise<void> {
    await setImmediate(undefined, { signal });
}

function sendMessage(message: ChildMessage<unknown>): void {
    process.send?.(message);
}

/**
 * The main function of a child process started by `ModelProcess`.
 *
 * Linux sets the priority of one thread, and new threads inherit it. Handlers therefore use the synchronous sherpa-onnx functions: the
 * asynchronous ones run on libuv's threads, which may predate this call.
 */
export function serveRequests<Models, Request, Result>(loadHandler: (models: Models) => RequestHandler<Request, Result>): void {
    setPriority(constants.priority.PRIORITY_LOW);
    exitWithParent();
    let handleRequest: RequestHandler<Request, Result>;
    let cancellation = new AbortController();

    process.on('message', (message: ParentMessage<Models, Request>) => {
        switch (message.type) {
            case 'load':
                handleRequest = loadHandler(message.models);
                sendMessage({ type: 'success', result: undefined });
                break;
            case 'run':
                cancellation = new AbortController();
                handleRequest(message.request, cancellation.signal).then(
                    result => sendMessage({ type: 'success', result }),
                    (error: Error) => sendMessage({ type: 'failure', errorName: error.name }),
                );
                break;
            case 'cancel':
                cancellation.abort();
                break;
        }
    });
}
