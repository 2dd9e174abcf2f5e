import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTaskQueue } from '~/utils/task-queue';

test('a task starts after the earlier one has finished', async () => {
    const enqueueTask = createTaskQueue();
    const events: string[] = [];

    enqueueTask(() => setImmediate().then(() => events.push('first')));
    await enqueueTask(() => events.push('second'));

    expect(events).toEqual(['first', 'second']);
});

test('a failure rejects only its own task', async () => {
    const enqueueTask = createTaskQueue();

    const results = await Promise.allSettled([enqueueTask(() => Promise.reject(new Error('failed'))), enqueueTask(() => 'done')]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
