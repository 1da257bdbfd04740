import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, type Sql } from '../database/database.ts';
import { Sweeper } from '../database/sweeper.ts';
import { Refusal } from '../http/refusal.ts';
import { demand } from './access.ts';
import { MembersRepository, type Membership } from './members.repository.ts';
import { TripsRepository } from './trips.repository.ts';

@Injectable()
export class TripsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly sweeper: Sweeper,
    private readonly trips: TripsRepository,
    private readonly members: MembersRepository,
  ) {}

  onModuleInit(): void {
    this.sweeper.add(() => this.eraseLapsed(new Date()));
  }

  /** Delete now. A trip that another phone has restored meanwhile is safe from it. */
  eraseDeleted(userId: string, tripId: string): Promise<void> {
    return this.withTrip([userId], tripId, async (sql, member) => {
      if (member?.gone !== 'erased') {
        const { tripKey, erasesAt } = demand('delete', member);
        if (!erasesAt) {
          throw new Refusal('not_found', 'That trip is not in Recently deleted.');
        }
        await this.erase(sql, tripKey, userId);
      }
    });
  }

  async eraseLapsed(now: Date): Promise<void> {
    for (const { userId, tripId } of await this.members.lapsed(this.database, now)) {
      await this.withTrip([userId], tripId, async (sql, member) => {
        if (member?.erasesAt && member.erasesAt <= now) {
          await this.erase(sql, member.tripKey, member.ownerId);
        }
      });
    }
  }

  /** For a caller that holds the members' locks. Gives the revision of their markers. */
  async erase(sql: Sql, tripKey: number, ownerId: string): Promise<number> {
    const erased = await this.trips.remove(sql, tripKey);
    // The marker counts as a record, so that markers too are bounded.
    const revision = await this.members.advance(sql, [tripKey], 1, { [ownerId]: 1 - erased });
    await this.members.mark(sql, tripKey, 'erased');
    return revision;
  }

  /** The companion's phones then pull the trip from its beginning. False if they have it already. */
  addMember(ownerId: string, tripId: string, userId: string): Promise<boolean> {
    return this.withTrip([ownerId, userId], tripId, (sql, owner) =>
      this.members.add(sql, demand('manageMembers', owner), userId),
    );
  }

  removeMember(callerId: string, tripId: string, userId: string): Promise<void> {
    return this.withTrip([callerId], tripId, async (sql, caller) => {
      const { tripKey } = demand(userId === callerId ? 'leave' : 'manageMembers', caller);
      await this.takeFrom(sql, tripKey, userId, 'removed');
    });
  }

  /** Gives an account a marker that a restored backup lacks. */
  repeatMarker(userId: string, tripId: string, gone: Membership['gone']): Promise<void> {
    return this.withTrip([userId], tripId, async (sql, member) => {
      if (!member) {
        // The backup is older than the trip, which a phone that has not heard would send again.
        const [created] = await this.trips.create(sql, userId, [tripId]);
        await this.erase(sql, created![1], userId);
      } else if (member.ownerId !== userId && !member.gone) {
        await this.takeFrom(sql, member.tripKey, userId, gone);
      } else if (!member.gone) {
        await this.erase(sql, member.tripKey, userId);
      }
    });
  }

  private async takeFrom(
    sql: Sql,
    tripKey: number,
    userId: string,
    gone: Membership['gone'],
  ): Promise<void> {
    await this.members.advance(sql, [tripKey], 1);
    await this.members.mark(sql, tripKey, gone, userId);
  }

  /** Works on the first account's membership, with the trip's members and all the accounts locked. */
  private withTrip<Result>(
    userIds: [string, ...string[]],
    tripId: string,
    work: (sql: Sql, member: Membership | undefined) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async sql => {
      await this.members.lock(sql, userIds, [tripId]);
      const [member] = await this.members.find(sql, userIds[0], [tripId]);
      return work(sql, member);
    });
  }
}
