import { randomUUID } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import {
  MAX_MEMBERS,
  sentInvitationSchema,
  type Acceptance,
  type Invitation,
  type SentInvitation,
} from '@sulear/core/contract';
import type { Language } from '@sulear/core/money';
import { Database, type Sql } from '../database/database.ts';
import { Refusal } from '../http/refusal.ts';
import { Mailer, waitForRefusal, type Mail } from '../mail/mailer.ts';
import { demand, demandInvitation, noSuchInvitation } from './access.ts';
import { InvitationsRepository } from './invitations.repository.ts';
import { invitationMail } from './invitations.wording.ts';
import type { Membership } from './members.repository.ts';
import { TripsService } from './trips.service.ts';

/** In any 24 hours, from the accounts of one mailbox. */
export const INVITATIONS_PER_DAY = 30;
/**
 * In any 24 hours, to one mailbox. Later invitations show only in the app: refusing them would let
 * a stranger keep somebody from being invited, and would tell of other people's invitations.
 */
export const MAILS_PER_DAY = 12;

@Injectable()
export class InvitationsService {
  private readonly logger = new Logger(InvitationsService.name);

  constructor(
    private readonly database: Database,
    private readonly invitations: InvitationsRepository,
    private readonly trips: TripsService,
    private readonly mailer: Mailer,
  ) {}

  received(userId: string): Promise<Invitation[]> {
    return this.invitations.received(this.database, userId);
  }

  /** The open ones only, since no list shows a member's address. */
  async sent(userId: string): Promise<SentInvitation[]> {
    return (await this.invitations.sent(this.database, userId)).filter(sent => !sent.accepted);
  }

  /** Asked again, it gives the same invitation, reopens it if it was declined, and mails nothing. */
  async invite(
    userId: string,
    tripId: string,
    email: string,
    language: Language,
  ): Promise<SentInvitation> {
    const { invitation, mail } = await this.trips.withTrip([userId], tripId, (sql, caller) =>
      this.make(sql, demand('manageMembers', caller), email, language),
    );
    if (mail) {
      await this.deliver(invitation, mail);
    }
    return invitation;
  }

  async accept(userId: string, id: string): Promise<Acceptance> {
    const found = await this.invitations.find(this.database, id, userId);
    const { ownerId, tripId } = demandInvitation('accept', userId, found);
    await this.trips.withTrip([ownerId, userId], tripId, async (sql, owner) => {
      // Whatever took the trip from its owner while this waited took the invitation too.
      if (!owner || !(await this.invitations.markAccepted(sql, id))) {
        throw noSuchInvitation();
      }
      await this.trips.admit(sql, owner, userId);
    });
    return { tripId };
  }

  /** Declines or withdraws. */
  async dismiss(userId: string, id: string): Promise<void> {
    const { database, invitations } = this;
    const found = await invitations.find(database, id, userId);
    const wasOpen = demandInvitation('dismiss', userId, found).isInvited
      ? await invitations.setDeclined(database, id, true)
      : await invitations.removeOpen(database, id);
    if (!wasOpen) {
      throw noSuchInvitation();
    }
  }

  private async make(
    sql: Sql,
    { userId, tripId, tripKey, members }: Membership,
    email: string,
    language: Language,
  ): Promise<{ invitation: SentInvitation; mail?: Mail }> {
    const earlier = (await this.invitations.sent(sql, userId)).filter(
      sent => sent.tripId === tripId,
    );
    const same = earlier.find(sent => sent.email === email);
    if (same) {
      // Each repeat counts, or the limit would tell which had been declined.
      if (await this.invitations.setDeclined(sql, same.id, false)) {
        await this.count(sql, userId, { id: randomUUID(), email });
      }
      return { invitation: same };
    }
    if ((members?.length ?? 1) + earlier.filter(sent => !sent.accepted).length >= MAX_MEMBERS) {
      throw new Refusal('forbidden', `A trip holds ${MAX_MEMBERS} people, the invited included.`, {
        limit: 'members',
      });
    }
    const id = await this.invitations.add(sql, tripKey, tripId, email);
    const made = await this.invitations.find(sql, id, userId);
    if (!made) {
      throw new Refusal('not_found', 'That trip is deleted, or has not been synced.');
    }
    if (made.isInvited) {
      throw new Refusal('invalid_request', 'email: ownEmail');
    }
    const toRecipient = await this.count(sql, userId, made);
    return {
      invitation: sentInvitationSchema.parse(made),
      mail: toRecipient < MAILS_PER_DAY ? invitationMail(made, email, language) : undefined,
    };
  }

  /** Refuses a sender past the limit. Gives how many the address has had lately. */
  private async count(
    sql: Sql,
    userId: string,
    invitation: Pick<SentInvitation, 'id' | 'email'>,
  ): Promise<number> {
    const { bySender, toRecipient, retryAfterSeconds } = await this.invitations.count(
      sql,
      userId,
      invitation,
    );
    if (bySender >= INVITATIONS_PER_DAY) {
      const message = `The limit is ${INVITATIONS_PER_DAY} invitations in 24 hours.`;
      throw new Refusal('rate_limited', message, { retryAfterSeconds, limit: 'invitations' });
    }
    return toRecipient;
  }

  /** A mail that is refused at once undoes its invitation, so that trying again sends one. */
  private async deliver({ id, email }: SentInvitation, mail: Mail): Promise<void> {
    const sending = this.mailer.send(email, mail);
    await waitForRefusal(sending, async () => {
      await this.invitations.removeOpen(this.database, id);
      await this.invitations.uncount(this.database, id);
    });
    sending.catch(err => this.logger.error({ err }));
  }
}
