import { Injectable } from '@nestjs/common';
import type { StoredRecord } from '@sulear/core/contract';
import type { Sql } from '../database/database.ts';

/** One account's place in one trip. Of a marker, only the ids and `gone` mean anything. */
export interface Membership {
  userId: string;
  tripId: string;
  tripKey: number;
  joinedRevision: number;
  gone: NonNullable<StoredRecord['gone']> | null;
  copyId: string | null;
  ownerId: string;
  inherited: boolean;
  /** The owner first, then the longest-standing. Null while the owner is alone. */
  members: NonNullable<StoredRecord['members']> | null;
  erasesAt: Date | null;
}

export interface Counters {
  /** That of the last change to any of the account's trips. */
  revision: number;
  /** In the trips that it owns. */
  recordCount: number;
}

// pg reads a bigint as a string, and a float8 as a number. Ours are all safe integers.
const MEMBERSHIPS = `
  SELECT user_id AS "userId", trip_id AS "tripId", trip_key::float8 AS "tripKey", gone,
         joined_revision::float8 AS "joinedRevision", owner_id AS "ownerId", erases_at AS "erasesAt",
         inherited, members, copy_id AS "copyId"
  FROM trip_members LEFT JOIN trips ON key = trip_key`;

/** SQL for the id of a trip if the account belongs to it, and else for null. */
export function visibleTripId(userId: string, tripKey: string): string {
  return `(SELECT trip_id FROM trip_members
           WHERE user_id = ${userId} AND trip_key = ${tripKey} AND gone IS NULL)`;
}

@Injectable()
export class MembersRepository {
  /**
   * Locks the accounts, and every member of these trips of theirs, until the transaction ends.
   * Whatever changes a trip does this first, so each account's revisions commit in order.
   */
  async lock(sql: Sql, userIds: string[], tripIds: string[]): Promise<Map<string, Counters>> {
    if (tripIds.length > 0) {
      // The trips first, or one could gain a member while this waits for the others.
      await sql.query(
        `SELECT pg_advisory_xact_lock(trip_key) FROM trip_members
         WHERE user_id = ANY($1) AND trip_id = ANY($2) AND gone IS NULL ORDER BY trip_key`,
        [userIds, tripIds],
      );
    }
    const { rows } = await sql.query<Counters & { id: string }>(
      `SELECT id, revision::float8, record_count AS "recordCount" FROM users
       WHERE id = ANY($1::uuid[] || ARRAY(
         SELECT user_id FROM trip_members WHERE gone IS NULL AND trip_key = ANY(ARRAY(
           SELECT trip_key FROM trip_members
           WHERE user_id = ANY($1) AND trip_id = ANY($2) AND gone IS NULL))))
       ORDER BY id FOR NO KEY UPDATE`,
      [userIds, tripIds],
    );
    return new Map(rows.map(({ id, ...counters }) => [id, counters]));
  }

  /**
   * Takes `count` revisions that are new to every member of the trips, and gives the last. A record
   * is then written once, however many accounts see it. `added` counts records, by owner.
   */
  async advance(
    sql: Sql,
    tripKeys: number[],
    count: number,
    added: Record<string, number> = {},
  ): Promise<number> {
    const { rows } = await sql.query<{ revision: number }>(
      `WITH accounts AS (
         SELECT id, revision FROM users WHERE id = ANY(ARRAY(
           SELECT user_id FROM trip_members WHERE trip_key = ANY($1) AND gone IS NULL))
         ORDER BY id FOR NO KEY UPDATE),
       taken AS (SELECT max(revision) + $2 AS revision FROM accounts),
       counted AS (
         UPDATE users SET revision = (TABLE taken),
           record_count = record_count + coalesce(($3::jsonb ->> id::text)::integer, 0)
         WHERE id = ANY(ARRAY(SELECT id FROM accounts)))
       UPDATE trip_members SET revision = (TABLE taken) WHERE trip_key = ANY($1) AND gone IS NULL
       RETURNING revision::float8`,
      [tripKeys, count, added],
    );
    return rows[0]!.revision;
  }

  async find(sql: Sql, userId: string, tripIds: string[]): Promise<Membership[]> {
    const { rows } = await sql.query<Membership>(
      `${MEMBERSHIPS} WHERE user_id = $1 AND trip_id = ANY($2)`,
      [userId, tripIds],
    );
    return rows;
  }

  /** The account's trips that changed after a revision, in the order of their keys. */
  async changedAfter(
    sql: Sql,
    userId: string,
    revision: number,
    fromKey: number,
    limit: number,
  ): Promise<Membership[]> {
    const { rows } = await sql.query<Membership>(
      `${MEMBERSHIPS} WHERE user_id = $1 AND revision > $2 AND trip_key::float8 >= $3
       ORDER BY "tripKey" LIMIT $4`,
      [userId, revision, fromKey, limit],
    );
    return rows;
  }

  /** The owners' memberships of the deleted trips whose time is up. */
  async lapsed(sql: Sql, now: Date): Promise<Membership[]> {
    const { rows } = await sql.query<Membership>(
      `${MEMBERSHIPS} WHERE erases_at <= $1 AND user_id = owner_id`,
      [now],
    );
    return rows;
  }

  /** The account's trips that have other members too. */
  async shared(sql: Sql, userId: string): Promise<Membership[]> {
    const { rows } = await sql.query<Membership>(
      `${MEMBERSHIPS} WHERE user_id = $1 AND gone IS NULL AND members IS NOT NULL`,
      [userId],
    );
    return rows;
  }

  /** Gives the revision of the joining, or nothing if the account already has a trip with that id. */
  async add(
    sql: Sql,
    { tripId, tripKey }: Membership,
    userId: string,
  ): Promise<number | undefined> {
    const { rowCount } = await sql.query(
      `INSERT INTO trip_members AS member (user_id, trip_id, trip_key) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, trip_id) DO UPDATE
       SET trip_key = $3, joined_at = now(), gone = NULL, gone_at = NULL
       WHERE member.gone IS NOT NULL`,
      [userId, tripId, tripKey],
    );
    if (!rowCount) {
      return undefined;
    }
    const revision = await this.advance(sql, [tripKey], 1);
    await sql.query(
      'UPDATE trip_members SET joined_revision = $3 WHERE user_id = $1 AND trip_id = $2',
      [userId, tripId, revision],
    );
    return revision;
  }

  /** For an account that is being deleted, and so needs no marker. */
  async forget(sql: Sql, { userId, tripId }: Membership): Promise<void> {
    await sql.query('DELETE FROM trip_members WHERE user_id = $1 AND trip_id = $2', [
      userId,
      tripId,
    ]);
  }

  /** Turns one membership into a marker or, with no `userId`, all of the trip's. Advance first. */
  async mark(sql: Sql, tripKey: number, gone: Membership['gone'], userId?: string): Promise<void> {
    await sql.query(
      `UPDATE trip_members SET gone = $2, gone_at = now(),
         copy_id = CASE WHEN $2 = 'removed' THEN gen_random_uuid() END
       WHERE trip_key = $1 AND gone IS NULL AND user_id = coalesce($3, user_id)`,
      [tripKey, gone, userId],
    );
  }
}
