import type { LegAnswer, LegsRequest, ShorterAnswer, WaysRequest } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import type { LegQuestion } from '@sulear/core/routing';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../fair/caller.ts';
import { Turns } from '../fair/turns.ts';
import { Refusal } from '../http/refusal.ts';
import type { RoutingEngine } from './engine/routing-engine.ts';
import { computeLeg } from './leg/compute-leg.ts';
import type { LegSources } from './leg/leg-sources.ts';
import { findShorterKm, findWays } from './ways/find-ways.ts';

/** Of all accounts together. It also bounds the finished legs that unfinished requests hold. */
export const MAX_WAITING_LEGS = 2000;
const CACHE_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 400;
const RETRY_AFTER_SECONDS = 5;

const [OPENING, COMMA, CLOSING] = [Buffer.from('{"legs":['), Buffer.from(','), Buffer.from(']}')];

export class LegsService {
  /** One turn is one plain leg, or one question to the engine of any longer work. */
  private readonly turns: Turns;
  /** Each leg as the JSON that is sent. Asking for one that is under way joins that work. */
  private readonly cache: LRUCache<string, Uint8Array, LegQuestion>;

  constructor(private readonly sources: LegSources) {
    this.turns = new Turns({ atOnce: sources.engine.concurrency, waiting: MAX_WAITING_LEGS });
    this.cache = new LRUCache({
      maxSize: CACHE_BYTES,
      sizeCalculation: json => json.byteLength + ENTRY_OVERHEAD_BYTES,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context }) =>
        new TextEncoder().encode(JSON.stringify(await computeLeg(context, sources))),
    });
  }

  /** One answer for each pair, in order. */
  async legs(request: LegsRequest, caller: Caller): Promise<LegAnswer[]> {
    return JSON.parse((await this.legsAsJson(request, caller)).toString()).legs;
  }

  /** A `LegsAnswer`, ready to send. A hang-up or a failure drops the pairs that are still waiting. */
  async legsAsJson(request: LegsRequest, caller: Caller): Promise<Buffer> {
    const questions = questionsOf(request);
    if (request.closed?.length) {
      const legs = await this.inTurns(caller, sources =>
        Promise.all(questions.map(question => computeLeg(question, sources))),
      );
      return Buffer.from(JSON.stringify({ legs }));
    }
    const keys = questions.map(cacheKey);
    const legs = new Map(keys.map(key => [key, this.cache.get(key)]));
    const failed = new AbortController();
    const hangUp = AbortSignal.any([caller.hangUp, failed.signal]);
    const fail = (error: unknown): void => failed.abort(error);
    const compute = (question: LegQuestion): Promise<unknown> =>
      this.cache.forceFetch(cacheKey(question), { context: question }).then(
        leg => legs.set(cacheKey(question), leg),
        cause => fail(engineFault(cause)),
      );
    await Promise.all(
      questions
        .filter((_, index) => !legs.get(keys[index]!))
        // Longest first, so that the threads finish together.
        .sort((a, b) => straightLineKm(b.from, b.to) - straightLineKm(a.from, a.to))
        .map(question =>
          this.turns.run({ account: caller.account, hangUp }, () => compute(question)).catch(fail),
        ),
    );
    failed.signal.throwIfAborted();
    return Buffer.concat([
      OPENING,
      ...keys.flatMap(key => [COMMA, legs.get(key)!]).slice(1),
      CLOSING,
    ]);
  }

  /** A `WaysAnswer`, ready to send. */
  async waysAsJson(request: WaysRequest, caller: Caller): Promise<Buffer> {
    const ways = await this.inTurns(caller, sources => findWays(request, sources));
    return Buffer.from(JSON.stringify({ ways }));
  }

  /** Nobody waits for these, so they take one turn at a time and the account's legs pass them. */
  shorter(request: LegsRequest, caller: Caller): Promise<ShorterAnswer> {
    return this.inTurns(caller, async ({ engine }) => {
      const shorterKm = [];
      for (const question of questionsOf(request)) {
        shorterKm.push(await findShorterKm(engine, question));
      }
      return { shorterKm };
    });
  }

  /** Runs work whose every question to the engine waits for a turn. Those left over are dropped. */
  private inTurns<Result>(
    { account, hangUp }: Caller,
    work: (sources: LegSources) => Promise<Result>,
  ): Promise<Result> {
    const ended = new AbortController();
    const caller = { account, hangUp: AbortSignal.any([hangUp, ended.signal]) };
    const inTurn = <Answer>(ask: () => Promise<Answer>): Promise<Answer> =>
      this.turns.run(caller, () => ask().catch(cause => Promise.reject(engineFault(cause))));
    const shared = this.sources.engine;
    const engine: RoutingEngine = {
      concurrency: shared.concurrency,
      traceLimits: shared.traceLimits,
      route: query => inTurn(() => shared.route(query)),
      trace: query => inTurn(() => shared.trace(query)),
    };
    return work({ ...this.sources, engine }).finally(() => ended.abort());
  }
}

function questionsOf({ pairs, vehicle, avoid, closed }: LegsRequest): LegQuestion[] {
  return pairs.map(pair => ({ ...pair, vehicle, avoid: pair.avoid ?? avoid, closed }));
}

function cacheKey({ from, to, via = [], vehicle, avoid }: LegQuestion): string {
  const points = [from, ...via, to].flatMap(({ lat, lon }) => [lat, lon]);
  return [...points, vehicle, ...new Set(avoid.toSorted())].join();
}

function engineFault(cause: unknown): Refusal {
  const message = 'The routing engine is not answering. Try again shortly.';
  return new Refusal('unavailable', message, { cause, retryAfterSeconds: RETRY_AFTER_SECONDS });
}
