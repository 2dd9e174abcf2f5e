import { constants } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_QUEUE_LENGTH, ProcessSupervisor } from '~/server/speech/process/process-supervisor';
import { createTestContext } from '~/test/support/test-context';
import type { ScriptedRequest, ScriptedResult } from './scripted-process';

async function startSupervisor() {
    const { app, context } = await createTestContext();
    onTestFinished(() => app.close());
    const writeLog = vi.fn();
    const logger = { ...context.logger, info: writeLog, warn: writeLog, error: writeLog };
    const supervisor = await ProcessSupervisor.start<ScriptedRequest, ScriptedResult>(
        { name: 'synthesis', scriptPath: path.join(__dirname, 'scripted-process.ts'), models: undefined },
        { ...context, logger },
    );
    const runAction = (action: ScriptedRequest['action'], text?: string, signal = new AbortController().signal) =>
        supervisor.runRequest({ action, text }, signal);

    /** Keeps the process busy until the returned function is called. */
    async function blockProcess() {
        const controller = new AbortController();
        runAction('waitForCancellation', '', controller.signal).catch(() => undefined);
        await setImmediate();
        return () => controller.abort();
    }

    return { app, writeLog, runAction, blockProcess };
}

test('gives each concurrent request its own result', async () => {
    const { runAction } = await startSupervisor();
    const results = await Promise.all(['a', 'b', 'c'].map(text => runAction('echo', text)));
    expect(results.map(result => result.text)).toEqual(['a', 'b', 'c']);
});

test('runs the process at the lowest priority', async () => {
    const { runAction } = await startSupervisor();
    expect((await runAction('echo')).priority).toBe(constants.priority.PRIORITY_LOW);
});

test('a crash fails the request in flight and not the queued one', async () => {
    const { runAction } = await startSupervisor();
    expect(await Promise.allSettled([runAction('crash'), runAction('echo', 'queued')])).toMatchObject([
        { reason: { statusCode: 503, code: 'interrupted' } },
        { value: { text: 'queued' } },
    ]);
});

test('replaces a process that is killed while idle', async () => {
    const { runAction, writeLog } = await startSupervisor();
    const { pid } = await runAction('echo');
    process.kill(pid, 'SIGKILL');
    await vi.waitFor(() => expect(writeLog).toHaveBeenCalledWith(expect.stringContaining('SIGKILL')), 30_000);
    expect((await runAction('echo')).pid).not.toBe(pid);
});

test('refuses a request when the queue is full', async () => {
    const { runAction, blockProcess } = await startSupervisor();
    const unblockProcess = await blockProcess();
    const queuedRequests = Array.from({ length: MAX_QUEUE_LENGTH }, () => runAction('echo'));

    await expect(runAction('echo')).rejects.toMatchObject({ statusCode: 503, code: 'overloaded' });
    unblockProcess();
    await Promise.all(queuedRequests);
});

test('never runs a request that is cancelled in the queue', async () => {
    const { runAction, blockProcess } = await startSupervisor();
    const unblockProcess = await blockProcess();
    const controller = new AbortController();
    const cancelledRequest = runAction('echo', '', controller.signal);
    controller.abort();
    await expect(cancelledRequest).rejects.toMatchObject({ name: 'AbortError' });

    unblockProcess();
    expect((await runAction('echo')).requestCount).toBe(2);
});

test('stops a cancelled request in flight without restarting the process', async () => {
    const { runAction, blockProcess } = await startSupervisor();
    const { pid } = await runAction('echo');
    const cancelRequest = await blockProcess();
    cancelRequest();
    expect((await runAction('echo')).pid).toBe(pid);
});

test('keeps the message of a thrown error in the process', async () => {
    const { runAction } = await startSupervisor();
    await expect(runAction('throw', 'private text')).rejects.toMatchObject({
        name: 'RangeError',
        message: 'The synthesis process threw an error',
    });
});

test('does not log what the process prints during a request', async () => {
    const { runAction, writeLog } = await startSupervisor();
    await Promise.allSettled([runAction('crash', 'private text'), runAction('echo', 'private text')]);
    expect(writeLog.mock.calls).toEqual([['The synthesis process ended with status 1, and is restarting']]);
});

test('ends the process when the server closes', async () => {
    const { app, runAction } = await startSupervisor();
    const { pid } = await runAction('echo');
    await app.close();
    await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 30_000);
});

test.each(['SIGINT', 'SIGTERM'])('keeps the process through a %s to the process group', async signalName => {
    const { runAction } = await startSupervisor();
    const { pid } = await runAction('echo');

    process.kill(pid, signalName);

    expect((await runAction('echo')).pid).toBe(pid);
});
