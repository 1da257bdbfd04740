import { Injectable } from '@nestjs/common';
import { INVITATION_DAYS, type Invitation, type SentInvitation } from '@sulear/core/contract';
import type { Sql } from '../database/database.ts';
import { isoTime } from '../database/iso-time.ts';

/** An invitation as it stands to one account. */
export interface FoundInvitation extends Invitation, SentInvitation {
  ownerId: string;
  /** It is for that account's address, which has not declined it. */
  isInvited: boolean;
}

/** The invitations of the last 24 hours, withdrawn ones included. */
interface RecentInvitations {
  bySender: number;
  toRecipient: number;
  /** Until the sender's oldest stops counting. */
  retryAfterSeconds: number;
}

const MAX_RECEIVED_SHOWN = 50;

const EXPIRY = `${isoTime('expires_at')} AS "expiresAt"`;
const NAMES = `trip.body ->> 'name' AS "tripName", owner.display_name AS "invitedBy"`;
const SENT = `invitation.id, trip_id AS "tripId", invitation.email, accepted, ${EXPIRY}`;
/** Those that have not lapsed. One to a deleted trip waits unseen, in case that is restored. */
const LIVE = `
  trip_invitations AS invitation
  JOIN trips ON key = invitation.trip_key AND erases_at IS NULL AND expires_at > now()
  JOIN users AS owner ON owner.id = owner_id
  JOIN records AS trip ON trip.id = trip_id AND trip.trip_key = key`;

function addressOf(userId: string): string {
  return `(SELECT email FROM users WHERE id = ${userId})`;
}

// Of the account $1 and the address $2.
const SENDER = `(SELECT sha256(convert_to(mailbox, 'UTF8')) FROM users WHERE id = $1)`;
const RECIPIENT = `sha256(convert_to(mailbox_of($2), 'UTF8'))`;

/** Nothing here looks an invited address up among the accounts, so no answer can depend on that. */
@Injectable()
export class InvitationsRepository {
  async find(sql: Sql, id: string, userId: string): Promise<FoundInvitation | undefined> {
    const { rows } = await sql.query<FoundInvitation>(
      `SELECT ${SENT}, ${NAMES}, owner_id AS "ownerId",
              invitation.email = ${addressOf('$2')} AND NOT declined AS "isInvited"
       FROM ${LIVE} WHERE invitation.id = $1`,
      [id, userId],
    );
    return rows[0];
  }

  /** The open ones for an account's address, newest first. */
  async received(sql: Sql, userId: string): Promise<Invitation[]> {
    const { rows } = await sql.query<Invitation>(
      `SELECT invitation.id, ${NAMES}, ${EXPIRY} FROM ${LIVE}
       WHERE invitation.email = ${addressOf('$1')} AND NOT accepted AND NOT declined
       ORDER BY expires_at DESC LIMIT $2`,
      [userId, MAX_RECEIVED_SHOWN],
    );
    return rows;
  }

  /** Those to the trips that an account owns, oldest first. */
  async sent(sql: Sql, ownerId: string): Promise<SentInvitation[]> {
    const { rows } = await sql.query<SentInvitation>(
      `SELECT ${SENT} FROM ${LIVE} WHERE owner_id = $1 ORDER BY expires_at`,
      [ownerId],
    );
    return rows;
  }

  /** Gives its id. It takes the place of a lapsed one that is not swept yet. */
  async add(sql: Sql, tripKey: number, tripId: string, email: string): Promise<string> {
    const { rows } = await sql.query<{ id: string }>(
      `INSERT INTO trip_invitations (trip_key, trip_id, email, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(days => $4))
       ON CONFLICT (trip_key, email) DO UPDATE
       SET id = excluded.id, expires_at = excluded.expires_at, accepted = false
       RETURNING id`,
      [tripKey, tripId, email, INVITATION_DAYS],
    );
    return rows[0]!.id;
  }

  /** False if it was dismissed, or lapsed, a moment ago. Its place may then be another's. */
  async markAccepted(sql: Sql, id: string): Promise<boolean> {
    const { rowCount } = await sql.query(
      `UPDATE trip_invitations SET accepted = true
       WHERE id = $1 AND NOT declined AND expires_at > clock_timestamp()`,
      [id],
    );
    return Boolean(rowCount);
  }

  /** False if it is no longer open. */
  async setDeclined(sql: Sql, id: string, declined: boolean): Promise<boolean> {
    const { rowCount } = await sql.query(
      'UPDATE trip_invitations SET declined = $2 WHERE id = $1 AND NOT accepted',
      [id, declined],
    );
    return Boolean(rowCount);
  }

  /** False if it is no longer open. */
  async removeOpen(sql: Sql, id: string): Promise<boolean> {
    const { rowCount } = await sql.query(
      'DELETE FROM trip_invitations WHERE id = $1 AND NOT accepted',
      [id],
    );
    return Boolean(rowCount);
  }

  /** The trip's invitation for one account's address or, with no `userId`, all of them. */
  async removeFromTrip(sql: Sql, tripKey: number, userId?: string): Promise<void> {
    await sql.query(
      `DELETE FROM trip_invitations
       WHERE trip_key = $1 AND ($2::uuid IS NULL OR email = ${addressOf('$2')})`,
      [tripKey, userId],
    );
  }

  /** Counts one against the limits, and gives the counts before it. */
  async count(
    sql: Sql,
    ownerId: string,
    { id, email }: Pick<SentInvitation, 'id' | 'email'>,
  ): Promise<RecentInvitations> {
    const { rows } = await sql.query<RecentInvitations>(
      `WITH counted AS (
         INSERT INTO counted_invitations (id, sender, recipient, expires_at)
         VALUES ($3, ${SENDER}, ${RECIPIENT}, now() + interval '24 hours'))
       SELECT count(*)::integer AS "bySender",
              ceil(extract(epoch FROM min(expires_at) - now()))::integer AS "retryAfterSeconds",
              (SELECT count(*)::integer FROM counted_invitations
               WHERE recipient = ${RECIPIENT} AND expires_at > now()) AS "toRecipient"
       FROM counted_invitations WHERE sender = ${SENDER} AND expires_at > now()`,
      [ownerId, email, id],
    );
    return rows[0]!;
  }

  async uncount(sql: Sql, id: string): Promise<void> {
    await sql.query('DELETE FROM counted_invitations WHERE id = $1', [id]);
  }
}
