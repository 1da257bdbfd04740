import { Injectable } from '@nestjs/common';
import type { Account } from '@sulear/core/contract';
import { TripsService } from '../trips/trips.service.ts';
import { accountDeleted } from './account-deleted.ts';
import { EntitlementsService } from './entitlements.service.ts';
import { UsersRepository } from './users.repository.ts';

@Injectable()
export class AccountService {
  constructor(
    private readonly users: UsersRepository,
    private readonly entitlements: EntitlementsService,
    private readonly trips: TripsService,
  ) {}

  async read(userId: string): Promise<Account> {
    const [user, entitlement] = await Promise.all([
      this.users.findBy('id', userId),
      this.entitlements.of(userId),
    ]);
    if (!user) {
      throw accountDeleted();
    }
    return { user, entitlement };
  }

  async rename(userId: string, displayName: string): Promise<Account> {
    await this.users.rename(userId, displayName);
    await this.trips.announceName(userId);
    return this.read(userId);
  }

  remove(userId: string): Promise<void> {
    return this.trips.leaveAll(userId, sql => this.users.remove(sql, userId));
  }
}
