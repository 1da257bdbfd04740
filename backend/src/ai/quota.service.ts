import { Injectable } from '@nestjs/common';
import { FREE_DRAFTS, SUBSCRIBER_DRAFTS_PER_DAY, type DraftQuota } from '@sulear/core/contract';
import { accountDeleted } from '../account/account-deleted.ts';
import { EntitlementsService } from '../account/entitlements.service.ts';
import { Refusal } from '../http/refusal.ts';
import { QuotaRepository } from './quota.repository.ts';

/** Gives YYYY-MM-DD. Drafts renew at midnight in Brasília. */
const DAY = new Intl.DateTimeFormat('sv', { timeZone: 'America/Sao_Paulo' });

interface Terms {
  period: DraftQuota['period'];
  key: string;
  limit: number;
}

@Injectable()
export class QuotaService {
  constructor(
    private readonly counts: QuotaRepository,
    private readonly entitlements: EntitlementsService,
  ) {}

  async read(userId: string): Promise<DraftQuota> {
    const { period, key, limit } = await this.termsOf(userId);
    return { period, draftsLeft: limit - (await this.counts.used(userId, key)) };
  }

  /** Reserves a draft before the work, so that parallel requests cannot overspend. Failure is free. */
  async spend<Result>(userId: string, work: () => Promise<Result>): Promise<Result & DraftQuota> {
    const { period, key, limit } = await this.termsOf(userId);
    const used = await this.counts.reserve(userId, key, limit);
    if (used === 'noUser') {
      throw accountDeleted();
    }
    if (used === 'spent') {
      const which = period === 'day' ? `Today's ${limit}` : `The ${limit} free`;
      throw new Refusal('ai_quota', `${which} drafts are used up.`);
    }
    try {
      return { ...(await work()), period, draftsLeft: limit - used };
    } catch (error) {
      await this.counts.giveBack(userId, key);
      throw error;
    }
  }

  private async termsOf(userId: string): Promise<Terms> {
    const { active } = await this.entitlements.of(userId);
    return active
      ? { period: 'day', key: DAY.format(new Date()), limit: SUBSCRIBER_DRAFTS_PER_DAY }
      : { period: 'total', key: 'free', limit: FREE_DRAFTS };
  }
}
