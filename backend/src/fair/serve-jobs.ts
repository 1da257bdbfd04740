import { once } from 'node:events';
import type { Caller } from './caller.ts';
import { SET_UP, toFailure, type Order, type Outcome } from './messages.ts';

type Job = (input: never, caller: Caller) => Promise<unknown>;

async function report(id: number, work: () => Promise<unknown>): Promise<void> {
  const outcome: Outcome = await work().then(
    result => ({ id, result }),
    error => ({ id, failure: toFailure(error) }),
  );
  process.send!(outcome);
}

/** The worker's side of `WorkerProcess`: runs the jobs that the API orders, as long as it lives. */
export async function serveJobs<Setup, Name extends string>(
  setUp: (setup: Setup) => Promise<Record<Name, Job>>,
): Promise<void> {
  // A terminal or systemd signals both processes, and the API still has requests to finish.
  process.on('SIGINT', () => undefined).on('SIGTERM', () => undefined);
  // There is nothing to save, and an orderly exit would wait for the routes under way.
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

  const [setup] = await once(process, 'message');
  await report(SET_UP, async () => {
    const jobs: Record<string, Job> = await setUp(setup);
    const running = new Map<number, AbortController>();
    process.on('message', async (order: Order) => {
      if (order.type === 'hangUp') {
        return running.get(order.id)?.abort();
      }
      const { id, job, input, account } = order;
      const hangUp = new AbortController();
      running.set(id, hangUp);
      await report(id, async () => jobs[job]!(input as never, { account, hangUp: hangUp.signal }));
      running.delete(id);
    });
  });
}
