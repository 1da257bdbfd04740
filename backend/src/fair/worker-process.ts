import { fork, type ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { Refusal } from '../http/refusal.ts';
import { MapData } from '../map-data/map-data.ts';
import { packagePath } from '../settings/package-path.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import type { Caller } from './caller.ts';
import type { Jobs, WorkerSetup } from './jobs.ts';
import { SET_UP, toError, type Order, type Outcome } from './messages.ts';

const ENTRY = packagePath(import.meta.url.endsWith('.ts') ? 'src/worker.ts' : 'dist/worker.mjs');

/** Left alone, V8 lets a busy process gather hundreds of megabytes of garbage. */
const V8_OPTIONS = ['--max-semi-space-size=16', '--heap-growing-percent=40'];

/**
 * Ten steps below the API's, a tenth of its share of a busy core. At the lowest it would get a
 * seventieth, and any other busy program on the machine would switch routing off.
 */
const PRIORITY = Math.min(getPriority() + 10, constants.priority.PRIORITY_LOW);

interface Running {
  child: ChildProcess;
  ready: Promise<unknown>;
}

function workerFault(cause: unknown): Refusal {
  return new Refusal('unavailable', 'The work was cut short. Try again.', { cause });
}

/**
 * Runs the jobs of `worker.ts` in a second process. Unlike a thread, a process has a priority and a
 * thread pool of its own: Valhalla can use every core, and still gives way at once to the API, its
 * gzip and its DNS. A crash there costs only the jobs in hand, and the next job starts it again.
 */
@Injectable()
export class WorkerProcess implements OnApplicationBootstrap, OnApplicationShutdown {
  private readonly setup: WorkerSetup;
  private readonly awaited = new Map<number, PromiseWithResolvers<unknown>>();
  private readonly firstStart: Promise<unknown>;
  private running?: Running;
  private lastId = SET_UP;

  /** It loads while the rest of the API does. */
  constructor(@Inject(SETTINGS) settings: Settings, mapData: MapData) {
    this.setup = { settings, mapData };
    this.running = this.start();
    this.firstStart = this.running.ready;
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.firstStart;
  }

  onApplicationShutdown(): void {
    this.running?.child.kill('SIGKILL');
  }

  /** Starts the worker again if it has ended, and refuses if that fails. */
  async ready(): Promise<ChildProcess> {
    const { child, ready } = (this.running ??= this.start());
    await ready.catch(cause => Promise.reject(workerFault(cause)));
    return child;
  }

  /** Settles only once the work has stopped, so a hang-up frees no turn that is still in use. */
  async run<Name extends keyof Jobs>(
    job: Name,
    input: Parameters<Jobs[Name]>[0],
    { account, hangUp }: Caller,
  ): Promise<Awaited<ReturnType<Jobs[Name]>>> {
    const child = await this.ready();
    hangUp.throwIfAborted();
    const id = ++this.lastId;
    const stop = (): boolean => child.send({ type: 'hangUp', id } satisfies Order);
    hangUp.addEventListener('abort', stop);
    child.send({ type: 'run', id, job, input, account } satisfies Order);
    return (await this.outcomeOf(id).finally(() => {
      hangUp.removeEventListener('abort', stop);
      hangUp.throwIfAborted();
    })) as Awaited<ReturnType<Jobs[Name]>>;
  }

  private start(): Running {
    const child = fork(ENTRY, {
      serialization: 'advanced',
      execArgv: [...V8_OPTIONS, ...process.execArgv],
    });
    // A failure to start it or to write to it is followed by its end.
    child.on('error', () => undefined);
    child.once('close', (status, signal) => {
      this.running = undefined;
      const cause = Object.assign(new Error('The worker ended'), { code: signal ?? status });
      this.awaited.forEach(({ reject }, id) => reject(id === SET_UP ? cause : workerFault(cause)));
    });
    child.on('message', (outcome: Outcome) => {
      const { resolve, reject } = this.awaited.get(outcome.id)!;
      return 'failure' in outcome ? reject(toError(outcome.failure)) : resolve(outcome.result);
    });
    if (child.pid) {
      // At once, since on Linux only the threads that it has yet to start inherit this.
      setPriority(child.pid, PRIORITY);
      child.send(this.setup);
    }
    const ready = this.outcomeOf(SET_UP);
    ready.catch(() => child.kill('SIGKILL'));
    return { child, ready };
  }

  private outcomeOf(id: number): Promise<unknown> {
    const outcome = Promise.withResolvers();
    this.awaited.set(id, outcome);
    return outcome.promise.finally(() => this.awaited.delete(id));
  }
}
