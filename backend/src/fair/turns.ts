import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { Refusal } from '../http/refusal.ts';
import type { Caller } from './caller.ts';

const RETRY = { retryAfterSeconds: 2 };

export interface TurnLimits {
  /** Turns under way, in all and for each account. */
  atOnce: number;
  atOnceEach?: number;
  /** Turns that an account gets even past `atOnce`, where slow clients could hold all of those. */
  assuredEach?: number;
  /** Turns waited for, in all and by each account. More are refused. */
  waiting?: number;
  waitingEach?: number;
}

interface Waiter {
  start(): void;
  refuse(reason: unknown): void;
}

interface Queue {
  account: string;
  running: number;
  waiters: Waiter[];
}

/**
 * Shares something scarce between accounts. A free turn goes to the account that holds the fewest,
 * and among those to the one that has waited longest, so asking for more gains an account nothing.
 */
export class Turns {
  private readonly limits: Required<TurnLimits>;
  /** The account that was served last comes last. */
  private readonly queues = new Map<string, Queue>();
  private running = 0;
  private waiting = 0;

  constructor(limits: TurnLimits) {
    const none = { atOnceEach: Infinity, assuredEach: 0, waiting: Infinity, waitingEach: Infinity };
    this.limits = { ...none, ...limits };
  }

  async run<Result>(caller: Caller, work: () => Promise<Result>): Promise<Result> {
    const endTurn = await this.take(caller);
    try {
      return await work();
    } finally {
      endTurn();
    }
  }

  /** Waits for a turn, unless the caller hangs up, and gives the function that ends it. */
  async take({ account, hangUp }: Caller): Promise<() => void> {
    hangUp.throwIfAborted();
    const queue = this.queues.get(account) ?? { account, running: 0, waiters: [] };
    const { promise, resolve: start, reject: refuse } = Promise.withResolvers<void>();
    const waiter = { start, refuse };
    this.queues.set(account, queue);
    queue.waiters.push(waiter);
    this.waiting++;
    this.startNext();
    this.refuseExcess(queue);

    const leave = (): void => this.drop(queue, waiter, hangUp.reason);
    hangUp.addEventListener('abort', leave);
    await promise.finally(() => hangUp.removeEventListener('abort', leave));
    return () => {
      queue.running--;
      this.running--;
      this.sendToBack(queue);
      this.startNext();
    };
  }

  private startNext(): void {
    const { atOnce, atOnceEach, assuredEach } = this.limits;
    while (this.waiting > 0) {
      const most = this.running < atOnce ? atOnceEach : assuredEach;
      const mayStart = [...this.queues.values()].filter(
        ({ running, waiters }) => waiters.length > 0 && running < most,
      );
      const next = minBy(mayStart, ({ running }) => running);
      if (!next) {
        return;
      }
      next.waiters.shift()!.start();
      next.running++;
      this.running++;
      this.waiting--;
      this.sendToBack(next);
    }
  }

  /** When all queues together are too long, the longest gives way, so a newcomer still gets in. */
  private refuseExcess(joined: Queue): void {
    if (joined.waiters.length > this.limits.waitingEach) {
      const message = 'This account has too many requests open. Try again when some are answered.';
      this.drop(joined, joined.waiters.at(-1)!, new Refusal('rate_limited', message, RETRY));
    } else if (this.waiting > this.limits.waiting) {
      const longest = maxBy([joined, ...this.queues.values()], ({ waiters }) => waiters.length);
      const message = 'The server has too much to do. Try again shortly.';
      this.drop(longest, longest.waiters.at(-1)!, new Refusal('rate_limited', message, RETRY));
    }
  }

  private drop(queue: Queue, waiter: Waiter, reason: unknown): void {
    const at = queue.waiters.indexOf(waiter);
    if (at >= 0) {
      queue.waiters.splice(at, 1);
      this.waiting--;
      waiter.refuse(reason);
      if (isIdle(queue)) {
        this.queues.delete(queue.account);
      }
    }
  }

  private sendToBack(queue: Queue): void {
    this.queues.delete(queue.account);
    if (!isIdle(queue)) {
      this.queues.set(queue.account, queue);
    }
  }
}

function isIdle({ running, waiters }: Queue): boolean {
  return running === 0 && waiters.length === 0;
}
