/** Runs asynchronous tasks one at a time, in the order of their arrival. */
export class TaskQueue {
    private lastTask: Promise<unknown> = Promise.resolve();

    enqueue<T>(task: () => Promise<T>): Promise<T> {
        const result = this.lastTask.then(task);
        this.lastTask = result.catch(() => undefined);
        return result;
    }
}
