type Job = () => Promise<void>;

/** Runs batches of tasks a few at a time, taking one task from each waiting batch in turn. */
export class FairQueue {
  /** What is left of each batch. The first has the next turn. */
  private readonly batches = new Set<Job[]>();
  private running = 0;

  constructor(private readonly concurrency: number) {}

  get waitingBatches(): number {
    return this.batches.size;
  }

  /** The results, in order. After a failure or an abort, the tasks not yet started never are. */
  async run<T>(tasks: (() => Promise<T>)[], signal?: AbortSignal): Promise<T[]> {
    const batch: Job[] = [];
    const results = tasks.map(task => {
      const { promise, resolve, reject } = Promise.withResolvers<T>();
      batch.push(async () =>
        signal?.aborted ? reject(signal.reason) : task().then(resolve, reject),
      );
      return promise;
    });
    if (batch.length > 0) {
      this.batches.add(batch);
      this.startJobs();
    }
    try {
      return await Promise.all(results);
    } finally {
      this.batches.delete(batch);
    }
  }

  private startJobs(): void {
    // A set's iterator also visits what is added meanwhile, so this goes round and round.
    for (const batch of this.batches) {
      if (this.running >= this.concurrency) {
        return;
      }
      const job = batch.shift()!;
      this.batches.delete(batch);
      if (batch.length > 0) {
        this.batches.add(batch);
      }
      this.running++;
      void job().finally(() => {
        this.running--;
        this.startJobs();
      });
    }
  }
}
