type Task = () => Promise<void>;

/** Runs batches of tasks a few at a time, taking one task from each waiting batch in turn. */
export class FairQueue {
  /** What is left of each batch. The first has the next turn. */
  private readonly batches = new Set<Task[]>();
  private running = 0;

  constructor(private readonly concurrency: number) {}

  get waitingBatches(): number {
    return this.batches.size;
  }

  /** After a failure or an abort, the tasks not yet started never are. */
  run(tasks: readonly Task[], signal?: AbortSignal): Promise<unknown> {
    const batch: Task[] = [];
    const outcomes = tasks.map(
      task =>
        new Promise<void>((resolve, reject) => {
          batch.push(async () => {
            try {
              signal?.throwIfAborted();
              resolve(await task());
            } catch (error) {
              this.batches.delete(batch);
              reject(error);
            }
          });
          this.batches.add(batch);
        }),
    );
    this.startTasks();
    return Promise.all(outcomes);
  }

  private startTasks(): void {
    // A set's iterator also visits what is added meanwhile, so this goes round and round.
    for (const batch of this.batches) {
      if (this.running >= this.concurrency) {
        return;
      }
      const task = batch.shift()!;
      this.batches.delete(batch);
      if (batch.length > 0) {
        this.batches.add(batch);
      }
      this.running++;
      void task().finally(() => {
        this.running--;
        this.startTasks();
      });
    }
  }
}
