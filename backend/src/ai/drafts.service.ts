import { Injectable } from '@nestjs/common';
import type { Draft, DraftAnswer, DraftRequest } from '@sulear/core/contract';
import { LRUCache } from 'lru-cache';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { digest } from '../auth/digest.ts';
import type { Caller } from '../fair/caller.ts';
import { WorkerProcess } from '../fair/worker-process.ts';
import { spend } from '../http/rate-limit.ts';
import { Refusal } from '../http/refusal.ts';
import { QuotaService } from './quota.service.ts';

const HOUR_SECONDS = 3600;
const FRUITLESS_TRIES_PER_HOUR = 12;
const MOST_DRAFTS_HELD = 2000;

/** Charges for the drafts that reach a traveller, and keeps the other tries from being endless. */
@Injectable()
export class DraftsService {
  private readonly fruitlessTries = new RateLimiterMemory({
    points: FRUITLESS_TRIES_PER_HOUR,
    duration: HOUR_SECONDS,
  });
  /** A signal that fades sends no hang-up, so a draft can be charged and never arrive. */
  private readonly paidFor = new LRUCache<string, Promise<Draft | null>>({
    max: MOST_DRAFTS_HELD,
    ttl: 24 * HOUR_SECONDS * 1000,
    ttlAutopurge: true,
  });

  constructor(
    private readonly quota: QuotaService,
    private readonly worker: WorkerProcess,
  ) {}

  async draft(userId: string, request: DraftRequest, caller: Caller): Promise<DraftAnswer> {
    // Without the request, which is not kept, the key leads to no account.
    const key = request.id && digest(JSON.stringify([userId, request]));
    const known = key && (await this.paidFor.get(key));
    if (known) {
      return { draft: known, ...(await this.quota.read(userId)) };
    }
    const answer = this.quota.spend(userId, async () => ({
      draft: await this.attempt(request, caller),
    }));
    if (key) {
      this.paidFor.set(
        key,
        answer.then(
          ({ draft }) => draft,
          () => null,
        ),
      );
    }
    return answer;
  }

  /** A try counts when it is abandoned or its prompt yields nothing, not when the server fails. */
  private async attempt(request: DraftRequest, caller: Caller): Promise<Draft> {
    await spend(this.fruitlessTries, caller.account);
    let isFruitless = false;
    try {
      return await this.worker.run('draft', request, caller);
    } catch (error) {
      isFruitless =
        caller.hangUp.aborted || (error instanceof Refusal && error.code === 'ai_failed');
      throw error;
    } finally {
      if (!isFruitless) {
        await this.fruitlessTries.reward(caller.account);
      }
    }
  }
}
