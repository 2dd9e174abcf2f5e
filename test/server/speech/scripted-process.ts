// A child process whose behavior each request chooses.
import { writeSync } from 'node:fs';
import { getPriority } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { serveRequests } from '~/server/speech/process/serve-requests';

export interface ScriptedRequest {
    action: 'echo' | 'waitForCancellation' | 'crash' | 'throw';
    text?: string;
}

export interface ScriptedResult {
    text?: string;
    pid: number;
    priority: number;
    requestCount: number;
}

let requestCount = 0;

async function handleRequest({ action, text }: ScriptedRequest, signal: AbortSignal): Promise<ScriptedResult> {
    requestCount++;
    writeSync(2, `${text}\n`);
    if (action === 'waitForCancellation') {
        await sleep(600_000, undefined, { signal });
    } else if (action === 'crash') {
        process.exit(1);
    } else if (action === 'throw') {
        throw new RangeError(text);
    }
    return { text, pid: process.pid, priority: getPriority(), requestCount };
}

serveRequests(() => handleRequest);
