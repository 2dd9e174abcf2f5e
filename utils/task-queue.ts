export type EnqueueTask = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. A task that fails does not stop the later ones. */
export function createTaskQueue(): EnqueueTask {
    let lastTask: Promise<unknown> = Promise.resolve();
    return task => {
        const result = lastTask.then(task);
        lastTask = result.catch(() => undefined);
        return result;
    };
}
