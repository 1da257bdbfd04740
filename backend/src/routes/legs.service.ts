import { Injectable } from '@nestjs/common';
import type { LegAnswer, LegsRequest } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../http/refusal.ts';
import { PlaceIndex } from '../places/place-index.ts';
import type { LegQuestion } from './engine/route-query.ts';
import { RoutingEngine } from './engine/routing-engine.ts';
import { FairQueue } from './fair-queue.ts';
import { computeLeg } from './leg/compute-leg.ts';

export const MAX_WAITING_REQUESTS = 200;
const CACHE_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 400;
const RETRY_AFTER_SECONDS = 5;

const [OPENING, COMMA, CLOSING] = [Buffer.from('{"legs":['), Buffer.from(','), Buffer.from(']}')];

@Injectable()
export class LegsService {
  private readonly queue: FairQueue;
  /** Each leg as the JSON that is sent. Asking for one that is under way joins that work. */
  private readonly cache: LRUCache<string, Uint8Array, LegQuestion>;

  constructor(engine: RoutingEngine, places: PlaceIndex) {
    this.queue = new FairQueue(engine.concurrency);
    this.cache = new LRUCache({
      maxSize: CACHE_BYTES,
      sizeCalculation: json => json.byteLength + ENTRY_OVERHEAD_BYTES,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context }) =>
        new TextEncoder().encode(JSON.stringify(await computeLeg(context, engine, places))),
    });
  }

  /** One answer for each pair, in order. */
  async legs(request: LegsRequest): Promise<LegAnswer[]> {
    return JSON.parse((await this.legsAsJson(request)).toString()).legs;
  }

  /** A `LegsAnswer`, ready to send. The signal drops the pairs that are still waiting. */
  async legsAsJson({ pairs, vehicle, avoid }: LegsRequest, signal?: AbortSignal): Promise<Buffer> {
    const questions = pairs.map(({ from, to }) => ({ from, to, vehicle, avoid }));
    const keys = questions.map(cacheKey);
    const legs = new Map(keys.map(key => [key, this.cache.get(key)]));
    // Longest first, so that the threads finish together.
    const tasks = questions
      .filter((_, index) => !legs.get(keys[index]!))
      .sort((a, b) => straightLineKm(b.from, b.to) - straightLineKm(a.from, a.to))
      .map(question => async () => {
        const key = cacheKey(question);
        legs.set(key, await this.cache.forceFetch(key, { context: question }));
      });
    if (tasks.length > 0) {
      await this.runInTurn(tasks, signal);
    }
    return Buffer.concat([
      OPENING,
      ...keys.flatMap(key => [COMMA, legs.get(key)!]).slice(1),
      CLOSING,
    ]);
  }

  private async runInTurn(tasks: (() => Promise<void>)[], signal?: AbortSignal): Promise<void> {
    if (this.queue.waitingBatches >= MAX_WAITING_REQUESTS) {
      throw unavailable('Too many routes are being worked out. Try again shortly.');
    }
    await this.queue.run(tasks, signal).catch(cause => {
      throw unavailable('The routing engine is not answering. Try again shortly.', cause);
    });
  }
}

function cacheKey({ from, to, vehicle, avoid }: LegQuestion): string {
  return [from.lat, from.lon, to.lat, to.lon, vehicle, ...new Set(avoid.toSorted())].join();
}

function unavailable(message: string, cause?: unknown): Refusal {
  return new Refusal('unavailable', message, { cause, retryAfterSeconds: RETRY_AFTER_SECONDS });
}
