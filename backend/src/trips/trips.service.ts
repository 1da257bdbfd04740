import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Removal } from '@sulear/core/contract';
import { Database, type Sql } from '../database/database.ts';
import { Sweeper } from '../database/sweeper.ts';
import { Refusal } from '../http/refusal.ts';
import { demand } from './access.ts';
import { InvitationsRepository } from './invitations.repository.ts';
import { MembersRepository, type Membership } from './members.repository.ts';
import { TripsRepository } from './trips.repository.ts';

function isOn({ ownerId, members }: Membership, userId: string): boolean {
  return ownerId === userId || Boolean(members?.some(member => member.userId === userId));
}

@Injectable()
export class TripsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly sweeper: Sweeper,
    private readonly trips: TripsRepository,
    private readonly members: MembersRepository,
    private readonly invitations: InvitationsRepository,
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

  /**
   * For a caller that holds the members' locks. Gives the revision of their markers. A companion did
   * not choose this, so theirs says "removed", on which a phone offers a copy.
   */
  async erase(
    sql: Sql,
    tripKey: number,
    ownerId: string,
    gone: Membership['gone'] = 'erased',
  ): Promise<number> {
    const erased = await this.trips.remove(sql, tripKey);
    // The marker counts as a record, so that markers too are bounded.
    const revision = await this.members.advance(sql, [tripKey], 1, { [ownerId]: 1 - erased });
    await this.members.mark(sql, tripKey, gone, ownerId);
    await this.members.mark(sql, tripKey, 'removed');
    return revision;
  }

  /** For a caller that holds the locks. The newcomer's phones then pull the trip from its beginning. */
  async admit(sql: Sql, trip: Membership, userId: string): Promise<void> {
    if (!isOn(trip, userId)) {
      const clashes = await this.trips.clashesWith(sql, trip.tripKey, userId);
      const revision = !clashes && (await this.members.add(sql, trip, userId));
      if (!revision) {
        throw new Refusal('forbidden', 'That trip uses an id that one of yours has.');
      }
      await this.trips.announceMembers(sql, trip, revision);
    }
  }

  /** Removes a companion, or leaves. Doing either again changes nothing. */
  removeMember(callerId: string, tripId: string, userId: string): Promise<Removal> {
    const action = userId === callerId ? 'leave' : 'manageMembers';
    return this.withTrip([callerId], tripId, async (sql, caller) => {
      if (action !== 'leave' || caller?.gone !== 'removed') {
        await this.takeFrom(sql, demand(action, caller), userId);
      }
      const [after] = await this.members.find(sql, callerId, [tripId]);
      return { copyId: after?.gone ? after.copyId : null };
    });
  }

  /** Tells an account's companions of its new name. */
  async announceName(userId: string): Promise<void> {
    await this.withSharedTrips(userId, async (sql, shared) => {
      for (const trip of shared) {
        await this.trips.announceMembers(
          sql,
          trip,
          await this.members.advance(sql, [trip.tripKey], 1),
        );
      }
    });
  }

  /**
   * Takes an account off its shared trips, in one transaction with `deleteAccount`. Each that it
   * owns passes to the longest-standing companion.
   */
  leaveAll(userId: string, deleteAccount: (sql: Sql) => Promise<void>): Promise<void> {
    return this.withSharedTrips(userId, async (sql, shared) => {
      for (const trip of shared) {
        const { tripKey, ownerId, members } = trip;
        const heirId = ownerId === userId && members![1]!.userId;
        const added = heirId ? { [heirId]: await this.trips.handOver(sql, tripKey, heirId) } : {};
        // An heir must not see the addresses that the owner invited.
        await this.invitations.removeFromTrip(sql, tripKey, heirId ? undefined : userId);
        await this.members.forget(sql, trip);
        const revision = await this.members.advance(sql, [tripKey], 1, added);
        await this.trips.announceMembers(sql, trip, revision);
      }
      await deleteAccount(sql);
    });
  }

  /** Gives an account a marker that a restored backup lacks. */
  repeatMarker(userId: string, tripId: string, gone: Membership['gone']): Promise<void> {
    return this.withTrip([userId], tripId, async (sql, member) => {
      if (!member) {
        // The backup is older than the trip, which a phone that has not heard would send again.
        const [created] = await this.trips.create(sql, userId, [tripId]);
        await this.erase(sql, created![1], userId, gone);
      } else if (member.ownerId !== userId && !member.gone) {
        await this.takeFrom(sql, member, userId);
      } else if (!member.gone && gone === 'erased') {
        await this.erase(sql, member.tripKey, userId);
      }
    });
  }

  /** Works on the first account's membership, with the trip's members and all the accounts locked. */
  withTrip<Result>(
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

  private async takeFrom(sql: Sql, trip: Membership, userId: string): Promise<void> {
    if (isOn(trip, userId)) {
      const revision = await this.members.advance(sql, [trip.tripKey], 1);
      await this.members.mark(sql, trip.tripKey, 'removed', userId);
      await this.invitations.removeFromTrip(sql, trip.tripKey, userId);
      await this.trips.announceMembers(sql, trip, revision);
    }
  }

  /** Works on all of an account's shared trips, with their members locked. */
  private async withSharedTrips(
    userId: string,
    work: (sql: Sql, shared: Membership[]) => Promise<void>,
  ): Promise<void> {
    const isDone = await this.database.transaction(async sql => {
      const tripIds = (await this.members.shared(sql, userId)).map(trip => trip.tripId);
      await this.members.lock(sql, [userId], tripIds);
      const shared = await this.members.shared(sql, userId);
      // One that was shared during the wait cannot be locked now, out of order.
      const areAllLocked = shared.every(trip => tripIds.includes(trip.tripId));
      if (areAllLocked) {
        await work(sql, shared);
      }
      return areAllLocked;
    });
    if (!isDone) {
      await this.withSharedTrips(userId, work);
    }
  }
}
