import { Inject, Injectable } from '@nestjs/common';
import type { Rejection, StoredRecord, SyncResult } from '@sulear/core/contract';
import { mergePush, rejected, type Push } from '@sulear/core/sync';
import { uniq } from 'es-toolkit/array/uniq';
import type { Sql } from '../database/database.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { turnAway } from '../trips/access.ts';
import { MembersRepository, type Counters, type Membership } from '../trips/members.repository.ts';
import { TripsRepository } from '../trips/trips.repository.ts';
import { TripsService } from '../trips/trips.service.ts';
import { RecordsRepository } from './records.repository.ts';

/** A transaction that holds the locks of the sender, and of all members of the trips that it sent. */
export interface Locked {
  sql: Sql;
  userId: string;
  accounts: ReadonlyMap<string, Counters>;
}

export function isRecord(sent: StoredRecord | SyncResult): sent is StoredRecord {
  return !('status' in sent);
}

export function tripIdsOf(records: readonly StoredRecord[]): string[] {
  return uniq(records.map(record => record.tripId));
}

@Injectable()
export class PushService {
  constructor(
    private readonly members: MembersRepository,
    private readonly records: RecordsRepository,
    private readonly trips: TripsRepository,
    private readonly tripsService: TripsService,
    @Inject(SETTINGS) private readonly settings: Pick<Settings, 'MAX_RECORDS_PER_ACCOUNT'>,
  ) {}

  async push(
    locked: Locked,
    pushed: (StoredRecord | Rejection)[],
    now: number,
  ): Promise<Push & { revision?: number }> {
    const { sql, userId, accounts } = locked;
    const sent = pushed.filter(isRecord);
    const memberships = await this.members.find(sql, userId, tripIdsOf(sent));
    const trips = new Map(memberships.map(trip => [trip.tripId, trip]));
    const stored = await this.records.find(
      sql,
      userId,
      sent.map(({ id }) => id),
      trips,
    );
    const storedTrips = new Map(
      stored.filter(({ kind }) => kind === 'trip').map(trip => [trip.id, trip]),
    );

    const added: Record<string, number> = {};
    const takeRoom = ({ tripId }: StoredRecord): boolean => {
      const ownerId = trips.get(tripId)?.ownerId ?? userId;
      const count = added[ownerId] ?? 0;
      const hasRoom =
        (accounts.get(ownerId)?.recordCount ?? 0) + count < this.settings.MAX_RECORDS_PER_ACCOUNT;
      added[ownerId] = count + Number(hasRoom);
      return hasRoom;
    };
    const clashing = await this.clashing(
      locked,
      sent.filter(({ tripId }) => trips.get(tripId)?.members),
      stored,
    );
    const allowed = pushed.map(
      record =>
        (isRecord(record) &&
          (turnAway(userId, record, trips.get(record.tripId), storedTrips.get(record.id)) ??
            clashing?.get(record.id))) ||
        record,
    );
    const push = mergePush(allowed, { now, stored, takeRoom });
    return push.writes.length > 0
      ? { ...push, revision: await this.store(locked, push.writes, trips, added) }
      : push;
  }

  /**
   * Rejects, by id, what is new to a shared trip but has the id of something in a member's other trips.
   * A phone holds one record for each id, so either could hide the other.
   */
  private async clashing(
    { sql, accounts }: Locked,
    shared: StoredRecord[],
    stored: StoredRecord[],
  ): Promise<Map<string, Rejection> | undefined> {
    if (shared.length === 0) {
      return undefined;
    }
    const known = new Set(stored.map(({ id }) => id));
    const newIds = shared.map(({ id }) => id).filter(id => !known.has(id));
    const held = await this.trips.idsHeldBy(sql, [...accounts.keys()], newIds);
    return new Map(held.map(id => [id, rejected(id, 'idInUse')]));
  }

  /** Gives the revision that the sender's account then has. */
  private async store(
    { sql, userId }: Locked,
    writes: StoredRecord[],
    trips: ReadonlyMap<string, Membership>,
    added: Record<string, number>,
  ): Promise<number> {
    const tripIds = tripIdsOf(writes);
    const newIds = tripIds.filter(id => !trips.has(id));
    const newKeys = new Map(newIds.length > 0 ? await this.trips.create(sql, userId, newIds) : []);
    const keyOf = (tripId: string): number => newKeys.get(tripId) ?? trips.get(tripId)!.tripKey;

    let last = await this.members.advance(sql, tripIds.map(keyOf), writes.length, added);
    const first = last - writes.length + 1;
    await this.records.put(
      sql,
      writes.map((record, at) => ({ record, tripKey: keyOf(record.tripId), revision: first + at })),
    );
    for (const { id, gone, erasesAt } of writes.filter(({ kind }) => kind === 'trip')) {
      if (gone) {
        // The owner's phone repeats an erasure that a restored backup had undone.
        last = await this.tripsService.erase(sql, keyOf(id), userId);
      } else if (erasesAt !== trips.get(id)?.erasesAt?.getTime()) {
        await this.trips.setErasure(sql, keyOf(id), erasesAt);
      }
    }
    return last;
  }
}
