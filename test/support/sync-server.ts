import { randomUUID } from 'node:crypto';
import { AccountService } from '@sulear/backend/account/account.service.ts';
import { UsersRepository } from '@sulear/backend/account/users.repository.ts';
import { Database } from '@sulear/backend/database/database.ts';
import { Sweeper } from '@sulear/backend/database/sweeper.ts';
import { Refusal } from '@sulear/backend/http/refusal.ts';
import { PullService } from '@sulear/backend/sync/pull.service.ts';
import { PushService } from '@sulear/backend/sync/push.service.ts';
import { RecordsRepository } from '@sulear/backend/sync/records.repository.ts';
import { StreamsRepository } from '@sulear/backend/sync/streams.repository.ts';
import { SyncService } from '@sulear/backend/sync/sync.service.ts';
import { InvitationsRepository } from '@sulear/backend/trips/invitations.repository.ts';
import { InvitationsService } from '@sulear/backend/trips/invitations.service.ts';
import { MembersRepository } from '@sulear/backend/trips/members.repository.ts';
import { TripsRepository } from '@sulear/backend/trips/trips.repository.ts';
import { TripsService } from '@sulear/backend/trips/trips.service.ts';
import { syncRequestSchema } from '@sulear/core/contract';
import { createDatabase } from './database.ts';

const overTheWire = value => JSON.parse(JSON.stringify(value));

/**
 * The API's own sync and trips services on a real database, in this process and with no HTTP. It
 * starts at once, and the test says what time it is.
 */
export async function startSyncServer({ MAX_RECORDS_PER_ACCOUNT = 200_000 } = {}) {
  const { url, remove } = await createDatabase();
  const database = new Database({ DATABASE_URL: url });
  await database.onModuleInit();
  const [members, records, tripRows] = [
    new MembersRepository(),
    new RecordsRepository(),
    new TripsRepository(),
  ];
  const invitationRows = new InvitationsRepository();
  const trips = new TripsService(
    database,
    new Sweeper(database),
    tripRows,
    members,
    invitationRows,
  );
  const invitations = new InvitationsService(database, invitationRows, trips, { async send() {} });
  const accounts = new AccountService(new UsersRepository(database), null, trips);
  const sync = new SyncService(
    database,
    members,
    new StreamsRepository(),
    new PushService(members, records, tripRows, trips, { MAX_RECORDS_PER_ACCOUNT }),
    new PullService(members, records),
  );

  /** A new account, whose `post` answers as `POST /sync` does. */
  async function account(now = () => Date.now()) {
    const id = randomUUID();
    const email = `${id}@example.com`;
    await database.query(
      `INSERT INTO users (id, provider_subject, email, display_name) VALUES ($1, $2, $2, 'Viajante')`,
      [id, email],
    );
    async function post(_path: string, body: unknown) {
      try {
        const request = syncRequestSchema.parse(overTheWire(body));
        return { status: 200, body: overTheWire(await sync.exchange(id, request, now())) };
      } catch (error) {
        if (error instanceof Refusal) {
          return { status: error.status, body: error.body };
        }
        throw error;
      }
    }
    return { id, email, post };
  }

  return {
    url,
    trips,
    invitations,
    accounts,
    account,
    /** Invites `user`, who accepts. Gives the invitation's id. */
    async share(owner, tripId: string, user) {
      const { id } = await invitations.invite(owner.id, tripId, user.email, 'en');
      await invitations.accept(user.id, id);
      return id;
    },
    async stop() {
      await database.onApplicationShutdown();
      await remove();
    },
  };
}
