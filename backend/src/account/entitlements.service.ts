import { Injectable } from '@nestjs/common';
import { NO_ENTITLEMENT, type Entitlement } from '@sulear/core/contract';
import { EntitlementsRepository, type Grant } from './entitlements.repository.ts';

/** Who has a plan, as far as the server knows. */
@Injectable()
export class EntitlementsService {
  constructor(private readonly entitlements: EntitlementsRepository) {}

  /** A lapsed plan keeps its name and date, so that the app can say what ended and when. */
  async of(userId: string): Promise<Entitlement> {
    const grant = await this.entitlements.find(userId);
    if (!grant) {
      return NO_ENTITLEMENT;
    }
    const active = grant.expiresAt > new Date();
    return {
      active,
      plan: grant.plan,
      inTrial: active && grant.inTrial,
      expiresAt: grant.expiresAt.toISOString(),
    };
  }

  /** Replaces whatever plan the user had. */
  async grant(userId: string, grant: Grant): Promise<Entitlement> {
    await this.entitlements.put(userId, grant);
    return this.of(userId);
  }

  revoke(userId: string): Promise<void> {
    return this.entitlements.remove(userId);
  }
}
